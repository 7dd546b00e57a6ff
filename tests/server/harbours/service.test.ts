import { mkdtempSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { gunzipSync } from "node:zlib";

import { zipSync } from "fflate";

import { unpackCatalogue } from "@/api/harbours";
import { InputError } from "@/bytes/errors";
import { readSettings } from "@/server/core/settings";
import { harboursModule } from "@/server/harbours/module";
import { QUICK_LISTINGS } from "@/server/harbours/offers";
import { sampleCell } from "@/server/harbours/sources/sampleChart";
import { tokenFor } from "@tests/support/account";
import { testBackend } from "@tests/support/backend";
import { bytesOf, harbourService } from "@tests/support/harbourService";

jest.setTimeout(90_000);
const CELL = Buffer.from(sampleCell());
const ZIPPED = Buffer.from(zipSync({ "SAMPLE01.000": CELL }));
const BLANK = { country: null, bbox: null, scale: null, sizeBytes: null, format: null };
const listing = (id, editionDate = "2026-01-01") => ({
  ...{ ...BLANK, attribution: "Us", licence: null },
  ...{ id, name: `Port ${id}`, editionDate },
});
let folder, source, services;

const sending =
  (bytes, more = {}) =>
  async ({ to }) => {
    await sleep(20);
    writeFileSync(to, bytes);
    return { fileName: "SAMPLE01.000", ...more };
  };
const failing = (error) => () => Promise.reject(error);
const open = (times = {}) => services[services.push(harbourService(source, folder, times)) - 1];
const file = (service, id = "a") => service.request(`/charts/${id}/file`);
const filesKept = () =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((name) => statSync(name).isFile());

beforeEach(() => {
  folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-harbours-"));
  services = [];
  source = {
    listings: [listing("a"), listing("b")],
    answer: sending(CELL),
    list: async () => source.listings,
    describe: async (id) => (await source.list()).find((each) => each.id === id),
    deliver: jest.fn((id, order) => (id === "a" ? source.answer : sending(CELL))(order)),
  };
});
afterEach(async () => {
  for (const service of services) await service.close();
  rmSync(folder, { recursive: true });
});

test("many callers of two servers on one cache cause one fetch", async () => {
  const servers = [open(), open()];
  const replies = await Promise.all([0, 1, 0, 1, 0, 1].map((at) => file(servers[at])));
  for (const reply of replies) expect((await bytesOf(reply)).equals(CELL)).toBe(true);
  await bytesOf(await file(open()));
  expect(source.deliver).toHaveBeenCalledTimes(1);
});

test("a long list that has changed is searched as it was, until the new one is ready", async () => {
  const service = open();
  const total = async () => (await (await service.request("/search", { body: {} })).json()).total;
  source.listings = Array.from({ length: QUICK_LISTINGS + 1 }, (_, at) => listing(`${at}`));
  expect(await total()).toBe(QUICK_LISTINGS + 1);
  source.listings = [...source.listings, listing("new")];
  expect(await total()).toBe(QUICK_LISTINGS + 1);
  const { rows } = await (await service.request("/catalogue")).json();
  expect([rows.length, await total()]).toEqual([QUICK_LISTINGS + 2, QUICK_LISTINGS + 2]);
});

test("an old copy is revalidated, and replaced if the source has another", async () => {
  source.answer = sending(CELL, { validator: "one" });
  await file(open());
  source.answer = async ({ validator }) => validator === "one" && "unchanged";
  expect((await bytesOf(await file(open({ recheckMs: 0 })))).equals(CELL)).toBe(true);
  expect(source.deliver).toHaveBeenCalledTimes(2);
  source.answer = sending(ZIPPED, { validator: "two" });
  expect((await bytesOf(await file(open({ recheckMs: 0 })))).equals(ZIPPED)).toBe(true);
  expect(filesKept()).toHaveLength(2);
});

test("while the source is down, the cached edition is served under its own date", async () => {
  const service = open();
  await file(service);
  source.listings = [listing("a", "2026-06-01")];
  await service.request("/catalogue");
  source.answer = failing(new InputError("Down."));
  for (let calls = 0; calls < 2; calls++) {
    expect((await file(service)).headers.get("X-Harbour-Edition")).toBe("2026-01-01");
  }
  expect(source.deliver).toHaveBeenCalledTimes(2);
  source.list = failing(new InputError("Down."));
  expect((await bytesOf(await file(open()))).equals(CELL)).toBe(true);
  expect((await (await service.request("/search", { body: {} })).json()).total).toBe(1);
});

test("a bad new edition is refused, and the old copy is kept", async () => {
  await file(open());
  source.listings = [listing("a", "2026-06-01")];
  source.answer = sending("<html>Sign in</html>");
  expect((await file(open())).status).toBe(502);
  expect(filesKept()).toHaveLength(2);
});

test.each([
  ["an HTML page", sending("<!DOCTYPE html><html>Sign in</html>"), 502, /HTML web page/],
  ["a RAR archive", sending("Rar!\x1a\x07\x01\x00"), 502, /zip, gzip and bzip2 archives only/],
  ["half a zip", sending(ZIPPED.subarray(0, ZIPPED.length >> 1)), 502, /cut off/],
  ["an empty file", sending(""), 502, /cannot be used/],
  ["a wrong checksum", sending(CELL, { sha256: "0".repeat(64) }), 502, /checksum/],
  ["a full disk", failing(new Error("ENOSPC: no space left on device")), 507, /disk is full/],
  ["a hang", () => new Promise(() => {}), 504, /took too long/],
  ["an error with a key", failing(new Error("key=hush")), 502, /^The chart source failed\. [^=]*$/],
])("%s fails that chart alone, and leaves nothing", async (_, answer, status, words) => {
  const service = open({ deadlineMs: 700 });
  source.answer = answer;
  const reply = await file(service);
  expect([reply.status, (await reply.json()).error]).toEqual([
    status,
    expect.stringMatching(words),
  ]);
  expect(filesKept()).toEqual([]);
  expect((await file(service, "b")).status).toBe(200);
  source.answer = sending(CELL);
  expect((await file(service)).status).toBe(200);
});

test("a caller who is told to ask again hears how the fetch ended", async () => {
  const service = open({ patienceMs: 50 });
  let fail;
  const ending = new Promise((_, reject) => (fail = reject));
  source.answer = () => ending;
  expect((await file(service)).status).toBe(503);
  while (source.deliver.mock.calls.length === 0) await sleep(10);
  fail(new InputError("It broke."));
  await sleep(200);
  expect(await (await file(service)).json()).toEqual({ error: "It broke." });
  expect(source.deliver).toHaveBeenCalledTimes(1);
});

test("a full cache drops the chart used longest ago, and a damaged copy is fetched again", async () => {
  const service = open({ mostBytes: CELL.length * 1.5 });
  await file(service);
  utimesSync(path.dirname(filesKept()[0]), 0, 0);
  await file(service, "b");
  // The cache is trimmed behind the reply.
  await service.close();
  expect(filesKept()).toHaveLength(2);
  writeFileSync(
    filesKept().find((name) => name.endsWith(".chart")),
    "short",
  );
  expect((await bytesOf(await file(open(), "b"))).equals(CELL)).toBe(true);
});

test("the catalogue leaves out a broken entry, and is not sent twice", async () => {
  const sound = source.listings;
  source.listings = [...sound, { ...listing("c"), bbox: [95, 0, 96, 1] }];
  const service = open();
  const packed = await (await service.request("/catalogue")).json();
  expect(unpackCatalogue(packed)).toEqual(sound);
  const zipped = await service.request("/catalogue", { headers: { "Accept-Encoding": "gzip" } });
  expect(JSON.parse(String(gunzipSync(await bytesOf(zipped))))).toEqual(packed);
  const again = async () => (await service.request(`/catalogue?known=${packed.revision}`)).json();
  expect((await again()).rows).toBeNull();
  source.listings = [listing("a")];
  expect((await again()).rows).toHaveLength(1);
});

test("a preview is drawn once and kept", async () => {
  const png = await bytesOf(await open().request("/charts/a/preview"));
  expect([png.toString("latin1", 1, 4), png.readUInt32BE(16)]).toEqual(["PNG", 480]);
  writeFileSync(
    filesKept().find((name) => name.endsWith(".png")),
    "kept",
  );
  expect(String(await bytesOf(await open().request("/charts/a/preview")))).toBe("kept");
});

test("two sources at once, or half of one, stop the server from starting", () => {
  const start = (env) => () => readSettings([harboursModule], "local", env);
  const url = "http://127.0.0.1/{z}/{x}/{y}.png";
  expect(start({ FAIRLEAD_HARBOUR_DIR: folder, FAIRLEAD_HARBOUR_CATALOGUE_URL: url })).toThrow(
    /only one of/,
  );
  expect(start({ FAIRLEAD_HARBOUR_TILES_URL: url })).toThrow(/FAIRLEAD_HARBOUR_TILES_LIST/);
});

test("with nothing set the server offers the sample, to the full tier only", async () => {
  const backend = await testBackend();
  try {
    const free = await tokenFor(backend, "free@fairlead.test");
    const token = await tokenFor(backend, "full@fairlead.test", { full: true });
    const found = await backend.request("/harbours/search", { token, body: { name: "sample" } });
    const chart = `/charts/${(await found.json()).entries[0].id}`;
    for (const route of ["/catalogue", "/search", chart, `${chart}/preview`, `${chart}/file`]) {
      const body = route === "/search" ? {} : undefined;
      const statuses = [];
      for (const each of [undefined, free, token]) {
        const reply = await backend.request(`/harbours${route}`, { token: each, body });
        await reply.arrayBuffer();
        statuses.push(reply.status);
      }
      expect([route, ...statuses]).toEqual([route, 401, 403, 200]);
    }
    expect((await backend.request("/openapi.json")).status).toBe(200);
  } finally {
    await backend.close();
  }
});
