import { type GeoPoint, RADIANS } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";

/** Less than a fix can tell, so that the route stays as clear of land as the routing was. */
const STRAY_M = 5;

function isStraight(points: readonly GeoPoint[], first: number, last: number): boolean {
  const from = points[first];
  const courseDeg = bearingDeg(from, points[last]);
  const lengthM = distanceM(from, points[last]);
  return points.slice(first + 1, last).every((point) => {
    const awayM = distanceM(from, point);
    const off = (bearingDeg(from, point) - courseDeg) * RADIANS;
    const alongM = awayM * Math.cos(off);
    const pastEndM = Math.max(0, -alongM, alongM - lengthM);
    return Math.hypot(awayM * Math.sin(off), pastEndM) <= STRAY_M;
  });
}

/** A track without the points that lie on the great circle between their neighbours. */
export function cornersOf(points: readonly GeoPoint[]): GeoPoint[] {
  let corner = 0;
  return points.filter((_, i) => {
    if (i > 0 && i < points.length - 1 && isStraight(points, corner, i + 1)) return false;
    corner = i;
    return true;
  });
}
