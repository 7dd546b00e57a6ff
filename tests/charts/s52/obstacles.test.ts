import { ISOLATED_DANGER } from "@/charts/s52/dangers";
import { drawListOf } from "@/charts/s52/marks";
import { planMark } from "@/charts/s52/marksPlan";
import { traceCell } from "@/charts/s52/paint";
import { chartStyle } from "@/charts/style";
import { runJob } from "@/jobs/runner";
import { cameraAt, Projection } from "@/map/camera";
import { corpusCell } from "@tests/support/cells";
import { describeCorpus } from "@tests/support/corpus";

const style = { ...chartStyle("day"), heightUnit: "m" };
const POINT = { kind: "point", lon: 1, lat: 1, quality: 0 };
const edge = { index: 0, points: Float64Array.of(0, 0, 0, 2, 2, 2, 2, 0, 0, 0), quality: 0 };
const LINE = { kind: "line", edges: [{ edge }] };
const AREA = { kind: "area", rings: [[{ edge }]] };

const feature = (name, geometry, attributes) => ({ class: name, geometry, attributes, group: 2 });
const cellOf = (...features) => ({ name: "XX", features, edges: [edge], search: () => features });
const markOf = (one, ...others) => planMark(one, cellOf(one, ...others), style, 5);

test.each([
  ["LNDARE", true],
  ["OFSPLF", true],
  ["BUISGL", false],
])("a %s point outlasts its SCAMIN: %s", (name, stays) => {
  expect(markOf(feature(name, POINT, { SCAMIN: "20000" })).atEveryScale).toBe(stays);
});

test.each([
  ["LNDARE", true],
  ["SLCONS", true],
  ["BRIDGE", true],
  ["CBLOHD", true],
  ["cblohd", true],
  ["ROADWY", false],
])("a %s line outlasts its SCAMIN: %s", async (name, stays) => {
  const cell = cellOf(feature(name, LINE, { SCAMIN: "20000" }));
  const batches = await runJob(
    traceCell(cell, { zoom: 6, x: 32, y: 31 }, { style, scale: 48_000 }),
  );
  expect(batches.length > 0).toBe(stays);
});

test("an inland chart has its clearances, symbols and isolated dangers too", () => {
  expect(markOf(feature("bridge", AREA, { VERCLR: "6.4" })).captions[0].text).toBe("clr 6.4 m");
  expect(markOf(feature("sistat", POINT, {})).symbols).toEqual(
    markOf(feature("SISTAT", POINT, {})).symbols,
  );
  const wreck = feature("WRECKS", POINT, { VALSOU: "1" });
  expect(markOf(wreck, feature("depare", AREA, { DRVAL1: "8" })).symbols).toEqual([
    ISOLATED_DANGER,
  ]);
});

describeCorpus("a harbour cell", () => {
  test("has every buoy, beacon and light when shown at a seventh of its scale", async () => {
    const cell = corpusCell("boston/US5BOSCD");
    const camera = cameraAt({ lat: 42.34, lon: -70.99 }, 13);
    const projection = new Projection(camera, { width: 2000, height: 2000 });
    const view = { style: { ...style, today: "2026-07-01" }, scale: projection.scaleDenominator };
    const { marks } = await runJob(drawListOf(cell, { projection }, view));
    const count = (features) => features.filter((f) => /^(BOY|BCN|LIGHTS)/.test(f.class)).length;
    expect(count(cell.features)).toBeGreaterThan(50);
    expect(count(marks.map(({ mark }) => mark.feature))).toBe(count(cell.features));
  });
});
