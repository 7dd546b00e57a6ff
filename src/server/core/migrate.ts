import type { Connection } from "@/server/core/database";
import type { ServerModule } from "@/server/core/module";

const MIGRATION_LOCK = 7245;

/** Applies what is new, all or nothing. A process that starts at the same time waits its turn. */
export function migrate(
  connection: Pick<Connection, "transaction">,
  modules: ServerModule[],
): Promise<void> {
  return connection.transaction(async (session) => {
    await session.query("select pg_advisory_xact_lock($1)", [MIGRATION_LOCK]);
    await session.exec(`create table if not exists migrations (
      name text primary key, applied_at timestamptz not null default now())`);
    for (const module of modules) {
      for (const { name, sql } of module.migrations ?? []) {
        const { rows } = await session.query(
          "insert into migrations (name) values ($1) on conflict do nothing returning name",
          [`${module.name}/${name}`],
        );
        if (rows.length > 0) await session.exec(sql);
      }
    }
  });
}
