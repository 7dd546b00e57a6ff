import { KNOTS_PER_MPS, METRES_PER_NM } from "@/units/measures";

export const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

export interface Unit {
  symbol: string;
  /** Shown value = inner value × scale + offset. */
  scale: number;
  offset?: number;
  decimals: number;
}

/** Each table converts from its first unit, which is the one used inside the app. */
export const SPEED_UNITS = {
  kn: { symbol: "kn", scale: 1, decimals: 1 },
  mps: { symbol: "m/s", scale: 1 / KNOTS_PER_MPS, decimals: 1 },
  kmh: { symbol: "km/h", scale: METRES_PER_NM / 1000, decimals: 1 },
  mph: { symbol: "mph", scale: METRES_PER_NM / METRES_PER_MILE, decimals: 1 },
} satisfies Record<string, Unit>;

export const LENGTH_UNITS = {
  m: { symbol: "m", scale: 1, decimals: 1 },
  ft: { symbol: "ft", scale: 1 / METRES_PER_FOOT, decimals: 1 },
  fathom: { symbol: "fm", scale: 1 / (6 * METRES_PER_FOOT), decimals: 1 },
  nm: { symbol: "nm", scale: 1 / METRES_PER_NM, decimals: 1 },
  km: { symbol: "km", scale: 1 / 1000, decimals: 1 },
  mi: { symbol: "mi", scale: 1 / METRES_PER_MILE, decimals: 1 },
} satisfies Record<string, Unit>;

export const TEMPERATURE_UNITS = {
  c: { symbol: "°C", scale: 1, decimals: 1 },
  f: { symbol: "°F", scale: 1.8, offset: 32, decimals: 1 },
} satisfies Record<string, Unit>;

export const PRESSURE_UNITS = {
  hpa: { symbol: "hPa", scale: 1, decimals: 1 },
  inhg: { symbol: "inHg", scale: 1 / 33.86389, decimals: 2 },
  mmhg: { symbol: "mmHg", scale: 1 / 1.333224, decimals: 1 },
} satisfies Record<string, Unit>;

export const UNIT_CHOICES = {
  speed: ["kn", "mps", "kmh", "mph"],
  wind: ["kn", "mps", "kmh", "mph"],
  distance: ["nm", "km", "mi"],
  depth: ["m", "ft", "fathom"],
  height: ["m", "ft"],
  temperature: ["c", "f"],
  pressure: ["hpa", "inhg", "mmhg"],
  position: ["minutes", "seconds", "degrees"],
  timeZone: ["utc", "local"],
  clock: ["24h", "12h"],
  dateOrder: ["dayFirst", "monthFirst"],
} as const;

export type UnitPreferences = {
  -readonly [K in keyof typeof UNIT_CHOICES]: (typeof UNIT_CHOICES)[K][number];
};

export const NAUTICAL_UNITS: Readonly<UnitPreferences> = {
  speed: "kn",
  wind: "kn",
  distance: "nm",
  depth: "m",
  height: "m",
  temperature: "c",
  pressure: "hpa",
  position: "minutes",
  timeZone: "utc",
  clock: "24h",
  dateOrder: "dayFirst",
};

/** The unit that each quantity is shown in. */
export function chosenUnits(units: UnitPreferences) {
  return {
    speed: SPEED_UNITS[units.speed],
    wind: SPEED_UNITS[units.wind],
    distance: LENGTH_UNITS[units.distance],
    depth: LENGTH_UNITS[units.depth],
    height: LENGTH_UNITS[units.height],
    temperature: TEMPERATURE_UNITS[units.temperature],
    pressure: PRESSURE_UNITS[units.pressure],
  };
}

export function toUnit(value: number, { scale, offset = 0 }: Unit): number {
  return value * scale + offset;
}

export function fromUnit(shown: number, { scale, offset = 0 }: Unit): number {
  return (shown - offset) / scale;
}
