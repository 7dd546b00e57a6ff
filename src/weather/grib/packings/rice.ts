import { viewOf } from "@/bytes/source";
import { readBits, WORD_BITS } from "@/weather/grib/packings/bits";
import { damagedValues, requireBits } from "@/weather/grib/packings/packing";

/** A run of zero blocks stays within a segment of this many. */
const SEGMENT_BLOCKS = 64;
const REST_OF_SEGMENT = 4;

const { clz32, imul } = Math;

/** Sums the bits in pairs, then in fours, then in bytes. */
function onesIn(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Reads the blocks of a CCSDS 121.0-B stream, each in the coding that its first bits name. */
export class RiceReader {
  private position = 0;
  private readonly optionBits: number;
  private readonly view: DataView;

  constructor(
    private readonly data: Uint8Array,
    private readonly bits: number,
    private readonly blockSize: number,
    isRestricted: boolean,
  ) {
    this.view = viewOf(data);
    if (isRestricted && bits <= 4) this.optionBits = bits <= 2 ? 1 : 2;
    else this.optionBits = bits <= 8 ? 3 : bits <= 16 ? 4 : 5;
  }

  /** Fills `samples` with whole blocks until it holds `count`. If skipped, they are of no use. */
  readInterval(
    samples: Int32Array,
    count: number,
    hasReference: boolean,
    isSkipped: boolean,
  ): void {
    const { bits, blockSize, optionBits } = this;
    const uncoded = (1 << optionBits) - 1;
    for (let at = 0, end = 0; at < count; at = end) {
      const start = at;
      end = at + blockSize;
      const option = this.read(optionBits);
      const isPaired = option === 0 && this.read(1) === 1;
      if (hasReference && at === 0) samples[at++] = this.read(bits);

      if (option === uncoded) {
        samples.fill(0, at, end);
        this.appendBits(samples, at, end, bits);
      } else if (option > 0 && isSkipped) {
        this.skipUnary(end - at);
        this.position += (end - at) * (option - 1);
      } else if (option > 0) {
        this.readUnary(samples, at, end);
        if (option > 1) this.appendBits(samples, at, end, option - 1);
      } else if (isPaired) {
        this.readPairs(samples, start, at, end);
      } else {
        this.readUnary(samples, at, at + 1);
        const code = samples[at];
        const left = SEGMENT_BLOCKS - ((start / blockSize) % SEGMENT_BLOCKS);
        const blocks = code === REST_OF_SEGMENT ? left : code < REST_OF_SEGMENT ? code + 1 : code;
        if (blocks > left) throw damagedValues();
        end = start + blocks * blockSize;
        samples.fill(0, at, end);
      }
    }
    requireBits(this.data, this.position);
  }

  skipToByte(): void {
    this.position = (this.position + 7) & ~7;
  }

  private read(bits: number): number {
    const value = readBits(this.data, this.position, bits);
    this.position += bits;
    return value;
  }

  /** Each sample is the count of zeros before the next one bit. */
  private readUnary(samples: Int32Array, from: number, to: number): void {
    const { data, view } = this;
    const lastWord = data.length - 4;
    let position = this.position | 0;
    // The unread bits from `position` up to the byte `next`, at the top of the word.
    let next = (position >>> 3) + 1;
    let word = data[next - 1] << (24 + (position & 7));
    for (let i = from; i < to; i++) {
      const start = position;
      while (word === 0) {
        if (next > lastWord) throw damagedValues();
        position = next << 3;
        word = view.getInt32(next);
        next += 4;
      }
      const zeros = clz32(word);
      word = (word << zeros) << 1;
      samples[i] = position + zeros - start;
      position = (position + zeros + 1) | 0;
    }
    this.position = position;
  }

  /** Passes `count` one bits, counting them a word at a time. */
  private skipUnary(count: number): void {
    const { data, view } = this;
    for (let position = this.position | 0; ; position = (position & ~7) + 32) {
      if (position >>> 3 > data.length - 4) throw damagedValues();
      let word = view.getInt32(position >>> 3) << (position & 7);
      count -= onesIn(word);
      if (count > 0) continue;
      for (; count < 0; count++) word &= (word - 1) | 0;
      this.position = position + clz32(word & (-word | 0)) + 1;
      return;
    }
  }

  /** Shifts the next `bits` into the low end of each sample. */
  private appendBits(samples: Int32Array, from: number, to: number, bits: number): void {
    const { data, view } = this;
    let position = this.position | 0;
    this.position += (to - from) * bits;
    requireBits(data, this.position);
    if (bits > WORD_BITS) {
      for (let i = from; i < to; i++, position += bits) {
        samples[i] = (samples[i] << bits) | readBits(data, position, bits);
      }
      return;
    }
    const shift = 32 - bits;
    for (let i = from; i < to; i++, position = (position + bits) | 0) {
      const word = view.getInt32(position >>> 3) << (position & 7);
      samples[i] = (samples[i] << bits) | (word >>> shift);
    }
  }

  /** The "second extension": one code numbers two small samples, along the diagonals of their sum. */
  private readPairs(samples: Int32Array, start: number, from: number, to: number): void {
    for (let i = start; i < to; i += 2) {
      this.readUnary(samples, i + 1, i + 2);
      let sum = 0;
      while (samples[i + 1] > sum) samples[i + 1] -= ++sum;
      if (i >= from) samples[i] = sum - samples[i + 1];
    }
  }
}
