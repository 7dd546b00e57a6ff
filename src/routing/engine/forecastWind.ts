import type { WindSource } from "@/routing/engine/types";
import type { Forecast } from "@/weather/forecast";
import type { Quantity } from "@/weather/quantities";

export function forecastWind(forecast: Forecast, quantity: Quantity = "wind"): WindSource {
  const range = forecast.timeRange(quantity);
  return {
    timeRange: range ? [range.fromMs, range.toMs] : null,
    sampler: (fromMs, toMs) => forecast.sampler(quantity, fromMs, toMs),
  };
}

/** All that a routing request takes from a forecast. */
export function forecastSources(forecast: Forecast) {
  return {
    wind: forecastWind(forecast),
    current: forecastWind(forecast, "current"),
    gust: forecastWind(forecast, "gust"),
    waves: forecastWind(forecast, "waves"),
  };
}
