import { boundedCache, SHARE_BYTES } from "@/bytes/cache";
import type { ChartInfo, OpenChart, OpenFile } from "@/charts/chart";
import { CHART_FORMATS } from "@/charts/formats";
import type { Job } from "@/jobs/job";

export const OPEN_CHART_BYTES = SHARE_BYTES.charts;

// A chart larger than the whole share still has to stay, or every tile would read it again.
const cache = boundedCache<OpenChart>("charts", ({ bytes }) => Math.min(bytes, OPEN_CHART_BYTES));

/** Takes a chart out of memory now, rather than when its room is needed. */
export function closeChart({ id }: ChartInfo): void {
  for (const key of [...cache.keys()]) if (JSON.parse(key)[0] === id) cache.delete(key);
}

/** Reads a chart, or gives the one in memory. An update or a new edition is read afresh. */
export function* openChart(info: ChartInfo, openFile: OpenFile): Job<OpenChart> {
  const key = JSON.stringify([
    info.id,
    info.edition,
    info.updateNumber,
    info.files,
    info.shapefile?.look,
  ]);
  let chart = cache.get(key);
  if (!chart) cache.set(key, (chart = yield* CHART_FORMATS[info.format].open(info, openFile)));
  return chart;
}
