import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { GeoPoint } from "@/geo/position";
import { claimTaps, markedPlace } from "@/map/selection";
import { keepInSight, mapView } from "@/map/store";
import { sheetCover } from "@/ui/sheetCover";

/** Takes the chart's taps while this sheet is on top. Keep the handler the same between renders. */
export function useChartTaps(handler: (at: GeoPoint) => void): void {
  useFocusEffect(useCallback(() => claimTaps(handler), [handler]));
}

/** Marks a place while this sheet is on top, and keeps it clear of the sheet unless the chart must stay. */
export function useMarkedPlace(at: GeoPoint | null, { chartStays = false } = {}): void {
  const [lat, lon] = [at?.lat, at?.lon];
  useFocusEffect(
    useCallback(() => {
      if (lat === undefined || lon === undefined) return;
      markedPlace.at = { lat, lon };
      const { drags } = mapView;
      // A sailor who has dragged the chart elsewhere is left there.
      const reveal = () => !chartStays && mapView.drags === drags && keepInSight({ lat, lon });
      const stops = [subscribe(sheetCover, reveal), subscribeKey(mapView, "size", reveal)];
      reveal();
      return () => {
        stops.forEach((stop) => stop());
        markedPlace.at = null;
      };
    }, [lat, lon, chartStays]),
  );
}
