import { proxy } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";
import { currentProjection, middleInSight } from "@/map/store";

export interface RulerEnds {
  /** "boat" moves with the boat. */
  from: GeoPoint | "boat";
  to: GeoPoint;
}

/** Far enough apart for a thumb on each end. */
const FIRST_LENGTH_POINTS = 130;

export const ruler = proxy({ ends: null as RulerEnds | null });

/** Lays the ruler from a place towards the middle of the screen, so that both ends are in sight. */
export function measureFrom(from: GeoPoint): void {
  const projection = currentProjection();
  const { x, y } = projection.toScreen(from);
  const side = x > middleInSight().x ? -1 : 1;
  ruler.ends = { from, to: projection.toLatLon(x + side * FIRST_LENGTH_POINTS, y) };
}

export function measureFromBoat(to: GeoPoint): void {
  ruler.ends = { from: "boat", to };
}

export function moveRulerEnd(end: keyof RulerEnds, at: GeoPoint): void {
  if (ruler.ends) ruler.ends[end] = at;
}

export function putRulerAway(): void {
  ruler.ends = null;
}
