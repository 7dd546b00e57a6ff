import { wrap180 } from "@/geo/position";
import { mapView } from "@/map/store";
import { SteadyCourse, startCourseUp, turnCourseUp, turnNorthUp } from "@/position/courseUp";
import { following } from "@/position/follow";
import { clearBoatData, sinkFor } from "@/position/store";

test("yawing either side of north is damped, a tack is followed, and a slow boat holds", () => {
  const course = new SteadyCourse();
  let nowMs = 0;
  const sail = (sogKn, cogDeg) => course.add({ sogKn, cogDeg }, (nowMs += 1000));
  sail(6, 0);
  for (let i = 0; i < 30; i++) {
    sail(6, i % 2 ? 345 : 15);
    expect(Math.abs(wrap180(course.deg))).toBeLessThan(4);
  }
  for (let i = 0; i < 12; i++) sail(6, 270);
  expect(Math.abs(course.deg - 270)).toBeLessThan(5);
  const held = course.deg;
  for (const cogDeg of [10, 200, 95]) sail(0.4, cogDeg);
  expect(course.deg).toBe(held);
});

test("course-up turns the chart about the boat, and north-up turns it back", () => {
  mapView.size = { width: 390, height: 844 };
  const stop = startCourseUp();
  sinkFor("network").fix({ lat: 50, lon: -4, sogKn: 5, cogDeg: 120 });
  expect(mapView.move).toBeNull();
  turnCourseUp();
  expect([following.on, mapView.move.camera.upDeg]).toEqual([true, 120]);
  turnNorthUp();
  expect(mapView.move.camera.upDeg).toBe(0);
  stop();
  clearBoatData();
});
