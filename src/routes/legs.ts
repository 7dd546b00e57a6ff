import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { bearingDeg, distanceM, SPHERE_RADIUS_M } from "@/geo/sphere";

/** How far a dropped point may lie from the line that replaces it. */
const SAME_LINE_M = 0.5;

export interface Leg<Point extends GeoPoint = GeoPoint> {
  from: Point;
  to: Point;
  /** True, at the start of the great circle. */
  bearingDeg: number;
  distanceM: number;
}

export function legsOf<Point extends GeoPoint>(points: readonly Point[]): Leg<Point>[] {
  return points.slice(1).map((to, i) => {
    const from = points[i];
    return { from, to, bearingDeg: bearingDeg(from, to), distanceM: distanceM(from, to) };
  });
}

export const lengthOf = (points: readonly GeoPoint[]): number =>
  legsOf(points).reduce((sum, leg) => sum + leg.distanceM, 0);

/** Where a place lies against a leg's great circle. `acrossM` is positive to starboard of it. */
export function offsetFrom(from: GeoPoint, to: GeoPoint, place: GeoPoint) {
  const arc = distanceM(from, place) / SPHERE_RADIUS_M;
  const angle = wrap180(bearingDeg(from, place) - bearingDeg(from, to)) * RADIANS;
  return {
    acrossM: SPHERE_RADIUS_M * Math.asin(Math.sin(arc) * Math.sin(angle)),
    alongM: SPHERE_RADIUS_M * Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)),
  };
}

/** Drops only the points that leave the line as it is, since it was laid to keep off the land. */
export function turningPoints<Point extends GeoPoint>(points: readonly Point[]): Point[] {
  const kept = points.slice(0, 1);
  let start = 0;
  for (let i = 1; i < points.length; i++) {
    const next = points[i + 1];
    if (next && staysOnLeg(points[start], points.slice(start + 1, i + 1), next)) continue;
    kept.push(points[i]);
    start = i;
  }
  return kept;
}

function staysOnLeg(from: GeoPoint, between: readonly GeoPoint[], to: GeoPoint): boolean {
  const lengthM = distanceM(from, to);
  return between.every((point) => {
    const { acrossM, alongM } = offsetFrom(from, to, point);
    return Math.abs(acrossM) <= SAME_LINE_M && alongM >= 0 && alongM <= lengthM + SAME_LINE_M;
  });
}
