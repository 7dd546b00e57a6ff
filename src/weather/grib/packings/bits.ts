import { viewOf } from "@/bytes/source";

/** The widest integer that one 32-bit load holds at any bit position. */
export const WORD_BITS = 25;

/** Reads one unsigned integer of any width. The data must have `SPARE_BYTES` after it. */
export function readBits(data: Uint8Array, position: number, bits: number): number {
  if (bits > WORD_BITS) {
    return readBits(data, position, bits - 16) * 65536 + readBits(data, position + bits - 16, 16);
  }
  const at = position >>> 3;
  const word = (data[at] << 24) | (data[at + 1] << 16) | (data[at + 2] << 8) | data[at + 3];
  return (word >> (32 - bits - (position & 7))) & ~(-1 << bits);
}

/** A list of `base + integer * step`, read from a bit position. */
export function readIntegers(
  data: Uint8Array,
  position: number,
  bits: number,
  base: number,
  step: number,
  count: number,
): Int32Array {
  const list = new Int32Array(count);
  for (let i = 0; i < count; i++) list[i] = base + readBits(data, position + i * bits, bits) * step;
  return list;
}

/** Sets `out[i]` to `base + integer * step` for the integers numbered `from` up to `to`. */
export function readScaled(
  data: Uint8Array,
  bits: number,
  base: number,
  step: number,
  out: Float32Array,
  from: number,
  to: number,
): void {
  // Settling the types here keeps their checks out of the loops.
  bits |= 0;
  to |= 0;
  base = +base;
  step = +step;
  let i = from | 0;
  let at = Math.floor((from * bits) / 8) | 0;
  if (bits === 8) {
    for (; i < to; i++) out[i] = base + data[at++] * step;
  } else if (bits === 16) {
    for (; i < to; i++, at += 2) out[i] = base + ((data[at] << 8) | data[at + 1]) * step;
  } else if (bits <= WORD_BITS) {
    const view = viewOf(data);
    const mask = ~(-1 << bits);
    const shift = 32 - bits;
    let position = (i * bits) | 0;
    // A pair that starts on an even number fits one load up to 14 bits each.
    if (bits <= 14 && i % 2 === 0) {
      const secondShift = shift - bits;
      const pairBits = 2 * bits;
      for (; i < to - 3; i += 4, position = (position + 2 * pairBits) | 0) {
        const next = (position + pairBits) | 0;
        const front = view.getInt32(position >>> 3) << (position & 7);
        const back = view.getInt32(next >>> 3) << (next & 7);
        out[i] = base + ((front >> shift) & mask) * step;
        out[i + 1] = base + ((front >> secondShift) & mask) * step;
        out[i + 2] = base + ((back >> shift) & mask) * step;
        out[i + 3] = base + ((back >> secondShift) & mask) * step;
      }
    }
    for (; i < to; i++, position = (position + bits) | 0) {
      out[i] = base + ((view.getInt32(position >>> 3) >> (shift - (position & 7))) & mask) * step;
    }
  } else {
    for (; i < to; i++) out[i] = base + readBits(data, i * bits, bits) * step;
  }
}
