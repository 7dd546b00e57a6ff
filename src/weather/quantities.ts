/**
 * What a forecast can be asked for, in the order of the layer list. Samplers give wind, gust and
 * current in knots, pressure in hPa, waves as significant height in metres, precipitation in mm an
 * hour and cloud in per cent.
 */
export const QUANTITIES = [
  "wind",
  "gust",
  "pressure",
  "waves",
  "current",
  "precipitation",
  "cloud",
] as const;

export type Quantity = (typeof QUANTITIES)[number];
