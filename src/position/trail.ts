import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import type { BoatFix } from "@/position/store";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

/** An hour under way. */
export const TRAIL_POINTS = 720;
const STEP_MS = 5 * SECOND_MS;
const STEP_M = 3;

/** Where the boat has lately been, oldest first. It breaks wherever a minute passed unseen. */
export class Trail {
  readonly stretches: GeoPoint[][] = [];
  private count = 0;
  private seenMs = -Infinity;
  private addedMs = -Infinity;

  add({ lat, lon, arrivedMs }: BoatFix): void {
    if (arrivedMs - this.seenMs > MINUTE_MS) this.stretches.push([]);
    this.seenMs = arrivedMs;
    const stretch = this.stretches[this.stretches.length - 1];
    const [last, at] = [stretch[stretch.length - 1], { lat, lon }];
    if (last && (arrivedMs - this.addedMs < STEP_MS || distanceM(last, at) < STEP_M)) return;
    stretch.push(at);
    this.addedMs = arrivedMs;
    if (++this.count <= TRAIL_POINTS) return;
    this.count--;
    this.stretches[0].shift();
    if (this.stretches[0].length === 0) this.stretches.shift();
  }
}
