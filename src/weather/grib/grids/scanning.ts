/** Scanning mode flags, the same in both editions. */
export const SCANS_WESTWARD = 0x80;
export const SCANS_NORTHWARD = 0x40;
const SCANS_BY_COLUMN = 0x20;
const SCANS_BACK_AND_FORTH = 0x10;

/** Whether a GRIB 2 mode shifts rows or columns by half a step. */
export const isStaggered = (mode: number) => (mode & 0x0e) !== 0;

/** Undoes alternating and column-first order. The first point stays first. */
export function intoRows(
  values: Float32Array,
  columns: number,
  rows: number,
  mode: number,
): Float32Array {
  if (mode & SCANS_BACK_AND_FORTH) {
    const run = mode & SCANS_BY_COLUMN ? rows : columns;
    for (let at = run; at < values.length; at += 2 * run) values.subarray(at, at + run).reverse();
  }
  if (!(mode & SCANS_BY_COLUMN)) return values;
  const turned = new Float32Array(values.length);
  for (let column = 0, from = 0; column < columns; column++) {
    for (let to = column; to < turned.length; to += columns) turned[to] = values[from++];
  }
  return turned;
}
