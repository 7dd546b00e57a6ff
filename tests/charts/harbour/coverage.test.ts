import { uncoveredPorts, uncoveredStretches } from "@/charts/harbour/coverage";

const DEGREE_M = 111_194.93;
const chartOf = (bbox, more = {}) => ({ status: "ready", bbox, coverage: [], scale: 1e4, ...more });
const route = (...places) => places.map(([lat, lon]) => ({ lat, lon }));
const inDegrees = (points, charts) =>
  uncoveredStretches(points, charts).map(({ startM, lengthM }) =>
    [startM, lengthM].map((metres) => Number((metres / DEGREE_M).toFixed(4))),
  );

test("a narrow hole in a chart's outline is found, and charts that meet leave no gap", () => {
  const coverage = [
    [0, -1, 1, -1, 1, 1, 0, 1],
    [0.5, -0.1, 0.501, -0.1, 0.501, 0.1, 0.5, 0.1],
  ];
  const charts = [chartOf([-1, 0, 1, 1], { coverage }), chartOf([-1, 1, 1, 2])];
  expect(inDegrees(route([0, 0.1], [0, 3.1]), charts)).toEqual([
    [0.4, 0.001],
    [1.9, 1.1],
  ]);
});

test("a stretch runs on round a corner, and overlays cover nothing", () => {
  const points = route([0, 0], [0, 0.01], [0, 0.01], [0.01, 0.01]);
  const charts = [chartOf([-1, -1, 1, 1], { isOverlay: true })];
  expect(inDegrees(points, charts)).toEqual([[0, 0.02]]);
  expect(uncoveredStretches(points, charts)[0].points).toHaveLength(3);
});

test("charts and routes may cross 180°", () => {
  expect(inDegrees(route([0, -178], [0, 178]), [chartOf([-1, 179, 1, -179.5])])).toEqual([
    [0, 1.5],
    [3, 1],
  ]);
});

test("a great circle leaves a chart that holds both its ends", () => {
  const [stretch, ...others] = uncoveredStretches(route([50, -40], [50, -10]), [
    chartOf([49, -41, 50.5, -9]),
  ]);
  expect(others).toEqual([]);
  expect(stretch.points[0].lat).toBeCloseTo(50.5, 4);
  expect(stretch.points.at(-1).lat).toBeCloseTo(50.5, 4);
});

test("a port needs a chart of harbour scale", () => {
  const coastal = chartOf([-1, -1, 1, 2], { scale: 150_000 });
  const points = route([0, 0], [0, 1]);
  expect(uncoveredPorts(points, [coastal, chartOf([-0.1, -0.1, 0.1, 0.1])])).toEqual([
    { end: "finish", at: points[1], best: coastal },
  ]);
  expect(uncoveredPorts(points, []).map(({ best }) => best)).toEqual([null, null]);
});
