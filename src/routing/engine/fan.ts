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
/** Tables go round three times, so that half a turn either way from the middle one stays inside. */
const TABLE_TICKS = 3 * TICKS;
const HALF_TURN = HEADINGS / 2;
/** The fan seldom has the very angle of a corner of the hull, so angles this close count too. */
const BESIDE_TICKS = 3.5 * TICKS_PER_DEG;

/** The polar at one of its wind speeds, all the way round. */
interface Curve {
  speedsKn: Float64Array;
  /**
   * How many headings it is to a useful one, turning down and then turning up. Those are on or
   * beside the convex hull, since two tacks beat any other angle.
   */
  skips: Uint8Array;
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
    const { speedsKn: lightKn, skips: lightSkips } = this.lighter;
    const { speedsKn: strongKn, skips: strongSkips } = this.stronger;
    let count = 0;
    // No remainders or calls in the inner loop, since both are slow on Hermes.
    for (let side = -1, way = 0; side <= 1; side += 2, way += TABLE_TICKS) {
      const first = (side < 0 ? heading : heading + 1) % HEADINGS;
      const firstTick = TICKS + ((northTick + first * TICKS_PER_HEADING) % TICKS);
      const ticksPerTurn = side * TICKS_PER_HEADING;
      let wanted = eachSide;
      let nextStride = stride > 0 ? 0 : HALF_TURN;
      for (let from = 0; from < HALF_TURN;) {
        let turned = nextStride;
        if (wanted > 0) {
          const at = way + firstTick + from * ticksPerTurn;
          const light = lightSkips[at];
          const strong = strongSkips[at];
          const useful = from + (light < strong ? light : strong);
          if (useful <= turned) {
            turned = useful;
            wanted--;
          }
        }
        if (turned >= HALF_TURN) break;
        if (turned === nextStride) nextStride += stride;
        from = turned + 1;
        const tick = firstTick + turned * ticksPerTurn;
        const light = lightKn[tick];
        const speedKn = light + (strongKn[tick] - light) * share;
        if (speedKn <= 0) continue;
        const h = first + side * turned;
        picked[count] = h < 0 ? h + HEADINGS : h < HEADINGS ? h : h - HEADINGS;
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
  const speedsKn = new Float64Array(TABLE_TICKS);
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
  speedsKn.copyWithin(TICKS, 0, TICKS).copyWithin(2 * TICKS, 0, TICKS);
  return { speedsKn, skips: skipsTo(useful), topKn };
}

function skipsTo(useful: Uint8Array): Uint8Array {
  const skips = new Uint8Array(2 * TABLE_TICKS).fill(HALF_TURN);
  for (let tick = TICKS_PER_HEADING; tick < TABLE_TICKS; tick++) {
    const before = skips[tick - TICKS_PER_HEADING];
    skips[tick] = useful[tick % TICKS] ? 0 : before < HALF_TURN ? before + 1 : HALF_TURN;
    // The polar is the same on both tacks, so turning up mirrors turning down.
    skips[2 * TABLE_TICKS - tick] = skips[tick];
  }
  return skips;
}
