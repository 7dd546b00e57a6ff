import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import { type ChartFile, type ChartInfo, FACT_LABELS } from "@/charts/chart";
import { type Arrival, type ChartImporter, failedChart } from "@/charts/library/importer";
import { outlineOf, unionOf } from "@/charts/mbtiles/footprint";
import { statedBounds, wordsOf } from "@/charts/mbtiles/metadata";
import { type Survey, surveyTiles } from "@/charts/mbtiles/survey";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { scaleAtZoom } from "@/map/camera";
import { awaited, stage } from "@/jobs/job";
import { filtered } from "@/jobs/lists";

const SIGNATURE = "SQLite format 3\0";
const EXTENSION = /\.mbtiles$/i;
const FORMAT_NAMES = { png: "PNG", jpg: "JPEG", webp: "WebP", pbf: "Vector" };

const isSqlite = ({ head }: FoundFile) =>
  head[0] === SIGNATURE.charCodeAt(0) &&
  String.fromCharCode(...head.subarray(0, SIGNATURE.length)) === SIGNATURE;

export const mbtilesImporter: ChartImporter = {
  label: "MBTiles",
  feature: "mbtiles",
  isNamedLike: (name) => EXTENSION.test(name),
  claim: (files) => filtered(files, (file) => isSqlite(file) || EXTENSION.test(file.name)),

  *describe(files, shelf) {
    const arrivals: Arrival[] = [];
    for (const [i, from] of files.entries()) {
      const name = baseName(from.name).replace(EXTENSION, "");
      const [start, half, end] = [i, i + 0.5, i + 1].map((done) => done / files.length);
      try {
        const file = yield* stage(start, half, shelf.take(from));
        if (!isSqlite(from)) throw new InputError("This is not MBTiles: it is no SQLite database.");
        const source = yield* awaited(shelf.openFile(file));
        const survey = yield* stage(half, end, surveyTiles(source));
        arrivals.push(...chartsOf(name, file, survey).map((chart) => ({ chart, from })));
      } catch (error) {
        arrivals.push({ chart: failedChart("mbtiles", name, causeOf(error)), from });
      }
    }
    return arrivals;
  },
};

const joined = (bands: Survey["bands"]) => ({
  deepest: bands[0].deepest,
  shallowest: bands[bands.length - 1].shallowest,
  footprint: unionOf(bands.map(({ footprint }) => footprint)),
});

/** One for each band, so that a file's coarse ground never outranks a better chart. */
function chartsOf(name: string, file: ChartFile, survey: Survey): ChartInfo[] {
  const { metadata, layout, isOverlay, warnings } = survey;
  // Overlays are all drawn, so bands would paint the same ground twice.
  const bands = isOverlay ? [joined(survey.bands)] : survey.bands;
  const title = wordsOf(metadata.get("name"));
  const facts = [
    { label: "Tiles", value: `${layout.tileCount}, ${FORMAT_NAMES[layout.format]}` },
    { label: "Zoom levels", value: layout.zooms.join(", ") },
    { label: FACT_LABELS.attribution, value: wordsOf(metadata.get("attribution")) },
  ].filter(({ value }) => value);

  return bands.map(({ deepest, shallowest, footprint }, i) => {
    const { bbox, coverage } = outlineOf(footprint, statedBounds(metadata));
    const scaleAt = (zoom: number) => Math.round(scaleAtZoom((bbox[0] + bbox[2]) / 2, zoom));
    return {
      ...failedChart("mbtiles", i ? `${name} (zoom ${deepest})` : name, ""),
      status: "ready",
      error: null,
      // Some tools write the path of their output as the name.
      title: title && title !== name && !EXTENSION.test(title) ? title : null,
      warnings,
      bbox,
      coverage,
      scale: scaleAt(deepest),
      coarsestScale: scaleAt(shallowest),
      files: [file],
      isOverlay,
      isRaster: layout.format !== "pbf",
      facts,
      tiles: layout,
    };
  });
}
