import type { Bbox } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import { DEGREES, RADIANS, wrap180 } from "@/geo/position";
import {
  type Earth,
  isometric,
  latOfIsometric,
  METRES_PER_DEGREE,
  parallelRadiusM,
} from "@/weather/grib/grids/earth";
import { type Grid, type GridPart, senseless } from "@/weather/grib/grids/grid";
import { extentOf, footprintOf } from "@/weather/grib/grids/outline";
import { type Corners, EDGE_DEG } from "@/weather/grib/grids/regular";
import { intoRows, SCANS_NORTHWARD, SCANS_WESTWARD } from "@/weather/grib/grids/scanning";
import { checkPointCount } from "@/weather/grib/limits";

/** Lambert's conformal cone. Opened flat, it is the polar stereographic projection. */
interface Cone {
  /** The angle on the sheet for each unit of longitude: 1 at the north pole, -1 at the south. */
  opening: number;
  /** Metres on the sheet from the pole to the equator, with the sign of `opening`. */
  equatorM: number;
  eccentricity: number;
}

interface Sheet extends Omit<Corners, "lastLat" | "lastLon"> {
  dxM: number;
  dyM: number;
  /** The meridian that runs along the y axis. */
  uprightLon: number;
}

function coneTrueAt(earth: Earth, opening: number, lat: number): Cone {
  const { eccentricity } = earth;
  const growth = Math.exp(opening * isometric(lat, eccentricity));
  return { opening, eccentricity, equatorM: (parallelRadiusM(earth, lat) * growth) / opening };
}

export function polarCone(earth: Earth, pole: 1 | -1, trueLat: number): Cone {
  if (trueLat > 90) throw senseless("standard parallels");
  // The formula is 0 times infinity at the pole itself, and has reached its limit just short of it.
  return coneTrueAt(earth, pole, pole * Math.min(trueLat, 89.99));
}

export function lambertCone(earth: Earth, lat1: number, lat2: number): Cone {
  if (Math.abs(lat1) === 90 && lat1 === lat2) return polarCone(earth, lat1 > 0 ? 1 : -1, 90);
  const opening =
    Math.abs(lat1 - lat2) < 1e-4
      ? Math.sin(lat1 * RADIANS)
      : Math.log(parallelRadiusM(earth, lat1) / parallelRadiusM(earth, lat2)) /
        (isometric(lat2, earth.eccentricity) - isometric(lat1, earth.eccentricity));
  if (Math.max(Math.abs(lat1), Math.abs(lat2)) >= 90 || !(Math.abs(opening) > 1e-6)) {
    throw senseless("standard parallels");
  }
  return coneTrueAt(earth, opening, lat1);
}

export function coneGrid(sheet: Sheet, cone: Cone): Grid {
  const { columns, rows, firstLat, firstLon, dxM, dyM, scanningMode } = sheet;
  checkPointCount(columns * rows);
  const radius = cone.equatorM * Math.exp(-cone.opening * isometric(firstLat, cone.eccentricity));
  if (!(columns * rows * dxM * dyM > 0 && Math.abs(firstLat) <= 90 && Number.isFinite(radius))) {
    throw senseless("corners or size");
  }
  const angle = cone.opening * wrap180(firstLon - sheet.uprightLon) * RADIANS;
  const stepX = scanningMode & SCANS_WESTWARD ? -dxM : dxM;
  const stepY = scanningMode & SCANS_NORTHWARD ? dyM : -dyM;
  const poleColumn = (-radius * Math.sin(angle)) / stepX;
  const poleRow = (radius * Math.cos(angle)) / stepY;
  return placed({ ...sheet, ...cone, stepX, stepY, poleColumn, poleRow });
}

type Placing = Sheet & Cone & Record<"stepX" | "stepY" | "poleColumn" | "poleRow", number>;

function placed(placing: Placing): Grid {
  const { columns, rows, opening, equatorM, eccentricity } = placing;
  const { stepX, stepY, poleColumn, poleRow } = placing;
  const { cos, exp, sin } = Math;
  const uprightLon = wrap180(placing.uprightLon);
  const anglePerDeg = opening * RADIANS;
  const [scaleX, scaleY] = [equatorM / stepX, equatorM / stepY];
  const [lastColumn, lastRow] = [columns - 1, rows - 1];
  const edge = (EDGE_DEG * METRES_PER_DEGREE) / Math.max(placing.dxM, placing.dyM);

  /** As `locate`, but leaves the place on the endless sheet in `out` when it is off the grid. */
  function locate(lat: number, lon: number, out: Float64Array): boolean {
    let east = lon - uprightLon;
    if (east < -180 || east >= 180) east = wrap180(east);
    const radius = exp(-opening * isometric(lat, eccentricity));
    const x = (out[0] = poleColumn + scaleX * radius * sin(east * anglePerDeg));
    const y = (out[1] = poleRow - scaleY * radius * cos(east * anglePerDeg));
    if (x >= 0 && x <= lastColumn && y >= 0 && y <= lastRow) return true;
    if (!(x >= -edge && x <= lastColumn + edge && y >= -edge && y <= lastRow + edge)) return false;
    out[0] = Math.min(lastColumn, Math.max(0, x));
    out[1] = Math.min(lastRow, Math.max(0, y));
    return true;
  }

  function pointAt(column: number, row: number) {
    const x = (column - poleColumn) / scaleX;
    const y = (poleRow - row) / scaleY;
    return {
      lat: latOfIsometric(-Math.log(Math.hypot(x, y)) / opening, eccentricity),
      lon: uprightLon + (Math.atan2(x, y) * DEGREES) / opening,
    };
  }

  function crop(area: Bbox): GridPart {
    const [x0, y0, x1, y1] = extentOf(area, locate);
    const [left, top] = [clamp(Math.floor(x0), 0, lastColumn), clamp(Math.floor(y0), 0, lastRow)];
    const width = clamp(Math.ceil(x1), 0, lastColumn) - left + 1;
    const height = clamp(Math.ceil(y1), 0, lastRow) - top + 1;
    const moved = { poleColumn: poleColumn - left, poleRow: poleRow - top };
    const cut = (values: Float32Array) => {
      if (width * height === values.length) return values;
      const part = new Float32Array(width * height);
      for (let row = 0, from = top * columns + left; row < height; row++, from += columns) {
        part.set(values.subarray(from, from + width), row * width);
      }
      return part;
    };
    return { grid: placed({ ...placing, ...moved, columns: width, rows: height }), cut };
  }

  return {
    pointCount: columns * rows,
    columns,
    rows,
    wraps: false,
    ...footprintOf(columns, rows, pointAt, locate),
    spacingDeg: Math.sqrt(placing.dxM * placing.dyM) / METRES_PER_DEGREE,
    isGridRelative: placing.isGridRelative,
    arrange: (values) => intoRows(values, columns, rows, placing.scanningMode),
    locate,
    yAxisBearing: (_lat, lon) => wrap180(lon - uprightLon) * anglePerDeg,
    crop,
  };
}
