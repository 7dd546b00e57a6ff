import { snapshot } from "valtio/vanilla";

import { baseLand } from "@/charts/base/land";
import { CHART_FORMATS } from "@/charts/formats";
import { chartCaution } from "@/charts/quilt/caution";
import { chartLegend } from "@/charts/quilt/facts";
import { landForRoute } from "@/charts/quilt/land";
import { chartsLayer } from "@/charts/quilt/layer";
import { landOutside, openingAt } from "@/charts/quilt/openings";
import { chartsAt, shownScale } from "@/charts/quilt/order";
import { overlaysAt, raiseOverlay, setOpacity } from "@/charts/quilt/overlays";
import { sseMessage } from "@/charts/s63/scheme/sse";
import { chartChoice, chartStyle } from "@/charts/style";
import { loadCharts } from "@/cli/charts";
import { worldX, worldY } from "@/geo/mercator";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { openAsset } from "@/platform/assets";
import { Coast } from "@/routing/engine/land/coast";
import { corpusPath, describeCorpus } from "@tests/support/corpus";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const [RED, GREEN, BLUE] = ["#FF0000", "#00FF00", "#0000FF"];
const ORIGIN = { lat: 0, lon: 0 };

/** A chart of one flat colour, which is also its name. */
function flat(name, scale, bbox, coverage = []) {
  return { id: name, name, scale, bbox, coverage, status: "ready" };
}

function quiltOf(charts, buoy = ORIGIN) {
  const seen = { opened: new Set(), buoys: [], problems: [], revision: 0 };
  const layer = chartsLayer({
    charts: () => charts,
    revision: () => seen.revision,
    style: chartStyle,
    report: (problems) => (seen.problems = problems),
    *open({ name }) {
      seen.opened.add(name);
      if (name === "broken") throw new Error("It is cut short.");
      return {
        bytes: 1,
        *paint(canvas, _tile, _view, graphics) {
          canvas.drawPaint(graphics.fill(name.startsWith("#") ? name : RED));
        },
        *marks() {
          return {
            drawSymbols(_canvas, _scene, _labels, isShown) {
              if (isShown(worldX(buoy.lon), worldY(buoy.lat))) seen.buoys.push(name);
            },
            drawText() {},
          };
        },
      };
    },
  });
  const draw = async (at, zoom) => pictureOf([layer], await sceneOf(cameraAt(at, zoom)));
  return { seen, draw, layer };
}

const coastal = flat(BLUE, 200_000, [-1, -1, 1, 1]);
const harbour = flat(RED, 12_000, [-0.002, -0.002, 0.002, 0.002]);

test("the detailed chart lies on the coarse one, and a buoy on both is drawn once", async () => {
  const { seen, draw } = quiltOf([coastal, harbour]);
  const { at } = await draw(ORIGIN, 15);
  expect([at(200, 200), at(10, 10)]).toEqual([RED, BLUE]);
  expect(seen.buoys).toEqual([RED]);
});

test("buoys appear although the chart keeps moving and its tiles are never finished", async () => {
  const { seen, layer } = quiltOf([coastal]);
  const scene = await sceneOf(cameraAt(ORIGIN, 12));
  const clock = jest.spyOn(performance, "now");
  for (const nowMs of [0, 1000]) {
    clock.mockReturnValue(nowMs);
    Array.from(layer.prepare(scene, { show() {}, superseded: true }));
  }
  clock.mockRestore();
  await pictureOf([{ title: layer.title, draw: layer.draw }], scene);
  expect(seen.buoys).toEqual([BLUE]);
});

test("a detailed chart is not opened from far out", async () => {
  const { seen, draw } = quiltOf([coastal, harbour]);
  const { at } = await draw(ORIGIN, 8);
  expect([at(200, 200), at(10, 10)]).toEqual([BLUE, "clear"]);
  expect([...seen.opened]).toEqual([BLUE]);
});

test("a hole in the coverage shows the chart beneath, with its buoy", async () => {
  const square = (r) => [-r, -r, r, -r, r, r, -r, r];
  const holed = { ...harbour, coverage: [square(0.002), square(0.001)] };
  const { seen, draw } = quiltOf([coastal, holed]);
  const { at } = await draw(ORIGIN, 15);
  expect([at(200, 200), at(235, 200)]).toEqual([BLUE, RED]);
  expect(seen.buoys).toContain(BLUE);
});

