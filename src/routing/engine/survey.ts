import { DEGREES } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { isochroneOf } from "@/routing/engine/isochrone";
import { arcLanes } from "@/routing/engine/lanes";
import type { Passage, Reached } from "@/routing/engine/passage";
import { EARTH_RADIUS_NM, gap, latAt, scaleAt, type Spot } from "@/routing/engine/plane";
import { Shore } from "@/routing/engine/shore";
import { BATCH, Stepper } from "@/routing/engine/stepper";
import type { Isochrone } from "@/routing/engine/types";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

const MAX_FRONT_POINTS = 20_000;
const LANES = 120;
/** Wind half way along a longer leg says too little about the rest of it. */
const MAX_STEP_MS = HOUR_MS;
const MIN_STEP_MS = MINUTE_MS / 2;
const MIN_STEPS_A_PASSAGE = 24;
/** Close to an end in confined water, the way to it takes at least this many steps. */
const STEPS_TO_AN_END = 1.5;
const COASTAL_STRIDE = 5;
const TRIES = 10;
/** While the lead runs free, explorers this share of the passage behind it are dropped. */
const LEFT_BEHIND = 1 / 8;
/** So are leaders that land has stopped, if this far behind too. They try many legs that fail. */
const STALLED_BEHIND_NM = 200;
const ROOMS_NM = [16, 8, 4, 2, 1, 0.5, 0.25];

export interface Survey {
  arrival: Reached | null;
  /** The point that came nearest to the goal. */
  nearest: Reached;
  /** When the search ended. */
  timeMs: number;
  /** Why it ended, if it did not arrive. */
  end: "time" | "land" | "forecastEdge";
  isochrones: Isochrone[];
}

/** The wide search, which finds the way round land and weather. `fineness` is 1 or more. */
export function* survey(passage: Passage, fineness: number): Job<Survey> {
  const { start, goal, endMs, request } = passage;
  const isochroneMs = request.stepMin * MINUTE_MS;
  const effort = {
    lanes: LANES * fineness,
    coastalStride: Math.ceil(COASTAL_STRIDE / fineness),
    tries: TRIES * fineness,
  };
  const stepper = new Stepper(passage, effort, endMs + 1);
  const shore = new Shore(
    passage,
    fineness,
    yield* roomAt(passage, start),
    yield* roomAt(passage, goal),
  );
  const place = arcLanes(start, goal);
  const toGoal = ({ x, y }: Spot) => gap(x, y, goal.x, goal.y);
  const isochrones: Isochrone[] = [];
  let nearest = passage.departure();
  let leaders = [nearest];
  // Weather over a limit may swallow the whole front, and then the way is to leave later.
  let stayer = passage.limits.isSet ? nearest : null;
  let explorers: Reached[] = [];
  let timeMs = request.departureMs;
  let end: Survey["end"] = "time";

  while (timeMs < endMs && timeMs < stepper.byMs) {
    yield* passage.loadWind(timeMs, timeMs);
    const dueMs = request.departureMs + (isochrones.length + 1) * isochroneMs;
    const leftMs = Math.min(dueMs, endMs) - timeMs;
    const longestMs = Math.max(
      MIN_STEP_MS / fineness,
      longestStepMs(passage, shore, nearest, timeMs, explorers),
    );
    const stepMs = Math.ceil(leftMs / Math.ceil(leftMs / longestMs));
    const front = leaders.concat(explorers).slice(0, MAX_FRONT_POINTS);
    stepper.mayHeaveTo = leaders.length;
    const winners = yield* stepper.step(front, stepMs, place);
    nearest = nearestOf(stepper, toGoal, nearest);

    explorers = [];
    const { count } = stepper.candidates;
    for (let done = 0; done < count; done += BATCH * 16) {
      shore.claim(stepper, done, Math.min(count, done + BATCH * 16), leaders.length, explorers);
      yield;
    }
    while (shore.settle(stepper, BATCH, explorers)) yield;
    const wings = stepper.candidates.wings().map((wing) => stepper.sail(wing));
    const toGo = toGoal(nearest);
    const leadIsFree = fineness === 1 && !nearest.coastal && nearest.timeMs === timeMs;
    const limit = leadIsFree ? toGo + passage.length * LEFT_BEHIND : Infinity;
    explorers = explorers.filter((point) => toGoal(point) < limit);
    const stalledLimit = Math.max(limit, toGo + STALLED_BEHIND_NM * scaleAt(nearest.y));
    const isSpent = (point: Reached | null, lane: number) =>
      point && stepper.stalled[lane] && isShutIn(point) && toGoal(point) > stalledLimit;
    const going = winners.filter((point, lane) => !isSpent(point, lane));
    leaders = going.concat(wings).filter((point) => point !== null);

    timeMs += stepMs;
    if (stayer && passage.readWind(stayer.lat, stayer.x, timeMs)) {
      stayer = passage.holdUntil(stayer, timeMs);
      if (stayer && passage.limits.hasRefused) leaders.push(stayer);
    } else stayer = null;
    if (timeMs >= dueMs && timeMs <= stepper.byMs)
      isochrones.push(isochroneOf(passage, winners, timeMs));
    if (explorers.length === 0 && leaders.every(isShutIn)) {
      end = front.some((point) => point.coastal) ? "land" : "forecastEdge";
      break;
    }
    yield Math.max(
      1 - toGo / passage.length,
      (timeMs - request.departureMs) / (endMs - request.departureMs),
    );
  }
  if (end === "time") {
    yield* passage.loadWind(timeMs, timeMs);
    for (const point of leaders) {
      const isNearer = toGoal(point) < toGoal(nearest);
      if (isNearer && passage.readWind(point.lat, point.x, timeMs)) nearest = point;
    }
  }
  return { arrival: stepper.arrival, nearest, timeMs, end, isochrones };
}

