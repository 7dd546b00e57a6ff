import type { GeoPoint } from "@/geo/position";
import { SECOND_MS } from "@/units/measures";

const KEPT_MS = 90 * SECOND_MS;
/** The line across a longer gap would be a track that was never sailed. */
const GAP_MS = 5 * SECOND_MS;

export type Wake = readonly (GeoPoint & { atMs: number })[];

/** The bow's recent places, about one a second. */
export function extendWake(wake: Wake, bow: GeoPoint, atMs: number): Wake {
  const sinceMs = atMs - (wake.at(-1)?.atMs ?? -Infinity);
  if (sinceMs < 0.9 * SECOND_MS) return wake;
  const kept = sinceMs > GAP_MS ? [] : wake.filter((past) => atMs - past.atMs < KEPT_MS);
  return [...kept, { lat: bow.lat, lon: bow.lon, atMs }];
}
