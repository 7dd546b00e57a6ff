import { createHash } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import fc from "fast-check";

import { mbtilesFormat } from "@/charts/mbtiles/format";
import { readTile } from "@/charts/mbtiles/tileFile";
import { chartsAt, rankCharts } from "@/charts/quilt/order";
import { overlaysAt } from "@/charts/quilt/overlays";
import { chartStyle } from "@/charts/style";
import { followsSafetyDepth } from "@/charts/summary";
import { chartInfo } from "@/cli/chartInfo";
import { loadCharts } from "@/cli/charts";
import { nodeGraphics } from "@/map/nodeGraphics";
import { pick } from "@/cli/pick";
import { runJob } from "@/jobs/runner";
import { diskSource } from "@/platform/nodeStorage";
import { queryFile } from "@/platform/sqlFile";
import { corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";
import { printed } from "@tests/support/printed";
import { TILES_TABLE, writeMbtiles } from "@tests/support/mbtiles";

jest.setTimeout(60_000);
const OVERLAYS = ["noaa_carolinas", "some-empty-tiles", "uncompressed_mvt"].map(
  (name) => `${name}.mbtiles`,
);
const chartOf = async (file) => (await loadCharts([file])).charts[0];

async function png(colour) {
  const graphics = await nodeGraphics();
  return graphics
    .rasterise(256, 256, (canvas) => canvas.drawPaint(graphics.fill(colour)))
    .encodeToBytes();
}

/** The middle pixel of one of the map's tiles. */
async function painted(file, tile, theme = "day", pixels = 256) {
  const [{ charts, openFile }, graphics] = [await loadCharts([file]), await nodeGraphics()];
  const chart = await runJob(mbtilesFormat.open(charts[0], openFile));
  const surface = graphics.skia.Surface.Make(pixels, pixels);
  const canvas = surface.getCanvas();
  canvas.clear(graphics.skia.Color("#00000000"));
  canvas.scale(pixels / 256, pixels / 256);
  await runJob(
    chart.paint(canvas, { ...tile, pixels }, { style: chartStyle(theme), scale: 1 }, graphics),
  );
  const one = { width: 1, height: 1, colorType: 4, alphaType: 3 };
  return [...surface.makeImageSnapshot().readPixels(pixels / 2, pixels / 2, one)];
}

describeCorpus("the MBTiles corpus", () => {
  test.each(Object.entries(corpusJson("mbtiles/expected.json")))("%s", async (name, expected) => {
    const file = corpusPath(`mbtiles/${name}`);
    const { charts } = await printed(() => chartInfo(file, { json: true }));
    expect(charts).toHaveLength(1);
    if (!expected.tileCount) return expect(charts[0].error).toMatch(/has no tiles/);
    const { tileCount, rowOrder, tilesPerZoom, tileBbox, probes } = expected;
    const zooms = Object.keys(tilesPerZoom).map(Number);
    expect(charts[0]).toMatchObject({ status: "ready", tileCount, rowOrder, zooms, warnings: [] });
    expect(charts[0].bbox).toEqual([1, 0, 3, 2].map((i) => expect.closeTo(tileBbox[i], 6)));
    for (const { z: zoom, x, y, sha256, centreRGBA, size } of probes) {
      const bytes = await runJob(readTile(diskSource(file), rowOrder, { zoom, x, y }));
      expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256);
      if (!centreRGBA) continue;
      const rgba = await painted(file, { zoom, x, y }, "day", size);
      for (const i of centreRGBA[3] ? [0, 1, 2, 3] : [3]) {
        expect(Math.abs(rgba[i] - centreRGBA[i])).toBeLessThan(6);
      }
    }
    const { centreLat: lat, centreLon: lon } = probes.at(-1);
    const answer = await printed(() => pick(file, { at: { lat, lon }, radius: 25, json: true }));
    // An overlay answers only where it has a feature.
    expect(answer.chart).toBe(OVERLAYS.includes(name) ? null : charts[0].name);
    const chart = await chartOf(file);
    expect(chart.isOverlay).toBe(OVERLAYS.includes(name));
    expect(followsSafetyDepth(chart)).toBe(name === "enc_tacoma_vector.mbtiles");
  });
});

test.each([
  ["from the north, unsaid", 5, {}],
  ["from the north, as said", 5, { scheme: "xyz" }],
  ["from the south, though said otherwise", 10, { scheme: "xyz" }],
])("flipped tile rows: %s", async (_, row, said) => {
  const tiles = [[4, 8, row, await png("#FF0000")]];
  const file = writeMbtiles({ tiles, metadata: { bounds: "1,42,20,55", ...said } });
  expect(await painted(file, { zoom: 4, x: 8, y: 5 })).toEqual([255, 0, 0, 255]);
});

test.each([
  [{ crs: "EPSG:3395" }, expect.stringMatching(/in EPSG:3395/)],
  [{ profile: "geodetic" }, expect.stringMatching(/in degrees/)],
  [{ crs: "EPSG:3785", profile: "mercator" }, null],
])("only Web Mercator tiles are drawn: %j", async (metadata, error) => {
  const file = writeMbtiles({ tiles: [[4, 8, 5, await png("#FF0000")]], metadata });
  expect((await chartOf(file)).error).toEqual(error);
});

