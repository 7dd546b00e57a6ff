import { clamp } from "@/geo/clamp";
import { DEGREES, RADIANS } from "@/geo/position";

// Web Mercator with the world as a unit square: x runs east from 180° W, y south from the top.

export const MERCATOR_LIMIT_DEG = 85.0511287798;

export function worldX(lon: number): number {
  return lon / 360 + 0.5;
}

export function worldY(lat: number): number {
  const held = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG);
  return 0.5 - Math.atanh(Math.sin(held * RADIANS)) / (2 * Math.PI);
}

/** Not wrapped, so that a view across 180° stays continuous. */
export function lonAtX(x: number): number {
  return (x - 0.5) * 360;
}

export function latAtY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * DEGREES;
}
