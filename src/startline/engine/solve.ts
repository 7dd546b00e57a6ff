import type { GeoPoint } from "@/geo/position";
import {
  type Arrival,
  manoeuvreArrival,
  AT_REST,
  steadyArrival,
} from "@/startline/engine/approach";
import { biasOf } from "@/startline/engine/bias";
import { bowOf, facingDeg } from "@/startline/engine/bow";
import { advanced, type LineFrame, lineFrame, type LinePoint } from "@/startline/engine/frame";
import { closeHauledDeg, laylineDeg } from "@/startline/engine/laylines";
import { rangeTo } from "@/startline/engine/plane";
import type {
  Crossing,
  EndApproach,
  NoLine,
  StartInput,
  StartSolution,
  Tack,
  TackSolution,
} from "@/startline/engine/types";
import { KNOTS_PER_MPS } from "@/units/measures";
import { isKnown } from "@/units/missing";

const NO_CROSSING = { timeToLineS: null, timeToBurnS: null, alongLineM: null, betweenEnds: null };

/** Every figure of a start, for one moment. Tell the two results apart with `"error" in`. */
export function solveStart(input: StartInput): StartSolution | NoLine {
  const line = lineFrame(input);
  if (!line) return { error: "ends coincide" };
  const bow = bowOf(input);
  const place = line.toLine(bow);
  const { distanceM, alongLineM } = place;
  const onCourseSide = distanceM < 0;
  const timeToLineS = onCourseSide ? null : timeToRun(distanceM, input);
  const perSecond = groundVelocity(line, bow, input);
  const atGun = perSecond && placeAtGun(place, perSecond, input);
  const closeHauled = bothTacks(line, bow, input);

  return {
    lineLengthM: line.lengthM,
    lineWarning: line.warning,
    squareWindDeg: line.squareWindDeg,
    bow,
    distanceM,
    distanceBoatLengths: distanceM / input.boatLengthM,
    onCourseSide,
    alongLineM,
    beyondEnd: alongLineM < 0 ? "pin" : alongLineM > line.lengthM ? "committeeBoat" : null,
    timeToLineS,
    timeToBurnS: burnOf(timeToLineS, input),
    closingSpeedKn: perSecond && 0 - perSecond.distanceM * KNOTS_PER_MPS,
    onCourse: crossingAt(perSecond && steadyArrival(place, perSecond), line, input),
    bowAtGun: atGun && line.toGeo(atGun),
    distanceAtGunM: atGun && atGun.distanceM,
    predictedOcs: atGun && atGun.distanceM < 0,
    toEnds: {
      pin: approachTo(input.pin, bow, input),
      committeeBoat: approachTo(input.committeeBoat, bow, input),
    },
    bias: isKnown(input.twdDeg) ? biasOf(line, input.twdDeg, input.boatLengthM) : null,
    ...(closeHauled && { closeHauled }),
  };
}

function timeToRun(metres: number, { sogKn }: StartInput): number | null {
  const timeS = isKnown(sogKn) && sogKn > 0 ? (metres * KNOTS_PER_MPS) / sogKn : null;
  return isKnown(timeS) ? timeS : null;
}

function burnOf(neededS: number | null, { timeToGunS }: StartInput): number | null {
  return neededS !== null && isKnown(timeToGunS) ? timeToGunS - neededS : null;
}

/** A stopped boat needs no course. A moving one with no course could be going anywhere. */
function groundVelocity(line: LineFrame, bow: GeoPoint, input: StartInput): LinePoint | null {
  const { sogKn, cogDeg } = input;
  if (sogKn === 0) return AT_REST;
  if (!isKnown(sogKn) || !isKnown(cogDeg)) return null;
  return advanced(AT_REST, line.offSquareDeg(cogDeg, bow), sogKn / KNOTS_PER_MPS);
}

function placeAtGun(now: LinePoint, perSecond: LinePoint, input: StartInput): LinePoint | null {
  const { timeToGunS } = input;
  if (!isKnown(timeToGunS) || timeToGunS < 0) return null;
  return {
    alongLineM: now.alongLineM + perSecond.alongLineM * timeToGunS,
    distanceM: now.distanceM + perSecond.distanceM * timeToGunS,
  };
}

function crossingAt(arrival: Arrival | null, line: LineFrame, input: StartInput): Crossing | null {
  if (!arrival) return null;
  const { timeS, alongLineM } = arrival;
  return {
    timeToLineS: timeS,
    timeToBurnS: burnOf(timeS, input),
    alongLineM,
    betweenEnds: alongLineM >= 0 && alongLineM <= line.lengthM,
  };
}

function approachTo(end: GeoPoint, bow: GeoPoint, input: StartInput): EndApproach {
  const range = rangeTo(bow, end);
  const timeS = timeToRun(range.distanceM, input);
  return { ...range, timeS, timeToBurnS: burnOf(timeS, input) };
}

function bothTacks(line: LineFrame, bow: GeoPoint, input: StartInput) {
  const { closeHauled: boat, twdDeg } = input;
  if (!boat || !isKnown(twdDeg)) return null;
  const solveTack = (tack: Tack): TackSolution => {
    const targetDeg = closeHauledDeg(tack, twdDeg, boat.twaDeg);
    const directions = {
      // With neither heading nor COG there is no turn to allow for.
      fromDeg: line.offSquareDeg(facingDeg(input) ?? targetDeg, bow),
      toDeg: line.offSquareDeg(targetDeg, bow),
      setDeg: line.offSquareDeg(boat.setDeg, bow),
    };
    const crossing = crossingAt(manoeuvreArrival(line.toLine(bow), directions, boat), line, input);
    return { laylineDeg: laylineDeg(tack, twdDeg, boat), ...(crossing ?? NO_CROSSING) };
  };
  return { starboard: solveTack("starboard"), port: solveTack("port") };
}
