import { directionOf, type GeoPoint, RADIANS } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";
import { HOUR_MS, METRES_PER_NM, MINUTE_MS } from "@/units/measures";
import { isKnown, type Reading } from "@/units/missing";

const DANGER_CPA_M = 0.5 * METRES_PER_NM;
const DANGER_TCPA_MS = 15 * MINUTE_MS;
/** Below this, receivers often give no course. */
const AT_REST_KN = 0.5;

/** In metres a millisecond. */
export interface Velocity {
  east: number;
  north: number;
}

export const STILL: Velocity = { east: 0, north: 0 };

export function velocityOf(sogKn: Reading, cogDeg: Reading): Velocity | null {
  if (!isKnown(sogKn)) return null;
  if (!isKnown(cogDeg)) return sogKn < AT_REST_KN ? STILL : null;
  const speed = (sogKn * METRES_PER_NM) / HOUR_MS;
  return { east: speed * Math.sin(cogDeg * RADIANS), north: speed * Math.cos(cogDeg * RADIANS) };
}

export interface Mover {
  at: GeoPoint;
  velocity: Velocity | null;
  /** Since it was at that place. */
  ageMs: number;
}

export interface Approach {
  rangeM: number | null;
  bearingDeg: number | null;
  /** The least distance from now on. */
  cpaM: number | null;
  /** Negative once past, and null with no relative motion. */
  tcpaMs: number | null;
  dangerous: boolean;
}

export const NO_APPROACH: Approach = {
  rangeM: null,
  bearingDeg: null,
  cpaM: null,
  tcpaMs: null,
  dangerous: false,
};

/** Works on a plane about our own ship, with both carried forward to the present. */
export function approachOf(own: Mover, other: Mover): Approach {
  // No array is taken apart here: that is slow on Hermes, and this runs for thousands a second.
  const apartM = distanceM(own.at, other.at);
  const towards = bearingDeg(own.at, other.at);
  const ours = own.velocity;
  const theirs = other.velocity;
  if (!ours || !theirs) return { ...NO_APPROACH, rangeM: apartM, bearingDeg: towards };
  const x =
    apartM * Math.sin(towards * RADIANS) + theirs.east * other.ageMs - ours.east * own.ageMs;
  const y =
    apartM * Math.cos(towards * RADIANS) + theirs.north * other.ageMs - ours.north * own.ageMs;
  const vx = theirs.east - ours.east;
  const vy = theirs.north - ours.north;
  const closing = vx * vx + vy * vy;
  const tcpaMs = closing > 1e-14 ? -(x * vx + y * vy) / closing : null;
  const aheadMs = Math.max(0, tcpaMs ?? 0);
  const cpaM = Math.hypot(x + vx * aheadMs, y + vy * aheadMs);
  const dangerous = cpaM < DANGER_CPA_M && aheadMs > 0 && aheadMs < DANGER_TCPA_MS;
  return { rangeM: Math.hypot(x, y), bearingDeg: directionOf(x, y), cpaM, tcpaMs, dangerous };
}
