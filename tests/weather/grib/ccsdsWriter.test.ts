import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import fc from "fast-check";

import { joinBytes } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { fieldValues } from "@/weather/grib/values";
import { writeCorridorSection } from "@/weather/greatCircle/section";
import { inSimplePacking } from "@/weather/greatCircle/share";
import { gridOf, indexOf, message } from "@tests/support/grib";

/** Stretches of calm, rare flickers, slopes, noise and gaps, so that every coding is chosen. */
const fields = fc
  .tuple(
    fc.constantFrom(1, 2, 4, 8, 9, 16, 17, 23),
    fc.array(fc.tuple(fc.nat(5), fc.constantFrom(1, 7, 40, 600), fc.nat(999)), { minLength: 1 }),
  )
  .map(([bits, stretches]) => {
    const most = 2 ** bits - 1;
    return stretches.flatMap(([kind, length, seed]) =>
      Array.from({ length }, (_, at) => {
        const noise = Math.abs(Math.sin(seed + at * at) * 1e4) % 1;
        const level = Math.floor((seed / 1000) * most);
        const value = [level, level + +(noise > 0.9), level + at, noise * most, level + noise * 9];
        return Math.min(most, Math.round(value[kind] ?? NaN));
      }),
    );
  });

function packed(values, rest = {}) {
  const grid = { ...gridOf(0, 0, 0, 1, 1), columns: values.length };
  const local = writeCorridorSection();
  const field = { grid, values: Float32Array.from(values), precision: 1, centre: 98, local };
  return message(0, { ...field, packing: "ccsds", ...rest });
}

async function unpacked(bytes) {
  const index = await indexOf(bytes);
  return Array.from(await runJob(fieldValues(index, index.fields[0])));
}

test("whole numbers come back exactly, and again after sharing", () =>
  fc.assert(
    fc.asyncProperty(fields, async (values) => {
      const bytes = packed(values);
      expect(await unpacked(bytes)).toEqual(values);
      const shared = await runJob(inSimplePacking(await indexOf(bytes)));
      expect((await indexOf(shared)).fields[0].packing.kind).toBe("2.0");
      expect(await unpacked(shared)).toEqual(values);
    }),
    { seed: 12, numRuns: 100 },
  ));

test("any value is kept to half the precision", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -4e3, max: 4e3 }), { minLength: 1 }),
      async (all) => {
        const values = all.map((each) => each / 100);
        const read = await unpacked(packed(values, { precision: 0.5 }));
        read.forEach((value, at) => expect(Math.abs(value - values[at])).toBeLessThan(0.25001));
      },
    ),
    { seed: 12 },
  ));

const long = Array.from({ length: 270_000 }, (_, at) => (at % 9000 < 5000 ? 3 : (at >> 2) % 50));

test("a field longer than one reference interval", async () => {
  expect(packed(long).length).toBeLessThan(long.length / 6);
  expect((await unpacked(packed(long))).join()).toBe(long.join());
});

const hasEcCodes = spawnSync("grib_get_data", ["-V"]).status === 0;

(hasEcCodes ? test : test.skip)("ecCodes reads the same, also after sharing", async () => {
  const all = [...fc.sample(fields, { seed: 7, numRuns: 60 }), long].filter(
    (values) => values.length > 1 && !values.every(Number.isNaN),
  );
  const ours = joinBytes(all.map((values) => packed(values)));
  const folder = mkdtempSync(path.join(os.tmpdir(), "grib-"));
  try {
    for (const bytes of [ours, await runJob(inSimplePacking(await indexOf(ours)))]) {
      writeFileSync(path.join(folder, "a"), bytes);
      writeFileSync(path.join(folder, "rules"), `set missingValue=-1; print "[values!0%.0f]";`);
      const options = { cwd: folder, encoding: "utf8", maxBuffer: 1e8 };
      const { stdout, stderr } = spawnSync("grib_filter", ["rules", "a"], options);
      expect(stderr).toBe("");
      const wanted = all.flat().map((value) => (Number.isNaN(value) ? -1 : value));
      const read = stdout.trim().split(/\s+/).map(Number);
      expect(read).toHaveLength(wanted.length);
      expect(read.findIndex((value, at) => value !== wanted[at])).toBe(-1);
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
});
