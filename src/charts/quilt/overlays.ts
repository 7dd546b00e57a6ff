import type { ChartInfo } from "@/charts/chart";
import { coverageOf, isNear } from "@/charts/quilt/coverage";
import { isDrawable, isInScale, zoomAt } from "@/charts/quilt/order";
import { chartChoice } from "@/charts/style";
import { worldX, worldY } from "@/geo/mercator";
import type { GeoPoint } from "@/geo/position";
import { RADIANS } from "@/geo/position";
import { TILE_POINTS } from "@/map/camera";
import type { TileAddress } from "@/map/tiles";

const EQUATOR_M = 40_075_017;
/** How far a symbol reaches outside an overlay's box, in tiles. */
const REACH = 32 / TILE_POINTS;

/** Until the sailor orders them, filled areas lie beneath the lines that they would hide. */
const groundOf = ({ shapefile }: ChartInfo) => Number(shapefile?.kind === "area");

/** The overlays among some charts, top first. */
export function overlaysOf(
  charts: readonly ChartInfo[],
  order: readonly string[] = chartChoice.overlayOrder,
): ChartInfo[] {
  return charts
    .filter((chart) => chart.isOverlay && isDrawable(chart))
    .sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id) || groundOf(a) - groundOf(b));
}

export function overlaysAtZoom(charts: readonly ChartInfo[], zoom: number): ChartInfo[] {
  return overlaysOf(charts).filter((chart) => isInScale(chart, zoom));
}

export function overlaysInTile(
  overlays: readonly ChartInfo[],
  { zoom, x, y }: TileAddress,
): ChartInfo[] {
  const side = 2 ** zoom;
  return overlays.filter((chart) =>
    isNear(coverageOf(chart), (x + 0.5) / side, (y + 0.5) / side, (0.5 + REACH) / side),
  );
}

/** Those that may have something within `radiusM` of a place at 1:`scale`, top first. */
export function overlaysAt(
  charts: readonly ChartInfo[],
  at: GeoPoint,
  scale: number,
  radiusM = 0,
): ChartInfo[] {
  const reach = radiusM / (EQUATOR_M * Math.cos(at.lat * RADIANS));
  return overlaysAtZoom(charts, zoomAt(at, scale)).filter((chart) =>
    isNear(coverageOf(chart), worldX(at.lon), worldY(at.lat), reach),
  );
}

export function opacityOf({ id }: ChartInfo): number {
  return chartChoice.overlayOpacity[id] ?? 1;
}

export function setOpacity({ id }: ChartInfo, opacity: number): void {
  chartChoice.overlayOpacity = { ...chartChoice.overlayOpacity, [id]: opacity };
}

/** Swaps an overlay with the one above it among `charts`. */
export function raiseOverlay(charts: readonly ChartInfo[], { id }: ChartInfo): void {
  const ids = overlaysOf(charts).map((chart) => chart.id);
  const place = ids.indexOf(id);
  if (place < 1) return;
  ids.splice(place - 1, 2, id, ids[place - 1]);
  chartChoice.overlayOrder = ids;
}
