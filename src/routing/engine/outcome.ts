import { DEGREES, wrap180 } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { type Passage, type Reached, trackTo } from "@/routing/engine/passage";
import type { Survey } from "@/routing/engine/survey";
import type { SailedPoint, RoutingOutcome } from "@/routing/engine/types";
import { DAY_MS, METRES_PER_NM } from "@/units/measures";

export const MAX_DAYS = 10;

export interface Shortfall {
  outcome: RoutingOutcome;
  reason: string;
}

export function utc(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 16).replace("T", " ")} UTC`;
}

export function pointsTo(last: Reached): SailedPoint[] {
  const track = trackTo(last);
  return track.map(({ lat, x, timeMs }, i) => {
    const next = track[i + 1] as Reached | undefined;
    const leg = next && {
      courseDeg: next.courseDeg,
      speedKn: next.speedKn,
      twsKn: next.twsKn,
      twdDeg: next.twdDeg,
      twaDeg: wrap180(next.twdDeg - next.headingDeg),
    };
    return { lat, lon: wrap180(x * DEGREES), timeMs: Math.round(timeMs), leg: leg ?? null };
  });
}

/** Whether the search came up against land and got no nearer for a good while. */
export function wasHeldByLand({ request }: Passage, { end, nearest, timeMs }: Survey): boolean {
  const stalled = timeMs - nearest.timeMs > (timeMs - request.departureMs) / 4;
  return end === "land" || (stalled && nearest.coastal && nearest.speedKn > 0);
}

function shortBy({ request }: Passage, { nearest: { lat, x } }: Survey): string {
  const nm = distanceM({ lat, lon: x * DEGREES }, request.to) / METRES_PER_NM;
  return `The best route stops ${nm.toFixed(nm < 10 ? 1 : 0)} nm short`;
}

/** For a search that the named limits kept from arriving. */
export function overLimit(passage: Passage, survey: Survey, names: string[]): Shortfall {
  const limits = names.map((name) => `the ${name}`).join(" and ");
  const until = survey.end === "time" ? ` by ${utc(passage.endMs)}` : "";
  const advice = passage.limits.hasRefused ? "or leave at another time" : "or move an end";
  return {
    outcome: "overLimit",
    reason: `No way was found${until} that keeps to ${limits}. ${shortBy(passage, survey)}. Ease the limit, ${advice}.`,
  };
}

/** Why a search did not arrive. */
export function shortfallOf(passage: Passage, survey: Survey, goalHasWind: boolean): Shortfall {
  const { request, endMs } = passage;
  const short = shortBy(passage, survey);
  if (survey.end === "land") {
    return {
      outcome: "noWay",
      reason: `No way through the land was found. ${short}. Try an end in more open water.`,
    };
  }
  if (survey.end === "forecastEdge" || !goalHasWind) {
    return {
      outcome: "leftForecast",
      reason: `The forecast does not cover the whole way. ${short}. Get a file for a larger area.`,
    };
  }
  const land = wasHeldByLand(passage, survey) ? ", with no way round the land by then" : "";
  if (endMs >= request.departureMs + MAX_DAYS * DAY_MS) {
    return {
      outcome: "timeCap",
      reason: `A routing covers ${MAX_DAYS} days at most. ${short}${land}.`,
    };
  }
  return {
    outcome: "forecastEnded",
    reason: `The forecast ends at ${utc(endMs)}. ${short}${land}.`,
  };
}
