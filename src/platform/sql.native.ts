import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "@/platform/types";

export async function connectSql(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("fairlead.db");
  return {
    exec: (script) => database.execAsync(script),
    query: (statement, values = []) => database.getAllAsync(statement, [...values]),
  };
}
