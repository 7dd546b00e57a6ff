import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { gunzipSync } from "node:zlib";

import { isNoNewerRun } from "@/api/corridors";
import { ApiError } from "@/api/errors";
import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { accountsModule } from "@/server/accounts/module";
import { forecastsModule } from "@/server/forecasts/module";
import { HOUR_MS, KNOTS_PER_MPS } from "@/units/measures";
import { Forecast } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { summariseGrib } from "@/weather/grib/summary";
import { tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { eastMps, northMps, RUN_MS, storeWorld, worldStep } from "@tests/support/forecasts";

const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-corridors-"));
const store = path.join(folder, "store");
const corridor = {
  via: [
    { lat: -10, lon: 165 },
    { lat: 10, lon: -165 },
  ],
  halfWidthNm: 150,
};
const ORDER = { corridor, models: ["gfs"], resolution: 1, step: 3, params: ["wind"] };
const AREA = { bbox: [0, 0, 5, 5], model: "gfs", resolution: 1, step: 3, params: ["wind"] };
const [FILE, QUOTE] = ["/grib/corridor", "/grib/corridor/quote"];
let backend, full, free;

beforeAll(async () => {
  await storeWorld(store, "gfs");
  backend = await testBackend({
    modules: [accountsModule, forecastsModule],
    env: { FAIRLEAD_FORECAST_STORE: store, FAIRLEAD_RATE_FACTOR: "10" },
  });
  full = await tokenFor(backend, "full@example.org", { full: true });
  free = await tokenFor(backend, "free@example.org");
}, 90_000);

afterAll(async () => {
  await backend?.close();
  rmSync(folder, { recursive: true });
});

const ask = (change = {}, route = FILE, more = {}) =>
  backend.request(route, { token: full, body: { ...ORDER, ...change }, ...more });
const askArea = (change, token?, headers?) =>
  backend.request("/grib/request", { token, headers, body: { ...AREA, ...change } });
const quote = async (change?) => (await ask(change, QUOTE)).json();
const bytesOf = async (reply) => Buffer.from(await (await reply).arrayBuffer());
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const iso = (hours) => new Date(RUN_MS + hours * HOUR_MS).toISOString();
const refusalOf = async (asking) => {
  const reply = await asking;
  return [reply.status, (await reply.json()).field];
};

test.each([FILE, QUOTE])("%s is for the full tier", async (route) => {
  expect((await ask({}, route, { token: undefined })).status).toBe(401);
  expect((await ask({}, route, { token: free })).status).toBe(403);
});

test("a quote gives the file's exact size and checksum, as its headers do", async () => {
  const quoted = await quote();
  const reply = await ask({ run: quoted.run });
  const bytes = await bytesOf(reply);
  expect(quoted).toEqual({
    bytes: bytes.length,
    sha256: sha256(bytes),
    run: iso(0),
    boxBytes: expect.any(Number),
    chosen: expect.objectContaining({ resolution: 1, stepHours: 3, models: ["gfs"] }),
  });
  expect(quoted.boxBytes).toBeGreaterThan(2 * quoted.bytes);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    "content-type": "application/gzip",
    "x-forecast-length": String(bytes.length),
    "x-forecast-sha256": quoted.sha256,
    "x-forecast-run": quoted.run,
    etag: `"${quoted.sha256}"`,
  });
});

test("finer than the model is cut as the model, and the quote says so", async () => {
  expect(await quote({ resolution: 0.25, step: 1 })).toEqual(await quote());
});

test("a budget is kept, and the quote says what it chose", async () => {
  const finest = await quote();
  const maxBytes = Math.floor(finest.bytes * 0.7);
  const fitted = await quote({ maxBytes });
  expect(fitted.bytes).toBeLessThanOrEqual(maxBytes);
  expect(fitted.chosen).not.toEqual(finest.chosen);
  expect(await bytesOf(ask({ maxBytes }))).toHaveLength(fitted.bytes);
});

test("a dropped call resumes on the same bytes after both chained models have newer runs", async () => {
  await storeWorld(store, "near", RUN_MS, [0, 3]);
  await storeWorld(store, "far", RUN_MS - 6 * HOUR_MS, [0, 6, 12, 18]);
  const chain = { models: ["near", "far"], step: 6 };
  const first = await ask(chain);
  const [whole, run] = [await bytesOf(first), first.headers.get("X-Forecast-Run")];
  expect(run).toBe(`${iso(0)},${iso(-6)}`);

  await storeWorld(store, "far", RUN_MS, [0, 6, 12, 18]);
  expect((await quote({ ...chain, newerThan: run })).run).toBe(`${iso(0)},${iso(0)}`);
  await storeWorld(store, "near", RUN_MS + 6 * HOUR_MS, [0, 3]);

  // Another server has not kept the file, and must cut the same bytes again.
  const other = await testBackend({
    modules: [accountsModule, forecastsModule],
    env: { FAIRLEAD_FORECAST_STORE: store },
  });
  try {
    const rest = await other.request(FILE, {
      token: await tokenFor(other, "full@example.org", { full: true }),
      body: { ...ORDER, ...chain, run, bySatellite: true },
      headers: { Range: "bytes=100-", "If-Range": first.headers.get("ETag") },
    });
    expect(rest.status).toBe(206);
    expect(await bytesOf(rest)).toEqual(whole.subarray(100));
  } finally {
    await other.close();
  }
  const headers = { Range: "bytes=100-", "If-Range": first.headers.get("ETag") };
  const latest = await ask(chain, FILE, { headers });
  expect([latest.status, latest.headers.get("X-Forecast-Run")]).toEqual([
    200,
    `${iso(6)},${iso(0)}`,
  ]);
}, 90_000);

