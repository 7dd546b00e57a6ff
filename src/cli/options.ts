import { InvalidArgumentError } from "commander";
import { type GeoPoint, wrap180 } from "@/geo/position";

type Parser<T> = (text: string) => T;

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)?(Z|[+-]\d\d(?::?\d\d)?)?)?$/;

/** `Number` alone would read "" as 0 and "0x10" as 16. */
function decimal(text: string): number {
  return DECIMAL.test(text.trim()) ? Number(text) : NaN;
}

export function parseNumber(text: string): number {
  const value = decimal(text);
  if (!Number.isFinite(value)) throw new InvalidArgumentError("Expected a number.");
  return value;
}

export function numberIn(min: number, max: number): Parser<number> {
  return (text) => {
    const value = decimal(text);
    if (Number.isFinite(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected a number ${rangeWords(min, max)}.`);
  };
}

export function integerIn(min: number, max = Infinity): Parser<number> {
  return (text) => {
    const value = decimal(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected a whole number ${rangeWords(min, max)}.`);
  };
}

function rangeWords(min: number, max: number): string {
  return max === Infinity ? `of ${min} or more` : `from ${min} to ${max}`;
}

/** LAT,LON in degrees. Longitudes may run to 360, as they do in weather files. */
export function parseLatLon(text: string): GeoPoint {
  const [lat, lon, ...rest] = text.split(",").map(decimal);
  if (rest.length > 0 || !Number.isFinite(lat) || !Number.isFinite(lon)) {
    throw new InvalidArgumentError("Expected LAT,LON in degrees, such as 48.3,-4.6.");
  }
  if (Math.abs(lat) > 90) throw new InvalidArgumentError("Latitude runs from -90 to 90.");
  if (lon < -180 || lon > 360) throw new InvalidArgumentError("Longitude runs from -180 to 360.");
  return { lat, lon: wrap180(lon) };
}

/** An ISO 8601 time, as milliseconds since 1970. With no zone it is UTC, never local time. */
export function parseTime(text: string): number {
  const [, day, clock = "00:00", seconds = ":00", zone = "Z"] =
    ISO_TIME.exec(text.trim().toUpperCase()) ?? [];
  const offset = zone === "Z" ? zone : `${zone.slice(0, 3)}:${zone.slice(3).slice(-2) || "00"}`;
  const timeMs = Date.parse(`${day}T${clock}${seconds}${offset}`);
  // Date.parse rolls 30 February over into March.
  if (Number.isNaN(timeMs) || !new Date(day).toISOString().startsWith(day)) {
    throw new InvalidArgumentError("Expected a time in ISO 8601, such as 2026-05-01T06:00Z.");
  }
  return timeMs;
}

/** WIDTHxHEIGHT in pixels. */
export function parseSize(text: string): { width: number; height: number } {
  const sides = text.split(/x/i);
  if (sides.length !== 2) throw new InvalidArgumentError("Expected WxH, such as 1024x768.");
  const [width, height] = sides.map(integerIn(1, 8192));
  return { width, height };
}

/** For an option that may be given many times: `repeated(parseLatLon)` or `repeated(String)`. */
export function repeated<T>(parse: Parser<T>): (text: string, earlier?: T[]) => T[] {
  return (text, earlier = []) => [...earlier, parse(text)];
}
