import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";

/** A field, or undefined past the end of a short sentence. Every reader gives null for unknown. */
type Field = string | undefined;

const LONGEST_NUMBER = 20;
const DEGREES_MINUTES = /^\d{3,5}(?:\.\d*)?$/;
const CLOCK = /^(?:[01]\d|2[0-3])[0-5]\d(?:[0-5]\d|60)(?:\.\d*)?$/;

/** `Number` is slower, and would read "" as 0 and "0x10" as 16. */
export function decimal(text: Field, scale = 1): number | null {
  if (!text || text.length > LONGEST_NUMBER) return null;
  const negative = text[0] === "-";
  let whole = 0;
  let digits = 0;
  let divisor = 0;
  for (let at = negative || text[0] === "+" ? 1 : 0; at < text.length; at++) {
    const digit = text.charCodeAt(at) - 48;
    if (digit >= 0 && digit <= 9) {
      whole = whole * 10 + digit;
      digits++;
      divisor *= 10;
    } else if (text[at] === "." && divisor === 0) divisor = 1;
    else return text === text.trim() ? null : decimal(text.trim(), scale);
  }
  return digits > 0 ? ((negative ? 0 - whole : whole) / (divisor || 1)) * scale : null;
}

export function within(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

export function magnitude(field: Field, scale = 1): number | null {
  return within(decimal(field, scale), 0, Infinity);
}

export function direction(field: Field): number | null {
  const deg = within(decimal(field), 0, 360);
  return deg === 360 ? 0 : deg;
}

/** Gives a value the sign of its letter. `letters` has the positive one first, as in "EW". */
export function sided(value: number | null, letter: Field, letters: string): number | null {
  if (value === null) return null;
  return letter === letters[0] ? value : letter === letters[1] ? 0 - value : null;
}

/** Variation or deviation, with east positive. */
export function easterly(field: Field, letter: Field): number | null {
  return sided(within(decimal(field), 0, 180), letter, "EW");
}

/** Degrees from dddmm.mmmm. */
export function arc(field: Field, maxDeg: number): number | null {
  if (!field || !DEGREES_MINUTES.test(field)) return null;
  const packed = decimal(field) ?? Number(field);
  const degrees = Math.floor(packed / 100);
  const minutes = packed - degrees * 100;
  // Some receivers round 59.9999 up to 60 without carrying.
  return minutes <= 60 ? within(degrees + minutes / 60, 0, maxDeg) : null;
}

/** Milliseconds since midnight from hhmmss.ss. */
export function clockMs(field: Field): number | null {
  if (!field || !CLOCK.test(field)) return null;
  const packed = decimal(field) ?? Number(field);
  const minutes = Math.floor(packed / 100) % 100;
  const secondsMs = Math.round((packed % 100) * SECOND_MS);
  return Math.floor(packed / 10_000) * HOUR_MS + minutes * MINUTE_MS + secondsMs;
}

/** The midnight that starts a day. Two-digit years run from 1980, when GPS began. */
export function midnightMs(day: Field, month: Field, year: Field): number | null {
  if (day !== last.day || month !== last.month || year !== last.year) {
    last = { day, month, year, ms: readMidnightMs(day, month, year) };
  }
  return last.ms;
}

/** A feed repeats one date all day. */
let last: { day?: string; month?: string; year?: string; ms: number | null } = { ms: null };

function readMidnightMs(day: Field, month: Field, year: Field): number | null {
  if (!/^\d\d?,\d\d?,(?:\d\d){1,2}$/.test(`${day},${month},${year}`)) return null;
  const y = Number(year);
  const fullYear = y < 80 ? 2000 + y : y < 100 ? 1900 + y : y;
  const ms = Date.UTC(fullYear, Number(month) - 1, Number(day));
  return new Date(ms).getUTCMonth() === Number(month) - 1 ? ms : null;
}
