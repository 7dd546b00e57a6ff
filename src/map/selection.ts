import { proxy } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";

/** The place that the open sheet is about, marked on the chart. */
export const markedPlace = proxy({ at: null as GeoPoint | null });

type TapHandler = (at: GeoPoint) => void;

let claimant: TapHandler | undefined;

/** Sends taps on the chart to a sheet instead of opening a new one. Returns the way to stop. */
export function claimTaps(handler: TapHandler): () => void {
  claimant = handler;
  return () => {
    if (claimant === handler) claimant = undefined;
  };
}

/** True if a sheet took the tap. */
export function offerTap(at: GeoPoint): boolean {
  claimant?.(at);
  return claimant !== undefined;
}
