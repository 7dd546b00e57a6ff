import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { MAX_OPEN_FILES, OPENING_SQL, type QueryFile, tooSlow } from "@/platform/sqlFileTypes";

// One statement at a time, so that none is running on a file when it is closed or interrupted.
const inTurn = pLimit(1);
const open = new LRUCache<string, SQLiteDatabase>({
  max: MAX_OPEN_FILES,
  dispose: (database) => void database.closeAsync(),
});

async function databaseAt(uri: string): Promise<SQLiteDatabase> {
  let database = open.get(uri);
  if (database) return database;
  const nameAt = uri.lastIndexOf("/") + 1;
  database = await openDatabaseAsync(uri.slice(nameAt), {}, uri.slice(0, nameAt));
  open.set(uri, database);
  await database.execAsync(OPENING_SQL);
  return database;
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
