import type { DeviceLocale } from "@/platform/types";
import { NAUTICAL_UNITS, type UnitPreferences } from "@/units/preferences";

/** Knots and nautical miles everywhere. Depth, temperature and dates follow the locale. */
export function defaultUnits(locale: DeviceLocale): UnitPreferences {
  // Browsers give only the region.
  const american = locale.regionCode === "US";
  const feet = locale.measurementSystem ? locale.measurementSystem === "us" : american;
  const fahrenheit = locale.temperatureUnit ? locale.temperatureUnit === "fahrenheit" : american;
  return {
    ...NAUTICAL_UNITS,
    depth: feet ? "ft" : "m",
    height: feet ? "ft" : "m",
    temperature: fahrenheit ? "f" : "c",
    clock: locale.uses24hourClock === false ? "12h" : "24h",
    dateOrder: american ? "monthFirst" : "dayFirst",
  };
}
