import type { GeoPoint } from "@/geo/position";
import { formatArea, formatLatitude, formatLongitude, formatPosition } from "@/units/coordinates";
import type { Reading } from "@/units/missing";
import { chosenUnits, NAUTICAL_UNITS, type Unit, type UnitPreferences } from "@/units/preferences";
import {
  formatDirection,
  formatDistance,
  formatFileSize,
  formatNumber,
  formatQuantity,
  formatRange,
} from "@/units/quantities";
import { daysWithin, formatAge, formatTimeSpan, formatMoment, type TimePart } from "@/units/times";

/** Every formatter, bound to one set of preferences. */
export function createFormatters(preferences: UnitPreferences = NAUTICAL_UNITS) {
  const units = chosenUnits(preferences);
  const quantity = (unit: Unit) => (value: Reading, decimals?: number) =>
    formatQuantity(value, unit, decimals);
  const moment =
    (...parts: TimePart[]) =>
    (timeMs: Reading) =>
      formatMoment(timeMs, parts, preferences);
  return {
    /** For axes, legends and fields, with `toUnit` and `fromUnit`. */
    units,
    /** From knots. */
    speed: quantity(units.speed),
    /** From knots. */
    windSpeed: quantity(units.wind),
    /** From metres. */
    depth: quantity(units.depth),
    /** From metres. */
    height: quantity(units.height),
    /** From degrees Celsius. */
    temperature: quantity(units.temperature),
    /** From hectopascals. */
    pressure: quantity(units.pressure),
    distance: (metres: Reading) => formatDistance(metres, preferences),
    range: (metres: Reading) => formatRange(metres, units.distance),
    bearing: formatDirection,
    number: formatNumber,
    position: (at: GeoPoint | null | undefined) => formatPosition(at, preferences.position),
    latitude: (lat: Reading) => formatLatitude(lat, preferences.position),
    longitude: (lon: Reading) => formatLongitude(lon, preferences.position),
    area: formatArea,
    fileSize: formatFileSize,
    duration: formatTimeSpan,
    age: (timeMs: Reading, nowMs = Date.now()) => formatAge(timeMs, nowMs),
    days: (fromMs: number, toMs: number) => daysWithin(fromMs, toMs, preferences),
    /** "14:00 UTC" */
    time: moment("time"),
    /** "Thu 14:00 UTC" */
    dayTime: moment("weekday", "time"),
    /** "7 Jan 2027 UTC" */
    date: moment("date", "year"),
    /** "Thu 7 Jan 14:00 UTC" */
    dateTime: moment("weekday", "date", "time"),
    /** "7 Jan 2027 14:00 UTC" */
    fullTime: moment("date", "year", "time"),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
