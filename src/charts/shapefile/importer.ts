import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { ChartFile, ChartInfo } from "@/charts/chart";
import {
  type Arrival,
  type ChartImporter,
  failedChart,
  type Shelf,
} from "@/charts/library/importer";
import { extensionOf, openLayerFiles } from "@/charts/shapefile/files";
import { withLook } from "@/charts/shapefile/look";
import { surveyLayer } from "@/charts/shapefile/survey";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { type Job, stage } from "@/jobs/job";
import { filtered, grouped } from "@/jobs/lists";

const MOST_BYTES = 1024 ** 3;
const READ = /\.(shp|shx|dbf|prj|cpg)$/i;
/** With the indexes and notes that GIS programs leave beside a layer. */
const OWN = /\.(shp|shx|dbf|prj|cpg|sbn|sbx|qix|qpj|qmd|shp\.xml)$/i;

const stemOf = ({ name }: FoundFile) => name.replace(OWN, "").toLowerCase();
const isShp = ({ name }: FoundFile) => extensionOf(name) === "shp";

export const shapefileImporter: ChartImporter = {
  label: "shapefile",
  feature: "shapefiles",
  isNamedLike: (name) => READ.test(name),

  *claim(files) {
    // A lone .shx is claimed so that the sailor hears what is missing, and so is a loose .dbf.
    const leads = yield* filtered(files, ({ name }) => /\.sh[px]$|^[^/]*\.dbf$/i.test(name));
    const stems = new Set(leads.map(stemOf));
    return yield* filtered(files, (file) => OWN.test(file.name) && stems.has(stemOf(file)));
  },

  *describe(files, shelf) {
    const readable = files.filter(({ name }) => READ.test(name));
    const layers = yield* grouped(readable, stemOf);
    const arrivals: Arrival[] = [];
    for (const [i, own] of [...layers.values()].entries()) {
      const from = own.find(isShp) ?? own[0];
      const name = baseName(from.name);
      let chart: ChartInfo;
      try {
        chart = yield* stage(i / layers.size, (i + 1) / layers.size, describe(name, own, shelf));
      } catch (error) {
        chart = failedChart("shapefile", name, causeOf(error));
      }
      // Names such as DEPARE.shp recur, so a layer replaces only a failure or one of the same bounds.
      const replaces = shelf.installed.find(
        (old) =>
          old.format === "shapefile" &&
          old.name === name &&
          (!old.bbox || old.bbox.join() === chart.bbox?.join()) &&
          !arrivals.some((arrival) => arrival.replaces === old),
      );
      arrivals.push({ chart, from, replaces });
    }
    return arrivals;
  },
};

function* describe(name: string, found: FoundFile[], shelf: Shelf): Job<ChartInfo> {
  const files: ChartFile[] = [];
  for (const file of found) {
    if (isShp(file)) checkSize(file.size ?? 0);
    const taken = yield* stage(0, 0, shelf.take(file));
    if (isShp(file)) checkSize(taken.sizeBytes);
    files.push(taken);
  }
  const opened = yield* openLayerFiles(files, shelf.openFile);
  const { layer, bbox, warnings } = yield* surveyLayer(name.replace(OWN, ""), opened);
  const chart: ChartInfo = {
    ...failedChart("shapefile", name, ""),
    status: "ready",
    error: null,
    warnings,
    bbox,
    coverage: [ringAround(bbox)],
    files,
    isOverlay: true,
  };
  return withLook(chart, layer, layer.look);
}

function checkSize(bytes: number): void {
  if (bytes > MOST_BYTES)
    throw new InputError("It is larger than 1 GB, the limit for a shapefile.");
}

/** With room for the marks at its edge, and for a layer that is a single point. */
function ringAround(box: Bbox): number[] {
  const width = bboxWidthDeg(box);
  const room = 0.1 + Math.max(width, box[2] - box[0]) / 20;
  const [south, north] = [Math.max(-90, box[0] - room), Math.min(90, box[2] + room)];
  const isAllRound = width + 2 * room >= 360;
  const [west, east] = isAllRound ? [-180, 180] : [box[1] - room, box[1] + width + room];
  const middle = (west + east) / 2;
  // No side is longer than half a turn, so that none is taken the short way round.
  const lons = [west, (west + middle) / 2, middle, (middle + east) / 2, east];
  return [...lons.flatMap((lon) => [lon, south]), ...lons.reverse().flatMap((lon) => [lon, north])];
}
