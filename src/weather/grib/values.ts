import { boundedCache } from "@/bytes/cache";
import { InputError } from "@/bytes/errors";
import { plainBytes } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import { countPresent, spread } from "@/weather/grib/bitmap";
import { type GribField, type GribIndex, isUsable, type UsableField } from "@/weather/grib/field";
import type { GridPart } from "@/weather/grib/grids/grid";
import { ccsds, ccsdsRun } from "@/weather/grib/packings/ccsds";
import { complex, complexHead } from "@/weather/grib/packings/complex";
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

/** Small parts of large fields, which outlast the whole fields that a long forecast sweeps through. */
const parts = boundedCache<Float32Array>("weatherParts", (part) => part.byteLength + ENTRY_BYTES);

const keyOf = (index: GribIndex, field: GribField) => `${index.serial}:${field.data.offset}`;

/**
 * A field's values in the file's own units, row by row as its grid locates them, with NaN where
 * one is missing. The array is shared, so the caller must not change it.
 */
export function* fieldValues(index: GribIndex, field: GribField): Job<Float32Array> {
  const key = keyOf(index, field);
  const cached = cache.get(key);
  if (cached) return cached as Float32Array;
  const { grid, values } = yield* unpackField(index, field);
  const arranged = grid.arrange(values);
  cache.set(key, arranged);
  cache.delete(`${key} head`);
  return arranged;
}

/** Below this many points a field is worth unpacking whole, and so caching, for a smaller part. */
export const LARGE_FIELD = 200_000;

type Band = NonNullable<GridPart["band"]>;

/** Whether the packed values are the grid's points, one for one. */
const isFull = ({ grid, packing, bitmap }: UsableField) =>
  !bitmap && (packing.count ?? grid.pointCount) === grid.pointCount;

/** The values of a part of a field, for which as little is unpacked as its packing allows. */
export function* partValues(
  index: GribIndex,
  field: UsableField,
  part: GridPart,
): Job<Float32Array> {
  const { grid, packing, data } = field;
  const { pointCount } = grid;
  const { band } = part;
  const isSeekable =
    isFull(field) && packingOf(packing) === simple && data.length * 8 >= pointCount * packing.bits;
  const widestBand = pointCount / (pointCount < LARGE_FIELD ? 16 : 4);
  if (band && isSeekable && band[1] - band[0] <= widestBand) {
    return yield* soughtPart(index, field, part, band);
  }
  if (pointCount < LARGE_FIELD || part.grid.pointCount > pointCount / 8) {
    return part.cut(yield* fieldValues(index, field));
  }
  // Not by its box, which different parts share when they hold a pole.
  const { columns, rows, outline } = part.grid;
  const [{ lat, lon }] = outline();
  const key = `${keyOf(index, field)} ${columns} ${rows} ${lat} ${lon}`;
  const canSkip = band && packingOf(packing) === ccsds && !cache.get(keyOf(index, field));
  const values =
    parts.get(key) ??
    (canSkip
      ? part.cut(yield* ccsdsBand(index, field, band), band[0])
      : part.cut(yield* valuesUpTo(index, field, band?.[1])));
  parts.set(key, values);
  return values;
}

/**
 * Complex packing must be read from its start, but can stop early. A view that then moves past that
 * point gets the whole field, so that panning never unpacks one more than twice.
 */
function* valuesUpTo(index: GribIndex, field: UsableField, end?: number): Job<Float32Array> {
  const { grid, packing, data } = field;
  const key = keyOf(index, field);
  const held = (cache.get(key) ?? cache.get(`${key} head`)) as Float32Array | undefined;
  if (held && end && held.length >= end) return held;
  if (held || !end || !isFull(field) || packingOf(packing) !== complex) {
    return yield* fieldValues(index, field);
  }
  const bytes = yield* readRange(index, data.offset, data.length + SPARE_BYTES);
  const head = yield* complexHead(packing, bytes, grid.pointCount, end);
  cache.set(`${key} head`, head);
  return head;
}

/** In CCSDS packing, the rows before a part's are passed over, and those after it left alone. */
function* ccsdsBand(index: GribIndex, field: UsableField, [from, to]: Band): Job<Float32Array> {
  const { bitmap, count, bytes } = yield* readPacked(index, field);
  if (!bitmap) return yield* ccsdsRun(field.packing, bytes, count, from, to);
  const [first, end] = [countPresent(bitmap, from), countPresent(bitmap, to)];
  return spread(yield* ccsdsRun(field.packing, bytes, count, first, end), bitmap, from, to);
}

/** In simple packing, only the part's rows are read. */
function* soughtPart(
  index: GribIndex,
  { packing, data }: UsableField,
  { cut }: GridPart,
  band: Band,
): Job<Float32Array> {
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
  const { grid, packing } = field;
  const { bitmap, count, bytes } = yield* readPacked(index, field);
  const packed = count > 0 ? yield* unpack(packing, bytes, count, bitmap) : new Float32Array(0);
  const values = bitmap ? spread(packed, bitmap, 0, grid.pointCount) : packed;
  straightenRows(packing, values);
  return { grid, values };
}

/** A field's packed values, how many they are, and which points they belong to. */
export function* readPacked(index: GribIndex, field: UsableField) {
  const { grid, packing, data } = field;
  const bitmap =
    field.bitmap && (yield* readRange(index, field.bitmap.offset, field.bitmap.length));
  const count = bitmap ? countPresent(bitmap, grid.pointCount) : grid.pointCount;
  if ((packing.count ?? count) !== count) throw damagedValues();
  const bytes = yield* readRange(index, data.offset, data.length + SPARE_BYTES);
  return { bitmap, count, bytes };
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
