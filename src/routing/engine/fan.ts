import type { Polar } from "@/boat/polar/polar";
import { binAt, type SpeedFunction, speedFunction } from "@/boat/polar/speed";
import { RADIANS } from "@/geo/position";

export const FAN_STEP_DEG = 5;
export const HEADINGS = 360 / FAN_STEP_DEG;
export const EAST = Float64Array.from({ length: HEADINGS }, (_, h) =>
  Math.sin(h * FAN_STEP_DEG * RADIANS),
);
export const NORTH = Float64Array.from({ length: HEADINGS }, (_, h) =>
  Math.cos(h * FAN_STEP_DEG * RADIANS),
);

/** Wind angles are tabulated in half degrees. */
const TICKS_PER_DEG = 2;
const TICKS = 360 * TICKS_PER_DEG;
const TICKS_PER_HEADING = FAN_STEP_DEG * TICKS_PER_DEG;
/** The fan seldom has the very angle of a corner of the hull, so angles this close count too. */
const BESIDE_TICKS = 3.5 * TICKS_PER_DEG;

/** The polar at one of its wind speeds, all the way round. */
interface Curve {
  speedsKn: Float64Array;
  /** 1 on or beside the convex hull. Two tacks beat any other angle. */
  useful: Uint8Array;
  topKn: number;
}

/** The boat's speed on each heading of the fan, in the wind that was last set. */
export class Fan {
  readonly exactSpeed: SpeedFunction;
  /** No heading is quicker than this. */
  topKn = 0;
  /** What the last `pick` chose. */
  readonly picked = new Uint8Array(HEADINGS);
  readonly pickedKn = new Float64Array(HEADINGS);

  private readonly twsBins: number[];
  private readonly curves: Curve[] = [];
  private lighter: Curve;
  private stronger: Curve;
  private share = 0;
  private northTick = 0;

  constructor(polar: Polar) {
    this.exactSpeed = speedFunction(polar);
    this.twsBins = polar.twsBins[0] > 0 ? [0, ...polar.twsBins] : polar.twsBins;
    this.lighter = this.stronger = this.curve(0);
  }

  setWind(twsKn: number, twdDeg: number): void {
    const bins = this.twsBins;
    const bin = binAt(bins, twsKn);
    const last = bin === bins.length - 1;
    const lighter = (this.lighter = this.curve(bin));
    const stronger = (this.stronger = last ? lighter : this.curve(bin + 1));
    this.share = last ? 0 : (twsKn - bins[bin]) / (bins[bin + 1] - bins[bin]);
    this.topKn = lighter.topKn + (stronger.topKn - lighter.topKn) * this.share;
    this.northTick = 2 * TICKS - ((twdDeg * TICKS_PER_DEG + 0.5) | 0);
  }

  /**
   * Picks the `eachSide` useful headings from `heading` down and as many above it, so the other
   * tack counts as a neighbour. With a `stride`, adds every such heading of the rest, useful or
   * not. Returns how many there are.
   */
  pick(heading: number, eachSide: number, stride = 0): number {
    const { picked, pickedKn, share, northTick } = this;
    const { speedsKn: lightKn, useful: lightUseful } = this.lighter;
    const { speedsKn: strongKn, useful: strongUseful } = this.stronger;
    let count = 0;
    for (let side = -1; side <= 1; side += 2) {
      let wanted = eachSide;
      let h = side < 0 ? heading + HEADINGS : heading + 1;
      for (let turned = 0; turned < HEADINGS / 2; turned++, h += side) {
        if (wanted === 0 && stride === 0) break;
        const tick = (northTick + h * TICKS_PER_HEADING) % TICKS;
        if (wanted > 0 && lightUseful[tick] + strongUseful[tick] > 0) wanted--;
        else if (stride === 0 || turned % stride !== 0) continue;
        const speedKn = lightKn[tick] + (strongKn[tick] - lightKn[tick]) * share;
        if (speedKn <= 0) continue;
        picked[count] = h % HEADINGS;
        pickedKn[count++] = speedKn;
      }
    }
    return count;
  }

  private curve(bin: number): Curve {
    return (this.curves[bin] ??= curveAt(this.exactSpeed, this.twsBins[bin]));
  }
}

function curveAt(speedAt: SpeedFunction, twsKn: number): Curve {
  const speedsKn = new Float64Array(TICKS);
  const hull: { tick: number; x: number; y: number }[] = [];
  let topKn = 0;
  for (let tick = 0; tick <= TICKS / 2; tick++) {
    const angle = tick / TICKS_PER_DEG;
    const kn = (speedsKn[tick] = speedsKn[(TICKS - tick) % TICKS] = speedAt(twsKn, angle));
    if (kn === 0 || tick % TICKS_PER_DEG !== 0) continue;
    topKn = Math.max(topKn, kn);
    const x = kn * Math.sin(angle * RADIANS);
    const y = kn * Math.cos(angle * RADIANS);
    while (hull.length > 1) {
      const a = hull[hull.length - 2];
      const b = hull[hull.length - 1];
      if ((b.x - a.x) * (y - b.y) - (b.y - a.y) * (x - b.x) < 0) break;
      hull.pop();
    }
    hull.push({ tick, x, y });
  }

  // Only the stretch between the best VMG upwind and downwind is on the hull of both tacks.
  const heights = hull.map((corner) => corner.y);
  const corners = hull.slice(
    heights.indexOf(Math.max(...heights)),
    heights.indexOf(Math.min(...heights)) + 1,
  );
  const useful = new Uint8Array(TICKS);
  for (const corner of corners) {
    for (let tick = corner.tick - BESIDE_TICKS; tick <= corner.tick + BESIDE_TICKS; tick++) {
      const at = (tick + TICKS) % TICKS;
      if (speedsKn[at] > 0) useful[at] = useful[(TICKS - at) % TICKS] = 1;
    }
  }
  return { speedsKn, useful, topKn };
}