test.each([FILE, QUOTE])("%s says in a few bytes that no run is newer", async (route) => {
  const reply = await ask({ newerThan: iso(0) }, route);
  const body = await bytesOf(reply);
  expect(body.length).toBeLessThan(100);
  const { error, field } = JSON.parse(body.toString());
  expect(isNoNewerRun(new ApiError("refused", error, reply.status, field))).toBe(true);
  expect((await ask({ newerThan: iso(-6) }, route)).status).toBe(200);
});

test("an area by satellite needs the full tier, and has the same bytes", async () => {
  const bySatellite = true;
  expect((await askArea({ bySatellite })).status).toBe(401);
  expect((await askArea({ bySatellite }, free)).status).toBe(403);
  const small = await askArea({ bySatellite }, full);
  expect(small.status).toBe(200);
  expect(await bytesOf(small)).toEqual(await bytesOf(askArea({})));
});

test("an area of over 50,000 bytes does not go by satellite, even in ranges", async () => {
  const bbox = [-40, 0, 40, 80];
  expect((await bytesOf(askArea({ bbox }))).length).toBeGreaterThan(50_000);
  const asking = askArea({ bbox, bySatellite: true }, full, { Range: "bytes=0-99" });
  expect(await refusalOf(asking)).toEqual([413, "bySatellite"]);
});

test("a corridor of over 50,000 bytes goes by satellite only with a budget", async () => {
  const via = [
    { lat: 48, lon: -5 },
    { lat: 44, lon: -20 },
  ];
  const large = {
    corridor: { via, halfWidthNm: 300 },
    models: ["sample"],
    resolution: undefined,
    step: undefined,
    params: ["wind", "gust", "pressure", "waves"],
  };
  expect((await quote(large)).bytes).toBeGreaterThan(50_000);
  for (const route of [FILE, QUOTE]) {
    expect(await refusalOf(ask({ ...large, bySatellite: true }, route))).toEqual([
      413,
      "bySatellite",
    ]);
  }
  const fitted = await ask({ ...large, bySatellite: true, maxBytes: 50_000 });
  expect(fitted.status).toBe(200);
  const bytes = await bytesOf(fitted);
  expect(bytes.length).toBeLessThanOrEqual(50_000);
  const index = await runJob(indexGrib(memorySource(gunzipSync(bytes))));
  expect(await summariseGrib(index)).toMatchObject({ isSample: true, isGreatCircle: true });
}, 90_000);

const within = (change) => ({ corridor: { ...corridor, ...change } });
const [start] = corridor.via;

test.each([
  [400, "corridor.via", within({ via: [start] })],
  [400, "corridor.via.1.lat", within({ via: [start, { lat: 91, lon: 0 }] })],
  [400, "corridor", within({ via: [start, { lat: 10, lon: -15 }] })],
  [400, "corridor.halfWidthNm", within({ halfWidthNm: 0 })],
  [400, "corridor.speedRangeKn", within({ departureMs: RUN_MS, speedRangeKn: [9, 3] })],
  [400, "models", { models: ["gfs", "gfs"] }],
  [400, "models.0", { models: ["../gfs"] }],
  [404, "models", { models: ["gfs", "absent"] }],
  [400, "resolution", { resolution: 7 }],
  [400, "step", { step: 100 }],
  [400, "days", { days: 9 }],
  [400, "params", { params: ["wind", "cape"] }],
  [400, "maxBytes", { maxBytes: 10 }],
  [400, "run", { run: `${iso(0)},${iso(0)}` }],
  [410, "run", { run: iso(-48) }],
  [400, "newerThan", { newerThan: "yesterday" }],
])("a bad request gives %d and names %s", async (status, field, change) => {
  expect(await refusalOf(ask(change))).toEqual([status, field]);
});

test("a model ingested as great-circle only is listed so, and comes only as a corridor", async () => {
  const incoming = path.join(folder, "incoming");
  mkdirSync(incoming);
  for (const hours of [0, 3]) {
    writeFileSync(path.join(incoming, `${hours}.grb2`), worldStep(RUN_MS, hours));
  }
  await promisify(execFile)(process.execPath, [
    ...["--import=tsx", "src/cli/main.ts", "forecast", "ingest", "licensed"],
    ...[`--from=${incoming}`, `--store=${store}`, "--name=Licensed", "--great-circle-only"],
  ]);
  const { models } = await (await backend.request("/grib/models")).json();
  expect(models.filter((model) => model.isGreatCircle)).toMatchObject([
    { id: "licensed", name: "Licensed" },
  ]);
  for (const token of [undefined, full]) {
    expect(await refusalOf(askArea({ model: "licensed" }, token))).toEqual([403, "model"]);
  }

  const bytes = gunzipSync(await bytesOf(ask({ models: ["licensed"] })));
  const index = await runJob(indexGrib(memorySource(bytes)));
  expect(await summariseGrib(index)).toMatchObject({ isGreatCircle: true, runTimeMs: RUN_MS });
  const timeMs = RUN_MS + 3 * HOUR_MS;
  const forecast = new Forecast([{ id: "cut", name: "cut", index }]);
  const sampler = await runJob(forecast.sampler("wind", timeMs, timeMs));
  const wind = new Float64Array(2);
  expect(sampler.read(1, -179, timeMs, wind)).toBe(true);
  expect(Math.abs(wind[0] / KNOTS_PER_MPS - eastMps(1, 181, 3))).toBeLessThan(0.251);
  expect(Math.abs(wind[1] / KNOTS_PER_MPS - northMps(1))).toBeLessThan(0.251);
  expect(sampler.read(9, 167, timeMs, wind)).toBe(false);
}, 90_000);
