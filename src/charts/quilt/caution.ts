import type { ChartInfo } from "@/charts/chart";
import { chartsAt } from "@/charts/quilt/order";
import type { GeoPoint } from "@/geo/position";

/** Closer than this, a sailor might take the base map for a chart. */
const BASE_MAP_SCALE_LIMIT = 250_000;
const OVERSCALE_LIMIT = 2;

/** Why the chart at a place should not be trusted at 1:`scale`, or null. */
export function chartCaution(
  charts: readonly ChartInfo[],
  at: GeoPoint,
  scale: number,
): string | null {
  const [best] = chartsAt(charts, at, scale);
  if (!best) return scale < BASE_MAP_SCALE_LIMIT ? "Base map: no depths or rocks" : null;
  const times = (best.scale ?? 0) / scale;
  return times >= OVERSCALE_LIMIT
    ? `Overscale ×${Math.round(times)}: less exact than it looks`
    : null;
}
