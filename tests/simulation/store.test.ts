import { anchorWatch, armWatch, disarmWatch, placeAnchor, restoreWatch } from "@/anchor/store";
import { advanceChartClock, chartTime, showTime } from "@/map/time";
import { backendLink } from "@/platform/backend";
import { keyValue } from "@/platform/keyValue";
import { vigilRecord } from "@/platform/vigil";
import { following } from "@/position/follow";
import { liveBoatFeed, startBoatOnChart } from "@/position/onChart";
import { boatData, sinkFor } from "@/position/store";
import {
  endSimulation,
  simulation,
  simulationChoice,
  startSimulation,
  turnSimulation,
} from "@/simulation/store";

const real = { lat: 50, lon: -5, sogKn: 0, cogDeg: 0 };
let online, paused, lat;

/** Replays a track due north. */
async function scripted(url, { body }) {
  if (!online) throw new TypeError("Failed to fetch");
  if (url.endsWith("/pause")) ({ paused } = JSON.parse(body));
  if (!paused) lat += 1;
  return Response.json({
    ...{ id: "secret", lat, lon: -20, sog: 6, cog: 0, time: "2026-05-01T06:00:00Z" },
    state: paused ? "paused" : "running",
    ...{ wind: { twdDeg: 90, twsKn: 12 }, helm: { by: "wind", deg: 90 }, speedFactor: 10 },
    ...{ stoppedBy: null, forecast: { name: "GFS", isSample: false } },
  });
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  Object.assign(backendLink, { origin: () => "https://fairlead.test", fetch: scripted });
  simulationChoice.from = { lat: 10, lon: -20 };
  startBoatOnChart();
  await restoreWatch();
});
beforeEach(() => void ([online, paused, lat] = [true, false, 10]));
afterEach(endSimulation);

test("real sources are ignored, and nothing simulated outlasts the end", async () => {
  await startSimulation();
  await jest.advanceTimersByTimeAsync(1000);
  sinkFor("network").fix(real);
  sinkFor("network").reading("twsKn", 40);
  expect(boatData).toMatchObject({ fix: { lat: 12 }, readings: { twsKn: 12, twaDeg: 90 } });
  endSimulation();
  await jest.advanceTimersByTimeAsync(3000);
  expect(boatData).toEqual({ simulated: false, fix: null, lastFix: null, readings: {} });
  sinkFor("network").fix(real);
  expect(liveBoatFeed.boat().trail).toEqual([[{ lat: 50, lon: -5 }]]);
});

test("with no start point it sails from the usual one, and the chart follows", async () => {
  const { from } = simulationChoice;
  const sent = jest.spyOn(backendLink, "fetch");
  simulationChoice.from = null;
  following.on = false;
  await startSimulation();
  simulationChoice.from = from;
  expect(JSON.parse(sent.mock.calls[0][1].body)).toMatchObject({ lat: 48, lon: -5.6 });
  expect(following.on).toBe(true);
  sent.mockRestore();
});

test("the chart shows the voyage's weather, unless the slider is moved, and the present after it", async () => {
  showTime(0);
  await startSimulation();
  advanceChartClock(Date.now());
  expect(chartTime.timeMs).toBe(Date.parse("2026-05-01T06:00:00Z"));
  endSimulation();
  expect(chartTime.timeMs).toBe(Date.now());
  await startSimulation();
  showTime(5);
  await jest.advanceTimersByTimeAsync(2000);
  expect(chartTime.timeMs).toBe(5);
});

test("a dropped link leaves it paused", async () => {
  await startSimulation();
  online = false;
  await jest.advanceTimersByTimeAsync(2000);
  expect(simulation.offline).toBe(true);
  online = true;
  await jest.advanceTimersByTimeAsync(2000);
  expect(simulation).toMatchObject({ offline: false, report: { state: "paused", lat: 11 } });
});

test("an order given as the link returns does not set it off again", async () => {
  await startSimulation();
  online = false;
  await jest.advanceTimersByTimeAsync(1500);
  online = true;
  await turnSimulation(10);
  expect(simulation).toMatchObject({ offline: false, report: { state: "paused", lat: 11 } });
});

test("a real watch forbids it, even one armed while it starts", async () => {
  placeAnchor(real);
  await Promise.all([startSimulation(), armWatch()]);
  await startSimulation();
  expect(simulation.problem).toMatch(/anchor watch is armed/);
  expect([boatData.simulated, anchorWatch.state]).toEqual([false, "armed"]);
  await disarmWatch();
});

test("a practice watch rings, is never saved, and ends with it", async () => {
  placeAnchor(real);
  await startSimulation();
  placeAnchor(boatData.fix);
  vigilRecord.raiseAtMs = null;
  await armWatch();
  await jest.advanceTimersByTimeAsync(3000);
  expect(anchorWatch.cause).toBe("dragging");
  expect(vigilRecord.raiseAtMs).toBeNull();
  const before = { state: "off", cause: null };
  expect(JSON.parse(await keyValue.getItem("anchor"))).toMatchObject({ ...before, lat: 50 });
  endSimulation();
  expect(anchorWatch).toMatchObject({ ...before, anchor: { lat: 50 } });
});
