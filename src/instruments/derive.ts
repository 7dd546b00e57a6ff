import { DEGREES, directionOf, RADIANS, wrap180, wrap360 } from "@/geo/position";
import type { Readings } from "@/position/feed";
import { isKnown } from "@/units/missing";

/** Undefined where an input is missing. Angles off the bow are positive to starboard. */
export interface DerivedValues {
  ctwDeg?: number;
  awaDeg?: number;
  awsKn?: number;
  twaDeg?: number;
  twsKn?: number;
  twdDeg?: number;
  /** Toward the wind, so negative downwind. */
  vmgKn?: number;
  currentKn?: number;
  /** Where the current flows to. */
  currentDeg?: number;
  heelCorrected: boolean;
  /** The true wind is the boat's own, since ours could not be worked out. */
  windFromBoat: boolean;
}

/** A slower wind or current shows as zero, and has no direction. */
const STILL_KN = 0.05;
/** Past this the correction more than doubles the wind, and the vane means little. */
const MOST_HEEL_DEG = 60;

export function deriveValues(
  readings: Partial<Readings>,
  { heelCompensation }: { heelCompensation: boolean },
): DerivedValues {
  // No leeway is modelled, so the boat moves through the water the way it points.
  const ctwDeg = readings.headingTrueDeg;
  const upright = heelCompensation ? uprightWind(readings) : undefined;
  const { awaDeg, awsKn } = upright ?? readings;
  const ours = trueWind({ ...readings, awaDeg, awsKn });
  const { twaDeg, twsKn, twdDeg } = ours ?? reportedWind(readings);
  const { stwKn } = readings;
  return {
    ctwDeg,
    awaDeg,
    awsKn,
    twaDeg,
    twsKn,
    twdDeg,
    vmgKn: isKnown(stwKn) && isKnown(twaDeg) ? stwKn * Math.cos(twaDeg * RADIANS) : undefined,
    ...current(readings),
    heelCorrected: !!upright,
    windFromBoat: !ours,
  };
}

/** A heeled masthead unit feels all the wind from ahead, but only cos(heel) of that from abeam. */
function uprightWind({ awaDeg, awsKn, heelDeg }: Partial<Readings>) {
  if (!isKnown(awaDeg) || !isKnown(awsKn) || !isKnown(heelDeg)) return undefined;
  if (Math.abs(heelDeg) > MOST_HEEL_DEG) return undefined;
  const ahead = Math.cos(awaDeg * RADIANS);
  const abeam = Math.sin(awaDeg * RADIANS) / Math.cos(heelDeg * RADIANS);
  return { awaDeg: Math.atan2(abeam, ahead) * DEGREES, awsKn: awsKn * Math.hypot(ahead, abeam) };
}

/** The apparent wind less the wind of the boat's own motion through the water. */
function trueWind({ awaDeg, awsKn, stwKn, headingTrueDeg, twdDeg }: Partial<Readings>) {
  if (!isKnown(awaDeg) || !isKnown(awsKn) || !isKnown(stwKn)) return undefined;
  // Seized cups read exactly zero, which would pass for a wind from astern at the boat's speed.
  if (awsKn === 0 && stwKn > 0) return {};
  const ahead = awsKn * Math.cos(awaDeg * RADIANS) - stwKn;
  const abeam = awsKn * Math.sin(awaDeg * RADIANS);
  const twsKn = Math.hypot(ahead, abeam);
  if (twsKn < STILL_KN) return { twsKn };
  const twaDeg = Math.atan2(abeam, ahead) * DEGREES;
  return {
    twaDeg,
    twsKn,
    twdDeg: isKnown(headingTrueDeg) ? wrap360(headingTrueDeg + twaDeg) : twdDeg,
  };
}

/** Boats report an angle, a direction or both, and the heading gives one from the other. */
function reportedWind({ twaDeg, twsKn, twdDeg, headingTrueDeg }: Partial<Readings>) {
  if (isKnown(headingTrueDeg)) {
    if (isKnown(twaDeg)) twdDeg ??= wrap360(headingTrueDeg + twaDeg);
    if (isKnown(twdDeg)) twaDeg ??= wrap180(twdDeg - headingTrueDeg);
  }
  return { twaDeg, twsKn, twdDeg };
}

/** The motion over the ground less the motion through the water. */
function current({ sogKn, cogDeg, stwKn, headingTrueDeg }: Partial<Readings>) {
  const ground = velocity(sogKn, cogDeg);
  const water = velocity(stwKn, headingTrueDeg);
  if (!ground || !water) return {};
  const [east, north] = [ground.east - water.east, ground.north - water.north];
  const currentKn = Math.hypot(east, north);
  return { currentKn, currentDeg: currentKn < STILL_KN ? undefined : directionOf(east, north) };
}

/** A receiver at rest often gives no course, and needs none. */
function velocity(speedKn?: number, courseDeg?: number) {
  if (speedKn === 0) return { east: 0, north: 0 };
  if (!isKnown(speedKn) || !isKnown(courseDeg)) return undefined;
  const course = courseDeg * RADIANS;
  return { east: speedKn * Math.sin(course), north: speedKn * Math.cos(course) };
}
