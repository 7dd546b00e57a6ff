import { measureLeg } from "@/charts/ruler/measure";

const NOW = Date.UTC(2027, 0, 6);

test("a minute of latitude is a mile, and Boston's west variation adds to the bearing", () => {
  const leg = measureLeg({ lat: 42.3, lon: -71 }, { lat: 42.3 + 1 / 60, lon: -71 }, NOW);
  expect(leg.rangeM).toBeCloseTo(1853.2, 0);
  expect(leg.trueDeg).toBeCloseTo(0);
  expect(leg.magneticDeg).toBeCloseTo(14, 0);
  expect(leg.rhumb).toBeUndefined();
});

test("a long leg across 180° also gives the rhumb line", () => {
  const leg = measureLeg({ lat: 60, lon: 170 }, { lat: 60, lon: -170 }, NOW);
  expect(leg.trueDeg).toBeCloseTo(81.3, 1);
  expect(leg.rhumb.trueDeg).toBeCloseTo(90);
  expect(leg.rhumb.rangeM / 1000).toBeCloseTo(1111.95, 1);
  expect(leg.rangeM).toBeLessThan(leg.rhumb.rangeM);
});

test("ends on one spot have no bearing", () => {
  expect(measureLeg({ lat: 1, lon: 1 }, { lat: 1, lon: 1 }, NOW)).toEqual({ rangeM: 0 });
});
