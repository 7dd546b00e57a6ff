// Makes the folder that a new embedded database starts from, unless it is up to date.
import { gzipSync } from "node:zlib";

import { generate } from "./build/tools";

// initdb writes the machine's time zone into the database's settings.
process.env.TZ = "UTC";

void generate(
  "empty-database.tar.gz",
  ["scripts/emptyDatabase.ts", "node_modules/@electric-sql/pglite/package.json"],
  async () => {
    const { PGlite } = await import("@electric-sql/pglite");
    const engine = await PGlite.create();
    const tar = await engine.dumpDataDir("none");
    await engine.close();
    return gzipSync(await tar.arrayBuffer());
  },
);
