import { account } from "@/account/store";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { startImports } from "@/files/imports";
import { boatOnRoute } from "@/routing/boatLayer";
import { pastRuns, recordStart } from "@/routing/runs";
import * as routing from "@/routing/store";
import { addSampleForecast, gribReader, loadWeatherLibrary } from "@/weather/store";

const { routingChoice, routingRun, routingFeed } = routing;
const NOW = Date.UTC(2027, 0, 6, 12);
const [from, to] = [
  { lat: 47, lon: -8 },
  { lat: 46.3, lon: -8 },
];
let gribIds;

beforeAll(async () => {
  await loadWeatherLibrary();
  await startImports([gribReader]);
  gribIds = [(await addSampleForecast(NOW)).id];
});
beforeEach(() => routing.changeRoutingChoice({ from, to, limits: {} }));

test("a result is back after a restart, in the full tier only, until it is deleted", async () => {
  const { points, etaMs, isochrones } = await routing.startRouting(gribIds, NOW);
  expect(pastRuns.runs[0]).toMatchObject({ state: "done", eta: etaMs, endLat: 46.3 });
  routingRun.answer = null;
  await routing.restoreRouting();
  expect(routingRun.answer.points).toEqual(JSON.parse(JSON.stringify(points)));
  expect(routingRun.answer.isochrones[1].lines[0][1]).toBeCloseTo(isochrones[1].lines[0][1], 4);

  expect(routingFeed.result()).toBeNull();
  account.fullUnlocked = true;
  expect(routingFeed.result().etaMs).toBe(etaMs);
  await routing.deleteRun(routingChoice.shownRunId);
  expect([routingRun.answer, pastRuns.runs.length]).toEqual([null, 0]);
});

test("a polar percentage reaches the router", async () => {
  const full = await routing.startRouting(gribIds, NOW);
  routing.setLimit("polarPercent", 60);
  expect((await routing.startRouting(gribIds, NOW)).etaMs - NOW).toBeGreaterThan(
    (full.etaMs - NOW) * 1.3,
  );
});

test("a cancelled run is not kept", async () => {
  const before = pastRuns.runs.length;
  const run = routing.startRouting(gribIds, NOW);
  routing.cancelRouting();
  expect(await run).toBeNull();
  expect(pastRuns.runs).toHaveLength(before);
});

test("a limit on a field that no file has refuses the run", async () => {
  routing.setLimit("maxWaveM", 3);
  expect(await routing.startRouting([], NOW)).toBeNull();
  expect(routingRun.failure).toMatch(/No chosen weather file has waves/);
});

test("runs killed half way read as failed, and only ten are kept", async () => {
  const order = { from, to, departureMs: NOW, stepMin: 60, polar: GENERIC_POLARS[0], gribIds };
  for (let i = 0; i < 11; i++) await recordStart(`killed ${i}`, order);
  await routing.restoreRouting();
  expect(pastRuns.runs.map(({ state }) => state)).toEqual(Array(10).fill("failed"));
  expect(pastRuns.runs[0]).toMatchObject({ id: "killed 10", eta: null });
});

test("the boat crosses the date line with time, and is not shown beyond the route", () => {
  const points = [
    { lat: 0, lon: 179, timeMs: 0, leg: { courseDeg: 90 } },
    { lat: 0, lon: -179, timeMs: 100, leg: null },
  ];
  expect(boatOnRoute(points, 75).at.lon).toBeCloseTo(-179.5);
  expect([boatOnRoute(points, -1), boatOnRoute(points, 101)]).toEqual([null, null]);
});
