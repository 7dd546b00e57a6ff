import { InputError } from "@/bytes/errors";
import { MB } from "@/bytes/sizes";
import type { Bbox } from "@/geo/bbox";
import type { Job } from "@/jobs/job";
import type { UsableField } from "@/weather/grib/field";
import type { Grid } from "@/weather/grib/grids/grid";
import type { Series, Step } from "@/weather/grib/series";
import type { Sampler } from "@/weather/sampler";
import { type Plane, type Reader, readerOf } from "@/weather/sampling/interpolate";
import { areOwnTotals, isRunningTotal, meanReader } from "@/weather/sampling/intervals";
import { type Parts, planesOf } from "@/weather/sampling/planes";
import { finished } from "@/weather/sampling/results";
import type { Span } from "@/weather/sampling/spans";

/** A sampler keeps its fields alive outside the cache, so it has a bound of its own. */
const MAX_HELD_MB = 256;

export interface SeriesSampler extends Sampler {
  /** The grid's spacing at a time, or Infinity where the series has nothing. */
  spacingDegAt(timeMs: number): number;
  /** The values at one of the series' own times, if a read at a point of their grid only scales them. */
  stepAt(timeMs: number): StepValues | undefined;
}

/** On a grid whose rows are parallels. A scalar has its values as both `x` and `y`. */
export interface StepValues {
  grid: Grid;
  x: Float32Array;
  y: Float32Array;
  scale: number;
  offset: number;
}

/** Unpacks the fields that the spans need, keeping only `area` of each where it is given. */
export function* seriesSampler(series: Series, spans: Span[], area?: Bbox): Job<SeriesSampler> {
  if (yield* isRunningTotal(series)) {
    const earlier = new Map(series.steps.map((step, at) => [step, series.steps[at - 1] ?? step]));
    spans = spans.map((span) => ({ ...span, before: earlier.get(span.after) as Step }));
  }
  const areOwn = yield* areOwnTotals(series);
  const steps = Array.from(new Set(spans.flatMap((span) => [span.before, span.after])));
  const parts = partsOf(
    steps.flatMap((step) => fieldsOf(series, step)),
    area,
  );
  const planes = new Map<Step, Plane[]>();
  for (const step of steps) {
    planes.set(step, yield* planesOf(series, step, parts));
    yield planes.size / steps.length;
  }
  const readers = spans.map((span) => {
    const at = (step: Step) => planes.get(step) as Plane[];
    const reader = readerOf(at(span.before), at(span.after), series.recipe.scale);
    return series.isOverIntervals
      ? meanReader(series, span, reader, areOwn)
      : finished(reader, series.recipe);
  });
  return { ...overTime(spans, readers), stepAt: (timeMs) => stepValues(series, planes, timeMs) };
}

function stepValues(series: Series, planes: Map<Step, Plane[]>, timeMs: number) {
  const { scale, offset = 0, result } = series.recipe;
  const held = Array.from(planes).find(([step]) => step.timeMs === timeMs);
  if (!held || series.isOverIntervals || result) return undefined;
  const [{ grid, values }, second = held[1][0]] = held[1];
  if (second.grid !== grid || grid.surround || grid.yAxisBearing) return undefined;
  return { grid, x: values, y: second.values, scale, offset };
}

/** A field for each plane that will be held. A direction alone makes two. */
function fieldsOf({ recipe }: Series, { x, y }: Step): UsableField[] {
  return y || recipe.bearing ? [x, y ?? x] : [x];
}

function partsOf(fields: UsableField[], area: Bbox | undefined): Parts {
  const parts: Parts = new Map();
  let bytes = 0;
  for (const { grid } of fields) {
    const part = parts.get(grid) ?? (area && grid.crop?.(area)) ?? { grid, cut: (all) => all };
    parts.set(grid, part);
    bytes += part.grid.columns * part.grid.rows * Float32Array.BYTES_PER_ELEMENT;
  }
  if (bytes > MAX_HELD_MB * MB) {
    throw new InputError(
      `This needs over ${MAX_HELD_MB} MB of forecast at once. Use a smaller area or fewer days.`,
    );
  }
  return parts;
}

/** Reads come in long runs at one time, so the span of the last time is kept. */
function overTime(spans: Span[], readers: Reader[]): Omit<SeriesSampler, "stepAt"> {
  const nothing: Reader = () => false;
  // In an array, since a captured variable that holds a fraction is boxed on each write.
  const cursor = new Float64Array([NaN, 0, Infinity]);
  let reader = nothing;

  function seek(timeMs: number): void {
    let low = 0;
    for (let high = spans.length - 1; low < high;) {
      const middle = (low + high) >> 1;
      if (spans[middle].toMs < timeMs) low = middle + 1;
      else high = middle;
    }
    const { fromMs, toMs, after } = spans[low];
    const isCovered = timeMs >= fromMs && timeMs <= toMs;
    reader = isCovered ? readers[low] : nothing;
    cursor[0] = timeMs;
    cursor[1] = toMs > fromMs ? (timeMs - fromMs) / (toMs - fromMs) : 0;
    cursor[2] = isCovered ? after.x.grid.spacingDeg : Infinity;
  }

  return {
    read(lat, lon, timeMs, out) {
      if (timeMs !== cursor[0]) seek(timeMs);
      return reader(lat, lon, cursor[1], out);
    },
    spacingDegAt(timeMs) {
      if (timeMs !== cursor[0]) seek(timeMs);
      return cursor[2];
    },
  };
}
