import { clamp } from "@/geo/clamp";
import type { GeoPoint } from "@/geo/position";
import { cross, dot, type Vector, vectorOf } from "@/geo/vector";

/** A piece of a great circle. Its angles are radians. */
export interface Arc {
  start: Vector;
  /** The way that it leaves `start`. */
  ahead: Vector;
  /** Square to its plane, on the left hand. */
  left: Vector;
  length: number;
}

/** `from`, turned by an angle towards a vector that is square to it. */
export function turned(from: Vector, to: Vector, angle: number): Vector {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [from[0] * cos + to[0] * sin, from[1] * cos + to[1] * sin, from[2] * cos + to[2] * sin];
}

/** Where the ends are the same point, or opposite, any great circle joins them: it goes east. */
export function arcBetween(from: GeoPoint, to: GeoPoint): Arc {
  const [start, end] = [vectorOf(from), vectorOf(to)];
  const [x, y, z] = cross(start, end);
  const sin = Math.hypot(x, y, z);
  const left: Vector =
    sin > 1e-9 ? [x / sin, y / sin, z / sin] : vectorOf({ lat: from.lat + 90, lon: from.lon });
  return { start, left, ahead: cross(left, start), length: Math.atan2(sin, dot(start, end)) };
}

export function partOfArc({ start, ahead, left }: Arc, from: number, to: number): Arc {
  return {
    start: turned(start, ahead, from),
    ahead: turned(start, ahead, from + Math.PI / 2),
    left,
    length: to - from,
  };
}

/** How far along the arc its nearest point to `point` is, and how far that is from `point`. */
export function nearestOnArc(arc: Arc, point: Vector): { along: number; away: number } {
  const x = dot(point, arc.start);
  const y = dot(point, arc.ahead);
  const abeam = Math.atan2(y, x);
  const isNearerEnd = abeam < arc.length / 2 - Math.PI;
  const along = isNearerEnd ? arc.length : clamp(abeam, 0, arc.length);
  const chord = Math.hypot(x - Math.cos(along), y - Math.sin(along), dot(point, arc.left));
  return { along, away: 2 * Math.asin(Math.min(1, chord / 2)) };
}

export function reversedArc({ start, ahead, left, length }: Arc): Arc {
  return {
    start: turned(start, ahead, length),
    ahead: turned(start, ahead, length - Math.PI / 2),
    left: [-left[0], -left[1], -left[2]],
    length,
  };
}
