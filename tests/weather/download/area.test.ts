import { bboxContains, bboxWidthDeg } from "@/geo/bbox";
import { cameraAt, Projection } from "@/map/camera";
import { areaInView, CORNERS, withCorner } from "@/weather/download/area";

const [NORTH_WEST, NORTH_EAST] = CORNERS;
const viewOf = (lat, lon, zoom) =>
  areaInView(new Projection(cameraAt({ lat, lon }, zoom), { width: 390, height: 844 }), {
    left: 0,
    bottom: 0,
  });

test("a corner crosses 180° either way", () => {
  expect(withCorner([-20, 170, -10, 178], NORTH_EAST, { lat: -9.1, lon: -175.2 })).toEqual([
    -20, 170, -9, -175.25,
  ]);
  expect(withCorner([-20, -178, -10, -170], NORTH_WEST, { lat: -10, lon: 175 })).toEqual([
    -20, 175, -10, -170,
  ]);
});

test("a corner stops short of the opposite one", () => {
  expect(withCorner([40, -10, 50, 0], NORTH_EAST, { lat: 30, lon: -20 })).toEqual([
    40, -10, 41, -9,
  ]);
});

test("the view gives a box across 180°, and a degree at least", () => {
  const box = viewOf(-17, 180, 5);
  expect(box[1]).toBeGreaterThan(box[3]);
  expect(bboxWidthDeg(box)).toBe(10.5);
  expect(bboxWidthDeg(viewOf(50.77, -1.3, 15))).toBe(1);
  expect(bboxContains(viewOf(50.77, -1.3, 15), { lat: 50.77, lon: -1.3 })).toBe(true);
});
