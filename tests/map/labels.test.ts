import fc from "fast-check";

import { account } from "@/account/store";
import { cameraAt } from "@/map/camera";
import { boxAround, CollisionGrid, Labels } from "@/map/labels";
import { routesLayer } from "@/routes/layer";
import { routeLibrary } from "@/routes/library";
import { tidesLayer } from "@/tides/layer";
import { tideLibrary } from "@/tides/store";
import { pictureOf, sceneOf } from "@tests/support/drawing";

test("which boxes fit does not depend on the pan", () => {
  const offset = fc.integer({ min: -300, max: 300 });
  const side = fc.integer({ min: 1, max: 150 });
  const box = fc.record({ x: offset, y: offset, width: side, height: side });
  const fitting = (boxes, dx, dy) => {
    const grid = new CollisionGrid();
    return boxes.map((one) => grid.claim({ ...one, x: one.x + dx, y: one.y + dy }));
  };
  fc.assert(
    fc.property(fc.array(box, { maxLength: 40 }), offset, offset, (boxes, dx, dy) => {
      expect(fitting(boxes, dx, dy)).toEqual(fitting(boxes, 0, 0));
    }),
    { seed: 1 },
  );
});

test("a label moves aside for a chart's symbol, and is left out when no side is free", async () => {
  const style = { size: 14, color: "#000000", halo: "#FFFFFF", sides: ["right", "left"], gap: 5 };
  const placed = [];
  const draw = (canvas, { graphics }) => {
    const labels = new Labels(canvas, graphics);
    const chart = new CollisionGrid();
    chart.reserve(boxAround({ x: 220, y: 200 }, 10));
    for (const name of ["Brest", "Horta"])
      placed.push(labels.place(name, { x: 200, y: 200 }, { ...style, clearOf: [chart] }));
  };
  const scene = await sceneOf(cameraAt({ lat: 0, lon: 0 }, 5));
  const { at } = await pictureOf([{ title: "Test", draw }], scene);
  expect(placed).toEqual([true, false]);
  expect(at(180, 200)).not.toBe("clear");
  expect(at(220, 200)).toBe("clear");
});

test("a waypoint's name misses a tide reading, which stays put when it is drawn again", async () => {
  const place = { lat: 50.7, lon: -1.3 };
  const station = { ...place, kind: "height", name: "Quay", predictor: () => ({ at: () => 2 }) };
  account.fullUnlocked = true;
  tideLibrary.sources = [{ stations: [station] }];
  routeLibrary.waypoints = [{ ...place, id: "mark", name: "Fairway" }];
  const scene = await sceneOf(cameraAt(place, 12));
  const written = [];
  const spy = (layer) => ({
    ...layer,
    draw(canvas) {
      const drawText = (text, x) =>
        written.push(`${text.split(" ")[0]} ${x > 200 ? "right" : "left"}`);
      layer.draw(Object.assign(Object.create(canvas), { drawText }), scene);
    },
  });
  await pictureOf([tidesLayer, routesLayer, tidesLayer, routesLayer].map(spy), scene);
  expect([...new Set(written)]).toEqual(["Tide right", "Fairway left"]);
});
