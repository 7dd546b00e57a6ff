import { InputError } from "@/bytes/errors";
import { COMPRESSIONS, JPEG, UNCOMPRESSED, unreadCompression } from "@/charts/geotiff/codecs/table";
import { damagedTiff, type Tags } from "@/charts/geotiff/directory";

const MAX_PIXELS = 2e9;
const MAX_ROW_BYTES = 4 * 2 ** 20;
const MAX_STORED_BYTES = 256 * 2 ** 20;
/** The JPEG decoder cannot pause, and needs many times a block's size. */
const MAX_JPEG_PIXELS = 4096 * 4096;
const BAND_BYTES = 2 ** 20;

export const PHOTOMETRIC = {
  whiteIsZero: 0,
  grey: 1,
  rgb: 2,
  palette: 3,
  mask: 4,
  cmyk: 5,
  yCbCr: 6,
};
/** Samples that make the colour, by photometric interpretation. */
const COLOUR_SAMPLES = [1, 1, 3, 1, 1, 4, 3];

/** How one image is stored. A block is a strip or a tile; a band is the rows decoded at once. */
export interface Layout {
  tags: Tags;
  isLittleEndian: boolean;
  width: number;
  height: number;
  bits: number;
  samples: number;
  colourSamples: number;
  photometric: number;
  compression: number;
  hasPredictor: boolean;
  /** One, or one for each sample when they are stored apart. */
  planes: number;
  blockWidth: number;
  blockHeight: number;
  blocksAcross: number;
  blocksDown: number;
  /** Of one row of one block. */
  rowBytes: number;
  bandRows: number;
  offsets: Float64Array;
  byteCounts: Float64Array;
}

const unread = (what: string) =>
  new InputError(
    `This TIFF ${what}, which Fairlead does not read. Save it as a tiled 8-bit GeoTIFF with Deflate.`,
  );

export function layoutOf(tags: Tags, isLittleEndian: boolean): Layout {
  const width = tags.width?.[0] ?? 0;
  const height = tags.height?.[0] ?? 0;
  const samples = tags.samplesPerPixel?.[0] ?? 1;
  const blockWidth = tags.tileWidth?.[0] ?? width;
  const blockHeight = tags.tileHeight?.[0] ?? Math.min(tags.rowsPerStrip?.[0] || height, height);
  if (
    ![width, height, samples, blockWidth, blockHeight].every((n) => Number.isInteger(n) && n > 0)
  ) {
    throw damagedTiff("its size is missing");
  }
  if (width * height > MAX_PIXELS) {
    throw new InputError(
      `This image is ${width} by ${height} pixels, over the limit of 2 gigapixels.`,
    );
  }

  const bits = tags.bitsPerSample?.[0] ?? 1;
  if (bits > 16 || tags.sampleFormat?.some((format) => format === 2 || format === 3)) {
    throw new InputError(
      "This TIFF holds a grid of measurements, such as depths or heights, not a picture of a chart.",
    );
  }
  if (![1, 2, 4, 8, 16].includes(bits) || tags.bitsPerSample?.some((each) => each !== bits)) {
    throw unread(`has ${tags.bitsPerSample?.slice(0, 4).join(", ")} bits a sample`);
  }
  const compression = tags.compression?.[0] ?? UNCOMPRESSED;
  const codec = COMPRESSIONS[compression];
  if (!codec) throw unread(`is compressed with ${unreadCompression(compression)}`);
  const predictor = codec.takesPredictor ? (tags.predictor?.[0] ?? 1) : 1;
  if (predictor !== 1 && (predictor !== 2 || bits < 8)) throw unread(`uses predictor ${predictor}`);

  const photometric = tags.photometric?.[0] ?? (samples >= 3 ? PHOTOMETRIC.rgb : PHOTOMETRIC.grey);
  const colourSamples = COLOUR_SAMPLES[photometric];
  if (!colourSamples || (photometric === PHOTOMETRIC.yCbCr && compression !== JPEG)) {
    throw unread(`uses colour model ${photometric}`);
  }
  if (samples < colourSamples || samples > 16) throw unread(`has ${samples} samples a pixel`);
  if (photometric === PHOTOMETRIC.palette && (tags.colourMap?.length ?? 0) < 3 * 2 ** bits) {
    throw damagedTiff("its palette is missing");
  }

  const planes = tags.planarConfiguration?.[0] === 2 ? samples : 1;
  const rowBytes = Math.ceil((blockWidth * (samples / planes) * bits) / 8);
  if (compression === JPEG && (bits !== 8 || ![1, 3].includes(samples / planes))) {
    throw unread(`holds JPEG with ${samples} samples of ${bits} bits`);
  }
  const blocksAcross = Math.ceil(width / blockWidth);
  const blocksDown = Math.ceil(height / blockHeight);
  const blocks = blocksAcross * blocksDown * planes;
  const offsets = (tags.tileOffsets ?? tags.stripOffsets)?.subarray(0, blocks);
  const byteCounts = (tags.tileByteCounts ?? tags.stripByteCounts)?.subarray(0, blocks);
  const isComplete = (list?: Float64Array): list is Float64Array =>
    list?.length === blocks && list.every((n) => Number.isInteger(n) && n >= 0);
  if (!isComplete(offsets) || !isComplete(byteCounts)) {
    throw damagedTiff("its list of strips or tiles is incomplete");
  }
  if (
    rowBytes > MAX_ROW_BYTES ||
    (compression === JPEG && blockWidth * blockHeight > MAX_JPEG_PIXELS) ||
    (compression !== UNCOMPRESSED && byteCounts.some((count) => count > MAX_STORED_BYTES))
  ) {
    throw unread("is stored in very large strips or tiles");
  }

  const bandRows =
    compression === JPEG ? blockHeight : Math.min(blockHeight, Math.ceil(BAND_BYTES / rowBytes));
  return {
    tags,
    isLittleEndian,
    width,
    height,
    bits,
    samples,
    colourSamples,
    photometric,
    compression,
    hasPredictor: predictor === 2,
    planes,
    blockWidth,
    blockHeight,
    blocksAcross,
    blocksDown,
    rowBytes,
    bandRows,
    offsets,
    byteCounts,
  };
}

/** The share of the image's blocks that the file ends before. */
export function shareCutOff({ offsets, byteCounts }: Layout, fileSize: number): number {
  return offsets.filter((offset, i) => offset + byteCounts[i] > fileSize).length / offsets.length;
}
