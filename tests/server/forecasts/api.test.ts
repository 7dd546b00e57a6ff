import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { MAX_FORECAST_BYTES } from "@/api/forecasts";
import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { forecastsModule } from "@/server/forecasts/module";
import { beginRun, commitRun } from "@/server/forecasts/store";
import { HOUR_MS } from "@/units/measures";
import { planCut, plannedBytes } from "@/weather/cut/plan";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { summariseGrib } from "@/weather/grib/summary";
import { testBackend } from "@tests/support/backend";
import { describeEccodes } from "@tests/support/eccodes";
import { eastMps, isLand, northMps, RUN_MS, storeWorld, worldStep } from "@tests/support/forecasts";
import { gridOf, message } from "@tests/support/grib";

const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-forecasts-"));
const store = path.join(folder, ".store");
const REQUEST = {
  bbox: [-3, 177, 4, -176],
  model: "gfs",
  resolution: 1,
  step: 6,
  params: ["wind", "waves", "precipitation"],
};
let local;
let production;

beforeAll(async () => {
  await storeWorld(store, "gfs");
  await storeWorld(store, "long", RUN_MS, [0, 3, 2400]);
  writeFileSync(path.join(folder, "My World.grb2"), worldStep(RUN_MS, 0));
  writeFileSync(path.join(folder, "notes.txt"), "Not weather.");
  symlinkSync(path.join(folder, "moved away"), path.join(folder, "latest.grb"));
  const modules = [forecastsModule];
  const env = { FAIRLEAD_FORECAST_STORE: store, FAIRLEAD_RATE_FACTOR: "10" };
  local = await testBackend({ modules, env: { ...env, FAIRLEAD_GRIB_DIR: folder } });
  production = await testBackend({ modules, env, mode: "production" });
}, 90_000);

afterAll(async () => {
  await Promise.all([local.close(), production.close()]);
  rmSync(folder, { recursive: true });
});

const ask = (change = {}, headers = {}, server = local) =>
  server.request("/grib/request", { body: { ...REQUEST, ...change }, headers });
const bytesOf = async (reply) => Buffer.from(await (await reply).arrayBuffer());
const modelsOf = async (server) => (await (await server.request("/grib/models")).json()).models;
const summaryOf = async (bytes) => summariseGrib(await runJob(indexGrib(memorySource(bytes))));

test("only local mode adds the folder's files and the sample to the store's models", async () => {
  const models = await modelsOf(local);
  expect(models.map(({ id }) => id)).toEqual(["gfs", "long", "file-my-world", "sample"]);
  expect(models[0]).toMatchObject({
    name: "GFS",
    isSample: false,
    bbox: [-90, -180, 90, 180],
    resolutions: [1, 2],
    steps: [3, 6, 12, 24],
    days: 1,
    params: REQUEST.params,
    run: "2026-05-01T06:00:00.000Z",
  });
  expect(await modelsOf(production)).toEqual(models.slice(0, 2));
  expect((await ask({ model: "sample" }, {}, production)).status).toBe(404);
});

test("a forecast that outgrows its estimate is refused within a few of its 649 steps", async () => {
  const draft = await beginRun(store, "wild");
  const wind = { grid: gridOf(-90, 0, 90, 359, 1), levelType: 103, level: 10, precision: 64 };
  const [u, v] = [2, 3].map((number) => ({ ...wind, code: [0, 2, number] }));
  for (const hour of [0, 3, ...Array.from({ length: 27 }, (_, at) => 72 * (at + 1))]) {
    const pair = [u, v].map((field) => message((lat) => (lat > 0 ? 40 : -24), { ...field, hour }));
    writeFileSync(path.join(draft.folder, `${hour}.grb2`), Buffer.concat(pair));
  }
  const { model, folder: stored } = await commitRun(draft);
  const request = { ...REQUEST, model: "wild", bbox: model.bbox, step: 3, params: ["wind"] };
  expect(plannedBytes(planCut(request as any, model))).toBeLessThan(MAX_FORECAST_BYTES);
  const sampled = jest.spyOn(Forecast.prototype, "sampler");
  const reply = await ask(request);
  const steps = sampled.mock.calls.length;
  sampled.mockRestore();
  rmSync(path.dirname(stored), { recursive: true });
  expect([reply.status, (await reply.json()).error]).toEqual([
    413,
    expect.stringMatching("over 100 MB"),
  ]);
  expect(steps).toBeLessThan(5);
});

