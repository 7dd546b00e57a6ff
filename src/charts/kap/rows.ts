import type { RowFile, RowIndex } from "@/charts/kap/rowIndex";
import { paintRow, surveyRow } from "@/charts/kap/runs";
import { awaited, type Job } from "@/jobs/job";

/** The most that is read, and the most that is painted, between two pauses. */
const BAND_BYTES = 128 * 1024;
const BAND_PIXELS = 1024 * 1024;

const STORED_INDICES = Uint32Array.from({ length: 128 }, (_, index) => index);

export interface PixelWindow {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** A chart's picture, of which only the rows asked for are ever read. */
export class KapRows {
  constructor(
    private readonly file: RowFile,
    readonly index: RowIndex,
  ) {}

  /** Fills `out` with the window's `colours`, or with the palette indices as stored. */
  *read(
    window: PixelWindow,
    out: Uint8Array | Uint32Array,
    colours: Uint32Array = STORED_INDICES,
  ): Job<void> {
    const { x, y, w, h } = window;
    const { starts } = this.index;
    const { depth } = this.file;
    yield* this.inBands(y, y + h, Math.ceil(BAND_PIXELS / w), (bytes, top, bottom) => {
      const offset = starts[top];
      for (let row = top; row < bottom; row++) {
        const at = starts[row] - offset;
        const end = starts[row + 1] - offset;
        paintRow(bytes, at, end, depth, x, x + w, colours, out, (row - y) * w - x);
      }
    });
  }

  /** Reads the whole file to count the rows, up to where it ends, that are lost or garbled. */
  *countDamaged(): Job<number> {
    const { starts, count, firstNumber } = this.index;
    let damaged = 0;
    yield* this.inBands(0, count, Infinity, (bytes, top, bottom) => {
      for (let row = top; row < bottom; row++) {
        const own = bytes.subarray(starts[row] - starts[top], starts[row + 1] - starts[top]);
        const { number, isSound } = surveyRow(own, 0, this.file);
        if (!isSound || number !== row + firstNumber) damaged++;
      }
    });
    return damaged;
  }

  private *inBands(
    first: number,
    end: number,
    maxRows: number,
    work: (bytes: Uint8Array, top: number, bottom: number) => void,
  ): Job<void> {
    const { starts, count } = this.index;
    const last = Math.min(end, count);
    for (let top = first; top < last;) {
      const bottom = bandEnd(starts, top, Math.min(last, top + maxRows));
      const length = starts[bottom] - starts[top];
      work(yield* awaited(this.file.source.read(starts[top], length)), top, bottom);
      top = bottom;
      yield (top - first) / (last - first);
    }
  }
}

function bandEnd(starts: Uint32Array, top: number, limit: number): number {
  const lastByte = starts[top] + BAND_BYTES;
  if (starts[limit] <= lastByte) return limit;
  let bottom = top + 1;
  while (starts[bottom + 1] <= lastByte) bottom++;
  return bottom;
}
