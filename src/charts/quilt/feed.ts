import { proxy } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { chartLibrary, openChartFile, visibleCharts } from "@/charts/library/store";
import type { ChartsFeed } from "@/charts/quilt/layer";
import { repaints } from "@/charts/repaint";
import { chartStyle, watchChartStyle } from "@/charts/style";

/** What the quilt could not draw in the present view. */
export const quiltState = proxy({ problems: [] as string[] });

export const libraryFeed: ChartsFeed = {
  charts: visibleCharts,
  revision: () => chartLibrary.revision,
  style: chartStyle,
  openFile: openChartFile,
  report(problems) {
    if (problems.join() !== quiltState.problems.join()) quiltState.problems = problems;
  },
  watch(changed) {
    const stops = [
      subscribeKey(chartLibrary, "revision", changed),
      subscribeKey(repaints, "count", changed),
      watchChartStyle(changed),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
