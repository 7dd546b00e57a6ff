import { type ChartInfo, FACT_LABELS } from "@/charts/chart";
import { hasOwnNotice } from "@/charts/s63/notices";
import { dotted } from "@/charts/summary";
import { countOf } from "@/units/count";

function factOf({ facts }: ChartInfo, label: string): string | undefined {
  return facts?.find((fact) => fact.label === label)?.value;
}

/** A raster's soundings are printed on it, so their units are always stated, even if unknown. */
export function soundingWords(chart: ChartInfo): string {
  const units = factOf(chart, FACT_LABELS.depthUnits);
  if (units) return `Depth units: ${units}`;
  return chart.isRaster && !chart.isOverlay ? "Depth units not stated" : "";
}

/** A line for each thing that a chart says of itself. */
export function factLines(chart: ChartInfo): string[] {
  const others = (chart.facts ?? []).filter(({ label }) => label !== FACT_LABELS.depthUnits);
  return [soundingWords(chart), ...others.map(({ label, value }) => `${label}: ${value}`)].filter(
    Boolean,
  );
}

/** What to keep in sight while a chart is on top. Empty for a cell with nothing amiss. */
export function chartLegend(chart: ChartInfo): string {
  const count = chart.warnings.filter((warning) => !hasOwnNotice(warning)).length;
  const warnings = count > 0 && countOf(count, "warning");
  const soundings = soundingWords(chart);
  if (!soundings && !warnings) return "";
  return dotted(soundings || chart.name, factOf(chart, FACT_LABELS.datum), chart.date, warnings);
}

export function creditsOf(charts: readonly ChartInfo[]): string {
  return dotted(...new Set(charts.map((chart) => factOf(chart, FACT_LABELS.attribution))));
}
