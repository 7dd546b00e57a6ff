import type { ChartFormatName } from "@/charts/chart";
import { chartsAmongPictures, geotiffImporter } from "@/charts/geotiff/importer";
import { kapImporter } from "@/charts/kap/importer";
import type { Arrival, ChartImporter, Shelf } from "@/charts/library/importer";
import { mbtilesImporter } from "@/charts/mbtiles/importer";
import { s57Importer } from "@/charts/s57/importer";
import { foreignChartMessage } from "@/charts/s57/read/foreign";
import { s63Importer } from "@/charts/s63/importer";
import { shapefileImporter } from "@/charts/shapefile/importer";
import { type FoundFile, outermost } from "@/files/unwrap";
import { type Job, stage } from "@/jobs/job";

/** In the order in which they may claim files. */
export const CHART_IMPORTERS: Record<ChartFormatName, ChartImporter> = {
  mbtiles: mbtilesImporter,
  kap: kapImporter,
  s63: s63Importer,
  s57: s57Importer,
  shapefile: shapefileImporter,
  geotiff: geotiffImporter,
};

function shareOut(files: readonly FoundFile[]): [ChartImporter, FoundFile[]][] {
  let left = files.filter(({ name }) => !foreignChartMessage(name));
  return Object.values(CHART_IMPORTERS).flatMap((importer) => {
    const taken = new Set(importer.claim(left));
    left = left.filter((file) => !taken.has(file));
    return taken.size > 0 ? [[importer, [...taken]]] : [];
  });
}

/** The files that are charts or belong to one, also of a format that can only be named. */
export function claimChartFiles(files: readonly FoundFile[]): FoundFile[] {
  const closed = files.filter(({ name }) => foreignChartMessage(name));
  return [...shareOut(files).flatMap(([, own]) => own), ...closed];
}

export function* describeCharts(files: readonly FoundFile[], shelf: Shelf): Job<Arrival[]> {
  const told = new Set<string>();
  for (const file of files) {
    const message = foreignChartMessage(file.name);
    if (!message || told.has(message)) continue;
    told.add(message);
    shelf.tell(outermost(file.name), message);
  }
  const arrivals: Arrival[][] = [];
  let done = 0;
  for (const [importer, own] of shareOut(files)) {
    const [from, to] = [done / files.length, (done += own.length) / files.length];
    arrivals.push(yield* stage(from, to, importer.describe(own, shelf)));
    if (importer === s57Importer || importer === s63Importer) {
      arrivals.push(yield* stage(to, to, chartsAmongPictures(own, arrivals.flat(), shelf)));
    }
  }
  return arrivals.flat();
}
