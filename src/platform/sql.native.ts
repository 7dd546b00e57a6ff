import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/platform/types";

const NAME = "fairlead.db";

export async function connectSql(isErasing = false): Promise<SqlConnection> {
  if (isErasing) {
    // Only a file that exists, and is closed, can be deleted.
    await (await openDatabaseAsync(NAME)).closeAsync();
    await deleteDatabaseAsync(NAME);
  }
  const database = await openDatabaseAsync(NAME);
  return {
    exec: (script) => database.execAsync(script),
    query: (statement, values = []) => database.getAllAsync(statement, [...values]),
  };
}
