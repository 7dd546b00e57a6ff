import { clamp } from "@/geo/clamp";
import { roundTicks } from "@/units/ticks";

export type Extent = readonly [from: number, to: number];
/** From a value to a place on the plot, in points. */
export type Scale = (value: number) => number;

export interface PlotFrame {
  x: Scale;
  y: Scale;
}

/** Room at the left for the value labels. Stacked plots share it, so that their times line up. */
export const GUTTER = 38;

/** An empty extent maps to the middle. */
export function scaleOf([from, to]: Extent, [start, end]: Extent): Scale {
  if (to === from) return () => (start + end) / 2;
  return (value) => start + ((value - from) / (to - from)) * (end - start);
}

/** Round ticks whose ends hold every known value and are at least `leastSpan` apart. */
export function axisTicks(values: readonly number[], leastSpan: number, floor?: number): number[] {
  const known = values.filter(Number.isFinite);
  const high = known.reduce((a, b) => Math.max(a, b), known[0] ?? 0);
  const low = known.reduce((a, b) => Math.min(a, b), high);
  const from = floor ?? Math.min(low, (low + high - leastSpan) / 2);
  const to = Math.max(high, from + leastSpan);
  const [first, second] = roundTicks(0, to - from, 4);
  const step = second - first;
  const lowest = Math.floor(from / step + 1e-6);
  const count = Math.ceil(to / step - 1e-6) - lowest + 1;
  return Array.from({ length: count }, (_, i) => Number(((lowest + i) * step).toPrecision(12)));
}

const short = (points: number) => points.toFixed(1);

/** An SVG path that breaks at NaN. With round caps, a value that stands alone is a dot. */
export function linePath(frame: PlotFrame, xs: readonly number[], ys: readonly number[]): string {
  let path = "";
  ys.forEach((value, i) => {
    if (!Number.isFinite(value)) return;
    const point = `${short(frame.x(xs[i]))} ${short(frame.y(value))}`;
    path += Number.isFinite(ys[i - 1]) ? `L${point}` : `M${point}h0.1`;
  });
  return path;
}

export interface Bar {
  from: number;
  to: number;
  value: number;
}

/** Bars that stand on `base`, `gap` points apart where they are wide enough for it. */
export function barsPath({ x, y }: PlotFrame, bars: readonly Bar[], base: number, gap = 0): string {
  return bars
    .filter(({ value }) => Number.isFinite(value))
    .map(({ from, to, value }) => {
      const inset = Math.min(gap, (x(to) - x(from)) / 4) / 2;
      const [left, right] = [short(x(from) + inset), short(x(to) - inset)];
      return `M${left} ${short(y(base))}V${short(y(value))}H${right}V${short(y(base))}Z`;
    })
    .join("");
}

/** The part of `whole` to show. It stays at `from` until the cursor leaves it, then centres on it. */
export function windowOf(whole: Extent, span: number, from: number, cursor: number): Extent {
  const wanted = cursor >= from && cursor <= from + span ? from : cursor - span / 2;
  const start = clamp(wanted, whole[0], whole[1] - span);
  return [start, Math.min(whole[1], start + span)];
}

/** The index of the nearest value, or -1 if there are none. */
export function nearestIndex(values: readonly number[], to: number): number {
  let best = values.length > 0 ? 0 : -1;
  values.forEach((value, i) => {
    if (Math.abs(value - to) < Math.abs(values[best] - to)) best = i;
  });
  return best;
}
