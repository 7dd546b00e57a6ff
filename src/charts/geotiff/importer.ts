import { baseName } from "@/bytes/names";
import type { ChartInfo } from "@/charts/chart";
import { isTiff } from "@/charts/geotiff/directory";
import { openStoredTiff } from "@/charts/geotiff/format";
import { NO_GEOREFERENCE } from "@/charts/geotiff/georeference";
import {
  type Arrival,
  type ChartImporter,
  failedChart,
  type Shelf,
} from "@/charts/library/importer";
import { rasterOutline } from "@/charts/raster/outline";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { type Job, stage } from "@/jobs/job";
import { filtered } from "@/jobs/lists";

const isNamedLike = (name: string) => /\.(geo|g)?tiff?$/i.test(name);
/** GDAL keeps outside overviews and masks in TIFFs of these names. */
const isCompanion = (name: string) => /\.(ovr|msk)$/i.test(name);

export const geotiffImporter: ChartImporter = {
  label: "GeoTIFF",
  feature: "rasterCharts",
  isNamedLike,
  claim: (files) =>
    filtered(files, ({ name, head }) => isNamedLike(name) || (isTiff(head) && !isCompanion(name))),

  *describe(files, shelf) {
    const arrivals: Arrival[] = [];
    for (const [i, from] of files.entries()) {
      const chart = yield* stage(
        i / files.length,
        (i + 1) / files.length,
        describeTiff(from, shelf),
      );
      // A name such as chart.tif is common, so only the same sheet is replaced.
      const replaces = shelf.installed.find(
        (old) =>
          old.format === "geotiff" &&
          old.name === chart.name &&
          (!old.bbox || String(old.bbox) === String(chart.bbox)) &&
          !arrivals.some((earlier) => earlier.replaces === old),
      );
      if (replaces?.bbox && chart.warnings.length > replaces.warnings.length) {
        shelf.tell(chart.name, `${chart.warnings.join(" ")} The installed copy stays.`);
      } else arrivals.push({ chart, from, replaces });
    }
    return arrivals;
  },
};

function* describeTiff(found: FoundFile, shelf: Shelf): Job<ChartInfo> {
  const name = baseName(found.name).replace(/\.\w*tiff?$/i, "");
  try {
    const file = yield* shelf.take(found);
    const image = yield* openStoredTiff(file, shelf.openFile);
    // So that pixels which cannot be decoded are found now, and not at sea.
    yield* image.readWindow(0, 0, 1, 1, "day");
    return {
      ...failedChart("geotiff", name, ""),
      ...rasterOutline(image),
      status: "ready",
      error: null,
      warnings: image.warnings,
      scale: image.scale,
      facts: [...image.facts],
      files: [file],
    };
  } catch (error) {
    return failedChart("geotiff", name, causeOf(error));
  }
}

/**
 * An exchange set claims every TIFF near its cells as a picture. One that no cell refers to and
 * that has a georeference is a chart that shared their folder.
 */
export function* chartsAmongPictures(
  claimed: readonly FoundFile[],
  arrivals: readonly Arrival[],
  shelf: Shelf,
): Job<Arrival[]> {
  const cells = [...shelf.installed, ...arrivals.map(({ chart }) => chart)].filter(
    ({ format }) => format !== "geotiff",
  );
  const pictures = new Set(
    cells.flatMap(({ files }) => files.map(({ name }) => name.toUpperCase())),
  );
  const spare = yield* filtered(
    claimed,
    ({ name, head }) =>
      !/(^|\/)enc_root\//i.test(name) &&
      isTiff(head) &&
      !pictures.has(baseName(name).toUpperCase()),
  );
  const found = yield* geotiffImporter.describe(spare, shelf);
  return found.filter(({ chart }) => chart.error !== NO_GEOREFERENCE);
}
