import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Pool } from "pg";
import type { Logger } from "pino";

/** Drizzle, on either engine. Use `.returning()` to learn what a write did. */
export type Database = PgDatabase<PgQueryResultHKT>;

/** Plain SQL inside one transaction. */
interface SqlSession {
  query(text: string, values: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs any number of statements. */
  exec(text: string): Promise<unknown>;
}

export interface Connection {
  db: Database;
  /** Only PostgreSQL has one, and only PostgreSQL can be shared between processes. */
  pool?: Pool;
  transaction(work: (session: SqlSession) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

export async function openPostgres(url: string, log: Logger): Promise<Connection> {
  const { Pool } = await import("pg");
  const { drizzle } = await import("drizzle-orm/node-postgres");
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // An error that nobody hears ends the process, and the pool hears only its idle connections.
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "database connection lost")),
  );
  pool.on("error", () => {});
  return {
    db: drizzle(pool),
    pool,
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query("begin");
        await work({
          query: (text, values) => client.query(text, values),
          exec: (text) => client.query(text),
        });
        await client.query("commit");
      } finally {
        // Dropping the connection rolls back whatever was not committed.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
