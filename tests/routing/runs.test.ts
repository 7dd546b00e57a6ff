import { account } from "@/account/store";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { joinBytes } from "@/bytes/source";
import { importFiles, startImports } from "@/files/imports";
import { travel } from "@/geo/sphere";
import { advanceChartClock, showTime } from "@/map/time";
import { boatOnRoute } from "@/routing/boatLayer";
import { cornersOf } from "@/routing/corners";
import { pastRuns, recordStart } from "@/routing/runs";
import * as routing from "@/routing/store";
import { addSampleForecast, gribReader, loadWeatherLibrary, weatherLibrary } from "@/weather/store";
import { outside } from "@tests/support/archives";
import { gridOf, message, RUN } from "@tests/support/grib";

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

  // It stays as the clock runs on, and goes once the sailor changes what it was about.
  advanceChartClock(Date.now() + 60_000);
  expect(routingRun.failure).not.toBeNull();
  showTime(NOW + 3_600_000);
  expect(routingRun.failure).toBeNull();
  await routing.startRouting([], NOW);
  weatherLibrary.files = [...weatherLibrary.files];
  expect(routingRun.failure).toBeNull();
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

test("several files make one run, which names its current and a limit checked in part", async () => {
  const file = (name, fields) => {
    const messages = [0, 48].flatMap((hour) =>
      fields.map(([value, rest]) => message(value, { hour, ...rest })),
    );
    return outside(name, joinBytes(messages));
  };
  const aloft = { levelType: 103, level: 10 };
  await importFiles([
    file("wind", [
      [6, { code: [0, 2, 2], ...aloft }],
      [0, { code: [0, 2, 3], ...aloft }],
    ]),
    file("current", [
      [0, { code: [10, 1, 2] }],
      [-1, { code: [10, 1, 3] }],
    ]),
    file("waves", [[1, { grid: gridOf(46.75, -10, 48, -6, 0.25) }]]),
  ]);
  const idsOf = (...names) =>
    weatherLibrary.files.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  const still = await routing.startRouting(idsOf("wind"), RUN);
  expect(still).toMatchObject({ currentFrom: [], warnings: [] });

  expect((await routing.startRouting(idsOf("wind", "waves"), RUN)).fileNames).toEqual(["wind"]);

  routing.setLimit("maxWaveM", 3);
  const carried = await routing.startRouting(idsOf("wind", "current", "waves"), RUN);
  expect(carried.fileNames).toEqual(["wind", "waves"]);
  expect(carried.currentFrom).toEqual(["current"]);
  expect(carried.warnings).toEqual([expect.stringMatching(/wave limit was not checked/)]);
  expect(carried.etaMs - RUN).toBeLessThan((still.etaMs - RUN) * 0.85);
});

test("a saved track keeps its corners, a swerve and a turn back, and no point between", () => {
  const start = { lat: 50, lon: 179.98 };
  const east = (metres) => travel(start, 90, metres);
  expect(cornersOf([0, 0, 1000, 2000, 3000].map(east))).toEqual([east(0), east(3000)]);
  expect(cornersOf([0, 1000, 2000, 1500].map(east))).toEqual([0, 2000, 1500].map(east));
  const swerve = [east(0), travel(east(1000), 0, 10), east(2000)];
  expect(cornersOf(swerve)).toEqual(swerve);
  // At 60° the router passes under 3 m east of a pier's head.
  const pier = { lat: 60, lon: 5 };
  const round = [travel(pier, 180, 200), travel(pier, 90, 4), travel(pier, 0, 200)];
  expect(cornersOf(round)).toEqual(round);
});
