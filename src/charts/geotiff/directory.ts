import { InputError } from "@/bytes/errors";
import { type ByteSource, viewOf } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";

// prettier-ignore
const TAG_NAMES = {
  254: "subfileType", 256: "width", 257: "height", 258: "bitsPerSample", 259: "compression",
  262: "photometric", 266: "fillOrder", 273: "stripOffsets", 277: "samplesPerPixel",
  278: "rowsPerStrip", 279: "stripByteCounts", 282: "xResolution", 284: "planarConfiguration",
  296: "resolutionUnit", 317: "predictor", 320: "colourMap", 322: "tileWidth", 323: "tileHeight",
  324: "tileOffsets", 325: "tileByteCounts", 338: "extraSamples", 339: "sampleFormat",
  347: "jpegTables", 33550: "pixelScale", 33922: "tiePoints", 34264: "transformation",
  34735: "geoKeys", 34736: "geoNumbers", 34737: "geoText", 42113: "noData",
} as const;

type TagName = (typeof TAG_NAMES)[keyof typeof TAG_NAMES];

/** The tags of one image that matter to a chart. Text is held as character codes. */
export type Tags = Partial<Record<TagName, Float64Array>>;

export interface TiffFile {
  isLittleEndian: boolean;
  /** The main image first, then overviews, masks and further pages. */
  directories: Tags[];
}

type ReadValue = (view: DataView, at: number, little: boolean) => number;

const uint32: ReadValue = (view, at, little) => view.getUint32(at, little);
const uint64: ReadValue = (view, at, little) =>
  uint32(view, at + (little ? 4 : 0), little) * 2 ** 32 +
  uint32(view, at + (little ? 0 : 4), little);
const BYTE: [number, ReadValue] = [1, (view, at) => view.getUint8(at)];

/** Size and reader by field type. */
const FIELD_TYPES: Record<number, [number, ReadValue] | undefined> = {
  1: BYTE,
  2: BYTE,
  3: [2, (view, at, little) => view.getUint16(at, little)],
  4: [4, uint32],
  5: [8, (view, at, little) => uint32(view, at, little) / uint32(view, at + 4, little)],
  7: BYTE,
  8: [2, (view, at, little) => view.getInt16(at, little)],
  9: [4, (view, at, little) => view.getInt32(at, little)],
  11: [4, (view, at, little) => view.getFloat32(at, little)],
  12: [8, (view, at, little) => view.getFloat64(at, little)],
  16: [8, uint64],
};

const MAX_DIRECTORIES = 64;
const MAX_ENTRIES = 4096;
/** In all tags together, so that a damaged count cannot fill the memory. */
const MAX_VALUES = 4_000_000;

export const damagedTiff = (what: string) =>
  new InputError(`This TIFF is damaged or cut off: ${what}. Download it again.`);

export const textOf = (codes: Float64Array) =>
  Array.from(codes, (code) => String.fromCharCode(code)).join("");

export const isTiff = (head: Uint8Array) =>
  /^(II[*+]\0|MM\0[*+])/.test(String.fromCharCode(...head.subarray(0, 4)));

/** Reads classic TIFF and BigTIFF, which differ in the width of offsets and counts. */
export function* readTiff(source: ByteSource): Job<TiffFile> {
  const head = yield* awaited(source.read(0, 16));
  if (head.length === 0) throw new InputError("The file is empty.");
  if (!isTiff(head)) throw new InputError("This is not a TIFF file.");
  const little = head[0] === 0x49;
  const isBig = head[little ? 2 : 3] === 43;
  const [wordBytes, readWord] = isBig ? [8, uint64] : [4, uint32];
  const entryBytes = 4 + 2 * wordBytes;
  let valuesLeft = MAX_VALUES;

  function* viewAt(offset: number, length: number): Job<DataView> {
    if (offset + length > source.size) throw damagedTiff("its directory runs past its end");
    return viewOf(yield* awaited(source.read(offset, length)));
  }

  function* readDirectory(offset: number): Job<[Tags, number]> {
    const counted = yield* viewAt(offset, isBig ? 8 : 2);
    const count = isBig ? uint64(counted, 0, little) : counted.getUint16(0, little);
    if (count > MAX_ENTRIES) throw damagedTiff("its directory cannot be read");
    const entries = yield* viewAt(offset + counted.byteLength, count * entryBytes + wordBytes);
    const tags: Tags = {};
    for (let at = 0; at < count * entryBytes; at += entryBytes) {
      const name = TAG_NAMES[entries.getUint16(at, little) as keyof typeof TAG_NAMES];
      const type = FIELD_TYPES[entries.getUint16(at + 2, little)];
      const length = readWord(entries, at + 4, little);
      if (!name || !type || length === 0) continue;
      if ((valuesLeft -= length) < 0) throw damagedTiff("a tag is impossibly long");
      const [size, read] = type;
      const valueAt = at + 4 + wordBytes;
      const isInline = length * size <= wordBytes;
      const view = isInline
        ? entries
        : yield* viewAt(readWord(entries, valueAt, little), length * size);
      const start = isInline ? valueAt : 0;
      tags[name] = new Float64Array(length).map((_, i) => read(view, start + i * size, little));
    }
    return [tags, readWord(entries, count * entryBytes, little)];
  }

  const directories: Tags[] = [];
  const seen = new Set([0]);
  let next = readWord(yield* viewAt(wordBytes, wordBytes), 0, little);
  while (!seen.has(next) && directories.length < MAX_DIRECTORIES) {
    seen.add(next);
    try {
      const [tags, following] = yield* readDirectory(next);
      directories.push(tags);
      next = following;
    } catch (error) {
      // Overviews are appended, so they go first when a file is cut off, and can be built again.
      if (directories.length === 0 || !(error instanceof InputError)) throw error;
    }
  }
  if (directories.length === 0) throw damagedTiff("it holds no image");
  return { isLittleEndian: little, directories };
}
