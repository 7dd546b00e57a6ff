import { InputError } from "@/bytes/errors";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";

const SHARED_UNITS = {
  0: MINUTE_MS,
  1: HOUR_MS,
  2: DAY_MS,
  10: 3 * HOUR_MS,
  11: 6 * HOUR_MS,
  12: 12 * HOUR_MS,
};

const UNIT_MS: Record<1 | 2, Record<number, number | undefined>> = {
  1: { ...SHARED_UNITS, 13: 15 * MINUTE_MS, 14: 30 * MINUTE_MS, 254: SECOND_MS },
  2: { ...SHARED_UNITS, 13: SECOND_MS },
};

const UNIT_MONTHS: Record<number, number | undefined> = { 3: 1, 4: 12, 5: 120, 6: 360, 7: 1200 };

const LAST_TIME_MS = Date.UTC(9999, 11, 31);

/** Adds a count of one of the edition's time units. */
export function addTime(timeMs: number, count: number, unit: number, edition: 1 | 2): number {
  if (count === 0) return timeMs;
  const unitMs = UNIT_MS[edition][unit];
  const sum = unitMs
    ? timeMs + count * unitMs
    : addMonths(timeMs, count * (UNIT_MONTHS[unit] ?? NaN));
  if (!(Math.abs(sum) <= LAST_TIME_MS)) throw new InputError("The forecast step is not a time.");
  return sum;
}

function addMonths(timeMs: number, months: number): number {
  const date = new Date(timeMs);
  return date.setUTCMonth(date.getUTCMonth() + months);
}

/** Reads month, day, hour and minute from four octets. Gives nothing if they are no date. */
export function dateAt(bytes: Uint8Array, at: number, year: number): number | undefined {
  const month = bytes[at];
  const day = bytes[at + 1];
  const hour = bytes[at + 2];
  const minute = bytes[at + 3];
  const isDate = year >= 100 && year < 9999 && month >= 1 && month <= 12 && day >= 1 && day <= 31;
  if (!isDate || hour > 24 || minute > 59) return undefined;
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function requireRunTime(timeMs: number | undefined): number {
  if (timeMs === undefined) throw new InputError("The run time is not a date.");
  return timeMs;
}
