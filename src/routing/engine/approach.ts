import { directionOf } from "@/geo/position";
import { crab } from "@/routing/engine/crab";
import { EAST, FAN_STEP_DEG, NORTH } from "@/routing/engine/fan";
import type { Passage, Reached } from "@/routing/engine/passage";
import { gap, latAt, scaleAt } from "@/routing/engine/plane";
import { HOUR_MS } from "@/units/measures";

/** The quickest way to end exactly on the goal before `byMs`, direct or on two tacks. */
export function approach(passage: Passage, from: Reached, byMs: number): Reached | null {
  const { goal, fan } = passage;
  const dx = goal.x - from.x;
  const dy = goal.y - from.y;
  const middleY = from.y + dy / 2;
  if (!passage.readWind(latAt(middleY), from.x + dx / 2, (from.timeMs + byMs) / 2)) return null;
  fan.setWind(passage.twsKn, passage.twdDeg);

  const count = fan.pick(Math.floor(directionOf(dx, dy) / FAN_STEP_DEG), 3);
  const { picked, pickedKn } = fan;
  const { setEastKn, setNorthKn } = passage;
  let quickest = Infinity;
  let tackX = 0;
  let tackY = 0;
  for (let i = 0; i < count; i++) {
    for (let j = i + 1; j < count; j++) {
      const eastA = pickedKn[i] * EAST[picked[i]] + setEastKn;
      const northA = pickedKn[i] * NORTH[picked[i]] + setNorthKn;
      const eastB = pickedKn[j] * EAST[picked[j]] + setEastKn;
      const northB = pickedKn[j] * NORTH[picked[j]] + setNorthKn;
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
