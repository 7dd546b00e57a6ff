import { DEGREES, type GeoPoint, RADIANS } from "@/geo/position";

export type Vector = readonly [x: number, y: number, z: number];

/** A point of the unit sphere, on which 180° and the poles are nothing special. */
export function vectorOf({ lat, lon }: GeoPoint): Vector {
  const reach = Math.cos(lat * RADIANS);
  return [
    reach * Math.cos(lon * RADIANS),
    reach * Math.sin(lon * RADIANS),
    Math.sin(lat * RADIANS),
  ];
}

export function pointOf([x, y, z]: Vector): GeoPoint {
  return { lat: Math.atan2(z, Math.hypot(x, y)) * DEGREES, lon: Math.atan2(y, x) * DEGREES };
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** The straight distance between two points, through the sphere. */
export function chord(a: Vector, b: Vector): number {
  const x = a[0] - b[0];
  const y = a[1] - b[1];
  const z = a[2] - b[2];
  return Math.sqrt(x * x + y * y + z * z);
}
