/** Contexts of the coding passes (T.800, D.3). */

const bit = (flags: number, index: number) => (flags >> index) & 1;

/**
 * By sub-band (LL, HL, LH, HH), and by which of three rows of three samples are significant.
 * It is -1 if the middle one is, and 0 only if none is.
 */
export const SIGNIFICANCE_CONTEXTS = [0, 1, 2, 3].map((band) =>
  Int8Array.from({ length: 512 }, (_, flags) => {
    if (bit(flags, 4)) return -1;
    const vertical = bit(flags, 1) + bit(flags, 7);
    const horizontal = bit(flags, 3) + bit(flags, 5);
    const diagonal = bit(flags, 0) + bit(flags, 2) + bit(flags, 6) + bit(flags, 8);
    if (band === 3) {
      if (diagonal >= 3) return 8;
      return 3 * diagonal + Math.min(diagonal === 2 ? 1 : 2, horizontal + vertical);
    }
    const [along, across] = band === 1 ? [vertical, horizontal] : [horizontal, vertical];
    if (along === 2) return 8;
    if (along === 1) return across > 0 ? 7 : 5 + Math.min(1, diagonal);
    return across > 0 ? 2 + across : Math.min(2, diagonal);
  }),
);

/**
 * Twice the context, plus 1 if the decoded bit is to be flipped. The index is 12, plus five times
 * the sum of the signs to either side, plus the sum of those above and below.
 */
export const SIGN_CONTEXTS = Uint8Array.from({ length: 25 }, (_, index) => {
  const lean = 3 * Math.sign(Math.floor(index / 5) - 2) + Math.sign((index % 5) - 2);
  return (9 + Math.abs(lean)) * 2 + (lean < 0 ? 1 : 0);
});
