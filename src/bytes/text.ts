import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

export type TextEncoding = "utf-8" | "latin1";

/** A text file, decoded as browsers do it: a byte order mark outranks the format's own encoding. */
export const fileText = (bytes: Uint8Array, encoding: TextEncoding = "utf-8"): string =>
  legacyHookDecode(bytes, encoding);
