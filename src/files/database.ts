import pLimit from "p-limit";

import { connectChecked, DATABASE_DAMAGED, databaseFile, explained } from "@/files/soundness";
import type { SqlConnection } from "@/platform/types";

export type Transaction = Pick<SqlConnection, "query">;

export interface Tables extends Transaction {
  /** Brings the tables up to date. Await it before using them in another feature's transaction. */
  ready(): Promise<void>;
  /** All or nothing. Inside, use only `tx`: any other call waits for this one to end. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

let connection: SqlConnection | undefined;
const oneAtATime = pLimit(1);

/** There is one connection, so callers take turns, or their statements would join a transaction. */
function inTurn<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T> {
  return oneAtATime(async () => {
    try {
      return await work((connection ??= await connect()));
    } catch (error) {
      throw await explained(error, connection);
    }
  });
}

async function connect(): Promise<SqlConnection> {
  // One that could not even be opened is not tried again.
  if (databaseFile.isDamaged) throw new Error(DATABASE_DAMAGED);
  const sql = await connectChecked();
  if (databaseFile.isDamaged) return sql;
  await sql.exec(`
    PRAGMA foreign_keys = ON;
    CREATE TABLE IF NOT EXISTS table_versions (feature TEXT PRIMARY KEY, version INTEGER NOT NULL)`);
  return sql;
}

async function atomically<T>(sql: SqlConnection, work: () => Promise<T>): Promise<T> {
  await sql.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    // After some faults, such as a full disk, SQLite has rolled back already.
    await sql.exec("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function migrate(sql: SqlConnection, feature: string, migrations: readonly string[]) {
  const [stored] = await sql.query<{ version: number }>(
    "SELECT version FROM table_versions WHERE feature = ?",
    [feature],
  );
  const version = stored?.version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `Your ${feature} data was saved by a newer Fairlead and is untouched. Update the app to use it.`,
    );
  }
  for (let step = version; step < migrations.length; step++) {
    await atomically(sql, async () => {
      await sql.exec(migrations[step]);
      await sql.query("REPLACE INTO table_versions VALUES (?, ?)", [feature, step + 1]);
    });
  }
}

/** By feature. Each release's fixture records them, so that none is edited afterwards. */
export const declaredMigrations = new Map<string, readonly string[]>();

/** A feature's tables. A migration's number is its place in the list, so only ever append. */
export function featureTables(feature: string, migrations: readonly string[]): Tables {
  declaredMigrations.set(feature, migrations);
  let migrated = false;
  const whenMigrated = <T>(work: (sql: SqlConnection) => Promise<T>) =>
    inTurn(async (sql) => {
      if (!migrated) await migrate(sql, feature, migrations);
      migrated = true;
      return work(sql);
    });
  return {
    ready: () => whenMigrated(async () => {}),
    query: (statement, values) => whenMigrated((sql) => sql.query(statement, values)),
    transaction: (work) => whenMigrated((sql) => atomically(sql, () => work(sql))),
  };
}
