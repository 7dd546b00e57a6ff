import { worstDepthM } from "@/charts/s52/dangers";
import { marksOf } from "@/charts/s52/marksDraw";
import { thinDangers, topmarkRoom } from "@/charts/s52/marksRoom";
import { sketch, solid, square } from "@/charts/s52/symbolPen";
import { cameraAt } from "@/map/camera";
import { Labels } from "@/map/labels";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const symbol = sketch("block", 12, solid(square(2)));

test("of crowded dangers the worst stays", () => {
  const danger = (x, depthM, priority = 7) => ({
    mark: { role: "danger", priority, symbols: [symbol], depthM, feature: {} },
    places: [{ x, y: 0 }],
  });
  const all = [danger(0, 3), danger(4, 1), danger(50, 0), danger(54, 4, 8), danger(99, 9)];
  expect(thinDangers(all)).toEqual([all[1], all[3], all[4]]);
});

test("a rock of unknown depth is worse than a deep wreck or foul ground", () => {
  const depthOf = (name, attributes) => worstDepthM({ class: name, attributes });
  const rock = depthOf("UWTROC", { WATLEV: "3" });
  expect(depthOf("WRECKS", { CATWRK: "1", WATLEV: "3" })).toBeGreaterThan(rock);
  expect(depthOf("OBSTRN", { CATOBS: "7", WATLEV: "3" })).toBeGreaterThan(rock);
});

test("a tall aid keeps text off its topmark", () => {
  const room = topmarkRoom({ role: "aid", symbols: [{ sizePoints: 64 }] }, { x: 0, y: 0 });
  expect([room.y, room.y + room.height]).toEqual([-32, -9]);
});

test.each([
  [8, 20, true],
  [8, 2, false],
  [5, 20, false],
])("a caption of rank %d over a sounding of %d m is written: %s", async (rank, depthM, shows) => {
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, 10));
  const spot = { x: 0.5, y: 0.5 };
  const captions = [{ text: "12", rank, size: 10, token: "CHBLK" }];
  const mark = { role: "other", symbols: [], captions, feature: { class: "DEPCNT" }, extent: null };
  const marks = marksOf({
    marks: [{ mark, spots: [spot] }],
    soundings: [{ ...spot, depthM, symbol }],
    safetyDepthM: 5,
  });
  let place;
  function draw(canvas) {
    const labels = new Labels(canvas, scene.graphics);
    place = jest.spyOn(labels, "place");
    marks.drawSymbols(canvas, scene, labels, () => true);
    marks.drawText(canvas, scene, labels, () => true);
  }
  await pictureOf([{ draw }], scene);
  expect(place.mock.results.some(({ value }) => value)).toBe(shows);
});
