import type { Polar } from "@/boat/polar/polar";
import type { LandSource } from "@/geo/land";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { Sampler } from "@/weather/sampler";

export interface WindSource {
  /** The first and last forecast times, or null when no file has wind. */
  timeRange: readonly [fromMs: number, toMs: number] | null;
  /** Asked for one window after another, so that only a few fields are unpacked at once. */
  sampler(fromMs: number, toMs: number): Job<Sampler>;
}

/** Limits that a route keeps to. One that is absent does not apply. */
export interface RoutingConstraints {
  maxWindKn?: number;
  /** Applies where `gust` has a value. */
  maxGustKn?: number;
  /** Applies where `waves` has a value. */
  maxWaveM?: number;
  /** Relaxed near an end that is itself closer to land. */
  offLandM?: number;
  /** The share of the polar's speeds that the boat makes. */
  polarPercent?: number;
}

export interface RoutingRequest {
  from: GeoPoint;
  to: GeoPoint;
  departureMs: number;
  /** Minutes between isochrones. */
  stepMin: number;
  polar: Polar;
  wind: WindSource;
  /** Where it has no value the water is still. */
  current?: WindSource;
  gust?: WindSource;
  waves?: WindSource;
  constraints?: RoutingConstraints;
  land: readonly LandSource[];
}

interface SailedLeg {
  /** True, over the ground. */
  courseDeg: number;
  /** Over the ground. Zero while the boat waits for wind. */
  speedKn: number;
  twsKn: number;
  /** Where the wind over the water comes from, true. */
  twdDeg: number;
  /** From -180 to 180, positive with the wind on the starboard side. */
  twaDeg: number;
}

export interface SailedPoint extends GeoPoint {
  timeMs: number;
  /** The leg that starts here, with the wind half way along it. The last point has none. */
  leg: SailedLeg | null;
}

export interface Isochrone {
  timeMs: number;
  /** Longitude and latitude pairs. Longitudes are within -180 to 180, so a line may wrap. */
  lines: Float32Array[];
}

export type RoutingOutcome =
  | "arrived"
  | "noForecast"
  | "startOnLand"
  | "destinationOnLand"
  | "forecastEnded"
  | "leftForecast"
  | "timeCap"
  | "noWay"
  | "overLimit";

export interface RoutingResult {
  /** "done" only when the route reaches the destination. */
  state: "done" | "failed";
  outcome: RoutingOutcome;
  /** Why the run stopped short, for the sailor to read. Null on arrival. */
  reason: string | null;
  /** Null unless the route arrives. */
  etaMs: number | null;
  /** The route or, when the run stopped short, the best route so far. Empty if it never began. */
  points: SailedPoint[];
  /** One each `stepMin`. */
  isochrones: Isochrone[];
  /** The names of the land sources that the route was kept off. */
  avoided: string[];
  /** For the sailor to read: limits that the forecast could not check all the way. */
  warnings: string[];
}
