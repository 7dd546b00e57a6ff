import { InputError } from "@/bytes/errors";
import type { ChartInfo } from "@/charts/chart";
import type { PixelPoint, RasterImage } from "@/charts/raster/image";
import { type Bbox, bboxOfTrack } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";

/** A side of the picture may be a curve on the chart. */
const STEPS = 32;
const LONGEST_EDGE_DEG = 179;

/** Where the whole picture lies, margins included. */
export function sheetOf(image: RasterImage): { bbox: Bbox; coverage: number[][] } {
  const { width, height } = image;
  const side = (at: (share: number) => PixelPoint) =>
    Array.from({ length: STEPS }, (_, i) => at(i / STEPS));
  const places = [
    ...side((share) => ({ x: share * width, y: 0 })),
    ...side((share) => ({ x: width, y: share * height })),
    ...side((share) => ({ x: (1 - share) * width, y: height })),
    ...side((share) => ({ x: 0, y: (1 - share) * height })),
  ]
    .map(({ x, y }) => image.toPlace(x, y))
    .filter(({ lat, lon }) => Number.isFinite(lat + lon));
  if (places.length < 3) throw new InputError("Its georeference puts it nowhere on the earth.");
  const bbox = bboxOfTrack(places);
  const turn = places.reduce(
    (sum, { lon }, i) => sum + wrap180(places[(i + 1) % places.length].lon - lon),
    0,
  );
  // An edge that goes once round the earth has a pole inside it.
  if (Math.abs(turn) > 180 && (bbox[0] > 0 || bbox[2] < 0)) {
    const cap: Bbox = bbox[0] > 0 ? [bbox[0], -180, 90, 180] : [-90, -180, bbox[2], 180];
    return { bbox: cap, coverage: [] };
  }
  return outlineOf(places);
}

function outlineOf(places: readonly GeoPoint[]) {
  const bbox = bboxOfTrack(places);
  const isAllRound = bbox[3] - bbox[1] > 360 - 1e-6;
  const ring = places.flatMap(({ lat, lon }) => [wrap180(lon), lat]);
  return { bbox, coverage: isAllRound ? [] : [ring] };
}

/** An outline's edges go the short way round, so a side of 180° or more is cut in three. */
function withShortEdges(
  { toPixel, toPlace }: RasterImage,
  border: readonly GeoPoint[],
): GeoPoint[] {
  return border.flatMap((from, i) => {
    const to = border[(i + 1) % border.length];
    const [a, b] = [from, to].map(({ lat, lon }) => toPixel(lat, lon));
    const [first, second] = [1 / 3, 2 / 3].map((share) =>
      toPlace(a.x + share * (b.x - a.x), a.y + share * (b.y - a.y)),
    );
    const steps = [first.lon - from.lon, second.lon - first.lon, to.lon - second.lon];
    const spanDeg = steps.reduce((sum, step) => sum + wrap180(step), 0);
    return Math.abs(spanDeg) > LONGEST_EDGE_DEG ? [from, first, second] : [from];
  });
}

/** The quilt clips a chart to its `coverage`, or to its `sheet` while margins show. */
export function rasterOutline(
  image: RasterImage,
): Pick<ChartInfo, "bbox" | "coverage" | "sheet" | "isRaster"> {
  const sheet = sheetOf(image);
  const outline =
    image.border && image.border.length >= 3
      ? { ...outlineOf(withShortEdges(image, image.border)), sheet }
      : sheet;
  return { ...outline, isRaster: true };
}
