import {
  crossingWords,
  formatSeconds,
  isOver,
  overWarning,
  shortWarning,
  timesBy,
  verdictOf,
} from "@/startline/display/readout";
import { moved } from "@/startline/engine/plane";
import { solveStart } from "@/startline/engine/solve";

const pin = { lat: 50.77, lon: -1.29 };
const solved = (offM, timeToGunS, more = {}) =>
  solveStart({
    pin,
    committeeBoat: moved(pin, 90, 400),
    antenna: moved(moved(pin, 90, 100), 180, offM),
    sogKn: 5,
    cogDeg: 0,
    headingDeg: null,
    antennaToBowM: 0,
    antennaToStarboardM: 0,
    fixAgeS: 0,
    twdDeg: null,
    boatLengthM: 10,
    timeToGunS,
    ...more,
  });

test.each([
  [3.37, "0:03"],
  [59.6, "1:00"],
  [-0.2, "0:00"],
  [-72, "−1:12"],
  [1e7, "99:59+"],
  [null, "–"],
])("%s s reads %s", (seconds, text) => expect(formatSeconds(seconds)).toBe(text));

test.each([
  [300, 120, "early"],
  [300, 116.5, "onTime"],
  [300, 100, "late"],
  [300, null, null],
  [-2, 5, "over"],
  [-2, -5, "started"],
])("%s m off with %s s to go is %s", (offM, toGunS, verdict) => {
  const solution = solved(offM, toGunS);
  expect(verdictOf("direct", solution, isOver(false, solution, toGunS))).toBe(verdict);
});

test("each rule has its own verdict, and none borrows another's figure", () => {
  const reaching = solved(300, 120, { cogDeg: 60 });
  expect(verdictOf("direct", reaching, false)).toBe("early");
  expect(verdictOf("course", reaching, false)).toBe("late");
  expect(timesBy("port", reaching)).toEqual({ timeToLineS: null, timeToBurnS: null });
});

test("a boat over at the gun stays over until it dips back", () => {
  expect(isOver(false, solved(-1, -0.01), -0.01)).toBe(true);
  expect(isOver(true, solved(-20, -10), -10)).toBe(true);
  expect(isOver(true, null, -11)).toBe(true);
  expect(isOver(true, solved(1, -30), -30)).toBe(false);
});

test("the warning comes in the last minute, before the boat is over", () => {
  expect(overWarning(solved(50, 30), 30)).toBe("On this course: 27 m over at the gun");
  expect(overWarning(solved(50, 10), 10)).toBeNull();
  expect(overWarning(solved(50, 200), 200)).toBeNull();
});

test("a crossing is measured from the nearer end", () => {
  expect(crossingWords({ alongLineM: -12 }, 400)).toBe("Misses the pin by 12 m");
  expect(crossingWords({ alongLineM: 370 }, 400)).toBe("Crosses 30 m inside the committee boat");
});

test("a slanting course that is early by distance ÷ SOG is told that it falls short", () => {
  const slanting = { onCourseSide: false, timeToBurnS: 8, distanceAtGunM: 5.2 };
  expect(shortWarning("direct", slanting, 27)).toBe("On this course: 5.2 m short at the gun");
  expect(shortWarning("direct", slanting, 90)).toBeNull();
  expect(shortWarning("direct", { ...slanting, timeToBurnS: -3 }, 27)).toBeNull();
  expect(shortWarning("direct", { ...slanting, distanceAtGunM: -4 }, 27)).toBeNull();
});
