import { type Bbox, bboxFromSpan } from "@/geo/bbox";
import { wrap360 } from "@/geo/position";
import { type Grid, type GridPart, senseless } from "@/weather/grib/grids/grid";
import { boxOutline } from "@/weather/grib/grids/outline";
import { type Corners, EDGE_DEG } from "@/weather/grib/grids/regular";
import { SCANS_NORTHWARD } from "@/weather/grib/grids/scanning";
import { rowFinder } from "@/weather/grib/grids/stretched";
import { checkPointCount } from "@/weather/grib/limits";
import { requireLength, unsigned } from "@/weather/grib/octets";

interface Row {
  lat: number;
  count: number;
  /** From the grid's west edge to the row's first point. */
  insetDeg: number;
  pointsPerDeg: number;
}

export function rowLengths(section: Uint8Array, at: number, size: number, rows: number): number[] {
  if (at < 28 || size < 1 || size > 4) throw senseless("row lengths");
  requireLength(section, at + size * rows, "grid's list of row lengths");
  return Array.from({ length: rows }, (_, row) => unsigned(section, at + size * row, size));
}

export function evenLatitudes({ rows, firstLat, lastLat }: Corners): Float64Array {
  const isOnEarth = Math.max(Math.abs(firstLat), Math.abs(lastLat)) <= 90 + EDGE_DEG;
  if (!isOnEarth || (rows > 1 && firstLat === lastLat)) throw senseless("corners or size");
  const step = (lastLat - firstLat) / Math.max(1, rows - 1);
  return new Float64Array(rows).map((_, row) => firstLat + row * step);
}

/**
 * A grid with fewer points in the rows nearer the poles. In a part of the globe, `lengths` count
 * either the points between its edges or those of the whole circles that it was cut from.
 */
export function reducedGrid(
  { firstLon, lastLon, scanningMode }: Corners,
  lats: Float64Array,
  lengths: number[],
  areWholeCircles: boolean,
): Grid | undefined {
  if (scanningMode & ~SCANS_NORTHWARD) return undefined;
  const longest = lengths.reduce((a, b) => Math.max(a, b), 0);
  const widthDeg = wrap360(lastLon - firstLon) || 360;
  const wraps = widthDeg + 1.5 * (360 / longest) > 360 && (widthDeg >= 270 || areWholeCircles);
  const rows = lengths.map((count, row): Row => {
    const lat = lats[row];
    if (wraps || count === 0) return { lat, count, insetDeg: 0, pointsPerDeg: count / 360 };
    if (!areWholeCircles) return { lat, count, insetDeg: 0, pointsPerDeg: (count - 1) / widthDeg };
    const pointsPerDeg = count / 360;
    const first = Math.ceil((firstLon - EDGE_DEG) * pointsPerDeg);
    const last = Math.floor((firstLon + widthDeg + EDGE_DEG) * pointsPerDeg);
    const insetDeg = first / pointsPerDeg - firstLon;
    return { lat, count: last - first + 1, insetDeg, pointsPerDeg };
  });
  // Wave models leave the rows over the ice empty.
  while (rows[rows.length - 1]?.count === 0) rows.pop();
  if (rows.length === 0) throw senseless("row lengths");
  const filled = rows.slice(rows.findIndex((row) => row.count > 0));
  return gridOfRows(filled, firstLon, wraps ? 360 : widthDeg);
}

function gridOfRows(rows: Row[], westLon: number, widthDeg: number): Grid {
  const wraps = widthDeg === 360;
  const lastRow = rows.length - 1;
  const starts = [0];
  for (const { count } of rows) starts.push(starts[starts.length - 1] + count);
  const pointCount = starts[rows.length];
  checkPointCount(pointCount);
  const columns = rows.reduce((most, row) => Math.max(most, row.count), 2);
  const columnDeg = widthDeg / (wraps ? columns : columns - 1);
  const rowOf = rowFinder(Float64Array.from(rows, (row) => row.lat));
  const south = Math.min(rows[0].lat, rows[lastRow].lat);
  const north = Math.max(rows[0].lat, rows[lastRow].lat);
  const bbox = bboxFromSpan(south, westLon, north, widthDeg);

  function locate(lat: number, lon: number, out: Float64Array): boolean {
    if (!(lat >= south - EDGE_DEG && lat <= north + EDGE_DEG)) return false;
    let x = lon - westLon;
    if (x < 0) x += 360;
    if (x < 0 || x >= 360) x = wrap360(x);
    if (!(x <= widthDeg + EDGE_DEG)) {
      if (!(x >= 360 - EDGE_DEG)) return false;
      x = 0;
    }
    const y = rowOf(lat);
    out[0] = (x < widthDeg ? x : widthDeg) / columnDeg;
    out[1] = y < 0 ? 0 : y > lastRow ? lastRow : y;
    return true;
  }

  function surround(place: Float64Array, out: Float64Array): void {
    for (let side = 0, row = place[1] | 0; side < 2; side++) {
      const { count, insetDeg, pointsPerDeg } = rows[row];
      const x = (place[0] * columnDeg - insetDeg) * pointsPerDeg;
      const last = count - 1;
      const column = x < last ? (x > 0 ? x | 0 : 0) : last;
      const next = column < last ? column + 1 : wraps ? 0 : last;
      out[2 * side] = count > 0 ? starts[row] + column : -1;
      out[2 * side + 1] = count > 0 ? starts[row] + next : -1;
      out[4 + side] = x > 0 && next !== column ? x - column : 0;
      if (row < lastRow) row++;
    }
  }

  /** Keeps whole rows. */
  function crop(area: Bbox): GridPart {
    const ends = [area[0], area[2]].map((lat) => Math.min(lastRow, Math.max(0, rowOf(lat))));
    const [from, to] = [Math.floor(Math.min(...ends)), Math.ceil(Math.max(...ends)) + 1];
    return {
      grid: gridOfRows(rows.slice(from, to), westLon, widthDeg),
      cut: (values) => values.slice(starts[from], starts[to]),
    };
  }

  return {
    pointCount,
    columns,
    rows: rows.length,
    wraps,
    bbox,
    outline: () => boxOutline(bbox),
    spacingDeg: lastRow > 0 ? (north - south) / lastRow : columnDeg,
    isGridRelative: false,
    arrange: (values) => values,
    locate,
    surround,
    crop,
  };
}
