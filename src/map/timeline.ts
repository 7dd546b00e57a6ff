import { clamp } from "@/geo/clamp";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

/** The times that the slider runs over, rising. There is at least one. */
export type Timeline = readonly number[];

export function fractionAlong(times: Timeline, timeMs: number): number {
  const span = times[times.length - 1] - times[0];
  return span > 0 ? clamp((timeMs - times[0]) / span, 0, 1) : 0;
}

/** Rounded to a time that reads well: whole hours, or quarters on a short forecast. */
export function timeAlong(times: Timeline, fraction: number): number {
  const [first, last] = [times[0], times[times.length - 1]];
  if (fraction <= 0) return first;
  if (fraction >= 1) return last;
  const grain = last - first > 48 * HOUR_MS ? HOUR_MS : 15 * MINUTE_MS;
  const rounded = Math.round((first + fraction * (last - first)) / grain) * grain;
  return clamp(rounded, first, last);
}

/** The next or previous of the forecast's own times, stopping at either end. */
export function stepAlong(times: Timeline, timeMs: number, direction: 1 | -1): number {
  if (direction > 0) return times.find((time) => time > timeMs) ?? times[times.length - 1];
  return times.findLast((time) => time < timeMs) ?? times[0];
}

/** One frame of playback, starting over at the end. A whole forecast takes under a minute. */
export function playAlong(times: Timeline, timeMs: number): number {
  const [first, last] = [times[0], times[times.length - 1]];
  if (timeMs < first || timeMs >= last) return first;
  const grain = last - first > 96 * HOUR_MS ? HOUR_MS : 15 * MINUTE_MS;
  return Math.min(last, (Math.floor(timeMs / grain) + 1) * grain);
}
