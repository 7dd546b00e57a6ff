import fc from "fast-check";

import { cutLength, depthRangeWords } from "@/charts/s57/describeMeasures";
import { pickCell } from "@/charts/s57/pick";
import { readCell } from "@/charts/s57/read/readCell";
import { chartStyle } from "@/charts/style";
import { runJob } from "@/jobs/runner";
import { createFormatters } from "@/units/format";
import { LENGTH_UNITS, NAUTICAL_UNITS } from "@/units/preferences";
import { corpusBytes, corpusJson, describeCorpus, hasCorpus } from "@tests/support/corpus";

const ask = (cell, { lat, lon }, query = {}) =>
  runJob(
    pickCell(cell, {
      at: { lat, lon },
      radiusM: 25,
      scale: 1,
      style: chartStyle("day"),
      format: createFormatters(),
      ...query,
    }),
  );

const HERE = { lat: 10, lon: -179.99 };
const point = (kind, attributes, lat = 10) => ({
  class: kind,
  attributes,
  geometry: { kind: "point", lon: 180.01, lat, quality: 0 },
});
const ring = (half) => {
  const corners = [-1, -1, -1, 1, 1, 1, 1, -1, -1, -1];
  return [{ edge: { points: corners.map((side, i) => (i % 2 ? 10 : 180.01) + side * half) } }];
};
const area = (kind, attributes, ...halves) => ({
  class: kind,
  attributes,
  geometry: { kind: "area", rings: halves.map(ring) },
});
const summaries = async (list, query?) => {
  const features = list.map((feature, index) => ({ ...feature, index, related: [] }));
  return (await ask({ features, search: () => features }, HERE, query)).map((f) => f.summary);
};
const BUOY = point("BOYLAT", { BOYSHP: "2", COLOUR: "3", OBJNAM: "Bay Buoy 4", SCAMIN: "30000" });
const LIGHT = point("LIGHTS", { LITCHR: "2", COLOUR: "3", SIGPER: "4", SCAMIN: "30000" });

test("a buoy and its light are one thing, ahead of the water, across 180°", async () => {
  const soundings = {
    class: "SOUNDG",
    attributes: {},
    geometry: {
      kind: "soundings",
      points: [180.01, 10.0002, 9, 180.01, 10.0001, 2.3],
      qualities: [0, 0],
    },
  };
  const water = area("DEPARE", { DRVAL1: "1.8", DRVAL2: "5" }, 1);
  const holed = area("LNDARE", {}, 2, 1);
  expect(await summaries([water, holed, soundings, LIGHT, BUOY])).toEqual([
    "Red can buoy 4, Fl R 4s",
    "Nearest sounding 2.3 m",
    "Depth 1.8 to 5 m",
  ]);
});

test("a mark too small to be drawn is left out, but never a danger", async () => {
  const rock = point("UWTROC", { WATLEV: "3", VALSOU: "", SCAMIN: "30000" });
  expect(await summaries([BUOY, LIGHT, rock], { scale: 200_000 })).toEqual([
    "Rock, submerged, depth unknown",
  ]);
});

test("depths and clearances are in the sailor's units, cut down", async () => {
  const format = createFormatters({ ...NAUTICAL_UNITS, depth: "ft", height: "ft" });
  const wreck = point("WRECKS", { CATWRK: "2", VALSOU: "1.82" });
  const rock = point("UWTROC", { VALSOU: "-0.31" }, 10.0001);
  const bridge = area("BRIDGE", { VERCLR: "19.8" }, 1);
  expect(await summaries([bridge, rock, wreck], { format })).toEqual([
    "Dangerous wreck, depth 5.9 ft",
    "Rock, dries 1.1 ft",
    "Bridge, clearance 64.9 ft",
  ]);
});

test("a restriction is in words, and a missing clearance is said", async () => {
  const list = [area("RESARE", { RESTRN: "1,27" }, 1), area("BRIDGE", { VERCLR: "" }, 1)];
  expect(await summaries(list)).toEqual([
    "Bridge, no clearance given",
    "Restricted area, anchoring prohibited, speed restricted",
  ]);
});

test("a length is never rounded up, nor cut by more than a tenth", () => {
  const units = fc.constantFrom(LENGTH_UNITS.m, LENGTH_UNITS.ft, LENGTH_UNITS.fathom);
  const isCut = (cm, unit) => {
    const lost = (cm / 100) * unit.scale - parseFloat(cutLength(cm / 100, unit));
    return lost > -1e-6 && lost < 0.1;
  };
  fc.assert(fc.property(fc.integer({ min: -2000, max: 1e6 }), units, isCut), { seed: 6 });
});

test.each([
  [null, null, "depth unknown"],
  [null, 5, "depth less than 5 m"],
  [-2.1, 0, "dries up to 2.1 m"],
  [10.6, null, "depth 10.6 m or more"],
])("the range %s to %s reads %s", (least, most, words) => {
  expect(depthRangeWords(least, most, LENGTH_UNITS.m)).toBe(words);
});

describeCorpus("the corpus's probes", () => {
  const cells = hasCorpus ? corpusJson("s57/expected.json").cells : [];
  test("every probe is found where it is, with its attributes", async () => {
    for (const expected of cells) {
      const path = `s57/${expected.file}`;
      const updates = expected.updateFiles.map((name) => corpusBytes(path.replace(/[^/]+$/, name)));
      const cell = await runJob(readCell(corpusBytes(path), updates));
      const found = async (probe, kind, attributes) => {
        const all = (await ask(cell, probe)).flatMap((each) => [each, ...each.parts]);
        expect(
          all.filter((each) => each.class === kind).map((each) => each.attributes),
        ).toContainEqual(expect.objectContaining(attributes));
      };
      for (const probe of expected.probes ?? []) {
        if ("lat" in probe) await found(probe, probe.class, probe.attributes);
      }
      for (const probe of expected.soundingProbes ?? []) {
        await found(probe, "SOUNDG", { DEPTH: probe.depth });
      }
      for (const { lat, lon, class: kind, ...range } of expected.depthProbes ?? []) {
        const known = Object.entries(range).filter(([, depth]) => depth !== null);
        await found({ lat, lon }, kind, Object.fromEntries(known));
      }
      for (const probe of expected.landProbes ?? []) await found(probe, "LNDARE", {});
    }
  });
});
