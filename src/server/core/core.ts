import { sql } from "drizzle-orm";
import { limitsMigration } from "@/server/core/limits";
import { serverModule } from "@/server/core/module";
import { coreSettings } from "@/server/core/settings";
import { getHealth } from "@/api/health";

/** The server's own settings, table and health check. */
export const coreModule = serverModule({
  name: "core",
  settings: coreSettings,
  migrations: [limitsMigration],
  start({ handle, db, mode }) {
    handle(getHealth, async () => {
      await db.execute(sql`select 1`);
      return { status: "ok" as const, mode };
    });
  },
});
