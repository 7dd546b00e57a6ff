import type { Spot } from "@/routing/engine/plane";
import type { LanePlacer } from "@/routing/engine/stepper";

/** Half the lanes are arcs whose half turn has a smaller tangent than this: about 35°. */
const ARC_SPREAD = 0.7;

/** Lanes that are arcs through both ends, so they are narrowest where precision matters most. */
export function arcLanes({ x: startX, y: startY }: Spot, { x: goalX, y: goalY }: Spot): LanePlacer {
  const { sqrt } = Math;
  return ({ x, y, across, score, lanes }, from, to) => {
    const half = lanes / 2;
    const stretch = half * 0.999999;
    for (let i = from; i < to; i++) {
      const ax = x[i] - startX;
      const ay = y[i] - startY;
      const bx = goalX - x[i];
      const by = goalY - y[i];
      const fromStart = ax * ax + ay * ay;
      const toGoal = bx * bx + by * by;
      // Their ratio is the tangent of half the turn from start to goal, which one arc keeps.
      const rise = ax * by - ay * bx;
      const run = sqrt(fromStart * toGoal) + ax * bx + ay * by;
      const spread = ARC_SPREAD * (run > 1e-30 ? run : 1e-30);
      across[i] = half + (stretch * rise) / (spread + (rise < 0 ? -rise : rise));
      score[i] = fromStart / (fromStart + toGoal);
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
