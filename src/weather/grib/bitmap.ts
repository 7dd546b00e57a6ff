import { InputError } from "@/bytes/errors";

const BITS_SET = new Uint8Array(256);
for (let byte = 1; byte < 256; byte++) BITS_SET[byte] = BITS_SET[byte >> 1] + (byte & 1);

/** How many of the first `points` have a value. */
export function countPresent(bitmap: Uint8Array, points: number): number {
  if (bitmap.length * 8 < points)
    throw new InputError("A field's bitmap is shorter than its grid.");
  const whole = points >> 3;
  let count = points & 7 ? BITS_SET[bitmap[whole] >> (8 - (points & 7))] : 0;
  for (let at = 0; at < whole; at++) count += BITS_SET[bitmap[at]];
  return count;
}

/** The points `from` up to `to`, with NaN between the values that are packed for them. */
export function spread(packed: Float32Array, bitmap: Uint8Array, from: number, to: number) {
  if (packed.length === to - from) return packed;
  const values = new Float32Array(to - from);
  for (let at = from, next = 0; at < to; at++) {
    values[at - from] = bitmap[at >> 3] & (0x80 >> (at & 7)) ? packed[next++] : NaN;
  }
  return values;
}
