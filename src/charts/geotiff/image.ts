import { InputError } from "@/bytes/errors";
import { MB } from "@/bytes/sizes";
import type { ByteSource } from "@/bytes/source";
import { BandReader } from "@/charts/geotiff/bands";
import { colourerOf, maskWriter } from "@/charts/geotiff/colours";
import { readTiff, type Tags } from "@/charts/geotiff/directory";
import { georeferenceOf } from "@/charts/geotiff/georeference";
import { type Layout, layoutOf, shareCutOff } from "@/charts/geotiff/layout";
import { scanWindow } from "@/charts/geotiff/window";
import type { RasterImage, RasterLevel } from "@/charts/raster/image";
import { clamp } from "@/geo/clamp";
import { distanceM } from "@/geo/sphere";
import type { Job } from "@/jobs/job";
import type { SkiaApi } from "@/map/graphics";

const [REDUCED, MASK] = [1, 4];
/** Neighbouring windows share their strips, so this many whole rows are worth keeping. */
const KEPT_ROWS = 768;
const PER_CENTIMETRE = 3;
const USUAL_DPI = 254;

export interface GeoTiff extends RasterImage {
  /** The N of 1:N, from the size of a pixel on the ground and on paper. */
  scale: number;
  warnings: string[];
}

const isKind = (tags: Tags, kind: number) => ((tags.subfileType?.[0] ?? 0) & kind) !== 0;

/** Reads the directories only. Pixels are decoded as windows ask for them, JPEG by Skia. */
export function* openGeoTiff(source: ByteSource, loadSkia: () => Promise<SkiaApi>): Job<GeoTiff> {
  const { directories, isLittleEndian } = yield* readTiff(source);
  const [first, ...rest] = directories;
  const [width, height] = [first.width?.[0] ?? 0, first.height?.[0] ?? 0];
  // Before the layout, so that a plain picture is called that however it is stored.
  const { toPixel, toPlace, systemName, warnings } = georeferenceOf(first, width, height);
  const main = layoutOf(first, isLittleEndian);

  const missing = shareCutOff(main, source.size);
  if (main.offsets.every((offset) => offset >= source.size)) {
    throw new InputError("This TIFF is cut off before its first pixel. Download it again.");
  }
  if (missing > 0) {
    warnings.push(
      `The file is cut off: up to ${Math.ceil(100 * missing)}% of the chart is missing. Download it again.`,
    );
  }
  const nextPage = rest.findIndex((tags) => !isKind(tags, REDUCED | MASK));
  if (nextPage >= 0) warnings.push("The file has several pages, and only the first is shown.");
  const extras = rest
    .slice(0, nextPage < 0 ? undefined : nextPage)
    .flatMap((tags) => wholeLayout({ noData: first.noData, ...tags }, isLittleEndian, source.size));

  const rowBytes = width * main.samples * Math.ceil(main.bits / 8);
  const bytes = clamp(rowBytes * KEPT_ROWS, 4 * MB, 24 * MB);
  const reader = new BandReader(source, bytes, loadSkia);
  const maskOf = (layout: Layout) =>
    extras.find(
      (mask) =>
        isKind(mask.tags, MASK) && mask.width === layout.width && mask.height === layout.height,
    );
  const isOverview = (layout: Layout) =>
    !isKind(layout.tags, MASK) &&
    layout.width < width &&
    // A scanner's thumbnail may be padded to another shape.
    Math.abs(layout.height - (height * layout.width) / width) <= 1 + height / width &&
    !maskOf(layout) === !maskOf(main);

  return {
    ...levelOf(reader, main, maskOf(main)),
    overviews: extras.filter(isOverview).map((layout) => levelOf(reader, layout, maskOf(layout))),
    toPixel,
    toPlace,
    border: null,
    facts: [{ label: "Coordinate system", value: systemName }],
    bytes,
    scale: scaleOf(main, toPlace),
    warnings,
  };
}

/** Nothing, for an overview or mask that is damaged: the chart does without it. */
function wholeLayout(tags: Tags, isLittleEndian: boolean, fileSize: number): Layout[] {
  try {
    const layout = layoutOf(tags, isLittleEndian);
    return shareCutOff(layout, fileSize) === 0 ? [layout] : [];
  } catch (error) {
    if (error instanceof InputError) return [];
    throw error;
  }
}

function levelOf(reader: BandReader, layout: Layout, mask?: Layout): RasterLevel {
  const colourer = colourerOf(layout);
  return {
    width: layout.width,
    height: layout.height,
    *readWindow(x, y, width, height) {
      const rgba = new Uint8Array(4 * width * height);
      const window = { x, y, width, height };
      yield* scanWindow(reader, layout, window, colourer(rgba));
      if (mask) yield* scanWindow(reader, mask, window, maskWriter(rgba));
      return rgba;
    },
  };
}

function scaleOf({ tags, width, height }: Layout, toPlace: RasterImage["toPlace"]): number {
  const [x, y] = [width / 2, height / 2];
  const [centre, right, below] = [toPlace(x, y), toPlace(x + 1, y), toPlace(x, y + 1)];
  const pixelM = Math.sqrt(distanceM(centre, right) * distanceM(centre, below));
  if (!(pixelM > 0)) throw new InputError("Its georeference puts it nowhere on the earth.");
  const dpi =
    (tags.xResolution?.[0] ?? 0) * (tags.resolutionUnit?.[0] === PER_CENTIMETRE ? 2.54 : 1);
  // 72 and 96 are programs' defaults, and say nothing of the paper chart.
  const dotM = 0.0254 / (dpi >= 100 && dpi <= 1200 ? dpi : USUAL_DPI);
  return Math.max(1, Math.round(Number((pixelM / dotM).toPrecision(3))));
}
