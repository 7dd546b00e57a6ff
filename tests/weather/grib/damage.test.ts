import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { joinBytes, viewOf } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { Forecast } from "@/weather/forecast";
import { indexGrib, looksLikeGrib } from "@/weather/grib/gribIndex";
import { summariseGrib } from "@/weather/grib/summary";
import { fieldValues } from "@/weather/grib/values";
import { readPoint } from "@/weather/point";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";
import { indexOf, message } from "@tests/support/grib";

const text = (words) => new TextEncoder().encode(words);
const one = message((lat, lon) => (lon > -2 ? NaN : lat / 10));

/** Damage may be refused or read, but the only error is an `InputError`. */
function survivesDamage(whole) {
  const place = fc.oneof(fc.nat(Math.min(220, whole.length - 1)), fc.nat(whole.length - 1));
  const byte = fc.oneof(fc.constantFrom(0, 1, 128, 255), fc.nat(255));
  const edits = fc.array(fc.tuple(place, byte), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(edits, fc.option(place), async (changes, cut) => {
    const bytes = whole.slice(0, cut ?? undefined);
    for (const [at, value] of changes) bytes[at] = value;
    try {
      const index = await indexOf(bytes);
      const { validTimesMs, bbox } = summariseGrib(index);
      expect([...validTimesMs, ...bbox].every(Number.isFinite)).toBe(true);
      const [field] = index.fields;
      const values = await runJob(fieldValues(index, field));
      expect(values.length).toBe(field.grid.pointCount);
      const forecast = new Forecast([{ id: "", name: "", index }]);
      await runJob(readPoint(forecast, { lat: bbox[0], lon: bbox[1] }, validTimesMs[0]));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
  });
  return fc.assert(property, { seed: 7, numRuns: 600 });
}

test("damage to simple packing with a bitmap", () => survivesDamage(joinBytes([one, one])));

describeCorpus("damage to real files", () => {
  test.each([
    ["route-xygrib-gfs-ne-atlantic-10d.grb2", 50_000],
    ["current-rtofs-atlantic-3d.grb", 70_000],
    ["saildocs-gfs-california-4d-tiny.grb", 1000],
  ])("%s", (name, length) => survivesDamage(corpusBytes(`grib/${name}`).slice(0, length)));
});

test("a cut-off file keeps its whole messages and says so", async () => {
  const index = await indexOf(joinBytes([one, one, one.subarray(0, 200)]));
  expect(index.fields).toHaveLength(2);
  expect(index.warnings).toEqual(["The file is cut off after 2 fields. The rest is lost."]);
});

test("a damaged message costs only itself", async () => {
  const index = await indexOf(joinBytes([one, one.subarray(0, 200), one, one]));
  expect(index.fields).toHaveLength(3);
  expect(index.warnings).toEqual([expect.stringContaining("Left out 1 damaged message.")]);
});

test("text between messages is passed over, across blocks too", async () => {
  const bytes = joinBytes([
    text("GRIB bulletin\r\n"),
    one,
    new Uint8Array(256 * 1024 - one.length - 18),
    one,
  ]);
  expect(looksLikeGrib(bytes.subarray(0, 64))).toBe(true);
  expect(await indexOf(bytes)).toMatchObject({ fields: { length: 2 }, warnings: [] });
});

test("other files are refused", async () => {
  expect(looksLikeGrib(text("Your GRIB request failed"))).toBe(false);
  await expect(indexOf(text("Your GRIB request failed"))).rejects.toThrow("not a GRIB file");
  await expect(indexOf(new Uint8Array(0))).rejects.toThrow("empty");
});

test("limits are stated", async () => {
  await expect(runJob(indexGrib({ size: 2 ** 31 + 1 }))).rejects.toThrow("2 GB");
  const huge = message(1);
  const grid = viewOf(huge.subarray(37));
  grid.setUint32(6, 1e8);
  grid.setUint32(30, 1e4);
  grid.setUint32(34, 1e4);
  await expect(indexOf(huge)).rejects.toThrow("50 million");
});
