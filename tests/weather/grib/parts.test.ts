import { memorySource } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { indexGrib } from "@/weather/grib/gribIndex";
import { coneGrid, polarCone } from "@/weather/grib/grids/cone";
import { fieldValues, partValues, unpackField } from "@/weather/grib/values";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";
import { gridOf, indexOf, message } from "@tests/support/grib";

/** In an order that stops early, reuses what is held, goes past it, and comes back. */
const AREAS = [
  [36, -32, 51, -1],
  [36, 100, 51, 131],
  [89, 0, 90, 5],
  [35.75, -32, 51, -1],
  [-40, 170, -30, -170],
  [36, -32, 51, -1],
];

describeCorpus("parts of a large field", () => {
  test.each([
    ["gfs-global-0p25-uv-spatial-diff.grib2", AREAS],
    ["gfs-global-0p25-uv-spatial-diff.grib2", [[-90, -10, -80, 10]]],
    ["ecmwf-ifs-global-0p25-ccsds.grib2", [...AREAS, [-90, -10, -80, 10]]],
    // With a bitmap, from its first row, across coasts, and to its last.
    ["mfwam-swell-ccsds-bitmap.grib2", [52, 49.01, 43.3, 38].map((lat) => [lat, -5, lat + 1, 8])],
  ])("of %s are those of the whole", async (name, areas) => {
    const index = await runJob(indexGrib(memorySource(corpusBytes(`grib/${name}`))));
    const field = index.fields.at(-1);
    const { values: whole } = await runJob(unpackField(index, field));
    const isSame = (a, b) => Buffer.from(a.buffer).equals(Buffer.from(b.buffer));
    for (const area of areas) {
      const part = field.grid.crop(area);
      const values = await runJob(partValues(index, field, part));
      expect([area, isSame(values, part.cut(whole))]).toEqual([area, true]);
    }
    expect(isSame(await runJob(fieldValues(index, field)), whole)).toBe(true);
  });
});

test("two parts that hold the pole, and so have one box, keep their own values", async () => {
  const index = await indexOf(
    message((lat, lon) => lat + lon, { grid: gridOf(0, 0, 56, 56, 1 / 8) }),
  );
  const sheet = { columns: 449, rows: 449, firstLat: 60, firstLon: -45, scanningMode: 0x40 };
  const cone = polarCone({ radiusM: 6_371_229, eccentricity: 0 }, 1, 60);
  const grid = coneGrid({ ...sheet, dxM: 10_000, dyM: 10_000, uprightLon: 0 }, cone);
  const field = { ...index.fields[0], grid };
  const { values: whole } = await runJob(unpackField(index, field));
  const parts = [100, 110].map((east) => grid.crop([85, -90, 90, east]));
  expect(parts[0].grid.bbox).toEqual(parts[1].grid.bbox);
  expect(parts[0].grid.pointCount).not.toBe(parts[1].grid.pointCount);
  for (const part of parts) {
    const values = await runJob(partValues(index, field, part));
    expect(values.join()).toBe(part.cut(whole).join());
  }
});
