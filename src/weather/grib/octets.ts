import { InputError } from "@/bytes/errors";

// GRIB's numbers are big-endian. Offsets count from 0, one less than the manual's octet numbers.

export function unsigned(bytes: Uint8Array, at: number, length: number): number {
  let value = 0;
  for (let i = 0; i < length; i++) value = value * 256 + bytes[at + i];
  return value;
}

/** A sign bit and a magnitude, not two's complement. */
export function signed(bytes: Uint8Array, at: number, length: number): number {
  let value = bytes[at] & 0x7f;
  for (let i = 1; i < length; i++) value = value * 256 + bytes[at + i];
  return bytes[at] & 0x80 ? 0 - value : value;
}

const word = new Uint32Array(1);
const wordAsFloat = new Float32Array(word.buffer);

export function ieeeFloat(bytes: Uint8Array, at: number): number {
  word[0] = unsigned(bytes, at, 4);
  return wordAsFloat[0];
}

/** GRIB 1's IBM System/360 single precision. */
export function ibmFloat(bytes: Uint8Array, at: number): number {
  const magnitude = unsigned(bytes, at + 1, 3) * 2 ** (4 * ((bytes[at] & 0x7f) - 64) - 24);
  return bytes[at] & 0x80 ? 0 - magnitude : magnitude;
}

export function requireLength(section: Uint8Array, length: number, what: string): void {
  if (section.length < length) throw new InputError(`The ${what} is too short.`);
}

/** A copy, so that the index does not keep a whole block of the file alive. */
export function copyOf(bytes: Uint8Array, from = 0): Uint8Array {
  return new Uint8Array(from === 0 ? bytes : bytes.subarray(from));
}
