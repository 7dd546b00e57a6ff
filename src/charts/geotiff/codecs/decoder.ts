/**
 * Fills `out` with a block's next bytes and tells how many it had: fewer only where the data ends
 * or is damaged. It resumes, since some programs save a whole chart as one strip.
 */
export type Decoder = (out: Uint8Array) => number;

/** A decoder over pieces of any size. `next` gives nothing at the end. */
export function piecewise(next: () => Uint8Array | undefined): Decoder {
  let piece: Uint8Array | undefined = new Uint8Array(0);
  return (out) => {
    let filled = 0;
    while (piece && filled < out.length) {
      const length = Math.min(piece.length, out.length - filled);
      out.set(piece.subarray(0, length), filled);
      filled += length;
      piece = length < piece.length || filled === out.length ? piece.subarray(length) : next();
    }
    return filled;
  };
}
