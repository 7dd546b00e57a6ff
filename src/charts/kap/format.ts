import type { ChartFormat, ChartInfo, OpenFile } from "@/charts/chart";
import { type KapImage, openKap } from "@/charts/kap/image";
import { rasterChart } from "@/charts/raster/chart";
import { awaited, type Job } from "@/jobs/job";

export function* openStoredKap(
  { files }: Pick<ChartInfo, "files">,
  openFile: OpenFile,
): Job<KapImage> {
  return yield* openKap(yield* awaited(openFile(files[0])));
}

export const kapFormat: ChartFormat = {
  *open(chart, openFile) {
    return rasterChart(yield* openStoredKap(chart, openFile), chart);
  },
};
