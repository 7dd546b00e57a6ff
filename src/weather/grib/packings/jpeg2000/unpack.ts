import type { Job } from "@/jobs/job";
import {
  type Codestream,
  readCodestream,
  type Tile,
} from "@/weather/grib/packings/jpeg2000/codestream";
import { decodeTile } from "@/weather/grib/packings/jpeg2000/tile";
import type { Samples } from "@/weather/grib/packings/jpeg2000/wavelet";
import {
  type PackingHeader,
  scaling,
  SPARE_BYTES,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";
import { simple } from "@/weather/grib/packings/simple";

/** The packed integers are the samples of a grey JPEG 2000 image. A constant field has no image. */
export function* jpeg2000(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
): Job<Float32Array> {
  if (header.bits === 0) return yield* simple(header, data, count);
  const image = readCodestream(data.subarray(0, -SPARE_BYTES), count);
  const scale = scaling({ ...header, bits: image.depth });
  let values: Float32Array | undefined;
  for (const tile of image.tiles) {
    const samples = yield* decodeTile(tile, image.depth);
    values ??= new Float32Array(count);
    for (let from = 0; from < samples.length; from += VALUES_PER_SLICE) {
      scaleSlice(samples, from, tile, image, scale, values);
      yield;
    }
  }
  return values ?? new Float32Array(0);
}

function scaleSlice(
  samples: Samples,
  from: number,
  tile: Tile,
  image: Codestream,
  { base, step }: ReturnType<typeof scaling>,
  out: Float32Array,
): void {
  const half = 2 ** (image.depth - 1);
  const shift = image.signed ? 0 : half;
  const { reversible } = tile.coding;
  const width = (tile.x1 - tile.x0) | 0;
  const stop = Math.min(samples.length, from + VALUES_PER_SLICE);
  for (let at = from; at < stop;) {
    const y = (at / width) | 0;
    let to =
      ((tile.y0 + y - image.y0) * (image.x1 - image.x0) + tile.x0 - image.x0 + (at % width)) | 0;
    for (const end = Math.min(stop, (y + 1) * width); at < end; at++) {
      const sample = reversible ? samples[at] : Math.round(samples[at]);
      // Lossy coding can overshoot the range.
      out[to++] =
        base + ((sample < -half ? -half : sample < half ? sample : half - 1) + shift) * step;
    }
  }
}
