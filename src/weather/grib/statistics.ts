import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { GribField, GribIndex } from "@/weather/grib/field";
import type { Grid } from "@/weather/grib/grids/grid";
import { unpackField } from "@/weather/grib/values";

/** In the file's own units. Null stands for no value. */
export interface FieldStatistics {
  count: number;
  missing: number;
  min: number | null;
  max: number | null;
  mean: number | null;
  /** The value of the grid point nearest to each position. */
  values: (number | null)[];
}

export function* fieldStatistics(
  index: GribIndex,
  field: GribField,
  positions: readonly GeoPoint[],
): Job<FieldStatistics> {
  const { grid, values } = yield* unpackField(index, field);
  const totals = totalsOf(values);
  const arranged = grid.arrange(values);
  return { ...totals, values: positions.map((at) => nearestValue(grid, arranged, at)) };
}

function totalsOf(values: Float32Array): Omit<FieldStatistics, "values"> {
  const count = values.length;
  let [missing, min, max, sum] = [0, Infinity, -Infinity, 0];
  for (let at = 0; at < count; at++) {
    const value = values[at];
    if (Number.isNaN(value)) missing++;
    else sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  if (missing === count) return { count, missing, min: null, max: null, mean: null };
  return { count, missing, min, max, mean: sum / (count - missing) };
}

function nearestValue(grid: Grid, values: Float32Array, { lat, lon }: GeoPoint): number | null {
  const place = new Float64Array(2);
  if (!grid.locate(lat, lon, place)) return null;
  let at = Math.round(place[1]) * grid.columns + (Math.round(place[0]) % grid.columns);
  if (grid.surround) {
    const cell = new Float64Array(6);
    grid.surround(place, cell);
    const row = Math.round(place[1] % 1);
    at = cell[2 * row + Math.round(cell[4 + row])];
  }
  const value = values[at] ?? NaN;
  return Number.isNaN(value) ? null : value;
}
