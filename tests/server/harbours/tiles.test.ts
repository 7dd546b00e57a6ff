import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { loadCharts } from "@/cli/charts";
import { nodeGraphics } from "@/map/nodeGraphics";
import { storagePath } from "@/platform/nodeStorage";
import { tileCharts } from "@/server/harbours/sources/tiles";
import { readHarbourList } from "@/server/harbours/sources/tilesList";
import { corpusPath, describeCorpus } from "@tests/support/corpus";
import { harbourSource, IMPATIENT } from "@tests/support/harbourSource";
import {
  capabilities,
  PROTOCOLS,
  tileAnswers,
  tilesIn,
  writeList,
} from "@tests/support/tileService";

jest.setTimeout(60_000);
const SECRET = "hush1234";
// Two columns by four rows at zoom 8, on both sides of the equator.
const EQUATOR = {
  id: "equator",
  name: "Equator",
  bounds: { south: -2, west: 0.5, north: 2, east: 2 },
  minZoom: 8,
  maxZoom: 8,
};
let service, tiles, png, logged;

beforeAll(async () => {
  const graphics = await nodeGraphics();
  const image = graphics.rasterise(256, 256, (canvas) => canvas.drawPaint(graphics.fill("#0af")));
  png = Buffer.from(image.encodeToBytes());
});
beforeEach(async () => {
  [tiles, logged] = [new Map([["8/128/127", png]]), []];
  service = await harbourSource(tileAnswers(tiles));
});
afterEach(() => service.close());

function open(list = {}, { address = PROTOCOLS[0][1], ...settings } = {}) {
  const listFile = writeList({ harbours: [EQUATOR], ...list });
  const url = `http://user:${SECRET}@${service.host}${address}?key=${SECRET}`;
  const log = { info: (line) => logged.push(line), warn: (line) => logged.push(line) };
  const charts = tileCharts(
    { ...IMPATIENT, url, listFile, requestsPerSecond: 1000, ...settings },
    { log, stateDir: "" },
  );
  async function pack(id = "equator") {
    const to = path.join(mkdtempSync(storagePath("pack-")), "pack.mbtiles");
    await charts.deliver(id, { to, signal: new AbortController().signal });
    return to;
  }
  return { charts, pack, listFile };
}

describeCorpus("corpus tiles", () => {
  const harbours = [
    ["derived_portsmouth_sparse", 12, [43.0687519, -70.7511248, 43.0869509, -70.697612]],
    ["derived_antimeridian", 14, [20.7372655, 179.9930249, 20.7460825, -179.9932593]],
  ];
  test.each(PROTOCOLS)("come back in their places through %s", async (_, address, protocol) => {
    for (const [id, minZoom, [south, west, north, east]] of harbours) {
      const original = corpusPath(`mbtiles/${id}.mbtiles`);
      for (const [key, bytes] of tilesIn(original)) tiles.set(key, bytes);
      const harbour = { id, name: id, minZoom, bounds: { south, west, north, east } };
      const { charts, pack } = open({ service: protocol, harbours: [harbour] }, { address });
      const file = await pack(id);

      const asText = (of) => new Map([...tilesIn(of)].map(([key, b]) => [key, b.toString("hex")]));
      expect(asText(file)).toEqual(asText(original));
      const [made, wanted] = [await loadCharts([file]), await loadCharts([original])];
      const { bbox, scale, tiles: layout } = wanted.charts[0];
      expect(made.charts).toMatchObject([{ bbox, scale, tiles: layout, warnings: [] }]);
      expect((await charts.describe(id)).scale / scale).toBeCloseTo(1, 3);
      expect(readFileSync(file).includes(SECRET)).toBe(false);
      expect(JSON.stringify([await charts.list(), logged])).not.toContain(SECRET);
    }
    for (const { path, headers } of service.requests) {
      expect(path).toContain(`key=${SECRET}`);
      expect(headers.authorization).toBe(`Basic ${btoa(`user:${SECRET}`)}`);
    }
  });
});

