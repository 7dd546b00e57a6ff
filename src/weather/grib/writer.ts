import { joinBytes, viewOf } from "@/bytes/source";
import { wrap360 } from "@/geo/position";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";
import type { Corners } from "@/weather/grib/grids/regular";
import { type Mark, MARKS } from "@/weather/grib/marks";
import { encodeRice, SHORTEST } from "@/weather/grib/packings/riceWriter";

const MAX_BITS = 24;
const MISSING = 255;

/** A field on a regular grid. */
export interface FieldToWrite {
  /** Discipline, category and number. */
  code: readonly [number, number, number];
  levelType: number;
  level: number;
  runTimeMs: number;
  validTimeMs: number;
  /** Makes the field a mean from this time to the valid time. */
  meanFromMs?: number;
  grid: Omit<Corners, "isGridRelative">;
  /** In the grid's scanning order and GRIB's units, with NaN where one is missing. */
  values: Float32Array;
  /** Values are kept to steps of this size or finer, as far as 24 bits allow. */
  precision: number;
  centre?: number;
  process?: number;
  mark?: Mark;
  /** Section 2, in place of a mark. The centre is then 255: ecCodes would read it as the centre's. */
  local?: Uint8Array;
  /** Simple, unless given. CCSDS is about half the size, but fewer programs read it. */
  packing?: "simple" | "ccsds";
}

/** Writes one GRIB 2 message. A file is its messages joined. */
export function writeGrib2(field: FieldToWrite): Uint8Array {
  if (field.values.length !== field.grid.columns * field.grid.rows) {
    throw new RangeError("The values do not fill the grid.");
  }
  const local = field.local ?? (field.mark && MARKS[field.mark]);
  const body = [
    identification(local ? MISSING : (field.centre ?? MISSING), field.runTimeMs),
    ...(local ? [section(2, [], local)] : []),
    gridDefinition(field.grid),
    productDefinition(field),
    ...packedSections(field),
    Uint8Array.of(55, 55, 55, 55),
  ];
  const length = body.reduce((sum, part) => sum + part.length, 16);
  const indicator = [71, 82, 73, 66, 0, 0, field.code[0], 2, ...octets(0, 4), ...octets(length, 4)];
  return joinBytes([new Uint8Array(indicator), ...body]);
}

function identification(centre: number, runTimeMs: number): Uint8Array {
  return section(1, [
    ...octets(centre, 2),
    ...[0, 0, 2, 0, 1], // No sub-centre, master tables 2, no local tables, start of forecast.
    ...dateOctets(runTimeMs),
    ...[0, 1], // An operational forecast.
  ]);
}

function gridDefinition(grid: FieldToWrite["grid"]): Uint8Array {
  const { columns, rows, firstLat, firstLon, lastLat, lastLon, scanningMode } = grid;
  const angle = (deg: number) => octets(Math.round(deg * 1e6), 4);
  const widthDeg = wrap360(scanningMode & 0x80 ? firstLon - lastLon : lastLon - firstLon) || 360;
  return section(3, [
    0,
    ...octets(columns * rows, 4),
    ...[0, 0, 0, 0, 6], // Template 3.0 on a sphere of 6,371,229 m.
    ...new Array<number>(15).fill(MISSING),
    ...octets(columns, 4),
    ...octets(rows, 4),
    ...[0, 0, 0, 0, MISSING, MISSING, MISSING, MISSING], // Angles are in millionths of a degree.
    ...angle(firstLat),
    ...angle(wrap360(firstLon)),
    0x30, // Both increments are given.
    ...angle(lastLat),
    ...angle(wrap360(lastLon)),
    ...angle(widthDeg / Math.max(1, columns - 1)),
    ...angle(Math.abs(lastLat - firstLat) / Math.max(1, rows - 1)),
    scanningMode,
  ]);
}

