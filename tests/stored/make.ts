// Writes the fixture of the version in package.json. See docs/developing/stored-data.md.
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { sql } from "drizzle-orm";

import { harbourCatalogue } from "@/charts/harbour/catalogue";
import { allCharts } from "@/charts/library/store";
import { importFolder, libraryTables, saveImport } from "@/files/library";
import { startApp } from "@/home/start";
import { fileStore } from "@/platform/files";
import { keyValue } from "@/platform/keyValue";
import { storagePath } from "@/platform/nodeStorage";
import { secrets } from "@/platform/secrets";
import { beginRun, commitRun } from "@/server/forecasts/store";
import { DAY_MS } from "@/units/measures";
import { cell, gpx, wind } from "@tests/stored/inputs";
import { readings } from "@tests/stored/readings";
import { remoteChart } from "@tests/stored/remoteSource";
import * as sail from "@tests/stored/sail";
import * as storage from "@tests/stored/storage";
import { HARBOUR, harmonicsText } from "@tests/support/harmonics";
import { version } from "../../package.json";

const json = (value) => `${JSON.stringify(value, null, 2)}\n`;

function put(folder, name, content) {
  mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
  writeFileSync(path.join(folder, name), content);
}

function literal(value) {
  if (value === null || typeof value === "number") return String(value);
  const words = typeof value === "object" ? JSON.stringify(value) : String(value);
  return `'${words.replaceAll("'", "''")}'`;
}

const insert = (table, row, how = "") =>
  `INSERT INTO ${table} (${Object.keys(row).join(", ")}) ${how}VALUES (${Object.values(row).map(literal).join(", ")});\n`;

async function dumpDevice() {
  let dump = "PRAGMA foreign_keys = OFF;\n";
  const query = (statement) => libraryTables.query<any>(statement);
  for (const each of await query("SELECT * FROM sqlite_master WHERE sql IS NOT NULL")) {
    dump += `${each.sql};\n`;
    if (each.type !== "table") continue;
    for (const row of await query(`SELECT * FROM ${each.name}`)) dump += insert(each.name, row);
  }
  return dump;
}

async function dumpServer(query) {
  // Only PostgreSQL counts calls in the database.
  await query("insert into rate_limits values ('test:caller', 3, 1)");
  let dump = `create table migrations (
  name text primary key, applied_at timestamptz not null default now());\n`;
  for (const [, statements] of storage.serverMigrations()) dump += `${statements.trim()};\n`;
  const tables = await query(
    "select relname from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid",
  );
  for (const { relname } of tables) {
    for (const { row } of await query(`select to_json(t) as row from ${relname} t`))
      dump += insert(relname, row, "OVERRIDING SYSTEM VALUE ");
  }
  const counters = await query("select * from pg_sequences where last_value is not null");
  for (const each of counters)
    dump += `select setval('${each.sequencename}', ${each.last_value});\n`;
  return dump;
}

async function dumpKeys(store, keys) {
  const pairs = await Promise.all(keys.sort().map(async (key) => [key, await store.getItem(key)]));
  return json(Object.fromEntries(pairs.filter(([, value]) => value !== null)));
}

async function make(server) {
  const runTimeMs = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  const readAtMs = runTimeMs + DAY_MS;
  put(server, "charts/XX5HARBR.000", cell("XX5HARBR", -8, 4));
  put(server, "charts/XX5LATER.000", cell("XX5LATER", -8.5, 5));
  put(server, "tides/harmonics.txt", harmonicsText([{ ...HARBOUR, name: "Served", mean: 3 }]));
  const draft = await beginRun(path.join(server, "data/forecasts"), "test");
  put(draft.folder, "all.grb2", wind(runTimeMs, 1));
  await commitRun(draft, "Test model");
  const backend = await storage.backendOn(server);
  const query = async (statement) => ((await backend.db.execute(sql.raw(statement))) as any).rows;

  await startApp();
  await storage.until("the libraries", () => harbourCatalogue.loaded);
  await sail.buyAndSignIn(backend);
  await sail.importAndDownload(runTimeMs);
  const voyageId = await sail.routeAndRace(readAtMs);
  await sail.choose();
  // Once for what reading itself stores: previews and overviews.
  await readings(readAtMs);
  const kap = allCharts().find(({ format }) => format === "kap");
  await storage.until("an overview", () =>
    existsSync(storagePath(`overviews/${kap.id}/day-4-0-0`)),
  );
  await sail.loseTheLinkHalfWay(runTimeMs);
  await sail.anchor();
  const expected = await readings(readAtMs);
  // The app dies with a file copied in and not yet read.
  const ticket = { id: "interrupted", kind: "gpx", names: ["late.gpx"], state: "reading" as const };
  await saveImport(libraryTables, ticket);
  const copy = await fileStore.create(`${importFolder(ticket.id)}/given-0`);
  await copy.write(gpx("Late", 48.25)).finally(copy.close);

  const out = storage.fixtureOf(version);
  const names = storage.namesInSource();
  const [{ server_version }] = await query("show server_version");
  const facts = { madeAtMs: Date.now(), readAtMs, voyageId, postgres: parseInt(server_version) };
  rmSync(out, { recursive: true, force: true });
  put(out, "release.json", json({ ...facts, migrations: storage.migrationDigests() }));
  put(out, "expected.json", json(expected));
  put(out, "keys.json", await dumpKeys(keyValue, names.keys));
  put(out, "secrets.json", await dumpKeys(secrets, names.secrets));
  put(out, "device.sql", await dumpDevice());
  put(out, "server.sql", await dumpServer(query));
  await backend.close();
  await remoteChart(server, { isReachable: true });
  const options = {
    recursive: true,
    filter: (file) => !/(fairlead\.db|database|fetched|\bsql-\w+)$/.test(file),
  };
  cpSync(storagePath(""), path.join(out, "device"), options);
  cpSync(server, path.join(out, "server"), options);
}

const scratch = mkdtempSync(path.join(os.tmpdir(), "fairlead-fixture-"));
process.once("exit", () => rmSync(scratch, { recursive: true, force: true }));
// The app's timers never stop by themselves.
make(scratch).then(() => process.exit());