test.each([14.3, 20])("neighbours meet without a seam across 180° at zoom %d", async (zoom) => {
  const across = flat(RED, 12_000, [-1, 179, 1, -179.9999]);
  const { draw } = quiltOf([across, flat(GREEN, 12_000, [-1, -179.9999, 1, -179])]);
  const { at, rgba } = await draw({ lat: 0, lon: 180 }, zoom);
  expect([at(0, 150), at(399, 150)]).toEqual([RED, GREEN]);
  // Scaling a tile may mix the two, but a gap would be clear or bring in the grey's blue.
  expect(new Set(rgba.filter((_, i) => i % 4 === 2))).toEqual(new Set([0]));
  expect(new Set(rgba.filter((_, i) => i % 4 === 3))).toEqual(new Set([255]));
});

test("a broken chart is named and the next takes its place", async () => {
  const { seen, draw } = quiltOf([coastal, { ...harbour, name: "broken" }]);
  expect((await draw(ORIGIN, 15)).at(200, 200)).toBe(BLUE);
  expect(seen.buoys).toEqual([BLUE]);
  expect(seen.problems).toEqual(["Chart broken could not be drawn: It is cut short."]);
});

test("a change to the library repaints the tiles", async () => {
  const charts = [coastal, harbour];
  const { seen, draw } = quiltOf(charts);
  await draw(ORIGIN, 15);
  charts.pop();
  seen.revision++;
  expect((await draw(ORIGIN, 15)).at(200, 200)).toBe(BLUE);
});

test("the caution follows the chart on top", () => {
  const cautionAt = (lat) => chartCaution([coastal, harbour], { lat, lon: 0 }, 20_000);
  expect(cautionAt(0)).toBeNull();
  expect(cautionAt(0.5)).toMatch(/^Overscale ×10:/);
  expect(cautionAt(2)).toBe("Base map: no depths or rocks");
});

describeCorpus("real cells", () => {
  const load = (...paths) => loadCharts(paths.map((path) => corpusPath(`s57/${path}`)));
  const middleOf = ({ bbox: [s, w, n, e] }) => ({ lat: (s + n) / 2, lon: (w + e) / 2 });
  const namesAt = (...query) =>
    chartsAt(...query).map(({ name }) => name.toUpperCase().slice(0, 8));

  test("the S-64 harbour cells lie on the approach cell only when close in", async () => {
    const { charts } = await load("iho-s64/power-up");
    const at = middleOf(charts.find(({ name }) => name.startsWith("GB5X01NW")));
    expect(namesAt(charts, at, 25_000)).toEqual(["GB5X01NW", "GB4X0000"]);
    expect(namesAt(charts, at, 300_000)[0]).toBe("GB4X0000");
  });

  test.each([
    ["iho-s64/power-up", "GB5X01NW"],
    ["west-coast", "US5WA22M"],
  ])("in %s only %s has its symbols at its middle", async (folder, cell) => {
    const { charts } = await load(folder);
    const middle = middleOf(charts.find(({ name }) => name.startsWith(cell)));
    const { seen, draw } = quiltOf(charts, middle);
    await draw(middle, 15);
    expect(seen.buoys).toEqual([cell]);
  });

  test("us1wc01m covers Tacoma, but not all of its box", async () => {
    const { charts } = await load("west-coast");
    const middle = (cell) => middleOf(charts.find(({ name }) => name.startsWith(cell)));
    expect(namesAt(charts, middle("US5WA22M"), 20_000)).toEqual(["US5WA22M", "US1WC01M"]);
    expect(namesAt(charts, middle("US5CA16M"), 20_000)).not.toContain("US1WC01M");
  });

  test("a cell's land blocks a leg, and its water is open round a route's end", async () => {
    const { charts, openFile } = await load("chesapeake");
    const base = baseLand(() => openAsset("baseChart"));
    const coastFor = (...ends) => new Coast(landForRoute(base, charts, openFile, ends));
    const spaCreek = { lat: 38.9752, lon: -76.483 };
    expect(await runJob(coastFor().sourceWithLandAt(spaCreek))).toMatch(/base chart/);
    const coast = coastFor(spaCreek);
    expect(await runJob(coast.sourceWithLandAt(spaCreek))).toBeNull();
    coast.isNear(38.97, -76.46, 0.01, 0.01);
    await runJob(coast.load());
    expect(coast.blocksLeg(38.975, -76.465, 38.9787, -76.491)).toBe(true);
    expect(coast.blocksLeg(38.9752, -76.483, 38.9772, -76.478)).toBe(false);
  });
});

