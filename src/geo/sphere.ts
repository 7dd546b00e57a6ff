import { DEGREES, directionOf, type GeoPoint, RADIANS, wrap180 } from "@/geo/position";

export const SPHERE_RADIUS_M = 6_371_000;

/** Great-circle distance by the haversine formula. */
export function distanceM(from: GeoPoint, to: GeoPoint): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const sinLon = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const h =
    sinLat * sinLat + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * sinLon * sinLon;
  return 2 * SPHERE_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The true bearing on which the great circle leaves `from`. */
export function bearingDeg(from: GeoPoint, to: GeoPoint): number {
  const lat1 = from.lat * RADIANS;
  const lat2 = to.lat * RADIANS;
  const dLon = (to.lon - from.lon) * RADIANS;
  return directionOf(
    Math.sin(dLon) * Math.cos(lat2),
    Math.cos(lat1) * Math.sin(lat2) - Math.sin(lat1) * Math.cos(lat2) * Math.cos(dLon),
  );
}

/** The end of a great circle of the given length that leaves `from` on the given bearing. */
export function travel(from: GeoPoint, courseDeg: number, lengthM: number): GeoPoint {
  const arc = lengthM / SPHERE_RADIUS_M;
  const lat = from.lat * RADIANS;
  const course = courseDeg * RADIANS;
  const sinEnd = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course);
  const dLon = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinEnd,
  );
  return { lat: Math.asin(sinEnd) * DEGREES, lon: wrap180(from.lon + dLon * DEGREES) };
}

export const ARC_STEPS = 64;

export function greatCircleTrack(from: GeoPoint, to: GeoPoint, steps = ARC_STEPS): GeoPoint[] {
  const [courseDeg, stepM] = [bearingDeg(from, to), distanceM(from, to) / steps];
  return Array.from({ length: steps + 1 }, (_, i) => travel(from, courseDeg, i * stepM));
}
