import type { WindSource } from "@/routing/engine/types";
import type { Forecast } from "@/weather/forecast";

export function forecastWind(forecast: Forecast): WindSource {
  const range = forecast.timeRange("wind");
  return {
    timeRange: range ? [range.fromMs, range.toMs] : null,
    sampler: (fromMs, toMs) => forecast.sampler("wind", fromMs, toMs),
  };
}
