import type { Grid } from "@/weather/grib/grids/grid";

/** A scalar or one part of a vector, at one time. */
export interface Plane {
  grid: Grid;
  values: Float32Array;
}

/** Reads a position, `along` the way from one time (0) to the next (1). */
export type Reader = (lat: number, lon: number, along: number, out: Float64Array) => boolean;

/**
 * Reads between two times, each one plane or a vector's two. Nearly always they share a grid, and
 * then a read is one call that locates once. Other cases are put together from such readers.
 */
export function readerOf(before: Plane[], after: Plane[], scale: number): Reader {
  const { grid } = before[0];
  if (after[0].grid !== grid || after[1]?.grid !== before[1]?.grid) {
    return blended(readerOf(before, before, scale), readerOf(after, after, scale), before.length);
  }
  const part = (at: number) => onOneGrid([before[at]], [after[at]], scale);
  if (before.length === 1) return part(0);
  const reader =
    before[1].grid === grid ? onOneGrid(before, after, scale) : paired(part(0), part(1));
  return grid.isGridRelative && grid.yAxisBearing ? turnedTrue(reader, grid.yAxisBearing) : reader;
}

const place = new Float64Array(2);
const cell = new Float64Array(6);

function onOneGrid(before: Plane[], after: Plane[], scale: number): Reader {
  const { columns, rows, wraps, locate, surround } = before[0].grid;
  const lastColumn = columns - 1;
  const lastRow = rows - 1;
  const pastLastColumn = wraps ? -lastColumn : 0;
  const isVector = before.length > 1;
  const x0 = before[0].values;
  const x1 = after[0].values;
  const y0 = before[before.length - 1].values;
  const y1 = after[after.length - 1].values;

  return (lat, lon, along, out) => {
    if (!locate(lat, lon, place)) return false;
    let across = place[0];
    let down = place[1];
    const column = across < lastColumn ? across | 0 : lastColumn;
    const row = down | 0;
    across -= column;
    down -= row;
    let a = row * columns + column;
    let b = a + (column < lastColumn ? 1 : pastLastColumn);
    let c = row < lastRow ? a + columns : a;
    let d = c + b - a;
    let acrossNext = across;
    if (surround) {
      surround(place, cell);
      a = cell[0] | 0;
      b = cell[1] | 0;
      c = cell[2] | 0;
      d = cell[3] | 0;
      across = cell[4];
      acrossNext = cell[5];
    }
    const wd = acrossNext * down;
    const wc = down - wd;
    const wb = across - across * down;
    const wa = 1 - down - wb;

    // Written out, since on Hermes a call costs as much as the sum.
    let from = x0[a] * wa + x0[b] * wb + x0[c] * wc + x0[d] * wd;
    let to = x1[a] * wa + x1[b] * wb + x1[c] * wc + x1[d] * wd;
    let x = from + (to - from) * along;
    if (x !== x) x = besideGaps(x0, x1, along, a, b, c, d, across, acrossNext, down);
    if (x !== x) return false;
    if (isVector) {
      from = y0[a] * wa + y0[b] * wb + y0[c] * wc + y0[d] * wd;
      to = y1[a] * wa + y1[b] * wb + y1[c] * wc + y1[d] * wd;
      let y = from + (to - from) * along;
      if (y !== y) y = besideGaps(y0, y1, along, a, b, c, d, across, acrossNext, down);
      if (y !== y) return false;
      out[1] = y * scale;
    }
    out[0] = x * scale;
    return true;
  };
}

/**
 * A cell with missing corners, as on a coast. It has a value where its nearest corner has one, made
 * from the corners that are present.
 */
function besideGaps(
  before: Float32Array,
  after: Float32Array,
  along: number,
  a: number,
  b: number,
  c: number,
  d: number,
  across: number,
  acrossNext: number,
  down: number,
): number {
  const nearest = down < 0.5 ? (across < 0.5 ? 0 : 1) : acrossNext < 0.5 ? 2 : 3;
  let sum = 0;
  let weights = 0;
  for (let corner = 0; corner < 4; corner++) {
    const at = corner < 2 ? (corner === 0 ? a : b) : corner === 2 ? c : d;
    const value = (along < 1 ? before[at] * (1 - along) : 0) + (along > 0 ? after[at] * along : 0);
    if (value === value) {
      const share = corner & 2 ? acrossNext : across;
      const weight = (corner & 1 ? share : 1 - share) * (corner & 2 ? down : 1 - down);
      sum += value * weight;
      weights += weight;
    } else if (corner === nearest) return NaN;
  }
  return sum / weights;
}

/** Between two times whose grids differ. */
function blended(before: Reader, after: Reader, parts: number): Reader {
  const later = new Float64Array(2);
  return (lat, lon, along, out) => {
    if (along === 0 || along === 1) return (along === 0 ? before : after)(lat, lon, 0, out);
    if (!after(lat, lon, 0, later) || !before(lat, lon, 0, out)) return false;
    for (let part = 0; part < parts; part++) out[part] += (later[part] - out[part]) * along;
    return true;
  };
}

/** A vector whose parts lie on different grids. */
function paired(x: Reader, y: Reader): Reader {
  const second = new Float64Array(1);
  return (lat, lon, along, out) => {
    if (!y(lat, lon, along, second) || !x(lat, lon, along, out)) return false;
    out[1] = second[0];
    return true;
  };
}

function turnedTrue(reader: Reader, bearingAt: (lat: number, lon: number) => number): Reader {
  return (lat, lon, along, out) => {
    if (!reader(lat, lon, along, out)) return false;
    const bearing = bearingAt(lat, lon);
    const sin = Math.sin(bearing);
    const cos = Math.cos(bearing);
    const x = out[0];
    out[0] = x * cos + out[1] * sin;
    out[1] = out[1] * cos - x * sin;
    return true;
  };
}
