import { featureTables, type Transaction } from "@/files/database";
import type { Bbox } from "@/geo/bbox";
import type { EnsembleChoice, Quantity } from "@/weather/quantities";

export interface GribFile {
  id: string;
  name: string;
  model: string;
  source: "import" | "download" | "satellite";
  /** Milliseconds since 1970. Null, like `bbox` and `path`, unless the file is ready. */
  runTime: number | null;
  steps: number;
  bbox: Bbox | null;
  /** The layers that it can show. */
  params: readonly Quantity[];
  /** What is read of it if it is an ensemble. */
  ensembleChoice: EnsembleChoice;
  isGreatCircle: boolean;
  path: string | null;
  sizeBytes: number;
  status: "downloading" | "ready" | "error";
  /** Made up by the app, and never to be sailed on. */
  isSample: boolean;
  /** Why the file is in error, or what is missing from a ready one. */
  message: string | null;
}

export const weatherTables = featureTables("weather", [
  `CREATE TABLE grib_files (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     name TEXT NOT NULL,
     model TEXT NOT NULL,
     source TEXT NOT NULL,
     runTime INTEGER,
     steps INTEGER NOT NULL,
     bbox TEXT NOT NULL,
     params TEXT NOT NULL,
     ensembleChoice TEXT NOT NULL,
     isGreatCircle INTEGER NOT NULL,
     path TEXT,
     sizeBytes INTEGER NOT NULL,
     status TEXT NOT NULL,
     isSample INTEGER NOT NULL,
     message TEXT)`,
]);

function toRow(file: GribFile) {
  return {
    ...file,
    bbox: JSON.stringify(file.bbox),
    params: JSON.stringify(file.params),
    ensembleChoice: JSON.stringify(file.ensembleChoice),
    isGreatCircle: Number(file.isGreatCircle),
    isSample: Number(file.isSample),
  };
}

/** The last added comes first. */
export async function selectGribFiles(sound = "TRUE"): Promise<GribFile[]> {
  const rows = await weatherTables.query<ReturnType<typeof toRow> & { position: number }>(
    `SELECT * FROM grib_files WHERE ${sound} ORDER BY position DESC`,
  );
  return rows.map(({ position, ...row }) => ({
    ...row,
    bbox: JSON.parse(row.bbox),
    params: JSON.parse(row.params),
    ensembleChoice: JSON.parse(row.ensembleChoice),
    isGreatCircle: row.isGreatCircle === 1,
    isSample: row.isSample === 1,
  }));
}

export function insertGribFile(tx: Transaction, file: GribFile): Promise<unknown> {
  const row = toRow(file);
  const columns = Object.keys(row);
  return tx.query(
    `INSERT INTO grib_files (${columns.join()}) VALUES (${columns.map(() => "?").join()})`,
    Object.values(row),
  );
}

export function updateGribName(id: string, name: string): Promise<unknown> {
  return weatherTables.query("UPDATE grib_files SET name = ? WHERE id = ?", [name, id]);
}

export function updateEnsembleChoice(id: string, choice: EnsembleChoice): Promise<unknown> {
  const sql = "UPDATE grib_files SET ensembleChoice = ? WHERE id = ?";
  return weatherTables.query(sql, [JSON.stringify(choice), id]);
}

export function updateGribSource(tx: Transaction, id: string, source: GribFile["source"]) {
  return tx.query("UPDATE grib_files SET source = ? WHERE id = ?", [source, id]);
}

export function deleteGribRow(tx: Transaction, id: string): Promise<unknown> {
  return tx.query("DELETE FROM grib_files WHERE id = ?", [id]);
}
