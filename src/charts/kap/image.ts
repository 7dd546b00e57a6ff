import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { chartDate, chartFacts, imageField } from "@/charts/kap/facts";
import { georeference } from "@/charts/kap/georeference";
import { type KapHeader, numbersIn, readKapHeader } from "@/charts/kap/header";
import { readPalettes } from "@/charts/kap/palettes";
import { findRows } from "@/charts/kap/rowIndex";
import { KapRows } from "@/charts/kap/rows";
import type { RasterImage } from "@/charts/raster/image";
import type { Job } from "@/jobs/job";
import { THEME_NAMES } from "@/ui/themeName";

const MAX_PIXELS = 2e9;
/** Bounds the row index, which a false height would otherwise make gigabytes long. */
const MAX_SIDE = 1e6;

export interface KapImage extends RasterImage {
  header: KapHeader;
  rows: KapRows;
  title: string | null;
  scale: number | null;
  date: string | null;
  residualPx: number;
  isCutOff: boolean;
  warnings: string[];
}

export function* openKap(source: ByteSource): Job<KapImage> {
  const opened = yield* readKapHeader(source);
  const { header } = opened;
  const [width, height] = sizeOf(header);
  const palettes = readPalettes(header);
  const { isShifted, warnings, ...placed } = georeference(header);
  const file = { ...opened, width, height };
  const index = yield* findRows(file);
  if (index.count === 0) {
    throw new InputError("The chart is cut off or damaged: no row of its picture can be read.");
  }
  // Some writers leave out the last row.
  const isCutOff = index.count < height - 1;
  if (isCutOff) {
    warnings.unshift(
      `The file is cut off: it has ${index.count} of its ${height} rows, and the rest is left blank.`,
    );
  }
  const rows = new KapRows(file, index);
  const scale = header.number("KNP", "SC");
  return {
    ...placed,
    width,
    height,
    header,
    rows,
    isCutOff,
    warnings,
    title: imageField(header, "NA") ?? null,
    scale: scale >= 1 && scale < Infinity ? Math.round(scale) : null,
    date: chartDate(header),
    facts: chartFacts(header, isShifted),
    themes: THEME_NAMES.filter((theme) => theme !== "day" && palettes[theme]),
    bytes: index.starts.byteLength + 4 * opened.rowsStart,
    *readWindow(x, y, w, h, theme) {
      const pixels = new Uint32Array(w * h);
      yield* rows.read({ x, y, w, h }, pixels, palettes[theme] ?? palettes.day);
      return new Uint8Array(pixels.buffer);
    },
  };
}

function sizeOf(header: KapHeader): number[] {
  // `NOS/` puts two other numbers first.
  const size = numbersIn(imageField(header, "RA") ?? "").slice(-2);
  if (size.length < 2 || !size.every((side) => Number.isInteger(side) && side > 0)) {
    throw new InputError("The chart is damaged: its header gives no width and height.");
  }
  if (size[0] * size[1] > MAX_PIXELS || size.some((side) => side > MAX_SIDE)) {
    throw new InputError(
      `The chart is ${size.join(" by ")} pixels. The limit is 2 gigapixels, and a million pixels a side.`,
    );
  }
  return size;
}
