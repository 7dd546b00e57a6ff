import { type Bbox, bboxesMeet, bboxUnion } from "@/geo/bbox";
import { type Job, stage } from "@/jobs/job";
import { HOUR_MS } from "@/units/measures";
import type { GribIndex } from "@/weather/grib/field";
import type { Grid } from "@/weather/grib/grids/grid";
import { type Series, seriesOf } from "@/weather/grib/series";
import {
  gribBbox,
  isSampleGrib,
  membersOf,
  otherFieldsOf,
  sortedTimes,
} from "@/weather/grib/summary";
import { type EnsembleChoice, QUANTITIES, type Quantity } from "@/weather/quantities";
import type { Sampler } from "@/weather/sampler";
import { type SeriesSampler, seriesSampler } from "@/weather/sampling/seriesSampler";
import { type Span, spansByRun, spansWithin } from "@/weather/sampling/spans";

/** A finer run may be this much older than the newest and still win. */
export const RIVAL_RUN_MS = 12 * HOUR_MS;

/** Spacings that differ only by the rounding of corners count as equal. */
const FINER = 0.99;

export interface ForecastFile {
  id: string;
  name: string;
  index: GribIndex;
  /** The mean, unless given. */
  ensembleChoice?: EnsembleChoice;
}

/** A file with several members, and what can be read of it. */
export interface Ensemble {
  fileId: string;
  name: string;
  /** The mean, then the members by number. */
  choices: EnsembleChoice[];
  chosen: EnsembleChoice;
}

/** Which file, and which run of it, gave a value. */
export interface Origin {
  id: string;
  name: string;
  runTimeMs: number;
}

export interface ForecastSampler extends Sampler {
  /** As `read`, but says where the value came from. */
  trace(lat: number, lon: number, timeMs: number, out: Float64Array): Origin | undefined;
  /** Absent where several series answer. */
  stepAt?: SeriesSampler["stepAt"];
}

interface Candidate {
  origin: Origin;
  series: Series;
  spans: Span[];
}

/**
 * Several files read as one. At each place and time it takes the newest run that has a value and,
 * among runs within 12 hours of that, the finest. To pin a file, make a forecast of it alone.
 */
export class Forecast {
  /** The files in use. A sample is left out whenever there is a real file. */
  readonly files: readonly ForecastFile[];
  readonly isSample: boolean;
  /** Absent when there are no files. */
  readonly bbox: Bbox | undefined;
  private readonly candidates = new Map<Quantity, Candidate[]>();

  constructor(files: readonly ForecastFile[]) {
    const real = files.filter((file) => !isSampleGrib(file.index));
    this.isSample = real.length === 0 && files.length > 0;
    this.files = this.isSample ? files : real;
    const boxes = this.files.map((file) => gribBbox(file.index));
    this.bbox = boxes.length > 0 ? boxes.reduce((a, b) => bboxUnion(a, b)) : undefined;
  }

  /** All that is present: named quantities in their order, then the other fields. */
  quantities(): Quantity[] {
    const others = new Set(this.files.flatMap(({ index }) => otherFieldsOf(index)));
    return [...QUANTITIES, ...others].filter((each) => this.candidatesFor(each).length > 0);
  }

  /** Does in slices the work that the first `quantities` of these files would do at once. */
  *sortFields(): Job<void> {
    for (const quantity of QUANTITIES) {
      this.candidatesFor(quantity);
      yield;
    }
    this.quantities();
    yield;
  }

  /** One entry for each file that offers a choice. */
  members(): Ensemble[] {
    return this.files.flatMap(({ id, name, index, ensembleChoice = "mean" }) => {
      const choices: EnsembleChoice[] = ["mean", ...membersOf(index)];
      return choices.length > 1 ? { fileId: id, name, choices, chosen: ensembleChoice } : [];
    });
  }

  /** The first and last time with a value, if any file has the quantity. There may be gaps. */
  timeRange(quantity: Quantity): { fromMs: number; toMs: number } | undefined {
    const all = this.candidatesFor(quantity);
    if (all.length === 0) return undefined;
    return {
      fromMs: Math.min(...all.map(({ spans }) => spans[0].fromMs)),
      toMs: Math.max(...all.map(({ spans }) => spans[spans.length - 1].toMs)),
    };
  }

