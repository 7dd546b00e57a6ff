import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { type Job, stage } from "@/jobs/job";
import { bboxOfLattice, cornersOf, degreesAt } from "@/weather/cut/lattice";
import type { CutPlan, CutStep } from "@/weather/cut/plan";
import { type CutProduct, PRODUCTS } from "@/weather/cut/products";
import type { CutSource } from "@/weather/cut/source";
import type { FieldToWrite } from "@/weather/grib/writer";
import type { NamedQuantity } from "@/weather/quantities";
import type { Sampler } from "@/weather/sampler";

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
  const { lattice, timeMs } = step;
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
    for (let row = 0; row < lattice.rows; row++) {
      addRow(sampler, step, row, moment, products, planes);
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

const reading = new Float64Array(2);

function addRow(
  sampler: Sampler,
  { lattice, mask }: CutStep,
  row: number,
  { timeMs, share }: Moment,
  products: readonly CutProduct[],
  planes: Float32Array[],
): void {
  const { columns, firstColumn } = lattice;
  const lat = degreesAt(lattice, lattice.firstRow + row);
  for (let column = 0, at = row * columns; column < columns; column++, at++) {
    const lon = degreesAt(lattice, firstColumn + column);
    const isPresent = mask?.[at] !== 0 && sampler.read(lat, lon, timeMs, reading);
    for (let part = 0; part < products.length; part++) {
      planes[part][at] += isPresent ? share * products[part].toGrib(reading[0], reading[1]) : NaN;
    }
  }
}
