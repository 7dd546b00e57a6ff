import iconv from "iconv-lite/web";

/** Code pages by the language driver byte of a dBASE header. */
// prettier-ignore
const DRIVERS: Record<number, number> = {
  0x01: 437, 0x02: 850, 0x13: 932, 0x26: 866, 0x4d: 936, 0x4e: 949, 0x4f: 950, 0x50: 874,
  0x64: 852, 0x65: 866, 0x66: 865, 0x78: 950, 0x79: 949, 0x7a: 936, 0x7b: 932, 0x7c: 874,
  0x7d: 1255, 0x7e: 1256, 0xc8: 1250, 0xc9: 1251, 0xca: 1254, 0xcb: 1253, 0xcc: 1257,
};

/** The encoding that a .cpg file names, if it is a known one. */
export function encodingNamed(cpg: string): string | null {
  const name = cpg
    .trim()
    .replace(/^(ANSI|OEM)\s*(?=\d)/i, "")
    .replace(/^8859/, "iso8859")
    .replace(/^65001$/, "utf8");
  return /^[\w -]+$/.test(name) && iconv.encodingExists(name) ? name : null;
}

export function encodingOf(cpg: string, driver: number): string {
  return encodingNamed(cpg) ?? (driver === 0 ? "utf8" : `cp${DRIVERS[driver] ?? 1252}`);
}

export const decodeText = (bytes: Uint8Array, encoding: string): string =>
  iconv.decode(bytes, encoding);
