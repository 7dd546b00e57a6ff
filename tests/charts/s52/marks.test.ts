import { aidSymbols } from "@/charts/s52/aids/aidSymbols";
import { lookOf } from "@/charts/s52/areas";
import { ISOLATED_DANGER } from "@/charts/s52/dangers";
import { drawListOf } from "@/charts/s52/marks";
import { edgesOf, encloses } from "@/charts/s52/marksAnchors";
import { planMark } from "@/charts/s52/marksPlan";
import { pointSymbol } from "@/charts/s52/points";
import { ART } from "@/charts/s52/pointsArt";
import { soundingSymbol, thinSoundings } from "@/charts/s52/soundings";
import { sketch, solid, square } from "@/charts/s52/symbolPen";
import { MAX_PAGES, SymbolAtlas } from "@/charts/s52/symbolAtlas";
import { captions } from "@/charts/s52/text";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { corpusCell } from "@tests/support/cells";
import { describeCorpus } from "@tests/support/corpus";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const STYLE = {
  theme: "day",
  depthUnit: "m",
  heightUnit: "m",
  safetyDepthM: 5,
  soundings: true,
  lights: true,
  names: true,
  today: "2026-07-01",
};

const pointOf = (name, attributes = {}) => ({
  class: name,
  attributes,
  geometry: { kind: "point", lon: 0, lat: 0, quality: 0 },
});

test.each([
  [2.3, "m", "2_3 strong"],
  [5, "m", "5_0 strong"],
  [5.1, "m", "5_1"],
  [9.99, "m", "9_9"],
  [12, "m", "12"],
  [30.9, "m", "30_9"],
  [31.9, "m", "31"],
  [-1.2, "m", "1_2 strong drying"],
  [1.8, "ft", "5_9 strong"],
  [9.1, "ft", "29"],
  [9.144, "ft", "30"],
  [-0.4, "ft", "1_4 strong drying"],
  [5.4, "fathom", "2_5"],
  [21.9, "fathom", "11"],
])("%f m in %s is drawn as %s", (depthM, depthUnit, figure) => {
  expect(soundingSymbol(depthM, { ...STYLE, depthUnit }, false).key).toBe(`sounding ${figure}`);
});

test("of crowded soundings the shoalest stays", async () => {
  const soundings = [0, 5, 100].map((x, i) => ({
    x,
    y: 0,
    depthM: i + 1,
    symbol: soundingSymbol(i + 1, STYLE, false),
  }));
  expect((await runJob(thinSoundings(soundings, 1))).map(({ depthM }) => depthM)).toEqual([1, 3]);
});

test.each([
  ["BRIDGE", { VERCLR: "12.19" }, "clr 12.1 m"],
  ["BRIDGE", { VERCCL: "3", VERCOP: "40" }, "clr cl 3 m, clr op 40 m"],
  ["CBLOHD", { VERCLR: "20", VERCSA: "17" }, "safe clr 17 m"],
  ["NAVLNE", { ORIENT: "7.5" }, "007.5°T"],
  ["SBDARE", { NATSUR: "4,17", NATQUA: "1,4" }, "fS.bkSh"],
])("%s %j reads %s", (name, attributes, text) => {
  expect(captions(pointOf(name, attributes), STYLE).map((each) => each.text)).toEqual([text]);
});

test("an unknown class is a question mark", () => {
  expect(pointSymbol(pointOf("#9999")).symbol).toBe(ART.unknown);
});

test("in course-up only a symbol with a direction turns", async () => {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, 10, 90));
  const needle = sketch("needle", 40, solid("M-3 0V-18H3V0z"));
  const placed = [
    { symbol: needle, x: 100, y: 100 },
    { symbol: { ...needle, turnDeg: 0 }, x: 200, y: 100 },
  ];
  const draw = (canvas) => new SymbolAtlas(scene.graphics).draw(canvas, scene, placed);
  const { at } = await pictureOf([{ draw }], scene);
  const inked = [at(100, 88), at(88, 100), at(200, 88), at(188, 100)].map((c) => c !== "clear");
  expect(inked).toEqual([true, false, false, true]);
});

