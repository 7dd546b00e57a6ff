import { File } from "expo-file-system";
import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { MAX_OPEN_FILES, OPENING_SQL, type QueryFile, tooSlow } from "@/platform/sqlFileTypes";

// One statement at a time, so that none is running on a file when it is closed or interrupted.
const inTurn = pLimit(1);
const open = new LRUCache<string, SQLiteDatabase>({
  max: MAX_OPEN_FILES,
  dispose: (database, _uri, reason) => void (reason === "evict" && database.closeAsync()),
});

async function databaseAt(uri: string): Promise<SQLiteDatabase> {
  let database = open.get(uri);
  if (database) return database;
  // SQLite would make it anew, empty.
  if (!new File(uri).exists) throw new Error("The file has been deleted.");
  const nameAt = uri.lastIndexOf("/") + 1;
  database = await openDatabaseAsync(uri.slice(nameAt), {}, uri.slice(0, nameAt));
  open.set(uri, database);
  await database.execAsync(OPENING_SQL);
  return database;
}

/** Closes the file, or those in the folder. One that is deleted while open keeps its disk space. */
export async function closeSqlFiles(uri: string): Promise<void> {
  const isThere = (each: string) => each === uri || each.startsWith(`${uri}/`);
  if (![...open.keys()].some(isThere)) return;
  await inTurn(async () => {
    for (const [each, database] of [...open.entries()]) {
      if (isThere(each) && open.delete(each)) await database.closeAsync();
    }
  });
}

export const queryFile: QueryFile = <Row>(
  ...[source, sql, values, limitMs]: Parameters<QueryFile>
) =>
  inTurn(async () => {
    const database = await databaseAt(source.origin as string);
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      database.interruptSync();
    }, limitMs);
    try {
      return await database.getAllAsync<Row>(sql, values);
    } catch (error) {
      throw isLate ? tooSlow() : error;
    } finally {
      clearTimeout(timer);
    }
  });
