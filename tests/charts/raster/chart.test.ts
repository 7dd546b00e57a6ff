import { failedChart } from "@/charts/library/importer";
import { chartsLayer } from "@/charts/quilt/layer";
import { keepOverviewsOf } from "@/charts/raster/blockStore";
import { rasterChart } from "@/charts/raster/chart";
import { rasterOutline } from "@/charts/raster/outline";
import { averaged, halve } from "@/charts/raster/reduce";
import { repaints } from "@/charts/repaint";
import { chartStyle } from "@/charts/style";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { wrap180 } from "@/geo/position";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { fileStore } from "@/platform/files";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const [RED, GREEN, BLUE, WHITE, BLACK] = ["#FF0000", "#00FF00", "#0000FF", "#FFFFFF", "#000000"];
const QUARTERS = [
  [50, 50, RED],
  [150, 50, GREEN],
  [50, 150, BLUE],
  [150, 150, WHITE],
];
const quarters = (x, y) => QUARTERS[(x >= 100) + 2 * (y >= 100)][2];
const WORDS = {
  [RED]: 0xff0000ff,
  [GREEN]: 0xff00ff00,
  [BLUE]: 0xffff0000,
  [WHITE]: 0xffffffff,
  [BLACK]: 0xff000000,
};
const HERE = { lat: 50, lon: -4 };

/** A square Mercator picture, 200 points wide at zoom 10 whatever its size. */
function imageAt(centre, { size = 200, skewDeg = 0, colour = quarters, ...rest } = {}) {
  const perWorld = (256 * 2 ** 10 * size) / 200;
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((skewDeg * Math.PI) / 180));
  const image = {
    width: size,
    height: size,
    border: null,
    facts: [],
    pixelsRead: 0,
    toPixel(lat, lon) {
      const dx = (wrap180(lon - centre.lon) / 360) * perWorld;
      const dy = (worldY(lat) - worldY(centre.lat)) * perWorld;
      return { x: size / 2 + dx * cos - dy * sin, y: size / 2 + dx * sin + dy * cos };
    },
    toPlace(x, y) {
      const [dx, dy] = [x, y].map((at) => (at - size / 2) / perWorld);
      const lon = wrap180(lonAtX(worldX(centre.lon) + dx * cos + dy * sin));
      return { lat: latAtY(worldY(centre.lat) - dx * sin + dy * cos), lon };
    },
    *readWindow(x, y, w, h, theme) {
      yield;
      if (x < 0 || y < 0 || x + w > size || y + h > size) throw new Error("Outside the picture");
      image.pixelsRead += w * h;
      const words = new Uint32Array(w * h).map(
        (_, i) => WORDS[colour(x + (i % w), y + ((i / w) | 0), theme)],
      );
      return new Uint8Array(words.buffer);
    },
    ...rest,
  };
  return image;
}

const infoOf = (image) => ({
  ...failedChart("kap", "test", ""),
  status: "ready",
  error: null,
  scale: 400_000,
  ...rasterOutline(image),
});

async function draw(
  image,
  centre,
  { theme = "day", margins = false, zoom = 10, info = infoOf(image) } = {},
) {
  const chart = rasterChart(image, info);
  const layer = chartsLayer({
    charts: () => [info],
    revision: () => 0,
    style: (name) => ({ ...chartStyle(name), margins }),
    report: (problems) => expect(problems).toEqual([]),
    *open() {
      yield;
      return chart;
    },
  });
  const scene = await sceneOf(cameraAt(centre, zoom), { theme });
  const { at } = await pictureOf([layer], scene);
  return (x, y) => {
    const point = scene.projection.toScreen(image.toPlace(x, y));
    return at(point.x, point.y);
  };
}

function expectQuarters(colourAt) {
  for (const [x, y, colour] of QUARTERS) expect(colourAt(x, y)).toBe(colour);
  expect([colourAt(97, 5), colourAt(103, 5), colourAt(5, 103)]).toEqual([RED, GREEN, BLUE]);
  expect(colourAt(-4, 100)).toBe("clear");
}

