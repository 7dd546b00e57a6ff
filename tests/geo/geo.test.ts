import { bboxContains, bboxesMeet, bboxOfTrack, bboxUnion } from "@/geo/bbox";
import { wrap180, wrap360 } from "@/geo/position";
import { bearingDeg, distanceM, travel } from "@/geo/sphere";

test("angles wrap into range", () => {
  expect([190, -190, 180, 540].map(wrap180)).toEqual([-170, 170, -180, -180]);
  expect([-10, 360, -1e-20].map(wrap360)).toEqual([350, 0, 0]);
});

test("a degree of the equator across 180° is 111.195 km due east", () => {
  const [from, to] = [
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ];
  expect(distanceM(from, to)).toBeCloseTo(111_194.9, 0);
  expect(bearingDeg(from, to)).toBeCloseTo(90);
  expect(travel(from, 90, 111_194.93).lon).toBeCloseTo(-179.5, 5);
});

test("boxes work across 180°", () => {
  const fiji = [-20, 176, -15, -178];
  expect(bboxContains(fiji, { lat: -17, lon: -179 })).toBe(true);
  expect(bboxContains(fiji, { lat: -17, lon: 0 })).toBe(false);
  expect(bboxesMeet(fiji, [-18, -179, -10, -170])).toBe(true);
  expect(bboxesMeet(fiji, [-18, -177, -10, -170])).toBe(false);
  expect(bboxUnion([0, 170, 1, 175], [-1, -175, 0, -170])).toEqual([-1, 170, 1, -170]);
  expect(bboxUnion(fiji, [-90, -180, 90, 180])).toEqual([-90, -180, 90, 180]);
  const track = [178, -179, -176].map((lon, lat) => ({ lat, lon }));
  expect(bboxOfTrack(track)).toEqual([0, 178, 2, -176]);
});
