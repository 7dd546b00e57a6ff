import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { runJob } from "@/jobs/runner";
import { ccsdsRun } from "@/weather/grib/packings/ccsds";
import { SPARE_BYTES } from "@/weather/grib/packings/packing";
import { readPacked, unpackField } from "@/weather/grib/values";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { describeEccodes, packWithEccodes } from "@tests/support/eccodes";
import { indexOf } from "@tests/support/grib";

const SECOND_ORDER = ["", "_no_SPD", "_SPD1", "_SPD3"].map((kind) => `grid_second_order${kind}`);
const KINDS = [
  ...["grid_simple", "grid_ieee", ...SECOND_ORDER].map((packing) => ({ edition: 1, packing })),
  { edition: 2, packing: "grid_second_order" },
  ...["simple", "complex", "complex_spatial_differencing", "png", "ccsds", "ieee"].map((kind) => ({
    edition: 2,
    packing: `grid_${kind}`,
  })),
];
const ccsds = { edition: 2, packing: "grid_ccsds" };
const RECIPES = [
  ...KINDS.flatMap((kind) => [
    ...[1, 2, 4, 7, 8, 12, 13, 16, 17, 24].map((bits) => ({ ...kind, bits })),
    // ecCodes aborts when a PNG comes out larger than its pixels.
    { ...kind, shape: "noise", bits: kind.packing === "grid_png" ? 12 : 16 },
    { ...kind, shape: "showers" },
    ...[0x40, 0x80, 0x20].map((scanningMode) => ({ ...kind, grid: { scanningMode } })),
    { ...kind, holes: true },
    { ...kind, holes: true, size: [301, 203], bits: 11 },
  ]),
  ...["grid_simple", "grid_png", "grid_ccsds"].flatMap((packing) => [
    { edition: 2, packing, shape: "constant" },
    ...[25, 26, 31, 32].map((bits) => ({ edition: 2, packing, bits })),
  ]),
  ...[false, true].flatMap((holes) => [
    { edition: 1, packing: "grid_second_order", holes, keys: { boustrophedonicOrdering: 1 } },
    { edition: 2, packing: "grid_second_order", holes, keys: { secondOrderFlags: 128 } },
    { edition: 2, packing: "grid_second_order_no_boustrophedonic", holes },
  ]),
  { edition: 2, packing: "grid_ieee", keys: { precision: 2 } },
  ...[8, 16, 64].flatMap((ccsdsBlockSize) =>
    [1, 3, 200].map((ccsdsRsi) => ({
      ...ccsds,
      bits: 12,
      shape: "showers",
      keys: { ccsdsBlockSize, ccsdsRsi },
    })),
  ),
  { ...ccsds, keys: { ccsdsFlags: 6 } },
  ...[2, 4].map((bits) => ({ ...ccsds, bits, keys: { ccsdsFlags: 30 } })),
];

async function unpack(bytes) {
  const index = await indexOf(bytes);
  return (await runJob(unpackField(index, index.fields[0]))).values;
}

function firstDifference(ours, theirs) {
  const at = theirs.findIndex((value, i) =>
    Number.isNaN(value)
      ? !Number.isNaN(ours[i])
      : !(Math.abs(ours[i] - value) <= Math.abs(value) * 2e-7 + 1e-12),
  );
  return at < 0 ? undefined : { at, ours: ours[at], theirs: theirs[at] };
}

/** ecCodes reads these kinds but cannot write them: 8 values in groups of 3 and 5. */
function withGroupBitmap(model, index, widths, packed) {
  const start = index.fields[0].data.offset - 11;
  const first = 22 + widths.length + 1;
  const flags = widths.length > 1 ? 0x30 : 0x20;
  const header = [0x50, 0, 0, 0x41, 0x10, 0, 0, 8, 0, first, flags, 0, first + 2, 0, 2, 0, 8, 0];
  const body = [...header, ...widths, 0b10010000, 10, 100, ...packed];
  const bytes = Buffer.from([
    ...model.subarray(0, start),
    0,
    0,
    body.length + 3,
    ...body,
    55,
    55,
    55,
    55,
  ]);
  bytes.writeUIntBE(bytes.length, 4, 3);
  return { message: bytes.toString("base64") };
}

