import { ref } from "valtio/vanilla";

import { GENERIC_POLARS } from "@/boat/polar/generic";
import { polarChoice, polarLibrary } from "@/boat/polar/store";
import { joinBytes, memorySource } from "@/bytes/source";
import { wrap180 } from "@/geo/position";
import { fileStore } from "@/platform/files";
import { clearBoatData, refreshBoatData, sinkFor } from "@/position/store";
import * as wind from "@/startline/wind/actions";
import { repairWindChoice, windChoice } from "@/startline/wind/choice";
import { shiftsAboutMean, windShifts } from "@/startline/wind/shifts";
import { restoreWind, startCurrent, startPerformance, startWind } from "@/startline/wind/store";
import { biasGlance, biasWords, windSourceText } from "@/startline/wind/words";
import { weatherLibrary } from "@/weather/store";
import { HOUR, message } from "@tests/support/grib";

const DEFAULTS = { ...windChoice };
const sink = sinkFor("network");
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function sail({ sogKn = null, cogDeg = null, ...readings }, seconds = 1) {
  for (let i = 0; i < seconds; i++) {
    for (const [name, value] of Object.entries(readings)) sink.reading(name, value);
    sink.fix({ lat: 45, lon: -5, timeMs: null, timeOfDayMs: null, accuracyM: null, sogKn, cogDeg });
    refreshBoatData();
    await wait(1);
  }
}

beforeAll(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 6) });
  await restoreWind();
});
afterAll(() => jest.useRealTimers());
beforeEach(async () => {
  clearBoatData();
  Object.assign(windChoice, DEFAULTS);
  polarChoice.polarId = null;
  wind.firstTack.noted = null;
  windShifts.samples = ref([]);
  await wait(1);
});

test("the instruments' wind is damped as a vector through north", async () => {
  await sail({ twdDeg: 350, twsKn: 10 }, 5);
  await sail({ twdDeg: 10, twsKn: 10 }, 10);
  // One time constant covers 63% of the step.
  expect(wrap180(startWind.twdDeg)).toBeCloseTo(2.7, 0);
  expect(Math.abs(wrap180(shiftsAboutMean(windShifts.samples).meanDeg))).toBeLessThan(10);
});

test("stale instruments give no wind, and the next one starts afresh", async () => {
  await sail({ twdDeg: 200, twsKn: 10 }, 6);
  await wait(15);
  expect(startWind).toMatchObject({ twdDeg: null, twsKn: null });
  expect(windSourceText(startWind, Date.now())).toBe("No wind from the instruments");
  await sail({ twdDeg: 90, twsKn: 8 });
  expect(startWind.twdDeg).toBeCloseTo(90);
  expect(windShifts.samples.at(-1).joined).toBe(false);
});

test("a typed wind beats the instruments, shows its age and expires", async () => {
  wind.typeWind(245, 12);
  await sail({ twdDeg: 90, twsKn: 8 });
  expect(startWind).toMatchObject({ twdDeg: 245, twsKn: 12 });
  expect(windSourceText(startWind, Date.now() + 300_000)).toBe("Typed in, 5 min ago");
  expect(() => wind.typeWind(400, 12)).toThrow("between 0 and 360");
  jest.setSystemTime(Date.now() + 9 * 3_600_000);
  await wait(1);
  expect(windSourceText(startWind, Date.now())).toBe("Typed in, 9 h ago: too old to use");
});

test("head to wind takes the heading, never the course", async () => {
  await sail({ sogKn: 2, cogDeg: 100 });
  expect(wind.takeHeadToWind).toThrow("compass");
  await sail({ headingTrueDeg: 212 });
  wind.takeHeadToWind();
  expect(startWind).toMatchObject({ twdDeg: 212, source: "headToWind" });
});

test("two tacks give the wind between them, and wrong pairs are refused", async () => {
  const take = async (tack, cogDeg) => {
    await sail({ sogKn: 5, cogDeg });
    wind.takeTack(tack);
  };
  await take("starboard", 320);
  await expect(take("port", 325)).rejects.toThrow("5° apart");
  await take("port", 50);
  expect(startWind).toMatchObject({ twdDeg: 5, source: "tacks" });
  await take("port", 320);
  await expect(take("starboard", 50)).rejects.toThrow("swapped");
});

