import { strToU8 } from "fflate";

import { fileText } from "@/bytes/text";

import { expectSame } from "../expect";

export default function () {
  const files = ["\xc3\xa9", "\xef\xbb\xbf\xc3\xa9", "\xff\xfe\xe9\0", "\xfe\xff\0\xe9"];
  const texts = files.map((file) => fileText(strToU8(file, true)));
  expectSame("text files", [...texts, fileText(Uint8Array.of(0xe9), "latin1")], [..."ééééé"]);
}
