import type { Job } from "@/jobs/job";
import { readScaled } from "@/weather/grib/packings/bits";
import {
  damagedValues,
  type PackingHeader,
  requireBits,
  scaling,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";

/** Every value in the same number of bits, in both editions. No bits means a constant field. */
export function* simple(header: PackingHeader, data: Uint8Array, count: number): Job<Float32Array> {
  const { bits } = header;
  if (bits > 64) throw damagedValues();
  requireBits(data, count * bits);
  const { base, step } = scaling(header);
  const values = new Float32Array(count);
  // ecCodes writes and reads a constant unscaled, whatever decimal scale the header holds.
  if (bits === 0) return values.fill(header.reference);
  for (let from = 0; from < count; from += VALUES_PER_SLICE) {
    if (from > 0) yield;
    const to = Math.min(count, from + VALUES_PER_SLICE);
    readScaled(data, bits, base, step, values, from, to);
  }
  return values;
}