describeEccodes("fields packed by ecCodes", () => {
  let made;
  beforeAll(() => {
    made = packWithEccodes(RECIPES);
  }, 60_000);

  test.each(RECIPES.map((recipe, i) => [JSON.stringify(recipe), i]))("%s", async (_, i) => {
    const values = await unpack(made[i].bytes);
    expect(values.length).toBe(made[i].values.length);
    expect(firstDifference(values, made[i].values)).toBeUndefined();
  });

  test("any run of a CCSDS field's values can be read alone", async () => {
    const fields = made.filter(({ packing }) => packing === "grid_ccsds");
    expect(fields.length).toBeGreaterThan(20);
    for (const { bytes: message, values } of fields) {
      const index = await indexOf(message);
      const [field] = index.fields;
      const { bytes, count } = await runJob(readPacked(index, field));
      const present = values.filter((value) => !Number.isNaN(value));
      const ends = fc.sample(fc.tuple(fc.nat(count), fc.nat(count)), { seed: 1, numRuns: 8 });
      for (const pair of [...ends, [count, count], [count - 1, count]]) {
        const [from, to] = [Math.min(...pair), Math.max(...pair)];
        const run = await runJob(ccsdsRun(field.packing, bytes, count, from, to));
        expect(run.length).toBe(to - from);
        expect(firstDifference(run, present.subarray(from, to))).toBeUndefined();
      }
    }
  });

  test("every packing asked for was written", () => {
    const written = new Set(made.map(({ packing }) => packing));
    expect(KINDS.filter(({ packing }) => !written.has(packing))).toEqual([]);
  });

  test("second-order groups marked by a bitmap", async () => {
    const [{ bytes }] = packWithEccodes([{ edition: 1, packing: "grid_simple", size: [4, 2] }]);
    const index = await indexOf(bytes);
    const fields = packWithEccodes([
      withGroupBitmap(bytes, index, [4], [0x01, 0x23, 0x45, 0x67]),
      withGroupBitmap(bytes, index, [8, 4], [0, 1, 2, 0x34, 0x56, 0x70]),
    ]);
    for (const field of fields) {
      expect([...field.values]).toEqual([11, 12, 13, 104, 105, 106, 107, 108]);
      expect([...(await unpack(field.bytes))]).toEqual([...field.values]);
    }
  });

  test("a field that ECMWF's archive marks as absent has no values", async () => {
    const bytes = made[0].bytes.slice();
    const { offset } = (await indexOf(bytes)).fields[0].data;
    bytes.fill(0xff, offset - 7, offset - 1);
    expect(new Set(await unpack(bytes))).toEqual(new Set([NaN]));
  });

  test("damaged bytes give an InputError or a whole field", async () => {
    const small = made.filter(({ values }) => values.length < 5000);
    const edit = fc.tuple(fc.oneof(fc.nat(70), fc.nat(20_000)), fc.nat(255));
    const edits = fc.array(edit, { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(fc.nat(small.length - 1), edits, async (pick, changes) => {
      const bytes = small[pick].bytes.slice();
      const from = (await indexOf(bytes)).fields[0].data.offset - 55;
      for (const [at, byte] of changes) bytes[from + (at % (bytes.length - from))] = byte;
      const values = await unpack(bytes).catch((error) => {
        expect(error).toBeInstanceOf(InputError);
      });
      expect(values?.some((value) => Math.abs(value) === Infinity)).toBeFalsy();
    });
    await fc.assert(property, { seed: 3, numRuns: 3000 });
  }, 60_000);

  test("a field that has lost half its data is refused", async () => {
    for (const { bytes } of made) {
      const index = await indexOf(bytes);
      const [field] = index.fields;
      if (field.data.length < 10 * SPARE_BYTES) continue;
      const data = { ...field.data, length: field.data.length >> 1 };
      await expect(runJob(unpackField(index, { ...field, data }))).rejects.toThrow(InputError);
    }
  });
});

describeCorpus("real files in the rarer packings", () => {
  const { files } = corpusJson("grib/expected.json");
  const names = Object.keys(files).filter((name) =>
    /(png|ccsds|ieee|second-order).*\d$/.test(name),
  );
  test.each(names)("%s", async (name) => {
    const index = await indexOf(corpusBytes(`grib/${name}`));
    for (const sample of files[name].samples) {
      const { values } = await runJob(unpackField(index, index.fields[sample.field]));
      const present = values.filter((value) => !Number.isNaN(value));
      const mean = present.reduce((sum, value) => sum + value, 0) / present.length;
      expect(values.length - present.length).toBe(sample.missing);
      expect(Math.abs(mean - sample.mean)).toBeLessThan(Math.abs(sample.mean) * 1e-6 + 1e-6);
    }
  });
});
