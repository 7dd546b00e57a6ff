/**
 * Contexts of the coding passes (T.800, D.3), looked up by a sample's neighbours. Bits 0 to 3 say
 * that north, south, west and east are significant. Bits 4 to 7 are the four diagonals in the
 * significance tables, and the first four's minus signs in the sign table.
 */

const bit = (flags: number, index: number) => (flags >> index) & 1;

/** By sub-band: LL, HL, LH, HH. */
export const SIGNIFICANCE_CONTEXTS = [0, 1, 2, 3].map((band) =>
  Uint8Array.from({ length: 256 }, (_, flags) => {
    const vertical = bit(flags, 0) + bit(flags, 1);
    const horizontal = bit(flags, 2) + bit(flags, 3);
    const diagonal = bit(flags, 4) + bit(flags, 5) + bit(flags, 6) + bit(flags, 7);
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

/** Twice the context, plus 1 if the decoded bit is to be flipped. */
export const SIGN_CONTEXTS = Uint8Array.from({ length: 256 }, (_, flags) => {
  const sign = (side: number) => bit(flags, side) * (1 - 2 * bit(flags, side + 4));
  const lean = 3 * Math.sign(sign(2) + sign(3)) + Math.sign(sign(0) + sign(1));
  return (9 + Math.abs(lean)) * 2 + (lean < 0 ? 1 : 0);
});
