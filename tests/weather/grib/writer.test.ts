import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { joinBytes, viewOf } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { summariseGrib } from "@/weather/grib/summary";
import { fieldValues } from "@/weather/grib/values";
import { sampleForecast } from "@/weather/sample";
import { forecastOf, gridOf, HOUR, indexOf, message, pointOf, RUN } from "@tests/support/grib";

const slope = (lat, lon) => lat + lon / 8;

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15].map((n) => n << 4))(
  "scanning mode %i across 180°",
  async (scanningMode) => {
    const lons = scanningMode & 0x80 ? [190, 185, 180, 175] : [175, 180, 185, 190];
    const lats = scanningMode & 0x40 ? [-5, 0, 5] : [5, 0, -5];
    const runs =
      scanningMode & 0x20
        ? lons.map((lon) => lats.map((lat) => slope(lat, lon)))
        : lats.map((lat) => lons.map((lon) => slope(lat, lon)));
    const values = runs.flatMap((run, i) => (scanningMode & 0x10 && i % 2 ? run.reverse() : run));
    const corners = { firstLat: lats[0], lastLat: lats[2], firstLon: lons[0], lastLon: lons[3] };
    const grid = { columns: 4, rows: 3, ...corners, scanningMode };
    const forecast = await forecastOf([message(0, { grid, values: Float32Array.from(values) })]);
    expect(forecast.bbox).toEqual([-5, 175, 5, -170]);
    expect((await pointOf(forecast, 2, -173)).waveHeightM).toBeCloseTo(slope(2, 187), 3);
    expect((await pointOf(forecast, 2, 174)).waveHeightM).toBeNull();
  },
);

test("a later field of a message reuses its grid and bitmap", async () => {
  const [first, second] = [1, 2].map((height) => message((lat) => (lat > 45 ? NaN : height)));
  // Sections 4 and 5, a section 6 that says "as before", and an empty section 7.
  const more = [second.subarray(109, 164), Uint8Array.of(0, 0, 0, 6, 6, 254), second.subarray(-9)];
  const bytes = joinBytes([first.subarray(0, -4), ...more]);
  viewOf(bytes).setUint32(12, bytes.length);
  const index = await indexOf(bytes);
  const values = await runJob(fieldValues(index, index.fields[1]));
  expect([values[0], values[120]]).toEqual([2, NaN]);
});

test("the sample is a believable week that says what it is", async () => {
  const bytes = await runJob(sampleForecast(RUN + 5 * HOUR));
  expect(bytes.length).toBeLessThan(500_000);
  const summary = summariseGrib(await indexOf(bytes));
  expect(summary).toMatchObject({ model: "Sample", isSample: true, runTimeMs: RUN });
  expect(summary.layers).toEqual(
    "wind gust pressure waves waveDirection wavePeriod precipitation cloud".split(" "),
  );
  const forecast = await forecastOf([bytes]);
  for (let hour = 5; hour <= 5 + 168; hour += 12) {
    const { wind, gustKn, pressureHpa } = await pointOf(forecast, 47, -7, hour);
    expect(wind.speedKn).toBeGreaterThan(4);
    expect(gustKn).toBeGreaterThan(wind.speedKn);
    expect(gustKn).toBeLessThan(50);
    expect(Math.abs(pressureHpa - 1010)).toBeLessThan(25);
  }
});

const hasEcCodes = spawnSync("grib_set", ["-V"]).status === 0;

(hasEcCodes ? describe : describe.skip)("with ecCodes", () => {
  let folder;
  beforeAll(() => (folder = mkdtempSync(path.join(os.tmpdir(), "grib-"))));
  afterAll(() => rmSync(folder, { recursive: true }));
  const tool = (name, ...args) => spawnSync(name, args, { cwd: folder, encoding: "utf8" });
  const rough = (lat, lon) => (lat > 47 && lon > -4 ? NaN : 3 + Math.sin(lat * lon));
  const grid = gridOf(40, -10, 50, 0, 0.5);

  test("it reads what we write", () => {
    writeFileSync(path.join(folder, "a"), message(rough, { grid, hour: 9, mark: "sample" }));
    const keys = tool("grib_get", "-p", "shortName,validityDate,validityTime", "a");
    expect([keys.stdout.trim(), keys.stderr]).toEqual(["swh 20260501 900", ""]);
    const lines = tool("grib_get_data", "-m", "NaN", "a").stdout.trim().split("\n").slice(1);
    expect(lines).toHaveLength(21 * 21);
    for (const [lat, lon, value] of lines.map((line) => line.trim().split(/\s+/).map(Number))) {
      const wanted = rough(lat, lon > 180 ? lon - 360 : lon);
      if (Number.isNaN(wanted)) expect(value).toBeNaN();
      else expect(value).toBeCloseTo(wanted, 2);
    }
  });

  test.each([
    ...[1, 7, 8, 12, 13, 16, 24, 25, 26, 31].map((bits) => `bitsPerValue=${bits}`),
    "packingType=grid_complex",
    "packingType=grid_complex_spatial_differencing",
    "edition=1",
  ])("we read what it repacks with %s", async (setting) => {
    writeFileSync(path.join(folder, "a"), message(rough, { grid, centre: 98 }));
    expect(tool("grib_set", "-r", "-s", setting, "a", "b").status).toBe(0);
    const lines = tool("grib_get_data", "-m", "NaN", "b").stdout.trim().split("\n").slice(1);
    const index = await indexOf(new Uint8Array(readFileSync(path.join(folder, "b"))));
    const values = await runJob(fieldValues(index, index.fields[0]));
    const wanted = lines.map((line) => Number(line.trim().split(/\s+/)[2]));
    expect(Array.from(values)).toEqual(
      wanted.map((v) => (Number.isNaN(v) ? v : expect.closeTo(v, 5))),
    );
  });
});
