import type { HarbourEntry } from "@/api/harbours";
import { InputError } from "@/bytes/errors";
import { type ChartInfo, FACT_LABELS } from "@/charts/chart";
import type { Placing } from "@/charts/library/reader";
import { faultsOf } from "@/charts/library/sets";
import { newId } from "@/platform/ids";

/** Puts all of a download in one set, in the place of its old edition unless it reads worse. */
export function harbourPlacing(entry: HarbourEntry): Placing {
  return (arrivals, sets, told) => {
    const charts = arrivals.map(({ chart }) => credited(chart, entry, told));
    const old = sets.find((set) => set.charts[0].harbour?.id === entry.id);
    // A cancelled cell is in error too, but it was read, and must take the old one off the chart.
    const isUsable = old ? charts.some(wasRead) : charts.some(({ status }) => status === "ready");
    if (!isUsable) {
      const cause = faultsOf(charts) ?? told.join(" ");
      throw new InputError(old ? `${cause} The edition aboard stays.` : cause);
    }
    const worse = old ? charts.filter((chart) => readsWorse(chart, old.charts)) : [];
    if (worse.length > 0) {
      throw new InputError(
        `${faultsOf(worse)} The edition aboard stays. Remove it to take this one as it is.`,
      );
    }
    const label = old?.label ?? { id: newId(), kind: "harbour", name: entry.name, visible: true };
    return [{ label, added: charts, removed: [...(old?.charts ?? [])] }];
  };
}

const wasRead = ({ status, edition }: ChartInfo) => status === "ready" || edition !== null;

function readsWorse(chart: ChartInfo, olds: readonly ChartInfo[]): boolean {
  // A lone raster's file may be renamed with each edition.
  const old = olds.length === 1 ? olds[0] : olds.find(({ name }) => name === chart.name);
  if (!wasRead(chart)) return !old || wasRead(old);
  return old !== undefined && wasRead(old) && chart.warnings.length > old.warnings.length;
}

function credited(chart: ChartInfo, entry: HarbourEntry, told: readonly string[]): ChartInfo {
  const label = FACT_LABELS.attribution;
  const own = chart.facts?.find((fact) => fact.label === label)?.value;
  const credit = [...new Set([entry.attribution, own])].filter(Boolean).join(" · ");
  const facts = [
    ...(chart.facts ?? []).filter((fact) => fact.label !== label),
    ...(credit ? [{ label, value: credit }] : []),
    ...(entry.licence ? [{ label: "Licence", value: entry.licence }] : []),
  ];
  return { ...chart, facts, warnings: [...chart.warnings, ...told], harbour: entry };
}
