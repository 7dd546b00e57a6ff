import { proxy } from "valtio/vanilla";

import type { Finding } from "@/charts/chart";
import type { ChartAnswer } from "@/charts/pick/ask";

/** The findings whose details were asked for. They are kept, as a new zoom would find others. */
export const openedFindings = proxy({
  answer: null as (ChartAnswer & { shown: Finding[] }) | null,
});
