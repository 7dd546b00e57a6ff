import { useMemo } from "react";
import { useSnapshot } from "valtio";

import type { ChartInfo } from "@/charts/chart";
import { chartLibrary, chartsOf, visibleCharts } from "@/charts/library/store";

/**
 * A set's charts, or with no set, all that are shown. They are kept out of the library's proxy, so
 * its revision says when to look again.
 */
export function useChartsOf(setId?: string): readonly ChartInfo[] {
  const { revision } = useSnapshot(chartLibrary);
  return useMemo(
    () => ({ revision, charts: setId === undefined ? visibleCharts() : chartsOf(setId) }),
    [revision, setId],
  ).charts;
}