test.each([0, 180])("an opening at %d° stays in its cell, and leads into no land", async (lon) => {
  const shifted = (ring) => ring.map((deg, i) => (i % 2 ? deg : deg + lon));
  // The cell's north-east corner has no data.
  const outline = shifted([-0.1, -0.1, 0.1, -0.1, 0.1, 0.01, -0.04, 0.01, -0.04, 0.1, -0.1, 0.1]);
  const bbox = [-0.1, lon - 0.1, 0.1, lon ? -179.9 : 0.1];
  const cell = { ...flat("cell", 12_000, bbox, [outline]), warnings: [] };
  const end = { lat: 0, lon: lon - 0.05 };
  expect(openingAt([{ ...cell, scale: 80_000 }], end)).toBeNull();
  expect(openingAt([{ ...cell, warnings: ["1 object has a damaged outline"] }], end)).toBeNull();
  const ground = {
    kind: "area",
    rings: [Float64Array.from(shifted([-1, -1, 0, -1, 0, 1, -1, 1]))],
  };
  const source = {
    name: "ground",
    *shapesIn() {
      return [ground];
    },
  };
  const coast = new Coast([landOutside(source, [openingAt([cell], end)])]);
  const isLand = async (lat, east) =>
    !!(await runJob(coast.sourceWithLandAt({ lat, lon: lon + east })));
  expect([await isLand(0, -0.05), await isLand(-0.03, -0.08)]).toEqual([false, false]);
  expect([await isLand(0.011, -0.039), await isLand(-0.04, -0.05)]).toEqual([true, true]);
  coast.isNear(0, end.lon, 0.04, 0.04);
  await runJob(coast.load());
  expect(coast.blocksLeg(0.001, end.lon, -0.03, lon - 0.08)).toBe(false);
  expect(coast.blocksLeg(0.001, end.lon, -0.04, end.lon)).toBe(true);
  expect(coast.blocksLeg(0.001, end.lon, 0.001, lon - 0.09)).toBe(true);
});

test("a cell of buoys alone opens no harbour, and lets the next cell do so", async () => {
  const area = (west, east) => ({
    kind: "area",
    rings: [Float64Array.of(west, 0, east, 0, east, 1, west, 1)],
  });
  const open = jest.spyOn(CHART_FORMATS.s57, "open").mockImplementation(function* ({ name }) {
    return {
      bytes: 1,
      *land() {
        return name === "buoys" ? [] : [area(0.51, 0.9)];
      },
    };
  });
  const base = {
    name: "base",
    *shapesIn() {
      return [area(0.49, 0.9)];
    },
  };
  const [buoys, harbour] = [flat("buoys", 2000), flat("harbour", 12_000)].map((cell) => ({
    ...cell,
    format: "s57",
    bbox: [0.4, 0.4, 0.6, 0.6],
    warnings: [],
  }));
  const end = { lat: 0.5, lon: 0.5 };
  const isLand = async (cells, lon) => {
    const coast = new Coast(landForRoute(base, cells, null, [end]));
    return !!(await runJob(coast.sourceWithLandAt({ ...end, lon })));
  };
  expect(await isLand([buoys], 0.52)).toBe(true);
  expect(await isLand([buoys, harbour], 0.52)).toBe(true);
  expect(await isLand([buoys, harbour], 0.5)).toBe(false);
  open.mockRestore();
});

