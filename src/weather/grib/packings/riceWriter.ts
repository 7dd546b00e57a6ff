export interface RiceLayout {
  /** The one that gives the shortest stream is kept. */
  blockSizes: number[];
  /** Blocks between reference samples, in whole segments. */
  intervalBlocks: number;
}

/** Every block size and the longest interval that the standard allows. */
export const SHORTEST: RiceLayout = { blockSizes: [8, 16, 32, 64], intervalBlocks: 4096 };

/** Predicted samples, as ecCodes flags its own. */
const FLAGS = 14;
const SEGMENT_BLOCKS = 64;
const REST_OF_SEGMENT = 4;
/** libaec's table of pairs ends at this sum. */
const LARGEST_PAIR = 12;

const ZEROS = -2;
const PAIRED = -1;
const UNCODED = 127;

/** For each block, one of the codings above or the number of low bits to split off. */
interface Plan {
  blockSize: number;
  intervalBlocks: number;
  codes: Int32Array;
  codings: Int8Array;
  length: number;
}

/**
 * Codes unsigned samples of 1 to 24 bits as a predicted CCSDS 121.0-B stream. Each block gets its
 * shortest coding. `options` are the octets that end template 5.42.
 */
export function encodeRice(samples: Int32Array, bits: number, layout: RiceLayout) {
  const { blockSizes, intervalBlocks } = layout;
  const plan = blockSizes
    .map((size) => planBlocks(samples, bits, size, intervalBlocks))
    .reduce((best, each) => (each.length < best.length ? each : best));
  const options = [FLAGS, plan.blockSize, intervalBlocks >> 8, intervalBlocks & 0xff];
  return { options, data: writeBlocks(plan, bits) };
}

const optionBitsFor = (bits: number) => (bits <= 8 ? 3 : bits <= 16 ? 4 : 5);
const pairCode = (a: number, b: number) => ((a + b) * (a + b + 1)) / 2 + b;

/** Differences count 0, -1, +1, -2… until one side runs out of range. The last block ends in zeros. */
function predict(
  samples: Int32Array,
  bits: number,
  blockSize: number,
  intervalBlocks: number,
): Int32Array {
  const codes = new Int32Array(Math.ceil(samples.length / blockSize) * blockSize);
  const most = (1 << bits) - 1;
  for (let at = 1; at < samples.length; at++) {
    const last = samples[at - 1];
    const change = samples[at] - last;
    const size = change < 0 ? -change : change;
    const room = last < most - last ? last : most - last;
    codes[at] = size > room ? room + size : 2 * size - (change < 0 ? 1 : 0);
  }
  for (let at = 0; at < samples.length; at += intervalBlocks * blockSize) codes[at] = samples[at];
  return codes;
}

function planBlocks(
  samples: Int32Array,
  bits: number,
  blockSize: number,
  intervalBlocks: number,
): Plan {
  const codes = predict(samples, bits, blockSize, intervalBlocks);
  const codings = new Int8Array(codes.length / blockSize);
  const optionBits = optionBitsFor(bits);
  const mostSplit = Math.min(bits - 1, (1 << optionBits) - 3);
  let length = 0;
  for (let block = 0; block < codings.length; block++) {
    const start = block * blockSize;
    const end = start + blockSize;
    const from = block % intervalBlocks === 0 ? start + 1 : start;
    const count = end - from;
    let sum = 0;
    for (let at = from; at < end; at++) sum += codes[at];
    if (from > start) length += bits;
    if (sum === 0) {
      codings[block] = ZEROS;
      continue;
    }
    let coding = UNCODED;
    let least = count * bits;
    // The length falls and then rises with the split, so the search stops at the turn.
    for (let split = 0, before = Infinity; split <= mostSplit; split++) {
      let size = count * (split + 1);
      for (let at = from; at < end; at++) size += codes[at] >> split;
      if (size >= before) break;
      before = size;
      if (size < least) {
        least = size;
        coding = split;
      }
    }
    const paired = sum < count ? pairedLength(codes, start, from, end) : Infinity;
    codings[block] = paired < least ? PAIRED : coding;
    length += optionBits + Math.min(paired, least);
  }
  for (let block = 0; block < codings.length; block++) {
    if (codings[block] !== ZEROS) continue;
    const { blocks, code } = zeroRun(codings, block);
    length += optionBits + 2 + code;
    block += blocks - 1;
  }
  return { blockSize, intervalBlocks, codes, codings, length };
}

function pairedLength(codes: Int32Array, start: number, from: number, end: number): number {
  let length = 1;
  for (let at = start; at < end; at += 2) {
    const first = at < from ? 0 : codes[at];
    if (first + codes[at + 1] > LARGEST_PAIR) return Infinity;
    length += pairCode(first, codes[at + 1]) + 1;
  }
  return length;
}

function zeroRun(codings: Int8Array, first: number): { blocks: number; code: number } {
  const left = SEGMENT_BLOCKS - (first % SEGMENT_BLOCKS);
  let blocks = 1;
  while (blocks < left && codings[first + blocks] === ZEROS) blocks++;
  if (blocks <= REST_OF_SEGMENT) return { blocks, code: blocks - 1 };
  return { blocks, code: blocks === left ? REST_OF_SEGMENT : blocks };
}

function writeBlocks(plan: Plan, bits: number): Uint8Array {
  const { blockSize, intervalBlocks, codes, codings, length } = plan;
  const data = new Uint8Array(Math.ceil(length / 8));
  const optionBits = optionBitsFor(bits);
  let position = 0;
  const put = (value: number, width: number) => {
    for (let bit = width - 1; bit >= 0; bit--, position++) {
      data[position >> 3] |= ((value >> bit) & 1) << (7 - (position & 7));
    }
  };
  const putUnary = (zeros: number) => {
    position += zeros;
    data[position >> 3] |= 0x80 >> (position++ & 7);
  };

  for (let block = 0; block < codings.length; block++) {
    const coding = codings[block];
    const start = block * blockSize;
    const end = start + blockSize;
    let from = start;
    if (coding < 0) put(coding === PAIRED ? 1 : 0, optionBits + 1);
    else put(coding === UNCODED ? -1 : coding + 1, optionBits);
    if (block % intervalBlocks === 0) put(codes[from++], bits);

    if (coding === ZEROS) {
      const { blocks, code } = zeroRun(codings, block);
      putUnary(code);
      block += blocks - 1;
    } else if (coding === PAIRED) {
      for (let at = start; at < end; at += 2) {
        putUnary(pairCode(at < from ? 0 : codes[at], codes[at + 1]));
      }
    } else if (coding === UNCODED) {
      for (let at = from; at < end; at++) put(codes[at], bits);
    } else {
      for (let at = from; at < end; at++) putUnary(codes[at] >> coding);
      for (let at = from; at < end; at++) put(codes[at], coding);
    }
  }
  return data;
}
