import { type GeoPoint, RADIANS } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";

/** Within the router's berth from land. That is in degrees, so it narrows towards the poles. */
const STRAY_AT_EQUATOR_M = 5;

function isStraight(points: readonly GeoPoint[], first: number, last: number): boolean {
  const from = points[first];
  const courseDeg = bearingDeg(from, points[last]);
  const lengthM = distanceM(from, points[last]);
  return points.slice(first + 1, last).every((point) => {
    const awayM = distanceM(from, point);
    const off = (bearingDeg(from, point) - courseDeg) * RADIANS;
    const alongM = awayM * Math.cos(off);
    const pastEndM = Math.max(0, -alongM, alongM - lengthM);
    return (
      Math.hypot(awayM * Math.sin(off), pastEndM) <=
      STRAY_AT_EQUATOR_M * Math.cos(point.lat * RADIANS)
    );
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
