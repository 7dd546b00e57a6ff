import { type Bbox, bboxFromSpan } from "@/geo/bbox";
import { directionOf, type GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { Forecast, Origin } from "@/weather/forecast";
import { QUANTITIES, type Quantity } from "@/weather/quantities";

const AREA_DEG = 0.01;

/** The weather at one place and time. Null means no data. */
export interface PointReading {
  /** The direction is where the wind comes from. */
  wind: { speedKn: number; directionDeg: number } | null;
  /** The set is where the water goes. */
  current: { speedKn: number; setDeg: number } | null;
  gustKn: number | null;
  pressureHpa: number | null;
  waveHeightM: number | null;
  /** Where the waves come from, as is the swell's direction. */
  waveDirectionDeg: number | null;
  wavePeriodS: number | null;
  swellHeightM: number | null;
  swellDirectionDeg: number | null;
  swellPeriodS: number | null;
  rainMmH: number | null;
  cloudPercent: number | null;
  temperatureC: number | null;
  seaTemperatureC: number | null;
  capeJKg: number | null;
  /** The file that answered, for each quantity that has a value. */
  origins: Partial<Record<Quantity, Origin>>;
}

/** What a sampler needs to hold to read one place. */
export function areaAround({ lat, lon }: GeoPoint): Bbox {
  return bboxFromSpan(lat - AREA_DEG, lon - AREA_DEG, lat + AREA_DEG, 2 * AREA_DEG);
}

export function* readPoint(forecast: Forecast, at: GeoPoint, timeMs: number): Job<PointReading> {
  const values: Partial<Record<Quantity, Float64Array>> = {};
  const origins: PointReading["origins"] = {};
  for (const quantity of QUANTITIES) {
    const sampler = yield* forecast.sampler(quantity, timeMs, timeMs, areaAround(at));
    const out = new Float64Array(2);
    const origin = sampler.trace(at.lat, at.lon, timeMs, out);
    if (!origin) continue;
    values[quantity] = out;
    origins[quantity] = origin;
  }
  const { wind, current, waveDirection, swellDirection } = values;
  const speedOf = (vector: Float64Array) => Math.hypot(vector[0], vector[1]);
  const sourceOf = (vector: Float64Array) => directionOf(-vector[0], -vector[1]);
  return {
    wind: wind ? { speedKn: speedOf(wind), directionDeg: sourceOf(wind) } : null,
    current: current
      ? { speedKn: speedOf(current), setDeg: directionOf(current[0], current[1]) }
      : null,
    gustKn: values.gust?.[0] ?? null,
    pressureHpa: values.pressure?.[0] ?? null,
    waveHeightM: values.waves?.[0] ?? null,
    waveDirectionDeg: waveDirection ? sourceOf(waveDirection) : null,
    wavePeriodS: values.wavePeriod?.[0] ?? null,
    swellHeightM: values.swell?.[0] ?? null,
    swellDirectionDeg: swellDirection ? sourceOf(swellDirection) : null,
    swellPeriodS: values.swellPeriod?.[0] ?? null,
    rainMmH: values.precipitation?.[0] ?? null,
    cloudPercent: values.cloud?.[0] ?? null,
    temperatureC: values.temperature?.[0] ?? null,
    seaTemperatureC: values.seaTemperature?.[0] ?? null,
    capeJKg: values.cape?.[0] ?? null,
    origins,
  };
}

/** The file that answers at the first of these places that has a value. */
export function* firstOrigin(
  forecast: Forecast,
  quantity: Quantity,
  places: readonly GeoPoint[],
  timeMs: number,
): Job<Origin | null> {
  for (const at of places) {
    const sampler = yield* forecast.sampler(quantity, timeMs, timeMs, areaAround(at));
    const origin = sampler.trace(at.lat, at.lon, timeMs, new Float64Array(2));
    if (origin) return origin;
  }
  // With one file there is no doubt, even when they are on land or outside it.
  return forecast.onlyOrigin(quantity) ?? null;
}
