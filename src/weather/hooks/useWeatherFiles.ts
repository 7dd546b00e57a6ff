import { useSnapshot } from "valtio";

import type { GribFile } from "@/weather/gribFiles";
import { weatherLibrary } from "@/weather/store";

/** Every weather file, the last added first. */
export function useWeatherFiles(): readonly GribFile[] {
  return useSnapshot(weatherLibrary).files;
}
