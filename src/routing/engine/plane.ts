import { DEGREES, type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";
import { METRES_PER_NM } from "@/units/measures";

/**
 * The search works on a Mercator plane in radians, where a steady course is a straight line.
 * Its x runs on past 180°, so nothing special happens there.
 */
export interface Spot {
  x: number;
  y: number;
}

export const EARTH_RADIUS_NM = SPHERE_RADIUS_M / METRES_PER_NM;
export const MAX_LAT = 85;

/** The copy of a position that is nearest to the given longitude. */
export function spotOf({ lat, lon }: GeoPoint, nearLon: number): Spot {
  return {
    x: (nearLon + wrap180(lon - nearLon)) * RADIANS,
    y: Math.asinh(Math.tan(lat * RADIANS)),
  };
}

export function latAt(y: number): number {
  return Math.atan(Math.sinh(y)) * DEGREES;
}

/** Plane units in a nautical mile. */
export function scaleAt(y: number): number {
  return Math.cosh(y) / EARTH_RADIUS_NM;
}

export function gap(ax: number, ay: number, bx: number, by: number): number {
  return Math.sqrt((ax - bx) * (ax - bx) + (ay - by) * (ay - by));
}
