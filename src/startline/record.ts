import { proxy } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";
import { persisted } from "@/settings/persisted";

/** How an end was set. */
interface EndOrigin {
  /** When, by the device's clock. */
  timeMs: number;
  /** Null unless it was pinged with a receiver that gives one. */
  accuracyM: number | null;
  source: "ping" | "chart" | "waypoint" | "bearings";
}

export type LineEnd = GeoPoint & EndOrigin;

export interface StartLine {
  pinLat: number | null;
  pinLon: number | null;
  pinOrigin: EndOrigin | null;
  boatLat: number | null;
  boatLon: number | null;
  boatOrigin: EndOrigin | null;
  /** Milliseconds since 1970, on the device's clock. */
  gunTime: number | null;
  /** In rolling starts, the gun before it. */
  lastGunTime: number | null;
  /** Kept with the gun, so that a restart never allows for the same GPS lead twice. */
  allowedLeadMs: number | null;
}

/** The real line and its gun, as stored. */
export const savedLine = proxy<StartLine>({
  pinLat: null,
  pinLon: null,
  pinOrigin: null,
  boatLat: null,
  boatLon: null,
  boatOrigin: null,
  gunTime: null,
  lastGunTime: null,
  allowedLeadMs: null,
});

let loading: Promise<void> | undefined;

export const loadSavedLine = () => (loading ??= persisted("startLine", savedLine));

/** Null if it is not set, or is damaged. */
export function savedEnd(end: "pin" | "boat"): LineEnd | null {
  const [lat, lon] = [savedLine[`${end}Lat`], savedLine[`${end}Lon`]];
  const origin = savedLine[`${end}Origin`];
  if (lat === null || lon === null || !origin) return null;
  const isSound = [lat, lon, origin.timeMs].every(Number.isFinite) && Math.abs(lat) <= 90;
  return isSound ? { lat, lon, ...origin } : null;
}

export function saveEnd(end: "pin" | "boat", at: LineEnd | null): void {
  savedLine[`${end}Lat`] = at?.lat ?? null;
  savedLine[`${end}Lon`] = at?.lon ?? null;
  savedLine[`${end}Origin`] = at && {
    timeMs: at.timeMs,
    accuracyM: at.accuracyM,
    source: at.source,
  };
}
