import type { PolarTable } from "@/boat/polar/polar";
import { speedFunction } from "@/boat/polar/speed";
import { RADIANS } from "@/geo/position";

const LIGHT_KN = 6;
const STRONG_KN = 25;
const ANGLES_DEG = Array.from({ length: 37 }, (_, i) => i * 5);

/** In whole knots: from the way made to windward in light air to the best speed in a blow. */
export function suggestedSpeedsKn(polar: PolarTable): { slowest: number; fastest: number } {
  const speed = speedFunction(polar);
  const beating = ANGLES_DEG.map((deg) => speed(LIGHT_KN, deg) * Math.cos(deg * RADIANS));
  const flying = ANGLES_DEG.map((deg) => speed(STRONG_KN, deg));
  const slowest = Math.floor(Math.max(...beating));
  return { slowest, fastest: Math.max(slowest + 1, Math.ceil(Math.max(...flying))) };
}
