import { Unzlib, unzlibSync } from "fflate";

import { type Decoder, piecewise } from "@/charts/geotiff/codecs/decoder";
import type { Layout } from "@/charts/geotiff/layout";

/** Fed in small pieces, a damaged stream cannot swell by more than 4 MB at a time. */
const PIECE_BYTES = 4096;

/** A block of one band is inflated in place, since a stream's buffers cost more than its work. */
export function deflateDecoder(input: Uint8Array, { bandRows, blockHeight }: Layout): Decoder {
  if (bandRows < blockHeight) return streamed(input);
  return (out) => {
    try {
      return unzlibSync(input, { out }).length;
    } catch {
      // Only a stream tells how much came before the fault.
      return streamed(input)(out);
    }
  };
}

function streamed(input: Uint8Array): Decoder {
  const pieces: Uint8Array[] = [];
  const inflater = new Unzlib((piece) => pieces.push(piece));
  let at = 0;
  return piecewise(() => {
    try {
      while (pieces.length === 0 && at < input.length) {
        inflater.push(input.subarray(at, (at += PIECE_BYTES)), at >= input.length);
      }
    } catch {
      // The caller reports a block that ends early.
      at = input.length;
    }
    return pieces.shift();
  });
}
