import { useCallback, useSyncExternalStore } from "react";
import { subscribe } from "valtio";

import { chartLibrary, openChartFile, visibleCharts } from "@/charts/library/store";
import { askChart, type ChartAnswer } from "@/charts/pick/ask";
import { chartStyle } from "@/charts/style";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { Projection } from "@/map/camera";
import { lastView } from "@/map/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { type JobAnswer, useJob } from "@/ui/useJob";

const FINGER_POINTS = 20;

const watchLibrary = (changed: () => void) => subscribe(chartLibrary, changed);

/** What the chart has at a place, at the zoom that it had when the place was tapped. */
export function useChartAnswer(at: GeoPoint | null): JobAnswer<ChartAnswer | null> {
  const format = useFormat();
  const charts = useSyncExternalStore(watchLibrary, visibleCharts);
  const ask = useCallback(
    function* (): Job<ChartAnswer | null> {
      if (!at) return null;
      const view = new Projection({ ...lastView.camera }, { width: 0, height: 0 });
      return yield* askChart(charts, openChartFile, {
        at,
        format,
        style: chartStyle("day"),
        scale: view.scaleDenominator,
        radiusM: FINGER_POINTS * view.metresPerPoint,
      });
    },
    [at, format, charts],
  );
  const answer = useJob(ask);
  // The last place's depth must never stand under this place's position.
  return answer.pending ? {} : answer;
}
