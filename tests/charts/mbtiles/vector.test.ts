import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import fc from "fast-check";
import { gzipSync } from "fflate";
import { Database } from "node-sqlite3-wasm";

import { InputError } from "@/bytes/errors";
import { vectorChart } from "@/charts/mbtiles/vector/chart";
import { readContent } from "@/charts/mbtiles/vector/content";
import { decodeTile } from "@/charts/mbtiles/vector/decode";
import { listMarks } from "@/charts/mbtiles/vector/marks";
import { s52Colour } from "@/charts/s52/palette";
import { chartStyle } from "@/charts/style";
import { latAtY, lonAtX } from "@/geo/mercator";
import { runJob } from "@/jobs/runner";
import { createFormatters } from "@/units/format";
import { corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";
import { pictureOf, sceneOf } from "@tests/support/drawing";
import { vectorTile, zigzag } from "@tests/support/vectorTile";

const TILE = { zoom: 12, x: 2040, y: 1370 };
const point = (x, y) => [1, [9, zigzag(x), zigzag(y)]];
const box = (x, y, w, h) => [
  3,
  [9, zigzag(x), zigzag(y), 26, 2 * w, 0, 0, 2 * h, 2 * w - 1, 0, 15],
];

const tileOf = (...features) => vectorTile(features, 256);

const HARBOUR = tileOf(
  ["DEPARE", box(0, 0, 128, 256), { DRVAL1: 3, DRVAL2: 6 }],
  ["DRGARE", box(128, 0, 128, 128)],
  ["LNDARE", box(128, 128, 128, 128)],
  ["SOUNDG", point(60, 60), { DEPTH: 16.3 }],
  ["BOYLAT", point(60, 200), { COLOUR: "(1:3)", BOYSHP: 2, OBJNAM: "4" }],
  ["fuel_docks", point(200, 60), { name: "Town quay" }],
);

const chartOf = (bytes) =>
  vectorChart({
    zooms: [TILE.zoom],
    *read({ x, y }) {
      return x === TILE.x && y === TILE.y ? bytes : null;
    },
  });
const viewOf = (changes = {}) => ({
  style: { ...chartStyle("day"), depthUnit: "m", ...changes },
  scale: 20000,
});
const placeAt = (x, y) => ({
  lon: lonAtX((TILE.x + x / 256) / 4096),
  lat: latAtY((TILE.y + y / 256) / 4096),
});
const scene = () =>
  sceneOf({ x: (TILE.x + 0.5) / 4096, y: (TILE.y + 0.5) / 4096, zoom: 12, upDeg: 0 });
const pick = (chart, at) =>
  runJob(chart.pick({ ...viewOf(), at, radiusM: 100, format: createFormatters() }));

async function painted(bytes, tile = TILE, view = viewOf()) {
  const chart = chartOf(bytes);
  // Unpacking waits, which `draw` cannot, so the tile is loaded first.
  await pick(chart, placeAt(128, 128));
  const draw = (canvas, { graphics }) => [...chart.paint(canvas, tile, view, graphics)];
  return (await pictureOf([{ title: "Tile", draw }], await scene())).at;
}

test.each(["day", "dusk", "night"])("shades by the safety depth, by %s", async (theme) => {
  const shoal = await painted(HARBOUR, TILE, viewOf({ theme, safetyDepthM: 5 }));
  const safe = await painted(gzipSync(HARBOUR), TILE, viewOf({ theme, safetyDepthM: 2.5 }));
  expect([shoal(60, 120), safe(60, 120), safe(200, 200), safe(200, 60)]).toEqual(
    ["DEPMS", "DEPMD", "LANDA", "DEPVS"].map((token) => s52Colour(token, theme)),
  );
});

test("draws closer in and farther out than its tiles", async () => {
  const close = await painted(HARBOUR, { zoom: 18, x: TILE.x * 64 + 50, y: TILE.y * 64 + 50 });
  const far = await painted(HARBOUR, { zoom: 11, x: TILE.x / 2, y: TILE.y / 2 });
  const land = s52Colour("LANDA", "day");
  expect([close(9, 9), far(100, 100), far(200, 200)]).toEqual([land, land, "clear"]);
});

test("a general map has land behind its water, and an unknown layer is outlined", async () => {
  const at = await painted(tileOf(["water", box(0, 0, 128, 256)]));
  expect([at(60, 60), at(200, 60), at(0, 60)]).toEqual(
    ["DEPVS", "LANDA", "DEPVS"].map((token) => s52Colour(token, "day")),
  );
  const plain = await painted(tileOf(["race_area", box(50, 50, 100, 100)]));
  expect(plain(50, 100)).not.toBe("clear");
  expect(plain(100, 100)).toBe("clear");
});

test("lists soundings in the sailor's units, buoys and plain points", async () => {
  const content = await runJob(readContent(HARBOUR, TILE));
  const listed = async (depthUnit) =>
    runJob(listMarks(content, await scene(), viewOf({ depthUnit })));
  const { soundings, marks } = await listed("m");
  expect(soundings[0].symbol.key).toBe("sounding 16_3");
  expect((await listed("ft")).soundings[0].symbol.key).toBe("sounding 53");
  expect(marks.map(({ mark }) => mark.captions[0].text)).toEqual(["Town quay", '"4"']);
});

test("a tap answers with attributes", async () => {
  const chart = chartOf(HARBOUR);
  const [buoy] = await pick(chart, placeAt(61, 200));
  expect(buoy).toMatchObject({ summary: "Red can buoy 4", attributes: { COLOUR: [3] } });
  expect(await pick(chart, placeAt(200, 60))).toMatchObject([
    { summary: "Town quay (Fuel docks)", details: [{ label: "name", value: "Town quay" }] },
    { summary: "Dredged area, depth not given" },
  ]);
});

test("a damaged tile draws or is refused by name", async () => {
  const edits = fc.array(fc.tuple(fc.nat(HARBOUR.length - 1), fc.nat(255)), { maxLength: 3 });
  const shown = await scene();
  const property = fc.asyncProperty(
    edits,
    fc.option(fc.nat(HARBOUR.length), { freq: 2 }),
    async (changes, cut) => {
      const bytes = Uint8Array.from(HARBOUR);
      for (const [at, value] of changes) bytes[at] = value;
      const chart = chartOf(bytes.subarray(0, cut ?? undefined));
      try {
        shown.graphics
          .rasterise(8, 8, (canvas) => [...chart.paint(canvas, TILE, viewOf(), shown.graphics)])
          .dispose();
        await runJob(chart.marks(shown, viewOf()));
        await pick(chart, placeAt(60, 60));
      } catch (error) {
        expect(error).toBeInstanceOf(InputError);
        expect(error.message).toMatch("Vector tile 12/2040/1370 is damaged");
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 400 });
});

test("damage under gzip never changes what is read", async () => {
  const packed = gzipSync(HARBOUR, { mtime: 0 });
  const sound = await runJob(decodeTile(packed, TILE));
  const property = fc.asyncProperty(
    fc.integer({ min: 2, max: packed.length - 1 }),
    fc.nat(7),
    async (at, bit) => {
      const bytes = packed.map((value, i) => (i === at ? value ^ (1 << bit) : value));
      const read = await runJob(decodeTile(bytes, TILE)).catch((error) => error);
      if (!(read instanceof InputError)) expect(read).toEqual(sound);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 200 });
});

describeCorpus("vector tiles of the corpus", () => {
  test.each(["enc_tacoma_vector.mbtiles", "uncompressed_mvt.mbtiles"])("%s", async (name) => {
    // SQLite locks beside the file, and the corpus may be read-only.
    const folder = mkdtempSync(path.join(tmpdir(), "vector-"));
    copyFileSync(corpusPath(`mbtiles/${name}`), path.join(folder, name));
    const database = new Database(path.join(folder, name), { readOnly: true });
    const rows = database.all(
      "select zoom_level z, tile_column x, tile_row r, tile_data d from tiles",
    );
    database.close();
    rmSync(folder, { recursive: true });
    for (const { z, x, y, storedRow, featuresPerLayer } of corpusJson("mbtiles/expected.json")[name]
      .probes) {
      const { d } = rows.find((row) => row.z === z && row.x === x && row.r === storedRow);
      const counts = {};
      for (const { layer } of await runJob(decodeTile(d, { zoom: z, x, y })))
        counts[layer] = (counts[layer] ?? 0) + 1;
      expect(counts).toEqual(featuresPerLayer);
    }
  });
});
