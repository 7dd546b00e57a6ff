import type { Job } from "@/jobs/job";
import { unsigned } from "@/weather/grib/octets";
import { readBits } from "@/weather/grib/packings/bits";
import { type Groups, ListReader, requireGroups } from "@/weather/grib/packings/groups";
import {
  damagedValues,
  type PackingHeader,
  requireBits,
  scaling,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";
import {
  HAS_GROUP_BITMAP,
  HAS_MANY_WIDTHS,
  IS_EXTENDED,
  valuesByRow,
} from "@/weather/grib/packings/secondOrderRows";
import { simple } from "@/weather/grib/packings/simple";

/** The data starts at this octet of its section. */
const FIRST_OCTET = 12;

interface Layout extends Groups {
  /** The first values, given outright: as many as the order of differencing, 0 to 3. */
  seeds: number[];
  /** Added to every difference. */
  bias: number;
}

/**
 * GRIB 1's groups of values: one a row, or marked by a second bitmap, or ECMWF's "general extended"
 * kind, which lists their lengths and may hold differences.
 */
export function* secondOrder(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
  bitmap?: Uint8Array,
): Job<Float32Array> {
  requireBits(data, 10 * 8);
  const groupCount = unsigned(data, 5, 2) + 65536 * data[9];
  const layout =
    data[2] & IS_EXTENDED
      ? extendedLayout(header, data, groupCount, count)
      : plainLayout(header, data, groupCount, count, bitmap);
  return yield* unpackGroups(header, data, count, layout);
}

/** ECMWF's templates 5.50001 and 5.50002: the extended kind, with its sizes and seeds in section 5. */
export function* secondOrder2(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
): Job<Float32Array> {
  const { section } = header;
  if (header.bits === 0) return yield* simple(header, data, count);
  const orderAt = header.kind === "2.50002" ? 32 : 31;
  const [order, groupCount] = [section[orderAt], unsigned(section, 21, 4)];
  const seedBits = order > 0 ? section[orderAt + 1] : 0;
  const seedsAt = (orderAt + (order > 0 ? 2 : 1)) * 8;
  const isWhole = seedsAt + (order + 1) * seedBits <= section.length * 8;
  if (!isWhole || order > 3 || seedBits > 32 || groupCount > count) throw damagedValues();
  const lists = new ListReader(data, 0, groupCount);
  const widths = lists.next(section[29]);
  const lengths = lists.next(section[30]);
  const references = lists.next(section[20]);
  const start = readSeeds(section, seedsAt, order, seedBits);
  const layout = { ...start, references, widths, lengths, position: lists.position };
  return yield* unpackGroups(header, data, count, layout);
}

function* unpackGroups(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
  layout: Layout,
): Job<Float32Array> {
  const { base, step } = scaling(header);
  const { seeds, bias, references, widths, lengths } = layout;
  requireGroups(data, layout, count - seeds.length);

  const values = new Float32Array(count);
  let [last, slope, curve, done] = [0, 0, 0, 0];
  for (const seed of seeds) {
    [last, slope, curve] = [seed, seed - last, seed - last - slope];
    values[done++] = base + last * step;
  }
  // Masks let one loop serve every order: each keeps a running sum or clears it.
  const [keepLast, keepSlope, keepCurve] = [0, 1, 2].map((n) => (seeds.length > n ? -1 : 0));
  let { position } = layout;
  for (let group = 0, pauseAt = VALUES_PER_SLICE; group < lengths.length; group++) {
    const width = widths[group];
    const offset = references[group] + bias;
    for (const end = done + lengths[group]; done < end; done++, position += width) {
      curve = ((curve & keepCurve) + readBits(data, position, width) + offset) | 0;
      slope = ((slope & keepSlope) + curve) | 0;
      last = ((last & keepLast) + slope) | 0;
      values[done] = base + (last >>> 0) * step;
    }
    if (done >= pauseAt) {
      pauseAt = done + VALUES_PER_SLICE;
      yield;
    }
  }
  return values;
}

/** The lists follow one another. Their stated offsets have 16 bits, and overflow in a large field. */
function extendedLayout(
  header: PackingHeader,
  data: Uint8Array,
  groupCount: number,
  count: number,
): Layout {
  const order = data[2] & 3;
  const seedBits = order > 0 ? data[14] : 0;
  if (seedBits > 32 || groupCount > count) throw damagedValues();
  const start = (order > 0 ? 15 : 14) * 8;
  const biasAt = start + order * seedBits;
  requireBits(data, biasAt + seedBits);
  const { seeds, bias } = readSeeds(data, start, order, seedBits);

  const lists = new ListReader(data, biasAt + seedBits, groupCount);
  const widths = lists.next(data[10]);
  const lengths = lists.next(data[11]);
  const references = lists.next(header.bits);
  return { seeds, bias, references, widths, lengths, position: lists.position };
}

/** The seeds, then the bias as a sign and a size, all of one width. */
function readSeeds(bytes: Uint8Array, start: number, order: number, bits: number) {
  const seeds = [0, 1, 2].slice(0, order).map((n) => readBits(bytes, start + n * bits, bits));
  const biasAt = start + order * bits;
  const size = bits > 0 ? readBits(bytes, biasAt + 1, bits - 1) : 0;
  return { seeds, bias: readBits(bytes, biasAt, 1) ? 0 - size : size };
}

function plainLayout(
  header: PackingHeader,
  data: Uint8Array,
  groupCount: number,
  count: number,
  bitmap?: Uint8Array,
): Layout {
  const flags = data[2];
  const rows = flags & HAS_GROUP_BITMAP ? undefined : valuesByRow(header, bitmap);
  if (groupCount > (rows?.length ?? count)) throw damagedValues();
  const widthsEnd = 10 + (flags & HAS_MANY_WIDTHS ? groupCount : 1);
  const marksEnd = widthsEnd * 8 + (rows ? 0 : count);
  requireBits(data, marksEnd);
  const widths =
    flags & HAS_MANY_WIDTHS
      ? new Int32Array(data.subarray(10, widthsEnd))
      : new Int32Array(groupCount).fill(data[10]);
  // A row with no values may have no group.
  const lengths =
    rows?.filter((length) => length > 0 || rows.length === groupCount) ??
    markedLengths(data.subarray(widthsEnd), groupCount, count);
  if (lengths.length !== groupCount) throw damagedValues();

  // A stated offset may skip padding. One that points back has overflowed.
  const stated = (at: number) => (unsigned(data, at, 2) - FIRST_OCTET) * 8;
  const lists = new ListReader(data, Math.max(marksEnd, stated(0)), groupCount);
  const references = lists.next(header.bits);
  const position = Math.max(lists.position, stated(3));
  return { seeds: [], bias: 0, references, widths, lengths, position };
}

/** A set bit marks the first value of each group. */
function markedLengths(marks: Uint8Array, groupCount: number, count: number): Int32Array {
  const lengths = new Int32Array(groupCount);
  for (let at = 0, group = -1; at < count; at++) {
    group += (marks[at >> 3] >> (~at & 7)) & 1;
    if (group < 0 || group >= groupCount) throw damagedValues();
    lengths[group]++;
  }
  return lengths;
}
