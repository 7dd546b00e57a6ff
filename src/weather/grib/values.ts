import { boundedCache } from "@/bytes/cache";
import { InputError } from "@/bytes/errors";
import { plainBytes } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import { type GribField, type GribIndex, isUsable, type UsableField } from "@/weather/grib/field";
import type { GridPart } from "@/weather/grib/grids/grid";
import { damagedValues, SPARE_BYTES } from "@/weather/grib/packings/packing";
import { straightenRows } from "@/weather/grib/packings/secondOrderRows";
import { simple } from "@/weather/grib/packings/simple";
import { packingOf } from "@/weather/grib/packings/table";
import { BLOCK_BYTES, CutOffError } from "@/weather/grib/scanner";

/** What an entry costs beyond its bytes, so that many tiny fields stay bounded too. */
const ENTRY_BYTES = 256;

/** Unpacked fields, and the blocks of file that small fields share. */
const cache = boundedCache<Float32Array | Uint8Array>(
  "weather",
  (entry) => entry.byteLength + ENTRY_BYTES,
);

/**
 * A field's values in the file's own units, row by row as its grid locates them, with NaN where
 * one is missing. The array is shared, so the caller must not change it.
 */
export function* fieldValues(index: GribIndex, field: GribField): Job<Float32Array> {
  const key = `${index.serial}:${field.data.offset}`;
  const cached = cache.get(key);
  if (cached) return cached as Float32Array;
  const { grid, values } = yield* unpackField(index, field);
  const arranged = grid.arrange(values);
  cache.set(key, arranged);
  return arranged;
}

/** Below this many points a field is worth unpacking whole, and so caching, for a smaller part. */
const LARGE_FIELD = 200_000;

/** The values of a part of a field. Of a small part in simple packing, only its rows are read. */
export function* partValues(
  index: GribIndex,
  field: UsableField,
  { cut, band }: GridPart,
): Job<Float32Array> {
  const { grid, packing, data, bitmap } = field;
  const { pointCount } = grid;
  const isSeekable =
    !bitmap &&
    packingOf(packing) === simple &&
    (packing.count ?? pointCount) === pointCount &&
    data.length * 8 >= pointCount * packing.bits;
  const widestBand = pointCount / (pointCount < LARGE_FIELD ? 16 : 4);
  if (!band || !isSeekable || band[1] - band[0] > widestBand) {
    return cut(yield* fieldValues(index, field));
  }
  // Every eighth value starts on a byte.
  const first = band[0] - (band[0] % 8);
  const count = band[1] - first;
  const length = Math.ceil((count * packing.bits) / 8) + SPARE_BYTES;
  // A block is worth reading only if it holds the same rows of many fields.
  const read = data.length > BLOCK_BYTES / 8 ? readExactly : readRange;
  const bytes = yield* read(index, data.offset + (first * packing.bits) / 8, length);
  return cut(yield* simple(packing, bytes, count), first);
}

/** A field's values in file order, unpacked afresh. */
export function* unpackField(index: GribIndex, field: GribField) {
  const unpack = packingOf(field.packing);
  if (!isUsable(field) || !unpack) throw new InputError(field.problem);
  const { grid, packing, data } = field;
  const bitmap =
    field.bitmap && (yield* readRange(index, field.bitmap.offset, field.bitmap.length));
  const count = bitmap ? countPresent(bitmap, grid.pointCount) : grid.pointCount;
  if ((packing.count ?? count) !== count) throw damagedValues();
  const bytes = yield* readRange(index, data.offset, data.length + SPARE_BYTES);
  const packed = count > 0 ? yield* unpack(packing, bytes, count, bitmap) : new Float32Array(0);
  const values =
    bitmap && count < grid.pointCount ? spread(packed, bitmap, grid.pointCount) : packed;
  straightenRows(packing, values);
  return { grid, values };
}

function* readRange(index: GribIndex, offset: number, length: number): Job<Uint8Array> {
  const start = offset - (offset % BLOCK_BYTES);
  if (offset + length > start + BLOCK_BYTES) return yield* readExactly(index, offset, length);
  const key = `${index.serial}@${start}`;
  let block = cache.get(key) as Uint8Array | undefined;
  if (!block) {
    block = yield* readExactly(index, start, Math.min(BLOCK_BYTES, index.source.size - start));
    cache.set(key, block);
  }
  return block.subarray(offset - start, offset - start + length);
}

function* readExactly(index: GribIndex, offset: number, length: number): Job<Uint8Array> {
  const bytes = yield* awaited(index.source.read(offset, length));
  if (bytes.length < length) throw new CutOffError();
  return plainBytes(bytes);
}

const BITS_SET = new Uint8Array(256);
for (let byte = 1; byte < 256; byte++) BITS_SET[byte] = BITS_SET[byte >> 1] + (byte & 1);

function countPresent(bitmap: Uint8Array, points: number): number {
  if (bitmap.length * 8 < points)
    throw new InputError("A field's bitmap is shorter than its grid.");
  const whole = points >> 3;
  let count = points & 7 ? BITS_SET[bitmap[whole] >> (8 - (points & 7))] : 0;
  for (let at = 0; at < whole; at++) count += BITS_SET[bitmap[at]];
  return count;
}

function spread(packed: Float32Array, bitmap: Uint8Array, points: number): Float32Array {
  const values = new Float32Array(points);
  for (let at = 0, from = 0; at < points; at++) {
    values[at] = bitmap[at >> 3] & (0x80 >> (at & 7)) ? packed[from++] : NaN;
  }
  return values;
}