test("no name or bounds, in WAL mode", async () => {
  const schema = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; ${TILES_TABLE} DROP TABLE metadata`;
  const chart = await chartOf(writeMbtiles({ schema, tiles: [[2, 2, 2, await png("#FF0000")]] }));
  expect(chart).toMatchObject({ name: "made", error: null, isOverlay: false });
  expect(chart.bbox).toEqual([0, 0, 66.51326, 90].map((each) => expect.closeTo(each, 4)));
});

test.each(["TEXT", "VARCHAR(8)", ""])(
  "addresses kept as text in columns typed '%s'",
  async (type) => {
    const schema = TILES_TABLE.replaceAll("INTEGER", type);
    const red = await png("#FF0000");
    const file = writeMbtiles({ schema, tiles: ["9", "10"].map((at) => ["5", at, at, red]) });
    const clean = writeMbtiles({ tiles: [9, 10].map((at) => [5, at, at, red]) });
    expect(await chartOf(file)).toMatchObject({ error: null, bbox: (await chartOf(clean)).bbox });
    for (const tile of [
      { zoom: 5, x: 10, y: 21 },
      { zoom: 4, x: 5, y: 10 },
    ]) {
      expect(await painted(file, tile)).toEqual(await painted(clean, tile));
    }
    expect(await runJob(readTile(diskSource(file), "xyz", { zoom: 5, x: 9, y: 9 }))).toEqual(red);
  },
);

test("fills gaps from parents, zooms past both ends, and dims at night", async () => {
  const tiles = [
    [4, 0, 15, await png("#FF0000")],
    [6, 0, 63, await png("#0000FF")],
  ];
  const file = writeMbtiles({ tiles });
  expect(await painted(file, { zoom: 5, x: 0, y: 0 })).toEqual([255, 0, 0, 255]);
  expect(await painted(file, { zoom: 6, x: 1, y: 1 })).toEqual([255, 0, 0, 255]);
  expect(await painted(file, { zoom: 20, x: 900, y: 900 })).toEqual([0, 0, 255, 255]);
  expect(
    Math.max(...(await painted(file, { zoom: 4, x: 0, y: 0 }, "night")).slice(0, 3)),
  ).toBeLessThan(100);
  const corner = writeMbtiles({ tiles: [[4, 1, 14, await png("#FF0000")]] });
  expect(await painted(corner, { zoom: 3, x: 0, y: 0 })).toEqual([255, 0, 0, 255]);
});

test("an overlay reaches wherever any of its zooms has tiles", async () => {
  const faint = await png("#FF000080");
  const tiles = [
    [14, 8192, 8192, faint],
    [12, 2200, 2048, faint],
  ];
  const { charts } = await loadCharts([writeMbtiles({ tiles })]);
  const countAt = (lon) => overlaysAt(charts, { lat: 0.01, lon }, 20_000).length;
  expect([0.01, 13.4, 20].map(countAt)).toEqual([1, 1, 0]);
});

test("covers only its tiles, each at the scale that it has there", async () => {
  const red = await png("#FF0000");
  const tiles = [
    [14, 8192, 8192, red],
    [14, 8194, 8192, red],
    [8, 128, 128, red],
    [8, 131, 128, red],
  ];
  const { charts } = await loadCharts([writeMbtiles({ tiles })]);
  const namesAt = (lon) => chartsAt(charts, { lat: 0.01, lon }, 20_000).map(({ name }) => name);
  expect(namesAt(0.01)).toEqual(["made", "made (zoom 8)"]);
  expect(namesAt(0.03)).toEqual(["made (zoom 8)"]);
  expect(namesAt(5)).toEqual(["made (zoom 8)"]);
  expect(namesAt(2)).toEqual([]);
});

test("a pyramid stays on show at its shallow zooms", async () => {
  const red = await png("#FF0000");
  const chart = await chartOf(
    writeMbtiles({
      tiles: [
        [14, 8192, 8192, red],
        [4, 8, 8, red],
      ],
    }),
  );
  expect(rankCharts([chart], 4)).toHaveLength(1);
});

test("see-through tiles make an overlay, and attribution is plain text", async () => {
  const metadata = { attribution: '<a href="x">&copy; Sea &amp; Sky</a><script>alert(1)</script>' };
  const chart = await chartOf(
    writeMbtiles({ metadata, tiles: [[0, 0, 0, await png("#FF000080")]] }),
  );
  expect(chart.isOverlay).toBe(true);
  expect(chart.facts).toContainEqual({ label: "Attribution", value: "© Sea & Sky" });
});

test("an SQLite file that is not MBTiles says so", async () => {
  const chart = await chartOf(writeMbtiles({ schema: "CREATE TABLE crew (name)" }));
  expect(chart.error).toMatch(/SQLite database, but not MBTiles/);
});

test("an endless view is stopped, and the next query runs", async () => {
  const schema = `CREATE VIEW tiles AS WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n) SELECT i FROM n`;
  const source = diskSource(writeMbtiles({ schema }));
  await expect(queryFile(source, "SELECT count(*) FROM tiles", [], 500)).rejects.toThrow(
    /too long/,
  );
  expect(await queryFile(source, "SELECT i FROM tiles LIMIT 1", [], 20_000)).toEqual([{ i: 0 }]);
});

test("a damaged file reads, or names its fault", async () => {
  const red = await png("#FF0000");
  const whole = readFileSync(writeMbtiles({ tiles: [0, 1, 2, 3].map((x) => [2, x, 1, red]) }));
  const place = fc.nat(whole.length - 1);
  const damage = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 40, maxLength: 80 });
  const property = fc.asyncProperty(damage, fc.option(place, { freq: 2 }), async (hits, end) => {
    const [file, bytes] = [writeMbtiles({}), Buffer.from(whole)];
    for (const [at, value] of hits) if (at >= 16) bytes[at] = value;
    writeFileSync(file, bytes.subarray(0, Math.max(16, end ?? bytes.length)));
    const { error, bbox } = await chartOf(file);
    if (error) expect(error).toMatch(/MBTiles|tiles are not/);
    else expect(bbox.every(Number.isFinite)).toBe(true);
  });
  await fc.assert(property, { seed: 8, numRuns: 20 });
});
