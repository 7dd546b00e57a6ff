import { rmc } from "@tests/support/nmea";
import { standInPhone } from "@tests/support/standInPhone";

const START_MS = Date.UTC(2026, 6, 1, 2);
const ANCHOR = { lat: 50, lon: -4 };
const northOfAnchor = (metres) => ({ lat: 50 + metres / 111_195, lon: -4 });
const WATCH = {
  id: "watch",
  ...ANCHOR,
  radiusM: 30,
  state: "armed",
  armedAt: START_MS,
  lastFixMs: START_MS,
  outside: 0,
  cause: null,
  silencedUntilMs: null,
};

let phone, android, nowMs, vibrate, openRuns;

/** A relaunch with no screen: only the entry loads, and no timer ever fires. */
async function launch(stored, appState = "background") {
  jest.resetModules();
  jest.useFakeTimers({ doNotFake: ["Date", "performance", "nextTick", "queueMicrotask"] });
  nowMs = START_MS;
  jest.spyOn(Date, "now").mockImplementation(() => nowMs);
  jest.spyOn(performance, "now").mockImplementation(() => nowMs - START_MS);
  phone = standInPhone();
  const { AppState, Platform, Vibration } = require("react-native");
  vibrate = jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  openRuns = new Set();
  AppState.currentState = appState;
  android = Platform.OS === "android";
  const { keyValue } = require("@/platform/keyValue");
  for (const key in stored) await keyValue.setItem(key, JSON.stringify(stored[key]));
  require("../../index");
}

const settle = () => new Promise(require("node:timers").setImmediate);

function runTask(body) {
  const run = [...phone.tasks.values()][0](body);
  openRuns.add(run);
  run.then(() => openRuns.delete(run));
  return android ? settle() : run;
}

function locate(metres, afterS = 1) {
  nowMs += afterS * 1000;
  const { lat, lon } = northOfAnchor(metres);
  const coordinates = { latitude: lat, longitude: lon };
  if (android) return runTask({ data: { coordinates, timestamp: nowMs, horizontalAccuracy: 5 } });
  const coords = { ...coordinates, speed: -1, heading: -1, accuracy: 5 };
  return runTask({ data: { locations: [{ timestamp: nowMs, coords }] } });
}

const waitingTimes = () => [...phone.waiting.values()].map(({ trigger }) => trigger.date).sort();

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a stored watch rings on the third fix outside, by sound and by notification", async () => {
  await launch({ anchor: WATCH });
  for (const metres of [5, 40, 40]) await locate(metres);
  expect([phone.player, phone.shown]).toEqual([null, []]);

  await locate(40);
  expect(phone.player).toMatchObject({ playing: true, loop: true, onLockScreen: android });
  expect(phone.audioMode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });
  expect(vibrate).toHaveBeenCalled();
  expect(phone.shown).toHaveLength(1);
  expect(waitingTimes()[0]).toBe(START_MS + 10_000);

  // A call takes the speaker, and the next location takes it back.
  phone.player.pause();
  await locate(41);
  expect(phone.player.playing).toBe(true);

  // Headphones come off, and no location follows.
  phone.player.report({ playing: true });
  phone.player.pause();
  phone.player.report({ playing: false });
  expect(phone.player.playing).toBe(true);
});

test("silence ends after two minutes without a timer", async () => {
  await launch({ anchor: WATCH });
  for (const metres of [40, 41, 42]) await locate(metres);
  require("@/anchor/store").silenceAlarm();
  const endMs = nowMs + 120_000;
  for (const metres of [43, 44, 45]) await locate(metres, 39);
  expect(phone.player.playing).toBe(false);
  expect(waitingTimes()[0]).toBe(endMs);
  await locate(46, 3);
  expect(phone.player.playing).toBe(true);
});

test("each fix pushes the system's deadline back, and disarming clears it", async () => {
  await launch({ anchor: WATCH });
  for (const afterS of [1, 30, 45]) {
    await locate(5, afterS);
    expect(waitingTimes()[0]).toBe(nowMs + 60_000);
  }
  expect(phone.waiting.size).toBe(25);
  for (const request of phone.waiting.values()) {
    expect(request).toMatchObject({
      content: { sound: "alarm.wav", interruptionLevel: "timeSensitive" },
      trigger: { type: "date", delivery: "alarmClock", channelId: "alarm" },
    });
  }
  const alarmUsage = { id: "alarm", bypassDnd: true, audioAttributes: { usage: 4 } };
  if (android) expect(phone.channel).toMatchObject(alarmUsage);

  await require("@/anchor/store").disarmWatch();
  expect(waitingTimes()).toEqual([]);
});

test("a run without locations still applies the 60 seconds", async () => {
  await launch({ anchor: WATCH });
  await locate(5);
  nowMs += 60_000;
  jest.spyOn(console, "log").mockImplementation(() => {});
  await runTask({ data: {}, error: { message: "Location is currently unavailable." } });
  expect(phone.player.playing).toBe(true);
});

