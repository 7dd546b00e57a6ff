import { DEGREES, directionOf, wrap180 } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { Fan } from "@/routing/engine/fan";
import { Coast } from "@/routing/engine/land/coast";
import { gap, type Spot, spotOf } from "@/routing/engine/plane";
import type { RoutingRequest } from "@/routing/engine/types";
import { HOUR_MS } from "@/units/measures";
import type { Sampler } from "@/weather/sampler";

const WINDOW_MS = 12 * HOUR_MS;

/** A place that the boat can be at a time, and the leg that brought it there. */
export interface Reached extends Spot {
  lat: number;
  timeMs: number;
  parent: Reached | null;
  courseDeg: number;
  speedKn: number;
  twsKn: number;
  twdDeg: number;
  /** Whether land lay within a step or two when the boat sailed on from here. */
  coastal: boolean;
}

/** What every pass of one routing shares: the ends, the boat, the wind and the coast. */
export class Passage {
  readonly start: Spot;
  readonly goal: Spot;
  /** From start to goal on the plane. */
  readonly length: number;
  readonly fan: Fan;
  readonly coast: Coast;
  /** The wind that `readWind` last found. */
  twsKn = 0;
  twdDeg = 0;

  private sampler: Sampler | null = null;
  private windowFromMs = Infinity;
  private windowToMs = -Infinity;
  private readonly vector = new Float64Array(2);

  constructor(
    readonly request: RoutingRequest,
    /** The end of the forecast or the cap, whichever is first. */
    readonly endMs: number,
  ) {
    const nearLon = wrap180(request.from.lon);
    this.start = spotOf(request.from, nearLon);
    this.goal = spotOf(request.to, nearLon);
    this.length = gap(this.start.x, this.start.y, this.goal.x, this.goal.y);
    this.fan = new Fan(request.polar);
    this.coast = new Coast(request.land);
  }

  departure(): Reached {
    const { from, departureMs } = this.request;
    return {
      x: this.start.x,
      y: this.start.y,
      lat: from.lat,
      timeMs: departureMs,
      parent: null,
      courseDeg: 0,
      speedKn: 0,
      twsKn: 0,
      twdDeg: 0,
      coastal: false,
    };
  }

  *loadWind(fromMs: number, toMs: number): Job<void> {
    if (fromMs >= this.windowFromMs && Math.min(toMs, this.endMs) <= this.windowToMs) return;
    this.windowFromMs = fromMs;
    this.windowToMs = Math.min(Math.max(toMs, fromMs + WINDOW_MS), this.endMs);
    this.sampler = yield* this.request.wind.sampler(fromMs, this.windowToMs);
  }

  /** False where the forecast has no wind. */
  readWind(lat: number, x: number, timeMs: number): boolean {
    const { vector } = this;
    if (!this.sampler?.read(lat, x * DEGREES, timeMs, vector)) return false;
    const east = vector[0];
    const north = vector[1];
    this.twsKn = Math.sqrt(east * east + north * north);
    this.twdDeg = directionOf(-east, -north);
    return this.twsKn >= 0;
  }

  /** Speed over the ground on a course, in the wind last read. Every leg is timed by this. */
  speedOn(courseDeg: number): number {
    return this.fan.exactSpeed(this.twsKn, this.twdDeg - courseDeg);
  }

  /** The end of a leg sailed in the wind last read. */
  legTo(
    parent: Reached,
    x: number,
    y: number,
    lat: number,
    timeMs: number,
    courseDeg: number,
    speedKn: number,
  ): Reached {
    const { twsKn, twdDeg } = this;
    return { x, y, lat, timeMs, parent, courseDeg, speedKn, twsKn, twdDeg, coastal: false };
  }

  isBlocked(from: Reached, lat: number, x: number): boolean {
    return this.coast.blocksLeg(from.lat, from.x * DEGREES, lat, x * DEGREES);
  }
}

/** The points from the departure to this one. */
export function trackTo(last: Reached): Reached[] {
  const track: Reached[] = [];
  for (let point: Reached | null = last; point; point = point.parent) track.push(point);
  return track.reverse();
}
