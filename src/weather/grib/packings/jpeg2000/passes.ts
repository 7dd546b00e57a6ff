/* eslint-disable no-var -- V8 checks a module's `let` for initialisation at every use. */
import { joinBytes } from "@/bytes/source";
import * as arithmetic from "@/weather/grib/packings/jpeg2000/arithmetic";
import { SIGN_CONTEXTS, SIGNIFICANCE_CONTEXTS } from "@/weather/grib/packings/jpeg2000/contexts";
import type { CodeBlock } from "@/weather/grib/packings/jpeg2000/layout";
import { Style } from "@/weather/grib/packings/jpeg2000/parameters";
import { damagedValues } from "@/weather/grib/packings/packing";

/** From this pass on, the bypass style stores all but clean-up passes as plain bits. */
export const FIRST_RAW_PASS = 10;

// Local names spare the hot loops a look-up through the module at every call.
const { decide, rawBit, resetContexts, startCodeword, RUN_CONTEXT, UNIFORM_CONTEXT } = arithmetic;
const signContexts = SIGN_CONTEXTS;

/*
 * A stripe's column of four samples has one word of flags, so that a pass skips it in one test.
 * Bits 0 to 17 say which samples are significant, three to a row, from the row above to the row
 * below. A sample's bit is thus eight times that of the one above it. The loops multiply and add
 * where they can, which Hermes does in half the time of a shift or a mask.
 */
const TOP = 0x10;
const BOTTOM = 0x2000;
const ALL_FOUR = 0x2490;
const NEIGHBOURS = 0x1ef;
const TO_VISITED = 14;
/** A sample's bit times these says that this plane has visited it, or that it has been refined. */
const VISITED = 1 << TO_VISITED;
const REFINED = 2 * VISITED;

/** The largest block, 1024 by 4, with a border of one sample or one stripe. */
const allFlags = new Int32Array(1026 * 3);
/** What `decodeBlock` gives, with a border of one sample: 1, -1, or 0 where the magnitude is stale. */
export const signs = new Int8Array(1026 * 6);
/** Each is the middle of the range left open. Doubles, since those of a 32-bit field need more bits. */
export const magnitudes = new Float64Array(signs.length);
var width = 0;
var height = 0;
var causal = false;

/** Decodes a block's bit planes (T.800, annex D) into `signs` and `magnitudes`. */
export function decodeBlock(block: CodeBlock, style: number): void {
  width = (block.x1 - block.x0) | 0;
  height = (block.y1 - block.y0) | 0;
  causal = (style & Style.causal) !== 0;
  allFlags.fill(0, 0, (width + 2) * ((height + 11) >> 2));
  signs.fill(0, 0, (width + 2) * (height + 2));
  const contexts = SIGNIFICANCE_CONTEXTS[block.band.highX + 2 * block.band.highY];
  let weight = 2 ** (block.planes - 1);
  let pass = 0;
  for (const { passes, chunks } of block.segments) {
    const raw = (style & Style.bypass) !== 0 && pass >= FIRST_RAW_PASS && pass % 3 !== 0;
    startCodeword(chunks.length === 1 ? chunks[0] : joinBytes(chunks), raw);
    for (const end = pass + passes; pass < end; pass++) {
      if (pass === 0 || style & Style.reset) resetContexts();
      if (pass % 3 === 1) propagate(contexts, weight * 1.5, raw);
      else if (pass % 3 === 2) refine(weight / 2, raw);
      else {
        cleanUp(contexts, weight * 1.5);
        if (style & Style.segmentMarks && uniformBits(4) !== 0b1010) throw damagedValues();
        weight /= 2;
      }
    }
  }
}

function uniformBits(count: number): number {
  let value = 0;
  for (let i = 0; i < count; i++) value = (value << 1) | decide(UNIFORM_CONTEXT);
  return value;
}

/** The bits of the samples that the stripe at `y` has. */
const rowsAt = (y: number) =>
  y + 4 <= height ? ALL_FOUR : ALL_FOUR & ~(-TOP << (3 * (height - y)));

/** Reads the sign of a newly significant sample, and tells the columns round its own. */
function readSign(column: number, own: number, at: number, raw: boolean): void {
  const flags = allFlags;
  const stride = width + 2;
  const below = causal && own === BOTTOM ? 0 : signs[at + stride];
  const context =
    signContexts[5 * (signs[at - 1] + signs[at + 1]) + signs[at - stride] + below + 12];
  signs[at] = 1 - 2 * (raw ? rawBit() : decide(context >> 1) ^ (context & 1));
  flags[column - 1] |= own * 2;
  flags[column + 1] |= own >> 1;
  if (own === TOP && !causal) {
    flags[column - stride - 1] |= 1 << 17;
    flags[column - stride] |= 1 << 16;
    flags[column - stride + 1] |= 1 << 15;
  } else if (own === BOTTOM) {
    flags[column + stride - 1] |= 4;
    flags[column + stride] |= 2;
    flags[column + stride + 1] |= 1;
  }
}

function propagate(contexts: Int8Array, magnitude: number, raw: boolean): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const rows = rowsAt(y);
    const toSample = (y - (y >> 2)) * stride;
    for (let column = ((y >> 2) + 1) * stride + 1, end = column + width; column < end; column++) {
      let word = flags[column];
      if (word === 0) continue;
      const left = rows & ~word;
      let at = column + toSample;
      for (let own = TOP, shift = 0; own <= left; own *= 8, shift += 3, at += stride) {
        const context = contexts[(word >> shift) & 0x1ff];
        if (context <= 0) continue;
        word += own * VISITED;
        if ((raw ? rawBit() : decide(context)) === 0) continue;
        word += own;
        magnitudes[at] = magnitude;
        readSign(column, own, at, raw);
      }
      flags[column] = word;
    }
  }
}

function refine(change: number, raw: boolean): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const toSample = (y - (y >> 2)) * stride;
    for (let column = ((y >> 2) + 1) * stride + 1, end = column + width; column < end; column++) {
      const word = flags[column];
      if (word === 0) continue;
      const left = word & ALL_FOUR & ~(word >> TO_VISITED);
      flags[column] = word | (left * REFINED);
      for (let own = TOP, at = column + toSample; own <= left; own *= 8, at += stride) {
        if ((left & own) === 0) continue;
        const context = word & (own * REFINED) ? 16 : word & ((own >> 4) * NEIGHBOURS) ? 15 : 14;
        magnitudes[at] += (2 * (raw ? rawBit() : decide(context)) - 1) * change;
      }
    }
  }
}

function cleanUp(contexts: Int8Array, magnitude: number): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const rows = rowsAt(y);
    const toSample = (y - (y >> 2)) * stride;
    for (let column = ((y >> 2) + 1) * stride + 1, end = column + width; column < end; column++) {
      let word = flags[column];
      // A quiet column is coded as a run: whether a sample turns significant, and which is first.
      let isKnown = word === 0 && rows === ALL_FOUR;
      if (isKnown && decide(RUN_CONTEXT) === 0) continue;
      const first = isKnown ? uniformBits(2) : 0;
      let at = column + toSample + first * stride;
      const left = rows & ~(word | (word >> TO_VISITED));
      for (
        let shift = 3 * first, own = TOP << shift;
        own <= left;
        own *= 8, shift += 3, at += stride
      ) {
        if ((left & own) === 0) continue;
        if (!isKnown && decide(contexts[(word >> shift) & 0x1ff]) === 0) continue;
        isKnown = false;
        word += own;
        magnitudes[at] = magnitude;
        readSign(column, own, at, false);
      }
      flags[column] = word & ~(ALL_FOUR * VISITED);
    }
  }
}
