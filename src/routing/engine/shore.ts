import { DEGREES, RADIANS } from "@/geo/position";
import { WAIT } from "@/routing/engine/candidates";
import type { Passage, Reached } from "@/routing/engine/passage";
import type { Stepper } from "@/routing/engine/stepper";

/** Coast is explored in patches no wider than this share of the passage... */
const PATCHES_A_PASSAGE = 48;
/** ...and this share of the way to the nearer end. */
const PATCHES_TO_AN_END = 5;
const MAX_HALVINGS = 14;

/** Progress is measured from this far back along the track, so that explorers hold a line. */
const STEPS_ASTERN = 20;

function astern(point: Reached): Reached {
  for (let steps = 0; steps < STEPS_ASTERN && point.parent; steps++) point = point.parent;
  return point;
}

interface Patch {
  /** Where the front came from. */
  x: number;
  y: number;
  /** The square of how far from there it has got. */
  reach: number;
  /** The furthest candidate of the step in hand, or -1. */
  claim: number;
  claimReach: number;
}

/**
 * Land cuts a lane into pieces, and the lane's leader may be in a dead end. So beside a coast a
 * point also lives on while it gets further into a patch of water than any point has before,
 * whichever way it is heading. That takes the front round any headland and up any channel.
 */
export class Shore {
  private readonly patches = new Map<number, Patch>();
  private readonly claimed: Patch[] = [];
  private readonly widest: number;
  /** At the point whose candidates are in hand. */
  private latPerY = 0;

  constructor(
    private readonly passage: Passage,
    private readonly fineness: number,
    /** The sea room at each end, on the plane. Patches need be no smaller. */
    private readonly startRoom: number,
    private readonly goalRoom: number,
  ) {
    this.widest = passage.length / (PATCHES_A_PASSAGE * fineness);
  }

  /** How much detail matters at a place: its distance from the nearer end, or that end's room. */
  grainAt(x: number, y: number): number {
    const { start, goal } = this.passage;
    const fromStart = Math.abs(x - start.x) + Math.abs(y - start.y) + this.startRoom;
    const toGoal = Math.abs(x - goal.x) + Math.abs(y - goal.y) + this.goalRoom;
    return (fromStart < toGoal ? fromStart : toGoal) / this.fineness;
  }

  /**
   * Lets a range of the step's candidates claim patches. The front holds its lanes' `leaders` and
   * then its explorers, who stay on while they wait for wind.
   */
  claim(stepper: Stepper, from: number, to: number, leaders: number, explorers: Reached[]): void {
    const { parent, heading, x, y } = stepper.candidates;
    const { patches, claimed, widest } = this;
    const { x: originX, y: originY } = this.passage.start;
    let current = -1;
    let coastal = false;
    let halvings = 0;
    let size = 0;
    for (let i = from; i < to; i++) {
      if (parent[i] !== current) {
        const point = stepper.front[(current = parent[i])];
        coastal = point.coastal || (current >= leaders && heading[i] === WAIT);
        if (!coastal) continue;
        this.latPerY = Math.cos(point.lat * RADIANS) * DEGREES;
        const wanted = this.grainAt(point.x, point.y) / PATCHES_TO_AN_END;
        for (halvings = 0, size = widest; size > wanted && halvings < MAX_HALVINGS; size /= 2)
          halvings++;
      }
      if (!coastal) continue;
      if (heading[i] === WAIT) {
        const waiting = current >= leaders ? stepper.sail(i) : null;
        if (waiting) explorers.push(waiting);
        continue;
      }
      // Columns repeat every 4,096 patches, which keeps the key a small integer.
      const column = ((x[i] - originX) / size + 0x10000000) & 0xfff;
      const row = ((y[i] - originY) / size + 0x10000000) & 0xfff;
      const key = (halvings << 24) | (row << 12) | column;
      const patch = patches.get(key);
      if (patch) {
        const reach = (x[i] - patch.x) * (x[i] - patch.x) + (y[i] - patch.y) * (y[i] - patch.y);
        if (reach <= patch.claimReach || this.isAground(stepper, i)) continue;
        if (patch.claim < 0) claimed.push(patch);
        patch.claim = i;
        patch.claimReach = reach;
      } else if (!this.isAground(stepper, i)) {
        const { x: fromX, y: fromY } = astern(stepper.front[current]);
        const reach = (x[i] - fromX) * (x[i] - fromX) + (y[i] - fromY) * (y[i] - fromY);
        const entered = { x: fromX, y: fromY, reach: 0, claim: i, claimReach: reach };
        patches.set(key, entered);
        claimed.push(entered);
      }
    }
  }

  /** Sails up to `most` of the claims. Returns whether any are left. */
  settle(stepper: Stepper, most: number, explorers: Reached[]): boolean {
    for (const patch of this.claimed.splice(-most)) {
      const explorer = stepper.sail(patch.claim);
      if (explorer) {
        explorers.push(explorer);
        patch.reach = patch.claimReach;
      }
      patch.claimReach = patch.reach;
      patch.claim = -1;
    }
    return this.claimed.length > 0;
  }

  private isAground({ candidates, front }: Stepper, i: number): boolean {
    const from = front[candidates.parent[i]];
    // Near enough to sift claims. The one that wins is sailed exactly.
    const lat = from.lat + (candidates.y[i] - from.y) * this.latPerY;
    return this.passage.isBlocked(from, lat, candidates.x[i]);
  }
}
