import type { SpeedFunction } from "@/boat/polar/speed";
import { RADIANS } from "@/geo/position";

const SCAN_DEG = 4;
const HALVINGS = 20;
/** A jump in the polar looks like a root, but leaves the boat set sideways by more than this. */
const ON_TRACK_KN = 0.001;

export interface Conditions {
  twsKn: number;
  twdDeg: number;
  setEastKn: number;
  setNorthKn: number;
}

/** The quickest heading that makes good a course across a current. Its speed is zero if none does. */
export function crab(speedAt: SpeedFunction, conditions: Conditions, courseDeg: number) {
  const { twsKn, twdDeg, setEastKn, setNorthKn } = conditions;
  const east = Math.sin(courseDeg * RADIANS);
  const north = Math.cos(courseDeg * RADIANS);
  const waterKn = (offDeg: number) => speedAt(twsKn, twdDeg - courseDeg - offDeg);
  const sidewaysKn = (offDeg: number) =>
    waterKn(offDeg) * Math.sin(offDeg * RADIANS) + setEastKn * north - setNorthKn * east;

  const best = { headingDeg: courseDeg, speedKn: 0 };
  let wasLeft = sidewaysKn(-180) < 0;
  for (let offDeg = SCAN_DEG - 180; offDeg <= 180; offDeg += SCAN_DEG) {
    const isLeft = sidewaysKn(offDeg) < 0;
    if (isLeft === wasLeft) continue;
    wasLeft = isLeft;
    let low = offDeg - SCAN_DEG;
    let high = offDeg;
    for (let i = 0; i < HALVINGS; i++) {
      const middle = (low + high) / 2;
      if (sidewaysKn(middle) < 0 === isLeft) high = middle;
      else low = middle;
    }
    for (const root of [low, high]) {
      const speedKn =
        waterKn(root) * Math.cos(root * RADIANS) + setEastKn * east + setNorthKn * north;
      if (speedKn <= best.speedKn || Math.abs(sidewaysKn(root)) > ON_TRACK_KN) continue;
      best.speedKn = speedKn;
      best.headingDeg = (courseDeg + root + 360) % 360;
    }
  }
  return best;
}
