import fc from "fast-check";

import { runJob } from "@/jobs/runner";
import { forecastOf, gridOf, HOUR, message, pointOf, RUN } from "@tests/support/grib";

const heightAt = async (...where) => (await pointOf(...where)).waveHeightM;

test("bilinear in space and linear in time, through a change of grid", async () => {
  const forecast = await forecastOf([
    message((lat, lon) => lat + lon + 6, { hour: 6 }),
    message((lat, lon) => lat + lon),
    message((lat, lon) => lat + lon + 18, { hour: 18, grid: gridOf(40, -10, 50, 0, 2) }),
  ]);
  expect(forecast.timeRange("waves")).toEqual({ fromMs: RUN, toMs: RUN + 18 * HOUR });
  expect(forecast.timeRange("wind")).toBeUndefined();
  for (const hour of [0, 2, 6, 7, 18]) {
    expect(await heightAt(forecast, 44.3, -3.1, hour)).toBeCloseTo(41.2 + hour, 4);
  }
  expect(await heightAt(forecast, 50, 0, 18)).toBe(68);
  for (const where of [
    [50.1, -3, 0],
    [44, 0.1, 0],
    [44, -3, -1],
    [44, -3, 19],
    [NaN, -3, 0],
    [44, NaN, 0],
  ]) {
    expect(await heightAt(forecast, ...where)).toBeNull();
  }
});

test("wind is where it comes from, and upper wind is not wind", async () => {
  const wind = (levelType, level) =>
    [2, 3].map((number) =>
      message(number === 2 ? 10 : 0, { code: [0, 2, number], levelType, level }),
    );
  expect((await pointOf(await forecastOf(wind(103, 10)), 45, -5)).wind).toEqual({
    speedKn: expect.closeTo(19.438),
    directionDeg: 270,
  });
  expect((await pointOf(await forecastOf(wind(103, 100)), 45, -5)).wind).toBeNull();
});

test("a global grid wraps", async () => {
  const grid = gridOf(-90, 0, 90, 350, 10);
  const forecast = await forecastOf([message((_, lon) => (lon === 0 ? 4 : 2), { grid })]);
  for (const lon of [-5, 355, 715, 5]) expect(await heightAt(forecast, 90, lon)).toBeCloseTo(3);
});

test("a missing value is never used as a number", async () => {
  const forecast = await forecastOf([message((_, lon) => (lon > -5 ? NaN : 2))]);
  expect(await heightAt(forecast, 45, -5)).toBe(2);
  expect(await heightAt(forecast, 45.2, -4.7)).toBeCloseTo(2);
  expect(await heightAt(forecast, 45.2, -4.3)).toBeNull();
});

test("an area reads as the whole does", async () => {
  const grids = [
    gridOf(-90, 0, 90, 350, 10),
    gridOf(-90, 0, 90, 357, 3),
    gridOf(-40, 150, 40, 250, 5),
    gridOf(-40, -170, 40, 170, 10),
  ];
  const height = (lat, lon) => 5 + Math.sin(lat + lon);
  const forecasts = await Promise.all(grids.map((grid) => forecastOf([message(height, { grid })])));
  const between = (min, max) => fc.integer({ min: min * 4, max: max * 4 }).map((n) => n / 4);
  const place = [between(-50, 50), between(-180, 179), between(0, 170), between(0, 170)];
  const property = fc.asyncProperty(fc.nat(3), ...place, async (which, lat, lon, left, right) => {
    const wrap = (deg) => ((deg + 540) % 360) - 180;
    const read = async (area) => {
      const out = new Float64Array(2);
      const sampler = await runJob(forecasts[which].sampler("waves", RUN, RUN, area));
      return sampler.read(lat, lon, RUN, out) ? out[0] : -1;
    };
    const area = [lat - left / 9, wrap(lon - left), lat + right / 9, wrap(lon + right)];
    expect(await read(area)).toBeCloseTo(await read(undefined), 6);
  });
  await fc.assert(property, { seed: 3, numRuns: 500 });
});

describe("several files", () => {
  const fine = (hoursOld) => [
    message(1, { grid: gridOf(44, -6, 46, -4, 0.25), runTimeMs: RUN - hoursOld * HOUR }),
  ];

  test("the finest wins within 12 hours of the newest", async () => {
    const forecast = await forecastOf([message(2)], fine(12));
    expect(await pointOf(forecast, 45, -5)).toMatchObject({
      waveHeightM: 1,
      origins: { waves: { id: "1" } },
    });
    expect(await heightAt(forecast, 48, -5)).toBe(2);
  });

  test("an older fine file answers only where the new one has nothing", async () => {
    const forecast = await forecastOf(fine(18), [message((lat) => (lat < 45 ? NaN : 2))]);
    expect(await heightAt(forecast, 45.5, -5)).toBe(2);
    expect(await heightAt(forecast, 44, -5)).toBe(1);
  });

  test("a sample never mixes with a real file", async () => {
    const forecast = await forecastOf([message(9, { mark: "sample" })], fine(48));
    expect(await heightAt(forecast, 45, -5)).toBe(1);
    expect(await heightAt(forecast, 48, -5)).toBeNull();
  });
});

describe("a file that holds two runs on one grid", () => {
  const runOf = (runHour, hours) =>
    hours.map((hour) => message(runHour, { hour, runTimeMs: RUN + runHour * HOUR }));
  const both = [...runOf(0, [48, 51, 54, 60, 66, 72]), ...runOf(48, [48, 54, 60])];

  test("the older does not show between the newer's steps", async () => {
    expect(await heightAt(await forecastOf(both), 45, -5, 51)).toBe(48);
  });

  test("what only the older reaches has its age and its rank", async () => {
    const alone = await forecastOf(both);
    const runAt = async (hour) => (await pointOf(alone, 45, -5, hour)).origins.waves.runTimeMs;
    expect([await runAt(60), await runAt(63), await runAt(72)]).toEqual([
      RUN + 48 * HOUR,
      RUN,
      RUN,
    ]);
    const withYesterday = await forecastOf(both, runOf(24, [48, 60, 72]));
    expect(await heightAt(withYesterday, 45, -5, 60)).toBe(48);
    expect(await heightAt(withYesterday, 45, -5, 66)).toBe(24);
  });
});

test("a place's weather does not read a file of other waters", async () => {
  const forecast = await forecastOf([message(2)], [message(3, { grid: gridOf(0, 0, 5, 5, 1) })]);
  forecast.files[1].index.source.read = () => Promise.reject(new Error("Unreadable"));
  expect(await heightAt(forecast, 45, -5)).toBe(2);
});
