import { chartCaution } from "@/charts/quilt/caution";
import { chartLand } from "@/charts/quilt/land";
import { chartsLayer } from "@/charts/quilt/layer";
import { chartsAt } from "@/charts/quilt/order";
import { chartStyle } from "@/charts/style";
import { loadCharts } from "@/cli/charts";
import { worldX, worldY } from "@/geo/mercator";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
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
  return { seen, draw };
}

const coastal = flat(BLUE, 200_000, [-1, -1, 1, 1]);
const harbour = flat(RED, 12_000, [-0.002, -0.002, 0.002, 0.002]);

test("the detailed chart lies on the coarse one, and a buoy on both is drawn once", async () => {
  const { seen, draw } = quiltOf([coastal, harbour]);
  const { at } = await draw(ORIGIN, 15);
  expect([at(200, 200), at(10, 10)]).toEqual([RED, BLUE]);
  expect(seen.buoys).toEqual([RED]);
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

  test("a cell's land blocks a leg, and its water does not", async () => {
    const { charts, openFile } = await load("chesapeake/US5MD1MC");
    const coast = new Coast([chartLand(charts, openFile)]);
    coast.isNear(38.97, -76.46, 0.01, 0.01);
    await runJob(coast.load());
    expect(coast.blocksLeg(38.975, -76.465, 38.9787, -76.491)).toBe(true);
    expect(coast.blocksLeg(38.975, -76.465, 38.965, -76.455)).toBe(false);
  });
});
