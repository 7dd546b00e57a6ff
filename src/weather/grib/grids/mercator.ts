import { DEGREES } from "@/geo/position";
import {
  type Earth,
  isometric,
  latOfIsometric,
  METRES_PER_DEGREE,
  parallelRadiusM,
} from "@/weather/grib/grids/earth";
import { type Grid, senseless } from "@/weather/grib/grids/grid";
import { type Corners, regularGrid } from "@/weather/grib/grids/regular";
import { SCANS_NORTHWARD, SCANS_WESTWARD } from "@/weather/grib/grids/scanning";
import { stretchedGrid } from "@/weather/grib/grids/stretched";

/** Fits northings up to 89.9° into the 90 units that a regular grid allows. */
const UNITS_PER_NORTHING = 12;

/** Placed by its steps, as the last corner is often rounded. Without steps, the corners place it. */
export function mercatorGrid(
  sheet: Corners & { dxM: number; dyM: number },
  earth: Earth,
  trueLat: number,
): Grid {
  const { columns, rows, firstLat, firstLon, dxM, dyM } = sheet;
  const { eccentricity } = earth;
  if (Math.max(Math.abs(trueLat), Math.abs(firstLat)) >= 90) throw senseless("latitudes");
  const toEven = (lat: number) => isometric(lat, eccentricity) * UNITS_PER_NORTHING;
  const fromEven = (y: number) => latOfIsometric(y / UNITS_PER_NORTHING, eccentricity);
  const radiusM = parallelRadiusM(earth, trueLat);
  const widthDeg = (((columns - 1) * dxM) / radiusM) * DEGREES;
  const height = (((rows - 1) * dyM) / radiusM) * UNITS_PER_NORTHING;
  if (widthDeg > 360.1) throw senseless("steps");
  const eastward = sheet.scanningMode & SCANS_WESTWARD ? -1 : 1;
  // GDAL has written a last corner that is off the Earth. The flag then gives the direction.
  const isNorthward =
    Math.abs(sheet.lastLat) <= 90
      ? sheet.lastLat >= firstLat
      : sheet.scanningMode & SCANS_NORTHWARD;
  const northward = isNorthward ? 1 : -1;
  const even = regularGrid({
    ...sheet,
    firstLat: toEven(firstLat),
    lastLat: dyM ? toEven(firstLat) + northward * height : toEven(sheet.lastLat),
    lastLon: dxM ? firstLon + (widthDeg < 360 ? eastward * widthDeg : 0) : sheet.lastLon,
  });
  const spacingDeg =
    Math.sqrt(dxM * dyM) / METRES_PER_DEGREE ||
    even.spacingDeg * Math.sqrt(DEGREES / UNITS_PER_NORTHING);
  return stretchedGrid({ ...even, spacingDeg }, toEven, fromEven);
}
