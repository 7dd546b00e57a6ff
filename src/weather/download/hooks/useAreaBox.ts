import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useSnapshot } from "valtio";

import { currentProjection, mapView, showArea } from "@/map/store";
import { sheetCover } from "@/ui/sheetCover";
import { areaInView, downloadArea } from "@/weather/download/area";

/** Long enough for the sheet to have said how much it covers. */
const SETTLES_MS = 120;

export function boxThisView(): void {
  const projection = currentProjection();
  const box = (downloadArea.box = areaInView(projection, sheetCover));
  // From a harbour's scale, the smallest box lies outside the view.
  const northWest = projection.toScreen({ lat: box[2], lon: box[1] });
  if (!projection.holds(northWest)) showArea(box);
}

/** Shows a box on the chart while this sheet is on top, starting from the view. */
export function useAreaBox() {
  const hasChart = useSnapshot(mapView).size.width > 0;
  useFocusEffect(
    useCallback(() => {
      if (!hasChart) return;
      const opening = setTimeout(boxThisView, SETTLES_MS);
      return () => {
        clearTimeout(opening);
        downloadArea.box = null;
      };
    }, [hasChart]),
  );
  return useSnapshot(downloadArea).box;
}
