let app;
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const PIN = { lat: 50, lon: -1 };

/** A fresh app on the same database, as after a reload. */
async function launch(gunMs = null) {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  jest.resetModules();
  const database = app?.database ?? require("@/files/database");
  jest.doMock("@/files/database", () => database);
  const names = ["line", "timer/store", "practice/store", "live", "engine/plane", "wind/store"];
  app = Object.assign(
    { database },
    ...names.map((name) => require(`@/startline/${name}`)),
    ...["recorder", "library", "words", "gpx"].map((name) => require(`@/startline/starts/${name}`)),
    require("@/position/store"),
    require("@/anchor/store"),
    require("@/routes/gpx/write"),
  );
  require("@/boat/store").boatProfile.antennaFromBowM = 0;
  app.placeEnd("pin", PIN);
  app.placeEnd("committeeBoat", app.moved(PIN, 90, 200));
  if (gunMs) app.setGunIn((gunMs - Date.now()) / 1000);
  await app.startRecording();
}

/** Sails north at 2 m/s, with a fix each second. */
async function sail(behindM, seconds, alongM = 50) {
  for (let s = 0; s < seconds; s++) {
    const at = app.moved(app.moved(PIN, 90, alongM), 180, behindM - 2 * s);
    const fix = { ...at, sogKn: 7200 / 1852, cogDeg: 0, timeMs: null, timeOfDayMs: null };
    app.sinkFor("network").fix({ ...fix, accuracyM: 3 });
    await pass(1);
  }
}

const only = () => {
  expect(app.startLibrary.starts).toHaveLength(1);
  return app.startLibrary.starts[0];
};

beforeEach(async () => {
  jest.useFakeTimers({ now: (app ? Date.now() : 1.8e12) + 3_600_000 });
  await launch();
  for (const { id } of app.startLibrary.starts) await app.deleteStart(id);
});
afterAll(() => jest.useRealTimers());

test("a start is saved at the gun, completed after the crossing, exported and deleted", async () => {
  app.setGunIn(20);
  await sail(47, 21);
  expect(app.verdictOf(only())).toBe("Not yet across");
  await sail(5, 20);
  expect(only()).toMatchObject({ complete: true, practice: false });
  expect(only().result.distanceM).toBeCloseTo(7, 1);
  expect(only().result.sogKn).toBeCloseTo(3.89, 2);
  expect([app.verdictOf(only()), app.placeOf(only().result)]).toEqual([
    "3.5 s late",
    "25 % from the pin",
  ]);
  const track = await app.trackOfStart(only().id);
  const gpx = app.writeGpx(app.gpxOfStart(only(), track));
  expect(gpx.match(/<trkpt/g)).toHaveLength(track.length);
  expect(gpx).toContain("Bow at the gun");
  await app.deleteStart(only().id);
  await app.loadStarts();
  expect(app.startLibrary.starts).toEqual([]);
});

test.each([
  ["over", 35, 50, "Over, 2.5 s early"],
  ["outside the pin", 47, -20, "No crossing recorded"],
])("a boat that is %s has not started", async (_, behindM, alongM, verdict) => {
  app.setGunIn(20);
  await sail(behindM, 145, alongM);
  expect([app.verdictOf(only()), only().complete]).toEqual([verdict, true]);
});

test("no figure is made up when the fixes stop, and a postponement saves nothing", async () => {
  app.setGunIn(20);
  await sail(47, 10);
  app.postponeStart();
  await pass(30);
  expect(app.startLibrary.starts).toEqual([]);
  app.setGunIn(20);
  await pass(150);
  expect(app.verdictOf(only())).toBe("No fix at the gun");
});

test("the track and the start survive reloads before and after the gun", async () => {
  app.setGunIn(20);
  const { gunMs } = app.startTimer;
  await sail(47, 10);
  await launch(gunMs);
  await sail(27, 11);
  await launch(gunMs);
  await sail(5, 20);
  expect(app.verdictOf(only())).toBe("3.5 s late");
  expect((await app.trackOfStart(only().id))[0].timeMs).toBe(gunMs - 20_000);
});

test.each([3_600_000, -3_600_000])("a clock set by %d ms changes no figure", async (jumpMs) => {
  app.setGunIn(20);
  await sail(47, 22);
  jest.setSystemTime(Date.now() + jumpMs);
  await sail(3, 20);
  expect(app.verdictOf(only())).toBe("3.5 s late");
});

test("a rolling start keeps recording past its gun", async () => {
  app.setTimerOptions({ rolling: true });
  app.setGunIn(20);
  await sail(47, 40);
  expect([app.verdictOf(only()), only().complete]).toEqual(["3.5 s late", true]);
});

test("practice sails a labelled start, unseen by the position store and the anchor watch", async () => {
  await app.restoreWatch();
  app.placeAnchor(PIN);
  await sail(0, 1, 0);
  await app.armWatch();
  const { lastFix } = app.boatData;
  const heard = jest.fn();
  app.onFix(heard);
  app.startPractice();
  app.setGunIn(30);
  app.sailCloseHauled();
  await pass(45);
  expect(app.liveStart.boat.practice).toBe(true);
  expect(app.liveStart.solution.closeHauled.starboard.laylineDeg).toBeGreaterThan(300);
  expect(app.anchorWatch.state).toBe("armed");
  await pass(40);
  expect(heard).not.toHaveBeenCalled();
  expect(app.boatData.lastFix).toBe(lastFix);
  expect(only().result.lateS).toBeGreaterThan(15);
  expect(app.exportName(only())).toMatch(/^Practice start/);

  app.changeTack();
  await pass(3);
  expect(Math.abs(app.practice.twaDeg)).toBeLessThan(15);
  await pass(30);
  expect(app.practice.twaDeg).toBeLessThan(-30);
  app.toggleSheets();
  await pass(40);
  expect(app.liveStart.boat.sogKn).toBeLessThan(2);

  app.stopPractice();
  expect(app.startLine.pin).toMatchObject(PIN);
  expect([app.liveStart.boat, app.startWind.twdDeg]).toEqual([null, null]);
  await app.disarmWatch();
});

test("the picture's wake grows with no screen open, and does not join the practice boat's", async () => {
  const { bowWake, followWake } = require("@/startline/picture/wake");
  followWake();
  await app.startLive();
  await sail(300, 100);
  expect(bowWake.places).toHaveLength(90);
  app.startPractice();
  await pass(3);
  expect(new Set(bowWake.places.map(({ lat }) => Math.round(lat)))).toEqual(new Set([40]));
  app.stopPractice();
});

test("practice does not begin late for a gun that has gone", async () => {
  app.setGunIn(5);
  await pass(20);
  app.startPractice();
  expect([app.startTimer.gunMs, app.liveStart.solution.timeToBurnS]).toEqual([null, null]);
  app.stopPractice();
});

test("a countdown that was running before practice outlives it, and a practice one does not", async () => {
  app.setGunIn(1800);
  app.startPractice();
  await pass(5);
  app.shiftGun(1);
  app.startPractice();
  app.stopPractice();
  expect(app.startTimer.second).toBe(1855);

  app.startPractice();
  app.startCountdown();
  await pass(5);
  app.stopPractice();
  expect(app.startTimer.second).toBe(1850);

  app.stopTimer();
  app.startPractice();
  app.startCountdown();
  app.stopPractice();
  expect(app.startTimer.gunMs).toBeNull();
});
