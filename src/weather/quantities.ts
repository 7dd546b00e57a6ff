/**
 * The quantities that we have a name for, in the order of the layer list. Samplers give wind, gust
 * and current in knots, pressure in hPa, wave and swell heights in metres, periods in seconds,
 * precipitation in mm an hour, cloud in per cent, temperatures in °C and CAPE in J/kg. Wave and
 * swell directions are unit vectors that point where the waves go.
 */
export const QUANTITIES = [
  "wind",
  "gust",
  "pressure",
  "waves",
  "waveDirection",
  "wavePeriod",
  "swell",
  "swellDirection",
  "swellPeriod",
  "current",
  "precipitation",
  "cloud",
  "temperature",
  "seaTemperature",
  "cape",
] as const;

export type NamedQuantity = (typeof QUANTITIES)[number];

/**
 * Any other field, as a scalar in the file's own units: its code, level type and level, and what
 * kind of statistic it is, if any. For example `field:0.3.5@100:500` or `field:0.2.2@103:10 spread`.
 */
export type FieldQuantity = `field:${string}`;

export type Quantity = NamedQuantity | FieldQuantity;

export function isFieldQuantity(quantity: Quantity): quantity is FieldQuantity {
  return quantity.startsWith("field:");
}

/** What to read of an ensemble: its mean, or the member with this number. */
export type EnsembleChoice = "mean" | number;
