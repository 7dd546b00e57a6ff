import type { ChartInfo } from "@/charts/chart";
import {
  byName,
  pathsOf,
  type SetChange,
  type SetLabel,
  type StoredSet,
  withChanges,
} from "@/charts/library/sets";
import { featureTables, type Transaction } from "@/files/database";
import { discardFile, libraryTables, removeDiscarded } from "@/files/library";

export const chartTables = featureTables("charts", [
  `CREATE TABLE chart_sets (
     id TEXT PRIMARY KEY, kind TEXT NOT NULL, name TEXT NOT NULL, visible INTEGER NOT NULL);
   CREATE TABLE charts (
     id TEXT PRIMARY KEY, setId TEXT NOT NULL REFERENCES chart_sets, info TEXT NOT NULL);
   CREATE INDEX charts_by_set ON charts (setId);
   CREATE TABLE s63_records (key TEXT PRIMARY KEY, record TEXT NOT NULL)`,
]);

export async function selectSets(sound = "TRUE"): Promise<StoredSet[]> {
  const labels = await chartTables.query<SetLabel>("SELECT * FROM chart_sets ORDER BY rowid DESC");
  const sets: StoredSet[] = [];
  for (const label of labels) {
    const rows = await chartTables.query<{ info: string }>(
      `SELECT info FROM charts WHERE setId = ? AND ${sound}`,
      [label.id],
    );
    const charts = rows.map(({ info }) => JSON.parse(info) as ChartInfo).sort(byName);
    if (charts.length > 0)
      sets.push({ label: { ...label, visible: Boolean(label.visible) }, charts });
  }
  return sets;
}

/** Every chart file is kept under this one name, since updates and notes join charts later. */
export const CHART_KEEPER = "charts";

/** For when a record is lost, and with it the list of its files. */
export async function removeUnlistedFiles(): Promise<void> {
  await libraryTables.query(
    `UPDATE kept_files SET entryId = NULL WHERE entryId = ? AND path NOT IN (
       SELECT json_extract(file.value, '$.path') FROM charts, json_each(info, '$.files') AS file)`,
    [CHART_KEEPER],
  );
  await removeDiscarded();
}

export async function updateVisible(id: string, visible: boolean): Promise<void> {
  await chartTables.query("UPDATE chart_sets SET visible = ? WHERE id = ?", [Number(visible), id]);
}

/** Also gives up the files that no chart lists any more. Cells may share a note. */
export async function saveChanges(
  tx: Transaction,
  sets: readonly StoredSet[],
  changes: readonly SetChange[],
): Promise<void> {
  for (const { label, added, removed } of changes) {
    const values = [label.id, label.kind, label.name, Number(label.visible)];
    await tx.query("INSERT OR IGNORE INTO chart_sets VALUES (?, ?, ?, ?)", values);
    for (const { id } of removed) await tx.query("DELETE FROM charts WHERE id = ?", [id]);
    for (const chart of added) {
      const info = JSON.stringify(chart);
      await tx.query("INSERT INTO charts VALUES (?, ?, ?)", [chart.id, label.id, info]);
    }
  }
  await tx.query("DELETE FROM chart_sets WHERE id NOT IN (SELECT setId FROM charts)");
  const inUse = pathsOf(withChanges(sets, changes).flatMap(({ charts }) => charts));
  for (const path of pathsOf(changes.flatMap(({ removed }) => removed))) {
    if (!inUse.has(path)) await discardFile(tx, path);
  }
}
