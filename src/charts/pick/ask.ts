import type { ChartInfo, Finding, OpenFile, PickQuery } from "@/charts/chart";
import { chartsAt } from "@/charts/quilt/order";
import { openChart } from "@/charts/quilt/open";
import type { Job } from "@/jobs/job";

export interface ChartAnswer {
  chart: ChartInfo;
  /** Most important first. */
  findings: Finding[];
}

/** Asks the chart that is drawn at a place what is there. Null where there is none. */
export function* askChart(
  charts: ChartInfo[],
  openFile: OpenFile,
  query: PickQuery,
): Job<ChartAnswer | null> {
  const [chart] = chartsAt(charts, query.at, query.scale);
  if (!chart) return null;
  const open = yield* openChart(chart, openFile);
  return { chart, findings: yield* open.pick(query) };
}

/** Whether the tap was on something, and not just on open water or land. */
export function isOnMark(answer: ChartAnswer | null | undefined): boolean {
  return !!answer?.findings.some(({ role }) => role === "mark" || role === "danger");
}
