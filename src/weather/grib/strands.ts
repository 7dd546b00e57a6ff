import type { Step } from "@/weather/grib/series";

/**
 * A great-circle file has a new grid at every step, so its steps are told apart by source instead:
 * one strand for each run, model and spacing. Where the finest step passes from one strand to
 * another, a pair of steps bridges them, so that no time falls between the two.
 */
export function strandsOf(steps: readonly Step[], isOverIntervals: boolean): Step[][] {
  const inOrder = [...steps].sort((a, b) => a.timeMs - b.timeMs);
  const strands: Step[][] = [];
  const finest = new Map<number, Step>();
  for (const step of inOrder) {
    const strand = strands.find((each) => continues(each[each.length - 1], step));
    if (strand) strand.push(step);
    else strands.push([step]);
    const rival = finest.get(step.timeMs);
    if (!rival || spacingRatio(step, rival) < SAME_SPACING) finest.set(step.timeMs, step);
  }
  // Each mean states its own stretch of time, so there is nothing to bridge.
  if (isOverIntervals) return strands;

  const best = Array.from(finest.values());
  const pieces = strands.flatMap((strand) => splitAtHandovers(strand, best));
  const bridges = best
    .slice(1)
    .map((after, at) => [best[at], after])
    .filter((pair) => !pieces.some((piece) => pair.every((step) => piece.includes(step))));
  return [...pieces, ...bridges];
}

const SAME_SPACING = 0.99;

const spacingRatio = (a: Step, b: Step) => a.x.grid.spacingDeg / b.x.grid.spacingDeg;

function continues(last: Step, next: Step): boolean {
  return (
    last.timeMs < next.timeMs &&
    last.x.runTimeMs === next.x.runTimeMs &&
    last.x.product.process === next.x.product.process &&
    Math.min(spacingRatio(last, next), spacingRatio(next, last)) >= SAME_SPACING
  );
}

/** A model that gives way to another for a while must not be interpolated across its absence. */
function splitAtHandovers(strand: Step[], best: readonly Step[]): Step[][] {
  const gapMs = (at: number) =>
    strand[at] && strand[at - 1] ? strand[at].timeMs - strand[at - 1].timeMs : 0;
  const pieces = [[strand[0]]];
  for (let at = 1; at < strand.length; at++) {
    const usualMs = Math.max(gapMs(at - 1), gapMs(at + 1));
    const isAbsence =
      usualMs > 0 &&
      gapMs(at) > usualMs &&
      best.some(({ timeMs }) => timeMs > strand[at - 1].timeMs && timeMs < strand[at].timeMs);
    if (isAbsence) pieces.push([]);
    pieces[pieces.length - 1].push(strand[at]);
  }
  return pieces;
}
