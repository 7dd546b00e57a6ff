import type { Polar } from "@/boat/polar/polar";
import { InputError } from "@/bytes/errors";
import { baseLand } from "@/charts/base/land";
import { allCharts, openChartFile } from "@/charts/library/store";
import { landForRoute } from "@/charts/quilt/land";
import { bboxOfTrack } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { type Job, stage } from "@/jobs/job";
import { openAsset } from "@/platform/assets";
import { findRoute } from "@/routing/engine/findRoute";
import { forecastSources } from "@/routing/engine/forecastWind";
import type { RoutingConstraints, RoutingResult, SailedPoint } from "@/routing/engine/types";
import type { Forecast } from "@/weather/forecast";
import { type CorridorWarning, corridorWarning } from "@/weather/greatCircle/passage/routeWarning";
import type { Quantity } from "@/weather/quantities";
import { openForecast } from "@/weather/store";

export interface RoutingOrder {
  from: GeoPoint;
  to: GeoPoint;
  departureMs: number;
  stepMin: number;
  polar: Polar;
  gribIds: readonly string[];
  limits: RoutingConstraints;
}

/** A result, with what it was worked out from. */
export interface RoutingAnswer extends RoutingResult {
  polarName: string;
  /** The files that gave the wind, or a limited field, somewhere along the route. */
  fileNames: string[];
  isSample: boolean;
  limits: RoutingConstraints;
  /** The files that gave a current somewhere along the route. */
  currentFrom: string[];
  /** True if the current is known on only part of the route. */
  currentInPart: boolean;
  warning: CorridorWarning | null;
}

const LIMITED_FIELDS = [
  { name: "maxGustKn", quantity: "gust", noun: "gusts" },
  { name: "maxWaveM", quantity: "waves", noun: "waves" },
] as const;

const BASE_LAND = baseLand(() => openAsset("baseChart"));

export function* answerTo(order: RoutingOrder): Job<RoutingAnswer> {
  const { from, to, departureMs, stepMin, polar, limits } = order;
  const forecast = yield* stage(0, 0.05, openForecast(order.gribIds));
  const lacking = LIMITED_FIELDS.find(
    ({ name, quantity }) => limits[name] !== undefined && !forecast.timeRange(quantity),
  );
  if (lacking) {
    throw new InputError(
      `No chosen weather file has ${lacking.noun}. Add one that does, or empty that limit.`,
    );
  }
  // Hiding a chart does not take its land away.
  const land = landForRoute(BASE_LAND, allCharts(), openChartFile, [from, to]);
  const trip = { from, to, departureMs };
  const sources = forecastSources(forecast);
  const search = findRoute({ ...trip, ...sources, stepMin, polar, land, constraints: limits });
  const result = yield* stage(0.05, 0.99, search);

  const along = (quantity: Quantity) =>
    stage(0.99, 0.99, filesAlong(forecast, quantity, result.points));
  const current = yield* along("current");
  const used = new Set((yield* along("wind")).fileNames);
  for (const { name, quantity } of LIMITED_FIELDS) {
    if (limits[name] === undefined) continue;
    for (const fileName of (yield* along(quantity)).fileNames) used.add(fileName);
  }
  return {
    ...result,
    warning: yield* stage(0.99, 1, corridorWarning(forecast, trip, result.points)),
    polarName: polar.name,
    fileNames: Array.from(used),
    isSample: forecast.isSample,
    limits,
    currentFrom: current.fileNames,
    currentInPart: current.hasGaps,
  };
}

/** Which files give a quantity where and when the boat passes. */
function* filesAlong(
  forecast: Forecast,
  quantity: Quantity,
  points: readonly SailedPoint[],
): Job<{ fileNames: string[]; hasGaps: boolean }> {
  if (points.length === 0) return { fileNames: [], hasGaps: false };
  const [fromMs, toMs] = [points[0].timeMs, points[points.length - 1].timeMs];
  const sampler = yield* forecast.sampler(quantity, fromMs, toMs, bboxOfTrack(points));
  const value = new Float64Array(2);
  const origins = points.map(({ lat, lon, timeMs }) => sampler.trace(lat, lon, timeMs, value));
  return {
    fileNames: Array.from(new Set(origins.flatMap((origin) => origin?.name ?? []))),
    hasGaps: origins.includes(undefined),
  };
}
