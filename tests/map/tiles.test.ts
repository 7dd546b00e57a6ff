import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { dataOf } from "@/map/graphics";
import { drawTiles, prepareTiles } from "@/map/tiles";
import { pictureOf, sceneOf } from "@tests/support/drawing";

let keys = 0;
function content(scene, colourOf = (tile) => "#FF0000") {
  const painted = [];
  const tiles = {
    key: `test ${keys++}`,
    *paint(canvas, tile) {
      painted.push(tile);
      yield;
      canvas.drawPaint(scene.graphics.fill(colourOf(tile)));
    },
  };
  const drawOnly = { title: "Test", draw: (canvas, view) => drawTiles(canvas, tiles, view) };
  const layer = { ...drawOnly, prepare: (view, turn) => prepareTiles(tiles, view, turn) };
  return { painted, tiles, drawOnly, layer };
}

test.each([0, 17, 45, 203])("translucent tiles neither gap nor overlap, %d° up", async (upDeg) => {
  for (const zoom of [3.3, 20.7]) {
    const scene = await sceneOf(cameraAt({ lat: -17, lon: 179.99999 }, zoom, upDeg));
    const { rgba } = await pictureOf([content(scene, () => "#FF000080").layer], scene);
    expect(new Set(rgba.filter((_, i) => i % 4 === 3))).toEqual(new Set([128]));
  }
});

test("paints from the centre, once, and at no more than twice the points", async () => {
  const scene = await sceneOf({ x: 5.5 / 16, y: 7.5 / 16, zoom: 4, upDeg: 0 }, { pixelRatio: 3 });
  const { painted, layer } = content(scene);
  await pictureOf([layer], scene);
  await pictureOf([layer], scene);
  expect(painted[0]).toEqual({ zoom: 4, x: 5, y: 7, pixels: 512 });
  expect(painted).toHaveLength(9);
});

test("the world wraps at 180°", async () => {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: -180 }, 3));
  const { layer } = content(scene, ({ x }) => ({ 7: "#FF0000", 0: "#00FF00" })[x]);
  const { at } = await pictureOf([layer], scene);
  expect([at(199, 100), at(200, 100)]).toEqual(["#FF0000", "#00FF00"]);
});

test("parents and children stand in for tiles that are not painted yet", async () => {
  const view = (zoom) => sceneOf({ x: 0.5, y: 0.5, zoom, upDeg: 0 });
  const scene = await view(6);
  const { layer, drawOnly } = content(scene, ({ x }) => (x < 32 ? "#FF0000" : "#00FF00"));
  await pictureOf([layer], scene);
  const closer = await pictureOf([drawOnly], await view(9));
  expect([closer.at(5, 5), closer.at(395, 395)]).toEqual(["#FF0000", "#00FF00"]);
  const wider = await pictureOf([drawOnly], await view(5));
  expect([wider.at(5, 5), wider.at(150, 150), wider.at(250, 250)]).toEqual([
    "clear",
    "#FF0000",
    "#00FF00",
  ]);
});

test("stops when a newer scene waits, and skips what the content does not cover", async () => {
  const scene = await sceneOf({ x: 0.5, y: 0.5, zoom: 6, upDeg: 0 });
  const { tiles, painted } = content(scene);
  const preparation = {
    show() {},
    get superseded() {
      return painted.length > 0;
    },
  };
  await runJob(prepareTiles({ ...tiles, covers: ({ x }) => x === 32 }, scene, preparation));
  expect(painted.map(({ x }) => x)).toEqual([32]);
});

test("tiles share a surface, and one that fails leaves no clip or paint for the next", async () => {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, 5));
  const broken = content(scene);
  broken.tiles.paint = function* (canvas) {
    canvas.drawPaint(scene.graphics.fill("#0000FF"));
    canvas.save();
    canvas.clipRect({ x: 0, y: 0, width: 1, height: 1 }, 1, false);
    throw new Error("Damaged");
  };
  await expect(pictureOf([broken.layer], scene)).rejects.toThrow("Damaged");

  const make = jest.spyOn(scene.graphics.skia.Surface, "Make");
  const { rgba } = await pictureOf([content(scene, () => "#FF000080").layer], scene);
  expect(new Set(new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4)).size).toBe(1);
  expect([rgba[2], rgba[3]]).toEqual([0, 128]);
  expect(make.mock.calls).toEqual([[400, 400]]);
  make.mockRestore();
});

test("part of a buffer reaches the phone's Skia without the rest", () => {
  const phone = { Data: { fromBytes: ({ buffer }) => [...new Uint8Array(buffer)] } };
  expect(dataOf(phone, Uint8Array.of(1, 2, 3, 4).subarray(1, 3))).toEqual([2, 3]);
});
