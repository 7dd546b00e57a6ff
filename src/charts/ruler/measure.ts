import { worldY } from "@/geo/mercator";
import { directionOf, type GeoPoint, RADIANS, wrap180, wrap360 } from "@/geo/position";
import { bearingDeg, distanceM, SPHERE_RADIUS_M } from "@/geo/sphere";
import { modelVariationDeg } from "@/position/variation";

/** Ends closer than this have no bearing worth the name. */
const LEAST_RANGE_M = 0.5;

export interface Measurement {
  /** Along the great circle. */
  rangeM: number;
  trueDeg?: number;
  magneticDeg?: number;
  /** Only where steering one course differs from the great circle by a degree or more. */
  rhumb?: { rangeM: number; trueDeg: number };
}

export function measureLeg(from: GeoPoint, to: GeoPoint, timeMs: number): Measurement {
  const rangeM = distanceM(from, to);
  if (rangeM < LEAST_RANGE_M) return { rangeM };
  const trueDeg = bearingDeg(from, to);
  const variationDeg = modelVariationDeg(from, timeMs);
  const rhumb = rhumbLine(from, to);
  return {
    rangeM,
    trueDeg,
    magneticDeg: variationDeg === undefined ? undefined : wrap360(trueDeg - variationDeg),
    rhumb: Math.abs(wrap180(rhumb.trueDeg - trueDeg)) >= 1 ? rhumb : undefined,
  };
}

function rhumbLine(from: GeoPoint, to: GeoPoint) {
  const east = wrap180(to.lon - from.lon) * RADIANS;
  const north = (to.lat - from.lat) * RADIANS;
  const stretchedNorth = (worldY(from.lat) - worldY(to.lat)) * 2 * Math.PI;
  const shrink =
    Math.abs(stretchedNorth) > 1e-9 ? north / stretchedNorth : Math.cos(from.lat * RADIANS);
  return {
    rangeM: SPHERE_RADIUS_M * Math.hypot(north, shrink * east),
    trueDeg: directionOf(east, stretchedNorth),
  };
}
