import proj4 from "proj4";

import { InputError } from "@/bytes/errors";
import type { GeoPoint } from "@/geo/position";

/** Between WGS 84 and a file's own coordinates. Both give NaN where there is no answer. */
export interface Crs {
  forward(lat: number, lon: number): { x: number; y: number };
  inverse(x: number, y: number): GeoPoint;
  /** Its x and y are degrees of longitude and latitude. */
  isGeographic: boolean;
}

const PLAIN_DEGREES: Crs = {
  forward: (lat, lon) => ({ x: lon, y: lat }),
  inverse: (x, y) => ({ lat: y, lon: x }),
  isGeographic: true,
};
/** Far apart, so that no shift or turn of a datum leaves them all in place. */
const PROBES = [
  { lat: 50, lon: -4 },
  { lat: -35, lon: 150 },
  { lat: 20, lon: -110 },
];
/** A millimetre. */
const SAME_PLACE_DEG = 1e-8;

type Projection = InstanceType<typeof proj4.Proj>;

/** Sets right what proj4 takes otherwise than the programs that write the files. */
function mend(own: Projection & { standard_parallel_1?: number }): void {
  const trueScale = { lat_ts: ((own.standard_parallel_1 ?? 0) * Math.PI) / 180 };
  // On the ellipsoid, this one would be up to 21 km out.
  if (own.names.includes("eqc")) Object.assign(own, { es: 0 }).init();
  else if (own.names.includes("merc") && trueScale.lat_ts) Object.assign(own, trueScale).init();
}

/** Takes a PROJ string or WKT. */
export function crsFromProj(text: string): Crs {
  let own: Projection;
  try {
    own = new proj4.Proj(text);
  } catch {
    throw new InputError(
      `Its coordinate system is not one that Fairlead knows: ${text.slice(0, 60)}`,
    );
  }
  mend(own);
  const converter = proj4(new proj4.Proj("WGS84"), own);
  const convert = (way: "forward" | "inverse", x: number, y: number) => {
    try {
      return converter[way]({ x, y }) ?? { x: NaN, y: NaN };
    } catch {
      // proj4 throws for a point outside the projection.
      return { x: NaN, y: NaN };
    }
  };
  const isGeographic = own.names.includes("longlat");
  const staysPut = ({ lat, lon }: GeoPoint) => {
    const { x, y } = convert("inverse", lon, lat);
    return Math.hypot(x - lon, y - lat) < SAME_PLACE_DEG;
  };
  // Most shapefiles are in such degrees, and proj4 would take half of the time to read them.
  if (isGeographic && PROBES.every(staysPut)) return PLAIN_DEGREES;
  return {
    forward: (lat, lon) => convert("forward", lon, lat),
    inverse(x, y) {
      const place = convert("inverse", x, y);
      return { lat: place.y, lon: place.x };
    },
    isGeographic,
  };
}
