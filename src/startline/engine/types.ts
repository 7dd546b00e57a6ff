import type { GeoPoint } from "@/geo/position";

// Angles are degrees true. A figure with no answer is null, never NaN or infinite.

export type LineEnd = "pin" | "committeeBoat";
export type Tack = "starboard" | "port";

/** Seen from the pre-start side, the pin is on the left and the committee boat on the right. */
export type LineEnds = Record<LineEnd, GeoPoint>;

export interface BoatFix {
  antenna: GeoPoint;
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  antennaToBowM: number;
  /** How far the antenna sits to starboard of the centreline. */
  antennaToStarboardM: number;
  fixAgeS: number;
}

/** How the boat sails to windward, and the current, which flows towards `setDeg`. */
export interface Upwind {
  targetKn: number;
  twaDeg: number;
  setDeg: number;
  driftKn: number;
}

export interface CloseHauledInput extends Upwind {
  /** Speed through the water now. */
  stwKn: number;
  turnRateDegS: number;
  /** The time in which 63 % of a difference from the target speed is made up. */
  accelTauS: number;
}

export interface StartInput extends LineEnds, BoatFix {
  /** Negative after the gun, and null with no timer. */
  timeToGunS: number | null;
  twdDeg: number | null;
  boatLengthM: number;
  closeHauled?: CloseHauledInput | null;
}

export interface Bias {
  start: "upwind" | "downwind";
  /** Positive favours the committee boat. */
  deg: number;
  metres: number;
  boatLengths: number;
  favoured: LineEnd | "square";
}

/** When and where the bow meets the line or its extension. */
export interface Crossing {
  timeToLineS: number;
  /** Positive is early. */
  timeToBurnS: number | null;
  alongLineM: number;
  betweenEnds: boolean;
}

/** All but the layline are null if this tack does not reach the line. */
export type TackSolution = { laylineDeg: number } & (Crossing | Record<keyof Crossing, null>);

/** Straight to one end at the present SOG. */
export interface EndApproach {
  distanceM: number;
  bearingDeg: number;
  timeS: number | null;
  timeToBurnS: number | null;
}

export interface StartSolution {
  lineLengthM: number;
  /** Set when the length suggests a misplaced end. The figures still hold. */
  lineWarning: "short" | "long" | null;
  squareWindDeg: number;
  bow: GeoPoint;
  /** At right angles to the extended line, positive on the pre-start side. */
  distanceM: number;
  distanceBoatLengths: number;
  onCourseSide: boolean;
  /** From the pin towards the committee boat. */
  alongLineM: number;
  beyondEnd: LineEnd | null;
  /** Distance ÷ SOG, whatever the course. */
  timeToLineS: number | null;
  /** Positive is early. */
  timeToBurnS: number | null;
  closingSpeedKn: number | null;
  /** This and the next three hold COG and SOG. */
  onCourse: Crossing | null;
  bowAtGun: GeoPoint | null;
  distanceAtGunM: number | null;
  predictedOcs: boolean | null;
  toEnds: Record<LineEnd, EndApproach>;
  bias: Bias | null;
  /** Present when the input has `closeHauled` and a wind. */
  closeHauled?: Record<Tack, TackSolution>;
}

export interface NoLine {
  error: "ends coincide";
}
