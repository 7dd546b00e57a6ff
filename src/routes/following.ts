import { proxy, subscribe } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { InputError, messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";
import { RADIANS } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";
import { boatData, type BoatFix, onSimulated } from "@/position/store";
import { lengthOf, offsetFrom } from "@/routes/legs";
import { changeRecords, keepRealLeg, routeLibrary } from "@/routes/library";
import { pointsOf } from "@/routes/store";
import type { Route, Waypoint } from "@/routes/tables";
import { KNOTS_PER_MPS, METRES_PER_NM, SECOND_MS } from "@/units/measures";

const ARRIVAL_RADIUS_M = 50;
/** Further off than this, a boat abeam of a point is not rounding it. */
const ABEAM_REACH_M = METRES_PER_NM;
const LEAST_CLOSING_KN = 0.2;

const NO_FIGURES = {
  /** Positive with the boat to starboard of the leg. */
  xteM: null as number | null,
  /** The way back to the leg. Null when on it. */
  steer: null as "port" | "starboard" | null,
  /** True, from the boat to the end of the leg. */
  bearingDeg: null as number | null,
  distanceM: null as number | null,
  /** At the end of the leg, by the speed made good towards it. */
  etaMs: null as number | null,
  /** To the end of the route. */
  remainingM: null as number | null,
  /** Within the arrival circle of the last point. */
  arrived: false,
};
const NO_LEG = {
  routeId: null as string | null,
  leg: null as number | null,
  from: null as Waypoint | null,
  to: null as Waypoint | null,
};

/** The figures are null without a fresh fix. */
export const activeLeg = proxy({ ...NO_LEG, ...NO_FIGURES });

const idle = (route: Route) => (route.activeLeg === null ? route : { ...route, activeLeg: null });

/** The point that the sailor went back for. Lying beyond it already does not count as passing it. */
let goneBackFor: string | undefined;

export function followRoute(id: string, leg = 0): Promise<void> {
  return changeRecords(({ routes }) => {
    const route = routes.find((one) => one.id === id);
    const ids = route?.waypointIds;
    if (!ids?.[leg] || !ids[leg + 1]) throw new InputError("The route has no such leg to follow.");
    goneBackFor = leg < (route?.activeLeg ?? 0) ? ids[leg + 1] : undefined;
    return {
      routes: routes.map((one) => (one.id === id ? { ...one, activeLeg: leg } : idle(one))),
    };
  });
}

export const stopFollowing = (): Promise<void> =>
  changeRecords(({ routes }) => ({ routes: routes.map(idle) }));

/** Keeps `activeLeg` up to date. Returns the way to stop. */
export function startFollowing(): () => void {
  const stops = [boatData, routeLibrary, account].map((store) => subscribe(store, refresh));
  stops.push(onSimulated(keepRealLeg));
  if (boatData.simulated) keepRealLeg(true);
  refresh();
  return () => stops.forEach((stop) => stop());
}

function refresh(): void {
  const route = routeLibrary.routes.find((one) => one.activeLeg !== null);
  if (!route || route.activeLeg === null || !isAllowed("routes")) {
    Object.assign(activeLeg, NO_LEG, NO_FIGURES);
    return;
  }
  const { fix } = boatData;
  const ahead = pointsOf(route).slice(route.activeLeg);
  const [from, to] = ahead;
  const figures = fix ? figuresOf(fix, ahead) : NO_FIGURES;
  Object.assign(activeLeg, { routeId: route.id, leg: route.activeLeg, from, to }, figures);
  if (fix && ahead.length > 2 && hasReached(fix, from, to)) advance(route, route.activeLeg + 1);
}

function figuresOf(fix: BoatFix, [from, ...ahead]: Waypoint[]): typeof NO_FIGURES {
  const [to] = ahead;
  const xteM = distanceM(from, to) > 0 ? offsetFrom(from, to, fix).acrossM : null;
  const [courseDeg, rangeM] = [bearingDeg(fix, to), distanceM(fix, to)];
  const closingKn =
    fix.cogDeg === null ? 0 : (fix.sogKn ?? 0) * Math.cos((fix.cogDeg - courseDeg) * RADIANS);
  const seconds = (rangeM * KNOTS_PER_MPS) / closingKn;
  return {
    xteM,
    steer: xteM === null || Math.abs(xteM) < 1 ? null : xteM > 0 ? "port" : "starboard",
    bearingDeg: courseDeg,
    distanceM: rangeM,
    etaMs: closingKn < LEAST_CLOSING_KN ? null : Date.now() + seconds * SECOND_MS,
    remainingM: rangeM + lengthOf(ahead),
    arrived: ahead.length === 1 && rangeM <= ARRIVAL_RADIUS_M,
  };
}

function hasReached(fix: BoatFix, from: Waypoint, to: Waypoint): boolean {
  const lengthM = distanceM(from, to);
  // On a short leg the circle shrinks, or the points of a channel would be skipped together.
  if (lengthM === 0 || distanceM(fix, to) <= Math.min(ARRIVAL_RADIUS_M, lengthM / 2)) return true;
  const { acrossM, alongM } = offsetFrom(from, to, fix);
  if (alongM < lengthM && to.id === goneBackFor) goneBackFor = undefined;
  if (to.id === goneBackFor) return false;
  return alongM >= lengthM && Math.abs(acrossM) <= Math.max(ABEAM_REACH_M, lengthM / 4);
}

let advancing: Route | undefined;

/** Matches the very record, so that it never undoes what the sailor has changed meanwhile. */
function advance(route: Route, leg: number): void {
  if (advancing === route) return;
  advancing = route;
  changeRecords(({ routes }) => ({
    routes: routes.map((one) => (one === route ? { ...one, activeLeg: leg } : one)),
  })).catch((error) => {
    advancing = undefined;
    reportProblem(route.name, `The next leg could not be started. ${messageOf(error)}`);
  });
}
