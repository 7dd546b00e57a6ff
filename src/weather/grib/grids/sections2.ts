import { InputError } from "@/bytes/errors";
import { coneGrid, lambertCone, polarCone } from "@/weather/grib/grids/cone";
import { earthOf2 } from "@/weather/grib/grids/earth";
import { gaussianGrid, gaussianLatitudes } from "@/weather/grib/grids/gaussian";
import type { Grid, GridKind } from "@/weather/grib/grids/grid";
import { mercatorGrid } from "@/weather/grib/grids/mercator";
import { evenLatitudes, reducedGrid, rowLengths } from "@/weather/grib/grids/reduced";
import { regularGrid } from "@/weather/grib/grids/regular";
import { rotatedGrid } from "@/weather/grib/grids/rotated";
import { isStaggered } from "@/weather/grib/grids/scanning";
import { ieeeFloat, requireLength, signed, unsigned } from "@/weather/grib/octets";

// The layouts of GRIB 2's grid definition templates.

const MISSING = 0xffffffff;
const GRID_RELATIVE = 0x08;

const stated = (section: Uint8Array, at: number) => unsigned(section, at, 4) % MISSING;
const degrees = (section: Uint8Array, at: number) => signed(section, at, 4) / 1e6;
const metres = (section: Uint8Array, at: number) =>
  stated(section, at) && Math.abs(signed(section, at, 4)) / 1000;

/** Adds the checks that all templates share. */
function template(length: number, modeAt: number, read: GridKind): GridKind {
  return (section) => {
    requireLength(section, length, "grid definition");
    if (isStaggered(section[modeAt]) || unsigned(section, 34, 4) === MISSING) return undefined;
    const isReduced = unsigned(section, 30, 4) === MISSING;
    const points = unsigned(section, 6, 4);
    const fits = isReduced || unsigned(section, 30, 4) * unsigned(section, 34, 4) === points;
    const grid = fits ? read(section) : undefined;
    if (!fits || (grid && grid.pointCount !== points)) {
      throw new InputError("The grid's rows and columns do not match its number of points.");
    }
    return grid;
  };
}

/** Plain, Gaussian, reduced and rotated grids share one layout. */
export const latLon2 = template(72, 71, (section): Grid | undefined => {
  const isGaussian = section[13] >= 40;
  const isRotated = section[13] % 10 === 1;
  const [angle, parts] = [stated(section, 38), stated(section, 42)];
  const inUnits = (at: number) =>
    angle && parts ? (signed(section, at, 4) * angle) / parts : degrees(section, at);
  const corners = {
    columns: unsigned(section, 30, 4),
    rows: unsigned(section, 34, 4),
    firstLat: inUnits(46),
    firstLon: inUnits(50),
    lastLat: inUnits(55),
    lastLon: inUnits(59),
    scanningMode: section[71],
    isGridRelative: (section[54] & GRID_RELATIVE) !== 0,
  };
  const lats = isGaussian ? gaussianLatitudes(corners, unsigned(section, 67, 4)) : undefined;
  if (corners.columns === MISSING) {
    if (isRotated) return undefined;
    const lengths = rowLengths(section, 72, section[10], corners.rows);
    // Writers set the flag for this carelessly, but the total tells.
    const areWholeCircles = lengths.reduce((a, b) => a + b, 0) !== unsigned(section, 6, 4);
    return reducedGrid(corners, lats ?? evenLatitudes(corners), lengths, areWholeCircles);
  }
  const grid = lats ? gaussianGrid(corners, lats) : regularGrid(corners);
  if (!isRotated) return grid;
  requireLength(section, 84, "grid definition");
  return rotatedGrid(grid, inUnits(72), inUnits(76), stated(section, 80) && ieeeFloat(section, 80));
});

function sheetOf(section: Uint8Array, modeAt: number, stepsAt: number) {
  return {
    columns: unsigned(section, 30, 4),
    rows: unsigned(section, 34, 4),
    firstLat: degrees(section, 38),
    firstLon: degrees(section, 42),
    isGridRelative: (section[46] & GRID_RELATIVE) !== 0,
    scanningMode: section[modeAt],
    dxM: metres(section, stepsAt),
    dyM: metres(section, stepsAt + 4),
  };
}

export const mercator2 = template(72, 59, (section) => {
  // A slant is at most 90°. Some writers put the central meridian here, which changes nothing.
  const slantDeg = degrees(section, 60);
  if (slantDeg > 0 && slantDeg <= 90) return undefined;
  return mercatorGrid(
    { ...sheetOf(section, 59, 64), lastLat: degrees(section, 51), lastLon: degrees(section, 55) },
    earthOf2(section),
    degrees(section, 47),
  );
});

const coneSheetOf = (section: Uint8Array) => ({
  ...sheetOf(section, 64, 55),
  uprightLon: degrees(section, 51),
});

export const polar2 = template(65, 64, (section) => {
  const trueLat = degrees(section, 47);
  const pole = section[63] & 0x80 || trueLat < 0 ? -1 : 1;
  return coneGrid(coneSheetOf(section), polarCone(earthOf2(section), pole, Math.abs(trueLat)));
});

export const lambert2 = template(73, 64, (section) =>
  coneGrid(
    coneSheetOf(section),
    lambertCone(earthOf2(section), degrees(section, 65), degrees(section, 69)),
  ),
);
