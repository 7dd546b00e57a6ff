import { DEGREES, directionOf, type GeoPoint, RADIANS, wrap180, wrap360 } from "@/geo/position";

const EQUATOR_RADIUS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

/** Metres east and north of a plane's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface LocalPlane {
  toPlane(point: GeoPoint): PlanePoint;
  toGeo(point: PlanePoint): GeoPoint;
  /** The plane's direction for a true direction at `at`. They differ as the meridians converge. */
  toPlaneDeg(trueDeg: number, at: GeoPoint): number;
}

/**
 * An azimuthal equidistant plane, scaled by the two WGS84 radii at its origin. A sphere is out by
 * up to 0.5 %, and a plain grid of latitude and longitude bends a long line by metres.
 */
export function localPlane(origin: GeoPoint): LocalPlane {
  const sin0 = Math.sin(origin.lat * RADIANS);
  const cos0 = Math.cos(origin.lat * RADIANS);
  const squeeze = 1 - ECCENTRICITY_SQUARED * sin0 * sin0;
  const eastRadiusM = EQUATOR_RADIUS_M / Math.sqrt(squeeze);
  const northRadiusM = (eastRadiusM * (1 - ECCENTRICITY_SQUARED)) / squeeze;
  const convergenceDeg = (at: GeoPoint) =>
    wrap180(at.lon - origin.lon) * Math.sin(((at.lat + origin.lat) / 2) * RADIANS);

  return {
    toPlane({ lat, lon }) {
      const turn = (lon - origin.lon) * RADIANS;
      const sin = Math.sin(lat * RADIANS);
      const cos = Math.cos(lat * RADIANS);
      const outward = cos * Math.cos(turn);
      const east = cos * Math.sin(turn);
      const north = cos0 * sin - sin0 * outward;
      const level = Math.hypot(east, north);
      const stretch = level && Math.atan2(level, sin0 * sin + cos0 * outward) / level;
      return { x: east * stretch * eastRadiusM, y: north * stretch * northRadiusM };
    },
    toGeo({ x, y }) {
      const arc = Math.hypot(x / eastRadiusM, y / northRadiusM);
      if (arc === 0) return { lat: origin.lat, lon: wrap180(origin.lon) };
      const shrink = Math.sin(arc) / arc;
      const east = (x / eastRadiusM) * shrink;
      const north = (y / northRadiusM) * shrink;
      const up = Math.cos(arc);
      const outward = cos0 * up - sin0 * north;
      return {
        lat: Math.atan2(sin0 * up + cos0 * north, Math.hypot(outward, east)) * DEGREES,
        lon: wrap180(origin.lon + Math.atan2(east, outward) * DEGREES),
      };
    },
    toPlaneDeg: (trueDeg, at) => wrap360(trueDeg - convergenceDeg(at)),
  };
}

export const ORIGIN: PlanePoint = { x: 0, y: 0 };

/** The point that lies `length` from `from` in a compass direction. */
export function stepped(from: PlanePoint, directionDeg: number, length: number): PlanePoint {
  const angle = directionDeg * RADIANS;
  return { x: from.x + length * Math.sin(angle), y: from.y + length * Math.cos(angle) };
}

/** The position that lies some metres from another on a true bearing. */
export function moved(from: GeoPoint, bearingDeg: number, metres: number): GeoPoint {
  return localPlane(from).toGeo(stepped(ORIGIN, bearingDeg, metres));
}

/** Distance and true bearing between two positions on one race course. */
export function rangeTo(from: GeoPoint, to: GeoPoint): { distanceM: number; bearingDeg: number } {
  const { x, y } = localPlane(from).toPlane(to);
  return { distanceM: Math.hypot(x, y), bearingDeg: directionOf(x, y) };
}
