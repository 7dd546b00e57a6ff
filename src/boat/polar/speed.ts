import type { PolarTable } from "@/boat/polar/polar";
import { RADIANS, wrap180 } from "@/geo/position";

export type SpeedFunction = (twsKn: number, twaDeg: number) => number;

/** The last bin at or below the value, or the first. */
export function binAt(bins: readonly number[], value: number): number {
  let low = 0;
  let high = bins.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (bins[middle] <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Boat speed in knots, bilinear inside the table. Outside it nothing is made up: no speed closer to
 * the wind than the first row that has any, no better VMG past a last downwind row than gybing on
 * it, no gain above the last wind speed, and a straight fall to zero below the first.
 */
export function speedFunction({ twsBins, twaBins, speeds }: PolarTable): SpeedFunction {
  const closestDeg = twaBins[speeds.findIndex((row) => row.some((kn) => kn > 0))] ?? Infinity;
  const lastRow = twaBins.length - 1;
  const lastColumn = twsBins.length - 1;
  const deepestDeg = twaBins[lastRow];

  return (twsKn, twaDeg) => {
    // Wrapping rounds, which could push a row's own angle into the no-go zone.
    const signed = twaDeg >= -180 && twaDeg <= 180 ? twaDeg : wrap180(twaDeg);
    const angle = signed < 0 ? -signed : signed;
    if (angle < closestDeg || twsKn <= 0) return 0;

    const column = binAt(twsBins, twsKn);
    const next = column < lastColumn && twsKn > twsBins[0] ? column + 1 : column;
    const share = next > column ? (twsKn - twsBins[column]) / (twsBins[next] - twsBins[column]) : 0;
    const row = binAt(twaBins, angle);
    let speedKn = speeds[row][column] + (speeds[row][next] - speeds[row][column]) * share;
    if (row < lastRow) {
      const wider = speeds[row + 1];
      const widerKn = wider[column] + (wider[next] - wider[column]) * share;
      speedKn += ((widerKn - speedKn) * (angle - twaBins[row])) / (twaBins[row + 1] - twaBins[row]);
    } else if (angle > deepestDeg) {
      speedKn *= deepestDeg > 90 ? Math.cos(deepestDeg * RADIANS) / Math.cos(angle * RADIANS) : 0;
    }
    return twsKn < twsBins[0] ? (speedKn * twsKn) / twsBins[0] : speedKn;
  };
}

/** The whole angle in a range that gains most up or down wind. Null if none makes way. */
export function bestVmg(speedAt: SpeedFunction, twsKn: number, fromDeg: number, toDeg: number) {
  let best: { twaDeg: number; targetKn: number } | null = null;
  let bestVmgKn = 0;
  for (let twaDeg = fromDeg; twaDeg <= toDeg; twaDeg++) {
    const targetKn = speedAt(twsKn, twaDeg);
    const vmgKn = Math.abs(targetKn * Math.cos(twaDeg * RADIANS));
    if (vmgKn > bestVmgKn) [best, bestVmgKn] = [{ twaDeg, targetKn }, vmgKn];
  }
  return best;
}
