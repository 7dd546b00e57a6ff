import { proxy, ref, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { GENERIC_POLARS } from "@/boat/polar/generic";
import type { Polar } from "@/boat/polar/polar";
import { polarChoice, polarWithId } from "@/boat/polar/store";
import { messageOf } from "@/bytes/errors";
import { baseLand } from "@/charts/base/land";
import { allCharts, openChartFile } from "@/charts/library/store";
import { chartLand } from "@/charts/quilt/land";
import type { GeoPoint } from "@/geo/position";
import { type Job, JobCancelled, stage } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { openAsset } from "@/platform/assets";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastWind } from "@/routing/engine/forecastWind";
import type { RoutingResult } from "@/routing/engine/types";
import type { RoutingFeed } from "@/routing/layer";
import { type CorridorWarning, corridorWarning } from "@/weather/greatCircle/passage/routeWarning";
import { openForecast } from "@/weather/store";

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
  showIsochrones: true,
});

/** A result, with what it was worked out from. */
export interface RoutingAnswer extends RoutingResult {
  polarName: string;
  fileNames: string[];
  isSample: boolean;
  warning: CorridorWarning | null;
}

export const routingRun = proxy({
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
  routingRun.failure = null;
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
}

/** Gives the answer if there is a route to show, whole or in part. */
export async function startRouting(
  gribIds: readonly string[],
  departureMs: number,
): Promise<RoutingAnswer | null> {
  discardResult();
  const { signal } = (canceller = new AbortController());
  Object.assign(routingRun, { running: true, progress: 0, failureWarning: null });
  const onProgress = (fraction: number) => {
    if (!signal.aborted) routingRun.progress = Math.floor(fraction * 50) / 50;
  };
  try {
    const answer = await runJob(route(gribIds, departureMs), { signal, onProgress });
    if (answer.points.length > 1) routingRun.answer = ref(answer);
    else Object.assign(routingRun, { failure: answer.reason, failureWarning: answer.warning });
  } catch (error) {
    if (error instanceof JobCancelled) return null;
    routingRun.failure = messageOf(error);
  }
  routingRun.running = false;
  return routingRun.answer;
}

function* route(gribIds: readonly string[], departureMs: number): Job<RoutingAnswer> {
  const { from, to, stepMin } = routingChoice;
  const polar = routingPolar(routingChoice.polarId, polarChoice.polarId);
  if (!from || !to) throw new Error("Place the start and the destination first.");
  const forecast = yield* stage(0, 0.05, openForecast(gribIds));
  const land = [baseLand(() => openAsset("baseChart"))];
  // Hiding a chart does not take its land away.
  const charts = allCharts();
  if (charts.length > 0) land.push(chartLand(charts, openChartFile));
  const trip = { from: { ...from }, to: { ...to }, departureMs };
  const search = findRoute({
    ...trip,
    stepMin,
    polar,
    wind: forecastWind(forecast),
    land,
  });
  const result = yield* stage(0.05, 0.99, search);
  return {
    ...result,
    warning: yield* stage(0.99, 1, corridorWarning(forecast, trip, result.points)),
    polarName: polar.name,
    fileNames: forecast.files.map(({ name }) => name),
    isSample: forecast.isSample,
  };
}

export const routingFeed: RoutingFeed = {
  result: () => routingRun.answer,
  showsIsochrones: () => routingChoice.showIsochrones,
  watch(changed) {
    const stops = [subscribeKey(routingRun, "answer", changed), subscribe(routingChoice, changed)];
    return () => stops.forEach((stop) => stop());
  },
};
