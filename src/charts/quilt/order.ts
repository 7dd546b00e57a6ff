import type { ChartInfo } from "@/charts/chart";
import { UNDERZOOM_LEVELS } from "@/charts/mbtiles/underzoom";
import { coverageOf, coversPoint, type Patch, patchOf } from "@/charts/quilt/coverage";
import { type ChartChoice, chartChoice } from "@/charts/style";
import { clamp } from "@/geo/clamp";
import { worldX, worldY } from "@/geo/mercator";
import type { GeoPoint } from "@/geo/position";
import { MAX_ZOOM, scaleAtZoom } from "@/map/camera";
import type { TileAddress } from "@/map/tiles";

/** A chart is at its best when shown this many times smaller than it was made for. */
const BEST_REDUCTION = 4;
/** A raster's lettering shrinks with it, so it bears less. */
const BEST_RASTER_REDUCTION = 2;
/** In doublings of scale, so that a preference never hides a harbour plan under an ocean chart. */
const PREFERRED_LEAD = 3.5;
/** Any smaller and it is not opened at all. */
const MAX_REDUCTION = 24;
/** A raster is cheap from its overviews, and a whole large sheet on a phone is this much smaller. */
const MAX_RASTER_REDUCTION = 64;

/** Taken at the chart's own middle, so that all tiles of a zoom agree and panning changes nothing. */
export function shownScale({ bbox }: ChartInfo, zoom: number): number {
  return scaleAtZoom(bbox ? (bbox[0] + bbox[2]) / 2 : 0, zoom);
}

export type QuiltChoice = Pick<ChartChoice, "prefer" | "pinnedId" | "margins">;

/** Whether it has any place at a tile zoom. */
export function isInScale(chart: ChartInfo, zoom: number): boolean {
  const { isRaster, tiles } = chart;
  const reduction = reductionOf(chart, zoom);
  // Farther out a tile set paints nothing, and would hide what lies beneath with a grey patch.
  if (tiles)
    return Math.round(Math.log2(reduction)) <= UNDERZOOM_LEVELS[isRaster ? "pictures" : "vector"];
  return reduction <= (isRaster ? MAX_RASTER_REDUCTION : MAX_REDUCTION);
}

export function isDrawable({ status, bbox }: ChartInfo): boolean {
  return status === "ready" && !!bbox;
}

/** The charts worth showing at a tile zoom, best first. Overlays are not among them. */
export function rankCharts(
  charts: readonly ChartInfo[],
  zoom: number,
  { prefer, pinnedId }: QuiltChoice = chartChoice,
): ChartInfo[] {
  const isPinned = (chart: ChartInfo) => chart.id === pinnedId;
  const usable = charts.filter(
    (chart) => isDrawable(chart) && !chart.isOverlay && (isPinned(chart) || isInScale(chart, zoom)),
  );
  const misfits = new Map(usable.map((chart) => [chart, misfitOf(chart, zoom, prefer)]));
  const misfit = (chart: ChartInfo) => misfits.get(chart) as number;
  return usable.sort(
    (a, b) =>
      Number(isPinned(b)) - Number(isPinned(a)) ||
      misfit(a) - misfit(b) ||
      (a.scale ?? 0) - (b.scale ?? 0) ||
      Number(!!a.isRaster) - Number(!!b.isRaster) ||
      compare(b.date ?? "", a.date ?? "") ||
      compare(a.id, b.id),
  );
}

function bestReductionOf({ isRaster }: ChartInfo): number {
  return isRaster ? BEST_RASTER_REDUCTION : BEST_REDUCTION;
}

function reductionOf(chart: ChartInfo, zoom: number): number {
  const best = bestReductionOf(chart);
  if (!chart.scale) return best;
  const shown = shownScale(chart, zoom);
  // A tile set has a level that fits every scale from its finest to its coarsest.
  const madeFor = Math.max(chart.scale, Math.min(shown / best, chart.coarsestScale ?? 0));
  return shown / madeFor;
}

/** Clutter grows faster than coarseness hurts. In whole steps, so that near ties go by scale. */
function misfitOf(chart: ChartInfo, zoom: number, prefer: QuiltChoice["prefer"]): number {
  const doublings = Math.log2(reductionOf(chart, zoom) / bestReductionOf(chart));
  const isPreferred = prefer === (chart.isRaster ? "raster" : "vector");
  if (isPreferred) return Math.floor(Math.max(0, -doublings)) - PREFERRED_LEAD;
  return Math.floor(doublings > 0 ? 3 * doublings : -doublings);
}

function compare(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** The tile zoom that shows a place at 1:`scale`. */
export function zoomAt({ lat }: GeoPoint, scale: number): number {
  return clamp(Math.round(Math.log2(scaleAtZoom(lat, 0) / scale)), 0, MAX_ZOOM);
}

/** Every chart of the quilt with data at a place, whatever its scale. */
export function chartsCovering(
  charts: readonly ChartInfo[],
  at: GeoPoint,
  margins: boolean,
): ChartInfo[] {
  const [x, y] = [worldX(at.lon), worldY(at.lat)];
  return charts.filter(
    (chart) =>
      isDrawable(chart) && !chart.isOverlay && coversPoint(coverageOf(chart, margins), x, y),
  );
}

/** The charts with data at a place, in the order that the quilt has them at 1:`scale`. */
export function chartsAt(
  charts: readonly ChartInfo[],
  at: GeoPoint,
  scale: number,
  choice: QuiltChoice = chartChoice,
): ChartInfo[] {
  return rankCharts(chartsCovering(charts, at, choice.margins), zoomAt(at, scale), choice);
}

/** The ranked charts that show in a tile, down to the first that fills it. */
export function stackOf(ranked: readonly ChartInfo[], tile: TileAddress, margins: boolean) {
  const stack: { chart: ChartInfo; patch: Patch }[] = [];
  for (const chart of ranked) {
    const patch = patchOf(coverageOf(chart, margins), tile);
    if (patch) stack.push({ chart, patch });
    if (patch?.fillsTile) break;
  }
  return stack;
}
