import { InputError } from "@/bytes/errors";
import { type Crs, crsFromProj } from "@/charts/crs";
import type { Datum, DatumShift } from "@/charts/epsg";
import { bboxContains, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { distanceM } from "@/geo/sphere";

/** A shift's area often ends at the coast, and a chart goes on out to sea. */
const REACHES_DEG = [0, 1, 4];
const OFFSHORE_ACCURACY_M = 30;
/** No worse than a GPS fix. */
const GOOD_BOUND_M = 15;
/** EPSG's accuracy is a standard deviation, and this many of them make a bound. */
const DEVIATIONS = 3;

/** A file's coordinate system, and what a sailor should know of its datum. */
export interface Placed {
  crs: Crs;
  warning: string | null;
}

export interface Shift {
  /** Between WGS 84 and degrees on the datum. */
  crs: Crs;
  /** How far out it may leave the place. */
  boundM: number;
}

/** The best of an old datum's shifts at a place, if it is used there at all. */
export function shiftAt({ ellipsoid, shifts }: Datum, at: GeoPoint): Shift | undefined {
  for (const reach of REACHES_DEG) {
    const [best, ...rivals] = shifts
      .filter((shift) => reaches(shift, at, reach))
      .map(({ toWgs84, accuracyM }) => ({
        crs: crsFromProj(`+proj=longlat ${ellipsoid} +towgs84=${toWgs84}`),
        boundM: DEVIATIONS * Math.max(accuracyM, reach && OFFSHORE_ACCURACY_M),
      }));
    if (!best) continue;
    // Where two published shifts cannot both be right, either may be the one that is.
    const place = best.crs.inverse(at.lon, at.lat);
    const doubtsM = rivals.map(({ crs, boundM }) => {
      const apartM = distanceM(place, crs.inverse(at.lon, at.lat));
      const isContradicted = reach > 0 || apartM > best.boundM + boundM;
      return isContradicted ? apartM + boundM : 0;
    });
    return { crs: best.crs, boundM: Math.max(best.boundM, ...doubtsM) };
  }
  return undefined;
}

function reaches({ area }: DatumShift, { lat, lon }: GeoPoint, reachDeg: number): boolean {
  const [south, west, north] = area;
  const width = Math.min(360, bboxWidthDeg(area) + 2 * reachDeg);
  const wider = bboxFromSpan(south - reachDeg, west - reachDeg, north + reachDeg, width);
  return bboxContains(wider, { lat, lon: wrap180(lon) });
}

export const shiftWarning = ({ name }: Datum, { boundM }: Shift) =>
  `It was moved from its old datum, ${name}, by the shift for its region, so it may be up to ${10 * Math.ceil(boundM / 10)} m out.`;

/** The largest shift that EPSG lists is 2.2 km, at Kosrae. */
export const unshiftedWarning = (cause: string) =>
  `${cause}, so it may be hundreds of metres out, or over 2 km on some islands.`;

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
  return { crs, warning: shift.boundM > GOOD_BOUND_M ? shiftWarning(datum, shift) : null };
}
