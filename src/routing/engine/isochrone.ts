import { DEGREES, wrap180 } from "@/geo/position";
import type { Passage, Reached } from "@/routing/engine/passage";
import { gap } from "@/routing/engine/plane";
import type { Isochrone } from "@/routing/engine/types";

/** Neighbours further apart than this share of their run from the start are separate fronts. */
const BREAK_SHARE = 0.25;
const MAX_EMPTY_LANES = 8;

/** Joins the lanes' leaders, and breaks the line at land and where the front has parted. */
export function isochroneOf(
  passage: Passage,
  winners: (Reached | null)[],
  timeMs: number,
): Isochrone {
  const { start } = passage;
  const lines: Float32Array[] = [];
  let line: number[] = [];
  let last: Reached | null = null;
  let lastLane = 0;
  const close = () => {
    if (line.length >= 4) lines.push(new Float32Array(line));
    line = [];
  };
  for (let lane = 0; lane < winners.length; lane++) {
    const point = winners[lane];
    if (!point) continue;
    if (last) {
      const run = gap(point.x, point.y, start.x, start.y);
      const parted =
        lane - lastLane > MAX_EMPTY_LANES ||
        gap(point.x, point.y, last.x, last.y) > run * BREAK_SHARE;
      const coastal = point.parent?.coastal || last.parent?.coastal;
      if (parted || (coastal && passage.isBlocked(last, point.lat, point.x))) close();
    }
    line.push(wrap180(point.x * DEGREES), point.lat);
    last = point;
    lastLane = lane;
  }
  close();
  return { timeMs, lines };
}
