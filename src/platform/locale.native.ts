import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "@/platform/types";

export function deviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, measurementSystem, temperatureUnit }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { languageTag, regionCode, measurementSystem, temperatureUnit, uses24hourClock, timeZone };
}
