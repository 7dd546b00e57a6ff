import type { Polar } from "@/boat/polar/polar";
import { bestVmg, speedFunction } from "@/boat/polar/speed";
import { WIND_LIMITS } from "@/startline/wind/choice";

/** The angle and speed that gain most to windward. Null if the polar makes no way in this wind. */
export function polarBeat(polar: Polar, twsKn: number) {
  const { min, max } = WIND_LIMITS.twaDeg;
  return bestVmg(speedFunction(polar), twsKn, min, max);
}
