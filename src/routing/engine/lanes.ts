import type { Spot } from "@/routing/engine/plane";
import type { LanePlacer } from "@/routing/engine/stepper";

/** The larger, the more evenly the arcs share the lanes. Arcs near the direct line get most. */
const ARC_SPREAD = 3;

/** Lanes that are arcs through both ends, so they are narrowest where precision matters most. */
export function arcLanes({ x: startX, y: startY }: Spot, { x: goalX, y: goalY }: Spot): LanePlacer {
  const { atan2, log, PI } = Math;
  return ({ x, y, across, score, lanes }, from, to) => {
    const half = lanes / 2;
    const stretch = (half * 0.999999 * (PI + ARC_SPREAD)) / PI;
    for (let i = from; i < to; i++) {
      const ax = x[i] - startX;
      const ay = y[i] - startY;
      const bx = goalX - x[i];
      const by = goalY - y[i];
      const turn = atan2(ax * by - ay * bx, ax * bx + ay * by);
      across[i] = half + (stretch * turn) / (ARC_SPREAD + (turn < 0 ? -turn : turn));
      score[i] = log((ax * ax + ay * ay + 1e-20) / (bx * bx + by * by + 1e-20));
    }
  };
}

/** Parallel lanes along a unit direction. Half of them lie within `width` of the centre. */
export function parallelLanes(
  centre: Spot,
  east: number,
  north: number,
  width: number,
): LanePlacer {
  const { x: centreX, y: centreY } = centre;
  return ({ x, y, across, score, lanes }, from, to) => {
    const half = lanes / 2;
    for (let i = from; i < to; i++) {
      const dx = x[i] - centreX;
      const dy = y[i] - centreY;
      const offset = dx * north - dy * east;
      across[i] = half + (half * 0.999999 * offset) / (width + (offset < 0 ? -offset : offset));
      score[i] = dx * east + dy * north;
    }
  };
}
