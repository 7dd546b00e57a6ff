import { proxy } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import { messageOf } from "@/bytes/errors";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import type { Shelf } from "@/charts/library/importer";
import { createChartReader, type Placing } from "@/charts/library/reader";
import {
  type ChartSet,
  type SetChange,
  type StoredSet,
  summariseSet,
  withChanges,
} from "@/charts/library/sets";
import {
  chartTables,
  removeUnlistedFiles,
  saveChanges,
  selectSets,
  updateVisible,
} from "@/charts/library/tables";
import { asOf } from "@/charts/s63/expiry";
import { loadPermits } from "@/charts/s63/store";
import { CHART_KINDS } from "@/charts/summary";
import { withoutDamaged } from "@/files/damaged";
import { reportProblem } from "@/files/imports";
import { databaseFile } from "@/files/soundness";
import { libraryTables, removeDiscarded } from "@/files/library";
import { endTurn, takeTurn } from "@/files/turns";
import { type Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { fileStore } from "@/platform/files";
import { newId } from "@/platform/ids";

/**
 * The last added comes first. `revision` rises whenever the functions below would answer
 * differently. `loaded` tells an empty library from one not yet read.
 */
export const chartLibrary = proxy({ sets: [] as ChartSet[], revision: 0, loaded: false });

/** With every chart's coverage, which is too large for the proxy. */
let stored: readonly StoredSet[] = [];
let everyChart: ChartInfo[] = [];
let shown: ChartInfo[] = [];

function show(sets: readonly StoredSet[]): void {
  stored = sets;
  everyChart = sets.flatMap(({ charts }) => charts.filter(({ status }) => status === "ready"));
  shown = sets
    .filter(({ label }) => label.visible && isAllowed(CHART_KINDS[label.kind].feature))
    .flatMap(({ charts }) => charts.filter(({ status }) => status === "ready"));
  chartLibrary.sets = sets.map(({ label }) => summariseSet({ label, charts: chartsOf(label.id) }));
  chartLibrary.revision++;
}

subscribeKey(account, "fullUnlocked", () => show(stored), true);

/** By name, those in error included, each with the warnings that hold today. */
export function chartsOf(setId: string): readonly ChartInfo[] {
  const charts = stored.find(({ label }) => label.id === setId)?.charts ?? [];
  return charts.map((chart) => asOf(chart, Date.now()));
}

/** The charts to draw: ready, not hidden, and allowed by the tier. */
export const visibleCharts = (): ChartInfo[] => shown;

/** Every chart that is ready, hidden or not. */
export const allCharts = (): ChartInfo[] => everyChart;

export const openChartFile: OpenFile = ({ path }) => fileStore.open(path);

const CHARTS = {
  tables: chartTables,
  table: "charts",
  columns: ["info"],
  noun: "chart",
  advice: "Import it again.",
  tidy: removeUnlistedFiles,
};

const PERMITS = {
  tables: chartTables,
  table: "s63_records",
  columns: ["record"],
  noun: "S-63 permit",
  advice: "Import your permits again.",
};

async function readLibrary(): Promise<void> {
  await withoutDamaged(PERMITS, loadPermits).catch((error) => {
    // The charts that need no permit must still draw.
    if (!databaseFile.isDamaged) throw error;
  });
  show(await withoutDamaged(CHARTS, selectSets));
  chartLibrary.loaded = true;
}

const library = {
  async current() {
    if (!chartLibrary.loaded) await readLibrary();
    return stored;
  },
  openFile: openChartFile,
  publish: (changes: readonly SetChange[]) => show(withChanges(stored, changes)),
};

export const chartReader = createChartReader(library);

export const chartReaderWith = (placing: Placing) => createChartReader(library, placing);

/** Never rejects: a failure shows in the import banner. */
export function loadChartLibrary(): Promise<void> {
  return readLibrary().catch((error) => reportProblem("Storage", messageOf(error)));
}

export async function setChartSetVisible(id: string, visible: boolean): Promise<void> {
  await updateVisible(id, visible);
  show(
    stored.map((set) => (set.label.id === id ? { ...set, label: { ...set.label, visible } } : set)),
  );
}

/** Waits for a chart import under way, which may be adding updates to these very files. */
export function deleteChartSet(id: string): Promise<void> {
  return changeLibrary(async () =>
    stored
      .filter(({ label }) => label.id === id)
      .map(({ label, charts }) => ({ label, added: [], removed: [...charts] })),
  );
}

/**
 * Puts what `revise` gives in the place of each chart, if it gives anything. `first` runs before
 * it, and what that asks to save is saved with the charts or not at all.
 */
export function reviseCharts(
  revise: (chart: ChartInfo) => Job<ChartInfo | null>,
  first?: (shelf: Pick<Shelf, "alsoSave">) => Job<void>,
): Promise<void> {
  return changeLibrary(async (shelf) => {
    if (first) await runJob(first(shelf));
    const changes: SetChange[] = [];
    for (const { label, charts } of stored) {
      const change: SetChange = { label, added: [], removed: [] };
      for (const chart of charts) {
        const revised = await runJob(revise(chart));
        if (!revised) continue;
        change.removed.push(chart);
        change.added.push({ ...revised, harbour: chart.harbour });
      }
      if (change.added.length > 0) changes.push(change);
    }
    return changes;
  });
}

async function changeLibrary(
  decide: (shelf: Pick<Shelf, "alsoSave">) => Promise<SetChange[]>,
): Promise<void> {
  const extras: Parameters<Shelf["alsoSave"]>[0][] = [];
  const turn = newId();
  try {
    await runJob(takeTurn(turn));
    const changes = await decide({ alsoSave: (extra) => extras.push(extra) });
    await libraryTables.transaction(async (tx) => {
      for (const extra of extras) await extra.save(tx);
      await saveChanges(tx, stored, changes);
    });
    extras.forEach((extra) => extra.publish());
    show(withChanges(stored, changes));
  } finally {
    endTurn(turn);
  }
  await removeDiscarded();
}
