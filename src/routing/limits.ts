import type { RoutingConstraints } from "@/routing/engine/types";
import type { Formatters } from "@/units/format";
import type { Unit } from "@/units/preferences";
import { formatQuantity } from "@/units/quantities";

export type LimitName = keyof RoutingConstraints;

export interface LimitField {
  name: LimitName;
  label: string;
  unit: Unit;
  /** In the unit that the limit is kept in. */
  range: readonly [number, number];
}

const PERCENT: Unit = { symbol: "%", scale: 1, decimals: 0 };

export function limitFields({ wind, height, distance }: Formatters["units"]): LimitField[] {
  return [
    { name: "maxWindKn", label: "Most wind", unit: wind, range: [1, 100] },
    { name: "maxGustKn", label: "Most gust", unit: wind, range: [1, 150] },
    { name: "maxWaveM", label: "Highest waves", unit: height, range: [0.1, 30] },
    { name: "offLandM", label: "Distance off land", unit: distance, range: [0, 37_040] },
    { name: "polarPercent", label: "Polar speed", unit: PERCENT, range: [10, 150] },
  ];
}

/** "most wind 25.0 kn, polar speed 90 %", or nothing when no limit is set. */
export function describeLimits(limits: RoutingConstraints, format: Formatters): string {
  return limitFields(format.units)
    .filter(({ name }) => limits[name] !== undefined)
    .map(({ name, label, unit }) => `${label.toLowerCase()} ${formatQuantity(limits[name], unit)}`)
    .join(", ");
}
