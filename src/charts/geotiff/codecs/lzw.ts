import { type Decoder, piecewise } from "@/charts/geotiff/codecs/decoder";

const CLEAR = 256;
const END = 257;
const FIRST_FREE = 258;
const TABLE_SIZE = 4096;
/** Below this a loop beats a call to copy. */
const SHORT_STRING = 12;

/**
 * Decodes from one clear code to the next. Every string in the table is then a stretch of what was
 * just written, so a chart's long runs are copied whole. A stretch is at most 7.4 MB.
 */
export function lzwDecoder(input: Uint8Array): Decoder {
  // String `code` runs from `starts[code]` to one byte past `starts[code + 1]`.
  const starts = new Int32Array(Math.min(TABLE_SIZE, FIRST_FREE + input.length) + 2);
  const lastBit = input.length * 8;
  let buffer = new Uint8Array(Math.min(input.length * 8, 65536));
  let resumeBit = 0;

  return piecewise(() => {
    if (resumeBit >= lastBit) return undefined;
    let out = buffer;
    let bit = resumeBit;
    let filled = 0;
    let width = 9;
    let next = FIRST_FREE;
    resumeBit = lastBit;
    while (bit + width <= lastBit && next <= TABLE_SIZE + 1) {
      const at = Math.floor(bit / 8);
      const window = (input[at] << 16) | (input[at + 1] << 8) | input[at + 2];
      const code = (window >> (24 - width - (bit & 7))) & ((1 << width) - 1);
      bit += width;
      if (code === CLEAR) resumeBit = bit;
      if (code === CLEAR || code === END || code >= next) break;

      starts[next++] = filled;
      const length = code < CLEAR ? 1 : starts[code + 1] - starts[code] + 1;
      if (filled + length > out.length) {
        buffer = new Uint8Array(2 * (filled + length));
        buffer.set(out);
        out = buffer;
      }
      if (code < CLEAR) out[filled++] = code;
      else {
        let from = starts[code];
        const last = from + length - 1;
        if (length < SHORT_STRING) while (from < last) out[filled++] = out[from++];
        else {
          out.copyWithin(filled, from, last);
          filled += length - 1;
        }
        // Apart, since in the newest string this byte has only now been written.
        out[filled++] = out[last];
      }
      if (next === 1 << width && width < 12) width++;
    }
    return out.subarray(0, filled);
  });
}
