import { viewOf } from "@/bytes/source";
import type { KapFile } from "@/charts/kap/header";
import { type RowShape, surveyRow } from "@/charts/kap/runs";
import { awaited, type Job } from "@/jobs/job";

const SCAN_BYTES = 64 * 1024;
/** A row number takes at most this many bytes. */
const NUMBER_BYTES = 4;

export interface RowIndex {
  /** Row y lies from `starts[y]` to `starts[y + 1]`, which are equal if it is missing. */
  starts: Uint32Array;
  /** How many rows there are before the file ends. */
  count: number;
  /** What the top row is called: 1 by chart offices, 0 by imgkap. */
  firstNumber: number;
  /** It was read from the file, not found by a scan. */
  isStored: boolean;
}

export type RowFile = KapFile & RowShape & { height: number };

export function* findRows(file: RowFile): Job<RowIndex> {
  const firstNumber = (yield* numberAt(file, file.rowsStart)) === 0 ? 0 : 1;
  return (yield* storedIndex(file, firstNumber)) ?? (yield* scanRows(file, firstNumber));
}

function* numberAt(file: RowFile, at: number): Job<number> {
  return surveyRow(yield* awaited(file.source.read(at, NUMBER_BYTES)), 0, file).number;
}

/** The file's own table, unless it is absent, damaged or stale after an edit of the header. */
function* storedIndex(file: RowFile, firstNumber: number): Job<RowIndex | undefined> {
  const { source, height, rowsStart } = file;
  const length = 4 * height + 4;
  const tableAt = source.size - length;
  if (tableAt < rowsStart) return undefined;
  const starts = risingTable(yield* awaited(source.read(tableAt, length)));
  if (!starts || starts[0] !== rowsStart || starts[height] !== tableAt) return undefined;
  for (const y of [height >> 1, height - 1]) {
    if ((yield* numberAt(file, starts[y])) !== y + firstNumber) return undefined;
  }
  return { starts, count: height, firstNumber, isStored: true };
}

function risingTable(bytes: Uint8Array): Uint32Array | undefined {
  const view = viewOf(bytes);
  const starts = new Uint32Array(bytes.length >> 2);
  for (let y = 0; y < starts.length; y++) {
    starts[y] = view.getUint32(4 * y);
    if (y > 0 && starts[y] <= starts[y - 1]) return undefined;
  }
  return starts;
}

/** Rows go by their own numbers, so that damage cannot move the rest of the chart up or down. */
function* scanRows(file: RowFile, firstNumber: number): Job<RowIndex> {
  const { source, height, rowsStart } = file;
  const starts = new Uint32Array(height + 1).fill(rowsStart);
  let count = 0;
  let previous = NaN;

  /** Gives how many bytes it has used. */
  function takeRows(bytes: Uint8Array, offset: number): number {
    let at = 0;
    while (count < height) {
      while (bytes[at] === 0 && offset + at > rowsStart) at++;
      const { number, end } = surveyRow(bytes, at, file);
      if (end < 0) break;
      const y = number - firstNumber;
      // After a gap, a number is believed only if it follows the one before.
      if (y === count || (y === previous + 1 && y > count && y < height)) {
        starts.fill(offset + at, count, y + 1);
        count = y + 1;
        starts[count] = offset + end;
      }
      previous = y;
      at = end;
    }
    return at;
  }

  for (let offset = rowsStart, length = SCAN_BYTES; count < height;) {
    const used = takeRows(yield* awaited(source.read(offset, length)), offset);
    if (offset + length >= source.size) break;
    if (used === 0) length *= 2;
    offset += used;
    yield offset / source.size;
  }
  starts.fill(starts[count], count);
  return { starts, count, firstNumber, isStored: false };
}
