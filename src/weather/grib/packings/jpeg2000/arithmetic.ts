/* eslint-disable no-var -- V8 checks a module's `let` for initialisation at every use. */
/**
 * The MQ decoder (T.800, annex C). Its registers are module variables, which are the quickest state
 * on Hermes. A code block is decoded without a pause, so jobs never share them.
 */

/** Table C.2: each state's probability, and its successors after the likely and unlikely symbol. */
const PROBABILITIES = [
  0x5601, 0x3401, 0x1801, 0x0ac1, 0x0521, 0x0221, 0x5601, 0x5401, 0x4801, 0x3801, 0x3001, 0x2401,
  0x1c01, 0x1601, 0x5601, 0x5401, 0x5101, 0x4801, 0x3801, 0x3401, 0x3001, 0x2801, 0x2401, 0x2201,
  0x1c01, 0x1801, 0x1601, 0x1401, 0x1201, 0x1101, 0x0ac1, 0x09c1, 0x08a1, 0x0521, 0x0441, 0x02a1,
  0x0221, 0x0141, 0x0111, 0x0085, 0x0049, 0x0025, 0x0015, 0x0009, 0x0005, 0x0001, 0x5601,
];
const AFTER_LIKELY = [
  1, 2, 3, 4, 5, 38, 7, 8, 9, 10, 11, 12, 13, 29, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26,
  27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 44, 45, 45, 46,
];
const AFTER_UNLIKELY = [
  1, 6, 9, 12, 29, 33, 6, 14, 14, 14, 17, 18, 20, 21, 14, 14, 15, 16, 17, 18, 19, 19, 20, 21, 22,
  23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 36, 37, 38, 39, 40, 41, 42, 43, 46,
];
const SWITCHING = [0, 6, 14];

/** The registers hold 16 bits above a byte of the codeword. They stay small integers in a browser. */
const SCALE = 256;
const HALF = 0x8000 * SCALE;

/**
 * A state is a row of that table and a likely symbol. States are odd, and the even number before
 * one stands for its unlikely outcome. Look-ups cost Hermes less than unpacking bits would.
 */
const stateOf = (row: number, likely: number) => 4 * row + 2 * likely + 1;
const byOutcome = (entry: (row: number, likely: number, isLikely: boolean) => number) =>
  Int32Array.from({ length: 4 * 47 }, (_, at) => entry(at >> 2, (at >> 1) & 1, (at & 1) === 1));
const WIDTHS = byOutcome((row) => PROBABILITIES[row] * SCALE);
const SYMBOLS = byOutcome((_, likely, isLikely) => (isLikely ? likely : 1 - likely));
const SUCCESSORS = byOutcome((row, likely, isLikely) =>
  isLikely
    ? stateOf(AFTER_LIKELY[row], likely)
    : stateOf(AFTER_UNLIKELY[row], SWITCHING.includes(row) ? 1 - likely : likely),
);

const { clz32 } = Math;

export const RUN_CONTEXT = 17;
export const UNIFORM_CONTEXT = 18;

/** Table D.7. */
const FIRST_STATES = Int32Array.from([4, ...Array<number>(16).fill(0), 3, 46], (row) =>
  stateOf(row, 0),
);

const contexts = FIRST_STATES.slice();
var bytes: Uint8Array = new Uint8Array(0);
var at = 0;
var lastByte = 0;
var code = 0;
var interval = 0;
var held = 0;

export function resetContexts(): void {
  contexts.set(FIRST_STATES);
}

export function startCodeword(codeword: Uint8Array, raw: boolean): void {
  bytes = codeword;
  at = code = held = 0;
  if (raw) return;
  lastByte = byteAt(at++);
  code = (lastByte * SCALE + nextByte()) << 7;
  held -= 7;
  interval = HALF;
}

/** A codeword is followed by ones without end. */
function byteAt(index: number): number {
  return index < bytes.length ? bytes[index] : 0xff;
}

function nextByte(): number {
  const next = byteAt(at);
  const isStuffed = lastByte === 0xff;
  held = 8;
  if (isStuffed && next > 0x8f) return 0xff;
  at++;
  lastByte = next;
  if (!isStuffed) return next;
  held = 7;
  return 2 * next;
}

export function decide(context: number): number {
  const state = contexts[context];
  const lower = WIDTHS[state];
  const upper = interval - lower;
  // Masks of all ones stand in for branches, which noisy low bits make unpredictable.
  const inLower = (code - lower) >> 31;
  let c = code - lower + (lower & inLower);
  const a = upper + ((lower - upper) & inLower);
  if (a >= HALF) {
    interval = a;
    code = c;
    return SYMBOLS[state];
  }
  const outcome = state + (inLower ^ ((upper - lower) >> 31));
  contexts[context] = SUCCESSORS[outcome];
  let shift = clz32(a) - 8;
  interval = a << shift;
  while (shift > held) {
    shift -= held;
    c = (c << held) + nextByte();
  }
  held -= shift;
  code = c << shift;
  return SYMBOLS[outcome];
}

/** A bit of a pass that bypasses the arithmetic coder. */
export function rawBit(): number {
  if (held === 0) {
    held = code === 0xff ? 7 : 8;
    code = byteAt(at++);
  }
  return (code >> --held) & 1;
}
