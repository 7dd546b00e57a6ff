import { type ForecastModel, MAX_FORECAST_BYTES } from "@/api/forecasts";
import type { Job } from "@/jobs/job";
import { latticeOver } from "@/weather/cut/lattice";
import { MAX_POINTS, plannedBytes } from "@/weather/cut/plan";
import { PRODUCTS } from "@/weather/cut/products";
import { ladderOf } from "@/weather/greatCircle/budget";
import { choiceOf } from "@/weather/greatCircle/choice";
import { stretchAt } from "@/weather/greatCircle/corridor";
import { type Part, type Passage, passageOf, planParts } from "@/weather/greatCircle/plan";
import {
  type CorridorChoice,
  CorridorError,
  type CorridorRequest,
} from "@/weather/greatCircle/request";
import type { WindowStep } from "@/weather/greatCircle/steps";
import { maskOf, type Window, windowOf } from "@/weather/greatCircle/window";

/** What gzip leaves of the first message's sections, and of each later one's. */
const FILE_BYTES = 260;
const POINT_BYTES = 8;
const MESSAGE_BYTES = 26;

/** A grid with more points than this is counted on a coarser one. */
const COUNTED_POINTS = 4000;

export interface CorridorEstimate {
  bytes: number;
  /** An area download round the whole corridor, at the same resolution and step. */
  boxBytes: number;
  /** With a budget, the cut may settle a little finer or coarser. */
  chosen: CorridorChoice;
}

/** Needs only the models' descriptions, so it costs no airtime. Throws `CorridorError`. */
export function* estimateCorridor(
  request: CorridorRequest,
  models: readonly ForecastModel[],
): Job<CorridorEstimate> {
  const passage = passageOf(request, models);
  const ladder = request.maxBytes === undefined ? [passage.asked] : ladderOf(passage);
  for (let rung = 0; ; rung++) {
    const { coarseness } = ladder[rung];
    const parts = planParts(passage, ladder[rung]);
    const mostBytes = rung < ladder.length - 1 ? request.maxBytes : undefined;
    const bytes = yield* likelyBytes(passage, parts, coarseness, mostBytes);
    if (mostBytes !== undefined && bytes > mostBytes) continue;
    checkParts(passage, parts, bytes);
    return {
      bytes,
      boxBytes: boxBytesOf(passage, parts),
      chosen: choiceOf(passage, parts, coarseness),
    };
  }
}

export function checkParts({ models }: Passage, parts: Part[], bytes: number): void {
  if (parts.length === 0) {
    const names = models.map(({ name }) => name).join(" and ");
    throw new CorridorError("corridor", `The corridor is outside the area of ${names}.`);
  }
  if (bytes > MAX_FORECAST_BYTES) {
    throw new CorridorError(
      "resolution",
      "This file would be too large to make. Choose a coarser resolution or a smaller corridor.",
    );
  }
}

/** Infinite where a grid is too large to be cut, or as soon as the count passes `mostBytes`. */
export function* likelyBytes(
  { request }: Passage,
  parts: Part[],
  coarseness: number,
  mostBytes = Infinity,
): Job<number> {
  let bytes = FILE_BYTES + POINT_BYTES * request.corridor.via.length;
  for (const { steps, quantities, resolution } of parts) {
    const fields = quantities.flatMap((quantity) => PRODUCTS[quantity]).length;
    // Neighbours differ more on a coarser grid, and it is their differences that are packed.
    const bits = Math.max(1.2, 3.85 + 0.7 * Math.log2(resolution / coarseness));
    const counts = new Map<Window, number>();
    for (const step of steps) {
      yield;
      const { rows, columns } = step.lattice;
      if (rows * columns > MAX_POINTS || bytes > mostBytes) return Infinity;
      const known = counts.get(step.window);
      const points = known ?? keptPoints(step);
      counts.set(step.window, points);
      // Gzip makes next to nothing of a bitmap that it has seen.
      bytes += fields * (MESSAGE_BYTES + (points * bits) / 8) + (known ? 0 : 2.5 * rows);
    }
  }
  return Math.ceil(bytes);
}

function keptPoints({ window, lattice }: WindowStep): number {
  const { spacingDeg, firstRow, firstColumn, rows, columns } = lattice;
  const by = Math.ceil(Math.sqrt((rows * columns) / COUNTED_POINTS));
  const mask = maskOf(window, {
    spacingDeg: spacingDeg * by,
    firstRow: Math.round(firstRow / by),
    firstColumn: Math.round(firstColumn / by),
    rows: Math.ceil(rows / by),
    columns: Math.ceil(columns / by),
  });
  let kept = 0;
  for (let at = 0; at < mask.length; at++) kept += mask[at];
  return kept * by * by;
}

function boxBytesOf({ request: { corridor } }: Passage, parts: Part[]): number {
  let bytes = 0;
  for (const { role, model, quantities, resolution, steps } of parts) {
    const { bbox } = windowOf(corridor, stretchAt(corridor), resolution);
    const lattice = role !== "outer" && latticeOver(bbox, model.bbox, resolution);
    if (lattice)
      bytes += plannedBytes({ quantities, steps: steps.map((step) => ({ ...step, lattice })) });
  }
  return bytes;
}
