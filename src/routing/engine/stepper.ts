import { DEGREES, directionOf } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { approach } from "@/routing/engine/approach";
import { Candidates, WAIT } from "@/routing/engine/candidates";
import { EAST, FAN_STEP_DEG, HEADINGS, NORTH } from "@/routing/engine/fan";
import type { Passage, Reached } from "@/routing/engine/passage";
import { EARTH_RADIUS_NM, gap, latAt, MAX_LAT, scaleAt } from "@/routing/engine/plane";
import { HOUR_MS } from "@/units/measures";

/** Useful headings tried each side of the one that the boat is on. */
const EACH_SIDE = 4;
/** Once a weather limit has turned a leg away, every so many headings are tried, to go round. */
const LIMITED_STRIDE = 6;
const BECALMED_KN = 0.02;
/** Land is looked for, and the goal made for, this many steps ahead. */
const LOOKOUT_STEPS = 1.6;
/** Points handled between two pauses. */
export const BATCH = 48;

/** Fills in `across` and `score` for a range of candidates. */
export type LanePlacer = (candidates: Candidates, from: number, to: number) => void;

export interface Effort {
  lanes: number;
  /** Beside land every so many headings are tried too, since the way on may be any way. */
  coastalStride: number;
  /** A lane is given up when this many of its best candidates run into land. */
  tries: number;
}

/** Moves a front on by one step, keeping the best point of each lane. */
export class Stepper {
  readonly candidates: Candidates;
  front: Reached[] = [];
  /** The earliest arrival found in any step. */
  arrival: Reached | null = null;
  /** The best speed open to each point of the front, or -1 outside the forecast. */
  readonly topKn: number[] = [];
  /** So many of the front, from its first point, may heave to for a weather limit. */
  mayHeaveTo = Infinity;
  /** 1 where a lane's winner got no further than an earlier one had. */
  readonly stalled: Uint8Array;
  private readonly records: Float64Array;
  private stepMs = 0;

  constructor(
    private readonly passage: Passage,
    private readonly effort: Effort,
    /** Arrivals must be earlier than this. */
    public byMs: number,
  ) {
    this.candidates = new Candidates(effort.lanes);
    this.stalled = new Uint8Array(effort.lanes);
    this.records = new Float64Array(effort.lanes);
  }

  /** Returns the winners by lane, with null for an empty lane. */
  *step(front: Reached[], stepMs: number, place: LanePlacer): Job<(Reached | null)[]> {
    const { passage, candidates } = this;
    const { timeMs } = front[0];
    this.front = front;
    this.stepMs = stepMs;
    yield* passage.loadWind(timeMs, timeMs + stepMs * LOOKOUT_STEPS);
    passage.coast.trim();
    candidates.reset(front.length * (HEADINGS + 1));
    for (let done = 0; done < front.length;) {
      const before = candidates.count;
      done = this.fanOut(done, Math.min(front.length, done + BATCH));
      place(candidates, before, candidates.count);
      if (passage.coast.isWanting) yield* passage.coast.load();
      else yield;
    }
    candidates.sortIntoLanes();
    const winners: (Reached | null)[] = [];
    while (winners.length < candidates.lanes) {
      this.chooseWinners(winners, Math.min(candidates.lanes, winners.length + BATCH));
      yield;
    }
    return winners;
  }

  /** Stops early at a point whose coast is not read yet. Returns how far it got. */
  private fanOut(from: number, to: number): number {
    const { passage, candidates, front, stepMs } = this;
    const { fan, coast, goal } = passage;
    const { picked, pickedKn } = fan;
    const { parent, heading, x, y } = candidates;
    const hours = stepMs / HOUR_MS;
    const offingNm = (passage.offing.deg / DEGREES) * EARTH_RADIUS_NM;
    const isLimited = passage.limits.hasRefused;
    const openStride = isLimited ? LIMITED_STRIDE : 0;
    for (let i = from; i < to; i++) {
      const point = front[i];
      this.topKn[i] = -1;
      if (!passage.readWind(point.lat, point.x, point.timeMs + stepMs / 2)) continue;
      fan.setWind(passage.twsKn, passage.twdDeg);
      const topKn = (this.topKn[i] = fan.topKn + passage.driftKn);
      const scale = scaleAt(point.y);
      const lookoutNm = topKn * hours * LOOKOUT_STEPS;
      const lookout = lookoutNm * scale;
      const latReach = ((lookoutNm + offingNm) / EARTH_RADIUS_NM) * DEGREES;
      const lonReach = (lookoutNm + offingNm) * scale * DEGREES;
      point.coastal = coast.isNear(point.lat, point.x * DEGREES, latReach, lonReach);
      if (coast.isWanting) return i;

      const held = (point.headingDeg / FAN_STEP_DEG) | 0;
      const stride =
        point.speedKn === 0 ? 1 : point.coastal ? this.effort.coastalStride : openStride;
      const moves = fan.topKn < BECALMED_KN ? 0 : fan.pick(held, EACH_SIDE, stride);
      const perKnot = hours * scale;
      const { x: fromX, y: fromY } = point;
      const setX = fromX + passage.setEastKn * perKnot;
      const setY = fromY + passage.setNorthKn * perKnot;
      let count = candidates.count;
      for (let move = 0; move < moves; move++, count++) {
        const h = picked[move];
        const run = pickedKn[move] * perKnot;
        parent[count] = i;
        heading[count] = h;
        x[count] = setX + run * EAST[h];
        y[count] = setY + run * NORTH[h];
      }
      if (moves === 0 || (isLimited && i < this.mayHeaveTo)) {
        parent[count] = i;
        heading[count] = WAIT;
        x[count] = setX;
        y[count++] = setY;
      }
      candidates.count = count;
      const toGo = gap(fromX, fromY, goal.x, goal.y);
      if (toGo <= lookout) this.makeForGoal(point, (toGo / (topKn * scale)) * HOUR_MS);
    }
    return to;
  }

