import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { METRES_PER_NM } from "@/units/measures";

export const NEARBY_NM = 100;
const MOST_OF_A_KIND = 8;

type Placed = GeoPoint & { name: string; kind: "height" | "current" };

/** A current meter is a station at each of its depths, and a boat feels only the top one. */
export function withoutDeeper<S extends Placed>(stations: S[]): S[] {
  const depths = stations.map(({ name }) => Number(/\(depth ([\d.]+) ft\)/.exec(name)?.[1]));
  const least = new Map<string, number>();
  const placeOf = ({ lat, lon }: S) => `${lat} ${lon}`;
  stations.forEach((station, i) => {
    if (depths[i] < (least.get(placeOf(station)) ?? Infinity))
      least.set(placeOf(station), depths[i]);
  });
  return stations.filter((station, i) => !(depths[i] > least.get(placeOf(station))!));
}

/** Nearest first. Kinds are counted apart, or a bay's many current meters would hide its gauges. */
export function stationsNear<S extends Placed>(stations: readonly S[], at: GeoPoint): S[] {
  const counts = { height: 0, current: 0 };
  const near = stations
    .map((station) => ({ station, awayM: distanceM(at, station) }))
    .filter(({ awayM }) => awayM <= NEARBY_NM * METRES_PER_NM)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ station }) => station);
  return withoutDeeper(near).filter(({ kind }) => ++counts[kind] <= MOST_OF_A_KIND);
}
