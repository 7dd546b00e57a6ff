import { runJob } from "@/jobs/runner";
import { createFormatters } from "@/units/format";
import { quantityTitle, quantityUnit } from "@/weather/display";
import { Forecast } from "@/weather/forecast";
import { ensembleOfEdition1 } from "@/weather/grib/ensembles";
import { forecastOf, gridOf, HOUR, message, pointOf, RUN } from "@tests/support/grib";

const KN = 3600 / 1852;
const AT_10M = { levelType: 103, level: 10 };
const wind = (u, v, rest = {}) =>
  [u, v].map((value, i) => message(value, { code: [0, 2, 2 + i], ...AT_10M, ...rest }));
const current = (u, v, rest = {}) =>
  [u, v].map((value, i) => message(value, { code: [10, 1, 2 + i], ...rest }));
const here = (forecast, hour = 0) => pointOf(forecast, 45, -5, hour);

/** One file, whose products are then given what the writer cannot write. */
async function fileWith(messages, products) {
  const { files } = await forecastOf(messages);
  files[0].index.fields.forEach((field, i) => Object.assign(field.product, products[i]));
  return files[0];
}

/** Each step is its first hour, last hour and value. */
async function overIntervals(code, statistic, steps) {
  const file = await fileWith(
    steps.map(([, hour, value]) => message(value, { code, hour })),
    steps.map(([from]) => ({ interval: { statistic, startMs: RUN + from * HOUR } })),
  );
  return new Forecast([file]);
}

async function scalar(forecast, quantity, lon = -5) {
  const out = new Float64Array(2);
  return (await runJob(forecast.sampler(quantity, RUN, RUN))).read(45, lon, RUN, out)
    ? out[0]
    : null;
}

test("3-hour rain is not shown as hourly", async () => {
  const forecast = await overIntervals([0, 1, 8], "accumulation", [
    [0, 3, 6],
    [0, 6, 9],
    [6, 9, 12],
  ]);
  for (const [hour, mmH] of [
    [1, 2],
    [4, 1],
    [8, 4],
  ]) {
    expect((await here(forecast, hour)).rainMmH).toBeCloseTo(mmH);
  }
});

test("mixed 3- and 6-hour averages each give their own 3 hours", async () => {
  const forecast = await overIntervals([0, 6, 1], "average", [
    [0, 3, 20],
    [0, 6, 50],
    [6, 9, 10],
  ]);
  for (const [hour, percent] of [
    [2, 20],
    [5, 80],
    [7, 10],
  ]) {
    expect((await here(forecast, hour)).cloudPercent).toBeCloseTo(percent);
  }
});

test.each([NaN, 9999, -999])("land cells marked %d are not read as current", async (land) => {
  const sea = (value) => (_, lon) => (lon > -5 ? land : value);
  const forecast = await forecastOf(current(sea(1), sea(0)));
  expect((await pointOf(forecast, 45, -4.2)).current).toBeNull();
  expect((await pointOf(forecast, 45, -4.7)).current).toEqual({
    speedKn: expect.closeTo(KN),
    setDeg: expect.closeTo(90),
  });
});

test("directions across north pass through north, in space and time", async () => {
  const field = (code, hour, west, east) =>
    message((_, lon) => (lon <= -5 ? west : east), { code: [10, 0, code], hour });
  const forecast = await forecastOf([
    field(10, 0, 350, 20),
    field(10, 6, 30, 30),
    field(4, 0, 350, 20),
  ]);
  expect((await pointOf(forecast, 45, -4.5)).waveDirectionDeg).toBeCloseTo(5);
  expect((await here(forecast, 3)).waveDirectionDeg).toBeCloseTo(10);
  expect(await scalar(forecast, "field:10.0.4@1:0", -4.5)).toBeCloseTo(5);
  expect(await scalar(forecast, "waveDirection", -4.5)).toBeCloseTo(-Math.sin(Math.PI / 36));
});

test("wind and current given as speed and direction", async () => {
  const point = await here(
    await forecastOf([
      message(10, { code: [0, 2, 1], ...AT_10M }),
      message(225, { code: [0, 2, 0], ...AT_10M }),
      message(1, { code: [10, 1, 1] }),
      message(60, { code: [10, 1, 0] }),
    ]),
  );
  expect(point.wind).toEqual({
    speedKn: expect.closeTo(10 * KN),
    directionDeg: expect.closeTo(225),
  });
  expect(point.current).toEqual({ speedKn: expect.closeTo(KN), setDeg: expect.closeTo(60) });
});