test.each([0, 33, 90, 217])("a chart skewed by %d° lands in its place", async (skewDeg) => {
  expectQuarters(await draw(imageAt(HERE, { skewDeg }), HERE));
});

test.each([179.95, -179.95])(
  "a chart neither goes black nor vanishes at 180°, seen from %d°",
  async (lon) => {
    expectQuarters(await draw(imageAt({ lat: -17, lon: 180 }, { skewDeg: 10 }), { lat: -17, lon }));
  },
);

test("margins show only when switched on", async () => {
  const image = imageAt(HERE);
  image.border = [
    [30, 30],
    [170, 30],
    [170, 170],
    [30, 170],
  ].map(([x, y]) => image.toPlace(x, y));
  const clipped = await draw(image, HERE);
  expect([clipped(15, 15), clipped(50, 50)]).toEqual(["clear", RED]);
  expect((await draw(image, HERE, { margins: true }))(15, 15)).toBe(RED);
});

test("night takes the file's palette, or else leaves no white or blue", async () => {
  const dimmed = await draw(imageAt(HERE), HERE, { theme: "night" });
  expect([dimmed(150, 150), dimmed(50, 150)]).toEqual(["#473012", "#000012"]);
  const colour = (x, y, theme) => (theme === "night" ? RED : WHITE);
  const own = await draw(imageAt(HERE, { colour, themes: ["night"] }), HERE, { theme: "night" });
  expect(own(150, 150)).toBe(RED);
});

test("a pick gives the pixel and its colour", async () => {
  const image = imageAt(HERE, { skewDeg: 33 });
  const [found] = await runJob(
    rasterChart(image, infoOf(image)).pick({ at: image.toPlace(150.5, 20.5) }),
  );
  expect(found.attributes).toEqual({ pixel: { x: 150, y: 20 }, rgb: [0, 255, 0] });
});

test("overviews keep thin lines, resume, mend and go with the chart", async () => {
  const lined = () =>
    imageAt(HERE, { size: 3300, colour: (x, y) => (y % 16 === 3 ? BLACK : WHITE) });
  const [image, GREY] = [lined(), "#F0F0F0"];
  const info = infoOf(image);
  const folder = `overviews/${info.id}`;
  const built = async (work) => {
    const before = repaints.count;
    await work();
    while (repaints.count === before) await new Promise((done) => setTimeout(done, 20));
  };
  await keepOverviewsOf(() => true);
  await built(async () => expect((await draw(image, HERE, { info }))(1600, 1600)).toBe(WHITE));
  expect((await draw(image, HERE, { info }))(1600, 1600)).toBe(GREY);

  // Under another id, as after a kill: nothing in memory, the last block missing, one damaged.
  const later = { ...info, id: "later" };
  const names = (await fileStore.list(folder)).sort();
  for (const name of names.slice(0, -1))
    await fileStore.move(`${folder}/${name}`, `overviews/later/${name}`);
  await (await fileStore.create(`overviews/later/${names.at(-2)}`)).close();
  const again = lined();
  await built(() => draw(again, HERE, { info: later }));
  expect((await draw(again, HERE, { info: later }))(1600, 1600)).toBe(GREY);
  // Tiles at the edge read the picture itself. Building afresh would read all of it.
  expect(again.pixelsRead).toBeLessThan(3300 ** 2 / 2);

  await keepOverviewsOf(() => false);
  expect(await fileStore.list("overviews")).toEqual([]);
}, 60_000);

test("many halvings in stages give what they give one by one", async () => {
  const [size, halvings] = [333, 6];
  const image = imageAt(HERE, { size, colour: (x, y) => ((x * y) % 7 < 2 ? BLACK : WHITE) });
  let expected = await runJob(averaged(image, 0, { x: 0, y: 0, width: size, height: size }, "day"));
  for (let i = 0; i < halvings; i++) expected = halve(expected);
  const box = { x: 0, y: 0, width: 6, height: 6 };
  expect(await runJob(averaged(image, halvings, box, "day"))).toEqual(expected);
});
