import fc from "fast-check";

import { cameraAt } from "@/map/camera";
import { boxAround, CollisionGrid, Labels } from "@/map/labels";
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
