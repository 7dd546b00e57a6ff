import { existsSync } from "node:fs";
import path from "node:path";

import { attributeType } from "@/charts/s57/catalogue";
import { partsOf, pointsOf } from "@/charts/s57/geometry";
import { matchesCrc, readExchangeCatalog } from "@/charts/s57/read/exchangeCatalog";
import { cellOf, corpusCell, corpusCellFiles } from "@tests/support/cells";
import { corpusBytes, corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";

const sum = (values) => values.reduce((total, value) => total + value, 0);
const near = (value) => expect.closeTo(value, 6);

function overSegments(uses, measure) {
  const points = pointsOf(uses);
  let total = 0;
  for (let at = 2; at < points.length; at += 2)
    total += measure(points[at - 2], points[at - 1], points[at], points[at + 1]);
  return total;
}
const ringArea = (ring) => Math.abs(overSegments(ring, (x, y, u, v) => (u - x) * (y + v))) / 2;
const areaOf = ({ rings = [] }) => sum(rings.map((ring, hole) => ringArea(ring) * (hole ? -1 : 1)));
const lengthOf = ({ edges = [] }) =>
  sum(partsOf(edges).map((part) => overSegments(part, (x, y, u, v) => Math.hypot(u - x, v - y))));

function areasAt(cell, { lon, lat }, classes) {
  const crosses = (x, y, u, v) => y > lat !== v > lat && lon < x + ((lat - y) / (v - y)) * (u - x);
  const holds = ({ rings = [] }) => sum(rings.map((ring) => overSegments(ring, crosses))) % 2 === 1;
  return cell
    .search(lon, lat, lon, lat)
    .filter((found) => classes.includes(found.class) && holds(found.geometry));
}

function expectProbe(cell, probe) {
  const { class: name, attributes, geometry } = cell.features.find(({ id }) => id === probe.rcid);
  expect(name).toBe(probe.class.replace("OBJL_", "#"));
  for (const [acronym, value] of Object.entries(probe.attributes)) {
    const text = attributes[acronym];
    if (Array.isArray(value)) expect(text.split(",").map(Number)).toEqual(value.map(Number));
    else if (typeof value === "number")
      expect([attributeType(acronym), parseFloat(text)]).toEqual([
        expect.stringMatching(/[EFI]/),
        value,
      ]);
    else expect(text).toBe(value);
  }
  if ("lat" in probe)
    expect(geometry).toMatchObject({ lat: near(probe.lat), lon: near(probe.lon) });
}

const shapeOf = ({ geometry }) => {
  const parts = geometry.rings ?? (geometry.edges && partsOf(geometry.edges));
  return String(parts?.map(pointsOf) ?? geometry.points ?? [geometry.lon, geometry.lat]);
};

function expectUpdateEffects(before, cell, effects) {
  const byId = ({ features }) => new Map(features.map((feature) => [feature.id, feature]));
  const [old, now] = [byId(before), byId(cell)];
  const onlyIn = (a, b) => [...a.keys()].filter((id) => !b.has(id)).sort((x, y) => x - y);
  expect(old.size).toBe(effects.baseFeatureCount);
  expect(onlyIn(now, old)).toEqual(effects.insertedRcids);
  expect(onlyIn(old, now)).toEqual(effects.deletedRcids);
  const moved = cell.features.filter(
    (feature) => old.has(feature.id) && shapeOf(old.get(feature.id)) !== shapeOf(feature),
  );
  expect(moved.length).toBe(effects.geometryChangedCount);
  for (const { rcid, attributes } of effects.valuesRemoved) {
    for (const name of attributes) expect(now.get(rcid).attributes[name] ?? "").toBe("");
  }
  for (const probe of effects.probes) expectProbe(cell, probe);
}

describeCorpus("real cells", () => {
  const { cells, catalogues } = corpusJson("s57/expected.json");

  test.each(cells)("$file", (wanted) => {
    const cell = corpusCell(wanted.file);
    const { name, edition, updateNumber, scale, usageBand: band } = wanted;
    const { features, edges: _edges, coverage: _coverage, ...facts } = cell;
    expect(facts).toMatchObject({
      name: name.toUpperCase(),
      edition,
      updateNumber,
      scale,
      band,
      warnings: [],
      cancelled: false,
    });
    expect(cell.date.replaceAll("-", "")).toBe(wanted.issueDate);
    if (wanted.bbox) expect(cell.bbox).toEqual(wanted.bbox.map(near));

    const counts = {};
    for (const feature of features) {
      const key = feature.class.replace("#", "OBJL_");
      counts[key] = (counts[key] ?? 0) + 1;
    }
    expect(counts).toEqual(wanted.featuresByClass);
    const geometries = (of) =>
      features.filter((feature) => feature.class === of).map(({ geometry }) => geometry);
    for (const [totals, measure] of [
      [wanted.areaDeg2, areaOf],
      [wanted.lengthDeg, lengthOf],
    ]) {
      for (const [of, total] of Object.entries(totals ?? {})) {
        expect(Math.abs(sum(geometries(of).map(measure)) - total)).toBeLessThanOrEqual(
          total * 1e-6,
        );
      }
    }

    const numbers = geometries("SOUNDG").flatMap(({ points }) => [...points]);
    const depths = numbers.filter((_, at) => at % 3 === 2);
    expect(depths.length).toBe(wanted.soundings?.count ?? 0);
    expect(sum(depths)).toBeCloseTo(wanted.soundings?.sum ?? 0, 1);
    for (const { lon, lat, depth } of wanted.soundingProbes ?? []) {
      const isHere = (at) => Math.hypot(numbers[at * 3] - lon, numbers[at * 3 + 1] - lat) < 2e-7;
      expect(depths.filter((_, at) => isHere(at))).toContain(depth);
    }
    for (const probe of wanted.probes) expectProbe(cell, probe);
    for (const probe of wanted.depthProbes ?? []) {
      const found = areasAt(cell, probe, ["DEPARE", "DRGARE"]).map(({ attributes }) =>
        [attributes.DRVAL1, attributes.DRVAL2].map((text) => (text ? Number(text) : null)),
      );
      expect(found).toEqual([[probe.DRVAL1, probe.DRVAL2]]);
    }
    for (const probe of wanted.landProbes ?? [])
      expect(areasAt(cell, probe, ["LNDARE"]).length).toBeGreaterThan(0);
    if (wanted.addedVertex) {
      const { lon, lat } = wanted.addedVertex;
      expect(
        cell.edges.some(({ points }) =>
          points.some((x, at) => Math.hypot(x - lon, points[at + 1] - lat) < 2e-7),
        ),
      ).toBe(true);
    }
    if (wanted.updateEffects)
      expectUpdateEffects(cellOf(corpusCellFiles(wanted.file).base), cell, wanted.updateEffects);
  });

  test.each(catalogues)("$file", ({ file, entries }) => {
    const found = readExchangeCatalog(corpusBytes(`s57/${file}`)).map((entry) => {
      const name = path.join("s57", path.dirname(file), entry.path);
      const check = () => (matchesCrc(entry, corpusBytes(name)) ? "ok" : "wrong");
      const state = !existsSync(corpusPath(name)) ? "absent" : entry.crc ? check() : "no crc";
      return { file: entry.path.replaceAll("/", "\\"), crc: entry.crc, state };
    });
    expect(found).toEqual(entries);
  });

  const boston = corpusCellFiles("boston/US5BOSCD");

  test("a missing update stops the chain and is reported", () => {
    const { updateNumber, warnings } = cellOf(
      boston.base,
      boston.updates.filter((_, at) => at !== 1),
    );
    expect([updateNumber, warnings]).toEqual([1, [expect.stringMatching(/Update 2 is missing/)]]);
  });

  test("a cancellation", () => {
    expect(
      cellOf(boston.base, [...boston.updates, corpusBytes("s57/made/cancel/US5BOSCD.006")])
        .cancelled,
    ).toBe(true);
  });

  test("a re-issue skips the updates that it holds", () => {
    const contents = ({ features }) =>
      Object.fromEntries(
        features.map((feature) => [feature.id, [feature.attributes, shapeOf(feature)]]),
      );
    const reissued = cellOf(corpusCellFiles("made/reissue").base, boston.updates);
    expect(reissued.warnings).toEqual([]);
    expect(contents(reissued)).toEqual(contents(cellOf(boston.base, boston.updates)));
  });

  test("a new edition ignores the old one's files", () => {
    const [old, now] = ["alaska/edition-9", "alaska/edition-17"].map(corpusCellFiles);
    const cell = cellOf(now.base, [old.base, ...old.updates, ...now.updates]);
    expect([cell.edition, cell.updateNumber, cell.features.length, cell.warnings]).toEqual([
      17,
      2,
      2441,
      [],
    ]);
  });
});