describe("the sailor's choices", () => {
  const defaults = { ...snapshot(chartChoice) };
  afterEach(() => Object.assign(chartChoice, defaults));
  const raster = (name, scale) => ({ ...flat(name, scale, [-1, -1, 1, 1]), isRaster: true });
  const overlay = (name, bbox = [-1, -1, 1, 1]) => ({ ...flat(name, null, bbox), isOverlay: true });
  const order = (charts, scale) => chartsAt(charts, ORIGIN, scale).map(({ name }) => name);
  const mixed = [harbour, coastal, raster("plan", 40_000), raster("ocean", 3_000_000)];

  test.each([
    ["scale", 20_000, [RED, "plan", BLUE, "ocean"]],
    ["scale", 120_000, ["plan", BLUE, RED, "ocean"]],
    ["scale", 600_000, [BLUE, "ocean", "plan"]],
    ["raster", 20_000, ["plan", RED, "ocean", BLUE]],
    ["vector", 80_000, [RED, BLUE, "plan", "ocean"]],
  ])("preferring %s at 1:%d", (prefer, scale, expected) => {
    chartChoice.prefer = prefer;
    expect(order(mixed, scale)).toEqual(expected);
  });

  test("a tile set shows out to its coarsest level", () => {
    const tiles = raster("tiles", 5_000);
    expect(order([tiles], 2_000_000)).toEqual([]);
    expect(order([{ ...tiles, coarsestScale: 1_000_000 }], 2_000_000)).toEqual(["tiles"]);
  });

  test.each([
    ["png", 32],
    ["pbf", 8],
  ])(
    "%s tiles leave the quilt past 1:%d of their size, where they paint nothing",
    (format, most) => {
      const coarsestScale = shownScale(harbour, 12);
      const chart = { ...harbour, isRaster: format !== "pbf", scale: coarsestScale, coarsestScale };
      const ranked = (times) => order([{ ...chart, tiles: { format } }], coarsestScale * times);
      expect([ranked(most), ranked(2 * most)]).toEqual([[RED], []]);
    },
  );

  test("a pinned chart is on top at any zoom until it is unpinned", async () => {
    const { draw } = quiltOf([coastal, harbour]);
    chartChoice.pinnedId = BLUE;
    expect((await draw(ORIGIN, 15)).at(200, 200)).toBe(BLUE);
    chartChoice.pinnedId = null;
    expect((await draw(ORIGIN, 15)).at(200, 200)).toBe(RED);
    chartChoice.pinnedId = RED;
    expect(order(mixed, 5_000_000)[0]).toBe(RED);
  });

  test("margins widen a raster to its sheet", async () => {
    const { draw } = quiltOf([
      coastal,
      { ...harbour, sheet: { bbox: coastal.bbox, coverage: [] } },
    ]);
    expect((await draw(ORIGIN, 15)).at(10, 10)).toBe(BLUE);
    chartChoice.margins = true;
    expect((await draw(ORIGIN, 15)).at(10, 10)).toBe(RED);
  });

  test("overlays lie on the quilt in order and at their opacity, and hide no buoy", async () => {
    const charts = [coastal, overlay(GREEN), overlay(RED)];
    const { seen, draw } = quiltOf(charts);
    const centre = async () => (await draw(ORIGIN, 12)).at(200, 200);
    expect(await centre()).toBe(GREEN);
    expect(seen.buoys).toContain(BLUE);
    raiseOverlay(charts, charts[2]);
    expect(await centre()).toBe(RED);
    setOpacity(charts[2], 0.5);
    // Half of each, as Skia rounds it in whole numbers.
    expect(await centre()).toBe("#807E00");
  });

  test("an overlay has no grey, and one of a single point is drawn and asked", async () => {
    const point = overlay("#00000000", [0, 0, 0, 0]);
    const { seen, draw } = quiltOf([point]);
    expect((await draw(ORIGIN, 12)).at(200, 200)).toBe("clear");
    expect(seen.opened.size).toBe(1);
    const near = (lon) => overlaysAt([point], { lat: 0, lon }, 10_000, 50);
    expect([near(0.0003), near(0.001)]).toEqual([[point], []]);
  });

  test("a raster always says what its soundings are in", () => {
    const bare = { ...raster("plan", 1), warnings: [] };
    const facts = [
      { label: "Depth units", value: "Feet" },
      { label: "Datum", value: "NAD83" },
    ];
    expect(chartLegend(bare)).toBe("Depth units not stated");
    expect(chartLegend({ ...bare, facts, date: "2012-03-01", warnings: ["Cut off."] })).toBe(
      "Depth units: Feet · NAD83 · 2012-03-01 · 1 warning",
    );
    expect(chartLegend({ ...harbour, warnings: [] })).toBe("");
  });

  test("a protected cell's warning is on the chart, unless it has a notice of its own", () => {
    const legendOf = (sse, ...warnings) => chartLegend({ ...harbour, sse, warnings });
    expect(legendOf([9], sseMessage(9, "US5BOSCD.002"))).toMatch(/1 warning$/);
    expect(legendOf([26], "Update 2 was not applied.")).toMatch(/1 warning$/);
    expect(legendOf([23], sseMessage(23, "update 2"))).toBe("");
  });
});
