import type { ChartInfo } from "@/charts/chart";
import { coverageOf, coversPoint, type Patch, patchOf } from "@/charts/quilt/coverage";
import { worldX, worldY } from "@/geo/mercator";
import type { GeoPoint } from "@/geo/position";
import { cameraAt, MAX_ZOOM, Projection } from "@/map/camera";
import type { TileAddress } from "@/map/tiles";

/** A chart is at its best when shown this many times smaller than it was made for. */
const BEST_REDUCTION = 4;
/** Any smaller and it is not opened at all. */
const MAX_REDUCTION = 24;

function scaleAtZoom(lat: number, zoom: number): number {
  return new Projection(cameraAt({ lat, lon: 0 }, zoom), { width: 1, height: 1 }).scaleDenominator;
}

/** Taken at the chart's own middle, so that all tiles of a zoom agree and panning changes nothing. */
export function shownScale({ bbox }: ChartInfo, zoom: number): number {
  return scaleAtZoom(bbox ? (bbox[0] + bbox[2]) / 2 : 0, zoom);
}

/** The charts worth showing at a tile zoom, best first. */
export function rankCharts(charts: readonly ChartInfo[], zoom: number): ChartInfo[] {
  const usable = charts.filter(
    (chart) => chart.status === "ready" && chart.bbox && reductionOf(chart, zoom) <= MAX_REDUCTION,
  );
  const misfits = new Map(usable.map((chart) => [chart, misfitOf(reductionOf(chart, zoom))]));
  const misfit = (chart: ChartInfo) => misfits.get(chart) as number;
  return usable.sort(
    (a, b) =>
      misfit(a) - misfit(b) ||
      (a.scale ?? 0) - (b.scale ?? 0) ||
      compare(b.date ?? "", a.date ?? "") ||
      compare(a.id, b.id),
  );
}

function reductionOf(chart: ChartInfo, zoom: number): number {
  return chart.scale ? shownScale(chart, zoom) / chart.scale : BEST_REDUCTION;
}

/** Clutter grows faster than coarseness hurts. In whole steps, so that near ties go by scale. */
function misfitOf(reduction: number): number {
  const doublings = Math.log2(reduction / BEST_REDUCTION);
  return Math.floor(doublings > 0 ? 3 * doublings : -doublings);
}

function compare(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** The charts with data at a place, in the order that the quilt has them at 1:`scale`. */
export function chartsAt(charts: readonly ChartInfo[], at: GeoPoint, scale: number): ChartInfo[] {
  const zoom = Math.round(Math.log2(scaleAtZoom(at.lat, 0) / scale));
  const [x, y] = [worldX(at.lon), worldY(at.lat)];
  const here = charts.filter((chart) => coversPoint(coverageOf(chart), x, y));
  return rankCharts(here, Math.max(0, Math.min(MAX_ZOOM, zoom)));
}

/** The ranked charts that show in a tile, down to the first that fills it. */
export function stackOf(ranked: readonly ChartInfo[], tile: TileAddress) {
  const stack: { chart: ChartInfo; patch: Patch }[] = [];
  for (const chart of ranked) {
    const patch = patchOf(coverageOf(chart), tile);
    if (patch) stack.push({ chart, patch });
    if (patch?.fillsTile) break;
  }
  return stack;
}
