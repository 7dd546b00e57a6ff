/** A list as the file has it: a stretch of fixed-size rows. Far cheaper to make than a subarray. */
export interface Rows {
  bytes: Uint8Array;
  start: number;
  length: number;
}

export const NO_ROWS: Rows = { bytes: new Uint8Array(), start: 0, length: 0 };

/** A copy in which the bytes `from` to `to` have given way to `added`. */
export function spliceRows(rows: Rows, from: number, to: number, added: Rows): Rows {
  const old = rows.bytes.subarray(rows.start, rows.start + rows.length);
  const bytes = new Uint8Array(rows.length - (to - from) + added.length);
  bytes.set(old.subarray(0, from));
  bytes.set(added.bytes.subarray(added.start, added.start + added.length), from);
  bytes.set(old.subarray(to), from + added.length);
  return { bytes, start: 0, length: bytes.length };
}
