import type { DeviceLocale } from "@/platform/types";

export function deviceLocale(): DeviceLocale {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).region ?? null,
    measurementSystem: null,
    temperatureUnit: null,
    uses24hourClock: !hour12,
    timeZone,
  };
}
