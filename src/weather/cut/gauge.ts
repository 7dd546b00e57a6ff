import { clamp } from "@/geo/clamp";
import type { CutPlan } from "@/weather/cut/plan";
import { PRODUCTS } from "@/weather/cut/products";
import type { CutSource } from "@/weather/cut/source";
import type { NamedQuantity } from "@/weather/quantities";

/** After so many, a step tells little more. The rest go in order, in which they share fields. */
const SPREAD_STEPS = 33;
/** The width of a weather system. An area that holds many is about as wild at every step. */
const SYSTEM_DEG = 15;
const LEAST_DOUBT = 0.01;

/** The places of `count` steps: the first, the last, then the middles of what lies between. */
export function spreadOrder(count: number): number[] {
  const order = new Set([0, count - 1]);
  const gaps = [[0, count - 1]];
  for (const [from, to] of gaps) {
    if (to - from < 2 || order.size === SPREAD_STEPS) continue;
    const middle = (from + to) >> 1;
    order.add(middle);
    gaps.push([from, middle], [middle, to]);
  }
  for (let at = 0; at < count; at++) order.add(at);
  return Array.from(order);
}

/** Judges an area's file from the steps cut so far. It errs low, so as to refuse none that fits. */
export class SizeGauge {
  /** By quantity and step. Known from the start only where the run has nothing. */
  private readonly sizes = new Map<NamedQuantity, (number | undefined)[]>();
  private readonly measured = new Set<number>();
  /** The share by which a guess from one step may be too high. It falls with each further step. */
  private readonly doubt: number;

  constructor({ forecast }: CutSource, { quantities, steps }: CutPlan) {
    for (const quantity of quantities) {
      const isHeld = (timeMs: number) => forecast.gridsAt(quantity, timeMs).length > 0;
      this.sizes.set(
        quantity,
        steps.map(({ timeMs }) => (isHeld(timeMs) ? undefined : 0)),
      );
    }
    const { rows, columns, spacingDeg } = steps[0].lattice;
    const sideDeg = Math.sqrt(rows * columns) * spacingDeg;
    const products = quantities.flatMap((quantity) => PRODUCTS[quantity]).length;
    this.doubt = clamp(SYSTEM_DEG / sideDeg, 0.15, 1.5) / Math.sqrt(products);
  }

  measure(quantity: NamedQuantity, step: number, bytes: number): void {
    (this.sizes.get(quantity) as number[])[step] = bytes;
    this.measured.add(step);
  }

  /** A step between two that are known counts as the smaller of them. */
  leastBytes(): number {
    let [known, guessed] = [0, 0];
    for (const sizes of this.sizes.values()) {
      let last = -1;
      sizes.forEach((bytes, at) => {
        if (bytes === undefined) return;
        known += bytes;
        guessed += (at - last - 1) * Math.min(bytes, sizes[last] ?? 0);
        last = at;
      });
    }
    const doubt = Math.max(LEAST_DOUBT, this.doubt / Math.min(this.measured.size, SPREAD_STEPS));
    return Math.max(known, (known + guessed) * (1 - doubt));
  }
}
