import { bestVmg } from "@/boat/polar/speed";
import { directionOf, RADIANS } from "@/geo/position";
import { crab } from "@/routing/engine/crab";
import { EAST, FAN_STEP_DEG, NORTH } from "@/routing/engine/fan";
import type { Passage, Reached } from "@/routing/engine/passage";
import { gap, latAt, scaleAt } from "@/routing/engine/plane";
import { HOUR_MS } from "@/units/measures";

/** The velocities through the water that two tacks are chosen from, as east and north in turn. */
type Tacks = (passage: Passage, bearingDeg: number) => number[];

const fanTacks: Tacks = ({ fan }, bearingDeg) => {
  const velocities: number[] = [];
  const count = fan.pick(Math.floor(bearingDeg / FAN_STEP_DEG), 3);
  for (let i = 0; i < count; i++) {
    velocities.push(fan.pickedKn[i] * EAST[fan.picked[i]], fan.pickedKn[i] * NORTH[fan.picked[i]]);
  }
  return velocities;
};

/** Close-hauled or broad on each tack, at the very angle of the best VMG. */
export const bestVmgTacks: Tacks = ({ fan, twsKn, twdDeg }, bearingDeg) => {
  const fromDeg = Math.cos((bearingDeg - twdDeg) * RADIANS) > 0 ? 0 : 90;
  const best = bestVmg(fan.exactSpeed, twsKn, fromDeg, fromDeg + 90);
  if (!best) return [];
  return [twdDeg - best.twaDeg, twdDeg + best.twaDeg].flatMap((deg) => [
    best.targetKn * Math.sin(deg * RADIANS),
    best.targetKn * Math.cos(deg * RADIANS),
  ]);
};

/** The quickest way to end exactly on the goal before `byMs`, direct or on two tacks. */
export function approach(
  passage: Passage,
  from: Reached,
  byMs: number,
  tacks = fanTacks,
): Reached | null {
  const { goal, fan } = passage;
  const dx = goal.x - from.x;
  const dy = goal.y - from.y;
  const middleY = from.y + dy / 2;
  if (!passage.readWind(latAt(middleY), from.x + dx / 2, (from.timeMs + byMs) / 2)) return null;
  fan.setWind(passage.twsKn, passage.twdDeg);

  const velocities = tacks(passage, directionOf(dx, dy));
  const { setEastKn, setNorthKn } = passage;
  let quickest = Infinity;
  let tackX = 0;
  let tackY = 0;
  for (let i = 0; i < velocities.length; i += 2) {
    for (let j = i + 2; j < velocities.length; j += 2) {
      const eastA = velocities[i] + setEastKn;
      const northA = velocities[i + 1] + setNorthKn;
      const eastB = velocities[j] + setEastKn;
      const northB = velocities[j + 1] + setNorthKn;
      const cross = eastA * northB - northA * eastB;
      const onA = (dx * northB - dy * eastB) / cross;
      const onB = (dy * eastA - dx * northA) / cross;
      const time = onA + onB;
      if (!(onA > 1e-10 && onB > 1e-10 && time < quickest)) continue;
      quickest = time;
      tackX = onA * eastA;
      tackY = onA * northA;
    }
  }

  let best = sailTo(passage, from, goal.x, goal.y, byMs);
  const estimateMs = from.timeMs + (quickest / scaleAt(middleY)) * HOUR_MS * 0.98;
  // Either tack may come first, and land may rule one order out.
  for (const [x, y] of [
    [from.x + tackX, from.y + tackY],
    [goal.x - tackX, goal.y - tackY],
  ]) {
    const beatMs = best ? best.timeMs - 1000 : byMs;
    if (estimateMs >= beatMs) break;
    const turn = sailTo(passage, from, x, y, beatMs);
    best = (turn && sailTo(passage, turn, goal.x, goal.y, beatMs)) ?? best;
  }
  return best;
}

function sailTo(
  passage: Passage,
  from: Reached,
  x: number,
  y: number,
  byMs: number,
): Reached | null {
  const middleY = (from.y + y) / 2;
  const middleLat = latAt(middleY);
  const lengthNm = gap(from.x, from.y, x, y) / scaleAt(middleY);
  const courseDeg = directionOf(x - from.x, y - from.y);
  let timeMs = from.timeMs;
  let speedKn = 0;
  let headingDeg = courseDeg;
  // The first round only finds when the boat is half way.
  for (let round = 0; round < 2; round++) {
    const middleMs = (from.timeMs + Math.min(timeMs, byMs)) / 2;
    if (!passage.readWind(middleLat, (from.x + x) / 2, middleMs)) return null;
    ({ speedKn, headingDeg } =
      passage.driftKn > 0
        ? crab(passage.fan.exactSpeed, passage, courseDeg)
        : { speedKn: passage.speedOn(courseDeg), headingDeg: courseDeg });
    timeMs = lengthNm > 0 ? from.timeMs + (lengthNm / speedKn) * HOUR_MS : from.timeMs;
  }
  if (timeMs >= byMs) return null;
  const end = passage.legTo(from, x, y, latAt(y), timeMs, courseDeg, speedKn, headingDeg);
  if (!end) return null;
  return passage.readWind(end.lat, x, timeMs) && !passage.isBlocked(from, end.lat, x) ? end : null;
}
