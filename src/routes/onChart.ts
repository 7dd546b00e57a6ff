import { proxy } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";
import { squaredGapToSegment } from "@/geo/segment";
import { distanceM, greatCircleTrack } from "@/geo/sphere";
import type { Projection, ScreenPoint } from "@/map/camera";
import { arcsOnScreen } from "@/map/polyline";
import { routeLibrary } from "@/routes/library";
import type { Route, Waypoint } from "@/routes/tables";
import { pointsOf } from "@/routes/store";

/** A great circle this short bows by less than a fix can tell. */
const STRAIGHT_M = 5000;
const REACH_POINTS = { waypoint: 22, line: 12 };

/** The Layers sheet's switches. They are kept across restarts. */
export const routeDisplay = proxy({ waypoints: true, routes: true });

export function showOnChart(change: Partial<typeof routeDisplay>): void {
  Object.assign(routeDisplay, change);
}

/** What the open sheet is about. It is drawn whatever the switches say. */
export const routeFocus = proxy({
  routeId: null as string | null,
  editing: false,
});

export function shownRoutes(): Route[] {
  return routeLibrary.routes.filter(
    ({ id, activeLeg }) => routeDisplay.routes || id === routeFocus.routeId || activeLeg != null,
  );
}

/** A route's points come and go with the route. */
export function shownWaypoints(): Waypoint[] {
  const listed = routeDisplay.waypoints ? routeLibrary.waypoints : [];
  return [...new Set([...listed, ...shownRoutes().flatMap(pointsOf)])];
}

/** The legs as great circles, which is how they are measured and followed. */
export function trackOf(points: readonly GeoPoint[]): GeoPoint[] {
  return points.slice(1).flatMap((to, leg) => {
    const from = points[leg];
    return distanceM(from, to) < STRAIGHT_M ? [from, to] : greatCircleTrack(from, to);
  });
}

export function waypointNear(at: GeoPoint, projection: Projection): Waypoint | undefined {
  const tap = projection.toScreen(at);
  return nearest(shownWaypoints(), REACH_POINTS.waypoint, (waypoint) => {
    const { x, y } = projection.toScreen(waypoint);
    return Math.hypot(x - tap.x, y - tap.y);
  });
}

export function routeNear(at: GeoPoint, projection: Projection): Route | undefined {
  const tap = projection.toScreen(at);
  return nearest(shownRoutes(), REACH_POINTS.line, (route) => {
    const line = arcsOnScreen(projection, pointsOf(route));
    return line.slice(1).reduce((gap, to, i) => Math.min(gap, gapTo(tap, line[i], to)), Infinity);
  });
}

function nearest<T>(items: T[], reach: number, gapOf: (item: T) => number): T | undefined {
  let best: T | undefined;
  for (const item of items) {
    const gap = gapOf(item);
    if (gap < reach) [best, reach] = [item, gap];
  }
  return best;
}

function gapTo(tap: ScreenPoint, from: ScreenPoint, to: ScreenPoint): number {
  const [dx, dy, x, y] = [to.x - from.x, to.y - from.y, tap.x - from.x, tap.y - from.y];
  return Math.sqrt(squaredGapToSegment(x, y, dx, dy));
}
