import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { sql } from "drizzle-orm";

import { openBackend } from "@/server/backend";

const dataDir = mkdtempSync(path.join(os.tmpdir(), "fairlead-damaged-"));
afterAll(() => rmSync(dataDir, { recursive: true }));
const env = { FAIRLEAD_DATA_DIR: dataDir, FAIRLEAD_LOG_LEVEL: "silent" };
const open = () => openBackend({ mode: "local", url: "http://localhost", env, modules: [] });

async function expectRefusal(cause) {
  const backend = await open();
  const reply = await backend.fetch(new Request("http://localhost/api/health"));
  await backend.close();
  expect([reply.status, (await reply.json()).error]).toEqual([503, expect.stringMatching(cause)]);
}

test("a damaged embedded database is named, and is neither used nor replaced", async () => {
  const backend = await open();
  await backend.db.execute(sql`insert into rate_limits values ('caller', 3, 1)`);
  const { rows } = await backend.db.execute(sql`select pg_relation_filepath('rate_limits') as at`);
  await backend.close();
  const [table, version] = [rows[0].at, "PG_VERSION"].map((name) =>
    path.join(dataDir, "database", name),
  );
  const cut = readFileSync(table).subarray(0, 3000);

  writeFileSync(table, cut);
  await expectRefusal(/database is damaged.*restore .*database from a backup/);
  rmSync(version);
  await expectRefusal(/PG_VERSION is missing/);
  expect(readFileSync(table)).toEqual(cut);
}, 60_000);
