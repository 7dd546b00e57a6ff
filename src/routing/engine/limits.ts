import { InputError } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import type { RoutingConstraints, RoutingRequest, WindSource } from "@/routing/engine/types";
import type { Sampler } from "@/weather/sampler";

/** The least and greatest value of each constraint. */
export const CONSTRAINT_RANGES = {
  maxWindKn: { name: "wind limit", min: 1, max: 200, unit: "kn" },
  maxGustKn: { name: "gust limit", min: 1, max: 200, unit: "kn" },
  maxWaveM: { name: "wave limit", min: 0.1, max: 30, unit: "m" },
  offLandM: { name: "distance off land", min: 0, max: 100_000, unit: "m" },
  polarPercent: { name: "polar percentage", min: 10, max: 200, unit: "%" },
} as const;

export function validateConstraints(constraints: RoutingConstraints = {}): void {
  for (const [key, { name, min, max, unit }] of Object.entries(CONSTRAINT_RANGES)) {
    const value = constraints[key as keyof RoutingConstraints];
    if (value === undefined || (value >= min && value <= max)) continue;
    throw new InputError(`The ${name} must be from ${min} to ${max} ${unit}`);
  }
}

interface Limit {
  name: string;
  most: number;
  isVector: boolean;
  source: WindSource | undefined;
  sampler: Sampler | null;
  hasRefused: boolean;
}

export function* samplerOf(
  source: WindSource | undefined,
  fromMs: number,
  toMs: number,
): Job<Sampler | null> {
  const range = source?.timeRange;
  if (!range || range[0] > toMs || range[1] < fromMs) return null;
  return yield* source.sampler(fromMs, toMs);
}

/** The limits on wind, gusts and waves. They go by the forecast, so by wind over the ground. */
export class WeatherLimits {
  readonly isSet: boolean;
  /** Whether any limit has turned a leg away yet. */
  hasRefused = false;
  private readonly limits: Limit[] = [];
  private readonly value = new Float64Array(2);

  constructor({ constraints = {}, wind, gust, waves }: RoutingRequest) {
    for (const [key, source] of [
      ["maxWindKn", wind],
      ["maxGustKn", gust],
      ["maxWaveM", waves],
    ] as const) {
      const most = constraints[key];
      if (most === undefined) continue;
      const { name } = CONSTRAINT_RANGES[key];
      const isVector = key === "maxWindKn";
      this.limits.push({ name, most, isVector, source, sampler: null, hasRefused: false });
    }
    this.isSet = this.limits.length > 0;
  }

  *load(fromMs: number, toMs: number): Job<void> {
    for (const limit of this.limits) limit.sampler = yield* samplerOf(limit.source, fromMs, toMs);
  }

  /** -1 where a limit is passed. Otherwise a bit for each limit that the forecast is silent on. */
  check(lat: number, lon: number, timeMs: number): number {
    const { limits, value } = this;
    let unchecked = 0;
    for (let i = 0; i < limits.length; i++) {
      const limit = limits[i];
      if (!limit.sampler?.read(lat, lon, timeMs, value)) unchecked |= 1 << i;
      else if ((limit.isVector ? Math.hypot(value[0], value[1]) : value[0]) > limit.most) {
        this.hasRefused = limit.hasRefused = true;
        return -1;
      }
    }
    return unchecked;
  }

  /** The names of the limits that have turned a leg away. */
  refusing(): string[] {
    return this.limits.filter((limit) => limit.hasRefused).map((limit) => limit.name);
  }

  warnings(unchecked: number): string[] {
    return this.limits
      .filter((_, i) => unchecked & (1 << i))
      .map(
        ({ name }) => `The ${name} was not checked all the way: the forecast has no data for it.`,
      );
  }
}
