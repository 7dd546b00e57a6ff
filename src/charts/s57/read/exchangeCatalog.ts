import { buf as crc32 } from "crc-32";

import { InputError } from "@/bytes/errors";
import { isIso8211, RecordCursor, tagOf } from "@/charts/s57/iso8211/records";
import { textSubfields } from "@/charts/s57/iso8211/subfields";
import type { Bbox } from "@/geo/bbox";

export interface ExchangeEntry {
  /** From the catalogue's folder, with forward slashes. Match it without regard to case. */
  path: string;
  /** The long name, which some offices use for the chart's title. */
  title: string;
  /** "BIN" for cells and updates; "ASC", "TXT" or "TIF" for the rest. */
  kind: string;
  bbox: Bbox | null;
  /** Eight hex digits, or empty. */
  crc: string;
  comment: string;
}

const CATD = tagOf("CATD");

/** The files that a CATALOG.031 lists, in its order. */
export function readExchangeCatalog(bytes: Uint8Array): ExchangeEntry[] {
  return [...exchangeEntries(bytes)];
}

/** One at a time, since a world-wide catalogue is too long to read without a pause. */
export function* exchangeEntries(bytes: Uint8Array): Generator<ExchangeEntry> {
  let isEmpty = true;
  const cursor = isIso8211(bytes) ? new RecordCursor(bytes) : undefined;
  while (cursor?.next()) {
    const field = cursor.find(CATD);
    if (!field) continue;
    const next = textSubfields(field.subarray(12));
    const [path, title, , kind] = [next().replace(/\\/g, "/"), next(), next(), next(3)];
    const box = [
      parseFloat(next()),
      parseFloat(next()),
      parseFloat(next()),
      parseFloat(next()),
    ] as const;
    const bbox = box.every(Number.isFinite) ? box : null;
    isEmpty = false;
    yield { path, title, kind, bbox, crc: next().toUpperCase(), comment: next() };
  }
  if (isEmpty) throw new InputError("This is not an S-57 catalogue.");
}

/** True also where the catalogue gives none. Offices write the bytes in either order. */
export function matchesCrc({ crc }: Pick<ExchangeEntry, "crc">, file: Uint8Array): boolean {
  if (!crc) return true;
  const actual = (crc32(file) >>> 0).toString(16).toUpperCase().padStart(8, "0");
  return [actual, actual.replace(/(..)(..)(..)(..)/, "$4$3$2$1")].includes(crc.padStart(8, "0"));
}
