/** The widest integer that one 32-bit load holds at any bit position. */
export const WORD_BITS = 25;

/** Reads one unsigned integer of any width. For headers and rare cases: it is slow. */
export function readBits(data: Uint8Array, position: number, bits: number): number {
  let value = 0;
  for (let bit = position; bit < position + bits; bit++) {
    value = value * 2 + ((data[bit >>> 3] >> (7 - (bit & 7))) & 1);
  }
  return value;
}

/** Fills `out` from `from` to `to` with `base + integer * step`, reading from a bit position. */
export function readScaled(
  data: Uint8Array,
  position: number,
  bits: number,
  base: number,
  step: number,
  out: Float32Array | Int32Array,
  from: number,
  to: number,
): void {
  let at = position >>> 3;
  if (bits === 0) out.fill(base, from, to);
  else if (bits === 8 && position % 8 === 0) {
    for (let i = from; i < to; i++) out[i] = base + data[at++] * step;
  } else if (bits === 16 && position % 8 === 0) {
    for (let i = from; i < to; i++, at += 2)
      out[i] = base + ((data[at] << 8) | data[at + 1]) * step;
  } else if (bits <= WORD_BITS) {
    const mask = (1 << bits) - 1;
    let held = 8 - (position & 7);
    let word = data[at++];
    for (let i = from; i < to; i++) {
      for (; held < bits; held += 8) word = (word << 8) | data[at++];
      held -= bits;
      out[i] = base + ((word >>> held) & mask) * step;
    }
  } else {
    for (let i = from; i < to; i++, position += bits) {
      out[i] = base + readBits(data, position, bits) * step;
    }
  }
}
