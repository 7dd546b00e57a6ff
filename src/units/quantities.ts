import { wrap360 } from "@/geo/position";
import { DASH, isKnown, type Reading } from "@/units/missing";
import { LENGTH_UNITS, toUnit, type Unit, type UnitPreferences } from "@/units/preferences";

export function formatNumber(value: Reading, decimals = 0): string {
  if (!isKnown(value)) return DASH;
  const text = value.toFixed(decimals);
  return Number(text) === 0 ? text.replace("-", "") : text;
}

export function formatQuantity(value: Reading, unit: Unit, decimals = unit.decimals): string {
  return isKnown(value) ? `${formatNumber(toUnit(value, unit), decimals)} ${unit.symbol}` : DASH;
}

/** Three figures or more, always in the unit: among miles, "1 m" would be read as a mile. */
export function formatRange(metres: Reading, unit: Unit): string {
  const size = Math.abs(toUnit(metres ?? 0, unit));
  return formatQuantity(metres, unit, size < 9.995 ? 2 : size < 99.95 ? 1 : 0);
}

/** As a range, but in metres or feet under a tenth of the unit. */
export function formatDistance(metres: Reading, units: UnitPreferences): string {
  const unit = LENGTH_UNITS[units.distance];
  const isShort = isKnown(metres) && Math.abs(toUnit(metres, unit)) < 0.1;
  return isShort
    ? formatQuantity(metres, LENGTH_UNITS[units.height], 0)
    : formatRange(metres, unit);
}

/** Three digits, from 000° to 359°. */
export function formatDirection(deg: Reading): string {
  return isKnown(deg) ? `${String(wrap360(Math.round(deg))).padStart(3, "0")}°` : DASH;
}

const FILE_UNITS = ["B", "kB", "MB", "GB", "TB"];

/** In powers of 1000, as phones and airtime providers count. */
export function formatFileSize(bytes: Reading): string {
  if (!isKnown(bytes)) return DASH;
  let size = bytes;
  let step = 0;
  for (; size >= 999.5 && step < FILE_UNITS.length - 1; step++) size /= 1000;
  return `${formatNumber(size, step > 0 && size < 9.95 ? 1 : 0)} ${FILE_UNITS[step]}`;
}
