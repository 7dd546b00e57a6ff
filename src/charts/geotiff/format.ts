import type { ChartFile, ChartFormat, OpenFile } from "@/charts/chart";
import { type GeoTiff, openGeoTiff } from "@/charts/geotiff/image";
import { rasterChart } from "@/charts/raster/chart";
import { awaited, type Job } from "@/jobs/job";
import { loadSkia } from "@/platform/skia";

export function* openStoredTiff(file: ChartFile, openFile: OpenFile): Job<GeoTiff> {
  return yield* openGeoTiff(yield* awaited(openFile(file)), loadSkia);
}

export const geotiffFormat: ChartFormat = {
  *open(chart, openFile) {
    return rasterChart(yield* openStoredTiff(chart.files[0], openFile), chart);
  },
};
