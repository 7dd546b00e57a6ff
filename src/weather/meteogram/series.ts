import { bboxContains } from "@/geo/bbox";
import { directionOf, type GeoPoint } from "@/geo/position";
import { type Job, stage } from "@/jobs/job";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import type { Forecast, Origin } from "@/weather/forecast";
import { isVector } from "@/weather/layers/choice";
import { areaAround } from "@/weather/point";
import type { Quantity } from "@/weather/quantities";

/** Steps unpacked at once, which bounds the memory on a grid that cannot be cropped. */
const STEPS_AT_ONCE = 6;
/** Over this, the time between two steps is sampled once: enough to find that it is a gap. */
const LONGEST_FILLED_MS = 3 * DAY_MS;

interface Track {
  /** In the quantity's inner unit. NaN where there is no data. */
  values: number[];
  /** The bearing that the air or water goes to. Only for vectors. */
  towardsDeg?: number[];
  /** The file that gave each value. */
  fileIds: (string | undefined)[];
}

/** The weather at one place through time. */
export interface PointSeries {
  /** Every step and every whole hour between steps. */
  times: number[];
  /** The files' own steps. */
  steps: Set<number>;
  /** Only the quantities that have a value here. */
  tracks: Partial<Record<Quantity, Track>>;
  origins: Origin[];
}

/** Give `times` to read a second forecast at the times of a first. */
export function* readSeries(
  forecast: Forecast,
  at: GeoPoint,
  quantities: readonly Quantity[],
  times?: number[],
): Job<PointSeries> {
  const isInside = forecast.bbox !== undefined && bboxContains(forecast.bbox, at);
  const present = isInside ? quantities.filter((each) => forecast.timeRange(each)) : [];
  const steps = new Set(present.flatMap((each) => forecast.validTimes(each)));
  // An interval starts before its step.
  const starts = present.flatMap((each) => forecast.timeRange(each)?.fromMs ?? []);
  const series: PointSeries = {
    times: times ?? withHours([...new Set([...steps, ...starts])].sort((a, b) => a - b)),
    steps,
    tracks: {},
    origins: [],
  };
  for (const [i, quantity] of present.entries()) {
    const job = readTrack(forecast, at, quantity, series);
    const track = yield* stage(i / present.length, (i + 1) / present.length, job);
    if (track.values.some(Number.isFinite)) series.tracks[quantity] = track;
  }
  return times ? series : trimmed(series);
}

function withHours(steps: number[]): number[] {
  return steps.flatMap((step, i) => {
    const next = steps[i + 1] ?? step;
    if (next - step > LONGEST_FILLED_MS) return [step, (step + next) / 2];
    const times = [step];
    for (let hour = Math.floor(step / HOUR_MS) + 1; hour * HOUR_MS < next; hour++) {
      times.push(hour * HOUR_MS);
    }
    return times;
  });
}

function* readTrack(
  forecast: Forecast,
  { lat, lon }: GeoPoint,
  quantity: Quantity,
  { times, origins }: PointSeries,
): Job<Track> {
  const area = areaAround({ lat, lon });
  const steps = new Set(forecast.validTimes(quantity));
  const hasDirection = isVector(quantity);
  const track: Track = { values: [], fileIds: [], towardsDeg: hasDirection ? [] : undefined };
  const out = new Float64Array(2);
  for (let from = 0, to = 0; from < times.length; from = to) {
    for (let held = 0; to < times.length && held < STEPS_AT_ONCE; to++) {
      if (steps.has(times[to])) held++;
    }
    const job = forecast.sampler(quantity, times[from], times[to - 1], area);
    const sampler = yield* stage(from / times.length, to / times.length, job);
    for (const timeMs of times.slice(from, to)) {
      const origin = sampler.trace(lat, lon, timeMs, out);
      const value = !origin ? NaN : hasDirection ? Math.hypot(out[0], out[1]) : out[0];
      track.values.push(value);
      track.fileIds.push(origin?.id);
      track.towardsDeg?.push(value > 0 ? directionOf(out[0], out[1]) : NaN);
      const isSame = (known: Origin) =>
        known.id === origin?.id && known.runTimeMs === origin.runTimeMs;
      if (origin && !origins.some(isSame)) origins.push(origin);
    }
  }
  return track;
}

/** Drops the empty ends that files of other places leave. */
function trimmed(series: PointSeries): PointSeries {
  const tracks = Object.values(series.tracks).flatMap((track) => track ?? []);
  const known = series.times.map((_, i) => tracks.some(({ values }) => Number.isFinite(values[i])));
  const cut = <T>(all: T[]) => all.slice(known.indexOf(true), known.lastIndexOf(true) + 1);
  for (const track of tracks) {
    track.values = cut(track.values);
    track.fileIds = cut(track.fileIds);
    track.towardsDeg &&= cut(track.towardsDeg);
  }
  return { ...series, times: cut(series.times) };
}
