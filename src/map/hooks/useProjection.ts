import { useSnapshot } from "valtio";

import { Projection } from "@/map/camera";
import { lastView, mapView } from "@/map/store";

/** The view that the layers were last drawn for. It trails a gesture a little. */
export function useProjection(): Projection {
  return new Projection({ ...useSnapshot(lastView).camera }, { ...useSnapshot(mapView).size });
}
