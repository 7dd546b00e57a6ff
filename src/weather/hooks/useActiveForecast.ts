import { useSnapshot } from "valtio";

import { activeWeather } from "@/weather/active";
import type { Forecast } from "@/weather/forecast";

export function useActiveForecast(): Forecast {
  // A `ref` comes through a snapshot untouched, though its type says otherwise.
  return useSnapshot(activeWeather).shown as unknown as Forecast;
}
