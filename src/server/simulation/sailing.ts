import type { Helm, VoyageReport } from "@/api/simulation";
import type { SpeedFunction } from "@/boat/polar/speed";
import type { LandShape } from "@/geo/land";
import { directionOf, type GeoPoint, wrap180, wrap360 } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { KNOTS_PER_MPS, SECOND_MS } from "@/units/measures";
import type { Sampler } from "@/weather/sampler";

/** Under 40 m for the fastest bundled boat, which is finer than the coastline. */
const STEP_MS = 6 * SECOND_MS;

export interface Voyage extends GeoPoint {
  polarId: string;
  modelId: string;
  runTimeMs: number;
  timeMs: number;
  helm: Helm;
  headingDeg: number;
  speedFactor: number;
  /** A voyage that has ended is deleted. */
  state: VoyageReport["state"];
}

export interface Sea {
  wind: Sampler;
  land: LandShape[];
}

export interface Sailed extends Pick<VoyageReport, "wind" | "stoppedBy"> {
  voyage: Voyage;
  sogKn: number;
}

const vector = new Float64Array(2);

export function windAt(sampler: Sampler, { lat, lon }: GeoPoint, timeMs: number) {
  if (!sampler.read(lat, lon, timeMs, vector)) return null;
  return { twdDeg: directionOf(-vector[0], -vector[1]), twsKn: Math.hypot(vector[0], vector[1]) };
}

/** By points, not crossings, since shapes cut at a tile's edge can have seams over water. */
export function isAshore(land: LandShape[], { lat, lon }: GeoPoint): boolean {
  return land.some(({ rings }) => {
    let inside = false;
    for (const ring of rings) {
      for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
        if (ring[i + 1] > lat === ring[j + 1] > lat) continue;
        const along = (lat - ring[i + 1]) / (ring[j + 1] - ring[i + 1]);
        if (lon < ring[i] + along * (ring[j] - ring[i])) inside = !inside;
      }
    }
    return inside;
  });
}

/** The boat never enters land or leaves the forecast, so it can always be steered off again. */
export function sail(from: Voyage, spanMs: number, speedAt: SpeedFunction, sea: Sea): Sailed {
  const voyage = { ...from };
  const { helm } = voyage;
  const untilMs = from.timeMs + spanMs;
  for (;;) {
    const wind = windAt(sea.wind, voyage, voyage.timeMs);
    if (!wind) return { voyage, wind, sogKn: 0, stoppedBy: "forecast" };
    voyage.headingDeg = wrap360(helm.by === "wind" ? wind.twdDeg - helm.deg : helm.deg);
    const sogKn = speedAt(wind.twsKn, Math.abs(wrap180(wind.twdDeg - voyage.headingDeg)));
    const leftMs = untilMs - voyage.timeMs;
    // With no time left, a step is tried but not taken, to say whether the way is clear.
    const stepMs = Math.min(STEP_MS, leftMs) || STEP_MS;
    const next = travel(voyage, voyage.headingDeg, (sogKn / KNOTS_PER_MPS) * (stepMs / SECOND_MS));
    if (!windAt(sea.wind, next, voyage.timeMs + stepMs)) {
      return { voyage, wind, sogKn: 0, stoppedBy: "forecast" };
    }
    if (isAshore(sea.land, next)) {
      return { voyage: { ...voyage, timeMs: untilMs }, wind, sogKn: 0, stoppedBy: "land" };
    }
    if (leftMs <= 0) return { voyage, wind, sogKn, stoppedBy: null };
    Object.assign(voyage, next, { timeMs: voyage.timeMs + stepMs });
  }
}
