import { buf as crc32 } from "crc-32";

import { InputError } from "@/bytes/errors";
import { viewOf } from "@/bytes/source";
import type { ConstituentTable } from "@/tides/engine/station";
import { PackedBits } from "@/tides/formats/bits";
import { latin1 } from "@/tides/formats/fields";

const USUAL_HEADER_BYTES = 4096;
/** Far more than any published table, and little enough to unpack on a phone. */
const MOST_CELLS = 2_000_000;

export type TcdHeader = ReturnType<typeof readTcdHeader>;

/** Everything before the station records. */
export function readTcdHeader(bytes: Uint8Array) {
  const text = latin1.decode(bytes.subarray(0, USUAL_HEADER_BYTES));
  const values = new Map<string, number>();
  for (const [, key, value] of text.matchAll(/\[([A-Z ]+)\] *= *(-?\d+)\s/g))
    values.set(key, Number(value));
  const number = (key: string, least = 1, most = 2 ** 31) => {
    const value = values.get(key) ?? NaN;
    if (value >= least && value <= most) return value;
    throw new InputError(`The TCD file is damaged: its header has no usable ${key}.`);
  };
  const width = (name: string) => number(`${name} BITS`, 1, 32);

  if (bytes.length < USUAL_HEADER_BYTES) throw new InputError("The TCD file is cut short.");
  const version = values.get("MAJOR REV") ?? 1;
  if (version !== 2)
    throw new InputError(`The TCD file is version ${version}, and Fairlead reads version 2.`);
  const size = number("HEADER SIZE");
  if (bytes.length < Math.max(size + 4, number("END OF FILE")))
    throw new InputError("The TCD file is cut short.");
  if (crc32(bytes.subarray(0, size)) !== viewOf(bytes).getInt32(size))
    throw new InputError("The TCD file is damaged: its header fails the checksum.");

  const bits = new PackedBits(bytes);
  let at = size + 4;
  const take = (length: number) => {
    bits.seek(at, length);
    at += length;
    return at - length;
  };
  const names = (name: string, slots = 2 ** width(name)) => {
    const slot = number(`${name} SIZE`, 1, 1000);
    const start = take(slots * slot);
    const known: string[] = [];
    return (i: number) => {
      if (i >= slots) return "";
      const from = start + i * slot;
      return (known[i] ??= latin1.decode(bytes.subarray(from, from + slot)).split("\0")[0]);
    };
  };
  const array = (name: string, count: number) => {
    const [wide, scale] = [width(name), number(`${name} SCALE`)];
    const offset = number(`${name} OFFSET`, -(2 ** 31));
    take(Math.ceil((count * wide) / 8));
    const cells = new Float64Array(count);
    for (let i = 0; i < count; i++) cells[i] = (bits.unsigned(wide) + offset) / scale;
    return cells;
  };

  const unitName = names("LEVEL UNIT", number("LEVEL UNIT TYPES"));
  names("DIRECTION UNIT", number("DIRECTION UNIT TYPES"));
  names("RESTRICTION");
  const zoneName = names("TZFILE");
  names("COUNTRY");
  const datumName = names("DATUM");
  names("LEGALESE");
  const count = number("CONSTITUENTS");
  names("CONSTITUENT", count);
  const years = number("NUMBER OF YEARS", 1, MOST_CELLS / count);
  const table: ConstituentTable = {
    firstYear: number("START YEAR", 100, 9999),
    years,
    speedsDegPerHour: array("SPEED", count),
    equilibriumDeg: array("EQUILIBRIUM", count * years),
    nodeFactors: array("NODE", count * years),
  };
  return { number, width, bits, table, unitName, zoneName, datumName, recordsAt: at };
}
