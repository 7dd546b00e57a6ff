import { type GeoPoint, wrap180, wrap360 } from "@/geo/position";

/** East is less than west across 180°; -180 to 180 means every longitude. */
export type Bbox = readonly [south: number, west: number, north: number, east: number];

/** Degrees of longitude from the west edge eastward to the east edge. */
export function bboxWidthDeg(box: Bbox): number {
  // Indexed, since destructuring an array runs its iterator, which is slow on Hermes.
  const widthDeg = box[3] - box[1];
  return widthDeg >= 0 ? widthDeg : widthDeg + 360;
}

/** A box from its west edge and width, with longitudes brought into range. */
export function bboxFromSpan(south: number, west: number, north: number, widthDeg: number): Bbox {
  if (widthDeg >= 360) return [south, -180, north, 180];
  const left = wrap180(west);
  const right = left + widthDeg;
  return [south, left, north, right > 180 ? right - 360 : right];
}

export function bboxContains(box: Bbox, { lat, lon }: GeoPoint): boolean {
  return lat >= box[0] && lat <= box[2] && wrap360(lon - box[1]) <= bboxWidthDeg(box);
}

export function bboxesMeet(a: Bbox, b: Bbox): boolean {
  if (!(a[0] <= b[2] && b[0] <= a[2])) return false;
  return wrap360(b[1] - a[1]) <= bboxWidthDeg(a) || wrap360(a[1] - b[1]) <= bboxWidthDeg(b);
}

/** The narrower of the two boxes that hold both, going east from either west edge. */
export function bboxUnion(a: Bbox, b: Bbox): Bbox {
  const fromA = Math.max(bboxWidthDeg(a), wrap360(b[1] - a[1]) + bboxWidthDeg(b));
  const fromB = Math.max(bboxWidthDeg(b), wrap360(a[1] - b[1]) + bboxWidthDeg(a));
  const west = fromA <= fromB ? a[1] : b[1];
  return bboxFromSpan(Math.min(a[0], b[0]), west, Math.max(a[2], b[2]), Math.min(fromA, fromB));
}

/** The box round a track, which takes the short way between each point and the next. */
export function bboxOfTrack(points: readonly GeoPoint[]): Bbox {
  let { lat: south, lon } = points[0];
  let [north, west, east] = [south, lon, lon];
  for (const point of points) {
    lon += wrap180(point.lon - lon);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  return bboxFromSpan(south, west, north, east - west);
}
