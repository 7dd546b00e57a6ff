import { account } from "@/account/store";
import { configureApi } from "@/api/client";
import { checkEditions, harbourCatalogue } from "@/charts/harbour/catalogue";
import { uncoveredPorts } from "@/charts/harbour/coverage";
import { harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { previewOf } from "@/charts/harbour/previews";
import * as store from "@/charts/harbour/store";
import { loadChartLibrary, visibleCharts } from "@/charts/library/store";
import { creditsOf } from "@/charts/quilt/facts";
import { backendLink } from "@/platform/backend";
import { startTransfers } from "@/transfers/queue";
import { tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { findHarbours, harbourState } from "@tests/support/harbourState";

let backend;
beforeAll(async () => {
  backend = await testBackend();
  backendLink.origin = () => backend.url;
  await loadChartLibrary();
  await startTransfers([harbourTransfers]);
}, 60_000);
afterAll(() => backend.close());

async function signIn(full) {
  const token = await tokenFor(backend, `${full}@fairlead.test`, { full });
  configureApi({ token: () => token });
  account.fullUnlocked = full;
}

test("the server refuses a free account", async () => {
  await signIn(false);
  expect(await checkEditions()).toBe(false);
  expect(harbourCatalogue.error).toMatch(/full tier/);
});

test("the server's sample comes aboard, and says what it is on the chart", async () => {
  await signIn(true);
  await checkEditions();
  const [entry] = (await findHarbours({ name: "sample" })).entries;
  await store.downloadHarbours([entry]);
  while (store.harbourQueue().some(({ state }) => state !== "error")) {
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
  expect(harbourState(entry.id)).toMatchObject({ status: "aboard", transfer: null });
  expect(creditsOf(visibleCharts())).toMatch(/^Sample/);
  const [south, west, north, east] = entry.bbox;
  const port = { lat: (south + north) / 2, lon: (west + east) / 2 };
  expect(uncoveredPorts([port], visibleCharts())).toEqual([]);
  expect(await previewOf(entry.id)).toMatch(/^data:image\/png/);
}, 30_000);
