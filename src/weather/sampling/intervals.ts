import type { Job } from "@/jobs/job";
import { HOUR_MS } from "@/units/measures";
import { intervalStartMs } from "@/weather/grib/field";
import { scaling } from "@/weather/grib/packings/packing";
import type { Series, Step } from "@/weather/grib/series";
import { fieldValues } from "@/weather/grib/values";
import type { Reader } from "@/weather/sampling/interpolate";
import type { Span } from "@/weather/sampling/spans";

/** To tell a running total, every step is looked at, or in a large file a spread of them. */
const POINTS_CHECKED = 1_000_000;
const FEWEST_PAIRS = 8;

const rising = new WeakMap<Series, boolean>();

/**
 * Gives the mean over a span, from a reader of its two steps in the quantity's unit. It takes off
 * the part that the earlier step has already accounted for, unless each total is its step's own.
 */
export function meanReader(series: Series, span: Span, steps: Reader, areOwn: boolean): Reader {
  const { before, after } = span;
  const [least, most] = series.recipe.meanWithin ?? [-Infinity, Infinity];
  const hoursOf = (step: Step) => (step.timeMs - intervalStartMs(step.x)) / HOUR_MS;
  const toTotal = (step: Step) => {
    if (series.recipe.isAmount) return 1;
    // A rate that is summed over time is in the unit times seconds.
    return step.x.product.interval?.statistic === "accumulation" && step.x.edition === 2
      ? 1 / 3600
      : hoursOf(step);
  };
  const hours = before === after ? hoursOf(after) : (after.timeMs - before.timeMs) / HOUR_MS;
  const afterWeight = toTotal(after) / hours;
  const beforeWeight = before === after || areOwn ? 0 : toTotal(before) / hours;
  return (lat, lon, _along, out) => {
    if (!steps(lat, lon, 1, out)) return false;
    let mean = out[0] * afterWeight;
    if (beforeWeight > 0) {
      if (!steps(lat, lon, 0, out)) return false;
      mean -= out[0] * beforeWeight;
    }
    out[0] = mean < least ? least : mean > most ? most : mean;
    return true;
  };
}

/**
 * Some download services label each total with its own step and no statistic, while the values run
 * on from the start of the forecast. Only the values tell: such a total never falls anywhere.
 */
export function* isRunningTotal(series: Series): Job<boolean> {
  const { steps, recipe } = series;
  if (!recipe.isAmount || steps[0].x.product.interval?.statistic !== "unstated") return false;
  return yield* onlyRises(series);
}

/**
 * The opposite fault. A total that states no interval should run from the start of the forecast,
 * but Harmonie as converted for sailors holds each hour's own rain. Such a total falls somewhere.
 */
export function* areOwnTotals(series: Series): Job<boolean> {
  const { steps, recipe } = series;
  const isBare = ({ x }: Step) => !x.product.interval && x.runTimeMs === steps[0].x.runTimeMs;
  const isInMm = recipe.isAmount && recipe.scale === 1;
  if (!isInMm || steps.length < 2 || !steps.every(isBare)) return false;
  return !(yield* onlyRises(series));
}

function* onlyRises(series: Series): Job<boolean> {
  const { steps, recipe } = series;
  const known = rising.get(series);
  if (known !== undefined) return known;

  const affordable = Math.floor(POINTS_CHECKED / steps[0].x.grid.pointCount);
  const pairs = Math.min(Math.max(FEWEST_PAIRS, affordable), steps.length - 1);
  let isRunning = pairs > 0;
  for (let pair = 1; pair <= pairs && isRunning; pair++) {
    const earlier = steps[Math.floor(((pair - 1) * (steps.length - 1)) / pairs)].x;
    const later = steps[Math.floor((pair * (steps.length - 1)) / pairs)].x;
    if (earlier.grid !== later.grid) continue;
    // The totals were rounded to about a tenth of a millimetre before they were packed again.
    const slack = 0.13 / recipe.scale + scaling(later.packing).step * Math.sign(later.packing.bits);
    const from = yield* fieldValues(series.index, earlier);
    isRunning = neverFalls(from, yield* fieldValues(series.index, later), slack);
    yield;
  }
  rising.set(series, isRunning);
  return isRunning;
}

function neverFalls(earlier: Float32Array, later: Float32Array, slack: number): boolean {
  for (let at = 0; at < earlier.length; at++) if (later[at] < earlier[at] - slack) return false;
  return true;
}
