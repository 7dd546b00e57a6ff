import { proxy, ref, snapshot, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import type { Polar } from "@/boat/polar/polar";
import { polarChoice, polarWithId } from "@/boat/polar/store";
import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";
import type { GeoPoint } from "@/geo/position";
import { runJob } from "@/jobs/runner";
import { chartTime } from "@/map/time";
import { newId } from "@/platform/ids";
import { answerTo, type RoutingAnswer } from "@/routing/answer";
import type { RoutingConstraints } from "@/routing/engine/types";
import type { RoutingFeed } from "@/routing/layer";
import type { LimitName } from "@/routing/limits";
import {
  eraseRun,
  loadRuns,
  pastRuns,
  recordAnswer,
  recordFailure,
  recordRoute,
  recordStart,
  storedAnswer,
} from "@/routing/runs";
import type { CorridorWarning } from "@/weather/greatCircle/passage/routeWarning";
import { weatherLibrary } from "@/weather/store";

export type RouteEnd = "from" | "to";

/** The routing form. It is kept across restarts. */
export const routingChoice = proxy({
  from: null as GeoPoint | null,
  to: null as GeoPoint | null,
  /** Null takes the boat's. */
  polarId: null as string | null,
  /** Files left out, so that a new forecast is used without being asked for. */
  skippedGribIds: [] as string[],
  stepMin: 60,
  limits: {} as RoutingConstraints,
  showIsochrones: true,
  /** The stored run that is on the chart. */
  shownRunId: null as string | null,
});

export const routingRun = proxy({
  /** False until the last result has been read back. */
  restored: false,
  running: false,
  progress: 0,
  answer: null as RoutingAnswer | null,
  /** Why there is no route at all. */
  failure: null as string | null,
  /** The part that a corridor had in the failure. */
  failureWarning: null as CorridorWarning | null,
});

let canceller: AbortController | undefined;

/** The form's own choice, or else the boat's, or else the first generic one. */
export function routingPolar(formId: string | null, boatId: string | null): Polar {
  return polarWithId(formId) ?? polarWithId(boatId) ?? GENERIC_POLARS[0];
}

export function changeRoutingChoice(change: Partial<typeof routingChoice>): void {
  Object.assign(routingChoice, change);
  forgetFailure();
}

const forgetFailure = () => void (routingRun.failure = null);
// The departure, the files and the boat's polar are part of the form too. The passing minute is not.
for (const store of [weatherLibrary, polarChoice]) subscribe(store, forgetFailure, true);
subscribeKey(chartTime, "followsClock", forgetFailure, true);
subscribeKey(chartTime, "timeMs", () => chartTime.followsClock || forgetFailure(), true);

export function setLimit(name: LimitName, value: number | undefined): void {
  const limits = { ...routingChoice.limits, [name]: value };
  if (value === undefined) delete limits[name];
  changeRoutingChoice({ limits });
}

/** Moving an end drops the result, which would otherwise pass for a route to the new place. */
export function placeEnd(end: RouteEnd, at: GeoPoint): void {
  discardResult();
  routingChoice[end] = at;
}

export function clearRouting(): void {
  discardResult();
  changeRoutingChoice({ from: null, to: null });
}

export function cancelRouting(): void {
  canceller?.abort();
  routingRun.running = false;
}

function discardResult(): void {
  cancelRouting();
  Object.assign(routingRun, { answer: null, failure: null });
  routingChoice.shownRunId = null;
}

/** A storage fault shows in the import banner, and does not cost the sailor the routing. */
function stored<T>(work: Promise<T>): Promise<T | void> {
  return work.catch((error) => reportProblem("Routing runs", messageOf(error)));
}

/** Gives the answer if there is a route to show, whole or in part. */
export async function startRouting(
  gribIds: readonly string[],
  departureMs: number,
): Promise<RoutingAnswer | null> {
  discardResult();
  const { from, to, stepMin, limits } = snapshot(routingChoice);
  if (!from || !to) {
    routingRun.failure = "Place the start and the destination first.";
    return null;
  }
  const polar = routingPolar(routingChoice.polarId, polarChoice.polarId);
  const order = { from, to, departureMs, stepMin, polar, gribIds, limits };
  const { signal } = (canceller = new AbortController());
  Object.assign(routingRun, { running: true, progress: 0, failureWarning: null });
  const onProgress = (fraction: number) => {
    if (!signal.aborted) routingRun.progress = Math.floor(fraction * 50) / 50;
  };
  const id = newId();
  await stored(recordStart(id, order));
  const ending = await runJob(answerTo(order), { signal, onProgress }).then(
    (answer) =>
      answer.points.length > 1
        ? { answer: ref(answer), failure: null }
        : { answer: null, failure: answer.reason, failureWarning: answer.warning },
    (error) => ({ answer: null, failure: messageOf(error) }),
  );
  const { answer, failure } = ending;
  if (!signal.aborted) await stored(answer ? recordAnswer(id, answer) : recordFailure(id, failure));
  if (signal.aborted) {
    await stored(eraseRun(id));
    return null;
  }
  Object.assign(routingRun, ending, { running: false });
  if (answer) routingChoice.shownRunId = id;
  return answer;
}

/** Shows a stored run, with the form's ends moved to its own. False if it has no route. */
export async function reopenRun(id: string): Promise<boolean> {
  discardResult();
  routingChoice.shownRunId = id;
  const answer = await stored(storedAnswer(id));
  const run = pastRuns.runs.find((each) => each.id === id);
  if (!answer || !run || routingChoice.shownRunId !== id) return false;
  routingChoice.from = { lat: run.startLat, lon: run.startLon };
  routingChoice.to = { lat: run.endLat, lon: run.endLon };
  routingRun.answer = ref(answer);
  return true;
}

export async function deleteRun(id: string): Promise<void> {
  if (routingChoice.shownRunId === id) discardResult();
  await stored(eraseRun(id));
}

export function noteSavedRoute(routeId: string): void {
  if (routingChoice.shownRunId) void stored(recordRoute(routingChoice.shownRunId, routeId));
}

/** Brings back the result that was on the chart. Call it once the form is restored. */
export async function restoreRouting(): Promise<void> {
  await stored(loadRuns());
  if (routingChoice.shownRunId && !routingRun.answer) await reopenRun(routingChoice.shownRunId);
  routingRun.restored = true;
}

export const routingFeed: RoutingFeed = {
  result: () => (isAllowed("routing") ? routingRun.answer : null),
  showsIsochrones: () => routingChoice.showIsochrones,
  watch(changed) {
    const stops = [
      subscribeKey(routingRun, "answer", changed),
      subscribeKey(routingChoice, "showIsochrones", changed),
      subscribe(account, changed),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
