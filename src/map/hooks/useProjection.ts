import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { Projection } from "@/map/camera";
import { lastView, mapView, placeInSight } from "@/map/store";
import { sheetCover } from "@/ui/sheetCover";

/** The view that the layers were last drawn for. It trails a gesture a little. */
export function useProjection(): Projection {
  return new Projection({ ...useSnapshot(lastView).camera }, { ...useSnapshot(mapView).size });
}

/** The middle of the chart, or of what a sheet leaves of it. */
export function usePlaceInSight(): GeoPoint {
  return placeInSight(useProjection(), useSnapshot(sheetCover));
}