test("Android keeps a run open for its timers, and renews it within Expo's 10 minutes", async () => {
  await launch({ anchor: WATCH });
  const idleAtMinutes = [];
  for (let minute = 0.5; minute <= 9; minute += 0.5) {
    await locate(5, 30);
    await settle();
    expect(openRuns.size).toBeLessThan(2);
    if (openRuns.size === 0) idleAtMinutes.push(minute);
  }
  if (android) expect(idleAtMinutes).toEqual([4, 8]);
  else expect(idleAtMinutes).toHaveLength(18);

  await require("@/anchor/store").disarmWatch();
  await locate(5);
  await settle();
  expect(openRuns.size).toBe(0);
});

test("a task that outlived its watch is stopped, with its deadline", async () => {
  await launch({});
  phone.taskOptions = {};
  phone.waiting.set("deadline", {});
  await locate(5);
  expect([phone.taskOptions, phone.waiting.size]).toEqual([null, 0]);
});

test("a stored NMEA source is reconnected, and its fixes ring the alarm", async () => {
  const address = { kind: "tcp", host: "127.0.0.1", port: 10110 };
  await launch({ anchor: WATCH, positionSource: { id: "boat", active: true, ...address } });
  await locate(5);
  expect(phone.sockets.map((socket) => socket.address)).toEqual([address]);

  const [{ events }] = phone.sockets;
  events.opened();
  for (const metres of [40, 41, 42]) {
    expect(phone.player).toBe(null);
    const line = rmc({ ...northOfAnchor(metres), sogKn: 1, cogDeg: 0, timeMs: nowMs });
    events.data(Buffer.from(`${line}\r\n`));
    await locate(5);
  }
  expect(phone.player.playing).toBe(true);
});

test("arming starts a task that a still boat keeps fed", async () => {
  await launch({}, "active");
  const { vigil } = require("@/platform/vigil");
  expect(await vigil.begin()).toBe(true);
  expect(phone).toMatchObject(
    android
      ? { taskOptions: { profile: "automotiveNavigation" }, service: { stopOnTaskRemoved: false } }
      : { taskOptions: { accuracy: 6, distanceInterval: 0, pausesUpdatesAutomatically: false } },
  );
  expect([phone.awake, await vigil.hindrances()]).toEqual([false, []]);
  await vigil.end();
  expect([phone.taskOptions, phone.service]).toEqual([null, null]);
});

test("refusals keep the screen awake and are listed", async () => {
  await launch({}, "active");
  Object.assign(phone.granted, { background: false, exact: false });
  const { vigil } = require("@/platform/vigil");
  expect([await vigil.begin(), phone.awake]).toEqual([false, true]);
  expect((await vigil.hindrances()).map(({ message }) => message)).toEqual([
    expect.stringContaining("all the time"),
    expect.stringContaining("Alarms and reminders"),
  ]);
  await vigil.end();
  expect(phone.awake).toBe(false);
});

test("disarming during the permission prompts leaves nothing running", async () => {
  await launch({}, "active");
  const { vigil } = require("@/platform/vigil");
  await Promise.all([vigil.begin(), vigil.end()]);
  expect([phone.taskOptions, phone.awake]).toEqual([null, false]);
});

test("a start on the phone's GPS keeps the task running, and shares it with the watch", async () => {
  await launch({ positionSource: { kind: "internal", active: true } }, "active");
  const timer = require("@/startline/timer/store");
  const anchor = require("@/anchor/store");
  const { boatNow } = require("@/startline/boat");
  const running = async () => (await settle(), phone.taskOptions !== null);
  await require("@/position/sources/store").restoreSource();
  require("@/startline/timer/locked").locateDuringStarts();
  expect(await running()).toBe(false);

  timer.startCountdown();
  expect(await running()).toBe(true);
  await locate(5);
  expect([await running(), boatNow()?.lat]).toEqual([true, northOfAnchor(5).lat]);
  anchor.placeAnchor(ANCHOR);
  await anchor.armWatch();
  timer.stopTimer();
  expect(await running()).toBe(true);
  timer.startCountdown();
  await anchor.disarmWatch();
  expect(await running()).toBe(true);

  // No timer fires, so a location must end it.
  require("@/platform/startCues").startCues.wasHidden = () => true;
  await locate(6, 419);
  expect(await running()).toBe(true);
  await locate(7, 2);
  expect(await running()).toBe(false);
});

test("a start warns on Android until location is allowed all the time", async () => {
  await launch({ positionSource: { kind: "internal", active: true } }, "active");
  const { allowLockedGps, locateDuringStarts, lockedGps } = require("@/startline/timer/locked");
  const openSettings = jest.spyOn(require("react-native").Linking, "openSettings");
  openSettings.mockImplementation(async () => void (phone.granted.background = true));
  phone.granted.background = false;
  await require("@/position/sources/store").restoreSource();
  locateDuringStarts();
  require("@/startline/timer/store").startCountdown();
  await settle();
  expect([lockedGps.barred, phone.taskOptions === null]).toEqual([android, android]);

  allowLockedGps();
  await settle();
  expect([lockedGps.barred, phone.taskOptions === null]).toEqual([false, false]);
});
