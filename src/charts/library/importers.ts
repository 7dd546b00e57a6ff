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
import { filtered, without } from "@/jobs/lists";

/** In the order in which they may claim files. */
export const CHART_IMPORTERS: Record<ChartFormatName, ChartImporter> = {
  mbtiles: mbtilesImporter,
  kap: kapImporter,
  s63: s63Importer,
  s57: s57Importer,
  shapefile: shapefileImporter,
  geotiff: geotiffImporter,
};

interface Shares {
  /** Charts of a format that can only be named. */
  closed: FoundFile[];
  owners: [ChartImporter, FoundFile[]][];
}

/** By the list that was claimed, so that a large set is shared out only once. */
const sharesOf = new WeakMap<readonly FoundFile[], Shares>();

function* shareOut(files: readonly FoundFile[]): Job<Shares> {
  const closed = yield* filtered(files, ({ name }) => foreignChartMessage(name));
  const owners: Shares["owners"] = [];
  let left = yield* without(files, closed);
  for (const importer of Object.values(CHART_IMPORTERS)) {
    const own = yield* importer.claim(left);
    if (own.length > 0) owners.push([importer, own]);
    left = yield* without(left, own);
  }
  return { closed, owners };
}

/** The files that are charts or belong to one, also of a format that can only be named. */
export function* claimChartFiles(files: readonly FoundFile[]): Job<FoundFile[]> {
  const shares = yield* shareOut(files);
  const claimed = ([] as FoundFile[]).concat(...shares.owners.map(([, own]) => own), shares.closed);
  sharesOf.set(claimed, shares);
  return claimed;
}

export function* describeCharts(files: readonly FoundFile[], shelf: Shelf): Job<Arrival[]> {
  const { closed, owners } = sharesOf.get(files) ?? (yield* shareOut(files));
  const told = new Set<string>();
  for (const file of closed) {
    yield;
    const message = foreignChartMessage(file.name);
    if (!message || told.has(message)) continue;
    told.add(message);
    shelf.tell(outermost(file.name), message);
  }
  const arrivals: Arrival[][] = [];
  let done = 0;
  for (const [importer, own] of owners) {
    const [from, to] = [done / files.length, (done += own.length) / files.length];
    arrivals.push(yield* stage(from, to, importer.describe(own, shelf)));
    if (importer === s57Importer || importer === s63Importer) {
      arrivals.push(yield* stage(to, to, chartsAmongPictures(own, arrivals.flat(), shelf)));
    }
  }
  return arrivals.flat();
}