test("the forecast gives where the wind is from before the chart has opened it, and the sample is refused", async () => {
  await sail({});
  await expect(wind.takeForecastWind()).rejects.toThrow("not open yet");
  weatherLibrary.loaded = true;
  await expect(wind.takeForecastWind()).rejects.toThrow("Import or download");
  weatherLibrary.files = [{ id: "sample", status: "ready", isSample: true }];
  await expect(wind.takeForecastWind()).rejects.toThrow("made-up");

  const runTimeMs = Date.now() - (Date.now() % HOUR);
  const messages = [0, 6].flatMap((hours) => {
    const at = { runTimeMs, validTimeMs: runTimeMs + hours * HOUR, levelType: 103, level: 10 };
    return [
      message(1852 / 360, { ...at, code: [0, 2, 2] }),
      message(0, { ...at, code: [0, 2, 3] }),
    ];
  });
  jest.spyOn(fileStore, "open").mockResolvedValue(memorySource(joinBytes(messages)));
  weatherLibrary.files.push({ id: "real", name: "GFS", status: "ready" });
  await Promise.all([wind.takeForecastWind(), wait(1)]);
  expect(startWind).toMatchObject({ twdDeg: 270, twsKn: expect.closeTo(10), source: "forecast" });
});

test("the current comes from the instruments until they lapse, or is typed", async () => {
  wind.changeWindChoice({ currentSource: "instruments" });
  await sail({ sogKn: 4, cogDeg: 90, stwKn: 5, headingTrueDeg: 90 }, 3);
  expect(startCurrent.setDeg).toBeCloseTo(270);
  expect(startCurrent.driftKn).toBeCloseTo(1);
  await wait(15);
  expect(startCurrent.driftKn).toBeNull();
  wind.typeCurrent({ driftKn: 2 });
  expect(startCurrent.driftKn).toBeNull();
  wind.typeCurrent({ setDeg: 10 });
  expect(startCurrent).toMatchObject({ setDeg: 10, driftKn: 2 });
});

test("the polar gives its best beat, or else the racer's figures stand", () => {
  const table = { twsBins: [10], twaBins: [30, 45, 90], speeds: [[2], [6], [7]] };
  polarLibrary.polars = [{ ...GENERIC_POLARS[0], ...table, id: "mine" }];
  polarChoice.polarId = "mine";
  expect(startPerformance).toMatchObject({ targetKn: null, source: "own" });
  wind.typeWind(0, 10);
  expect(startPerformance).toMatchObject({ targetKn: 6, twaDeg: 45, source: "polar" });
});

test("recording with no log takes the current off the speed", async () => {
  wind.typeWind(0, null);
  wind.typeCurrent({ setDeg: 40, driftKn: 1 });
  await sail({ sogKn: 7, cogDeg: 120 });
  expect(wind.recordCloseHauled).toThrow("not close-hauled");
  await sail({ sogKn: 7, cogDeg: 40 });
  wind.recordCloseHauled();
  expect(startPerformance).toMatchObject({ targetKn: 6, twaDeg: 40, source: "own" });
});

test("a damaged saved choice keeps what is sound", () => {
  const saved = { source: "x", twdDeg: "9", turnRateDegS: 0, twaDeg: 40, takenMs: 5, other: 1 };
  expect(repairWindChoice(saved)).toEqual({ twaDeg: 40, takenMs: 5 });
});

test("the bias is put in words, with a warning for the wrong kind of start", () => {
  const bias = { start: "downwind", deg: -5, metres: 34.86, boatLengths: 3.49, favoured: "pin" };
  expect(biasWords(bias, { twdDeg: 0, start: "downwind" })).toEqual({
    title: "Pin by 5° · 35 m · 3.5 lengths",
  });
  expect(biasWords(bias, { twdDeg: 0, start: "upwind" }).warning).toMatch("downwind");
  expect(biasGlance(bias)).toBe("Pin by 5°");
});
