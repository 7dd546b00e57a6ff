import type { Job } from "@/jobs/job";
import type { Area, Tile } from "@/weather/grib/packings/jpeg2000/codestream";
import { type CodeBlock, resolutionsOf } from "@/weather/grib/packings/jpeg2000/layout";
import { readPackets } from "@/weather/grib/packings/jpeg2000/packets";
import { decodeBlock, magnitudes, signs } from "@/weather/grib/packings/jpeg2000/passes";
import { type Samples, synthesise } from "@/weather/grib/packings/jpeg2000/wavelet";
import { VALUES_PER_SLICE } from "@/weather/grib/packings/packing";

/** Up to this depth, the filter's sums fit in 32 bits. */
const INTEGER_DEPTH = 24;

/** A tile's samples row by row, centred on zero. */
export function* decodeTile(tile: Tile, depth: number): Job<Samples> {
  const { reversible, style } = tile.coding;
  const resolutions = resolutionsOf(tile, depth);
  yield* readPackets(tile, resolutions);
  const Plane = reversible && depth <= INTEGER_DEPTH ? Int32Array : Float64Array;
  let samples: Samples = new Plane(0);
  for (let index = 0; index < resolutions.length; index++) {
    const area = resolutions[index];
    const coarser = samples;
    samples = new Plane((area.x1 - area.x0) * (area.y1 - area.y0));
    for (const block of area.blocks) {
      decodeBlock(block, style);
      place(block, samples, area, index === 0 ? 1 : 2, reversible);
      yield;
    }
    if (index === 0) continue;
    for (let from = 0; from < coarser.length; from += VALUES_PER_SLICE) {
      spreadOut(coarser, resolutions[index - 1], from, samples, area);
      yield;
    }
    yield* synthesise(samples, area, reversible);
  }
  return samples;
}

/** Puts the decoded block's coefficients where the wavelet expects its sub-band. */
function place(
  block: CodeBlock,
  out: Samples,
  area: Area,
  spacing: number,
  reversible: boolean,
): void {
  const { highX, highY, step } = block.band;
  const { trunc } = Math;
  const width = (block.x1 - block.x0) | 0;
  const left = block.x0 * spacing + highX - area.x0;
  for (let y = block.y0, at = width + 3; y < block.y1; y++, at += 2) {
    let to = ((y * spacing + highY - area.y0) * (area.x1 - area.x0) + left) | 0;
    for (const end = at + width; at < end; at++, to += spacing) {
      out[to] = signs[at] * (reversible ? trunc(magnitudes[at]) : magnitudes[at] * step);
    }
  }
}

/** Copies a slice of the coarser resolution to the even places of the next. */
function spreadOut(coarser: Samples, small: Area, from: number, out: Samples, area: Area): void {
  const width = (small.x1 - small.x0) | 0;
  const stop = Math.min(coarser.length, from + VALUES_PER_SLICE);
  for (let at = from; at < stop;) {
    const y = (at / width) | 0;
    let to = ((2 * y + (area.y0 & 1)) * (area.x1 - area.x0) + 2 * (at % width) + (area.x0 & 1)) | 0;
    for (const end = Math.min(stop, (y + 1) * width); at < end; to += 2) out[to] = coarser[at++];
  }
}
