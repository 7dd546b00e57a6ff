import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/** A text file, decoded as browsers do it: a byte order mark outranks the format's own encoding. */
export const fileText = (bytes: Uint8Array, encoding: "utf-8" | "latin1" = "utf-8"): string =>
  legacyHookDecode(bytes, encoding);
