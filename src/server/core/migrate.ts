import { InputError } from "@/bytes/errors";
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
    const applied = await session.query("select name from migrations", []);
    refuseNewer(applied.rows as { name: string }[], modules);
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

/** The tables of a module that is not here are never touched, so its migrations do not count. */
function refuseNewer(applied: { name: string }[], modules: ServerModule[]): void {
  for (const { name } of applied) {
    const module = modules.find((each) => name.startsWith(`${each.name}/`));
    if (!module || module.migrations?.some((own) => name === `${module.name}/${own.name}`))
      continue;
    throw new InputError(
      `The database was migrated by a newer Fairlead (${name}) and is untouched. Update this server.`,
    );
  }
}
