import { bboxesMeet } from "@/geo/bbox";
import { append, byArea } from "@/weather/grib/areas";
import { rankFor } from "@/weather/grib/ensembles";
import {
  type GribField,
  type GribIndex,
  intervalStartMs,
  isUsable,
  type UsableField,
} from "@/weather/grib/field";
import { describeField, fieldQuantityOf, kindOf } from "@/weather/grib/fieldNames";
import { hasMark } from "@/weather/grib/marks";
import { onceEach } from "@/weather/grib/once";
import { levelOf, parameterOf } from "@/weather/grib/parameters";
import { type Conversion, RECIPES } from "@/weather/grib/recipes";
import { strandsOf } from "@/weather/grib/strands";
import { type EnsembleChoice, isFieldQuantity, type Quantity } from "@/weather/quantities";

/** The fields of one valid time: a scalar in `x`, or a vector in `x` and `y`. */
export interface Step {
  timeMs: number;
  x: UsableField;
  y?: UsableField;
  /** The rest of an ensemble, when the step is its mean. */
  otherMembers?: Step[];
}

/** One quantity over one area of a file, in time order. The grid may change along it. */
export interface Series {
  index: GribIndex;
  recipe: Conversion;
  runTimeMs: number;
  /** Whether each step is a mean or total over an interval, and not a moment. */
  isOverIntervals: boolean;
  steps: Step[];
}

type Catalogue = Map<string, UsableField[]>;

const byName = catalogued((field) => {
  const parameter = parameterOf(field);
  const level = parameter && levelOf(field);
  const kind = kindOf(field);
  const isItself = !kind || (kind === "maximum" && parameter?.startsWith("gust"));
  return level && isItself ? `${parameter} ${level}` : undefined;
});
const byCode = catalogued(fieldQuantityOf);

const AS_GIVEN: Conversion = { scale: 1 };
const AS_ANGLE: Conversion = { scale: 1, bearing: "towards", result: "degrees" };

const foundIn = onceEach((_: GribIndex) => new Map<string, readonly Series[]>());

/** A file's series of a quantity: one for each area, from the recipe with the most steps. */
export function seriesOf(
  index: GribIndex,
  quantity: Quantity,
  choice: EnsembleChoice = "mean",
): readonly Series[] {
  const [found, key] = [foundIn(index), `${quantity} ${choice}`];
  const series = found.get(key) ?? findSeries(index, quantity, choice);
  found.set(key, series);
  return series;
}

function findSeries(index: GribIndex, quantity: Quantity, choice: EnsembleChoice): Series[] {
  const make = (recipe: Conversion, isOverIntervals: boolean, [xs, ys]: UsableField[][]) => {
    const chosen = xs.filter((field) => rankFor(field, choice) < Infinity);
    const pairs = pairUp(chosen, ys).filter(({ x, y = x }) => !recipe.bearing || x.grid === y.grid);
    const isCorridor = ({ x }: Step) => hasMark(x, "greatCircle");
    const areas = byArea(
      pairs.filter((step) => !isCorridor(step)),
      choice,
    );
    const strands = strandsOf(pairs.filter(isCorridor), isOverIntervals);
    return [...areas, ...strands].map((steps, at) => {
      // A bridge between two runs counts as the older, so that it never outranks either.
      const pick = at < areas.length ? Math.max : Math.min;
      const runTimeMs = steps.reduce((run, { x }) => pick(run, x.runTimeMs), steps[0].x.runTimeMs);
      return { index, recipe, runTimeMs, isOverIntervals, steps };
    });
  };
  if (isFieldQuantity(quantity)) {
    const recipe = describeField(quantity).symbol === "°" ? AS_ANGLE : AS_GIVEN;
    return make(recipe, false, [byCode(index).get(quantity) ?? []]);
  }
  const catalogue = byName(index);
  let best: Series[] = [];
  for (const recipe of RECIPES[quantity]) {
    const level = recipe.levels.find((each) =>
      recipe.parts.every((part) => catalogue.has(`${part} ${each}`)),
    );
    if (!level) continue;
    for (const isOverIntervals of recipe.meanWithin ? [false, true] : [false]) {
      if (recipe.isAmount && !isOverIntervals) continue;
      const fits = (field: GribField) =>
        !recipe.meanWithin || isOverIntervals === coversInterval(field, recipe);
      const parts = recipe.parts.map((part) => catalogue.get(`${part} ${level}`) ?? []);
      const found = make(
        recipe,
        isOverIntervals,
        parts.map((fields) => fields.filter(fits)),
      );
      if (stepCount(found) > stepCount(best)) best = found;
    }
  }
  return best;
}

function coversInterval(field: GribField, recipe: Conversion): boolean {
  const { interval, validTimeMs } = field.product;
  return (
    (interval !== undefined || recipe.isAmount === true) && intervalStartMs(field) < validTimeMs
  );
}

function stepCount(all: Series[]): number {
  return all.reduce((sum, series) => sum + series.steps.length, 0);
}

/** Sorts a file's fields by a key, once for each file. */
function catalogued(keyOf: (field: GribField) => string | undefined) {
  return onceEach((index: GribIndex) => {
    const catalogue: Catalogue = new Map();
    for (const field of index.fields.filter(isUsable)) {
      const key = keyOf(field);
      if (key) append(catalogue, key, field);
    }
    return catalogue;
  });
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
      ?.filter(
        (y) =>
          y.runTimeMs === x.runTimeMs &&
          y.product.level === x.product.level &&
          y.product.member === x.product.member &&
          y.product.derivation === x.product.derivation,
      );
    const y =
      mates?.find(({ grid }) => grid === x.grid) ??
      mates?.find(({ grid }) => bboxesMeet(grid.bbox, x.grid.bbox));
    if (y || !ys) steps.push({ timeMs, x, y });
  }
  return steps;
}
