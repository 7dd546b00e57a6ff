import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { beginRun, commitRun, dropOldRuns, findRun, latestRun } from "@/server/forecasts/store";
import { HOUR_MS } from "@/units/measures";
import { RUN_MS, storeWorld, worldStep } from "@tests/support/forecasts";

let store;
beforeEach(() => void (store = mkdtempSync(path.join(os.tmpdir(), "fairlead-store-"))));
afterEach(() => rmSync(store, { recursive: true }));

test("a run is unseen until it is committed, and a cut-off one never appears", async () => {
  const draft = await beginRun(store, "gfs");
  writeFileSync(path.join(draft.folder, "a"), worldStep(RUN_MS, 0).slice(0, -50));
  expect(await latestRun(store, "gfs")).toBeUndefined();
  await expect(commitRun(draft)).rejects.toThrow("cut off");
  expect(await latestRun(store, "gfs")).toBeUndefined();
  expect(readdirSync(path.join(store, ".work"))).toEqual([]);
});

test("two ingests of one run leave one run", async () => {
  const runs = await Promise.all([1, 2].map(() => storeWorld(store, "gfs", RUN_MS, [0])));
  expect(runs[0]).toEqual(runs[1]);
  expect(readdirSync(path.join(store, "gfs"))).toEqual(["20260501T0600Z"]);
});

test("a run stays for a day after it is replaced, and the latest for ever", async () => {
  const old = await storeWorld(store, "gfs", RUN_MS, [0]);
  utimesSync(path.join(old.folder, "run.json"), 0, 0);
  const latest = await storeWorld(store, "gfs", RUN_MS + 6 * HOUR_MS, [0]);
  await dropOldRuns(store, "gfs", Date.now() + 23 * HOUR_MS);
  expect(await findRun(store, "gfs", RUN_MS)).toEqual(old);
  await dropOldRuns(store, "gfs", Date.now() + 25 * HOUR_MS);
  expect(await findRun(store, "gfs", RUN_MS)).toBeUndefined();
  expect(await latestRun(store, "gfs")).toEqual(latest);
});

test("a model's name is never a path", async () => {
  await expect(beginRun(store, "a/b")).rejects.toThrow("cannot name a model");
});
