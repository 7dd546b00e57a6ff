import { type GeoPoint, RADIANS } from "@/geo/position";
import { biasOf } from "@/startline/engine/bias";
import { lineFrame } from "@/startline/engine/frame";
import { localPlane, moved } from "@/startline/engine/plane";
import type { LineEnd, LineEnds } from "@/startline/engine/types";
import { isKnown, type Reading } from "@/units/missing";

/** At this angle of cut, one degree of compass error already moves the fix by 7 % of its range. */
export const LEAST_CUT_DEG = 15;
/** Later than this, a boat on the course side is over the line, and needs no other message. */
const SWAP_UNTIL_S = 30;
/** With no wind to go by, a boat must be this far over before the line is doubted. */
const CLEARLY_OVER_M = 30;

/** A true bearing of an end, and where it was taken. */
export interface Sighting {
  from: GeoPoint;
  bearingDeg: number;
}

/** Where two bearings cross. Null if they cut too finely, or meet at or behind an observer. */
export function crossingOf(first: Sighting, second: Sighting): GeoPoint | null {
  const plane = localPlane(first.from);
  const { x, y } = plane.toPlane(second.from);
  const a = first.bearingDeg * RADIANS;
  const b = plane.toPlaneDeg(second.bearingDeg, second.from) * RADIANS;
  const cut = Math.sin(a - b);
  if (Math.abs(cut) < Math.sin(LEAST_CUT_DEG * RADIANS)) return null;
  const firstRangeM = (x * Math.cos(b) - y * Math.sin(b)) / cut;
  const secondRangeM = (x * Math.cos(a) - y * Math.sin(a)) / cut;
  const isAhead = firstRangeM >= 1 && secondRangeM >= 1;
  return isAhead ? moved(first.from, first.bearingDeg, firstRangeM) : null;
}

/**
 * One end, moved towards the course side and outward, away from the other end. Negative metres go
 * the other way. Null if the ends are in one place, since the line then has no sides.
 */
export function nudged(
  ends: LineEnds,
  end: LineEnd,
  { towardsCourseM = 0, outwardM = 0 }: { towardsCourseM?: number; outwardM?: number },
): GeoPoint | null {
  const line = lineFrame(ends);
  if (!line) return null;
  const alongLineM = end === "pin" ? -outwardM : line.lengthM + outwardM;
  return line.toGeo({ alongLineM, distanceM: -towardsCourseM });
}

/**
 * Whether to offer a swap. Reversed ends read as a downwind start with the boat over the line,
 * whereas a boat in a true downwind start waits on the pre-start side.
 */
export function looksReversed(
  ends: LineEnds,
  { bow, twdDeg, timeToGunS }: { bow?: GeoPoint | null; twdDeg?: Reading; timeToGunS?: Reading },
): boolean {
  const line = lineFrame(ends);
  if (!line || (isKnown(timeToGunS) && timeToGunS < SWAP_UNTIL_S)) return false;
  const distanceM = bow ? line.toLine(bow).distanceM : null;
  if (!isKnown(twdDeg)) return distanceM !== null && distanceM < -CLEARLY_OVER_M;
  return biasOf(line, twdDeg, 1).start === "downwind" && (distanceM === null || distanceM < 0);
}
