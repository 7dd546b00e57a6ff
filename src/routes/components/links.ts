import type { Href } from "expo-router";

import { isAllowed } from "@/account/gate";
import type { GeoPoint } from "@/geo/position";
import { currentProjection } from "@/map/store";
import { routeNear, waypointNear } from "@/routes/onChart";

export const waypointLink = (id: string): Href => ({
  pathname: "/waypoints/point",
  params: { id },
});
export const routeLink = (id: string): Href => ({ pathname: "/routes/route", params: { id } });

/** The sheet of the waypoint or route under a tap on the chart. */
export function linkAt(at: GeoPoint): Href | undefined {
  const projection = currentProjection();
  const waypoint = waypointNear(at, projection);
  if (waypoint) return waypointLink(waypoint.id);
  const route = isAllowed("routes") && routeNear(at, projection);
  return route ? routeLink(route.id) : undefined;
}
