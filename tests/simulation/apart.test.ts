import { account } from "@/account/store";
import { currentTargets, startAis } from "@/ais/store";
import { mapView } from "@/map/store";
import { keyValue } from "@/platform/keyValue";
import { courseUp, turnCourseUp } from "@/position/courseUp";
import { startBoatOnChart } from "@/position/onChart";
import { setSimulated, sinkFor, takeSimulated } from "@/position/store";
import { activeLeg, followRoute, startFollowing } from "@/routes/following";
import { changeRecords, loadRouteLibrary } from "@/routes/library";
import { createRoute, insertPoint } from "@/routes/store";
import { selectRecords } from "@/routes/tables";
import { pingEnd, startLine, undoPing } from "@/startline/line";
import { liveStart, startLive } from "@/startline/live";
import { restoreTimer } from "@/startline/timer/restore";
import { setGunIn, startTimer, stopTimer } from "@/startline/timer/store";
import * as wind from "@/startline/wind/actions";
import { windChoice } from "@/startline/wind/choice";
import { windShifts } from "@/startline/wind/shifts";
import { restoreWind, startWind } from "@/startline/wind/store";

const network = sinkFor("network");
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const saved = async (key) => JSON.parse(await keyValue.getItem(key));

function sailReal(sogKn = 5) {
  network.reading("twdDeg", 200);
  network.reading("twsKn", 25);
  network.fix({ lat: 50, lon: -5, sogKn, cogDeg: 120, accuracyM: null, timeOfDayMs: null });
  return wait();
}

function sailSimulated(lat = 10) {
  setSimulated(true);
  const fix = { lat, lon: -20, sogKn: 6, cogDeg: 45, accuracyM: null, timeOfDayMs: null };
  takeSimulated(fix, { headingTrueDeg: 45, stwKn: 6, twdDeg: 90, twsKn: 12, twaDeg: 45 });
  return wait();
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  account.fullUnlocked = true;
  mapView.size = { width: 390, height: 844 };
  startBoatOnChart();
  startAis();
  await Promise.all([restoreWind(), startLive(), restoreTimer(), loadRouteLibrary()]);
  startFollowing();
});
afterEach(() => setSimulated(false));

test("the damped wind and its shifts never mix the two boats", async () => {
  const plotted = () => [...new Set(windShifts.samples.map(({ twdDeg }) => Math.round(twdDeg)))];
  await sailReal();
  await sailSimulated();
  expect([Math.round(startWind.twdDeg), plotted()]).toEqual([90, [90]]);
  setSimulated(false);
  expect([startWind.twdDeg, liveStart.wind, liveStart.boat]).toEqual([null, null, null]);
  await sailReal();
  expect([Math.round(startWind.twsKn), plotted()]).toEqual([25, [200]]);
});

test("wind and speeds taken from the simulated boat are not saved, but settings are", async () => {
  wind.typeWind(210, 18);
  await sailSimulated();
  expect(startWind.source).toBe("instruments");
  wind.recordCloseHauled();
  wind.takeHeadToWind();
  wind.takeTack("port");
  wind.changeWindChoice({ dampingS: 20 });
  await wait();
  const real = { source: "typed", twdDeg: 210, twsKn: 18, targetKn: null, dampingS: 20 };
  expect(await saved("startWind")).toMatchObject(real);
  setSimulated(false);
  expect(windChoice).toMatchObject(real);
  expect([startWind.twdDeg, wind.firstTack.noted]).toEqual([210, null]);
});

test("a simulation has a start line of its own", async () => {
  await sailReal();
  pingEnd("pin");
  const { pin } = startLine;
  await sailSimulated();
  expect([startLine.pin, startLine.undoes]).toEqual([null, null]);
  pingEnd("committeeBoat");
  await wait();
  expect(startLine.committeeBoat.lat).toBeCloseTo(10);
  expect(await saved("startLine")).toMatchObject({ pinLat: pin.lat, boatLat: null });
  setSimulated(false);
  expect(startLine).toMatchObject({ pin, committeeBoat: null });
  undoPing();
  expect(startLine.pin).toBeNull();
});

test("the line and its gun are stored as one record", async () => {
  await sailReal();
  pingEnd("pin");
  pingEnd("committeeBoat");
  setGunIn(300);
  await wait();
  const { pin, committeeBoat } = startLine;
  expect(await saved("startLine")).toMatchObject({
    ...{ pinLat: pin.lat, pinLon: pin.lon, boatLat: committeeBoat.lat, boatLon: committeeBoat.lon },
    gunTime: startTimer.gunMs,
  });
  expect(await saved("startTimer")).not.toHaveProperty("gunMs");
  stopTimer();
});

test("only a sequence that began in the simulation ends with it", async () => {
  await sailSimulated();
  setGunIn(300);
  setSimulated(false);
  expect(startTimer.gunMs).toBeNull();
  setGunIn(300);
  await sailSimulated();
  setSimulated(false);
  expect(startTimer.second).toBe(300);
  stopTimer();
});

test("course-up does not hold the simulated course for a boat at rest", async () => {
  await sailReal();
  turnCourseUp();
  await sailSimulated();
  expect(mapView.move.camera.upDeg).toBe(45);
  setSimulated(false);
  await sailReal(0);
  expect([courseUp.on, mapView.move.camera.upDeg]).toEqual([true, 0]);
});

test("real ships are dropped", async () => {
  network.ais({ class: "AIS", type: 1, mmsi: 235000001, scaled: true, lat: 50.1, lon: -5 });
  await wait(1000);
  expect(currentTargets()).toHaveLength(1);
  await sailSimulated();
  await wait(1000);
  expect(currentTargets()).toEqual([]);
});

test("the real leg stays saved and returns, also on a route edited meanwhile", async () => {
  const settled = () => changeRecords(() => ({})).then(() => wait());
  const savedLegs = async () => (await selectRecords()).routes.map((route) => route.activeLeg);
  const points = [10, 11, 12, 13].map((lat) => ({ lat, lon: -20 }));
  const { id } = await createRoute("North", points);
  await followRoute(id, 1);
  await sailSimulated(12);
  await settled();
  expect([activeLeg.leg, await savedLegs()]).toEqual([2, [1]]);

  await insertPoint(id, 0, { lat: 9, lon: -20 });
  await followRoute((await createRoute("Other", points)).id);
  setSimulated(false);
  await settled();
  expect(activeLeg).toMatchObject({ routeId: id, leg: 2, to: { lat: 12 }, distanceM: null });
  expect(await savedLegs()).toEqual([2, null]);
});
