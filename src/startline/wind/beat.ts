import type { Polar } from "@/boat/polar/polar";
import { speedFunction } from "@/boat/polar/speed";
import { RADIANS } from "@/geo/position";
import { WIND_LIMITS } from "@/startline/wind/choice";

/** The angle and speed that gain most to windward. Null if the polar makes no way in this wind. */
export function polarBeat(polar: Polar, twsKn: number) {
  const speedAt = speedFunction(polar);
  let best: { twaDeg: number; targetKn: number } | null = null;
  let bestVmgKn = 0;
  for (let twaDeg = WIND_LIMITS.twaDeg.min; twaDeg <= WIND_LIMITS.twaDeg.max; twaDeg++) {
    const targetKn = speedAt(twsKn, twaDeg);
    const vmgKn = targetKn * Math.cos(twaDeg * RADIANS);
    if (vmgKn > bestVmgKn) [best, bestVmgKn] = [{ twaDeg, targetKn }, vmgKn];
  }
  return best;
}
