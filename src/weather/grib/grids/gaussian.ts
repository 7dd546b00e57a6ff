import { DEGREES } from "@/geo/position";
import { type Grid, senseless } from "@/weather/grib/grids/grid";
import { type Corners, regularGrid } from "@/weather/grib/grids/regular";
import { rowFinder, stretchedGrid } from "@/weather/grib/grids/stretched";

const MAX_PARALLELS = 32_000;
const FIRST_BESSEL_ZERO = 2.404825557695773;

/**
 * The latitude of a row, counted from the north, with `parallels` rows in each hemisphere. These are
 * the zeros of a Legendre polynomial. Their expansion in the zeros of Bessel's J0 is right to a few
 * metres, where iterating would take a phone seconds on the finest grids.
 */
function latitudeOf(row: number, parallels: number): number {
  if (row >= parallels) return -latitudeOf(2 * parallels - 1 - row, parallels);
  const beta = (row + 0.75) * Math.PI;
  const zero =
    row === 0
      ? FIRST_BESSEL_ZERO
      : beta + 1 / (8 * beta) - 31 / (384 * beta ** 3) + 3779 / (15360 * beta ** 5);
  const order = 2 * parallels + 0.5;
  const angle = zero / order;
  return 90 - (angle + (1 / Math.tan(angle) - 1 / angle) / (8 * order ** 2)) * DEGREES;
}

/** The latitudes of a grid's rows in file order. The grid may be a part of the globe. */
export function gaussianLatitudes(corners: Corners, parallels: number): Float64Array {
  const rowOf = (lat: number) => Math.round(((90 - lat) / 180) * (2 * parallels + 0.5) - 0.75);
  const [first, last] = [rowOf(corners.firstLat), rowOf(corners.lastLat)];
  const isOnEarth = Math.min(first, last) >= 0 && Math.max(first, last) < 2 * parallels;
  if (parallels > MAX_PARALLELS || !isOnEarth || Math.abs(last - first) + 1 !== corners.rows) {
    throw senseless("Gaussian latitudes");
  }
  const step = Math.sign(last - first);
  return new Float64Array(corners.rows).map((_, row) => latitudeOf(first + step * row, parallels));
}

export function gaussianGrid(corners: Corners, lats: Float64Array): Grid {
  const [firstLat, lastLat] = [lats[0], lats[lats.length - 1]];
  const even = regularGrid({ ...corners, firstLat, lastLat });
  if (lats.length === 1) return even;
  const step = (lastLat - firstLat) / (lats.length - 1);
  const rowOf = rowFinder(lats);
  return stretchedGrid(
    even,
    (lat) => firstLat + rowOf(lat) * step,
    (lat) => lats[Math.round((lat - firstLat) / step)],
  );
}