test("a 36-hour coastal model inside a 10-day global one", async () => {
  const world = gridOf(-80, 0, 80, 350, 10);
  const coast = { grid: gridOf(44, -6, 46, -4, 0.25), runTimeMs: RUN - 6 * HOUR };
  const forecast = await forecastOf(
    [0, 60, 120, 180, 240].flatMap((hour) => wind(5, 0, { hour, grid: world })),
    [0, 30].flatMap((hour) => wind(9, 0, { hour, ...coast })),
  );
  for (const [lat, hour, file, mps] of [
    [45, 30, "1", 9],
    [45, 31, "0", 5],
    [47, 12, "0", 5],
    [45, 240, "0", 5],
  ]) {
    const point = await pointOf(forecast, lat, -5, hour);
    expect([point.origins.wind.name, point.wind.speedKn]).toEqual([file, expect.closeTo(mps * KN)]);
  }
});

test("wind from one file and current from another", async () => {
  const forecast = await forecastOf(wind(0, -5), current(0, -1, { runTimeMs: RUN - 48 * HOUR }));
  expect(await here(forecast)).toMatchObject({
    wind: { directionDeg: expect.closeTo(0) },
    current: { setDeg: 180 },
    origins: { wind: { name: "0" }, current: { name: "1", runTimeMs: RUN - 48 * HOUR } },
  });
});

test("an ensemble gives a member, or a mean that is its own or made from the members", async () => {
  const members = [3, 1, 2].flatMap((member) => [{ member }, { member }]);
  const messages = [9, 1, 2].flatMap((u) => wind(u, 0));
  const speed = async (file, ensembleChoice) =>
    (await here(new Forecast([{ ...file, ensembleChoice }]))).wind.speedKn / KN;
  const file = await fileWith(messages, members);
  expect(new Forecast([file]).members()).toMatchObject([{ choices: ["mean", 1, 2, 3] }]);
  expect(await speed(file, "mean")).toBeCloseTo(4);
  expect(await speed(file, 3)).toBeCloseTo(9);
  const withMean = await fileWith(
    [...messages, ...wind(1, 1), ...wind(5, 0)],
    [...members, ...[2, 2, 0, 0].map((derivation) => ({ derivation }))],
  );
  expect(await speed(withMean, "mean")).toBeCloseTo(5);
  expect(await speed(withMean, 2)).toBeCloseTo(2);
  expect(new Forecast([withMean]).quantities()).toContain("field:0.2.2@103:10 spread");
});

test("ECMWF's members in GRIB 1", () => {
  const section = Object.assign(new Uint8Array(52), { 4: 98, 40: 1, 42: 11, 49: 7 });
  expect(ensembleOfEdition1(section)).toEqual({ member: 7 });
});

test("a lone u and upper fields are shown by code and level", async () => {
  const forecast = await forecastOf([
    wind(7, 0)[0],
    message(5520, { code: [0, 3, 5], levelType: 100, level: 50_000 }),
  ]);
  const height = "field:0.3.5@100:50000";
  expect(forecast.quantities()).toEqual(["field:0.2.2@103:10", height]);
  expect(await scalar(forecast, height)).toBe(5520);
  expect(quantityTitle(height)).toBe("Geopotential height, 500 hPa (0.3.5)");
  expect(quantityUnit(height, createFormatters().units).symbol).toBe("gpm");
});

test("a local code means something only for its own centre", async () => {
  const cloud = async (centre) =>
    (await here(await forecastOf([message(0.5, { code: [0, 6, 192], centre })]))).cloudPercent;
  expect([await cloud(98), await cloud(7)]).toEqual([50, null]);
});

test("gusts from their parts, and a day's maximum is not the temperature", async () => {
  const air = { code: [0, 0, 0], levelType: 103, level: 2 };
  const file = await fileWith(
    [
      message(300, air),
      message(283.15, air),
      ...[3, -4].map((value, i) => message(value, { code: [0, 2, 23 + i], ...AT_10M })),
    ],
    [{ interval: { statistic: "maximum", startMs: RUN } }],
  );
  expect(await here(new Forecast([file]))).toMatchObject({
    temperatureC: expect.closeTo(10),
    gustKn: expect.closeTo(5 * KN),
  });
});
