import { subscribe } from "valtio/vanilla";

import { log } from "@/platform/log";
import { monotonicMs } from "@/position/clock";
import {
  boatData,
  clearBoatData,
  fixAgeMs,
  onFix,
  refreshBoatData,
  sinkFor,
} from "@/position/store";
import { modelVariationDeg } from "@/position/variation";

const [network, internal] = [sinkFor("network"), sinkFor("internal")];
const fix = (lat, more = {}) => ({
  lat,
  lon: -4,
  timeMs: null,
  timeOfDayMs: null,
  sogKn: null,
  cogDeg: null,
  accuracyM: null,
  ...more,
});
const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);

let heard, stop;
beforeAll(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 6) }));
afterAll(() => jest.useRealTimers());
beforeEach(() => {
  clearBoatData();
  heard = [];
  stop = onFix(({ origin }) => heard.push(origin[0]));
});
afterEach(() => stop());

/** Each second the device gives a fix, and the network does where the pattern has an "x". */
function play(pattern) {
  for (const mark of pattern) {
    if (mark === "x") network.fix(fix(50, { sogKn: 5 }));
    internal.fix(fix(51, { sogKn: 6 }));
    expect(boatData.readings.sogKn).toBe(boatData.fix.origin === "network" ? 5 : 6);
    wait(1);
  }
  return heard.join("");
}

test("the device takes over from a dead network, which takes the lead back", () => {
  expect(play("xxx............xxx")).toBe("nnniiinn");
});

test("a faltering network does not take turns with the device", () => {
  expect(play("x..............".repeat(4))).toMatch(/^ni+$/);
});

test("a fix shows at once, and is only the last known after 10 s", () => {
  expect(fixAgeMs()).toBe(Infinity);
  network.fix(fix(50));
  wait(10);
  expect(boatData.fix.lat).toBe(50);
  wait(1);
  expect([boatData.fix, boatData.lastFix.lat]).toEqual([null, 50]);
  expect(fixAgeMs("network")).toBeCloseTo(11_000);
  expect(jest.getTimerCount()).toBe(0);
});

test("each value goes stale on its own, beside the device's position", () => {
  network.reading("awsKn", 14);
  network.reading("pressureHpa", 1013);
  wait(8);
  network.reading("depthBelowTransducerM", 7);
  internal.fix(fix(50));
  wait(4);
  expect(boatData.readings).toMatchObject({ pressureHpa: 1013, depthBelowTransducerM: 7 });
  expect(boatData.readings).not.toHaveProperty("awsKn");
  expect(boatData.fix.origin).toBe("internal");
});

test("a hundred readings in a second make five changes at most, and the last is kept", () => {
  const changed = jest.fn();
  const unsubscribe = subscribe(boatData, changed, true);
  for (let i = 1; i <= 100; i++) {
    network.reading("awsKn", i);
    jest.advanceTimersByTime(10);
  }
  unsubscribe();
  expect(changed.mock.calls.length).toBeLessThanOrEqual(5);
  expect(boatData.readings.awsKn).toBe(100);
});

test("a magnetic heading needs a variation, and the feed's comes before the model's", () => {
  internal.reading("headingTrueDeg", 200);
  network.reading("headingMagneticDeg", 358);
  wait(1);
  expect(boatData.readings.headingTrueDeg).toBeUndefined();
  // Off San Francisco the variation is about 13° east.
  network.fix(fix(37.8, { lon: -122.5 }));
  expect(Math.round(boatData.readings.headingTrueDeg)).toBe(11);
  network.reading("variationDeg", -3);
  wait(1);
  expect(boatData.readings.headingTrueDeg).toBe(355);
});

test("the model gives nothing outside its years", () => {
  expect(modelVariationDeg({ lat: 50, lon: -4 }, Date.UTC(2040, 0, 1))).toBeUndefined();
});

test("sleep ages a fix, and setting the date back does not freshen it", () => {
  network.fix(fix(50));
  jest.setSystemTime(Date.now() + 90_000);
  refreshBoatData();
  expect(boatData.fix).toBeNull();
  const before = monotonicMs();
  jest.setSystemTime(Date.now() - 3_600_000);
  wait(1);
  expect(monotonicMs() - before).toBeCloseTo(1000);
  expect(fixAgeMs()).toBeCloseTo(91_000);
});

test("a listener that throws keeps no fix from the next", () => {
  const logged = jest.spyOn(log, "error").mockImplementation(() => {});
  const next = jest.fn();
  const stops = [
    onFix(() => {
      throw new Error("broken");
    }),
    onFix(next),
  ];
  network.fix(fix(50));
  stops.forEach((end) => end());
  logged.mockRestore();
  expect(next).toHaveBeenCalledTimes(1);
});

test("speed and course go with the fix, even if a frozen receiver goes on sending them", () => {
  network.fix(fix(50, { sogKn: 5, cogDeg: 90 }));
  for (let s = 0; s < 12; s++) {
    wait(1);
    network.reading("sogKn", 5);
    network.reading("cogDeg", 90);
    network.reading("stwKn", 4);
  }
  wait(1);
  const { sogKn, cogDeg, stwKn } = boatData.readings;
  expect([boatData.fix, sogKn, cogDeg, stwKn]).toEqual([null, undefined, undefined, 4]);
});

test("a compass's variation of zero gives way to the model", () => {
  network.reading("variationDeg", 0);
  network.reading("headingMagneticDeg", 25);
  network.fix(fix(47.6, { lon: -122.4 }));
  expect(boatData.readings.headingTrueDeg).toBeCloseTo(40, 0);
});
