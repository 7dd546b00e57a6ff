import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import { requireLength, unsigned } from "@/weather/grib/octets";
import {
  damagedValues,
  type Packing,
  type PackingHeader,
  requireBits,
  scaling,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";
import { RiceReader } from "@/weather/grib/packings/rice";
import { simple } from "@/weather/grib/packings/simple";

const IS_SIGNED = 1;
const IS_PREDICTED = 8;
const IS_RESTRICTED = 16;
const PADS_INTERVALS = 32;

/** GRIB 2 template 5.42: the adaptive Rice coding of CCSDS 121.0-B. */
export const ccsds: Packing = (header, data, count) => ccsdsRun(header, data, count, 0, count);

/** The values numbered `from` up to `to`. Each interval stands alone, so earlier ones are skipped. */
export function* ccsdsRun(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
  from: number,
  to: number,
): Job<Float32Array> {
  const { section, bits } = header;
  if (bits === 0 || from === to) return yield* simple(header, data, to - from);
  requireLength(section, 25, "packing definition");
  const flags = section[21];
  const blockSize = section[22];
  const intervalSize = unsigned(section, 23, 2) * blockSize;
  if (bits > 32 || blockSize % 2 || intervalSize === 0) throw damagedValues();
  if (flags & IS_SIGNED) throw new InputError("CCSDS packing of signed values is not supported.");
  // Even a run of zeros takes some bits for every 64 blocks.
  requireBits(data, (count / (64 * blockSize)) * 3);
  const { base, step } = scaling(header);

  const isPredicted = (flags & IS_PREDICTED) !== 0;
  const isRestricted = (flags & IS_RESTRICTED) !== 0;
  const reader = new RiceReader(data, bits, blockSize, isRestricted);
  const samples = new Int32Array(Math.min(count, intervalSize) + blockSize);
  const first = from - (from % intervalSize);
  const values = new Float32Array(to - first);
  for (let done = 0, pauseAt = VALUES_PER_SLICE; done < to; done += intervalSize) {
    if (done >= pauseAt) {
      pauseAt = done + VALUES_PER_SLICE;
      yield;
    }
    reader.readInterval(samples, Math.min(intervalSize, to - done), isPredicted, done < first);
    if (flags & PADS_INTERVALS) reader.skipToByte();
    if (done < first) continue;
    const out = values.subarray(done - first, done - first + intervalSize);
    if (isPredicted) addDifferences(samples, bits, base, step, out);
    else for (let i = 0; i < out.length; i++) out[i] = base + (samples[i] >>> 0) * step;
  }
  return values.subarray(from - first);
}

/**
 * The first sample is given outright. The rest count 0, -1, +1, -2… from the one before, until one
 * side runs out of range, and from there on they count from that end of the range.
 */
function addDifferences(
  samples: Int32Array,
  bits: number,
  base: number,
  step: number,
  out: Float32Array,
): void {
  const spare = 32 - bits;
  let last = samples[0];
  let value = base + (last >>> 0) * step;
  out[0] = value;
  for (let i = 1, length = out.length; i < length; i++) {
    const code = samples[i];
    if (code !== 0) {
      const nearerEnd = (((last << spare) >> 31) >>> spare) | 0;
      const half = code >>> 1;
      const isOdd = code & 1;
      last =
        half <= (nearerEnd ^ last) - isOdd ? (last + (half ^ (0 - isOdd))) | 0 : nearerEnd ^ code;
      value = base + (last >>> 0) * step;
    }
    out[i] = value;
  }
}
