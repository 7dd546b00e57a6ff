import { InputError } from "@/bytes/errors";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { newId } from "@/platform/ids";
import { turningPoints } from "@/routes/legs";
import { changeRecords, waypointById } from "@/routes/library";
import type { Route, Waypoint } from "@/routes/tables";

/** With the id of a waypoint, the route passes through that one. Otherwise it gets its own point. */
export type NewPoint = GeoPoint & { id?: string; name?: string };

export const pointsOf = (route: Pick<Route, "waypointIds">): Waypoint[] =>
  route.waypointIds.flatMap((id) => waypointById(id) ?? []);

function checked({ lat, lon }: GeoPoint): GeoPoint {
  if (Math.abs(lat) <= 90 && Number.isFinite(lon)) return { lat, lon: wrap180(lon) };
  throw new InputError("This position is not on the globe.");
}

function freeName(stem: string, others: readonly { name: string }[]): string {
  const taken = new Set(others.map(({ name }) => name));
  let number = others.length + 1;
  while (taken.has(`${stem} ${number}`)) number++;
  return `${stem} ${number}`;
}

export async function addWaypoint(point: NewPoint, name = point.name): Promise<Waypoint> {
  const waypoint = { id: newId(), name: "", ...checked(point) };
  await changeRecords(({ waypoints }) => {
    waypoint.name = name?.trim() || freeName("Waypoint", waypoints);
    return { waypoints: [...waypoints, waypoint] };
  });
  return waypoint;
}

/** Also for a route's own points. A blank name leaves the old one. */
export function changeWaypoint(id: string, change: Partial<Omit<Waypoint, "id">>): Promise<void> {
  const revise = (old: Waypoint) =>
    old.id === id
      ? { id, name: change.name?.trim() || old.name, ...checked({ ...old, ...change }) }
      : old;
  return changeRecords(({ waypoints, routePoints }) => ({
    waypoints: waypoints.map(revise),
    routePoints: routePoints.map(revise),
  }));
}

/** Takes it off the list. Routes through it keep their line, and the point becomes their own. */
export function deleteWaypoint(id: string): Promise<void> {
  return changeRecords(({ waypoints, routePoints }) => ({
    waypoints: waypoints.filter((one) => one.id !== id),
    routePoints: [...routePoints, ...waypoints.filter((one) => one.id === id)],
  }));
}

function resolve(point: NewPoint, name: string): Waypoint {
  return (
    waypointById(point.id ?? "") ?? { id: newId(), name: point.name || name, ...checked(point) }
  );
}

const unsaved = (points: Waypoint[]) => points.filter(({ id }) => !waypointById(id));

export async function createRoute(
  name: string,
  points: readonly NewPoint[],
  origin: Route["origin"] = "manual",
): Promise<Route> {
  const route: Route = { id: newId(), name, waypointIds: [], activeLeg: null, origin };
  const line = origin === "routing" ? turningPoints(points) : points;
  await changeRecords(({ routes, routePoints }) => {
    const resolved = line.map((point, i) => resolve(point, `Point ${i + 1}`));
    route.name = name.trim() || freeName("Route", routes);
    route.waypointIds = resolved.map(({ id }) => id);
    return { routes: [...routes, route], routePoints: [...routePoints, ...unsaved(resolved)] };
  });
  return route;
}

function revised(routes: readonly Route[], id: string, revise: (old: Route) => Partial<Route>) {
  if (!routes.some((route) => route.id === id)) throw new InputError("This route was deleted.");
  return routes.map((route) => (route.id === id ? { ...route, ...revise(route) } : route));
}

const changeRoute = (id: string, revise: (old: Route) => Partial<Route>) =>
  changeRecords(({ routes }) => ({ routes: revised(routes, id, revise) }));

/** The point gets this index. Put into the active leg, it is the next to steer for. */
export function insertPoint(routeId: string, index: number, point: NewPoint): Promise<void> {
  return changeRecords((records) => {
    const routePoints = [...records.routePoints];
    const routes = revised(records.routes, routeId, ({ waypointIds: ids, activeLeg }) => {
      const added = resolve(point, freeName("Point", pointsOf({ waypointIds: ids })));
      routePoints.push(...unsaved([added]));
      return {
        waypointIds: [...ids.slice(0, index), added.id, ...ids.slice(index)],
        activeLeg: activeLeg !== null && index <= activeLeg ? activeLeg + 1 : activeLeg,
      };
    });
    return { routes, routePoints };
  });
}

/** The boat steers for the same point as before, or the next if that one goes, while a leg leads there. */
export function removePoint(routeId: string, index: number): Promise<void> {
  return changeRoute(routeId, ({ waypointIds: ids, activeLeg }) => {
    const waypointIds = ids.filter((_, i) => i !== index);
    if (activeLeg === null) return { waypointIds };
    const leg = index <= activeLeg ? activeLeg - 1 : activeLeg;
    return { waypointIds, activeLeg: leg >= 0 && leg < waypointIds.length - 1 ? leg : null };
  });
}

/** An active leg stays the same stretch of water, sailed the other way. */
export function reverseRoute(id: string): Promise<void> {
  return changeRoute(id, ({ waypointIds, activeLeg }) => ({
    waypointIds: [...waypointIds].reverse(),
    activeLeg: activeLeg === null ? null : waypointIds.length - 2 - activeLeg,
  }));
}

export const renameRoute = (id: string, name: string): Promise<void> =>
  changeRoute(id, (old) => ({ name: name.trim() || old.name }));

export const discardRoute = (id: string): Promise<void> =>
  changeRecords(({ routes }) => ({ routes: routes.filter((route) => route.id !== id) }));
