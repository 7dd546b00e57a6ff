import { proxy, ref } from "valtio/vanilla";

import { withoutDamaged } from "@/files/damaged";
import { featureTables } from "@/files/database";
import type { Sample, SavedStart } from "@/startline/starts/types";

const tables = featureTables("starts", [
  `CREATE TABLE starts (id TEXT PRIMARY KEY, record TEXT NOT NULL, track TEXT NOT NULL);
   CREATE TABLE start_approach (time_ms REAL NOT NULL, sample TEXT NOT NULL)`,
]);

/** Newest first. Tracks stay on disk until one is replayed. */
export const startLibrary = proxy({ starts: [] as SavedStart[], loaded: false });

function list(starts: SavedStart[]): void {
  startLibrary.starts = starts.sort((a, b) => b.gunMs - a.gunMs).map((start) => ref(start));
}

const allBut = (id: string) => startLibrary.starts.filter((start) => start.id !== id);

const ROWS = { tables, table: "starts", columns: ["record"], noun: "start" };

export async function loadStarts(): Promise<void> {
  try {
    await withoutDamaged(ROWS, async (sound) => {
      const rows = await tables.query<{ record: string }>(
        `SELECT record FROM starts WHERE ${sound}`,
      );
      list(rows.map(({ record }) => JSON.parse(record)));
    });
  } finally {
    startLibrary.loaded = true;
  }
}

export async function saveStart(start: SavedStart, track: readonly Sample[]): Promise<void> {
  const values = [start.id, JSON.stringify(start), JSON.stringify(track)];
  await tables.query("REPLACE INTO starts VALUES (?, ?, ?)", values);
  list([...allBut(start.id), start]);
}

export async function removeStart(id: string): Promise<void> {
  await tables.query("DELETE FROM starts WHERE id = ?", [id]);
  list(allBut(id));
}

export async function trackOfStart(id: string): Promise<Sample[]> {
  const [row] = await tables.query<{ track: string }>("SELECT track FROM starts WHERE id = ?", [
    id,
  ]);
  return row ? JSON.parse(row.track) : [];
}

/** The approach is written a row at a time, so that a restart loses none of it. */
export function appendApproach(sample: Sample): Promise<unknown> {
  const values = [sample.timeMs, JSON.stringify(sample)];
  return tables.query("INSERT INTO start_approach VALUES (?, ?)", values);
}

/** Gives the approach between two times, and forgets the rest. */
export async function recoverApproach(fromMs: number, toMs: number): Promise<Sample[]> {
  await tables.query("DELETE FROM start_approach WHERE time_ms NOT BETWEEN ? AND ?", [
    fromMs,
    toMs,
  ]);
  const rows = await tables.query<{ sample: string }>(
    "SELECT sample FROM start_approach ORDER BY time_ms",
  );
  return rows.map(({ sample }) => JSON.parse(sample));
}
