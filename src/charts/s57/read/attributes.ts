import { strFromU8 } from "fflate";

import { attributeAcronym } from "@/charts/s57/catalogue";
import type { Attributes } from "@/charts/s57/cell";
import { uint16, UNIT_END } from "@/charts/s57/iso8211/subfields";

/** In an update, the value that removes an attribute. */
export const REMOVED = "\x7f";

/** Gives the values of an ATTF, NATF or ATTV field. `wide` text is UCS-2, the rest Latin-1. */
export type AttributeReader = (start: number, end: number, wide: boolean) => Attributes;

/** Most features repeat another's attributes byte for byte, and those share one object. */
export function attributeReader(bytes: Uint8Array): AttributeReader {
  const seen = new Map<number, { start: number; end: number; values: Attributes }>();
  return (start, end, wide) => {
    if (wide) return readWide(bytes.subarray(start, end));
    const hash = hashOf(bytes, start, end);
    const twin = seen.get(hash);
    if (twin && twin.end - twin.start === end - start && repeats(bytes, start, end, twin.start))
      return twin.values;
    const values = readNarrow(bytes.subarray(start, end));
    seen.set(hash, { start, end, values });
    return values;
  };
}

/** 30 bits, which every engine holds without boxing. */
function hashOf(bytes: Uint8Array, start: number, end: number): number {
  let hash = 0;
  for (let at = start; at < end; at++) hash = (hash * 31 + bytes[at]) & 0x3fffffff;
  return hash;
}

function repeats(bytes: Uint8Array, start: number, end: number, earlier: number): boolean {
  for (let at = start; at < end; at++) if (bytes[at] !== bytes[earlier++]) return false;
  return true;
}

function readNarrow(field: Uint8Array): Attributes {
  const values: Record<string, string> = {};
  const text = strFromU8(field, true);
  for (let at = 0; at + 2 < field.length;) {
    let end = text.indexOf("\x1f", at + 2);
    if (end < 0) end = text.length;
    values[attributeAcronym(uint16(field, at))] = text.slice(at + 2, end);
    at = end + 1;
  }
  return values;
}

function readWide(field: Uint8Array): Attributes {
  const values: Record<string, string> = {};
  for (let at = 0; at + 2 < field.length; at += 2) {
    const acronym = attributeAcronym(uint16(field, at));
    let value = "";
    for (at += 2; at + 1 < field.length && uint16(field, at) !== UNIT_END; at += 2) {
      value += String.fromCharCode(uint16(field, at));
    }
    values[acronym] = value.replace(/^\ufeff/, "");
  }
  return values;
}
