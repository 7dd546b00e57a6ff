import { directionOf, wrap360 } from "@/geo/position";
import { ORIGIN, stepped } from "@/startline/engine/plane";
import type { Tack, Upwind } from "@/startline/engine/types";

export function closeHauledDeg(tack: Tack, twdDeg: number, twaDeg: number): number {
  return wrap360(tack === "starboard" ? twdDeg - twaDeg : twdDeg + twaDeg);
}

/** The track over the ground, close-hauled at the target speed. */
export function laylineDeg(tack: Tack, twdDeg: number, upwind: Upwind): number {
  const sailed = stepped(ORIGIN, closeHauledDeg(tack, twdDeg, upwind.twaDeg), upwind.targetKn);
  const { x, y } = stepped(sailed, upwind.setDeg, upwind.driftKn);
  return directionOf(x, y);
}
