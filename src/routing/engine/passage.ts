import { DEGREES, directionOf, wrap180 } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { Fan } from "@/routing/engine/fan";
import { Coast } from "@/routing/engine/land/coast";
import { Offing } from "@/routing/engine/land/offing";
import { samplerOf, WeatherLimits } from "@/routing/engine/limits";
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
  /** Over the ground. */
  courseDeg: number;
  speedKn: number;
  /** Through the water. */
  headingDeg: number;
  /** Limits that the forecast was silent on, anywhere on the way here. See `WeatherLimits`. */
  unchecked: number;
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
  readonly offing: Offing;
  readonly limits: WeatherLimits;
  /** The wind over the water that `readWind` last found, and the current there. */
  twsKn = 0;
  twdDeg = 0;
  setEastKn = 0;
  setNorthKn = 0;
  driftKn = 0;

  private current: Sampler | null = null;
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
    const { polar, constraints: { polarPercent = 100, offLandM = 0 } = {} } = request;
    const speeds = polar.speeds.map((row) => row.map((kn) => kn * (polarPercent / 100)));
    this.fan = new Fan({ ...polar, speeds });
    this.coast = new Coast(request.land);
    this.offing = new Offing(this.coast, offLandM);
    this.limits = new WeatherLimits(request);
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
      headingDeg: 0,
      unchecked: 0,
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
    this.current = yield* samplerOf(this.request.current, fromMs, this.windowToMs);
    this.setEastKn = this.setNorthKn = this.driftKn = 0;
    yield* this.limits.load(fromMs, this.windowToMs);
  }

  /** False where the forecast has no wind. */
  readWind(lat: number, x: number, timeMs: number): boolean {
    const { vector } = this;
    if (!this.sampler?.read(lat, x * DEGREES, timeMs, vector)) return false;
    let east = vector[0];
    let north = vector[1];
    if (this.current) {
      if (!this.current.read(lat, x * DEGREES, timeMs, vector)) vector[0] = vector[1] = 0;
      east -= this.setEastKn = vector[0];
      north -= this.setNorthKn = vector[1];
      this.driftKn = Math.sqrt(vector[0] * vector[0] + vector[1] * vector[1]);
    }
    this.twsKn = Math.sqrt(east * east + north * north);
    this.twdDeg = directionOf(-east, -north);
    return this.twsKn >= 0;
  }

  /** Speed through the water on a heading, in the wind last read. Every leg is timed by this. */
  speedOn(headingDeg: number): number {
    return this.fan.exactSpeed(this.twsKn, this.twdDeg - headingDeg);
  }

  /** The end of a leg sailed in the wind last read, or null if it passes a weather limit. */
  legTo(
    parent: Reached,
    x: number,
    y: number,
    lat: number,
    timeMs: number,
    courseDeg: number,
    speedKn: number,
    headingDeg: number,
  ): Reached | null {
    const { twsKn, twdDeg, limits } = this;
    let { unchecked } = parent;
    if (limits.isSet) {
      const middleLon = ((parent.x + x) / 2) * DEGREES;
      unchecked |= limits.check((parent.lat + lat) / 2, middleLon, (parent.timeMs + timeMs) / 2);
      unchecked |= limits.check(lat, x * DEGREES, timeMs);
      if (unchecked < 0) return null;
    }
    return {
      x,
      y,
      lat,
      timeMs,
      parent,
      courseDeg,
      speedKn,
      headingDeg,
      unchecked,
      twsKn,
      twdDeg,
      coastal: false,
    };
  }

  /** The boat stays where it is until a time. */
  holdUntil(from: Reached, timeMs: number): Reached | null {
    return this.legTo(from, from.x, from.y, from.lat, timeMs, from.courseDeg, 0, from.headingDeg);
  }

  isBlocked(from: Reached, lat: number, x: number): boolean {
    const { offing } = this;
    const lon = from.x * DEGREES;
    if (this.coast.blocksLeg(from.lat, lon, lat, x * DEGREES)) return true;
    return offing.deg > 0 && offing.blocksLeg(from.lat, lon, lat - from.lat, x * DEGREES - lon);
  }
}

/** The points from the departure to this one. */
export function trackTo(last: Reached): Reached[] {
  const track: Reached[] = [];
  for (let point: Reached | null = last; point; point = point.parent) track.push(point);
  return track.reverse();
}
