import { InputError } from "@/bytes/errors";
import { viewOf } from "@/bytes/source";
import type { Job } from "@/jobs/job";
import { requireLength } from "@/weather/grib/octets";
import {
  damagedValues,
  type PackingHeader,
  requireBits,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";

/** Plain floating-point numbers: GRIB 2 template 5.4, and ECMWF's like of it in GRIB 1. */
export function* ieee(header: PackingHeader, data: Uint8Array, count: number): Job<Float32Array> {
  requireLength(header.section, 12, "packing definition");
  const bits = 16 * 2 ** header.section[11];
  if (bits === 128) throw new InputError("IEEE packing of 128 bits is not supported.");
  if (bits !== 32 && bits !== 64) throw damagedValues();
  // In GRIB 1 the octet that gives the precision comes first in the data.
  const floats = header.kind === "1.ieee" ? data.subarray(1) : data;
  requireBits(floats, count * bits);
  const view = viewOf(floats);
  const values = new Float32Array(count);
  for (let from = 0; from < count; from += VALUES_PER_SLICE) {
    if (from > 0) yield;
    readFloats(view, bits, values, from, Math.min(count, from + VALUES_PER_SLICE));
  }
  return values;
}

function readFloats(view: DataView, bits: number, out: Float32Array, from: number, to: number) {
  for (let i = from; i < to; i++) {
    out[i] = bits === 32 ? view.getFloat32(i * 4) : view.getFloat64(i * 8);
    if (out[i] === Infinity || out[i] === -Infinity) throw damagedValues();
  }
}
