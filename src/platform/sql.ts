import { rmSync } from "node:fs";

import { storagePath } from "@/platform/nodeStorage";
import type { SqlConnection, SqlValue } from "@/platform/types";

/** Opens the app's one database, erased first if asked. Features reach it through files/database.ts. */
export async function connectSql(isErasing = false): Promise<SqlConnection> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- most commands never need it
  const sqlite: typeof import("node-sqlite3-wasm") = require("node-sqlite3-wasm");
  const file = storagePath("fairlead.db");
  if (isErasing) rmSync(file, { force: true });
  const database = new sqlite.Database(file);
  return {
    exec: async (script) => database.exec(script),
    query: async <Row>(statement: string, values: readonly SqlValue[] = []) =>
      database.all(statement, [...values]) as Row[],
  };
}
