import { useMemo } from "react";

import type { ChartInfo } from "@/charts/chart";
import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { asOf } from "@/charts/s63/expiry";
import { useNow } from "@/ui/useNow";
import { DAY_MS, MINUTE_MS } from "@/units/measures";

/** A set's charts, with the warnings of their permits as they stand today. */
export function useChartsToday(setId: string): readonly ChartInfo[] {
  const charts = useChartsOf(setId);
  const day = Math.floor(useNow(MINUTE_MS) / DAY_MS);
  return useMemo(() => charts.map((chart) => asOf(chart, day * DAY_MS)), [charts, day]);
}
