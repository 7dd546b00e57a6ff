import { RADIANS } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { Grid, GridPart } from "@/weather/grib/grids/grid";
import type { Bounds } from "@/weather/grib/recipes";
import type { Series, Step } from "@/weather/grib/series";
import { partValues } from "@/weather/grib/values";
import type { Plane } from "@/weather/sampling/interpolate";

/** The part that is wanted of each grid. */
export type Parts = Map<Grid, GridPart>;

/** A step ready to interpolate: directions made into vectors, and an ensemble's members averaged. */
export function* planesOf(series: Series, step: Step, parts: Parts): Job<Plane[]> {
  const first = yield* memberPlanes(series, step, parts);
  if (!step.otherMembers) return first;
  const share = 1 / (step.otherMembers.length + 1);
  const mean = first.map(({ grid, values }) => ({ grid, values: new Float32Array(values.length) }));
  for (const member of [step, ...step.otherMembers]) {
    const planes = member === step ? first : yield* memberPlanes(series, member, parts);
    planes.forEach(({ values }, part) => addShare(mean[part].values, values, share));
    yield;
  }
  return mean;
}

function* memberPlanes({ index, recipe }: Series, { x, y }: Step, parts: Parts): Job<Plane[]> {
  const planes: Plane[] = [];
  for (const field of y ? [x, y] : [x]) {
    const part = parts.get(field.grid) as GridPart;
    const isDirection = recipe.bearing && field === (y ?? x);
    const values = yield* partValues(index, field, part);
    const bounds = isDirection ? undefined : recipe.believable;
    planes.push({ grid: part.grid, values: bounds ? within(values, bounds) : values });
  }
  if (!recipe.bearing) return planes;
  const { grid, values: degrees } = planes[planes.length - 1];
  const vector = vectorOf(degrees, y && planes[0].values, recipe.bearing === "from" ? -1 : 1);
  return vector.map((values) => ({ grid: facingNorth(grid), values }));
}

function addShare(sum: Float32Array, values: Float32Array, share: number): void {
  for (let at = 0; at < sum.length; at++) sum[at] += values[at] * share;
}

/** Whole fields are shared through the cache, so each needs looking over only once. */
const believed = new WeakSet<Float32Array>();

function within(values: Float32Array, [least, most]: Bounds): Float32Array {
  if (believed.has(values)) return values;
  let kept = values;
  for (let at = 0, count = values.length; at < count; at++) {
    const value = values[at];
    if (value < least || value > most) {
      if (kept === values) kept = values.slice();
      kept[at] = NaN;
    }
  }
  believed.add(kept);
  return kept;
}

function vectorOf(degrees: Float32Array, speeds: Float32Array | undefined, sign: number) {
  const east = new Float32Array(degrees.length);
  const north = new Float32Array(degrees.length);
  const { sin, cos } = Math;
  for (let at = 0; at < degrees.length; at++) {
    const length = speeds ? speeds[at] * sign : sign;
    const deg = degrees[at];
    // A calm needs no direction. Otherwise a number that is no angle stands for a missing one.
    if (length === 0) continue;
    const angle = deg >= -361 && deg <= 361 ? deg * RADIANS : NaN;
    east[at] = length * sin(angle);
    north[at] = length * cos(angle);
  }
  return [east, north];
}

const northFacing = new WeakMap<Grid, Grid>();

/** Directions are true even on a grid whose u and v are not, so they must not be turned. */
function facingNorth(grid: Grid): Grid {
  if (!grid.isGridRelative) return grid;
  const facing = northFacing.get(grid) ?? { ...grid, isGridRelative: false };
  northFacing.set(grid, facing);
  return facing;
}
