import CRC32 from "crc-32";
import { Unzlib } from "fflate";

import { InputError } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import type { Job } from "@/jobs/job";
import { unsigned } from "@/weather/grib/octets";
import { readScaled } from "@/weather/grib/packings/bits";
import {
  damagedValues,
  type PackingHeader,
  requireBits,
  scaling,
  SPARE_BYTES,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";
import { simple } from "@/weather/grib/packings/simple";

const IHDR = 0x49484452;
const IDAT = 0x49444154;
const IEND = 0x49454e44;
/** By colour type. Wide values are spread over the channels, highest bits first. */
const CHANNELS = [1, 0, 3, 0, 2, 0, 4];
const DEPTHS = [1, 2, 4, 8, 16, 24, 32];
/** Deflate cannot shrink anything by more. */
const BEST_RATIO = 1032;
const PIECE_BYTES = 8192;

/**
 * GRIB 2 template 5.41: the integers as the pixels of a PNG. An image library would not pause, and
 * would inflate a damaged field without bound.
 */
export function* png(header: PackingHeader, data: Uint8Array, count: number): Job<Float32Array> {
  if (header.bits === 0) return yield* simple(header, data, count);
  const { width, height, bits, deflated } = readChunks(data);
  const { base, step } = scaling({ ...header, bits });
  const stride = 1 + Math.ceil((width * bits) / 8);
  if (width * height !== count || stride * height > deflated.length * BEST_RATIO) {
    throw damagedValues();
  }
  const image = yield* inflate(deflated, stride * height);
  const values = new Float32Array(count);
  const pixelBytes = Math.ceil(bits / 8);
  let above: Uint8Array = new Uint8Array(stride);
  for (let y = 0, sincePause = 0; y < height; y++) {
    const row = image.subarray(y * stride + 1);
    const out = values.subarray(y * width);
    // A field with a bitmap is one long row, so a row too is taken in slices.
    for (let from = 0; from < width; from += VALUES_PER_SLICE) {
      const to = Math.min(width, from + VALUES_PER_SLICE);
      const end = Math.ceil((to * bits) / 8);
      unfilter(image[y * stride], row, above, pixelBytes, (from * bits) / 8, end);
      readScaled(row, bits, base, step, out, from, to);
      sincePause += to - from;
      if (sincePause >= VALUES_PER_SLICE) {
        sincePause = 0;
        yield;
      }
    }
    above = row;
  }
  return values;
}

function readChunks(data: Uint8Array) {
  const pieces: Uint8Array[] = [];
  if (unsigned(data, 12, 4) !== IHDR) throw damagedValues();
  for (let at = 8, type = 0; type !== IEND;) {
    const end = at + 8 + unsigned(data, at, 4);
    requireBits(data, (end + 4) * 8);
    const crc = CRC32.buf(data.subarray(at + 4, end)) >>> 0;
    if (crc !== unsigned(data, end, 4)) throw damagedValues();
    type = unsigned(data, at + 4, 4);
    if (type === IDAT) pieces.push(data.subarray(at + 8, end));
    at = end + 4;
  }
  const bits = data[24] * CHANNELS[data[25]];
  if (!DEPTHS.includes(bits)) throw damagedValues();
  if (data[28] !== 0) throw new InputError("Interlaced PNG packing is not supported.");
  const [width, height] = [unsigned(data, 16, 4), unsigned(data, 20, 4)];
  return { width, height, bits, deflated: joinBytes(pieces) };
}

function* inflate(deflated: Uint8Array, length: number): Job<Uint8Array> {
  const image = new Uint8Array(length + SPARE_BYTES);
  let filled = 0;
  const inflater = new Unzlib((bytes) => {
    // Throws if there is more than the image holds.
    image.set(bytes, filled);
    filled += bytes.length;
  });
  for (let at = 0; at < deflated.length; at += PIECE_BYTES) {
    if (at > 0) yield;
    try {
      inflater.push(deflated.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= deflated.length);
    } catch {
      throw damagedValues();
    }
  }
  if (filled !== length) throw damagedValues();
  return image;
}

/** Adds back, in place, the neighbours that a row's filter took off bytes `from` up to `to`. */
function unfilter(
  filter: number,
  row: Uint8Array,
  above: Uint8Array,
  pixelBytes: number,
  from: number,
  to: number,
): void {
  if (filter > 4) throw damagedValues();
  if (filter === 0) return;
  for (let i = from; i < to; i++) {
    const left = i < pixelBytes ? 0 : row[i - pixelBytes];
    const up = above[i];
    if (filter === 1) row[i] += left;
    else if (filter === 2) row[i] += up;
    else if (filter === 3) row[i] += (left + up) >> 1;
    else {
      const corner = i < pixelBytes ? 0 : above[i - pixelBytes];
      const offLeft = up > corner ? up - corner : corner - up;
      const offUp = left > corner ? left - corner : corner - left;
      const sum = left + up - 2 * corner;
      const offCorner = sum < 0 ? -sum : sum;
      row[i] += offLeft <= offUp && offLeft <= offCorner ? left : offUp <= offCorner ? up : corner;
    }
  }
}
