import { LRUCache } from "lru-cache";

import { MOST_TARGETS, type Target } from "@/ais/targets";
import { isUrgent } from "@/ais/words";
import { METRES_PER_NM, MINUTE_MS } from "@/units/measures";

/** A target must be out of danger this long before it is a new danger. */
const FORGET_AFTER_MS = 10 * MINUTE_MS;
const BETWEEN_CUES_MS = MINUTE_MS;
/** Over the wander of a moored boat's receiver. */
const UNDER_WAY_KN = 1;
const CLOSE_CPA_M = 0.1 * METRES_PER_NM;
/** A harbour, an anchorage or a racing fleet: this many targets within half a mile. */
const CROWD = 5;
const CROWD_RANGE_M = 0.5 * METRES_PER_NM;

/** Half a mile is no near miss in a harbour or beside a boat at rest, so less sounds than shows. */
function isWorthACue(target: Target, weMove: boolean, crowded: boolean): boolean {
  if (target.beacon === "distress") return true;
  const moves = (target.sogKn ?? 0) >= UNDER_WAY_KN;
  if (moves && weMove && !crowded) return true;
  return (target.cpaM ?? Infinity) < CLOSE_CPA_M && (moves || (weMove && !crowded));
}

/** Decides when a danger is new enough to be heard. */
export class CueRule {
  /** When each target that has had its cue was last urgent. */
  private readonly told = new LRUCache<string, number>({ max: MOST_TARGETS });
  private cuedMs = -Infinity;

  /** Whether to give a cue now. A danger that must wait for its turn is not lost. */
  isDue(targets: readonly Target[], ownSogKn: number, nowMs: number): boolean {
    const urgent = targets.filter(isUrgent);
    if (urgent.length === 0) return false;
    const near = targets.filter(({ rangeM }) => rangeM !== null && rangeM < CROWD_RANGE_M);
    const fresh: Target[] = [];
    for (const target of urgent) {
      const lastMs = this.told.get(target.mmsi) ?? -Infinity;
      if (nowMs - lastMs < FORGET_AFTER_MS) this.told.set(target.mmsi, nowMs);
      else if (isWorthACue(target, ownSogKn >= UNDER_WAY_KN, near.length >= CROWD)) {
        fresh.push(target);
      }
    }
    const mayCue = nowMs - this.cuedMs >= BETWEEN_CUES_MS;
    if (!fresh.some(({ beacon }) => mayCue || beacon === "distress")) return false;
    for (const { mmsi } of fresh) this.told.set(mmsi, nowMs);
    this.cuedMs = nowMs;
    return true;
  }
}
