import { fileText } from "@/bytes/text";
import { readCertificate } from "@/charts/s63/scheme/certificate";
import type { DsaKey } from "@/charts/s63/scheme/dsa";
import { SseError } from "@/charts/s63/scheme/sse";

export interface PublicKey extends DsaKey {
  /** YYYYMMDD. Only a certificate states one. */
  expiry?: string;
}

/** The scheme administrator's key, as the IHO publishes it in IHO.CRT. */
export const IHO_KEY: PublicKey = {
  p: "FCA682CE8E12CABA26EFCCF7110E526DB078B05EDECBCD1EB4A208F3AE1617AE01F35B91A47E6DF63413C5E12ED0899BCD132ACD50D99151BDC43EE737592E17",
  q: "962EDDCC369CBA8EBB260EE6B6A126D9346E38C5",
  g: "678471B27A9CF44EE91A49C5147DB1A9AAF244F05A434D6486931D2D14271B9E35030B71FD73DA179069B32E2935630E1C2062354D0DA20A6C416E50BE794CA4",
  y: "963F14E32BA5372928F24F15B0730C49D31B28E5C7641002564DB95995B15CF8800ED54E354867B82BB9597B158269E079F0C4F4926B17761CC89EB77C9B7EF8",
  expiry: "20330303",
};

const PARTS = ["p", "q", "g", "y"] as const;
const DIGITS: Record<string, number> = { R: 40, S: 40, P: 128, Q: 40, G: 128, Y: 128 };
const ITEM = /^\/\/\s*(?:Signature part|BIG)\s+([RSPQGY]):?\s([0-9A-F\s]*)\.\s*$/i;
/** Far more than any key, certificate or signature. */
const MAX_BYTES = 16 * 1024;

export const isIhoKey = (key: DsaKey) => PARTS.every((part) => key[part] === IHO_KEY[part]);

export function keyOf(numbers: string[]): DsaKey {
  const [p, q, g, y] = numbers.map((hex) => hex.replace(/^0+/, ""));
  return { p, q, g, y };
}

/** The numbers of a key or signature file. `names` has a letter for each, "?" for a bad one. */
export function readItems(bytes: Uint8Array): { names: string; numbers: string[] } {
  const text = bytes.length > MAX_BYTES ? "" : fileText(bytes);
  const items = text
    .trim()
    .split(/(?=\/\/)/)
    .map((item) => {
      const [, name = "", groups = ""] = ITEM.exec(item.toUpperCase()) ?? [];
      const hex = groups.replace(/\s/g, "");
      return { name: hex.length === DIGITS[name] ? name : "?", hex };
    });
  return { names: items.map(({ name }) => name).join(""), numbers: items.map(({ hex }) => hex) };
}

/** An administrator's key, from a .PUB file or an X.509 certificate. Throws SSE 08. */
export function readPublicKey(bytes: Uint8Array): PublicKey {
  const { names, numbers } = readItems(bytes);
  if (names === "PQGY") return keyOf(numbers);
  const certificate = bytes.length > MAX_BYTES ? undefined : readCertificate(bytes);
  if (!certificate) throw new SseError(8);
  return { ...keyOf(certificate.numbers), expiry: certificate.expiry };
}
