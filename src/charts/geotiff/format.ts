import type { ChartFile, ChartFormat, OpenFile } from "@/charts/chart";
import { type GeoTiff, openGeoTiff } from "@/charts/geotiff/image";
import { rasterChart } from "@/charts/raster/chart";
import { awaited, type Job } from "@/jobs/job";

export function* openStoredTiff(file: ChartFile, openFile: OpenFile): Job<GeoTiff> {
  return yield* openGeoTiff(yield* awaited(openFile(file)));
}

export const geotiffFormat: ChartFormat = {
  *open(chart, openFile) {
    return rasterChart(yield* openStoredTiff(chart.files[0], openFile), chart);
  },
};
