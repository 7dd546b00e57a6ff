import { coneGrid, lambertCone, polarCone } from "@/weather/grib/grids/cone";
import { earthOf1 } from "@/weather/grib/grids/earth";
import { gaussianGrid, gaussianLatitudes } from "@/weather/grib/grids/gaussian";
import type { GridKind } from "@/weather/grib/grids/grid";
import { mercatorGrid } from "@/weather/grib/grids/mercator";
import { evenLatitudes, reducedGrid, rowLengths } from "@/weather/grib/grids/reduced";
import { regularGrid } from "@/weather/grib/grids/regular";
import { rotatedGrid } from "@/weather/grib/grids/rotated";
import { ibmFloat, requireLength, signed, unsigned } from "@/weather/grib/octets";

// The layouts of GRIB 1's grid description section.

const degrees = (section: Uint8Array, at: number) => signed(section, at, 3) / 1000;
const metres = (section: Uint8Array, at: number) =>
  unsigned(section, at, 3) === 0xffffff ? 0 : Math.abs(signed(section, at, 3));

function start(section: Uint8Array, length: number) {
  requireLength(section, length, "grid definition");
  return {
    columns: unsigned(section, 6, 2),
    rows: unsigned(section, 8, 2),
    firstLat: degrees(section, 10),
    firstLon: degrees(section, 13),
    scanningMode: section[27] & 0xe0,
    isGridRelative: (section[16] & 0x08) !== 0,
  };
}

function cornersOf(section: Uint8Array, length: number) {
  const first = start(section, length);
  return { ...first, lastLat: degrees(section, 17), lastLon: degrees(section, 20) };
}

/** Plain, Gaussian, reduced and rotated grids share one layout. */
export const latLon1: GridKind = (section) => {
  const isGaussian = section[5] % 10 === 4;
  const isRotated = section[5] >= 10;
  const corners = cornersOf(section, isRotated ? 42 : 28);
  if (corners.rows === 0xffff) return undefined;
  const lats = isGaussian ? gaussianLatitudes(corners, unsigned(section, 25, 2)) : undefined;
  if (corners.columns === 0xffff) {
    if (isRotated) return undefined;
    // The list follows the vertical coordinates, if there are any.
    const lengths = rowLengths(section, section[4] - 1 + 4 * section[3], 2, corners.rows);
    return reducedGrid(corners, lats ?? evenLatitudes(corners), lengths, isGaussian);
  }
  const grid = lats ? gaussianGrid(corners, lats) : regularGrid(corners);
  if (!isRotated) return grid;
  return rotatedGrid(grid, degrees(section, 32), degrees(section, 35), ibmFloat(section, 38));
};

export const mercator1: GridKind = (section) =>
  mercatorGrid(
    { ...cornersOf(section, 34), dxM: metres(section, 28), dyM: metres(section, 31) },
    earthOf1(section),
    degrees(section, 23),
  );

function sheetOf(section: Uint8Array, length: number) {
  const first = start(section, length);
  const steps = { dxM: metres(section, 20), dyM: metres(section, 23) };
  return { ...first, ...steps, uprightLon: degrees(section, 17) };
}

export const polar1: GridKind = (section) =>
  coneGrid(sheetOf(section, 28), polarCone(earthOf1(section), section[26] & 0x80 ? -1 : 1, 60));

export const lambert1: GridKind = (section) =>
  coneGrid(
    sheetOf(section, 34),
    lambertCone(earthOf1(section), degrees(section, 28), degrees(section, 31)),
  );
