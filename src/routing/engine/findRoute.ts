import { InputError } from "@/bytes/errors";
import { DEGREES, wrap180 } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { type Job, stage } from "@/jobs/job";
import { approach, bestVmgTacks } from "@/routing/engine/approach";
import { CONSTRAINT_RANGES, validateConstraints } from "@/routing/engine/limits";
import {
  MAX_DAYS,
  overLimit,
  pointsTo,
  type Shortfall,
  shortfallOf,
  utc,
  wasHeldByLand,
} from "@/routing/engine/outcome";
import { Passage, type Reached, trackTo } from "@/routing/engine/passage";
import { MAX_LAT } from "@/routing/engine/plane";
import { refine } from "@/routing/engine/refine";
import { type Survey, survey } from "@/routing/engine/survey";
import type { RoutingRequest, RoutingResult } from "@/routing/engine/types";
import { DAY_MS, HOUR_MS } from "@/units/measures";

const MIN_STEP_MIN = 1;
const MAX_STEP_MIN = 1440;
const FINE_SURVEY = 3;
/** The lanes' half-width in each refinement, in steps. */
const REFINE_WIDTHS = [3, 1, 2, 1, 2, 1, 2, 1];
/** A refinement that gains less than this share of the time is the last. */
const WORTHWHILE_GAIN = 0.004;
const LAST_APPROACH_MS = 2 * HOUR_MS;

/** The quickest route by the isochrone method. Throws `InputError` for a malformed request. */
export function* findRoute(request: RoutingRequest): Job<RoutingResult> {
  validate(request);
  validateConstraints(request.constraints);
  const { departureMs, wind, to } = request;
  const avoided = request.land.map((source) => source.name);
  const failed = {
    state: "failed" as const,
    etaMs: null,
    points: [],
    isochrones: [],
    avoided,
    warnings: [],
  };
  const endMs = Math.min(wind.timeRange?.[1] ?? departureMs, departureMs + MAX_DAYS * DAY_MS);
  const passage = new Passage(request, endMs);
  const obstacle = yield* obstacleToLeaving(passage);
  if (obstacle) return { ...failed, ...obstacle };

  yield* passage.offing.waiveIfClose({ lat: request.from.lat, lon: passage.start.x * DEGREES });
  yield* passage.offing.waiveIfClose({ lat: to.lat, lon: passage.goal.x * DEGREES });
  let found = yield* stage(0, 0.7, survey(passage, 1));
  if (!found.arrival && wasHeldByLand(passage, found)) {
    found = yield* stage(0.7, 0.8, survey(passage, FINE_SURVEY));
  }
  if (!found.arrival) {
    const shortfall = yield* stage(0.8, 1, explain(passage, found));
    return {
      ...failed,
      ...shortfall,
      points: pointsTo(found.nearest),
      isochrones: found.isochrones,
      warnings: passage.limits.warnings(found.nearest.unchecked),
    };
  }

  const best = yield* stage(0.8, 1, refined(passage, found.arrival));
  const arrival = yield* closedUp(passage, best);
  const points = pointsTo(arrival);
  const last = Object.assign(points[points.length - 1], { lat: to.lat, lon: wrap180(to.lon) });
  const isochrones = found.isochrones.filter(({ timeMs }) => timeMs <= last.timeMs);
  return {
    state: "done",
    outcome: "arrived",
    reason: null,
    etaMs: last.timeMs,
    points,
    isochrones,
    avoided,
    warnings: passage.limits.warnings(arrival.unchecked),
  };
}

/** A limit is blamed if the search gets through without it, or it left no point to go on from. */
function* explain(passage: Passage, found: Survey): Job<Shortfall> {
  const { request, limits, offing, endMs } = passage;
  const names = limits.refusing();
  if (offing.hasRefused) names.push(CONSTRAINT_RANGES.offLandM.name);
  if (names.length > 0) {
    const constraints = { polarPercent: request.constraints?.polarPercent };
    const free = yield* survey(new Passage({ ...request, constraints }, endMs), 1);
    const endedEarly = found.end !== "time" && free.end === "time";
    if (free.arrival || endedEarly) return overLimit(passage, found, names);
  }
  yield* passage.loadWind(found.timeMs, found.timeMs);
  return shortfallOf(
    passage,
    found,
    passage.readWind(request.to.lat, passage.goal.x, found.timeMs),
  );
}

