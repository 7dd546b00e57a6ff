import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";

/** What the index keeps of how a field is packed. */
export interface PackingHeader {
  /** The key in the table of packings. */
  kind: string;
  /** Packed values, where the header states it. */
  count?: number;
  reference: number;
  binaryScale: number;
  decimalScale: number;
  bits: number;
  /** GRIB 2 section 5, or the first 14 octets of GRIB 1's data section. */
  section: Uint8Array;
  /** The grid section, kept for second-order packing, which goes by rows. */
  gridSection?: Uint8Array;
}

/**
 * Gives `count` values in file order and file units, with NaN for a missing one. `data` starts
 * after the section's fixed header (5 octets in GRIB 2, 11 in GRIB 1) and ends with `SPARE_BYTES`
 * that are not its own. Throws `InputError` on damage, before allocating where it can.
 */
export type Packing = (
  header: PackingHeader,
  data: Uint8Array,
  count: number,
  bitmap?: Uint8Array,
) => Job<Float32Array>;

/** Lets a reader load a whole word at the last value. The end mark ensures that they exist. */
export const SPARE_BYTES = 4;

/** Values to unpack between pauses: a few milliseconds on Hermes. */
export const VALUES_PER_SLICE = 32_768;

/** A packed integer stands for `base + integer * step`. */
export function scaling(header: PackingHeader): { base: number; step: number } {
  const decimal = 10 ** -header.decimalScale;
  const base = header.reference * decimal;
  const step = 2 ** header.binaryScale * decimal;
  // Groups and differences can add up to any 32-bit integer, whatever width the header states.
  if (!(Math.abs(base) + step * 2 ** Math.max(32, header.bits) < 3.4e38)) throw damagedValues();
  return { base, step };
}

export function requireBits(data: Uint8Array, bits: number): void {
  if (!(bits <= (data.length - SPARE_BYTES) * 8)) throw damagedValues();
}

export function damagedValues(): InputError {
  return new InputError("A field's packed values are damaged.");
}
