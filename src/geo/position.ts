export interface GeoPoint {
  lat: number;
  lon: number;
}

export const RADIANS = Math.PI / 180;
export const DEGREES = 180 / Math.PI;

/** Brings a longitude, or any signed angle, into [-180, 180). */
export function wrap180(deg: number): number {
  return deg >= -180 && deg < 180 ? deg : deg - 360 * Math.floor((deg + 180) / 360);
}

/** Brings a direction into [0, 360). */
export function wrap360(deg: number): number {
  return deg >= 0 && deg < 360 ? deg : ((deg % 360) + 360) % 360;
}

/** The compass direction that an east and north vector points to. */
export function directionOf(east: number, north: number): number {
  return wrap360(Math.atan2(east, north) * DEGREES);
}
