import { cameraAt, Projection } from "@/map/camera";
import { chartText } from "@/map/chartText";
import { Compositor } from "@/map/compositor";
import { CollisionGrid } from "@/map/labels";

const picture = { dispose() {} };
const graphics = {
  skia: {
    XYWHRect: () => ({}),
    PictureRecorder: () => ({
      beginRecording: () => ({ drawPicture() {} }),
      finishRecordingAsPicture: () => picture,
      dispose() {},
    }),
  },
};
const projection = new Projection(cameraAt({ lat: 50, lon: 0 }, 8), { width: 10, height: 10 });
const scene = { graphics, projection, pixelRatio: 1, theme: "day", timeMs: 0 };

function compose(layers, nextFrame = setImmediate) {
  const host = { present: jest.fn(), report: jest.fn(), nextFrame };
  const compositor = new Compositor(layers, host);
  const rest = async () => {
    do await new Promise((resolve) => setTimeout(resolve, 2));
    while (!compositor.settled);
  };
  return { compositor, host, rest };
}

test("the slider redraws only the layers that follow time, and a still chart draws nothing", async () => {
  const chart = { title: "Chart", draw: jest.fn() };
  const weather = { title: "Weather", followsTime: true, draw: jest.fn() };
  const { compositor, host, rest } = compose([chart, weather]);
  for (const timeMs of [0, 1, 1]) {
    compositor.show({ ...scene, timeMs });
    await rest();
  }
  expect(chart.draw).toHaveBeenCalledTimes(1);
  expect(weather.draw).toHaveBeenCalledTimes(2);
  expect(host.present).toHaveBeenCalledTimes(2);
});

test("a layer that keeps clear of the chart's text is drawn again when that arrives", async () => {
  const grid = new CollisionGrid();
  let arrive, seen;
  const chart = { title: "Chart", draw() {}, watch: (changed) => void (arrive = changed) };
  const draw = () => (seen = chartText.gridsOf(projection));
  const { compositor, rest } = compose([chart, { title: "Tides", followsChartText: true, draw }]);
  compositor.show(scene);
  await rest();
  chart.draw = () => chartText.keep(projection, "chart", grid);
  arrive();
  await rest();
  expect(seen).toEqual([grid]);
});

test("what is quick to prepare for a new view is recorded once, even when the frame comes first", async () => {
  const layer = { title: "Chart", *prepare() {}, draw: jest.fn() };
  const { compositor, rest } = compose(
    [layer],
    (then) => void Promise.resolve().then(() => process.nextTick(then)),
  );
  await new Promise((resolve) => setTimeout(resolve, 30));
  compositor.show(scene);
  await rest();
  expect(layer.draw).toHaveBeenCalledTimes(1);
});

test("a burst of scenes ends with the newest prepared", async () => {
  const prepared = [];
  function* prepare({ timeMs }) {
    yield;
    prepared.push(timeMs);
  }
  const { compositor, rest } = compose([
    { title: "Weather", followsTime: true, prepare, draw() {} },
  ]);
  for (const timeMs of [1, 2, 3]) compositor.show({ ...scene, timeMs });
  await rest();
  expect(prepared).toEqual([1, 3]);
});

test("a failing layer is reported, spares the others, and is cleared when it recovers", async () => {
  const broken = {
    title: "Weather",
    followsTime: true,
    draw(_, { timeMs }) {
      if (timeMs === 0) throw new Error("Field 3 is damaged");
    },
  };
  const boat = { title: "Boat", draw: jest.fn() };
  const { compositor, host, rest } = compose([broken, boat]);
  compositor.show(scene);
  await rest();
  expect(host.report).toHaveBeenLastCalledWith(broken, "Field 3 is damaged");
  expect(boat.draw).toHaveBeenCalled();
  compositor.show({ ...scene, timeMs: 1 });
  await rest();
  expect(host.report).toHaveBeenLastCalledWith(broken, null);
});
