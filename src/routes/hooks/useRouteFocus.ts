import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useSnapshot } from "valtio";

import { routeLibrary } from "@/routes/library";
import type { Route, Waypoint } from "@/routes/tables";
import { routeFocus } from "@/routes/onChart";

/** The route in this sheet's link, picked out on the chart while the sheet is on top. */
export function useRouteFocus(editing: boolean): Route | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  useFocusEffect(
    useCallback(() => {
      Object.assign(routeFocus, { routeId: id ?? null, editing });
      return () => void Object.assign(routeFocus, { routeId: null, editing: false });
    }, [id, editing]),
  );
  return useLibrary().routes.find((route) => route.id === id);
}

/** The library, for a component that is drawn again at any change to it. */
export function useLibrary() {
  const library = useSnapshot(routeLibrary) as typeof routeLibrary;
  const { waypoints, routePoints, routes, loaded } = library;
  return { waypoints, routePoints, routes, loaded };
}

/** A listed waypoint, or a route's own point. */
export function useWaypoint(id: string | undefined): Waypoint | undefined {
  const { waypoints, routePoints } = useLibrary();
  return waypoints.find((one) => one.id === id) ?? routePoints.find((one) => one.id === id);
}
