import { strFromU8 } from "fflate";

export const UNIT_END = 0x1f;

export function uint16(bytes: Uint8Array, at: number): number {
  return bytes[at] | (bytes[at + 1] << 8);
}

export function int32(bytes: Uint8Array, at: number): number {
  return bytes[at] | (bytes[at + 1] << 8) | (bytes[at + 2] << 16) | (bytes[at + 3] << 24);
}

/** Reads a field's Latin-1 subfields in order: `width` characters, or up to the terminator. */
export function textSubfields(field: Uint8Array): (width?: number) => string {
  const text = strFromU8(field, true);
  let at = 0;
  return (width) => {
    const start = at;
    let end = width === undefined ? text.indexOf("\x1f", at) : at + width;
    if (end < 0) end = text.length;
    at = width === undefined ? end + 1 : end;
    return text.slice(start, end).trim();
  };
}
