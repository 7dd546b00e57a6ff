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

/** By state and likely symbol: the probability, both successors and that symbol, in one word. */
const STATES = Int32Array.from({ length: 94 }, (_, index) => {
  const [state, symbol] = [index >> 1, index & 1];
  const likely = AFTER_LIKELY[state] * 2 + symbol;
  const unlikely = AFTER_UNLIKELY[state] * 2 + (SWITCHING.includes(state) ? 1 - symbol : symbol);
  return (PROBABILITIES[state] << 16) | (unlikely << 8) | (likely << 1) | symbol;
});

export const RUN_CONTEXT = 17;
export const UNIFORM_CONTEXT = 18;

const contexts = new Int32Array(19);
var bytes: Uint8Array = new Uint8Array(0);
var at = 0;
var code = 0;
var interval = 0;
var held = 0;

export function resetContexts(): void {
  contexts.fill(STATES[0]);
  contexts[0] = STATES[4 * 2];
  contexts[RUN_CONTEXT] = STATES[3 * 2];
  contexts[UNIFORM_CONTEXT] = STATES[46 * 2];
}

export function startCodeword(codeword: Uint8Array, raw: boolean): void {
  bytes = codeword;
  at = code = held = 0;
  if (raw) return;
  code = byteAt(0) << 16;
  code = (code + nextByte()) << 7;
  held -= 7;
  interval = 0x8000;
}

/** A codeword is followed by ones without end. */
function byteAt(index: number): number {
  return index < bytes.length ? bytes[index] : 0xff;
}

function nextByte(): number {
  const next = byteAt(at + 1);
  const stuffed = byteAt(at) === 0xff;
  held = 8;
  if (stuffed && next > 0x8f) return 0xff00;
  at++;
  if (!stuffed) return next << 8;
  held = 7;
  return next << 9;
}

export function decide(context: number): number {
  const state = contexts[context];
  const probability = state >> 16;
  const upper = (interval - probability) | 0;
  // Masks of all ones stand in for branches, which noisy low bits make unpredictable.
  const inLower = ((code >>> 16) - probability) >> 31;
  let c = (code - ((probability << 16) & ~inLower)) | 0;
  const a = (probability & inLower) | (upper & ~inLower);
  if (a >= 0x8000) {
    interval = a;
    code = c;
    return state & 1;
  }
  const unlikely = (inLower ^ ((upper - probability) >> 31)) & 1;
  contexts[context] = STATES[(state >> (1 + 7 * unlikely)) & 127];
  let shift = Math.clz32(a) - 16;
  interval = a << shift;
  while (shift > held) {
    shift -= held;
    c = ((c << held) + nextByte()) | 0;
  }
  held -= shift;
  code = c << shift;
  return (state ^ unlikely) & 1;
}

/** A bit of a pass that bypasses the arithmetic coder. */
export function rawBit(): number {
  if (held === 0) {
    held = code === 0xff ? 7 : 8;
    code = byteAt(at++);
  }
  return (code >> --held) & 1;
}
