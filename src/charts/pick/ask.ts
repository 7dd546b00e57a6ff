import type { ChartInfo, Finding, OpenFile, PickQuery } from "@/charts/chart";
import { chartsAt } from "@/charts/quilt/order";
import { openChart } from "@/charts/quilt/open";
import { overlaysAt } from "@/charts/quilt/overlays";
import { type Job, JobCancelled } from "@/jobs/job";

export interface ChartAnswer {
  chart: ChartInfo;
  /** Most important first. */
  findings: Finding[];
  /** The answers of the overlays above it that have something there, top first. */
  overlays?: ChartAnswer[];
}

/** Asks the chart that is drawn at a place what is there. Null where there is none. */
export function* askChart(
  charts: ChartInfo[],
  openFile: OpenFile,
  query: PickQuery,
): Job<ChartAnswer | null> {
  function* ask(chart: ChartInfo): Job<ChartAnswer> {
    const open = yield* openChart(chart, openFile);
    return { chart, findings: yield* open.pick(query) };
  }
  const [chart] = chartsAt(charts, query.at, query.scale);
  const overlays: ChartAnswer[] = [];
  for (const overlay of overlaysAt(charts, query.at, query.scale, query.radiusM)) {
    try {
      const answer = yield* ask(overlay);
      if (answer.findings.length > 0) overlays.push(answer);
    } catch (error) {
      // The quilt names a broken overlay, which must not silence the chart beneath.
      if (error instanceof JobCancelled || !chart) throw error;
    }
  }
  const lowest = chart ? yield* ask(chart) : overlays.pop();
  return lowest ? { ...lowest, overlays } : null;
}

/** Whether the tap was on something, and not just on open water or land. */
export function isOnMark(answer: ChartAnswer | null | undefined): boolean {
  if (!answer) return false;
  const isMark = answer.findings.some(({ role }) => role === "mark" || role === "danger");
  return isMark || !!answer.overlays?.some(isOnMark);
}
