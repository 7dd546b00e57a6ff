import type { SpeedFunction } from "@/boat/polar/speed";
import { type GeoPoint, wrap180, wrap360 } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { KNOTS_PER_MPS } from "@/units/measures";

const TURN_DEG_S = 15;
const GATHER_TAU_S = 8;
/** A keelboat carries her way for longer than she takes to gather it. */
const COAST_TAU_S = 12;
/** Flogging sails still give a little drive. */
const EASED_SHARE = 0.2;

export const MEAN_WIND = { twdDeg: 0, twsKn: 12 };
export type Breeze = typeof MEAN_WIND;

export interface Sailing extends GeoPoint {
  headingDeg: number;
  speedKn: number;
}

export interface Helm {
  /** What is left of the turn asked for, positive to starboard. */
  turnDeg: number;
  eased: boolean;
}

/** Two swings whose periods share no factor, so that the shifts cannot be learnt. */
export function breezeAt(timeS: number): Breeze {
  const swing = (periodS: number) => Math.sin((2 * Math.PI * timeS) / periodS);
  return {
    twdDeg: wrap360(MEAN_WIND.twdDeg + 5 * swing(277) + 2 * swing(83)),
    twsKn: MEAN_WIND.twsKn + swing(131),
  };
}

/** The boat and her helm a short step later. */
export function sailOn(
  boat: Sailing,
  helm: Helm,
  { twdDeg, twsKn }: Breeze,
  speedAt: SpeedFunction,
  stepS: number,
): { boat: Sailing; helm: Helm } {
  const turnedDeg = Math.sign(helm.turnDeg) * Math.min(Math.abs(helm.turnDeg), TURN_DEG_S * stepS);
  const headingDeg = wrap360(boat.headingDeg + turnedDeg);
  const fullKn = speedAt(twsKn, Math.abs(wrap180(twdDeg - headingDeg)));
  const targetKn = helm.eased ? fullKn * EASED_SHARE : fullKn;
  const tauS = targetKn > boat.speedKn ? GATHER_TAU_S : COAST_TAU_S;
  const speedKn = targetKn + (boat.speedKn - targetKn) * Math.exp(-stepS / tauS);
  const runM = ((boat.speedKn + speedKn) / 2 / KNOTS_PER_MPS) * stepS;
  return {
    boat: { ...travel(boat, headingDeg, runM), headingDeg, speedKn },
    helm: { ...helm, turnDeg: helm.turnDeg - turnedDeg },
  };
}

/** The turn onto the same angle on the other side: a tack upwind, a gybe downwind. */
export function turnToOtherTack(headingDeg: number, twdDeg: number): number {
  return wrap180(2 * wrap180(twdDeg - headingDeg));
}

/** The turn onto close-hauled, on the tack that the boat is on. */
export function turnToCloseHauled(headingDeg: number, twdDeg: number, twaDeg: number): number {
  const offWindDeg = wrap180(twdDeg - headingDeg);
  return offWindDeg - (offWindDeg < 0 ? -twaDeg : twaDeg);
}
