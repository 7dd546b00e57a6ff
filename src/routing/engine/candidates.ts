/** The front drops back where it falls this many times more on one side than it varies on the other. */
const DROP_RATIO = 2;
/** Where its rise differs this much between two sides, the front is broken and has no slope. */
const BREAK_RATIO = 10;

/** The moves that one step may make, and the contest between them in each lane. */
export class Candidates {
  count = 0;
  /** Index in the front. */
  parent = new Int32Array(0);
  /** Index in the fan, or `WAIT`. */
  heading = new Int32Array(0);
  x = new Float64Array(0);
  y = new Float64Array(0);
  /** Place across the lanes, from 0 to their number. */
  across = new Float64Array(0);
  /** Progress along the lane. */
  score = new Float64Array(0);

  private next = new Int32Array(0);
  private readonly first: Int32Array;
  private readonly leaders: Int32Array;
  private readonly slopes: Float64Array;

  constructor(readonly lanes: number) {
    this.first = new Int32Array(lanes);
    this.leaders = new Int32Array(lanes);
    this.slopes = new Float64Array(lanes);
  }

  /** Empties the list and makes room for this many. */
  reset(capacity: number): void {
    this.count = 0;
    if (capacity <= this.x.length) return;
    const size = capacity * 2;
    [this.parent, this.heading, this.next] = [0, 0, 0].map(() => new Int32Array(size));
    [this.x, this.y, this.across, this.score] = [0, 0, 0, 0].map(() => new Float64Array(size));
  }

  /**
   * Files the candidates by lane. Where the front runs aslant, a lane's leader would always lie at
   * one edge of it, so the front's slope is taken from the neighbouring lanes for `takeBest`.
   */
  sortIntoLanes(): void {
    const { lanes, first, leaders, slopes, next, across, score, count } = this;
    first.fill(-1);
    leaders.fill(-1);
    for (let i = 0; i < count; i++) {
      const lane = across[i] | 0;
      next[i] = first[lane];
      first[lane] = i;
      if (leaders[lane] < 0 || score[i] > score[leaders[lane]]) leaders[lane] = i;
    }
    slopes.fill(0);
    for (let lane = 1; lane < lanes - 1; lane++) {
      const left = leaders[lane - 1];
      const here = leaders[lane];
      const right = leaders[lane + 1];
      if (left < 0 || here < 0 || right < 0) continue;
      const before = score[here] - score[left];
      const after = score[right] - score[here];
      const ratio = before / after;
      if (!(ratio < BREAK_RATIO && ratio > 1 / BREAK_RATIO)) continue;
      slopes[lane] = (before + after) / (across[right] - across[left]);
    }
  }

  /**
   * Where the front ends or drops back, the candidates that reach furthest into the gap. A leader
   * only goes along its lane, so without these the front would not spread round a headland.
   */
  wings(): number[] {
    const { lanes, leaders, first, next, across, score } = this;
    const wings: number[] = [];
    for (let lane = 1; lane < lanes - 1; lane++) {
      if (leaders[lane] < 0) continue;
      const lead = score[leaders[lane]];
      for (let side = -1; side <= 1; side += 2) {
        const beside = leaders[lane + side];
        const other = leaders[lane - side];
        const drop = beside < 0 ? Infinity : lead - score[beside];
        if (drop <= (other < 0 ? 0 : DROP_RATIO * Math.abs(lead - score[other]))) continue;
        let wing = leaders[lane];
        for (let i = first[lane]; i >= 0; i = next[i]) {
          if (score[i] > lead - drop / 2 && (across[i] - across[wing]) * side > 0) wing = i;
        }
        if (wing !== leaders[lane]) wings.push(wing);
      }
    }
    return wings;
  }

  /** Removes and returns the best that is left in a lane, or -1. */
  takeBest(lane: number): number {
    const { next, across, score } = this;
    const slope = this.slopes[lane];
    let best = -1;
    let beforeBest = -1;
    let bestScore = -Infinity;
    for (let i = this.first[lane], before = -1; i >= 0; before = i, i = next[i]) {
      const corrected = score[i] - slope * across[i];
      if (corrected <= bestScore) continue;
      bestScore = corrected;
      best = i;
      beforeBest = before;
    }
    if (beforeBest >= 0) next[beforeBest] = next[best];
    else if (best >= 0) this.first[lane] = next[best];
    return best;
  }
}

/** The heading of a boat that has no wind it can sail in. */
export const WAIT = -1;
