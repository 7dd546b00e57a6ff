import { directionOf, type GeoPoint, RADIANS, wrap360 } from "@/geo/position";
import { localPlane, moved, rangeTo } from "@/startline/engine/plane";
import type { LineEnds, StartSolution } from "@/startline/engine/types";
import { METRES_PER_NM } from "@/units/measures";

/** Ends nearer than this give the line no direction. */
const COINCIDE_M = 1;
/** Below this the error of two pings can turn the line by tens of degrees. */
const SHORT_M = 20;
const LONG_M = METRES_PER_NM;

/** A place measured from the line: along it from the pin, and back to the pre-start side. */
export interface LinePoint {
  alongLineM: number;
  distanceM: number;
}

export interface LineFrame {
  lengthM: number;
  warning: StartSolution["lineWarning"];
  middle: GeoPoint;
  /** The wind that favours neither end, which is also the course straight across the line. */
  squareWindDeg: number;
  toLine(point: GeoPoint): LinePoint;
  toGeo(point: LinePoint): GeoPoint;
  /** A true direction at `at`, as degrees to the right of straight across the line. */
  offSquareDeg(trueDeg: number, at: GeoPoint): number;
}

/** The line's own axes, on a plane about its middle. Null if the ends are in one place. */
export function lineFrame({ pin, committeeBoat }: LineEnds): LineFrame | null {
  const span = rangeTo(pin, committeeBoat);
  if (!(span.distanceM >= COINCIDE_M)) return null;
  const middle = moved(pin, span.bearingDeg, span.distanceM / 2);
  const plane = localPlane(middle);
  const [left, right] = [plane.toPlane(pin), plane.toPlane(committeeBoat)];
  const lengthM = Math.hypot(right.x - left.x, right.y - left.y);
  const east = (right.x - left.x) / lengthM;
  const north = (right.y - left.y) / lengthM;
  const squareWindDeg = wrap360(directionOf(east, north) - 90);

  return {
    lengthM,
    warning: lengthM < SHORT_M ? "short" : lengthM > LONG_M ? "long" : null,
    middle,
    squareWindDeg,
    toLine(point) {
      const { x, y } = plane.toPlane(point);
      const [dx, dy] = [x - left.x, y - left.y];
      return { alongLineM: dx * east + dy * north, distanceM: dx * north - dy * east };
    },
    toGeo: ({ alongLineM, distanceM }) =>
      plane.toGeo({
        x: left.x + alongLineM * east + distanceM * north,
        y: left.y + alongLineM * north - distanceM * east,
      }),
    offSquareDeg: (trueDeg, at) => plane.toPlaneDeg(trueDeg, at) - squareWindDeg,
  };
}

/** Where a run of some metres ends. With `offSquareDeg` at 0 it heads for the course side. */
export function advanced(from: LinePoint, offSquareDeg: number, metres: number): LinePoint {
  const angle = offSquareDeg * RADIANS;
  return {
    alongLineM: from.alongLineM + metres * Math.sin(angle),
    distanceM: from.distanceM - metres * Math.cos(angle),
  };
}
