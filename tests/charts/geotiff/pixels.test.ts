import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { viewOf } from "@/bytes/source";
import { runJob } from "@/jobs/runner";

import { bytesOf, creation, gdal, open, PLACED, whole, writePicture } from "./gdal";

const [WIDTH, HEIGHT] = [301, 203];
const source = writePicture("small", WIDTH, HEIGHT);
const [GREY, RGB] = ["-b 1", "-b 1 -b 2 -b 3 PHOTOMETRIC=RGB"];
const TILED = "TILED=YES BLOCKXSIZE=64 BLOCKYSIZE=48";

function made(options, from = "small.raw") {
  gdal(`gdal_translate ${PLACED} ${creation(options)} ${from} out.tif`);
  return bytesOf("out.tif");
}
const recoloured = (colour, rgba = source) =>
  rgba.map((_, i) => colour(rgba.subarray(i & ~3, (i & ~3) + 4))[i & 3]);
const worst = (a, b) => a.reduce((most, value, i) => Math.max(most, Math.abs(value - b[i])), 0);
const grey = ([v]) => [v, v, v, 255];
const rgb = ([r, g, b]) => [r, g, b, 255];

test.each([
  [GREY, grey],
  [`${GREY} PHOTOMETRIC=MINISWHITE COMPRESS=PACKBITS`, ([v]) => grey([255 - v])],
  [`${GREY} -a_nodata 20 COMPRESS=LZW BLOCKYSIZE=203`, ([v]) => [v, v, v, v === 20 ? 0 : 255]],
  [`${GREY} NBITS=4 -scale 0 255 0 15 COMPRESS=LZW`, ([v]) => grey([17 * Math.round(v / 17)])],
  [`${GREY} NBITS=1 -scale 0 255 0 1 ${TILED}`, ([v]) => grey([v > 127 ? 255 : 0])],
  [`${GREY} -b 4 ALPHA=YES`, ([v, , , a]) => [v, v, v, a]],
  [`${RGB} COMPRESS=LZW PREDICTOR=2 ENDIANNESS=BIG`, rgb],
  [`${RGB} COMPRESS=DEFLATE PREDICTOR=2 ${TILED} BIGTIFF=YES`, rgb],
  [`${RGB} COMPRESS=PACKBITS INTERLEAVE=BAND BIGTIFF=YES ENDIANNESS=BIG`, rgb],
  [`${RGB} -ot UInt16 -scale 0 255 0 65535 COMPRESS=LZW PREDICTOR=2 ENDIANNESS=BIG`, rgb],
  [`PHOTOMETRIC=RGB ALPHA=YES COMPRESS=DEFLATE INTERLEAVE=PIXEL`, (pixel) => pixel],
  [`PHOTOMETRIC=RGB ALPHA=YES COMPRESS=LZW INTERLEAVE=BAND ${TILED}`, (pixel) => pixel],
  [`${RGB} -mask 4 --config GDAL_TIFF_INTERNAL_MASK YES`, ([r, g, b, a]) => [r, g, b, a ? 255 : 0]],
])("reads what GDAL writes with %s", async (options, colour) => {
  expect(worst(recoloured(colour), await whole(await open(made(options))))).toBe(0);
});

test.each([
  [`${GREY} COMPRESS=JPEG`, "-b 1 -b 1 -b 1 -b mask"],
  [`${RGB} COMPRESS=JPEG ${TILED} INTERLEAVE=PIXEL`, "-b 1 -b 2 -b 3 -b mask"],
  [`${RGB} COMPRESS=JPEG JPEGTABLESMODE=0 INTERLEAVE=BAND`, "-b 1 -b 2 -b 3 -b mask"],
  ["-b 1 -b 2 -b 3 PHOTOMETRIC=YCBCR COMPRESS=JPEG", "-b 1 -b 2 -b 3 -b mask"],
])("decodes JPEG as GDAL does with %s", async (options, bands) => {
  const image = await open(made(options));
  gdal(`gdal_translate -of ENVI -co INTERLEAVE=BIP ${bands} out.tif back.raw`);
  expect(worst(bytesOf("back.raw"), await whole(image))).toBeLessThanOrEqual(3);
});

test("a JPEG block that stops short is refused, and not filled in", async () => {
  const bytes = made(`${RGB} COMPRESS=JPEG BLOCKYSIZE=208`);
  await expect(whole(await open(bytes.fill(0, -500)))).rejects.toThrow("cannot be decoded");
});

