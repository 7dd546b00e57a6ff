import { nearestIndex } from "@/ui/plot/geometry";
import { HOUR_MS, METRES_PER_NM } from "@/units/measures";
import type { Corridor } from "@/weather/greatCircle/corridor";
import type { PassageProfile, PassageQuantity } from "@/weather/greatCircle/passage/profile";

const USUAL_SPEED_KN = 6;

/** A steady speed along the track. */
export interface Pace {
  departureMs: number;
  speedKn: number;
}

/** The middle of the speeds that the file was cut for. A whole corridor has none of its own. */
export function expectedPace({ departureMs, speedRangeKn }: Corridor, firstMs: number): Pace {
  return {
    departureMs: departureMs ?? firstMs,
    speedKn: speedRangeKn ? (speedRangeKn[0] + speedRangeKn[1]) / 2 : USUAL_SPEED_KN,
  };
}

export function sailedM({ departureMs, speedKn }: Pace, timeMs: number, lengthM: number): number {
  const metres = ((timeMs - departureMs) / HOUR_MS) * speedKn * METRES_PER_NM;
  return Math.max(0, Math.min(lengthM, metres));
}

export function arrivalMs({ departureMs, speedKn }: Pace, lengthM: number): number {
  return departureMs + (lengthM / METRES_PER_NM / speedKn) * HOUR_MS;
}

/** The highest value that the boat meets, and whether the file has one for the whole way. */
export function mostOnTheWay(
  { times, distancesM, values }: PassageProfile,
  quantity: PassageQuantity,
  pace: Pace,
): { value: number; isWhole: boolean } {
  const lengthM = distancesM[distancesM.length - 1];
  const endMs = arrivalMs(pace, lengthM);
  const met = times.flatMap((timeMs, i) =>
    timeMs < pace.departureMs || timeMs > endMs
      ? []
      : (values[quantity]?.[i][nearestIndex(distancesM, sailedM(pace, timeMs, lengthM))] ?? NaN),
  );
  const known = met.filter(Number.isFinite);
  const isSpanned = times[0] <= pace.departureMs && endMs <= times[times.length - 1];
  return {
    value: known.length > 0 ? Math.max(...known) : NaN,
    isWhole: isSpanned && known.length === met.length,
  };
}
