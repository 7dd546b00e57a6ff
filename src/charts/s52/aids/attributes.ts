import type { Cell, Feature } from "@/charts/s57/cell";

/** The choices of a list attribute, in order. */
export function codesOf({ attributes }: Feature, acronym: string): number[] {
  return (attributes[acronym] ?? "").split(",").map(Number).filter(Boolean);
}

export function hasAny(feature: Feature, acronym: string, codes: readonly number[]): boolean {
  return codesOf(feature, acronym).some((code) => codes.includes(code));
}

/** Null where the chart does not say. */
export function numberOf({ attributes }: Feature, acronym: string): number | null {
  const value = parseFloat(attributes[acronym] ?? "");
  return Number.isFinite(value) ? value : null;
}

/** Inland charts have lower-case twins of the sea's classes. */
export function classOf(feature: Feature): string {
  return feature.class.toUpperCase();
}

/** The other point features at exactly this one's place: the parts of one aid. */
export function partsAt(feature: Feature, cell: Cell): Feature[] {
  if (feature.geometry.kind !== "point") return [];
  const { lon, lat } = feature.geometry;
  return cell
    .search(lon, lat, lon, lat)
    .filter(
      ({ geometry, index }) =>
        index !== feature.index &&
        geometry.kind === "point" &&
        geometry.lon === lon &&
        geometry.lat === lat,
    );
}