  /** The file and run of a quantity, if only one file has it. */
  onlyOrigin(quantity: Quantity): Origin | undefined {
    const origins = this.candidatesFor(quantity).map(({ origin }) => origin);
    return origins.every(({ id }) => id === origins[0].id) ? origins[0] : undefined;
  }

  /** The grids that hold a quantity at a time. */
  gridsAt(quantity: Quantity, timeMs: number): Grid[] {
    const grids = this.candidatesFor(quantity).flatMap(({ series, spans }) =>
      spansWithin(series, spans, timeMs, timeMs).map(({ after }) => after.x.grid),
    );
    return Array.from(new Set(grids));
  }

  validTimes(quantity: Quantity): number[] {
    const steps = this.candidatesFor(quantity).flatMap(({ series }) => series.steps);
    return sortedTimes(steps.map((step) => step.timeMs));
  }

  /**
   * Unpacks what is needed to read from `fromMs` to `toMs`. Give `area` with a long range: only
   * that part of each field is then held, and reads outside it may find nothing.
   */
  sampler(quantity: Quantity, fromMs: number, toMs: number, area?: Bbox): Job<ForecastSampler> {
    return this.samplerOver(quantity, fromMs, toMs, area, area);
  }

  /** For one time, from the files that reach into a view. Their fields stay whole, for the next view. */
  viewSampler(quantity: Quantity, timeMs: number, view: Bbox): Job<ForecastSampler> {
    return this.samplerOver(quantity, timeMs, timeMs, view);
  }

  private *samplerOver(
    quantity: Quantity,
    fromMs: number,
    toMs: number,
    area?: Bbox,
    kept?: Bbox,
  ): Job<ForecastSampler> {
    const needed = this.candidatesFor(quantity).flatMap(({ origin, series, spans: all }) => {
      const spans = spansWithin(series, all, fromMs, toMs);
      const isNeeded = spans.some(
        ({ before, after }) =>
          !area || bboxesMeet(area, before.x.grid.bbox) || bboxesMeet(area, after.x.grid.bbox),
      );
      return isNeeded ? { origin, series, spans } : [];
    });
    const samplers: SeriesSampler[] = [];
    for (const { series, spans } of needed) {
      const from = samplers.length / needed.length;
      samplers.push(
        yield* stage(from, from + 1 / needed.length, seriesSampler(series, spans, kept)),
      );
    }
    return bestOf(
      samplers,
      needed.map(({ origin }) => origin),
    );
  }

  /** Newest run first. */
  private candidatesFor(quantity: Quantity): Candidate[] {
    let found = this.candidates.get(quantity);
    if (!found) {
      found = this.files
        .flatMap(({ id, name, index, ensembleChoice }) =>
          seriesOf(index, quantity, ensembleChoice).flatMap((series) =>
            Array.from(spansByRun(series), ([runTimeMs, spans]) => ({
              origin: { id, name, runTimeMs },
              series,
              spans,
            })),
          ),
        )
        .sort((a, b) => b.origin.runTimeMs - a.origin.runTimeMs);
      this.candidates.set(quantity, found);
    }
    return found;
  }
}

function bestOf(samplers: SeriesSampler[], origins: Origin[]): ForecastSampler {
  const count = samplers.length;
  const rival = new Float64Array(2);

  function trace(lat: number, lon: number, timeMs: number, out: Float64Array): Origin | undefined {
    let best = 0;
    while (best < count && !samplers[best].read(lat, lon, timeMs, out)) best++;
    if (best === count) return undefined;
    const oldestMs = origins[best].runTimeMs - RIVAL_RUN_MS;
    for (let next = best + 1; next < count && origins[next].runTimeMs >= oldestMs; next++) {
      const isFiner =
        samplers[next].spacingDegAt(timeMs) < samplers[best].spacingDegAt(timeMs) * FINER;
      if (isFiner && samplers[next].read(lat, lon, timeMs, rival)) {
        best = next;
        out[0] = rival[0];
        out[1] = rival[1];
      }
    }
    return origins[best];
  }

  const readBest: Sampler["read"] = (lat, lon, timeMs, out) =>
    trace(lat, lon, timeMs, out) !== undefined;
  if (count !== 1) return { read: readBest, trace };
  return { read: samplers[0].read, trace, stepAt: samplers[0].stepAt };
}
