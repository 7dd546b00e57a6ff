import { proxy } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";

export const MOST_SWING_POINTS = 1500;
const STEP_M = 1.5;

let points: GeoPoint[] = [];

/** Counts changes. The points stay out of the proxy, which would wrap each one. */
export const swingChanges = proxy({ count: 0 });

export const swingTrack = (): readonly GeoPoint[] => points;

export function replaceSwing(track: GeoPoint[]): void {
  points = track;
  swingChanges.count++;
}

/** A full track thins its older half, so that it spans the whole night in bounded memory. */
export function extendSwing({ lat, lon }: GeoPoint): void {
  const last = points[points.length - 1];
  if (last && distanceM(last, { lat, lon }) < STEP_M) return;
  if (points.length >= MOST_SWING_POINTS) {
    points = points.filter((_, i) => i % 2 === 0 || i >= MOST_SWING_POINTS / 2);
  }
  points.push({ lat, lon });
  swingChanges.count++;
}
