import type { Finding } from "@/charts/chart";
import type { ChartAnswer } from "@/charts/pick/ask";

type Opened = ChartAnswer & { shown: Finding[] };

/** Kept, not asked for again, since the chart has other findings at another zoom. */
let opened: Opened | null = null;

export function openFindings(answer: ChartAnswer, shown: Finding[]): void {
  opened = { ...answer, shown };
}

/** The findings whose details were last asked for. */
export const openedFindings = (): Opened | null => opened;
