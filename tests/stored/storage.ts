// What the fixture's maker and its test both need to know of the stores.
import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { declaredMigrations } from "@/files/database";
import { backendLink } from "@/platform/backend";
import { packageRoot } from "@/platform/packageRoot";
import { openBackend } from "@/server/backend";
import { coreModule } from "@/server/core/core";
import { serverModules } from "@/server/modules";

export const fixtureOf = (release) => path.join(packageRoot, "tests/stored", release);

export const serverMigrations = () =>
  [coreModule, ...serverModules].flatMap((module) =>
    (module.migrations ?? []).map(({ name, sql }) => [`${module.name}/${name}`, sql]),
  );

/** A digest of each migration, by name. Its layout may change, and its words may not. */
export function migrationDigests() {
  const onDevice = [...declaredMigrations].flatMap(([feature, steps]) =>
    steps.map((sql, i) => [`device/${feature}/${i + 1}`, sql]),
  );
  const onServer = serverMigrations().map(([name, sql]) => [`server/${name}`, sql]);
  const digest = (sql) => hash("sha256", sql.replace(/\s+/g, " ").trim()).slice(0, 16);
  return Object.fromEntries([...onDevice, ...onServer].map(([name, sql]) => [name, digest(sql)]));
}

/** The names that the source stores under, so that one which no test reaches still counts. */
export function namesInSource() {
  const names = { keys: [], secrets: [], features: [] };
  const root = path.join(packageRoot, "src");
  for (const file of readdirSync(root, { recursive: true }) as string[]) {
    if (!/\.tsx?$/.test(file) || /^(platform.|settings.persisted)/.test(file)) continue;
    const source = readFileSync(path.join(root, file), "utf8");
    const find = (pattern) => [...source.matchAll(pattern)].map((found) => found[1]);
    // A name that is not written out in the call is listed as it stands, and so fails the guard.
    names.keys.push(...find(/\bpersisted(?:<.*>)?\(\s*"?([^",]+)/g));
    names.features.push(...find(/(?<!function )\bfeatureTables\(\s*"?([^",]+)/g));
    const constants = find(/^const \w+_KEY = "(.+)"/gm);
    const direct = constants.length > 0 ? constants : [`no _KEY constant in ${file}`];
    if (source.includes('"@/platform/keyValue"')) names.keys.push(...direct);
    if (source.includes('"@/platform/secrets"')) names.secrets.push(...direct);
  }
  return names;
}

/** The backend on `folder`/data, which the app then reaches with no socket between them. */
export async function backendOn(folder) {
  const url = "http://localhost";
  const env = {
    FAIRLEAD_DATA_DIR: path.join(folder, "data"),
    FAIRLEAD_HARBOUR_DIR: path.join(folder, "charts"),
    FAIRLEAD_TIDE_DIR: path.join(folder, "tides"),
    FAIRLEAD_LOG_LEVEL: "error",
  };
  const backend = await openBackend({ mode: "local", url, env });
  const bindings = { incoming: { socket: { remoteAddress: "127.0.0.1" } } };
  backendLink.origin = () => url;
  backendLink.fetch = async (address, init) => backend.fetch(new Request(address, init), bindings);
  return backend;
}

export async function until(what, isSo) {
  for (let tries = 0; !isSo(); tries++) {
    if (tries === 3000) throw new Error(`Gave up waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}
