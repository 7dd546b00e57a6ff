import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { chartsCovering } from "@/charts/quilt/order";
import { runJob } from "@/jobs/runner";
import { writeKap } from "@tests/support/kapWriter";

import { colourAt, importFiles, indicesOf, open } from "./support";

const SEEDED = { seed: 8, numRuns: 150 };
const edited = (bytes, from, to) =>
  new Uint8Array(Buffer.from(Buffer.from(bytes).toString("latin1").replace(from, to), "latin1"));
const chartOf = async (bytes) => (await importFiles({ "a.kap": bytes })).charts[0];
const [NW, NE, SE, SW] = [
  [0, 0, 50.01, -1.02],
  [64, 0, 50.01, -1],
  [64, 48, 50, -1],
  [0, 48, 50, -1.02],
];

async function expectPixel(options, lat, lon, x, y) {
  const image = await open(writeKap(options));
  expect(image.toPixel(lat, lon)).toEqual({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
  return image;
}

describe("the header", () => {
  test("a stray 0x1A in the header does not end it", async () => {
    const image = await open(writeKap({ name: "T\x1aU BAY, NORTH" }));
    expect(image.title).toBe("TU BAY, NORTH");
    expect(await colourAt(image, 0, 1)).toEqual([255, 255, 255, 255]);
  });

  test("a chart with no name or border goes by its file and its picture", async () => {
    const chart = await chartOf(writeKap({ name: null, border: [], version: "1.1" }));
    expect(chart).toMatchObject({ name: "a.kap", title: null, status: "ready", warnings: [] });
    expect(chart.bbox).toEqual([50, -1.02, 50.01, -1].map((edge) => expect.closeTo(edge, 6)));
  });

  test.each([
    [["CED/ED=03/05/2004"], "2004-03-05"],
    [["! imgkap 1.11", "CED/ED=03/05/2004"], "2004-05-03"],
    [["CED/ED=03/05/2004", "NTM/ND=12/30/2017"], "2017-12-30"],
    [["CED/ED=02/31/2004"], null],
  ])("the date of %j is %s", async (lines, date) => {
    expect((await open(writeKap({ lines }))).date).toBe(date);
  });

  test("a night palette with gaps is not used", async () => {
    const lines = ["NGT/1,9,9,9", ...[1, 2, 3, 4].map((i) => `DSK/${i},${i},0,0`)];
    expect((await open(writeKap({ lines }))).themes).toEqual(["dusk"]);
  });

  test.each([
    [/RA=64,48/, "RA=50000,40001", /2 gigapixels/],
    [/RA=64,48/, "RA=0,48", /no width and height/],
    [/REF\//g, "XXX/", /too few reference points/],
    [/RGB\//g, "XXX/", /no colours/],
    [/BSB\//, "XXX/", /not a BSB/],
    [/PLY[^]*/, "", /cut off/],
  ])("with %s as %j it is refused", async (from, to, message) => {
    expect((await chartOf(edited(writeKap(), from, to))).error).toMatch(message);
  });
});

describe("the place", () => {
  test("duplicate reference points", async () => {
    await expectPixel({ refs: [NW, NW, SE, SE, NW] }, 50.01, -1, 64, 0);
    await expect(open(writeKap({ refs: [NW, NW, NW] }))).rejects.toThrow(/too few/);
  });

  test("a skewed chart needs three points", async () => {
    const knp = "GD=WGS84,PR=MERCATOR,SK=90";
    const refs = [
      [0, 0, 50, -1.02],
      [64, 48, 50.01, -1],
    ];
    await expect(open(writeKap({ knp, refs }))).rejects.toThrow(/one line/);
    await expectPixel({ knp, refs: [...refs, [64, 0, 50.01, -1.02]] }, 50, -1, 0, 48);
  });

  test.each([
    [179, -179, 180],
    [179, 181, -180],
    [-100, 120, 10],
    [100, -40, -150],
    [-180, 180, 0],
    [-90, 90, 0],
    [90, -90, 180],
  ])("a chart from %d to %d has %d in its middle", async (west, east, middle) => {
    const image = await expectPixel({ bbox: [-10, west, 10, east] }, 0, middle, 32, 24);
    expect(image.warnings).toEqual([]);
    const chart = await chartOf(writeKap({ bbox: [-10, west, 10, east] }));
    const covers = (lon) => chartsCovering([chart], { lat: 0, lon }, false).length > 0;
    expect([covers(middle), covers(middle + 179)]).toEqual([true, east - west === 360]);
  });

  test("a wrong point is outvoted among many, and reported among few", async () => {
    const good = [8, 16, 48, 56].flatMap((x) =>
      [NW, SW].map(([, y, lat]) => [x, y, lat, -1.02 + x / 3200]),
    );
    const wrong = [32, 24, 50.005, -1.002];
    const image = await expectPixel({ refs: [...good, wrong] }, 50, -1, 64, 48);
    expect(image.warnings).toEqual([expect.stringContaining("left out")]);
    const poor = await open(writeKap({ refs: [NW, NE, SE, SW, wrong] }));
    expect(poor.warnings).toEqual([expect.stringContaining("disagree by up to")]);
  });

  test("another datum is shifted, or else warned of", async () => {
    const knp = "GD=ED50,PR=MERCATOR";
    // From GDAL's gdaltransform.
    const byTable = await expectPixel({ knp }, 50.009081, -1.021374, 0, 0);
    expect(byTable.warnings).toEqual([expect.stringMatching(/moved from its old datum, ED50/)]);
    for (const datum of ["LOCAL", "NAD27"]) {
      const unshifted = await expectPixel({ knp: `GD=${datum},PR=MERCATOR` }, 50.01, -1.02, 0, 0);
      expect(unshifted.warnings[0]).toMatch(`${datum}, comes with no shift`);
    }
    const image = await expectPixel({ knp, lines: ["DTM/36,-36"] }, 50.02, -1.03, 0, 0);
    expect(image.warnings).toEqual([]);
  });

  test("an unknown projection takes the polynomials only if they are right", async () => {
    const knp = "GD=WGS84,PR=GNOMONIC";
    const back = [
      "WPY/1,240048,0,-4800",
      "PWX/1,-1.0203125,3.125e-004,0",
      "PWY/1,50.01,0,-2.0833333e-4",
    ];
    for (const [constant, x] of [
      [3265, 1],
      [3300, 0],
    ]) {
      const lines = [`WPX/1,${constant},3200,0`, ...back];
      const image = await expectPixel({ knp, lines }, 50.01, -1.02, x, 0);
      expect(image.warnings).toEqual([expect.stringContaining("GNOMONIC")]);
    }
  });
});

describe("the rows", () => {
  test("a cut-off file shows the rows it has, says so, and replaces nothing", async () => {
    const whole = writeKap({ hasIndex: false });
    const cut = whole.subarray(0, whole.length - 8 * 6 - 2);
    const image = await open(cut);
    expect(image.warnings[0]).toMatch(/cut off: it has 39 of its 48 rows/);
    expect(await colourAt(image, 63, 38)).toEqual([170, 210, 240, 255]);
    expect(await colourAt(image, 0, 39)).toEqual([0, 0, 0, 0]);
    const old = await chartOf(whole);
    expect((await importFiles({ "a.kap": cut }, [old])).arrivals[0].replaces).toBeUndefined();
    expect((await importFiles({ "a.kap": whole }, [old])).arrivals[0].replaces).toBe(old);
  });

  test("an index left stale by an edited header is not used", async () => {
    const image = await open(edited(writeKap(), "TEST", "A LONGER"));
    expect(await indicesOf(image)).toEqual(await indicesOf(await open(writeKap())));
  });

  test.each([true, false])("a garbled row moves no other (index: %s)", async (hasIndex) => {
    const bytes = writeKap({ hasIndex });
    const clean = await open(bytes.slice());
    bytes[clean.rows.index.starts[10] + 1] = 0;
    expect((await chartOf(bytes)).warnings[0]).toMatch(/damaged in [12] of its 48 rows/);
    const below = async (image) => (await indicesOf(image)).subarray(12 * 64);
    expect(await below(await open(bytes))).toEqual(await below(clean));
  });

  test("any window has what was written", async () => {
    const chart = fc.record({
      depth: fc.integer({ min: 1, max: 7 }),
      firstRow: fc.nat(1),
      hasIndex: fc.boolean(),
      lengths: fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 }),
      from: fc.nat(),
    });
    const check = async ({ lengths, from, ...options }) => {
      const runs = (y) => lengths.map((length, i) => [(i + y) % 2 ** options.depth, length]);
      const row = (y) => runs(y).flatMap(([index, length]) => Array(length).fill(index));
      const width = row(0).length;
      const { rows } = await open(writeKap({ ...options, width, height: 3, runs }));
      const x = from % width;
      const w = Math.ceil((width - x) / 2);
      const out = new Uint8Array(2 * w).fill(255);
      await runJob(rows.read({ x, y: 1, w, h: 2 }, out));
      expect(out.join()).toBe([1, 2].flatMap((y) => row(y).slice(x, x + w)).join());
    };
    await fc.assert(fc.asyncProperty(chart, check), SEEDED);
  });

  test("a damaged file is read, or refused with a reason", async () => {
    const clean = writeKap();
    const place = fc.nat(clean.length - 1);
    const damage = fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 8 });
    const check = async (changes, cut) => {
      const bytes = clean.slice(0, cut ?? undefined);
      for (const [at, byte] of changes) bytes[at] = byte;
      const image = await open(bytes).catch((error) => expect(error).toBeInstanceOf(InputError));
      if (!image) return;
      expect(await runJob(image.rows.countDamaged())).toBeLessThanOrEqual(image.height);
      expect(await indicesOf(image)).toHaveLength(image.width * image.height);
      expect(image.residualPx).toBeLessThan(Infinity);
    };
    await fc.assert(fc.asyncProperty(damage, fc.oneof(place, fc.constant(null)), check), {
      ...SEEDED,
      numRuns: 500,
    });
  });
});
