import { type GeoPoint, wrap180 } from "@/geo/position";

/** A position as links carry it: `at=LAT,LON` in degrees. */
export function toLinkParam({ lat, lon }: GeoPoint): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function fromLinkParam(text: unknown): GeoPoint | null {
  const found = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(String(text));
  if (!found || Math.abs(Number(found[1])) > 90) return null;
  return { lat: Number(found[1]), lon: wrap180(Number(found[2])) };
}
