import { parseGunTime, parseSequence } from "@/startline/timer/rules";

const NOON = new Date(2026, 6, 1, 12).getTime();
let timer, cues, state;
const pass = (seconds) => jest.advanceTimersByTime(seconds * 1000);

const loadTimer = () => ({
  ...require("@/startline/timer/store"),
  ...require("@/startline/timer/gpsTime"),
  ...require("@/startline/timer/restore"),
});

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers({ now: NOON });
  timer = loadTimer();
  cues = require("@/platform/startCues").cueRecord;
  state = timer.startTimer;
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function feedGps(leadS) {
  for (let i = 0; i < 3; i++) {
    pass(1);
    timer.checkGpsTime((Date.now() + leadS * 1000) % 86_400_000);
  }
}

test("shows every second once, with timers early and late", () => {
  const exact = setTimeout;
  let calls = 0;
  const jittery = (run, ms) => exact(run, Math.max(1, ms + [-15, 900, 3, -1, 420][calls++ % 5]));
  globalThis.setTimeout = Object.assign(jittery, exact);
  const seen = [];
  timer.onTimerSecond((second) => seen.push(second));
  timer.startCountdown();
  pass(305.95);
  globalThis.setTimeout = exact;
  expect(seen).toEqual(Array.from({ length: 306 }, (_, i) => 300 - i));
  expect(cues.given).toEqual([...Array(3).fill("signal"), ...Array(10).fill("pip"), "gun"]);
});

test("syncs, shifts, recalls and rolls", () => {
  timer.startCountdown();
  pass(52);
  timer.syncTimer();
  expect(state.second).toBe(240);
  for (let i = 0; i < 5; i++) timer.shiftGun(-1);
  expect(state.second).toBe(60);
  timer.recallStart();
  expect(timer.secondsToGun()).toBeNull();
  timer.setTimerOptions({ rolling: true });
  timer.startCountdown();
  pass(362);
  expect(state.second).toBe(298);
});

test.each([
  [3600, false, 299],
  [-3600, true, 299],
  [100, true, 199],
])("a wall clock that moves %d s (hidden: %s) leaves %d s", (jumpS, hidden, left) => {
  timer.startCountdown();
  cues.hidden = hidden;
  jest.setSystemTime(NOON + jumpS * 1000);
  pass(1);
  expect(state.second).toBe(left);
  expect(state.gunMs - Date.now()).toBe(left * 1000);
  expect(/was set/.test(state.message)).toBe(left === 299);
});

test("only a gun at a time of day follows a believable GPS time", () => {
  timer.setGunTime("12:10");
  feedGps(20);
  expect(state.second).toBe(577);
  feedGps(7200);
  expect(state.second).toBe(574);
  timer.startCountdown();
  feedGps(-30);
  expect(state.second).toBe(297);
  expect(state.message).toMatch("30 s ahead of GPS");
});

test("the device's own time stamps do not undo the time of the boat's receiver", async () => {
  const { sinkFor } = require("@/position/store");
  const feed = (origin, leadS, seconds) => {
    for (let i = 0; i < seconds; i++) {
      pass(1);
      const timeOfDayMs = (Date.now() + leadS * 1000) % 86_400_000;
      sinkFor(origin).fix({ lat: 50, lon: -4, sogKn: null, cogDeg: null, timeOfDayMs });
    }
  };
  await timer.restoreTimer();
  timer.setGunTime("12:10");
  feed("network", 20, 3);
  feed("internal", 0, 17);
  expect(state.second).toBe(560);
});

test("carries on after a restart", async () => {
  const { keyValue } = require("@/platform/keyValue");
  jest
    .spyOn(keyValue, "getItem")
    .mockResolvedValue(JSON.stringify({ gunMs: NOON + 90_000, second: 200 }));
  jest.spyOn(keyValue, "setItem").mockResolvedValue();
  await timer.restoreTimer();
  pass(1);
  expect(state.second).toBe(89);
});

test.each([
  ["none has gone", 30, NOON + 300_000],
  ["the one just gone", 330, NOON + 300_000],
  ["the next, once the fleet is away", 430, NOON + 600_000],
])("a restart in rolling starts knows the boat's own gun: %s", async (_, seconds, gunMs) => {
  const { keyValue } = require("@/platform/keyValue");
  await timer.restoreTimer();
  timer.setTimerOptions({ rolling: true });
  timer.startCountdown();
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  jest.useFakeTimers({ now: Date.now() });
  jest.resetModules();
  require("@/platform/keyValue").keyValue.getItem = keyValue.getItem;
  timer = loadTimer();
  await timer.restoreTimer();
  expect(timer.ownGunMs()).toBe(gunMs);
});

test("moving the next rolling gun leaves the one that has gone", () => {
  timer.setTimerOptions({ rolling: true });
  timer.setGunIn(1);
  pass(10);
  timer.shiftGun(1);
  expect(timer.ownGunMs()).toBe(NOON + 1000);
});

test.each([
  ["no gun", null],
  ["the real gun", NOON + 1_200_000],
])("a restart during practice finds %s, never the practice one", async (_, realGunMs) => {
  const { savedLine } = require("@/startline/record");
  await timer.restoreTimer();
  timer.setGun(realGunMs);
  const giveBack = timer.lendTimer();
  timer.startCountdown();
  timer.shiftGun(1);
  expect(savedLine.gunTime).toBe(realGunMs);
  timer.stopTimer();
  expect(savedLine.gunTime).toBe(realGunMs);
  giveBack();
  timer.startCountdown();
  expect(savedLine.gunTime).toBe(NOON + 300_000);
});

test("reads what is typed", () => {
  expect(parseSequence("1, 6 3")).toEqual([6, 3, 1, 0]);
  expect(() => parseSequence("0")).toThrow("whole minutes");
  expect(() => parseGunTime("11:59", NOON)).toThrow("has passed");
  expect(parseGunTime("0005", NOON + 11 * 3_600_000)).toBe(new Date(2026, 6, 2, 0, 5).getTime());
});
