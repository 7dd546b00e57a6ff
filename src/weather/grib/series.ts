import { bboxesMeet } from "@/geo/bbox";
import { type GribField, type GribIndex, isUsable, type UsableField } from "@/weather/grib/field";
import type { Grid } from "@/weather/grib/grids/grid";
import { levelOf, parameterOf, type Recipe, RECIPES } from "@/weather/grib/parameters";
import { isFieldQuantity, type Quantity } from "@/weather/quantities";

/** The fields of one valid time: a scalar in `x`, or a vector in `x` and `y`. */
export interface Step {
  timeMs: number;
  x: UsableField;
  y?: UsableField;
}

/** One quantity over one area of a file, in time order. The grid may change along it. */
export interface Series {
  index: GribIndex;
  recipe: Recipe;
  runTimeMs: number;
  /** Whether each step is a mean or total over an interval, and not a moment. */
  isOverIntervals: boolean;
  steps: Step[];
}

/** Product templates that hold the quantity itself, and no probability, percentile or error. */
const VALUE_TEMPLATES = new Set([0, 1, 2, 8, 11, 12, 15, 60, 61]);

const catalogues = new WeakMap<GribIndex, Map<string, UsableField[]>>();

/** A file's series of a quantity: one for each area, from the recipe with the most steps. */
export function seriesOf(index: GribIndex, quantity: Quantity): Series[] {
  const catalogue = catalogueOf(index);
  let best: Series[] = [];
  for (const recipe of (!isFieldQuantity(quantity) && RECIPES[quantity]) || []) {
    for (const isOverIntervals of recipe.meanWithin ? [false, true] : [false]) {
      const fits = (field: GribField) =>
        !recipe.meanWithin || isOverIntervals === coversInterval(field, recipe);
      const level = recipe.levels.find((each) =>
        recipe.parts.every((part) => catalogue.has(`${part} ${each}`)),
      );
      if (!level || (recipe.isAmount && !isOverIntervals)) continue;
      const [xs, ys] = recipe.parts.map((part) => catalogue.get(`${part} ${level}`)?.filter(fits));
      const found = byArea(pairUp(xs ?? [], ys)).map((steps) => {
        const runTimeMs = steps.reduce((most, { x }) => Math.max(most, x.runTimeMs), -Infinity);
        return { index, recipe, runTimeMs, isOverIntervals, steps };
      });
      if (stepCount(found) > stepCount(best)) best = found;
    }
  }
  return best;
}

/** Where a field's interval starts. A total that states none runs from the start of the run. */
export function intervalStartMs(field: GribField): number {
  return field.product.interval?.startMs ?? field.runTimeMs;
}

function coversInterval(field: GribField, recipe: Recipe): boolean {
  const { interval, validTimeMs } = field.product;
  return (
    (interval !== undefined || recipe.isAmount === true) && intervalStartMs(field) < validTimeMs
  );
}

function stepCount(all: Series[]): number {
  return all.reduce((sum, series) => sum + series.steps.length, 0);
}

/** The fields that we have a name for, by parameter and level. */
function catalogueOf(index: GribIndex): Map<string, UsableField[]> {
  let catalogue = catalogues.get(index);
  if (catalogue) return catalogue;
  catalogue = new Map();
  for (const field of index.fields) {
    const { template = 0, derivation = 0 } = field.product;
    if (!isUsable(field) || !VALUE_TEMPLATES.has(template) || derivation > 1) continue;
    const parameter = parameterOf(field);
    const level = parameter && levelOf(field);
    if (level) append(catalogue, `${parameter} ${level}`, field);
  }
  catalogues.set(index, catalogue);
  return catalogue;
}

/** Finds each x its y: on the same grid if there is one, else on one that is offset from it. */
function pairUp(xs: UsableField[], ys: UsableField[] | undefined): Step[] {
  const byTime = new Map<number, UsableField[]>();
  for (const y of ys ?? []) append(byTime, y.product.validTimeMs, y);
  const steps: Step[] = [];
  for (const x of xs) {
    const timeMs = x.product.validTimeMs;
    const mates = byTime
      .get(timeMs)
      ?.filter((y) => y.runTimeMs === x.runTimeMs && y.product.member === x.product.member);
    const y =
      mates?.find(({ grid }) => grid === x.grid) ??
      mates?.find(({ grid }) => bboxesMeet(grid.bbox, x.grid.bbox));
    if (y || !ys) steps.push({ timeMs, x, y });
  }
  return steps;
}

/** Splits steps by grid, then joins a grid to the one that it takes over from. */
function byArea(steps: Step[]): Step[][] {
  const byGrid = new Map<Grid, Step[]>();
  for (const step of steps.sort(inOrder)) append(byGrid, step.x.grid, step);
  const areas: Step[][] = [];
  for (const all of byGrid.values()) {
    const run = all.filter((step, at) => at === 0 || step.timeMs > all[at - 1].timeMs);
    const earlier = areas.findIndex((area) => {
      const last = area[area.length - 1];
      return last.timeMs < run[0].timeMs && bboxesMeet(last.x.grid.bbox, run[0].x.grid.bbox);
    });
    if (earlier < 0) areas.push(run);
    else areas[earlier] = areas[earlier].concat(run);
  }
  return areas;
}

/** By time, and within it the one to keep first: newest run, mean or first member, shortest span. */
function inOrder(a: Step, b: Step): number {
  return (
    a.timeMs - b.timeMs ||
    b.x.runTimeMs - a.x.runTimeMs ||
    (a.x.product.member ?? -1) - (b.x.product.member ?? -1) ||
    intervalStartMs(b.x) - intervalStartMs(a.x)
  );
}

function append<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
