/** Knows what every stored file is for, so that a kill at any moment leaves no orphan. */
import { featureTables, type Transaction } from "@/files/database";
import { LIBRARY_FOLDER } from "@/files/folders";
import { databaseFile } from "@/files/soundness";
import { fileStore } from "@/platform/files";
import { log } from "@/platform/log";

export const libraryTables = featureTables("files", [
  `CREATE TABLE imports (
     id TEXT PRIMARY KEY,
     kind TEXT,
     names TEXT NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('copying', 'reading', 'resumed', 'done')));
   CREATE TABLE kept_files (path TEXT PRIMARY KEY, importId TEXT NOT NULL, entryId TEXT);
   CREATE INDEX kept_by_entry ON kept_files (entryId);
   CREATE INDEX kept_by_import ON kept_files (importId)`,
]);

export interface ImportTicket {
  id: string;
  /** The reader that the user imported for, if any. */
  kind: string | null;
  names: string[];
  state: "copying" | "reading" | "resumed" | "done";
}

export const importFolder = (importId: string) => `${LIBRARY_FOLDER}/${importId}`;

export async function saveImport(tx: Transaction, record: ImportTicket): Promise<void> {
  const { id, kind, names, state } = record;
  await tx.query("REPLACE INTO imports VALUES (?, ?, ?, ?)", [
    id,
    kind,
    JSON.stringify(names),
    state,
  ]);
}

export async function unfinishedImports(): Promise<ImportTicket[]> {
  const rows = await libraryTables.query<ImportTicket & { names: string }>("SELECT * FROM imports");
  return rows.map((row) => ({ ...row, names: JSON.parse(row.names) }));
}

export async function keepFile(tx: Transaction, importId: string, entryId: string, path: string) {
  await tx.query("INSERT INTO kept_files VALUES (?, ?, ?)", [path, importId, entryId]);
}

/** Gives up one kept file, which `removeDiscarded` then removes. */
export async function discardFile(tx: Transaction, path: string): Promise<void> {
  await tx.query("UPDATE kept_files SET entryId = NULL WHERE path = ?", [path]);
}

/** Removes what an import left that no entry keeps, and last its record. */
export async function closeImport(importId: string): Promise<void> {
  const folder = importFolder(importId);
  const kept = await keptPaths(importId);
  // A damaged list may lack a file that is wanted.
  if (databaseFile.isDamaged) return;
  if (kept.size === 0) await fileStore.remove(folder);
  for (const name of await fileStore.list(folder)) {
    if (!kept.has(`${folder}/${name}`)) await fileStore.remove(`${folder}/${name}`);
  }
  await libraryTables.query("DELETE FROM imports WHERE id = ?", [importId]);
}

async function keptPaths(importId: string): Promise<Set<string>> {
  const rows = await libraryTables.query<{ path: string }>(
    "SELECT path FROM kept_files WHERE importId = ?",
    [importId],
  );
  return new Set(rows.map(({ path }) => path));
}

/**
 * Deletes an entry's rows and gives up its files in one transaction. `publish` then takes it off
 * the screen, before the files go.
 */
export async function deleteEntry(
  entryId: string,
  deleteRows: (tx: Transaction) => Promise<unknown>,
  publish: () => void,
): Promise<void> {
  await libraryTables.transaction(async (tx) => {
    await deleteRows(tx);
    await tx.query("UPDATE kept_files SET entryId = NULL WHERE entryId = ?", [entryId]);
  });
  publish();
  await removeDiscarded();
}

/** A file that cannot be removed now stays listed, for the next start. */
export async function removeDiscarded(): Promise<void> {
  if (databaseFile.isDamaged) return;
  const discarded = await libraryTables.query<{ path: string; importId: string }>(
    "SELECT path, importId FROM kept_files WHERE entryId IS NULL",
  );
  for (const { path, importId } of discarded) {
    try {
      const others = await libraryTables.query(
        "SELECT 1 FROM kept_files WHERE importId = ? AND path <> ? LIMIT 1",
        [importId, path],
      );
      await fileStore.remove(others.length > 0 ? path : importFolder(importId));
      await libraryTables.query("DELETE FROM kept_files WHERE path = ?", [path]);
    } catch (error) {
      log.warn(`Could not remove ${path}`, error);
    }
  }
}
