import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { directionOf } from "@/geo/position";
import { type Job, stage } from "@/jobs/job";
import { bboxOfLattice, cornersOf } from "@/weather/cut/lattice";
import type { CutPlan, CutStep } from "@/weather/cut/plan";
import { type CutProduct, PRODUCTS } from "@/weather/cut/products";
import { type Row, rowReader } from "@/weather/cut/rows";
import type { CutSource } from "@/weather/cut/source";
import type { FieldToWrite } from "@/weather/grib/writer";
import type { NamedQuantity } from "@/weather/quantities";

/**
 * Hands over the plan's fields one at a time, in order of time. Packing them, and counting their
 * bytes against a budget, is left to `take`. A field with no value at any point is left out.
 */
export function* cutFields(
  source: CutSource,
  { quantities, steps }: CutPlan,
  take: (field: FieldToWrite) => Job<void>,
): Job<void> {
  for (const [at, step] of steps.entries()) {
    for (const quantity of quantities) {
      const done = at / steps.length;
      const fields = yield* stage(done, done, fieldsAt(source, quantity, step));
      for (const field of fields) yield* take(field);
    }
  }
}

/** Areas are widened to blocks of this many of the source's cells, so that like cuts share parts. */
const BLOCK_CELLS = 16;

function inBlocks(area: Bbox, blockDeg: number): Bbox {
  const down = (deg: number) => Math.floor(deg / blockDeg) * blockDeg;
  const up = (deg: number) => Math.ceil(deg / blockDeg) * blockDeg;
  const [south, west, north] = area;
  const widthDeg = up(west + bboxWidthDeg(area)) - down(west);
  return bboxFromSpan(Math.max(-90, down(south)), down(west), Math.min(90, up(north)), widthDeg);
}

function* fieldsAt(source: CutSource, quantity: NamedQuantity, step: CutStep) {
  const { forecast, origin, model } = source;
  const { lattice, timeMs, mask } = step;
  const meanFromMs = quantity === "precipitation" ? step.sinceMs : undefined;
  if (meanFromMs !== undefined && meanFromMs < origin.runTimeMs) return [];
  const area = inBlocks(bboxOfLattice(lattice), BLOCK_CELLS * model.resolutions[0]);
  const sampler = yield* forecast.sampler(quantity, meanFromMs ?? timeMs, timeMs, area);
  const moments =
    meanFromMs === undefined
      ? [{ timeMs, share: 1 }]
      : middles(meanFromMs, timeMs, forecast.validTimes(quantity));

  const products = PRODUCTS[quantity];
  const planes = products.map(() => new Float32Array(lattice.rows * lattice.columns));
  for (const moment of moments) {
    const readRow = rowReader(sampler, lattice, moment.timeMs);
    for (let at = 0; at < lattice.rows; at++) {
      const [from, to] = [at * lattice.columns, (at + 1) * lattice.columns];
      const row = readRow(at, mask?.subarray(from, to));
      for (let part = 0; part < products.length; part++) {
        addRow(row, products[part], moment.share, planes[part].subarray(from, to));
      }
      yield;
    }
  }
  if (planes[0].every(Number.isNaN)) return [];
  const common = { ...origin, validTimeMs: timeMs, meanFromMs, grid: cornersOf(lattice) };
  return products.map(({ code, levelType, level, precision }, part): FieldToWrite => {
    return { ...common, code, levelType, level, precision, values: planes[part] };
  });
}

interface Moment {
  timeMs: number;
  share: number;
}

/**
 * Between the source's times a rate is level or a straight line, so the middle of each stretch gives
 * its exact mean, and a shower between two steps of the cut is not lost.
 */
function middles(fromMs: number, toMs: number, sourceTimesMs: number[]): Moment[] {
  const edges = [fromMs, ...sourceTimesMs.filter((each) => each > fromMs && each < toMs), toMs];
  return edges.slice(1).map((endMs, at) => ({
    timeMs: (edges[at] + endMs) / 2,
    share: (endMs - edges[at]) / (toMs - fromMs),
  }));
}

function addRow({ xs, ys }: Row, product: CutProduct, share: number, out: Float32Array): void {
  const { takes, perUnit = 1, offset = 0 } = product;
  const values = takes === "y" ? ys : xs;
  const isDirection = takes === "direction";
  for (let at = 0; at < out.length; at++) {
    const value = isDirection ? directionOf(-xs[at], -ys[at]) : values[at];
    out[at] += share * (value / perUnit + offset);
  }
}
