import { wrap180 } from "@/geo/position";
import { advanced, type LinePoint } from "@/startline/engine/frame";
import type { CloseHauledInput } from "@/startline/engine/types";
import { KNOTS_PER_MPS } from "@/units/measures";

/** Closing slower than this is sailing along the line. */
const LEAST_CLOSING_MPS = 0.05 / KNOTS_PER_MPS;
/** After this many time constants the speed is the target's, to 5 parts in 100,000. */
const SETTLED_TAUS = 10;
const TURN_STEPS = 60;
const ACCELERATION_STEPS = 100;

export const AT_REST: LinePoint = { alongLineM: 0, distanceM: 0 };

export interface Arrival {
  timeS: number;
  alongLineM: number;
}

/** Where a steady run meets the line. `perSecond` is how far the bow moves in one second. */
export function steadyArrival(bow: LinePoint, perSecond: LinePoint): Arrival | null {
  if (bow.distanceM < 0 || -perSecond.distanceM <= LEAST_CLOSING_MPS) return null;
  const timeS = bow.distanceM / -perSecond.distanceM;
  return { timeS, alongLineM: bow.alongLineM + perSecond.alongLineM * timeS };
}

/**
 * Follows the bow as it turns the short way and gathers speed, until it meets the line.
 * Directions are degrees to the right of straight across the line.
 */
export function manoeuvreArrival(
  bow: LinePoint,
  directions: { fromDeg: number; toDeg: number; setDeg: number },
  { stwKn, targetKn, turnRateDegS, accelTauS, driftKn }: CloseHauledInput,
): Arrival | null {
  if (bow.distanceM < 0) return null;
  const turnDeg = wrap180(directions.toDeg - directions.fromDeg);
  const turnS = turnDeg && Math.abs(turnDeg) / turnRateDegS;
  if (!Number.isFinite(turnS)) return null;
  const current = advanced(AT_REST, directions.setDeg, driftKn / KNOTS_PER_MPS);
  // The integral of the water speed, so that only the turn is approximated.
  const sailedM = (timeS: number) => {
    const lagS = accelTauS > 0 ? accelTauS * (1 - Math.exp(-timeS / accelTauS)) : 0;
    return (targetKn * timeS + (stwKn - targetKn) * lagS) / KNOTS_PER_MPS;
  };

  let at = bow;
  let timeS = 0;
  for (const [spanS, steps] of [
    [turnS, TURN_STEPS],
    [SETTLED_TAUS * accelTauS, ACCELERATION_STEPS],
  ]) {
    const stepS = spanS / steps;
    for (let step = 0; step < steps && stepS > 0; step++) {
      const turned = Math.min(1, (timeS + stepS / 2) / turnS);
      const headingDeg = directions.fromDeg + turnDeg * turned;
      const next = advanced(at, headingDeg, sailedM(timeS + stepS) - sailedM(timeS));
      next.alongLineM += current.alongLineM * stepS;
      next.distanceM += current.distanceM * stepS;
      if (next.distanceM < 0) {
        const part = at.distanceM / (at.distanceM - next.distanceM);
        const alongLineM = at.alongLineM + (next.alongLineM - at.alongLineM) * part;
        return { timeS: timeS + stepS * part, alongLineM };
      }
      at = next;
      timeS += stepS;
    }
  }
  const rest = steadyArrival(at, advanced(current, directions.toDeg, targetKn / KNOTS_PER_MPS));
  return rest && { timeS: timeS + rest.timeS, alongLineM: rest.alongLineM };
}