test("a download reads back under its model's name, across 180°", async () => {
  expect(await summaryOf(await bytesOf(ask()))).toMatchObject({
    model: "GFS",
    runTimeMs: RUN_MS,
    bbox: REQUEST.bbox,
    validTimesMs: [0, 6, 12].map((hours) => RUN_MS + hours * HOUR_MS),
    layers: REQUEST.params,
    warnings: [],
  });
});

test("a sample stays marked, is clipped to its area and is near its estimate", async () => {
  const model = (await modelsOf(local)).at(-1);
  const { params, run } = model;
  const request = { ...REQUEST, model: "sample", bbox: [43, -12, 70, 20], params, run, days: 3 };
  const bytes = await bytesOf(ask(request));
  const summary = await summaryOf(bytes);
  expect(summary).toMatchObject({ isSample: true, bbox: [43, -12, 59, 5], layers: model.layers });
  expect(summary.validTimesMs).toHaveLength(13);
  const estimate = plannedBytes(planCut(request as any, model));
  expect(bytes.length / estimate).toBeGreaterThan(0.7);
  expect(bytes.length / estimate).toBeLessThan(1.1);
});

describeEccodes("ecCodes", () => {
  test("finds the source's values, its gaps, and the mean rain of each step", async () => {
    const file = path.join(folder, ".download");
    writeFileSync(file, await bytesOf(ask()));
    const keys = "discipline,parameterNumber,startStep,endStep";
    const text = execFileSync("grib_get_data", ["-m", "NaN", "-p", keys, file]).toString();
    const rows = text.match(/^ *-?\d.*/gm).map((line) => line.trim().split(/\s+/).map(Number));
    expect(rows).toHaveLength(64 * (3 * 3 + 2));
    for (const [lat, anyLon, value, discipline, number, start, end] of rows) {
      const lon = (anyLon + 360) % 360;
      const near = (right, most) => expect(Math.abs(value - right)).toBeLessThan(most * 1.01);
      expect(Math.abs(lon - 180.5)).toBeLessThan(4);
      expect(end - start).toBe(number === 7 ? 6 : 0);
      if (discipline === 10 && isLand(lat, lon)) expect(value).toBeNaN();
      else if (discipline === 10) near(2 + lat / 50, 1 / 64);
      else if (number === 7) near(end === 6 ? 2 / 3600 : 0, 2 ** -18);
      else near(number === 2 ? eastMps(lat, lon, end) : northMps(lat), 1 / 32);
    }
  });
});

test("a cut download resumes on another server after a newer run has come", async () => {
  await storeWorld(store, "resumed");
  const first = await ask({ model: "resumed" });
  const whole = await bytesOf(first);
  const sha256 = createHash("sha256").update(whole).digest("hex");
  expect(first.headers.get("X-Forecast-Sha256")).toBe(sha256);
  await storeWorld(store, "resumed", RUN_MS + 6 * HOUR_MS, [0, 3]);

  const again = { model: "resumed", run: first.headers.get("X-Forecast-Run") };
  const range = { Range: "bytes=700-", "If-Range": `"${sha256}"` };
  const rest = await ask(again, range, production);
  expect(rest.status).toBe(206);
  expect(rest.headers.get("Content-Range")).toBe(`bytes 700-${whole.length - 1}/${whole.length}`);
  expect(await bytesOf(rest)).toEqual(whole.subarray(700));
  expect((await ask({ model: "resumed" }, range)).status).toBe(200);
  expect((await ask(again, { Range: `bytes=${whole.length}-` })).status).toBe(416);
});

test.each([
  [{ bbox: [5, 0, 1, 4] }, 400, "bbox"],
  [{ bbox: [1, 4, 5, 4] }, 400, "bbox"],
  [{ bbox: [1, 0, 95, 4] }, 400, "bbox.2"],
  [{ model: "sample" }, 400, "bbox"],
  [{ model: "long", bbox: [-90, -180, 90, 180], step: 3 }, 413, "bbox"],
  [{ model: "icon" }, 404, "model"],
  [{ model: "a/b" }, 400, "model"],
  [{ resolution: 1e-9 }, 400, "resolution"],
  [{ step: 5 }, 400, "step"],
  [{ days: 2 }, 400, "days"],
  [{ params: [] }, 400, "params"],
  [{ params: ["current"] }, 400, "params"],
  [{ run: "yesterday" }, 400, "run"],
  [{ run: "2026-05-01T00:00:00Z" }, 410, "run"],
])("%j gets %d and names %s", async (change, status, field) => {
  const reply = await ask(change);
  expect([reply.status, (await reply.json()).field]).toEqual([status, field]);
});
