import fc from "fast-check";

import { memorySource } from "@/bytes/source";
import { decodeTile, encodeTile } from "@/charts/base/format";
import { baseLand } from "@/charts/base/land";
import { runJob } from "@/jobs/runner";
import { openAsset } from "@/platform/assets";

import { readIslets } from "../../../scripts/baseChart/sources";

const land = baseLand(() => openAsset("baseChart"));

function holds({ rings }, lat, lon) {
  let inside = false;
  for (const ring of rings) {
    for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
      const [x1, y1, x2, y2] = [ring[j], ring[j + 1], ring[i], ring[i + 1]];
      if (y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
        inside = !inside;
    }
  }
  return inside;
}

test.each([
  ["the Isle of Wight", 50.68, -1.3, true],
  ["Hurst Narrows", 50.704, -1.543, false],
  ["the Strait of Messina", 38.24, 15.63, false],
  ["the Sahara", 23, 10, true],
  ["the middle of the Atlantic", 30, -40, false],
  ["Taveuni, west of 180°", -16.85, 179.99, true],
  ["Taveuni, east of 180°", -16.85, -179.99, true],
  ["Ushant", 48.46, -5.08, true],
])("knows whether %s is land", async (_, lat, lon, expected) => {
  const shapes = await runJob(land.shapesIn([lat, lon, lat, lon]));
  expect(shapes.some((shape) => holds(shape, lat, lon))).toBe(expected);
});

test("a box across 180° has both sides, with every longitude in range", async () => {
  const shapes = await runJob(land.shapesIn([-18, 179, -16, -179]));
  const lons = shapes.flatMap(({ rings }) => [...rings[0]].filter((_, i) => i % 2 === 0));
  expect([Math.min(...lons), Math.max(...lons)]).toEqual([-180, 180]);
  expect(lons.every((lon) => Math.abs(lon) > 177)).toBe(true);
});

test("the islets reach the router within ten metres", async () => {
  for (const [[lon, lat]] of readIslets().filter((_, i) => i % 500 === 0)) {
    const shapes = await runJob(land.shapesIn([lat, lon, lat, lon]));
    const isNear = (ring) =>
      ring.some((x, i) => i % 2 === 0 && Math.hypot(x - lon, ring[i + 1] - lat) < 0.00009);
    expect([lat, lon, shapes.some(({ rings }) => isNear(rings[0]))]).toEqual([lat, lon, true]);
  }
});

test("a cut or foreign file is refused, not read as open sea", async () => {
  const source = await openAsset("baseChart");
  for (const bytes of [
    await source.read(0, source.size - 1),
    new Uint8Array(3),
    new Uint8Array(1e5),
  ]) {
    const damaged = baseLand(async () => memorySource(bytes));
    await expect(runJob(damaged.shapesIn([0, 0, 1, 1]))).rejects.toThrow("base chart is damaged");
  }
});

test("a tile reads back as it was written", () => {
  const unit = fc.integer({ min: -500, max: 33000 });
  const ring = fc
    .array(fc.tuple(unit, unit), { minLength: 1 })
    .map((pairs) => Int32Array.from(pairs.flat()));
  const count = fc.nat(30_000_000);
  const place = fc.record({
    name: fc.string({ unit: "grapheme" }),
    x: count,
    y: count,
    population: count,
    firstZoom: count,
  });
  const tile = fc.record({ polygons: fc.array(fc.array(ring)), places: fc.array(place) });
  fc.assert(
    fc.property(tile, (written) => {
      expect(decodeTile(encodeTile(written))).toEqual(written);
    }),
    { seed: 1, numRuns: 40 },
  );
});
