import { bboxFromSpan, bboxOfTrack, bboxWidthDeg } from "@/geo/bbox";
import { directionOf, type GeoPoint } from "@/geo/position";
import { type Job, stage } from "@/jobs/job";
import { HOUR_MS } from "@/units/measures";
import type { Forecast } from "@/weather/forecast";
import { type Corridor, corridorLengthM, pointAlong } from "@/weather/greatCircle/corridor";

export const PASSAGE_QUANTITIES = ["wind", "gust", "waves", "pressure"] as const;
export type PassageQuantity = (typeof PASSAGE_QUANTITIES)[number];

const PLACES = 97;
const MOST_TIMES = 130;
const STEP_HOURS = [1, 3, 6, 12];
/** Times unpacked at once, which bounds the memory. */
const TIMES_AT_ONCE = 16;
const AREA_MARGIN_DEG = 0.01;

/** The weather along a corridor's track through time. */
export interface PassageProfile {
  /** Every step of the file, and even hours between. */
  times: number[];
  /** Evenly spaced, from the start to the destination. */
  distancesM: number[];
  places: GeoPoint[];
  /** By time, then by place, in the quantity's inner unit. NaN is no data. */
  values: Partial<Record<PassageQuantity, Float32Array[]>>;
  /** Where the wind comes from, laid out as `values`. */
  windFromDeg: Float32Array[];
}

export function* readPassage(forecast: Forecast, corridor: Corridor): Job<PassageProfile> {
  const present = PASSAGE_QUANTITIES.filter((each) => forecast.timeRange(each));
  const lengthM = corridorLengthM(corridor);
  const distancesM = Array.from({ length: PLACES }, (_, i) => (lengthM * i) / (PLACES - 1));
  const profile: PassageProfile = {
    times: timesAmong(present.flatMap((each) => forecast.validTimes(each))),
    distancesM,
    places: distancesM.map((alongM) => pointAlong(corridor, alongM)),
    values: {},
    windFromDeg: [],
  };
  for (const [i, quantity] of present.entries()) {
    const job = readQuantity(forecast, quantity, profile);
    const values = yield* stage(i / present.length, (i + 1) / present.length, job);
    if (values.some((column) => column.some(Number.isFinite))) profile.values[quantity] = values;
  }
  return profile;
}

function timesAmong(steps: number[]): number[] {
  const [first, last] = [Math.min(...steps), Math.max(...steps)];
  const hours = STEP_HOURS.find((each) => (last - first) / (each * HOUR_MS) <= MOST_TIMES);
  const times = new Set(steps);
  if (hours) for (let time = first; time < last; time += hours * HOUR_MS) times.add(time);
  return [...times].sort((a, b) => a - b);
}

function* readQuantity(
  forecast: Forecast,
  quantity: PassageQuantity,
  { times, places, windFromDeg }: PassageProfile,
): Job<Float32Array[]> {
  const box = bboxOfTrack(places);
  const area = bboxFromSpan(
    box[0] - AREA_MARGIN_DEG,
    box[1] - AREA_MARGIN_DEG,
    box[2] + AREA_MARGIN_DEG,
    bboxWidthDeg(box) + 2 * AREA_MARGIN_DEG,
  );
  const out = new Float64Array(2);
  const columns: Float32Array[] = [];
  for (let from = 0; from < times.length; from += TIMES_AT_ONCE) {
    const batch = times.slice(from, from + TIMES_AT_ONCE);
    const job = forecast.sampler(quantity, batch[0], batch[batch.length - 1], area);
    const sampler = yield* stage(from / times.length, (from + batch.length) / times.length, job);
    for (const timeMs of batch) {
      const values = new Float32Array(places.length).fill(NaN);
      const bearings = values.slice();
      places.forEach(({ lat, lon }, i) => {
        if (!sampler.read(lat, lon, timeMs, out)) return;
        values[i] = quantity === "wind" ? Math.hypot(out[0], out[1]) : out[0];
        if (quantity === "wind" && values[i] > 0) bearings[i] = directionOf(-out[0], -out[1]);
      });
      columns.push(values);
      if (quantity === "wind") windFromDeg.push(bearings);
    }
  }
  return columns;
}
