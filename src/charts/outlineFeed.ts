import { subscribe } from "valtio/vanilla";

import { chartLibrary, visibleCharts } from "@/charts/library/store";
import type { OutlineFeed } from "@/charts/outlines";
import { chartChoice } from "@/charts/style";

export const libraryOutlineFeed: OutlineFeed = {
  charts: () => (chartChoice.outlines ? visibleCharts() : []),
  watch(changed) {
    const stops = [subscribe(chartLibrary, changed), subscribe(chartChoice, changed)];
    return () => stops.forEach((stop) => stop());
  },
};
