import iconv from "iconv-lite";

import { InputError } from "@/bytes/errors";

/** An XML file states its encoding, by a byte order mark or in its declaration. */
export function xmlText(bytes: Uint8Array, what: string): string {
  const head = String.fromCharCode(...bytes.subarray(0, 200));
  const declared = /^\s*<\?xml[^>]*encoding=["']([\w-]+)/.exec(head)?.[1] ?? "utf-8";
  const encoding = /^(\xff\xfe|\xfe\xff)/.test(head) ? "utf-16" : declared;
  if (iconv.encodingExists(encoding)) return iconv.decode(bytes, encoding);
  throw new InputError(`The ${what} is in an unknown encoding, ${declared}.`);
}
