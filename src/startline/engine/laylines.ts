import { directionOf, type GeoPoint, wrap360 } from "@/geo/position";
import { moved, ORIGIN, stepped } from "@/startline/engine/plane";
import type { LineEnd, LineEnds, Tack, Upwind } from "@/startline/engine/types";

export interface Layline {
  end: LineEnd;
  tack: Tack;
  trackDeg: number;
  /** A boat close-hauled at `from` just fetches the end, which is at `to`. */
  from: GeoPoint;
  to: GeoPoint;
}

export function closeHauledDeg(tack: Tack, twdDeg: number, twaDeg: number): number {
  return wrap360(tack === "starboard" ? twdDeg - twaDeg : twdDeg + twaDeg);
}

/** The track over the ground, close-hauled at the target speed. */
export function laylineDeg(tack: Tack, twdDeg: number, upwind: Upwind): number {
  const sailed = stepped(ORIGIN, closeHauledDeg(tack, twdDeg, upwind.twaDeg), upwind.targetKn);
  const { x, y } = stepped(sailed, upwind.setDeg, upwind.driftKn);
  return directionOf(x, y);
}

/** Both tacks' laylines to both ends, each `lengthM` long. */
export function laylinesOf(
  ends: LineEnds,
  twdDeg: number,
  upwind: Upwind,
  lengthM: number,
): Layline[] {
  return (["starboard", "port"] as const).flatMap((tack) => {
    const trackDeg = laylineDeg(tack, twdDeg, upwind);
    return (["pin", "committeeBoat"] as const).map((end) => {
      const to = ends[end];
      return { end, tack, trackDeg, from: moved(to, trackDeg, -lengthM), to };
    });
  });
}
