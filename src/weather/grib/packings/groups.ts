import { readIntegers } from "@/weather/grib/packings/bits";
import { damagedValues, requireBits } from "@/weather/grib/packings/packing";

/** Runs of values, each with its own reference and width. */
export interface Groups {
  references: Int32Array;
  widths: Int32Array;
  lengths: Int32Array;
  /** The bit at which the first group's values start. */
  position: number;
}

const wholeBytes = (bits: number) => Math.ceil(bits / 8) * 8;

/** Reads lists of one integer a group, each of which starts on a byte. */
export class ListReader {
  position: number;

  constructor(
    private readonly data: Uint8Array,
    start: number,
    private readonly groupCount: number,
  ) {
    this.position = wholeBytes(start);
  }

  next(bits: number, base = 0, step = 1): Int32Array {
    const start = this.position;
    this.position += wholeBytes(this.groupCount * bits);
    if (bits > 32) throw damagedValues();
    requireBits(this.data, this.position);
    return readIntegers(this.data, start, bits, base, step, this.groupCount);
  }
}

/** Makes sure that the groups hold `count` values, and that the data holds the groups. */
export function requireGroups(data: Uint8Array, groups: Groups, count: number): void {
  const { widths, lengths } = groups;
  let values = 0;
  let bits = 0;
  for (let group = 0, groupCount = widths.length; group < groupCount; group++) {
    const width = widths[group];
    const length = lengths[group];
    if (width < 0 || width > 32 || length < 0) throw damagedValues();
    values += length;
    bits += width * length;
  }
  if (values !== count) throw damagedValues();
  requireBits(data, groups.position + bits);
}
