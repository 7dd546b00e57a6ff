import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { wrap180 } from "@/geo/position";
import { crossingOf, looksReversed, nudged } from "@/startline/engine/ends";
import { lineFrame } from "@/startline/engine/frame";
import { readStartInput } from "@/startline/engine/input";
import { laylineDeg } from "@/startline/engine/laylines";
import { moved, rangeTo } from "@/startline/engine/plane";
import { solveStart } from "@/startline/engine/solve";

const SOLENT = { lat: 50.77, lon: -1.29 };
const UPWIND = { stwKn: 3, targetKn: 6, twaDeg: 42, turnRateDegS: 10, accelTauS: 8 };
const SLACK = { ...UPWIND, setDeg: 0, driftKn: 0 };
const SEEDED = { seed: 11, numRuns: 500 };
const whole = (min, max) => fc.integer({ min, max });
const gapM = (a, b) => rangeTo(a, b).distanceM;

/** By default, a boat 300 m south of a 400 m line, sailing north at 5 kn. */
function scene({ middle = SOLENT, turn = 0, lengthM = 400, bearing = 180, rangeM = 300, ...rest }) {
  return {
    pin: moved(middle, turn - 90, lengthM / 2),
    committeeBoat: moved(middle, turn + 90, lengthM / 2),
    antenna: moved(middle, turn + bearing, rangeM),
    sogKn: 5,
    cogDeg: turn,
    headingDeg: null,
    antennaToBowM: 0,
    antennaToStarboardM: 0,
    fixAgeS: 0,
    timeToGunS: 120,
    twdDeg: turn,
    boatLengthM: 10,
    ...rest,
  };
}
const solved = (changes) => solveStart(scene(changes));

test("300 m at 5 kn leaves 0:03 to burn at 2:00, and 1:03 at 3:00", () => {
  expect(solved({ timeToGunS: 120 }).timeToBurnS).toBeCloseTo(3.37, 2);
  expect(solved({ timeToGunS: 180 }).timeToBurnS).toBeCloseTo(63.37, 2);
});

test("turning the scene, or moving it anywhere, changes nothing", () => {
  const middles = fc.record({
    lat: whole(-78, 78),
    lon: fc.oneof(whole(-180, 180), fc.constantFrom(180, 179.9995, -179.9995)),
  });
  const boats = fc.record({
    lengthM: whole(50, 900),
    bearing: whole(110, 250),
    rangeM: whole(60, 200),
    course: whole(-55, 55),
    wind: whole(-15, 15),
    set: whole(0, 359),
  });
  const figures = (middle, turn, { course, wind, set, ...place }) => {
    const start = solved({
      ...place,
      middle,
      turn,
      cogDeg: turn + course,
      headingDeg: turn + course + 5,
      twdDeg: turn + wind,
      antennaToBowM: 8,
      antennaToStarboardM: 1,
      fixAgeS: 1,
      timeToGunS: 40,
      closeHauled: { ...UPWIND, setDeg: turn + set, driftKn: 0.5 },
    });
    const { port, starboard } = start.closeHauled;
    return {
      exact: [start.lineLengthM, start.distanceM, start.alongLineM, start.timeToBurnS]
        .concat(start.bias.deg, start.bias.metres, start.toEnds.pin.timeS)
        .concat(wrap180(start.squareWindDeg - turn), wrap180(port.laylineDeg - turn)),
      // These follow a compass course from the boat, and far north the meridians converge on it.
      sailed: [start.onCourse, port, starboard]
        .flatMap((crossing) => [crossing.timeToLineS, crossing.alongLineM])
        .concat(start.distanceAtGunM),
    };
  };
  const worstGap = (a, b) => Math.max(...a.map((value, i) => Math.abs(value - b[i])));
  fc.assert(
    fc.property(middles, whole(0, 359), boats, (middle, turn, boat) => {
      const [here, there] = [figures({ lat: 0, lon: 0 }, 0, boat), figures(middle, turn, boat)];
      expect(worstGap(here.exact, there.exact)).toBeLessThan(0.01);
      expect(worstGap(here.sailed, there.sailed)).toBeLessThan(0.2);
    }),
    SEEDED,
  );
});

test("a figure is finite or null, whatever is missing", () => {
  const maybe = (min, max) => fc.option(whole(min, max), { freq: 3 });
  const numbersOf = (value) =>
    typeof value === "number"
      ? [value]
      : Object.values(value instanceof Object ? value : {}).flatMap(numbersOf);
  const changes = fc.record({
    bearing: whole(0, 359),
    rangeM: fc.oneof(whole(0, 500), whole(0, 2e7)),
    sogKn: maybe(0, 3),
    cogDeg: maybe(0, 359),
    headingDeg: maybe(0, 359),
    twdDeg: maybe(0, 359),
    timeToGunS: maybe(-60, 60),
    closeHauled: fc.record(Object.fromEntries(Object.keys(SLACK).map((k) => [k, whole(0, 6)]))),
  });
  fc.assert(
    fc.property(changes, (change) => numbersOf(solved(change)).every(Number.isFinite)),
    SEEDED,
  );
});

