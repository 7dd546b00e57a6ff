import { type Decoder, piecewise } from "@/charts/geotiff/codecs/decoder";
import { deflateDecoder } from "@/charts/geotiff/codecs/deflate";
import { lzwDecoder } from "@/charts/geotiff/codecs/lzw";
import { packBitsDecoder } from "@/charts/geotiff/codecs/packBits";
import type { Layout } from "@/charts/geotiff/layout";

export const UNCOMPRESSED = 1;
export const JPEG = 7;

interface Codec {
  takesPredictor?: boolean;
  start(input: Uint8Array, layout: Layout): Decoder;
}

function copier(input: Uint8Array): Decoder {
  const pieces = [input];
  return piecewise(() => pieces.pop());
}

const deflate: Codec = { takesPredictor: true, start: deflateDecoder };

export const COMPRESSIONS: Record<number, Codec> = {
  [UNCOMPRESSED]: { start: copier },
  5: { takesPredictor: true, start: lzwDecoder },
  // A block is decoded whole beforehand, by `jpegSamples`.
  [JPEG]: { start: copier },
  8: deflate,
  32773: { start: packBitsDecoder },
  32946: deflate,
};

// prettier-ignore
const UNREAD: Record<number, string> = {
  2: "CCITT RLE", 3: "CCITT Group 3", 4: "CCITT Group 4", 6: "old-style JPEG", 34712: "JPEG 2000",
  34887: "LERC", 34925: "LZMA", 50000: "Zstandard", 50001: "WebP", 50002: "JPEG XL",
};

export const unreadCompression = (code: number) => UNREAD[code] ?? `method ${code}`;
