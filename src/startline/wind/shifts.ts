import { proxy, ref } from "valtio/vanilla";

import { directionOf, RADIANS, wrap180 } from "@/geo/position";
import { MINUTE_MS } from "@/units/measures";

export const SHIFTS_SPAN_MS = 20 * MINUTE_MS;

export interface WindSample {
  /** On the monotonic clock. */
  atMs: number;
  twdDeg: number;
  /** A break in the instruments' wind, or a single reading, starts a new stretch. */
  joined: boolean;
}

export const windShifts = proxy({ samples: ref<readonly WindSample[]>([]) });

export function noteShift(sample: WindSample): void {
  const recent = windShifts.samples.filter(({ atMs }) => sample.atMs - atMs <= SHIFTS_SPAN_MS);
  windShifts.samples = ref([...recent, sample]);
}

/** The mean direction, and each sample's shift from it. A veer, to the right, is positive. */
export function shiftsAboutMean(samples: readonly WindSample[]) {
  const sum = (part: (radians: number) => number) =>
    samples.reduce((total, { twdDeg }) => total + part(twdDeg * RADIANS), 0);
  const meanDeg = directionOf(sum(Math.sin), sum(Math.cos));
  return { meanDeg, shiftsDeg: samples.map(({ twdDeg }) => wrap180(twdDeg - meanDeg)) };
}
