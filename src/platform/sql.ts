import sqlite from "node-sqlite3-wasm";

import { storagePath } from "@/platform/nodeStorage";
import type { SqlConnection, SqlValue } from "@/platform/types";

/** Opens the app's one database. Features reach it through files/database.ts. */
export async function connectSql(): Promise<SqlConnection> {
  const database = new sqlite.Database(storagePath("fairlead.db"));
  return {
    exec: async (script) => database.exec(script),
    query: async <Row>(statement: string, values: readonly SqlValue[] = []) =>
      database.all(statement, [...values]) as Row[],
  };
}
