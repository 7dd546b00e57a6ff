import { storagePath } from "@/platform/nodeStorage";
import type { SqlConnection, SqlValue } from "@/platform/types";

/** Opens the app's one database. Features reach it through files/database.ts. */
export async function connectSql(): Promise<SqlConnection> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- most commands never need it
  const sqlite: typeof import("node-sqlite3-wasm") = require("node-sqlite3-wasm");
  const database = new sqlite.Database(storagePath("fairlead.db"));
  return {
    exec: async (script) => database.exec(script),
    query: async <Row>(statement: string, values: readonly SqlValue[] = []) =>
      database.all(statement, [...values]) as Row[],
  };
}
