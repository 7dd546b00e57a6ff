import proj4 from "proj4";

import { InputError } from "@/bytes/errors";
import { epsgDefinition } from "@/charts/epsg";
import type { GeoPoint } from "@/geo/position";

/** Between WGS 84 and a file's own coordinates. Both give NaN where there is no answer. */
export interface Crs {
  forward(lat: number, lon: number): { x: number; y: number };
  inverse(x: number, y: number): GeoPoint;
  /** Its x and y are degrees of longitude and latitude. */
  isGeographic: boolean;
}

export function crsFromEpsg(code: number): Crs {
  const definition = epsgDefinition(code);
  if (definition) return crsFromProj(definition);
  throw new InputError(
    `Its coordinate system, EPSG:${code}, is not one that Fairlead knows. Convert it to WGS 84.`,
  );
}

/** Takes OGC's and Esri's dialects. */
export const crsFromWkt = (text: string): Crs => crsFromProj(text.trim());

export function crsFromProj(text: string): Crs {
  let own: InstanceType<typeof proj4.Proj>;
  try {
    own = new proj4.Proj(text);
  } catch {
    throw new InputError(
      `Its coordinate system is not one that Fairlead knows: ${text.slice(0, 60)}`,
    );
  }
  const converter = proj4(new proj4.Proj("WGS84"), own);
  const convert = (way: "forward" | "inverse", x: number, y: number) => {
    try {
      return converter[way]({ x, y }) ?? { x: NaN, y: NaN };
    } catch {
      // proj4 throws for a point outside the projection.
      return { x: NaN, y: NaN };
    }
  };
  return {
    forward: (lat, lon) => convert("forward", lon, lat),
    inverse(x, y) {
      const place = convert("inverse", x, y);
      return { lat: place.y, lon: place.x };
    },
    isGeographic: own.names.includes("longlat"),
  };
}
