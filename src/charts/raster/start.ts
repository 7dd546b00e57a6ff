import { subscribeKey } from "valtio/vanilla/utils";

import { allCharts, chartLibrary } from "@/charts/library/store";
import { keepOverviewsOf } from "@/charts/raster/blockStore";
import { log } from "@/platform/log";

/** Keeps overviews on disk for as long as their chart is in the library. */
export function startOverviews(): void {
  const tidy = () => {
    if (!chartLibrary.loaded) return;
    keepOverviewsOf((id) => allCharts().some((chart) => chart.id === id)).catch((error) =>
      log.warn("Could not remove old overviews", error),
    );
  };
  subscribeKey(chartLibrary, "revision", tidy);
  tidy();
}
