import type { Feature } from "@/account/tiers";
import type { ChartFormatName, ChartInfo } from "@/charts/chart";
import { countOf } from "@/units/count";

/** How each kind of set is named, and what the tier must hold for it to draw. */
export const CHART_KINDS = {
  s57: { title: "S-57", feature: "s57Charts" },
  s63: { title: "S-63", feature: "s63Charts" },
  raster: { title: "Raster", feature: "rasterCharts" },
  mbtiles: { title: "MBTiles", feature: "mbtiles" },
  shapefile: { title: "Shapefile", feature: "shapefiles" },
  harbour: { title: "Harbour chart", feature: "harbourCharts" },
} as const satisfies Record<string, { title: string; feature: Feature }>;

export type ChartKind = keyof typeof CHART_KINDS;

export const kindOf = (format: ChartFormatName): ChartKind =>
  format === "kap" || format === "geotiff" ? "raster" : format;

/** Whether its depths are coloured by the safety depth. */
export function followsSafetyDepth({ format, tiles, isOverlay, shapefile }: ChartInfo): boolean {
  if (tiles) return tiles.format === "pbf" && !isOverlay;
  return format === "s57" || format === "s63" || !!shapefile?.look.depths;
}

/** "1:12,000", or the range of a set's scales. Empty if none has one. */
export function scaleWords(charts: readonly ChartInfo[]): string {
  const scales = charts.flatMap(({ scale }) => (scale ? [Math.round(scale)] : []));
  if (scales.length === 0) return "";
  const ends = new Set([Math.min(...scales), Math.max(...scales)]);
  return [...ends].map((scale) => `1:${scale.toLocaleString("en-GB")}`).join(" to ");
}

export function editionWords({ edition, updateNumber }: ChartInfo): string {
  const update = updateNumber ? `, update ${updateNumber}` : "";
  return edition === null ? "" : `Edition ${edition}${update}`;
}

export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

/** What is wrong with a set: one chart's own words, or a count of the charts. */
export function troublesOf(charts: readonly ChartInfo[]): { error: string; warning: string } {
  if (charts.length === 1)
    return { error: charts[0].error ?? "", warning: charts[0].warnings.join(" ") };
  const failed = charts.filter(({ status }) => status === "error").length;
  const warned = charts.filter(({ warnings }) => warnings.length > 0).length;
  return {
    error: failed > 0 ? `${countOf(failed, "chart")} cannot be shown` : "",
    warning: warned > 0 ? `${countOf(warned, "chart")} with warnings` : "",
  };
}

/** Errors first and then warnings, so that neither is lost among hundreds. Otherwise by name. */
export function troubledFirst(charts: readonly ChartInfo[]): ChartInfo[] {
  const rank = ({ status, warnings }: ChartInfo) =>
    status === "error" ? 0 : warnings.length > 0 ? 1 : 2;
  return [...charts].sort(
    (a, b) => rank(a) - rank(b) || Number(a.name > b.name) - Number(a.name < b.name),
  );
}
