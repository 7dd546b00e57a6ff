import type { RasterLevel } from "@/charts/raster/image";
import type { Job } from "@/jobs/job";
import type { Box } from "@/map/graphics";
import type { ThemeName } from "@/ui/themeName";

/** Straight RGBA, a word to a pixel. Signed, since V8 allocates an unsigned word over 31 bits. */
export interface Picture {
  words: Int32Array;
  width: number;
  height: number;
}

const STRIP_PIXELS = 1 << 18;
/** Each halving doubles the rows that a strip needs, so more than this are done in stages. */
const STRIP_HALVINGS = 4;
const EVEN = 0x00ff00ff;

export function blank(width: number, height: number): Picture {
  return { words: new Int32Array(width * height), width, height };
}

export function pictureOf(rgba: Uint8Array, width: number, height: number): Picture {
  const { buffer, byteOffset } = rgba.byteOffset % 4 ? rgba.slice() : rgba;
  return { words: new Int32Array(buffer, byteOffset, width * height), width, height };
}

export const bytesOf = ({ words }: Picture) =>
  new Uint8Array(words.buffer, words.byteOffset, words.byteLength);

/** Puts `part` with its corner at x, y, and drops what falls outside. */
export function paste(whole: Picture, part: Picture, x: number, y: number): void {
  const [left, right] = [Math.max(0, -x), Math.min(part.width, whole.width - x)];
  for (let row = Math.max(0, -y); row < Math.min(part.height, whole.height - y); row++) {
    const line = part.words.subarray(row * part.width + left, row * part.width + right);
    whole.words.set(line, (y + row) * whole.width + x + left);
  }
}

/** Each pixel is the mean of four. An odd last row or column counts twice. */
export function halve({ words, width, height }: Picture): Picture {
  const half = blank(Math.ceil(width / 2), Math.ceil(height / 2));
  const out = half.words;
  for (let y = 0, at = 0; y < height; y += 2) {
    const below = y + 1 < height ? width : 0;
    for (let i = y * width, last = i + width - 1; i <= last; i += 2) {
      const j = i < last ? i + 1 : i;
      const a = words[i];
      const b = words[j];
      const c = words[i + below];
      const d = words[j + below];
      out[at++] = a === b && a === c && a === d ? a : mean(a, b, c, d);
    }
  }
  return half;
}

function mean(a: number, b: number, c: number, d: number): number {
  if ((a & b & c & d) >>> 24 !== 255) return weightedMean([a, b, c, d]);
  // Two channels at a time.
  const even = (a & EVEN) + (b & EVEN) + (c & EVEN) + (d & EVEN) + 0x20002;
  const odd = ((a >>> 8) & EVEN) + ((b >>> 8) & EVEN) + ((c >>> 8) & EVEN) + ((d >>> 8) & EVEN);
  return ((even >>> 2) & EVEN) | ((((odd + 0x20002) >>> 2) & EVEN) << 8);
}

/** A clear pixel has no colour to give. */
function weightedMean(four: number[]): number {
  const weight = four.reduce((sum, word) => sum + (word >>> 24), 0);
  if (weight === 0) return 0;
  let mixed = Math.round(weight / 4) << 24;
  for (let shift = 0; shift < 24; shift += 8) {
    const total = four.reduce((sum, word) => sum + ((word >>> shift) & 255) * (word >>> 24), 0);
    mixed |= Math.round(total / weight) << shift;
  }
  return mixed;
}

/** A window of the picture as it is after that many halvings, read a strip at a time. */
export function* averaged(
  source: RasterLevel,
  halvings: number,
  box: Box,
  theme: ThemeName,
): Job<Picture> {
  if (halvings > STRIP_HALVINGS) {
    return yield* averaged(reduced(source), halvings - STRIP_HALVINGS, box, theme);
  }
  const step = 2 ** halvings;
  const left = box.x * step;
  const width = Math.min(box.width * step, source.width - left);
  const whole = blank(box.width, box.height);
  const rows = Math.max(1, Math.floor(STRIP_PIXELS / width / step));
  for (let row = 0; row < box.height; row += rows) {
    const top = (box.y + row) * step;
    const height = Math.min(Math.min(rows, box.height - row) * step, source.height - top);
    let strip = pictureOf(yield* source.readWindow(left, top, width, height, theme), width, height);
    for (let i = 0; i < halvings; i++) strip = halve(strip);
    paste(whole, strip, 0, row);
    yield;
  }
  return whole;
}

function reduced(source: RasterLevel): RasterLevel {
  return {
    width: Math.ceil(source.width / 2 ** STRIP_HALVINGS),
    height: Math.ceil(source.height / 2 ** STRIP_HALVINGS),
    *readWindow(x, y, width, height, theme) {
      return bytesOf(yield* averaged(source, STRIP_HALVINGS, { x, y, width, height }, theme));
    },
  };
}

/** As `averaged`, at a small part of the cost: one row of the source stands for two of the result. */
export const sketched: typeof averaged = function* (source, halvings, box, theme) {
  const step = 2 ** halvings;
  const whole = blank(box.width, box.height);
  for (let row = 0; row < box.height; row += 2) {
    const y = Math.min((box.y + row + 1) * step, source.height - 1);
    const oneRow: RasterLevel = {
      width: source.width,
      height: 1,
      readWindow: (x, _, w) => source.readWindow(x, y, w, 1, theme),
    };
    const line = yield* averaged(oneRow, halvings, { ...box, y: 0, height: 1 }, theme);
    paste(whole, line, 0, row);
    paste(whole, line, 0, row + 1);
  }
  return whole;
};
