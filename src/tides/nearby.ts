import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { METRES_PER_NM } from "@/units/measures";

export const NEARBY_NM = 100;
const MOST_OF_A_KIND = 8;

/** Nearest first. Kinds are counted apart, or a bay's many current meters would hide its gauges. */
export function stationsNear<S extends GeoPoint & { kind: "height" | "current" }>(
  stations: readonly S[],
  at: GeoPoint,
): S[] {
  const counts = { height: 0, current: 0 };
  return stations
    .map((station) => ({ station, awayM: distanceM(at, station) }))
    .filter(({ awayM }) => awayM <= NEARBY_NM * METRES_PER_NM)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ station }) => station)
    .filter(({ kind }) => ++counts[kind] <= MOST_OF_A_KIND);
}
