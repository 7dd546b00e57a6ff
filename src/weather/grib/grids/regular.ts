import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { wrap360 } from "@/geo/position";
import { type Grid, type GridPart, senseless } from "@/weather/grib/grids/grid";
import { boxOutline } from "@/weather/grib/grids/outline";
import { intoRows, SCANS_WESTWARD } from "@/weather/grib/grids/scanning";
import { checkPointCount } from "@/weather/grib/limits";

/** GRIB 1 rounds corners to a thousandth of a degree, so 79.999 must still cover 80. */
export const EDGE_DEG = 0.0011;

/** Increments are often absent, rounded or wrongly signed, so the corners place the grid. */
export interface Corners {
  columns: number;
  rows: number;
  firstLat: number;
  firstLon: number;
  lastLat: number;
  lastLon: number;
  scanningMode: number;
  isGridRelative: boolean;
}

export function regularGrid(corners: Corners): Grid {
  const { columns, rows, firstLat, firstLon, lastLat, lastLon, scanningMode } = corners;
  checkPointCount(columns * rows);
  const heightDeg = Math.abs(lastLat - firstLat);
  const isOnEarth = Math.max(Math.abs(firstLat), Math.abs(lastLat)) <= 90 + EDGE_DEG;
  if (columns * rows === 0 || !isOnEarth || (rows > 1 && heightDeg === 0)) {
    throw senseless("corners or size");
  }
  const eastward = scanningMode & SCANS_WESTWARD ? -1 : 1;
  const northward = lastLat < firstLat ? -1 : 1;
  const widthDeg = columns > 1 ? wrap360(eastward * (lastLon - firstLon)) || 360 : 0;
  const lonStep = columns > 1 ? widthDeg / (columns - 1) : 0;
  const latStep = rows > 1 ? heightDeg / (rows - 1) : 0;
  const wraps = columns > 2 && Math.abs(widthDeg + lonStep - 360) < lonStep / 4;
  const columnsPerDeg = lonStep && 1 / lonStep;
  const rowsPerDeg = latStep && 1 / latStep;
  const lastColumn = columns - 1;
  const lastRow = rows - 1;

  function locate(lat: number, lon: number, out: Float64Array): boolean {
    const y = (lat - firstLat) * northward;
    if (!(y >= -EDGE_DEG && y <= heightDeg + EDGE_DEG)) return false;
    let x = (lon - firstLon) * eastward;
    if (x < 0) x += 360;
    if (x < 0 || x >= 360) x = wrap360(x);
    if (x <= widthDeg) out[0] = x * columnsPerDeg;
    else if (wraps && x < 360) out[0] = lastColumn + (x - widthDeg) / (360 - widthDeg);
    else if (x <= widthDeg + EDGE_DEG) out[0] = lastColumn;
    else if (x >= 360 - EDGE_DEG) out[0] = 0;
    else return false;
    out[1] = y <= 0 ? 0 : y >= heightDeg ? lastRow : y * rowsPerDeg;
    return true;
  }

  function crop(area: Bbox): GridPart {
    const rowOf = (lat: number) =>
      Math.min(lastRow, Math.max(0, (lat - firstLat) * northward * rowsPerDeg));
    const top = Math.floor(Math.min(rowOf(area[0]), rowOf(area[2])));
    const bottom = Math.ceil(Math.max(rowOf(area[0]), rowOf(area[2])));
    const fromDeg = wrap360((area[eastward > 0 ? 1 : 3] - firstLon) * eastward);
    const toDeg = fromDeg + bboxWidthDeg(area);
    let left = Math.min(lastColumn, Math.floor(fromDeg * columnsPerDeg));
    let right = Math.ceil(toDeg * columnsPerDeg);
    if (!wraps && toDeg >= 360) {
      // The area comes in over the first column, and may also hold the last.
      left = 0;
      if (fromDeg > widthDeg + EDGE_DEG) right = Math.ceil((toDeg - 360) * columnsPerDeg);
    }
    if (!wraps) right = Math.min(right, lastColumn);
    if (right - left >= lastColumn) [left, right] = [0, lastColumn];

    const width = right - left + 1;
    const grid = regularGrid({
      ...corners,
      columns: width,
      rows: bottom - top + 1,
      firstLat: firstLat + northward * top * latStep,
      lastLat: firstLat + northward * bottom * latStep,
      firstLon: width === columns ? firstLon : firstLon + eastward * left * lonStep,
      lastLon: width === columns ? lastLon : firstLon + eastward * right * lonStep,
    });
    const cut = (values: Float32Array, first = 0) => {
      const part = new Float32Array(grid.pointCount);
      // On a grid that wraps, the rest of a row comes from its start.
      const straight = Math.min(width, columns - left);
      for (let row = top, to = 0; row <= bottom; row++, to += width) {
        const start = row * columns - first;
        part.set(values.subarray(start + left, start + left + straight), to);
        if (straight < width)
          part.set(values.subarray(start, start + width - straight), to + straight);
      }
      return part;
    };
    const isInRows = (scanningMode & 0x3f) === 0;
    return { grid, cut, band: isInRows ? [top * columns, (bottom + 1) * columns] : undefined };
  }

  const bbox = bboxFromSpan(
    Math.min(firstLat, lastLat),
    eastward > 0 ? firstLon : lastLon,
    Math.max(firstLat, lastLat),
    wraps ? 360 : widthDeg,
  );
  return {
    pointCount: columns * rows,
    columns,
    rows,
    wraps,
    bbox,
    outline: () => boxOutline(bbox),
    spacingDeg: Math.sqrt((latStep || lonStep) * (lonStep || latStep)),
    isGridRelative: corners.isGridRelative,
    arrange: (values) => intoRows(values, columns, rows, scanningMode),
    locate,
    crop,
  };
}
