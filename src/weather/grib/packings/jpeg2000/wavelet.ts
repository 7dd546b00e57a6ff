import type { Job } from "@/jobs/job";
import type { Area } from "@/weather/grib/packings/jpeg2000/codestream";
import { VALUES_PER_SLICE } from "@/weather/grib/packings/packing";

export type Samples = Int32Array | Float64Array;

/** Changes every `stride`th sample by its two neighbours, at offsets `a` and `b`. */
type Lift = (data: Samples, at: number, end: number, stride: number, a: number, b: number) => void;

const K = 1.230174104914001;

/** A filter's steps (T.800, F.3.8) work on even and odd samples in turn. */
const INTEGER_5_3: Lift[] = [
  (data, at, end, stride, a, b) => {
    for (; at < end; at += stride) data[at] -= (data[at + a] + data[at + b] + 2) >> 2;
  },
  (data, at, end, stride, a, b) => {
    for (; at < end; at += stride) data[at] += (data[at + a] + data[at + b]) >> 1;
  },
];

/** The same filter, for sums that overflow 32 bits. */
const WIDE_5_3: Lift[] = [
  (data, at, end, stride, a, b) => {
    for (; at < end; at += stride) data[at] -= Math.floor((data[at + a] + data[at + b] + 2) / 4);
  },
  (data, at, end, stride, a, b) => {
    for (; at < end; at += stride) data[at] += Math.floor((data[at + a] + data[at + b]) / 2);
  },
];

const REAL_9_7: Lift[] = [
  [K, 0],
  [1 / K, 0],
  [1, 0.443506852043971],
  [1, 0.882911075530934],
  [1, -0.052980118572961],
  [1, -1.586134342059924],
].map(([own, others]) => (data, at, end, stride, a, b) => {
  for (; at < end; at += stride) data[at] = own * data[at] - others * (data[at + a] + data[at + b]);
});

/** Turns four interleaved sub-bands into the samples of their resolution, in place. */
export function* synthesise(data: Samples, area: Area, reversible: boolean): Job<void> {
  const filter = !reversible ? REAL_9_7 : data instanceof Int32Array ? INTEGER_5_3 : WIDE_5_3;
  const width = (area.x1 - area.x0) | 0;
  const height = (area.y1 - area.y0) | 0;
  let work = 0;
  for (let row = 0; width > 1 && row < data.length; row += width) {
    for (let step = 0; step < filter.length; step++) {
      liftRow(filter[step], data, row, width, (area.x0 ^ step) & 1);
      if ((work += width) < VALUES_PER_SLICE) continue;
      work = 0;
      yield;
    }
  }
  for (let step = 0; height > 1 && step < filter.length; step++) {
    for (let y = (area.y0 ^ step) & 1; y < height; y += 2) {
      // The edges are mirrors.
      const above = y > 0 ? -width : width;
      filter[step](data, y * width, (y + 1) * width, 1, above, y < height - 1 ? width : -width);
      if ((work += width) < VALUES_PER_SLICE) continue;
      work = 0;
      yield;
    }
  }
  // A lone sample at an odd place was doubled instead of filtered.
  const divisor = (width === 1 && area.x0 & 1 ? 2 : 1) * (height === 1 && area.y0 & 1 ? 2 : 1);
  for (let at = 0; divisor > 1 && at < data.length; at++) data[at] /= divisor;
}

function liftRow(lift: Lift, data: Samples, row: number, width: number, first: number): void {
  const last = row + width - 1;
  if (first === 0) lift(data, row, row + 1, 1, 1, 1);
  lift(data, row + 2 - first, last, 2, -1, 1);
  if ((width & 1) !== first) lift(data, last, last + 1, 1, -1, -1);
}
