import { useCallback, useEffect, useState } from "react";
import { subscribe } from "valtio/vanilla";

import type { HarbourPage } from "@/api/harbours";
import { useChosenRoute } from "@/charts/harbour/hooks/useChosenRoute";
import { useHarbourEntries } from "@/charts/harbour/hooks/useHarbours";
import { searchCatalogue } from "@/charts/harbour/search";
import { distanceM } from "@/geo/sphere";
import { Projection } from "@/map/camera";
import { dragged } from "@/map/motion";
import { currentProjection, lastView, mapView } from "@/map/store";
import { boatData, onFix } from "@/position/store";
import { sheetCover } from "@/ui/sheetCover";
import { useJob } from "@/ui/useJob";
import { METRES_PER_NM } from "@/units/measures";

export interface HarbourFilter {
  name: string;
  scope: "all" | "boat" | "view" | "route";
  withinM: number;
  routeId?: string;
}

const NOTHING: HarbourPage = { entries: [], total: 0, unplaced: 0 };
/** The list must not shuffle under a finger at every fix. */
const BOAT_STEP_M = METRES_PER_NM / 2;

function useBoatPlace() {
  const [at, setAt] = useState(() => boatData.lastFix && { ...boatData.lastFix });
  useEffect(
    () => onFix((fix) => setAt((old) => (old && distanceM(old, fix) < BOAT_STEP_M ? old : fix))),
    [],
  );
  return at;
}

/** What the sheet leaves in sight. Raising it over half the screen to read changes nothing. */
function boxInSight() {
  const { camera, size } = currentProjection();
  const [left, bottom] = [sheetCover.left, Math.min(sheetCover.bottom, size.height / 2)];
  const clear = { width: size.width - left, height: size.height - bottom };
  return new Projection(dragged(camera, -left / 2, bottom / 2), clear).bbox;
}

function useViewBox() {
  const [box, setBox] = useState(boxInSight);
  useEffect(() => {
    const look = () => {
      const next = boxInSight();
      setBox((old) => (old.every((edge, i) => Object.is(edge, next[i])) ? old : next));
    };
    const stops = [lastView, mapView, sheetCover].map((state) => subscribe(state, look));
    look();
    return () => stops.forEach((stop) => stop());
  }, []);
  return box;
}

/** Every match, for the list and the chart. `lacks` names the place that there is none of. */
export function useHarbourSearch({ name, scope, withinM, routeId }: HarbourFilter) {
  const entries = useHarbourEntries();
  const [boat, view, { points }] = [useBoatPlace(), useViewBox(), useChosenRoute(routeId)];
  const bbox = scope === "view" ? view : undefined;
  const from = scope === "boat" ? boat : undefined;
  const track = scope === "route" ? points : undefined;
  const lacks = from === null || track?.length === 0 ? scope : undefined;
  const search = useCallback(() => {
    const query = { name, bbox, near: from ? [from] : track, withinM, limit: Infinity };
    return lacks ? searchCatalogue([], {}) : searchCatalogue(entries, query);
  }, [entries, name, bbox, from, track, withinM, lacks]);
  const { value = NOTHING, pending, error } = useJob(search);
  return { ...value, lacks, pending, error };
}
