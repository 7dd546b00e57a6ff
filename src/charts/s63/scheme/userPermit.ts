import { InputError } from "@/bytes/errors";
import { blowfish } from "@/charts/s63/scheme/blowfish";
import { crcHex, FIVE_HEX } from "@/charts/s63/scheme/permits";
import { SseError } from "@/charts/s63/scheme/sse";
import { asciiBytes, upperHex } from "@/charts/s63/scheme/text";

/** The 28 characters that a sailor gives to a chart supplier. */
export function userPermit(hwId: string, mKey: string, mId: string): string {
  if (!FIVE_HEX.test(hwId)) throw new SseError(18);
  if (!FIVE_HEX.test(mKey) || !/^[0-9A-Za-z]{2}$/.test(mId)) {
    throw new InputError(
      "A manufacturer's key is five upper-case hex digits, and its ID is two letters or digits.",
    );
  }
  const hidden = upperHex(blowfish(asciiBytes(mKey)).encrypt(asciiBytes(hwId)));
  return hidden + crcHex(hidden) + upperHex(asciiBytes(mId));
}
