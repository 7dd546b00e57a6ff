import { astro, type AstroData, constituents } from "@neaps/tide-predictor";

import type { StationFile } from "@/server/tides/bundled";

const FIRST_YEAR = 2020;
const YEARS = 60;
const RADIANS = Math.PI / 180;

export const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

/** As NOAA predicts: the argument at New Year, and the moon's node at the middle of the year. */
function yearOf(name: string, start: AstroData, middle: AstroData) {
  if (name === "M1") return smallerLunarElliptic(start, middle);
  const { f, u } = constituents[name].correction(middle);
  // The library follows the IHO, whose M3 is half a turn from the one that the stations use.
  return { f, deg: constituents[name].value(start) + u + (name === "M3" ? 180 : 0) };
}

/** M1 by Schureman's formulas 194 to 207, which NOAA's phases assume. */
function smallerLunarElliptic(start: AstroData, middle: AstroData) {
  const perigee = middle.P.value * RADIANS;
  const q = Math.atan2(0.483 * Math.sin(perigee), Math.cos(perigee)) / RADIANS;
  return {
    f: constituents.O1.correction(middle).f * Math.sqrt(2.31 + 1.435 * Math.cos(2 * perigee)),
    deg: start["T+h-s"].value - 90 + middle.xi.value - middle.nu.value + q,
  };
}

export function yearlyTable(names: string[]): StationFile["table"] {
  const skies = Array.from({ length: YEARS }, (_, i) =>
    [0, 6].map((month) => astro(new Date(Date.UTC(FIRST_YEAR + i, month)))),
  );
  const cells = names.flatMap((name) =>
    skies.map(([start, middle]) => yearOf(name, start, middle)),
  );
  return {
    firstYear: FIRST_YEAR,
    years: YEARS,
    speedsDegPerHour: names.map((name) => constituents[name].speed),
    equilibriumDeg: cells.map(({ deg }) => rounded(deg % 360, 2)),
    nodeFactors: cells.map(({ f }) => rounded(f, 4)),
  };
}