/** With no explorer left, a leader that is under way beside land is in water already searched. */
function isShutIn(leader: Reached): boolean {
  return leader.speedKn > 0 && leader.parent?.coastal === true;
}

function nearestOf(
  { front, topKn }: Stepper,
  toGoal: (spot: Spot) => number,
  nearest: Reached,
): Reached {
  let least = toGoal(nearest);
  for (let i = 0; i < front.length; i++) {
    const toGo = toGoal(front[i]);
    if (toGo >= least || topKn[i] < 0) continue;
    least = toGo;
    nearest = front[i];
  }
  return nearest;
}

/** Roughly how far the nearest land is, on the plane. */
function* roomAt({ coast }: Passage, { x, y }: Spot): Job<number> {
  for (const nm of ROOMS_NM) {
    const isNear = () =>
      coast.isNear(
        latAt(y),
        x * DEGREES,
        (nm / EARTH_RADIUS_NM) * DEGREES,
        nm * scaleAt(y) * DEGREES,
      );
    isNear();
    yield* coast.load();
    if (!isNear()) return nm === ROOMS_NM[0] ? Infinity : nm * scaleAt(y);
  }
  return 0.1 * scaleAt(y);
}

/** Steps are short on a short passage, and while new water is being explored close to an end. */
function longestStepMs(
  passage: Passage,
  shore: Shore,
  nearest: Reached,
  timeMs: number,
  explorers: Reached[],
): number {
  let hours = MAX_STEP_MS / HOUR_MS;
  if (passage.readWind(nearest.lat, nearest.x, timeMs)) {
    passage.fan.setWind(passage.twsKn, passage.twdDeg);
    const grain = nearest.parent ? Infinity : shore.grainAt(nearest.x, nearest.y) / STEPS_TO_AN_END;
    const run = Math.min(grain, passage.length / MIN_STEPS_A_PASSAGE);
    hours = Math.min(hours, run / (passage.fan.topKn * scaleAt(nearest.y)));
  }
  for (const { x, y, speedKn } of explorers) {
    hours = Math.min(hours, shore.grainAt(x, y) / (STEPS_TO_AN_END * speedKn * scaleAt(y)));
  }
  return hours * HOUR_MS;
}
