import { InputError } from "@/bytes/errors";
import { type Crs, crsFromProj } from "@/charts/crs";
import type { Datum } from "@/charts/epsg";
import { bboxContains, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";

/** A shift's area often ends at the coast, and a chart goes on out to sea. */
const REACHES_DEG = [0, 1, 4];
const OFFSHORE_ACCURACY_M = 30;
/** No worse than a GPS fix. */
const GOOD_ACCURACY_M = 5;

/** A file's coordinate system, and what a sailor should know of its datum. */
export interface Placed {
  crs: Crs;
  warning: string | null;
}

export interface Shift {
  /** Between WGS 84 and degrees on the datum. */
  crs: Crs;
  accuracyM: number;
}

/** The best of an old datum's shifts at a place, if it is used there at all. */
export function shiftAt({ ellipsoid, shifts }: Datum, { lat, lon }: GeoPoint): Shift | undefined {
  for (const reach of REACHES_DEG) {
    const shift = shifts.find(({ area }) => {
      const [south, west, north] = area;
      const width = Math.min(360, bboxWidthDeg(area) + 2 * reach);
      const wider = bboxFromSpan(south - reach, west - reach, north + reach, width);
      return bboxContains(wider, { lat, lon: wrap180(lon) });
    });
    if (shift) {
      return {
        crs: crsFromProj(`+proj=longlat ${ellipsoid} +towgs84=${shift.toWgs84}`),
        accuracyM: Math.max(shift.accuracyM, reach && OFFSHORE_ACCURACY_M),
      };
    }
  }
  return undefined;
}

/** EPSG's accuracy is a standard deviation, so three of them are stated, in tens of metres. */
export const shiftWarning = ({ name }: Datum, { accuracyM }: Shift) =>
  `It was moved from its old datum, ${name}, by the shift for its region, so it may be up to ${10 * Math.ceil(0.3 * accuracyM)} m out.`;

/** Takes a system that shifts nothing itself, and a point of the file in its coordinates. */
export function onDatum(own: Crs, datum: Datum, middle: { x: number; y: number }): Placed {
  if (datum.shifts.length === 0) return { crs: own, warning: null };
  const shift = shiftAt(datum, own.inverse(middle.x, middle.y));
  if (!shift) {
    throw new InputError(
      `Its datum, ${datum.name}, has no known shift to WGS 84 where it lies. Convert it to WGS 84.`,
    );
  }
  const crs: Crs = {
    forward(lat, lon) {
      const { x, y } = shift.crs.forward(lat, lon);
      return own.forward(y, x);
    },
    inverse(x, y) {
      const { lat, lon } = own.inverse(x, y);
      return shift.crs.inverse(lon, lat);
    },
    isGeographic: own.isGeographic,
  };
  return { crs, warning: shift.accuracyM > GOOD_ACCURACY_M ? shiftWarning(datum, shift) : null };
}
