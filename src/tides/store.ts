import { proxy, ref } from "valtio/vanilla";

import { callApi } from "@/api/client";
import { getTidePrediction, type StationFacts, type TidePrediction } from "@/api/tides";
import { messageOf } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { ByteSource } from "@/bytes/source";
import { featureTables } from "@/files/database";
import { reportProblem } from "@/files/imports";
import { deleteEntry } from "@/files/library";
import type { FileReader } from "@/files/reader";
import { type Job } from "@/jobs/job";
import { filtered } from "@/jobs/lists";
import { runJob } from "@/jobs/runner";
import { fileStore } from "@/platform/files";
import { newId } from "@/platform/ids";
import { persisted } from "@/settings/persisted";
import { predictorOf } from "@/tides/engine/predictor";
import type { TidePredictor } from "@/tides/engine/station";
import { harmonicSets, isNamedLikeHarmonics } from "@/tides/fileSets";
import { garbledNote, readHarmonics, startsLikeHarmonics } from "@/tides/formats/harmonics";
import { lastTimeOf, tablePredictor } from "@/tides/prediction";

const tables = featureTables("tides", [
  `CREATE TABLE tide_sources (id TEXT PRIMARY KEY, kind TEXT NOT NULL, name TEXT NOT NULL,
    stationId TEXT UNIQUE, path TEXT, indexPath TEXT, prediction TEXT)`,
]);

interface SourceRow {
  id: string;
  kind: "harmonic" | "station";
  name: string;
  stationId?: string | null;
  path?: string | null;
  indexPath?: string | null;
  prediction?: string | null;
}

export interface Station extends StationFacts {
  sourceId: string;
  predictor(): TidePredictor;
}

export interface TideSource extends Pick<SourceRow, "id" | "kind" | "name" | "stationId"> {
  stations: readonly Station[];
  /** When saved predictions run out. */
  endMs?: number;
  /** How many of the file's stations were unusable. */
  skipped?: number;
  error?: string;
  /** A harmonic file waits until its stations are wanted. */
  unread?: SourceRow;
}

export const tideLibrary = proxy({ sources: [] as TideSource[], loaded: false });
export const tideDisplay = proxy({ shown: true });

export function showTides(shown: boolean): void {
  tideDisplay.shown = shown;
}

export const allStations = () => tideLibrary.sources.flatMap(({ stations }) => stations);

function publish(source: TideSource): void {
  tideLibrary.sources = [...tideLibrary.sources.filter(({ id }) => id !== source.id), ref(source)];
}

function* harmonicSource(row: SourceRow, parts: ByteSource[]): Job<TideSource> {
  const files = parts.map((source, i) => ({ name: i === 0 ? row.name : "The index", source }));
  let skipped = 0;
  const stations = (yield* readHarmonics(files, () => skipped++)).map((station): Station => {
    let made: TidePredictor | undefined;
    const predictor = () => (made ??= predictorOf(station));
    return { ...station, id: `${row.id}.${station.id}`, sourceId: row.id, predictor };
  });
  return { id: row.id, kind: "harmonic", name: row.name, stations, skipped };
}

function savedSource(id: string, table: TidePrediction): TideSource {
  const { station } = table;
  const stations = [{ ...station, sourceId: id, predictor: () => tablePredictor(table) }];
  const endMs = lastTimeOf(table);
  return { id, kind: "station", name: station.name, stationId: station.id, stations, endMs };
}

async function openSource(row: SourceRow): Promise<TideSource> {
  try {
    if (row.prediction) return savedSource(row.id, JSON.parse(row.prediction));
    const paths = [row.path, row.indexPath].flatMap((path) => path ?? []);
    const parts = await Promise.all(paths.map((path) => fileStore.open(path)));
    return await runJob(harmonicSource(row, parts));
  } catch (error) {
    return { id: row.id, kind: row.kind, name: row.name, stations: [], error: messageOf(error) };
  }
}

const reading = new WeakSet<SourceRow>();

/** Reads the harmonic files that are still unread. A failure shows on the source's row. */
export async function readTideFiles(): Promise<void> {
  for (const { unread } of tideLibrary.sources) {
    if (!unread || reading.has(unread)) continue;
    reading.add(unread);
    const source = ref(await openSource(unread));
    // In its place, unless it was deleted meanwhile.
    tideLibrary.sources = tideLibrary.sources.map((old) => (old.id === source.id ? source : old));
  }
}

/** Never rejects: a failure shows in the import banner, or on the source's row. */
export async function loadTides(): Promise<void> {
  await persisted("tides", tideDisplay);
  try {
    const rows = await tables.query<SourceRow>("SELECT * FROM tide_sources ORDER BY rowid");
    for (const row of rows) {
      const { id, kind, name, prediction } = row;
      publish(prediction ? await openSource(row) : { id, kind, name, stations: [], unread: row });
    }
  } catch (error) {
    reportProblem("Storage", messageOf(error));
  }
  tideLibrary.loaded = true;
}

/** Fetches a station's predictions and keeps them, in place of any earlier ones. */
export async function saveStation(stationId: string): Promise<void> {
  const table = await callApi(getTidePrediction, { params: { stationId } });
  const [{ id }] = await tables.query<{ id: string }>(
    `INSERT INTO tide_sources (id, kind, name, stationId, prediction) VALUES (?, 'station', ?, ?, ?)
      ON CONFLICT (stationId) DO UPDATE SET prediction = excluded.prediction RETURNING id`,
    [newId(), table.station.name, table.station.id, JSON.stringify(table)],
  );
  publish(savedSource(id, table));
}

export function deleteTideSource(id: string): Promise<void> {
  return deleteEntry(
    id,
    (tx) => tx.query("DELETE FROM tide_sources WHERE id = ?", [id]),
    () => (tideLibrary.sources = tideLibrary.sources.filter((source) => source.id !== id)),
  );
}

export const tideReader: FileReader = {
  kind: "tides",
  feature: "tides",
  tables,
  isNamedLike: isNamedLikeHarmonics,

  *claim(files) {
    return harmonicSets(
      yield* filtered(
        files,
        ({ name, head }) => startsLikeHarmonics(head) || isNamedLikeHarmonics(name),
      ),
    );
  },

  *read(set, entry) {
    const stored = [];
    for (const file of set) stored.push(yield* file.extract());
    const name = baseName(set[0].name);
    const parts = stored.map((file) => file.source);
    const source = yield* harmonicSource({ id: entry.id, kind: "harmonic", name }, parts);
    const [path, indexPath] = stored.map((file) => entry.keep(file));
    const message = garbledNote(set[0].head, source.stations);
    return {
      save: (tx) =>
        tx.query(
          "INSERT INTO tide_sources (id, kind, name, path, indexPath) VALUES (?, 'harmonic', ?, ?, ?)",
          [entry.id, name, path, indexPath ?? null],
        ),
      publish: () => publish(source),
      problems: message ? [{ name, message, tone: "warning" }] : [],
    };
  },
};
