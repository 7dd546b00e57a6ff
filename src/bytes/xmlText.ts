import { getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import iconv from "iconv-lite";

import { InputError } from "@/bytes/errors";

/** An XML file states its encoding, by a byte order mark or in its declaration. */
export const xmlEncoding = (bytes: Uint8Array, what: string): string =>
  getBOMEncoding(bytes) ?? declaredEncoding(bytes, what);

function declaredEncoding(bytes: Uint8Array, what: string): string {
  const head = String.fromCharCode(...bytes.subarray(0, 200));
  // .NET writes "utf-16" into UTF-8 files. Were it true, the declaration would not read as ASCII.
  const declared = /^\s*<\?xml[^>]*encoding=["'](?!utf-?16)([\w-]+)/i.exec(head)?.[1] ?? "utf-8";
  if (iconv.encodingExists(declared)) return declared;
  throw new InputError(`The ${what} is in an unknown encoding, ${declared}.`);
}

export const xmlText = (bytes: Uint8Array, what: string): string =>
  iconv.decode(bytes, xmlEncoding(bytes, what));
