// Puts a release's fixture in place of the app's and the backend's storage, and starts them on it.
import { cpSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { PGlite } from "@electric-sql/pglite";
import sqlite from "node-sqlite3-wasm";

import { harbourCatalogue } from "@/charts/harbour/catalogue";
import { startApp } from "@/home/start";
import { keyValue } from "@/platform/keyValue";
import { storagePath } from "@/platform/nodeStorage";
import { secrets } from "@/platform/secrets";
import { backendOn, fixtureOf, until } from "@tests/stored/storage";

export const textOf = (release, name) => readFileSync(path.join(fixtureOf(release), name), "utf8");
export const jsonOf = (release, name) => JSON.parse(textOf(release, name));

export async function startAppOn(release) {
  cpSync(path.join(fixtureOf(release), "device"), storagePath(""), { recursive: true });
  const database = new sqlite.Database(storagePath("fairlead.db"));
  database.exec(`PRAGMA synchronous = OFF; ${textOf(release, "device.sql")}`);
  database.close();
  for (const [name, store] of Object.entries({ keys: keyValue, secrets })) {
    for (const [key, value] of Object.entries<string>(jsonOf(release, `${name}.json`)))
      await store.setItem(key, value);
  }
  await startApp();
  await until("the libraries", () => harbourCatalogue.loaded);
}

export async function startBackendOn(release) {
  const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-stored-"));
  cpSync(path.join(fixtureOf(release), "server"), folder, { recursive: true });
  const engine = await PGlite.create(path.join(folder, "data/database"));
  await engine.exec(textOf(release, "server.sql"));
  await engine.close();
  const { db, close } = await backendOn(folder);
  return { db, close: () => close().finally(() => rmSync(folder, { recursive: true })) };
}
