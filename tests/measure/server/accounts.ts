import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { sql } from "drizzle-orm";

import { openBackend } from "@/server/backend";
import { harmonicsText } from "@tests/support/harmonics";
import { json } from "../../../bench/large/builtServer";
import { listOf, placeOf, type Subject, withTimer } from "./timer";

/** Other people's accounts, each with two devices and a purchase. */
async function seed(dataDir: string, count: number): Promise<void> {
  const env = { FAIRLEAD_DATA_DIR: dataDir, FAIRLEAD_LOG_LEVEL: "silent" };
  const { db, close } = await openBackend({ mode: "local", env, url: "http://127.0.0.1" });
  for (const statement of [
    `insert into users (email) select n || '@fairlead.test' from generate_series(1, ${count}) n`,
    `insert into devices (user_id, platform_label, token_hash)
      select id, 'Phone', md5(email || n) from users, generate_series(1, 2) n`,
    "insert into purchases (id, user_id) select md5(email), id from users",
  ]) {
    await db.execute(sql.raw(statement));
  }
  await close();
}

function writeStations(folder: string, count: number): void {
  const stations = listOf(count, (at) => ({
    ...placeOf(at),
    name: `Station ${at}`,
    code: at,
    mean: 2,
    amplitude: 1.5,
  }));
  mkdirSync(folder);
  writeFileSync(join(folder, "harmonics.txt"), harmonicsText(stations));
}

export const accounts: Subject = async (scale, folder) => {
  const tides = join(folder, "tides");
  writeStations(tides, 5000 * scale);
  await seed(folder, 5000 * scale);
  await withTimer(
    { FAIRLEAD_DATA_DIR: folder, FAIRLEAD_TIDE_DIR: tides },
    async (call, time, { headers }) => {
      const atOnce = (callers: number, path: (at: number) => string) => () =>
        Promise.all(listOf(callers * scale, (at) => call(path(at))));
      const near = (at: number) => `/tides?lat=${placeOf(at).lat}&lon=${placeOf(at).lon}`;
      await time("Find tides among 5,000 stations", (turn) => call(near(turn)));
      await time("A month's tides at one of them", (turn) => call(`/tides/${turn}`));
      await time(
        "A month's tides at 2 stations",
        atOnce(2, (at) => `/tides/${at}`),
      );

      const tokens: string[] = [];
      const signIn = async () =>
        tokens.push((await json(call("/session/local", { platformLabel: "Tablet" }))).token);
      const remove = (path: string, token?: string) =>
        call(path, undefined, {
          method: "DELETE",
          headers: token ? { Authorization: `Bearer ${token}` } : headers,
        });
      await time("/me among 5,000 accounts", () => call("/me"), 21);
      await time(
        "/me for 8 callers",
        atOnce(8, () => "/me"),
      );
      await time("Sign in among them", signIn, 10);
      await time("Verify a purchase among them", () =>
        call("/entitlements/verify", { store: "local" }),
      );
      await time("List the stores", () => call("/entitlements/stores"));
      await time("Issue an S-63 identity", () => call("/s63/identities", {}));
      while (tokens.length < 10 * scale) await signIn();
      await time("List 10 devices", () => call("/devices"));
      await time("Sign out", (turn) => remove("/session", tokens[turn]), 3);
      const { devices } = await json(call("/devices"));
      await time("Remove a device", (turn) => remove(`/devices/${devices[turn].id}`), 3);
      await time("Delete the account", () => remove("/me"), 1);
    },
  );
};