function productDefinition(field: FieldToWrite): Uint8Array {
  const { runTimeMs, validTimeMs, meanFromMs } = field;
  const startMs = meanFromMs ?? validTimeMs;
  const isWholeHours = [startMs, validTimeMs].every((ms) => (ms - runTimeMs) % HOUR_MS === 0);
  const duration = (ms: number) => [
    isWholeHours ? 1 : 0,
    ...octets(Math.round(ms / (isWholeHours ? HOUR_MS : MINUTE_MS)), 4),
  ];
  const mean = [
    ...dateOctets(validTimeMs),
    ...[1, 0, 0, 0, 0, 0, 2], // One range with nothing missing: an average over forecast time.
    ...duration(validTimeMs - startMs),
    ...[MISSING, 0, 0, 0, 0],
  ];
  return section(4, [
    ...[0, 0, 0, meanFromMs === undefined ? 0 : 8], // Template 4.0 or 4.8.
    ...[field.code[1], field.code[2], 2, 0, field.process ?? MISSING, 0, 0, 0],
    ...duration(startMs - runTimeMs),
    ...[field.levelType, 0, ...octets(field.level, 4)],
    ...new Array<number>(6).fill(MISSING),
    ...(meanFromMs === undefined ? [] : mean),
  ]);
}

function dateOctets(timeMs: number): number[] {
  const date = new Date(timeMs);
  return [
    ...octets(date.getUTCFullYear(), 2),
    ...[date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes(), 0],
  ];
}

/** Sections 5, 6 and 7. */
function packedSections({ values, precision, packing }: FieldToWrite): Uint8Array[] {
  const { count, least, range } = extentOf(values);
  // One step is spare for the rounding of the reference.
  const finest = Math.ceil(Math.log2(range / (2 ** MAX_BITS - 2)));
  const binaryScale = Math.max(Math.floor(Math.log2(precision)), finest);
  const step = 2 ** binaryScale;
  // A round reference ends in zero bytes, which gzip drops.
  const isRounded = packing === "ccsds" && range > 0;
  const base = isRounded ? Math.fround(Math.round(least / step) * step) : least;
  const bits = 32 - Math.clz32((least + range - base) / step + 0.5);
  const integers = integersOf(values, count, base, step);
  const rice = packing === "ccsds" && bits > 0 ? encodeRice(integers, bits, SHORTEST) : undefined;
  const reference = new Uint8Array(4);
  viewOf(reference).setFloat32(0, base);
  return [
    section(5, [
      ...[...octets(count, 4), 0, rice ? 42 : 0],
      ...[...reference, ...octets(binaryScale, 2), 0, 0, bits, 0],
      ...(rice?.options ?? []),
    ]),
    count === values.length ? section(6, [MISSING]) : section(6, [0], bitmapOf(values)),
    section(7, [], rice?.data ?? packIntegers(integers, bits)),
  ];
}

function extentOf(values: Float32Array): { count: number; least: number; range: number } {
  let count = 0;
  let least = Infinity;
  let most = -Infinity;
  for (let at = 0, length = values.length; at < length; at++) {
    const value = values[at];
    if (value < least) least = value;
    if (value > most) most = value;
    if (value === value) count++;
  }
  return count > 0 ? { count, least, range: most - least } : { count, least: 0, range: 0 };
}

function bitmapOf(values: Float32Array): Uint8Array {
  const bitmap = new Uint8Array(Math.ceil(values.length / 8));
  for (let at = 0; at < values.length; at++) {
    if (!Number.isNaN(values[at])) bitmap[at >> 3] |= 0x80 >> (at & 7);
  }
  return bitmap;
}

function integersOf(values: Float32Array, count: number, base: number, step: number): Int32Array {
  const integers = new Int32Array(count);
  for (let at = 0, to = 0, length = values.length; at < length; at++) {
    const value = values[at];
    if (value === value) integers[to++] = (value - base) / step + 0.5;
  }
  return integers;
}

export function packIntegers(integers: Int32Array, bits: number): Uint8Array {
  const data = new Uint8Array(Math.ceil((integers.length * bits) / 8));
  let word = 0;
  let held = 0;
  let to = 0;
  for (let at = 0, length = integers.length; at < length; at++) {
    word = (word << bits) | integers[at];
    for (held += bits; held >= 8; held -= 8) data[to++] = word >>> (held - 8);
  }
  if (held > 0) data[to] = word << (8 - held);
  return data;
}

export function section(
  number: number,
  head: number[],
  tail: Uint8Array = new Uint8Array(0),
): Uint8Array {
  const lead = [...octets(5 + head.length + tail.length, 4), number, ...head];
  return joinBytes([new Uint8Array(lead), tail]);
}

/** Big-endian, with a sign bit for a negative number. */
function octets(value: number, length: number): number[] {
  const bytes: number[] = [];
  for (let shift = 8 * (length - 1); shift >= 0; shift -= 8) {
    bytes.push((Math.abs(value) >>> shift) & 0xff);
  }
  if (value < 0) bytes[0] |= 0x80;
  return bytes;
}
