import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { configureApi } from "@/api/client";
import { backendLink } from "@/platform/backend";
import { valueAt } from "@/tides/prediction";
import { deleteTideSource, loadTides, saveStation, tideLibrary } from "@/tides/store";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { HARMONIC_TEXT } from "@tests/support/harmonicText";

let backend, token, folder;
beforeAll(async () => {
  folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-tides-"));
  writeFileSync(path.join(folder, "harmonics.txt"), HARMONIC_TEXT);
  backend = await testBackend({ env: { FAIRLEAD_TIDE_DIR: folder } });
  token = await tokenFor(backend, "full@example.org", { full: true });
}, 60_000);
afterAll(async () => {
  await backend?.close();
  rmSync(folder, { recursive: true });
});

test("the search gives the nearest first, to the full tier alone", async () => {
  const names = async (query) =>
    (await (await backend.request(`/tides?${query}`, { token })).json()).stations.map(
      (s) => s.name,
    );
  expect(await names("lat=50.6&lon=-1.2")).toEqual(["Test Race Current", "Test Harbour"]);
  expect(await names("lat=0&lon=0")).toEqual([]);
  expect((await backend.request("/tides?lat=91&lon=0", { token })).status).toBe(400);
  expect((await backend.request("/tides/nowhere", { token })).status).toBe(404);
  const free = await tokenFor(backend, "free@example.org");
  expect((await backend.request("/tides/100", { token: free })).status).toBe(403);
});

test("a saved station predicts after a restart, up to its end and no further", async () => {
  configureApi({ token: () => token });
  jest.spyOn(backendLink, "origin").mockReturnValue("http://fairlead.test");
  jest
    .spyOn(backendLink, "fetch")
    .mockImplementation((url) => backend.request(url.replace(/^.*\/api/, ""), { token }));
  await saveStation("100");
  await saveStation("100");
  jest.restoreAllMocks();
  tideLibrary.sources = [];
  await loadTides();

  expect(tideLibrary.sources).toHaveLength(1);
  const [{ id, endMs, stations }] = tideLibrary.sources;
  const predictor = stations[0].predictor();
  const midnight = Math.ceil(Date.now() / DAY_MS) * DAY_MS;
  expect(predictor.at(midnight)).toBeCloseTo(3.5, 2);
  expect(predictor.at(midnight + 2.1 * HOUR_MS)).toBeCloseTo(2.681, 2);
  expect(predictor.events(midnight + HOUR_MS, midnight + 13 * HOUR_MS)).toMatchObject([
    { kind: "low", value: 0.5 },
    { kind: "high", value: 3.5 },
  ]);
  expect(endMs).toBeGreaterThanOrEqual(Date.now() + 30 * DAY_MS);
  expect(valueAt(predictor, endMs + 1)).toBeNaN();

  await deleteTideSource(id);
  await loadTides();
  expect(tideLibrary.sources).toEqual([]);
});
