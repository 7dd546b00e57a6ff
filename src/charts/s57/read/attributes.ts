import { strFromU8 } from "fflate";

import { attributeAcronym } from "@/charts/s57/catalogue";
import { uint16, UNIT_END } from "@/charts/s57/iso8211/subfields";

/** In an update, the value that removes an attribute. */
export const REMOVED = "\x7f";

/** Adds the values of an ATTF, NATF or ATTV field. `wide` text is UCS-2, the rest Latin-1. */
export function readAttributes(
  field: Uint8Array,
  wide: boolean,
  into: Record<string, string>,
): void {
  if (wide) return readWide(field, into);
  const text = strFromU8(field, true);
  for (let at = 0; at + 2 < field.length;) {
    let end = text.indexOf("\x1f", at + 2);
    if (end < 0) end = text.length;
    into[attributeAcronym(uint16(field, at))] = text.slice(at + 2, end);
    at = end + 1;
  }
}

function readWide(field: Uint8Array, into: Record<string, string>): void {
  for (let at = 0; at + 2 < field.length; at += 2) {
    const acronym = attributeAcronym(uint16(field, at));
    let value = "";
    for (at += 2; at + 1 < field.length && uint16(field, at) !== UNIT_END; at += 2) {
      value += String.fromCharCode(uint16(field, at));
    }
    into[acronym] = value.replace(/^\ufeff/, "");
  }
}
