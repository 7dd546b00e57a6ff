import { hexToBytes } from "@noble/hashes/utils";
import CRC32 from "crc-32";

import { type Blowfish, blowfish } from "@/charts/s63/scheme/blowfish";
import { SseError } from "@/charts/s63/scheme/sse";
import { asciiBytes, fieldsOf, isDate, linesOf, upperHex } from "@/charts/s63/scheme/text";

export const FIVE_HEX = /^[0-9A-F]{5}$/;
const CELL_PERMIT = /^[A-Z0-9_]{8}\d{8}[0-9A-F]{48}$/;
const KEY_BYTES = 5;
/** Several times the number of cells in the world. */
const MOST_LINES = 100_000;

/** One line of PERMIT.TXT. Its keys stay encrypted, so it may be stored as it is. */
export interface CellPermit {
  supplier: string;
  cell: string;
  /** YYYYMMDD, the last day that it covers. */
  expiry: string;
  /** False for a single purchase. */
  isSubscription: boolean;
  /** The 64 characters as issued. */
  text: string;
}

export type CellKeys = [Uint8Array, Uint8Array];

export const crcHex = (text: string) =>
  (CRC32.bstr(text) >>> 0).toString(16).toUpperCase().padStart(8, "0");

/** A bad line spoils only itself. Whether a permit is this device's is for `cellKeys` to say. */
export function readPermitFile(bytes: Uint8Array): { permits: CellPermit[]; errors: SseError[] } {
  const permits: CellPermit[] = [];
  const errors: SseError[] = [];
  const lines = linesOf(bytes, MOST_LINES + 2);
  // The last line's end leaves an empty one.
  if (lines.length > MOST_LINES + 1)
    return { permits, errors: [new SseError(12, "the file is over the limit of 100,000 lines")] };
  lines.forEach((line, index) => {
    const fields = fieldsOf(line);
    const [text, service = "", , supplier = ""] = fields;
    if (/^:(DATE|VERSION|ENC|ECS)\b/.test(text) || !fields.some(Boolean)) return;
    const [cell, expiry] = [text.slice(0, 8), text.slice(8, 16)];
    if (
      CELL_PERMIT.test(text) &&
      isDate(expiry) &&
      /^[01]$/.test(service) &&
      /^\w\w$/.test(supplier)
    ) {
      permits.push({ supplier, cell, expiry, isSubscription: service === "0", text });
    } else {
      const named = /^[A-Z]\w[1-6]\w{5}20\d{6}/.test(text) ? `${cell}, ` : "";
      errors.push(new SseError(12, `${named}line ${index + 1}`));
    }
  });
  if (permits.length === 0 && errors.length === 0)
    errors.push(new SseError(11, "the file holds no permits"));
  return { permits, errors };
}

/** Setting up a key costs as much as decrypting 4 kB, and a file may hold thousands of permits. */
let device: { hwId: string; cipher: Blowfish } | undefined;

/** Throws SSE 13 for a permit that is damaged or another device's: the two look the same. */
export function cellKeys({ text }: Pick<CellPermit, "text">, hwId: string): CellKeys {
  if (!FIVE_HEX.test(hwId)) throw new SseError(18);
  if (!CELL_PERMIT.test(text)) throw new SseError(12);
  if (device?.hwId !== hwId) device = { hwId, cipher: blowfish(asciiBytes(hwId + hwId[0])) };
  const checksum = upperHex(device.cipher.encrypt(hexToBytes(crcHex(text.slice(0, 48)))));
  if (checksum !== text.slice(48)) throw new SseError(13, text.slice(0, 8));
  const blocks = device.cipher.decrypt(hexToBytes(text.slice(16, 48)));
  return [blocks.slice(0, KEY_BYTES), blocks.slice(8, 8 + KEY_BYTES)];
}