test("what is not known has no figure", () => {
  const blind = { closingSpeedKn: null, onCourse: null, bowAtGun: null, predictedOcs: null };
  expect(solved({ cogDeg: null })).toMatchObject(blind);
  expect(solved({ sogKn: null })).toMatchObject({ ...blind, timeToLineS: null });
  expect(solved({ timeToGunS: null })).toMatchObject({ timeToBurnS: null, predictedOcs: null });
  const foul = solved({ closeHauled: { ...SLACK, setDeg: 180, driftKn: 5 } });
  expect(foul.closeHauled.port.timeToLineS).toBeNull();
});

test("the bow at the gun, and the time to an end", () => {
  const { bowAtGun, toEnds } = solved({});
  expect(gapM(bowAtGun, moved(SOLENT, 0, 8.667))).toBeLessThan(0.01);
  expect(toEnds.pin.timeS).toBeCloseTo(140.17, 1);
});

test("a line with no length is refused, and an odd length is doubted", () => {
  expect(solved({ lengthM: 0.5 })).toEqual({ error: "ends coincide" });
  const warnings = [8, 400, 9000].map((lengthM) => solved({ lengthM }).lineWarning);
  expect(warnings).toEqual(["short", null, "long"]);
});

test("a line of six miles follows the geodesic", () => {
  // From PROJ's geod: 11,112 m on 070°, and 50 m to the right of the point 2,000 m along.
  const start = solved({
    pin: { lat: 60, lon: 5 },
    committeeBoat: { lat: 60.033979501, lon: 5.187322548 },
    antenna: { lat: 60.005713626, lon: 5.033993071 },
  });
  expect(start.lineLengthM).toBeCloseTo(11112, 1);
  expect(start.distanceM).toBeCloseTo(50, 1);
  expect(start.alongLineM).toBeCloseTo(2000, 1);
});

test("a boat on a layline fetches its end, in a current too", () => {
  const closeHauled = { ...UPWIND, stwKn: 6, setDeg: 100, driftKn: 1.5 };
  for (const [end, tack] of ["pin", "committeeBoat"].flatMap((end) => [
    [end, "port"],
    [end, "starboard"],
  ])) {
    const from = moved(scene({})[end], laylineDeg(tack, 0, closeHauled), -150);
    const start = solved({ antenna: from, headingDeg: tack === "port" ? 42 : 318, closeHauled });
    expect(start.closeHauled[tack].alongLineM).toBeCloseTo(end === "pin" ? 0 : 400, 1);
  }
});

test("two bearings fix an end, unless they cut finely or point away", () => {
  const end = { lat: 65, lon: 179.999 };
  const sight = (bearing, off = 0) => {
    const from = moved(end, bearing, 400);
    return { from, bearingDeg: rangeTo(from, end).bearingDeg + off };
  };
  expect(gapM(crossingOf(sight(100), sight(200)), end)).toBeLessThan(0.01);
  expect(crossingOf(sight(100), sight(108))).toBeNull();
  expect(crossingOf(sight(100), sight(200, 180))).toBeNull();
  expect(crossingOf(sight(100), sight(100, 40))).toBeNull();
});

test("a nudge is measured from the line", () => {
  const ends = scene({ turn: 130 });
  const { toLine } = lineFrame(ends);
  expect(toLine(nudged(ends, "pin", { outwardM: 5 })).alongLineM).toBeCloseTo(-5, 3);
  const shifted = toLine(nudged(ends, "committeeBoat", { towardsCourseM: 3, outwardM: 2 }));
  expect(shifted.distanceM).toBeCloseTo(-3, 3);
  expect(shifted.alongLineM).toBeCloseTo(402, 3);
});

test("reversed ends are told from a downwind start and from being over", () => {
  const ends = scene({});
  const [behind, over] = [moved(SOLENT, 180, 80), moved(SOLENT, 0, 80)];
  expect(looksReversed(ends, { bow: over, twdDeg: 180 })).toBe(true);
  expect(looksReversed(ends, { bow: over })).toBe(true);
  expect(looksReversed(ends, { bow: behind, twdDeg: 180 })).toBe(false);
  expect(looksReversed(ends, { bow: over, twdDeg: 0 })).toBe(false);
  expect(looksReversed(ends, { bow: over, timeToGunS: 5 })).toBe(false);
});

test("a file is read with a byte order mark, and a bad one names its fault", () => {
  const read = (text) => readStartInput(new TextEncoder().encode(text));
  const file = (changes) => JSON.stringify(scene(changes));
  expect(read(`\uFEFF${file({})}\r\n`)).toEqual(scene({}));
  expect(() => read(file({ pin: { lat: 95, lon: 0 } }))).toThrow(/^pin\.lat/);
  expect(() => read(file({ antennaToBow: 8 }))).toThrow(/antennaToBow/);
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), (text) => {
      expect(() => read(text)).toThrow(InputError);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