test("the atlas stays bounded and still draws everything", async () => {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, 10));
  const atlas = new SymbolAtlas(scene.graphics);
  const placed = Array.from({ length: 150 }, (_, i) => ({
    symbol: sketch(`${i}`, 90, solid(square(1))),
    x: 10 + 2 * i,
    y: 10,
  }));
  const { at } = await pictureOf([{ draw: (canvas) => atlas.draw(canvas, scene, placed) }], scene);
  expect(placed.filter(({ x, y }) => at(x, y) === "clear")).toEqual([]);
  expect(atlas.pages.length).toBeLessThanOrEqual(MAX_PAGES);
});

describeCorpus("marks of real cells", () => {
  test("every class in the NOAA cells has a symbol or a style", () => {
    const missing = new Set();
    for (const place of [
      "alaska/edition-17",
      "alaska/edition-9",
      "boston/US5BOSCC",
      "boston/US5BOSCD",
      "boston/US5BOSDC",
      "chesapeake/US4MD81M",
      "chesapeake/US5MD1MC",
      "west-coast/US5CA16M",
      "west-coast/US5WA22M",
      "west-coast/us1wc01m",
    ]) {
      const cell = corpusCell(place);
      for (const feature of cell.features) {
        const { kind } = feature.geometry;
        if (kind === "none" || kind === "soundings" || aidSymbols(feature, cell)) continue;
        const symbols = planMark(feature, cell, STYLE, 5)?.symbols ?? [];
        const isStyled = lookOf(feature, 5)?.line !== "unknown";
        if (symbols.includes(ART.unknown) || (kind !== "point" && !isStyled && !symbols.length)) {
          missing.add(`${feature.class} ${kind}`);
        }
      }
    }
    expect([...missing]).toEqual([]);
  }, 60_000);

  // Worked out from GDAL's reading of each danger and the depth area beneath it.
  test("isolated dangers are those in safe water, and show at any scale", async () => {
    const cell = corpusCell("iho-s64/hazards/AA3NAVHZ.000");
    const scene = await sceneOf(cameraAt({ lat: 39.92, lon: -104.87 }, 10));
    const { marks } = await runJob(drawListOf(cell, scene, { style: STYLE, scale: 5e7 }));
    const isolated = marks
      .filter(({ mark }) => mark.symbols.includes(ISOLATED_DANGER))
      .map(({ mark: { feature } }) =>
        `${feature.class} ${feature.geometry.kind} ${Number.parseFloat(feature.attributes.VALSOU)}`.replace(
          "NaN",
          "unknown",
        ),
      );
    expect(isolated.sort()).toEqual([
      "OBSTRN area 0",
      "OBSTRN area unknown",
      "OBSTRN area unknown",
      "OBSTRN line -2.2",
      "OBSTRN line unknown",
      "OBSTRN point unknown",
      "UWTROC point 0",
      "WRECKS area 4",
      "WRECKS point 5",
      "WRECKS point unknown",
      "WRECKS point unknown",
    ]);
  });

  test.each([13, 14])("a harbour cell keeps its soundings at zoom %i", async (zoom) => {
    const cell = corpusCell("chesapeake/US5MD1MC");
    const scene = await sceneOf(cameraAt({ lat: 38.975, lon: -76.47 }, zoom));
    const scale = scene.projection.scaleDenominator;
    const { soundings } = await runJob(drawListOf(cell, scene, { style: STYLE, scale }));
    expect(soundings.length).toBeGreaterThan(50);
  });

  test("an area's mark stands inside it", async () => {
    const cell = corpusCell("chesapeake/US5MD1MC");
    const scene = await sceneOf(cameraAt({ lat: 38.975, lon: -76.47 }, 15));
    const { marks } = await runJob(drawListOf(cell, scene, { style: STYLE, scale: 15_000 }));
    const areas = marks.filter(({ mark }) => mark.feature.geometry.kind === "area");
    expect(areas.length).toBeGreaterThan(5);
    for (const { mark, spots } of areas) {
      for (const spot of spots) expect(encloses(edgesOf(mark.feature.geometry), spot)).toBe(true);
    }
  });
});
