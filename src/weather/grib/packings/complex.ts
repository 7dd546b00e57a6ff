import type { Job } from "@/jobs/job";
import { requireLength, signed, unsigned } from "@/weather/grib/octets";
import { readBits, WORD_BITS } from "@/weather/grib/packings/bits";
import { type Groups, ListReader, requireGroups } from "@/weather/grib/packings/groups";
import {
  damagedValues,
  type Packing,
  type PackingHeader,
  requireBits,
  scaling,
  SPARE_BYTES,
  VALUES_PER_SLICE,
} from "@/weather/grib/packings/packing";

/** A field part way through unpacking. */
interface Unpacking extends Groups {
  data: Uint8Array;
  values: Float32Array;
  base: number;
  step: number;
  referenceBits: number;
  /** How many of a width's highest integers mean "missing": 0, 1 or 2. */
  missingCodes: number;
  /** The first values, given outright: as many as the order of differencing. */
  seeds: number[];
  /** Added to every difference. */
  bias: number;
  group: number;
  done: number;
  seeded: number;
  last: number;
  slope: number;
}

/** GRIB 2 templates 5.2 and 5.3: groups, and groups of first or second differences. */
export const complex: Packing = (header, data, count) => complexHead(header, data, count, count);

/** The first `wanted` values, and perhaps some more. */
export function* complexHead(
  header: PackingHeader,
  data: Uint8Array,
  count: number,
  wanted: number,
): Job<Float32Array> {
  const { section } = header;
  const isDifferenced = header.kind === "2.3";
  requireLength(section, isDifferenced ? 49 : 47, "packing definition");
  const { base, step } = scaling(header);
  const order = isDifferenced ? section[47] : 0;
  const seedBytes = order > 0 ? section[48] : 0;
  const missingCodes = section[22];
  if (order > 2 || seedBytes > 4 || missingCodes > 2) throw damagedValues();
  const hasNoValues = header.bits === 0 && data.length === SPARE_BYTES && missingCodes === 0;
  if (hasNoValues || unsigned(section, 31, 4) === 0) return new Float32Array(count).fill(base);

  const groups = readGroups(header, data, (order + 1) * seedBytes * 8, count);
  const length = wanted < count ? endOfGroup(groups.lengths, wanted) : count;
  const seed = (index: number) => (seedBytes ? signed(data, index * seedBytes, seedBytes) : 0);
  const field: Unpacking = {
    references: groups.references,
    widths: groups.widths,
    lengths: groups.lengths,
    position: groups.position,
    data,
    values: new Float32Array(length),
    base,
    step,
    referenceBits: header.bits,
    missingCodes,
    seeds: [seed(0), seed(1)].slice(0, order),
    bias: seed(order),
    group: 0,
    done: 0,
    seeded: 0,
    last: 0,
    slope: 0,
  };
  while (field.done < length) {
    if (field.done > 0) yield;
    unpackGroups(field, Math.min(length, field.done + VALUES_PER_SLICE));
  }
  return field.values;
}

function endOfGroup(lengths: Int32Array, wanted: number): number {
  let end = 0;
  for (let group = 0; end < wanted; group++) end += lengths[group];
  return end;
}

function readGroups(header: PackingHeader, data: Uint8Array, start: number, count: number): Groups {
  const { section } = header;
  const groupCount = unsigned(section, 31, 4);
  if (groupCount > count + 1) throw damagedValues();
  requireBits(data, start + groupCount * (header.bits + section[36] + section[46]));
  const lists = new ListReader(data, start, groupCount);
  const references = lists.next(header.bits);
  const widths = lists.next(section[36], section[35]);
  const lengths = lists.next(section[46], unsigned(section, 37, 4), section[41]);
  lengths[groupCount - 1] = unsigned(section, 42, 4);
  const groups = { references, widths, lengths, position: lists.position };
  requireGroups(data, groups, count);
  return groups;
}

/** Unpacks whole groups until `until` values are done, summing the differences as it goes. */
function unpackGroups(field: Unpacking, until: number): void {
  const { data, values, references, widths, lengths, base, step, seeds, missingCodes } = field;
  // `| 0` keeps the loop in integers.
  let position = field.position | 0;
  let group = field.group | 0;
  let done = field.done | 0;
  let last = field.last | 0;
  let slope = field.slope | 0;
  const bias = field.bias | 0;
  // Masks let one loop serve every order: each keeps a running sum or clears it.
  const keepLast = seeds.length > 0 ? -1 : 0;
  const keepSlope = seeds.length > 1 ? -1 : 0;
  let isPlain = false;

  for (; done < until; group++) {
    const width = widths[group];
    const end = (done + lengths[group]) | 0;
    const offset = (references[group] + bias) | 0;
    const mask = ~(-1 << width);
    const shift = 32 - width;
    isPlain ||= missingCodes === 0 && field.seeded === seeds.length;
    if (isPlain && width <= WORD_BITS) {
      for (; done < end; done++) {
        const at = position >>> 3;
        const word = (data[at] << 24) | (data[at + 1] << 16) | (data[at + 2] << 8) | data[at + 3];
        slope = ((slope & keepSlope) + ((word >> (shift - (position & 7))) & mask) + offset) | 0;
        last = ((last & keepLast) + slope) | 0;
        position = (position + width) | 0;
        values[done] = base + last * step;
      }
      continue;
    }

    // A group of no width is missing as a whole when its reference is a missing code.
    const codes = width > 0 ? 2 ** width : 2 ** field.referenceBits - references[group];
    const firstMissing = missingCodes > 0 ? codes - missingCodes : Infinity;
    for (; done < end; done++, position = (position + width) | 0) {
      const packed = readBits(data, position, width);
      if (packed >= firstMissing) {
        values[done] = NaN;
        continue;
      }
      const isSeed = field.seeded < seeds.length;
      if (isSeed) slope = (seeds[field.seeded++] - last) | 0;
      else slope = ((slope & keepSlope) + packed + offset) | 0;
      last = ((last & keepLast) + slope) | 0;
      values[done] = base + last * step;
    }
  }
  field.position = position;
  field.group = group;
  field.done = done;
  field.last = last;
  field.slope = slope;
}
