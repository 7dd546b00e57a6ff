import fc from "fast-check";

import { distanceM } from "@/geo/sphere";
import {
  alongAndAcross,
  corridorContains,
  corridorLengthM,
  corridorOutline,
  corridorProblem,
  pointAlong,
  stretchAt,
} from "@/weather/greatCircle/corridor";
import { corridors } from "@tests/support/passages";

const NM = 1852;
const DEGREE_M = (6_371_000 * Math.PI) / 180;
const dateLine = {
  via: [
    { lat: 0, lon: 175 },
    { lat: 0, lon: -175 },
  ],
  halfWidthNm: 60,
};

test("measures along and across a track over 180°", () => {
  expect(corridorLengthM(dateLine)).toBeCloseTo(10 * DEGREE_M, 3);
  expect(pointAlong(dateLine, 7 * DEGREE_M).lon).toBeCloseTo(-178);
  expect(pointAlong(dateLine, 99 * DEGREE_M).lon).toBeCloseTo(-175);
  const { alongM, acrossM } = alongAndAcross(dateLine, { lat: -2, lon: 180 });
  expect(alongM).toBeCloseTo(5 * DEGREE_M, 3);
  expect(acrossM).toBeCloseTo(2 * DEGREE_M, 3);
  expect(corridorContains(dateLine, { lat: 0.99, lon: -179 })).toBe(true);
  expect(corridorContains(dateLine, { lat: 1.01, lon: -179 })).toBe(false);
  expect(corridorContains(dateLine, { lat: 0, lon: 0 })).toBe(false);
});

test("opposite points ask for a point between", () => {
  const via = [
    { lat: 40, lon: -5 },
    { lat: -40, lon: 175 },
  ];
  expect(corridorProblem({ via, halfWidthNm: 50 })).toMatch(/Add a point between/);
  expect(
    corridorProblem({ via: [via[0], { lat: 0, lon: 80 }, via[1]], halfWidthNm: 50 }),
  ).toBeUndefined();
});

test("the window follows the boat, and can keep its start", () => {
  const sailing = { ...dateLine, departureMs: 0, speedRangeKn: [3, 9] };
  const day = 24 * 3_600_000;
  expect(stretchAt(sailing, day)).toEqual({ fromM: 72 * NM, toM: 216 * NM });
  expect(stretchAt(sailing, -day)).toEqual({ fromM: 0, toM: 0 });
  expect(corridorContains(sailing, dateLine.via[0], day)).toBe(false);
  expect(corridorContains({ ...sailing, keepsStart: true }, dateLine.via[0], day)).toBe(true);
});

test("a repeated point is a circle", () => {
  const point = { lat: 50, lon: -4 };
  const ring = corridorOutline({ via: [point, point], halfWidthNm: 10 });
  expect(Math.min(...ring.map(({ lat }) => lat))).toBeCloseTo(50 - 1 / 6);
  expect(Math.max(...ring.map(({ lon }) => lon))).toBeCloseTo(-3.74);
  for (const each of ring) expect(distanceM(point, each)).toBeCloseTo(10 * NM, 2);
});

test("every point of an outline is on the edge", () => {
  const onEdge = (corridor) => {
    const ring = corridorOutline(corridor);
    expect(ring.length).toBeGreaterThan(20);
    const offs = ring.map((point) =>
      Math.abs(Math.abs(alongAndAcross(corridor, point).acrossM) / NM / corridor.halfWidthNm - 1),
    );
    expect(Math.max(...offs)).toBeLessThan(2e-4);
  };
  fc.assert(fc.property(corridors, onEdge), { seed: 12, numRuns: 60 });
});
