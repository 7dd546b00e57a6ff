import fc from "fast-check";

import { searchCatalogue } from "@/charts/harbour/search";
import { bboxFromSpan } from "@/geo/bbox";
import { bearingDeg, distanceM, travel } from "@/geo/sphere";
import { runJob } from "@/jobs/runner";

const entry = (name, bbox = null, country = null) => ({ id: name, name, bbox, country });
const PORTS = [
  entry("Bahía Blanca", [-39, -62.4, -38.7, -62], "Argentina"),
  entry("Tromsø", [69.6, 18.9, 69.7, 19], "Norway"),
  entry("L’Aber-Wrac’h"),
  entry("Taveuni", [-17, 179.9, -16.7, -179.8]),
  entry("Blanc-Sablon"),
];
const search = (entries, query) => runJob(searchCatalogue(entries, query));
const namesOf = async (query, entries = PORTS) =>
  (await search(entries, query)).entries.map(({ name }) => name);

test.each([
  ["BAHIA", ["Bahía Blanca"]],
  ["argentina blanca", ["Bahía Blanca"]],
  ["tromso", ["Tromsø"]],
  ["aber wrac'h", ["L’Aber-Wrac’h"]],
  ["blanc", ["Blanc-Sablon", "Bahía Blanca"]],
  ["oslo", []],
])("finds %s by name", async (name, found) => expect(await namesOf({ name })).toEqual(found));

test("a search by place crosses 180°, and counts the entries that it cannot place", async () => {
  const bbox = [-18, -179.9, -16, -179];
  expect(await search(PORTS, { bbox })).toEqual({ entries: [PORTS[3]], total: 1, unplaced: 2 });
  expect((await search(PORTS, { bbox, name: "blanc" })).unplaced).toBe(1);
  expect(await search(PORTS, { offset: 4, limit: 3 })).toMatchObject({ total: 5, unplaced: 0 });
  expect(await namesOf({ offset: 4, limit: 3 })).toEqual(["Tromsø"]);
});

test("distance is to a chart's edge, from anywhere on a leg", async () => {
  const charts = [entry("Off", [1, 4, 2, 5]), entry("Crossed", [-9, 7, 1, 7.01])];
  const near = [0, 10, 10].map((lon) => ({ lat: 0, lon }));
  const { entries } = await search(charts, { near });
  expect(entries.map((each) => each.distanceM)).toEqual([0, 111_194]);
  expect(await namesOf({ near, withinM: 111_000 }, charts)).toEqual(["Crossed"]);
  expect(await namesOf({ near, withinM: 111_300 }, charts)).toEqual(["Crossed", "Off"]);
});

test("pages along a route agree with measuring from many points of it", async () => {
  const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const point = fc.record({ lat: degrees(55, 65), lon: degrees(170, 190) });
  const box = fc.tuple(point, degrees(0, 3), degrees(0, 3));
  const route = fc.array(point, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.array(box, { minLength: 6 }), route, async (boxes, near) => {
    const charts = boxes.map(([{ lat, lon }, high, wide], index) =>
      entry(`Port ${index}`, bboxFromSpan(lat, lon, lat + high, wide)),
    );
    const least = new Map();
    for (const [index, to] of near.entries()) {
      const from = near[index - 1] ?? to;
      for (let step = 0; step <= 200; step++) {
        const at = travel(from, bearingDeg(from, to), (distanceM(from, to) * step) / 200);
        for (const each of (await search(charts, { near: [at] })).entries) {
          least.set(each.id, Math.min(each.distanceM, least.get(each.id) ?? Infinity));
        }
      }
    }
    const all = (await search(charts, { near })).entries;
    expect(all).toHaveLength(charts.length);
    for (const each of all) {
      expect(each.distanceM).toBeLessThanOrEqual(least.get(each.id) + 2);
      expect(each.distanceM).toBeGreaterThan(least.get(each.id) - 4200);
    }
    expect((await search(charts, { near, offset: 2, limit: 2 })).entries).toEqual(all.slice(2, 4));
    const { total } = await search(charts, { near, withinM: 100_000 });
    expect(total).toBe(all.filter((each) => each.distanceM < 100_000).length);
  });
  await fc.assert(property, { seed: 10, numRuns: 20 });
});