test("gaps at the equator do not turn the chart upside down", async () => {
  tiles.clear();
  for (const y of [126, 127, 128, 129, 130]) tiles.set(`8/128/${y}`, png);
  const bounds = { south: -3.3, west: 0.5, north: 4.9, east: 1 };
  const file = await open({ harbours: [{ ...EQUATOR, bounds }] }).pack();
  const [chart] = (await loadCharts([file])).charts;
  expect(chart.tiles.rowOrder).toBe("tms");
  expect(chart.bbox[2]).toBeCloseTo(2.8114, 3);
});

const exception = (code) =>
  `<ServiceExceptionReport><ServiceException code="${code}">key=${SECRET}</ServiceException>`;

test.each([
  [
    "an exception",
    { body: exception("LayerNotDefined") },
    /exception \(LayerNotDefined\) in place/,
  ],
  ["an exception that quotes the key", { body: exception(SECRET) }, /exception in place of tile 8/],
  ["a page", "html", /a web page in place of tile 8\/128\/126/],
  ["JSON", { body: "{}" }, /other than PNG/],
  ["half a picture", { body: Buffer.from("\x89PNG\r\n", "latin1") }, /part of a picture/],
  ["a refusal", { status: 403 }, /HTTP 403/],
])("%s fails that harbour", async (_, fault, message) => {
  const { pack } = open();
  service.fail(fault);
  const error = await pack().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toMatch(message);
  expect(error.stack).not.toContain(SECRET);
  expect(tilesIn(await pack()).size).toBe(1);
});

test("a missing tile is a gap, and a harbour of gaps is an error", async () => {
  service.fail({ status: 204 });
  service.fail({ body: '<ows:Exception exceptionCode="TileOutOfRange"/>' });
  expect([...tilesIn(await open().pack()).keys()]).toEqual(["8/128/127"]);
  tiles.clear();
  await expect(open().pack()).rejects.toThrow("no tiles for Equator");
});

test("a harbour over the limit makes no request", async () => {
  await expect(open({}, { mostTiles: 7 }).pack()).rejects.toThrow(/takes 8 tiles.*limit is 7/);
  expect(service.requests).toEqual([]);
});

test("harbours share one request rate, retries included", async () => {
  const { pack } = open({}, { requestsPerSecond: 50 });
  service.fail("busy");
  const start = Date.now();
  await Promise.all([pack(), pack()]);
  expect(service.requests).toHaveLength(17);
  expect(Date.now() - start).toBeGreaterThanOrEqual(16 * 19);
});

test("a WMTS grid with another origin is refused", async () => {
  service.fail({ body: capabilities({ corner: "-20000000 30241100" }) });
  const { pack } = open({ service: PROTOCOLS[2][2] }, { address: "/wmts" });
  await expect(pack()).rejects.toThrow("not on the Web Mercator tile grid");
});

test("the list is followed as it changes, and a broken edit keeps the last", async () => {
  const { charts, listFile } = open();
  const first = await charts.list();
  writeFileSync(listFile, "{");
  expect([await charts.list(), await charts.list()].every((each) => each === first)).toBe(true);
  expect(logged).toEqual([expect.stringMatching(/not JSON/)]);
  writeList({ harbours: [{ ...EQUATOR, editionDate: "2025-01-01" }] }, listFile);
  expect((await charts.describe("equator")).editionDate).toBe("2025-01-01");
});

test.each([
  [[{ ...EQUATOR, maxzoom: 9 }], /harbours\[0\].*maxzoom/],
  [[{ ...EQUATOR, minZoom: 9 }], /minZoom must not be above/],
  [[{ ...EQUATOR, bounds: { ...EQUATOR.bounds, west: 3 } }], /east must lie east/],
  [[EQUATOR, EQUATOR], /harbours\[1\].id: equator is used twice/],
])("a wrong list names its fault", (harbours, message) => {
  expect(() => readHarbourList(readFileSync(writeList({ harbours })))).toThrow(message);
});

test("a list with any one value changed is read or refused clearly", () => {
  const good = JSON.parse(readFileSync(writeList({ harbours: [EQUATOR] }), "utf8"));
  const keys = fc.constantFrom(...Object.keys(EQUATOR), ...Object.keys(good), "south", "east");
  const property = fc.property(keys, fc.jsonValue(), (key, value) => {
    const text = JSON.stringify(good, (name, old) => (name === key ? value : old));
    try {
      return readHarbourList(Buffer.from(text)).harbours.length === 1;
    } catch (error) {
      return error instanceof InputError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