  private makeForGoal(point: Reached, atLeastMs: number): void {
    const byMs = Math.min(this.byMs, point.timeMs + this.stepMs * LOOKOUT_STEPS);
    if (point.timeMs + atLeastMs * 0.9 >= byMs) return;
    const arrival = approach(this.passage, point, byMs);
    if (!arrival) return;
    this.arrival = arrival;
    this.byMs = arrival.timeMs;
  }

  private chooseWinners(winners: (Reached | null)[], toLane: number): void {
    const { candidates, stalled, records } = this;
    const mostTries = this.passage.limits.isSet ? Infinity : this.effort.tries;
    for (let lane = winners.length; lane < toLane; lane++) {
      let winner: Reached | null = null;
      for (let tries = 0; !winner && tries < mostTries; tries++) {
        const best = candidates.takeBest(lane);
        if (best < 0) break;
        winner = this.sail(best);
        if (!winner) continue;
        const score = candidates.score[best];
        stalled[lane] = score > records[lane] ? 0 : 1;
        if (score > records[lane]) records[lane] = score;
      }
      winners.push(winner);
    }
  }

  /**
   * Sails a candidate's leg in earnest, in the wind half way along it in place and time.
   * Null if the leg meets land, passes a limit or leaves the forecast.
   */
  sail(candidate: number): Reached | null {
    const { passage, candidates, stepMs } = this;
    const index = candidates.parent[candidate];
    const from = this.front[index];
    const h = candidates.heading[candidate];
    const middleY = (from.y + candidates.y[candidate]) / 2;
    const middleX = (from.x + candidates.x[candidate]) / 2;
    const scale = scaleAt(middleY);
    const latPerY = DEGREES / (scale * EARTH_RADIUS_NM);
    const middleLat = from.lat + (middleY - from.y) * latPerY;
    if (!passage.readWind(middleLat, middleX, from.timeMs + stepMs / 2)) return null;
    const timeMs = from.timeMs + stepMs;
    const isWaiting = h === WAIT;
    const isSet = passage.driftKn > 0;
    if (isWaiting && !isSet) return passage.holdUntil(from, timeMs);

    const headingDeg = isWaiting ? from.headingDeg : h * FAN_STEP_DEG;
    const waterKn = isWaiting ? 0 : passage.speedOn(headingDeg);
    const eastKn = (isWaiting ? 0 : waterKn * EAST[h]) + passage.setEastKn;
    const northKn = (isWaiting ? 0 : waterKn * NORTH[h]) + passage.setNorthKn;
    const speedKn = isSet ? Math.sqrt(eastKn * eastKn + northKn * northKn) : waterKn;
    const perKnot = (stepMs * scale) / HOUR_MS;
    const x = from.x + eastKn * perKnot;
    const y = from.y + northKn * perKnot;
    const lat = latAt(y);
    if (lat > MAX_LAT || lat < -MAX_LAT) return null;
    const pastLookout = speedKn > this.topKn[index] * LOOKOUT_STEPS * 0.9;
    if ((from.coastal || pastLookout) && passage.isBlocked(from, lat, x)) {
      // A boat that would drift ashore anchors.
      return isWaiting ? passage.holdUntil(from, timeMs) : null;
    }
    const courseDeg = isSet ? directionOf(eastKn, northKn) : headingDeg;
    return passage.legTo(from, x, y, lat, timeMs, courseDeg, speedKn, headingDeg);
  }
}
