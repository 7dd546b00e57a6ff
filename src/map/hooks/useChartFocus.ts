import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import type { GeoPoint } from "@/geo/position";
import { claimTaps, markedPlace } from "@/map/selection";
import { keepInSight } from "@/map/store";

/** Long enough for the sheet to have said how much it covers. */
const SHEET_OPENS_MS = 80;

/** Takes the chart's taps while this sheet is on top. Keep the handler the same between renders. */
export function useChartTaps(handler: (at: GeoPoint) => void): void {
  useFocusEffect(useCallback(() => claimTaps(handler), [handler]));
}

/** Marks a place, and keeps it clear of the sheet, while this sheet is on top. */
export function useMarkedPlace(at: GeoPoint | null): void {
  const [lat, lon] = [at?.lat, at?.lon];
  useFocusEffect(
    useCallback(() => {
      if (lat === undefined || lon === undefined) return;
      markedPlace.at = { lat, lon };
      const reveal = setTimeout(() => keepInSight({ lat, lon }), SHEET_OPENS_MS);
      return () => {
        clearTimeout(reveal);
        markedPlace.at = null;
      };
    }, [lat, lon]),
  );
}
