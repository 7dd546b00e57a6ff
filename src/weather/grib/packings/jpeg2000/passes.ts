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

// A sample's flags. Bits 8 to 11 are the minus signs of north, south, west and east, and 15 its own.
const NEIGHBOURS = 0xff;
const SIGNIFICANT = 0x1000;
const REFINED = 0x2000;
const VISITED = 0x4000;

/** The largest block, 1024 by 4, with a border of one sample. */
const CAPACITY = 1026 * 6;
const allFlags = new Uint16Array(CAPACITY);
/** Doubles, since a 32-bit field has coefficients of more than 32 bits. */
const coefficients = new Float64Array(CAPACITY);
var width = 0;
var height = 0;
var causal = false;

/**
 * Decodes a block's bit planes (T.800, annex D). Each coefficient is the middle of the range left
 * open. They have a border of one sample, and last until the next call.
 */
export function decodeBlock(block: CodeBlock, style: number): Float64Array {
  width = (block.x1 - block.x0) | 0;
  height = (block.y1 - block.y0) | 0;
  causal = (style & Style.causal) !== 0;
  allFlags.fill(0, 0, (width + 2) * (height + 2));
  coefficients.fill(0, 0, (width + 2) * (height + 2));
  const contexts = SIGNIFICANCE_CONTEXTS[block.band.highX + 2 * block.band.highY];
  let pass = 0;
  for (const { passes, chunks } of block.segments) {
    const raw = (style & Style.bypass) !== 0 && pass >= FIRST_RAW_PASS && pass % 3 !== 0;
    startCodeword(chunks.length === 1 ? chunks[0] : joinBytes(chunks), raw);
    for (const end = pass + passes; pass < end; pass++) {
      if (pass === 0 || style & Style.reset) resetContexts();
      const weight = 2 ** (block.planes - 1 - Math.ceil(pass / 3));
      if (pass % 3 === 1) propagate(contexts, weight * 1.5, raw);
      else if (pass % 3 === 2) refine(weight / 2, raw);
      else {
        cleanUp(contexts, weight * 1.5);
        if (style & Style.segmentMarks && uniformBits(4) !== 0b1010) throw damagedValues();
      }
    }
  }
  return coefficients;
}

function uniformBits(count: number): number {
  let value = 0;
  for (let i = 0; i < count; i++) value = (value << 1) | decide(UNIFORM_CONTEXT);
  return value;
}

/** Reads the sign of a newly significant sample, and tells its neighbours. Gives 1 or -1. */
function readSign(at: number, topOfStripe: boolean, raw: boolean): number {
  const flags = allFlags;
  const own = flags[at];
  const context = signContexts[(own & 15) | ((own >> 4) & 0xf0)];
  const minus = raw ? rawBit() : decide(context >> 1) ^ (context & 1);
  const mark = 1 | (minus << 8);
  const above = at - width - 2;
  const below = at + width + 2;
  if (!(topOfStripe && causal)) {
    flags[above - 1] |= 0x10;
    flags[above] |= mark << 1;
    flags[above + 1] |= 0x20;
  }
  flags[at - 1] |= mark << 3;
  flags[at] = own | SIGNIFICANT | (minus << 15);
  flags[at + 1] |= mark << 2;
  flags[below - 1] |= 0x40;
  flags[below] |= mark;
  flags[below + 1] |= 0x80;
  return 1 - 2 * minus;
}

function propagate(contexts: Uint8Array, magnitude: number, raw: boolean): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const span = (y + 4 <= height ? 4 : height - y) * stride;
    for (let top = (y + 1) * stride + 1, last = top + width; top < last; top++) {
      for (let at = top, end = top + span; at < end; at += stride) {
        const own = flags[at];
        if (own === 0 || own & SIGNIFICANT) continue;
        flags[at] = own | VISITED;
        if (raw ? rawBit() : decide(contexts[own & NEIGHBOURS])) {
          coefficients[at] = readSign(at, at === top, raw) * magnitude;
        }
      }
    }
  }
}

function refine(change: number, raw: boolean): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const span = (y + 4 <= height ? 4 : height - y) * stride;
    for (let top = (y + 1) * stride + 1, last = top + width; top < last; top++) {
      for (let at = top, end = top + span; at < end; at += stride) {
        const own = flags[at];
        if ((own & (SIGNIFICANT | VISITED)) !== SIGNIFICANT) continue;
        const bit = raw ? rawBit() : decide(own & REFINED ? 16 : own & NEIGHBOURS ? 15 : 14);
        coefficients[at] += (2 * (bit ^ (own >> 15)) - 1) * change;
        flags[at] = own | REFINED;
      }
    }
  }
}

function cleanUp(contexts: Uint8Array, magnitude: number): void {
  const flags = allFlags;
  const stride = width + 2;
  for (let y = 0; y < height; y += 4) {
    const whole = y + 4 <= height;
    const span = (whole ? 4 : height - y) * stride;
    for (let top = (y + 1) * stride + 1, last = top + width; top < last; top++) {
      let at = top;
      if (
        whole &&
        !(flags[at] || flags[at + stride] | flags[at + 2 * stride] | flags[at + 3 * stride])
      ) {
        if (!decide(RUN_CONTEXT)) continue;
        at += uniformBits(2) * stride;
        coefficients[at] = readSign(at, at === top, false) * magnitude;
        at += stride;
      }
      for (const end = top + span; at < end; at += stride) {
        const own = flags[at];
        if (own & (SIGNIFICANT | VISITED)) flags[at] = own & ~VISITED;
        else if (decide(contexts[own & NEIGHBOURS])) {
          coefficients[at] = readSign(at, at === top, false) * magnitude;
        }
      }
    }
  }
}