function* refined(passage: Passage, arrival: Reached): Job<Reached> {
  const steps = trackTo(arrival);
  let best = arrival;
  for (const [i, width] of REFINE_WIDTHS.entries()) {
    const before = best.timeMs;
    const pass = refine(passage, best, width, steps);
    best = (yield* stage(1 - 2 ** -i, 1 - 2 ** -(i + 1), pass)) ?? best;
    const gain = (before - best.timeMs) / (before - passage.request.departureMs);
    // A first pass that found nothing proves nothing, so it gets a narrower one.
    if ((i > 0 || gain > 0) && gain < WORTHWHILE_GAIN) break;
  }
  return best;
}

/** The last approach may leave the fan, so it is tried again from further out, at the best angles. */
function* closedUp(passage: Passage, arrival: Reached): Job<Reached> {
  const fromMs = arrival.timeMs - LAST_APPROACH_MS;
  const starts = trackTo(arrival)
    .filter(({ timeMs }) => timeMs >= fromMs)
    .slice(0, -1);
  let best = arrival;
  for (const from of starts) {
    yield* passage.loadWind(from.timeMs, arrival.timeMs);
    best = approach(passage, from, best.timeMs - 1000, bestVmgTacks) ?? best;
    yield;
  }
  return best;
}

function validate({ from, to, departureMs, stepMin, polar }: RoutingRequest): void {
  if (![from, to].every(({ lat, lon }) => Math.abs(lat) <= MAX_LAT && Number.isFinite(lon))) {
    throw new InputError(
      `The start and destination must lie between ${MAX_LAT}°S and ${MAX_LAT}°N`,
    );
  }
  if (distanceM(from, to) < 10)
    throw new InputError("The start and destination are the same place");
  if (!Number.isFinite(departureMs)) throw new InputError("The departure is not a time");
  if (!(Number.isInteger(stepMin) && stepMin >= MIN_STEP_MIN && stepMin <= MAX_STEP_MIN)) {
    throw new InputError(`The step must be ${MIN_STEP_MIN} to ${MAX_STEP_MIN} whole minutes`);
  }
  if (!polar.speeds.some((row) => row.some((kn) => kn > 0))) {
    throw new InputError(`Every boat speed in the polar "${polar.name}" is zero`);
  }
}

function* obstacleToLeaving(passage: Passage): Job<Shortfall | null> {
  const { from, to, departureMs, wind } = passage.request;
  const noForecast = (reason: string): Shortfall => ({ outcome: "noForecast", reason });
  if (!wind.timeRange) return noForecast("No weather file has wind. Import or download one.");
  const [firstMs, lastMs] = wind.timeRange;
  if (departureMs < firstMs || departureMs >= lastMs) {
    const range = `${utc(firstMs)} to ${utc(lastMs)}`;
    return noForecast(`No weather file covers the departure time. The wind runs from ${range}.`);
  }
  for (const [outcome, end, position] of [
    ["startOnLand", "start", from],
    ["destinationOnLand", "destination", to],
  ] as const) {
    const source = yield* passage.coast.sourceWithLandAt(position);
    if (source === null) continue;
    return { outcome, reason: `The ${end} is on land (${source}). Move it to open water.` };
  }
  yield* passage.loadWind(departureMs, departureMs);
  if (!passage.readWind(from.lat, passage.start.x, departureMs)) {
    return noForecast("No weather file covers the start at the departure time.");
  }
  if (passage.limits.check(from.lat, from.lon, departureMs) >= 0) return null;
  return {
    outcome: "overLimit",
    reason: `The forecast at the start is over the ${passage.limits.refusing()[0]} at the departure time. Ease the limit, or leave at another time.`,
  };
}