describe("a chart in one strip", () => {
  const large = writePicture("large", 1100, 900);
  test.each(["NONE", "LZW", "DEFLATE", "PACKBITS"])(
    "is read in any order with %s",
    async (method) => {
      const options = `PHOTOMETRIC=RGB ALPHA=YES INTERLEAVE=PIXEL BLOCKYSIZE=900 COMPRESS=${method}`;
      const image = await open(made(options, "large.raw"));
      const tops = [400, 860, 0, 220, 700];
      const windows = await Promise.all(
        tops.map((y) => runJob(image.readWindow(0, y, 1100, 40, "day"))),
      );
      tops.forEach((y, i) => expect(worst(windows[i], large.subarray(y * 4400))).toBe(0));
    },
  );
});

test("any window equals that part of the whole", async () => {
  const image = await open(made(`PHOTOMETRIC=RGB ALPHA=YES COMPRESS=LZW ${TILED}`));
  const span = (size) =>
    fc
      .tuple(fc.nat(size - 1), fc.nat(size - 1))
      .map(([a, b]) => [Math.min(a, b), Math.abs(a - b) + 1]);
  const property = fc.asyncProperty(span(WIDTH), span(HEIGHT), async ([x, w], [y, h]) => {
    const window = await runJob(image.readWindow(x, y, w, h, "day"));
    return window.every(
      (v, i) => v === source[4 * ((y + Math.floor(i / 4 / w)) * WIDTH + x) + (i % (4 * w))],
    );
  });
  await fc.assert(property, { seed: 8, numRuns: 30 });
});

test("offers the file's own overviews", async () => {
  made(`${GREY} COMPRESS=DEFLATE`);
  gdal("gdaladdo -r average out.tif 2 4");
  const { overviews } = await open(bytesOf("out.tif"));
  expect(overviews.map(({ width, height }) => [width, height])).toEqual([
    [151, 102],
    [76, 51],
  ]);
  gdal(
    "gdal_translate -of ENVI -co INTERLEAVE=BIP -oo OVERVIEW_LEVEL=1 -b 1 -b 1 -b 1 -b mask out.tif back.raw",
  );
  expect(worst(bytesOf("back.raw"), await whole(overviews[1]))).toBe(0);
});

test("a cut-off file shows the rows it has, and says so", async () => {
  const bytes = made(`${GREY} COMPRESS=LZW`);
  const image = await open(bytes.subarray(0, bytes.length >> 1));
  const pixels = await whole(image);
  expect(image.warnings).toEqual([expect.stringContaining("cut off")]);
  expect(worst(pixels.subarray(0, 4 * WIDTH * 40), recoloured(grey))).toBe(0);
  expect(pixels.at(-1)).toBe(0);
});

test("opens 2 gigapixels by window, and refuses more", async () => {
  const create = (size) => {
    gdal(`gdal_create -outsize ${size} ${PLACED} ${creation("SPARSE_OK=YES TILED=YES")} huge.tif`);
    return open(bytesOf("huge.tif"));
  };
  const image = await create("50000 40000");
  expect([...(await runJob(image.readWindow(49999, 39999, 1, 1, "day")))]).toEqual([0, 0, 0, 0]);
  await expect(create("50000 40001")).rejects.toThrow("2 gigapixels");
});

test.each([
  [`${GREY} -ot Float32`, "grid of measurements"],
  [`${GREY} NBITS=1 COMPRESS=CCITTFAX4`, "CCITT Group 4"],
  [`${GREY} PROFILE=BASELINE`, "no georeference"],
])("names why it refuses %s", async (options, cause) => {
  await expect(open(made(options))).rejects.toThrow(cause);
});

test("a directory that points at itself is read once", async () => {
  const bytes = made(GREY);
  const view = viewOf(bytes);
  const at = view.getUint32(4, true);
  view.setUint32(at + 2 + 12 * view.getUint16(at, true), at, true);
  expect((await open(bytes)).warnings).toEqual([]);
});

test.each(["LZW PREDICTOR=2", `DEFLATE BIGTIFF=YES ${TILED}`, "PACKBITS ENDIANNESS=BIG", "JPEG"])(
  "a damaged %s file reads or gives an InputError",
  async (method) => {
    const clean = made(`${RGB} -srcwin 0 0 70 60 COMPRESS=${method}`);
    const change = fc.tuple(fc.oneof(fc.nat(600), fc.nat(clean.length - 1)), fc.nat(255));
    const cut = fc.option(fc.nat(clean.length), { freq: 2, nil: undefined });
    const property = fc.asyncProperty(
      fc.array(change, { maxLength: 5 }),
      cut,
      async (changes, end) => {
        const bytes = clean.slice(0, end);
        for (const [at, value] of changes) bytes[at] = value;
        try {
          const image = await open(bytes);
          const [w, h] = [Math.min(image.width, 70), Math.min(image.height, 60)];
          expect((await runJob(image.readWindow(0, 0, w, h, "day"))).length).toBe(4 * w * h);
        } catch (error) {
          if (!(error instanceof InputError)) throw error;
        }
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 300 });
  },
);
