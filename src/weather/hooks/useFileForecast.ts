import { useCallback } from "react";

import type { Job } from "@/jobs/job";
import { useJob } from "@/ui/useJob";
import type { Forecast } from "@/weather/forecast";
import { useWeatherFiles } from "@/weather/hooks/useWeatherFiles";
import { openForecast } from "@/weather/store";

/** One file as a forecast of its own, opened again when its name or its member changes. */
export function useFileForecast(id: string | undefined): { forecast?: Forecast; error?: string } {
  const file = useWeatherFiles().find((each) => each.id === id);
  const { value, error } = useJob(
    useCallback(
      function* (): Job<Forecast | undefined> {
        return file && (yield* openForecast([file.id]));
      },
      [file],
    ),
  );
  return { forecast: value?.files[0]?.id === id ? value : undefined, error };
}
