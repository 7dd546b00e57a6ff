import type { Decoder } from "@/charts/geotiff/codecs/decoder";

export function packBitsDecoder(input: Uint8Array): Decoder {
  let saved = { at: 0, left: 0, repeated: -1 };
  return (out) => {
    let { at, left, repeated } = saved;
    let filled = 0;
    const [wanted, end] = [out.length, input.length];
    while (filled < wanted) {
      if (left === 0) {
        if (at + 1 >= end) break;
        const control = input[at++];
        if (control === 128) continue;
        left = control < 128 ? Math.min(control + 1, end - at) : 257 - control;
        repeated = control < 128 ? -1 : input[at++];
      }
      const stop = filled + left < wanted ? filled + left : wanted;
      left -= stop - filled;
      if (repeated < 0) while (filled < stop) out[filled++] = input[at++];
      else out.fill(repeated, filled, (filled = stop));
    }
    saved = { at, left, repeated };
    return filled;
  };
}
