import { degreesAt, type Lattice } from "@/weather/cut/lattice";
import type { ForecastSampler } from "@/weather/forecast";
import type { Grid } from "@/weather/grib/grids/grid";
import type { StepValues } from "@/weather/sampling/seriesSampler";

/** In cells. Nearer than this to a point of the source, interpolating would change nothing. */
const ON_POINT = 1e-6;

/** One row of a lattice as a sampler reads it, with NaN where there is nothing. */
export interface Row {
  xs: Float64Array;
  ys: Float64Array;
}

/** Reads a lattice's rows at one time, each into the same arrays. Points that `mask` has as 0 are NaN. */
export function rowReader(sampler: ForecastSampler, lattice: Lattice, timeMs: number) {
  const [lons, xs, ys] = [0, 1, 2].map(() => new Float64Array(lattice.columns));
  for (let at = 0; at < lons.length; at++) lons[at] = degreesAt(lattice, lattice.firstColumn + at);
  const row = { xs, ys };
  const step = sampler.stepAt?.(timeMs);
  const columns = step && columnsUnder(step.grid, degreesAt(lattice, lattice.firstRow), lons);
  return (at: number, mask?: Uint8Array): Row => {
    const lat = degreesAt(lattice, lattice.firstRow + at);
    // Most cuts keep to the source's own times and points.
    if (step && columns && isOnPoint(step.grid, lat, lons[0])) {
      copyRow(step, Math.round(place[1]) * step.grid.columns, columns, row, mask);
    } else sampleRow(sampler, lat, lons, timeMs, row, mask);
    return row;
  };
}

const place = new Float64Array(2);

function isOnPoint({ locate }: Grid, lat: number, lon: number): boolean {
  if (!locate(lat, lon, place)) return false;
  return (
    Math.abs(place[0] - Math.round(place[0])) + Math.abs(place[1] - Math.round(place[1])) < ON_POINT
  );
}

/** The source's columns, if the grid's points lie under all of a row's. */
function columnsUnder(grid: Grid, lat: number, lons: Float64Array): Int32Array | undefined {
  const columns = new Int32Array(lons.length);
  for (let at = 0; at < lons.length; at++) {
    if (!isOnPoint(grid, lat, lons[at])) return undefined;
    columns[at] = Math.round(place[0]) % grid.columns;
  }
  return columns;
}

function copyRow(
  step: StepValues,
  start: number,
  columns: Int32Array,
  { xs, ys }: Row,
  mask?: Uint8Array,
): void {
  const { x, y, scale, offset } = step;
  for (let at = 0; at < columns.length; at++) {
    const first = x[start + columns[at]];
    const second = y[start + columns[at]];
    const isPresent = (!mask || mask[at] !== 0) && first === first && second === second;
    xs[at] = isPresent ? first * scale + offset : NaN;
    ys[at] = isPresent ? second * scale : NaN;
  }
}

const reading = new Float64Array(2);

function sampleRow(
  { read }: ForecastSampler,
  lat: number,
  lons: Float64Array,
  timeMs: number,
  { xs, ys }: Row,
  mask?: Uint8Array,
): void {
  for (let at = 0; at < lons.length; at++) {
    const isPresent = (!mask || mask[at] !== 0) && read(lat, lons[at], timeMs, reading);
    xs[at] = isPresent ? reading[0] : NaN;
    ys[at] = isPresent ? reading[1] : NaN;
  }
}
