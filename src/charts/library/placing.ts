import type { Arrival } from "@/charts/library/importer";
import { CHART_IMPORTERS } from "@/charts/library/importers";
import type { SetChange, SetLabel, StoredSet } from "@/charts/library/sets";
import { kindOf } from "@/charts/summary";
import { type FoundFile, outermost } from "@/files/unwrap";
import { newId } from "@/platform/ids";

/** The folder or archive that a file came in; empty for a loose one. */
function packageOf({ name }: FoundFile): string {
  return name.includes("/") ? outermost(name).replace(/\.zip$/i, "") : "";
}

/**
 * Decides each chart's entry. One that replaces a readable chart takes its place. The others of a
 * folder or archive make one entry, or join the entry of that name which they came to update.
 */
export function placeCharts(arrivals: readonly Arrival[], sets: readonly StoredSet[]): SetChange[] {
  const homes = new Map(sets.flatMap(({ label, charts }) => charts.map((c) => [c, label])));
  const changes = new Map<string, SetChange>();
  const changeOf = (label: SetLabel) => {
    const change = changes.get(label.id) ?? { label, added: [], removed: [] };
    changes.set(label.id, change);
    return change;
  };

  const packages = new Map<string, { name: string; home?: SetLabel; fresh: Arrival[] }>();
  for (const arrival of arrivals) {
    const { chart, from, replaces } = arrival;
    const name = packageOf(from);
    const kind = kindOf(chart.format);
    // Loose cells belong together, but a loose raster is shown, hidden and deleted by itself.
    const isAlone = !name && kind === "raster";
    const key = isAlone ? chart.id : `${kind}/${name}`;
    const group = packages.get(key) ?? { name, fresh: [] };
    packages.set(key, group);

    const home = replaces && homes.get(replaces);
    if (home) changeOf(home).removed.push(replaces);
    if (home?.name === name && home.kind === kind) group.home = home;
    const staysPut = replaces?.bbox || replaces?.protection;
    if (home?.kind === kind && staysPut) changeOf(home).added.push(chart);
    else group.fresh.push(arrival);
  }

  for (const { name, home, fresh } of packages.values()) {
    if (fresh.length === 0) continue;
    const { format, name: firstName } = fresh[0].chart;
    const kind = kindOf(format);
    const counted = `${fresh.length} ${CHART_IMPORTERS[format].label} charts`;
    // Every exchange set has a folder of this name, so it tells the sailor nothing.
    const given = /^enc_root$/i.test(name) ? "" : name;
    const setName = given || (fresh.length === 1 ? firstName : counted);
    const { added } = changeOf(home ?? { id: newId(), kind, name: setName, visible: true });
    for (const { chart } of fresh) added.push(chart);
  }
  return [...changes.values()];
}
