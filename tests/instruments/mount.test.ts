import fc from "fast-check";
import { RADIANS, wrap180 } from "@/geo/position";
import { mountedHeadingDeg, mountedHeelDeg } from "@/instruments/mount";

/** A north, east and down vector as a phone on the boat senses it. */
function sensed(mount, [north, east, down], heading, pitch, heel) {
  const turn = (a, b, deg) => {
    const [cos, sin] = [Math.cos(deg * RADIANS), Math.sin(deg * RADIANS)];
    return [a * cos + b * sin, b * cos - a * sin];
  };
  const [ahead, abeam] = turn(north, east, heading);
  const [under, bow] = turn(down, ahead, pitch);
  const [starboard, keel] = turn(abeam, under, heel);
  return mount === "flat" ? [starboard, bow, -keel] : [starboard, -keel, -bow];
}

test("worked cases", () => {
  expect(mountedHeadingDeg("flat", [0, 0, 1], [-20, 0, -44])).toBeCloseTo(90);
  expect(mountedHeadingDeg("vertical", [0, 1, 0], [0, -44, 20])).toBeCloseTo(180);
  expect(mountedHeelDeg("flat", [-0.5, 0, 0.866])).toBeCloseTo(30);
});

test.each(["flat", "vertical"])("a %s phone gives heading and heel at any attitude", (mount) => {
  const within = (max) => fc.integer({ min: -max, max });
  const property = fc.property(within(180), within(25), within(50), (...attitude) => {
    const up = sensed(mount, [0, 0, -1.2], ...attitude);
    const field = sensed(mount, [20, 0, 44], ...attitude);
    expect(wrap180(mountedHeadingDeg(mount, up, field) - attitude[0])).toBeCloseTo(0);
    expect(mountedHeelDeg(mount, up)).toBeCloseTo(attitude[2]);
  });
  fc.assert(property, { seed: 1 });
});

test("a phone out of its mount, by a magnet or uncalibrated gives nothing", () => {
  expect(mountedHeelDeg("flat", [0, 1, 0])).toBeUndefined();
  expect(mountedHeelDeg("vertical", [0, 0, 1])).toBeUndefined();
  expect(mountedHeelDeg("flat", [0, 0, 0])).toBeUndefined();
  expect(mountedHeadingDeg("flat", [0, 0, 1], [300, 0, 0])).toBeUndefined();
  expect(mountedHeadingDeg("flat", [0, 0, 1], [0, 0, 0])).toBeUndefined();
});
