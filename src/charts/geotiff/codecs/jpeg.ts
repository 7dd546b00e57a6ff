import { decode } from "jpeg-js";

import { joinBytes } from "@/bytes/source";
import type { Decoder } from "@/charts/geotiff/codecs/decoder";
import type { Layout } from "@/charts/geotiff/layout";

const Y_CB_CR = 6;
const MARKER_BYTES = 2;

/** Gives the whole block in one call, as grey or RGB samples. */
export function jpegDecoder(input: Uint8Array, layout: Layout): Decoder {
  const { tags, blockWidth, blockHeight, rowBytes, photometric } = layout;
  return (out) => {
    // Shared tables are a JPEG of their own: its end marker and the block's start marker go.
    const tables = tags.jpegTables && Uint8Array.from(tags.jpegTables.subarray(0, -MARKER_BYTES));
    const whole = tables ? joinBytes([tables, input.subarray(MARKER_BYTES)]) : input;
    let picture;
    try {
      picture = decode(whole, {
        useTArray: true,
        formatAsRGBA: false,
        tolerantDecoding: false,
        colorTransform: photometric === Y_CB_CR,
        maxResolutionInMP: (blockWidth * (blockHeight + 16)) / 1e6,
      });
    } catch {
      // The caller reports a block that ends early.
      return 0;
    }
    if (picture.width !== blockWidth) return 0;
    const { data, height } = picture;
    const length = Math.min(out.length, height * rowBytes);
    if (rowBytes > blockWidth) out.set(data.subarray(0, length));
    else for (let i = 0; i < length; i++) out[i] = data[3 * i];
    return length;
  };
}
