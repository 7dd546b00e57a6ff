import { useCallback, useState } from "react";

import type { GeoPoint } from "@/geo/position";
import { type Job, stage } from "@/jobs/job";
import { useJob } from "@/ui/useJob";
import type { Forecast } from "@/weather/forecast";
import { PLOTTED } from "@/weather/meteogram/panels";
import { type PointSeries, readSeries } from "@/weather/meteogram/series";

export interface Compared {
  series: PointSeries;
  /** A second file, read at the same times. */
  rival?: PointSeries;
}

/** Gives nothing while it reads, so that one place's weather never stands under another's name. */
export function usePointSeries(at: GeoPoint, forecast?: Forecast, second?: Forecast) {
  const [progress, setProgress] = useState(0);
  const start = useCallback(
    function* (): Job<Compared | undefined> {
      if (!forecast) return undefined;
      const series = yield* stage(0, second ? 0.5 : 1, readSeries(forecast, at, PLOTTED));
      const rival = second && (yield* stage(0.5, 1, readSeries(second, at, PLOTTED, series.times)));
      return { series, rival };
    },
    [at, forecast, second],
  );
  const { value, error, pending } = useJob(start, setProgress);
  return pending ? { progress } : { progress, value, error };
}
