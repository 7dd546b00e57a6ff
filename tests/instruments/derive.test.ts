import fc from "fast-check";
import { RADIANS, wrap180 } from "@/geo/position";
import { deriveValues } from "@/instruments/derive";

const plain = (readings) => deriveValues(readings, { heelCompensation: false });
const compensated = (readings) => deriveValues(readings, { heelCompensation: true });
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 2)]));

test.each([
  [90, 8, 6, 350, { twaDeg: 126.87, twsKn: 10, twdDeg: 116.87, vmgKn: -3.6 }],
  [-30, 20, 6, 10, { twaDeg: -41.456, twsKn: 15.105, twdDeg: 328.544, vmgKn: 4.497 }],
  [180, 5, 7, 90, { twaDeg: 180, twsKn: 12, twdDeg: 270, vmgKn: -7 }],
  [0, 2, 6, 0, { twaDeg: 180, twsKn: 4, twdDeg: 180, vmgKn: -6 }],
])("AWA %d, AWS %d, STW %d, HDG %d", (awaDeg, awsKn, stwKn, headingTrueDeg, expected) => {
  const overGround = { sogKn: 9, cogDeg: 200 };
  const values = plain({ awaDeg, awsKn, stwKn, headingTrueDeg, ...overGround });
  expect(values).toMatchObject(near(expected));
});

test("motoring in a calm gives no wind angle", () => {
  const values = plain({ awaDeg: 0, awsKn: 6, stwKn: 6, headingTrueDeg: 0, twaDeg: 40 });
  expect(values).toMatchObject({ twsKn: 0, twaDeg: undefined, twdDeg: undefined });
});

test("a seized anemometer gives no true wind", () => {
  const values = plain({ awaDeg: 40, awsKn: 0, stwKn: 6, twaDeg: 180, twsKn: 6 });
  expect([values.twsKn, values.twaDeg, values.vmgKn]).toEqual([undefined, undefined, undefined]);
});

test("heel is corrected first, and only when asked", () => {
  const readings = { awaDeg: 30, awsKn: 20, stwKn: 6, heelDeg: -30 };
  expect(compensated(readings)).toMatchObject(
    near({ awaDeg: 33.69, awsKn: 20.817, twaDeg: 45.568, twsKn: 16.171 }),
  );
  expect(plain(readings)).toMatchObject({ awaDeg: 30, awsKn: 20, heelCorrected: false });
  for (const heelDeg of [undefined, 89])
    expect(compensated({ ...readings, heelDeg })).toEqual(plain(readings));
});

test("any true wind comes back from what a heeled masthead feels", () => {
  const between = (min, max) => fc.integer({ min, max });
  const winds = [between(-179, 180), between(1, 60), between(0, 25), between(-45, 45)];
  const property = fc.property(fc.tuple(...winds), ([twa, tws, stwKn, heelDeg]) => {
    const ahead = tws * Math.cos(twa * RADIANS) + stwKn;
    const abeam = tws * Math.sin(twa * RADIANS) * Math.cos(heelDeg * RADIANS);
    const felt = { awaDeg: Math.atan2(abeam, ahead) / RADIANS, awsKn: Math.hypot(ahead, abeam) };
    const values = compensated({ ...felt, stwKn, heelDeg });
    expect(wrap180(values.twaDeg - twa)).toBeCloseTo(0);
    expect(values.twsKn).toBeCloseTo(tws);
  });
  fc.assert(property, { seed: 1 });
});

test("the boat's true wind is used only when ours cannot be worked out", () => {
  const boat = { awaDeg: 90, awsKn: 8, twaDeg: -50, twsKn: 30, headingTrueDeg: 20 };
  expect(plain({ ...boat, stwKn: 6 })).toMatchObject({
    ...near({ twsKn: 10 }),
    windFromBoat: false,
  });
  expect(plain(boat)).toMatchObject({ twaDeg: -50, twsKn: 30, twdDeg: 330, windFromBoat: true });
  expect(plain({ twdDeg: 330, headingTrueDeg: 20 }).twaDeg).toBe(-50);
});

test("SOG and COG never stand in for STW and CTW", () => {
  const values = plain({ awaDeg: 40, awsKn: 12, sogKn: 6, cogDeg: 10 });
  for (const name of ["ctwDeg", "twaDeg", "twsKn", "twdDeg", "vmgKn", "currentKn", "currentDeg"])
    expect(values[name]).toBeUndefined();
});

test("the current is the ground track less the water track", () => {
  const water = { stwKn: 4, headingTrueDeg: 0 };
  expect(plain({ ...water, sogKn: 5, cogDeg: 36.87 })).toMatchObject(
    near({ currentKn: 3, currentDeg: 90 }),
  );
  expect(plain({ ...water, sogKn: 0 })).toMatchObject(near({ currentKn: 4, currentDeg: 180 }));
  expect(plain({ ...water, sogKn: 4, cogDeg: 0 }).currentDeg).toBeUndefined();
});
