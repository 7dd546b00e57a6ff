import { bboxesMeet } from "@/geo/bbox";
import { rankFor } from "@/weather/grib/ensembles";
import { intervalStartMs } from "@/weather/grib/field";
import type { Grid } from "@/weather/grib/grids/grid";
import type { Step } from "@/weather/grib/series";
import type { EnsembleChoice } from "@/weather/quantities";

/** Splits steps by grid, then joins a grid to the one that it takes over from. */
export function byArea(steps: Step[], choice: EnsembleChoice): Step[][] {
  const byGrid = new Map<Grid, Step[]>();
  for (const step of steps.sort((a, b) => inOrder(a, b, choice))) append(byGrid, step.x.grid, step);
  const areas: Step[][] = [];
  for (const all of byGrid.values()) {
    const run = withoutOvertaken(oneEachTime(all));
    const earlier = areas.findIndex((area) => {
      const last = area[area.length - 1];
      return last.timeMs < run[0].timeMs && bboxesMeet(last.x.grid.bbox, run[0].x.grid.bbox);
    });
    if (earlier < 0) areas.push(run);
    else areas[earlier] = areas[earlier].concat(run);
  }
  return areas;
}

/** By time, then the one to keep: newest run, best for the choice, shallowest, shortest span. */
function inOrder(a: Step, b: Step, choice: EnsembleChoice): number {
  return (
    a.timeMs - b.timeMs ||
    b.x.runTimeMs - a.x.runTimeMs ||
    rankFor(a.x, choice) - rankFor(b.x, choice) ||
    a.x.product.level - b.x.product.level ||
    intervalStartMs(b.x) - intervalStartMs(a.x) ||
    (a.x.product.member ?? 0) - (b.x.product.member ?? 0)
  );
}

/** Keeps the first step of each time. If that is an ensemble's member, its fellows join it. */
function oneEachTime(ordered: Step[]): Step[] {
  const kept: Step[] = [];
  for (const step of ordered) {
    const first = kept[kept.length - 1] as Step | undefined;
    if (first?.timeMs !== step.timeMs) kept.push(step);
    else if (isFellow(first.otherMembers?.at(-1) ?? first, step)) {
      (first.otherMembers ??= []).push(step);
    }
  }
  return kept;
}

function isFellow(last: Step, next: Step): boolean {
  return (
    (next.x.product.member ?? NaN) > (last.x.product.member ?? NaN) &&
    next.x.runTimeMs === last.x.runTimeMs &&
    next.x.product.level === last.x.product.level &&
    next.y?.grid === last.y?.grid &&
    intervalStartMs(next.x) === intervalStartMs(last.x)
  );
}

/** An older run's steps between a newer one's would make the weather swing from one to the other. */
function withoutOvertaken(steps: Step[]): Step[] {
  const newestAhead = newestRunsAhead(steps);
  let newestBehind = -Infinity;
  return steps.filter(({ x: { runTimeMs } }, at) => {
    newestBehind = Math.max(newestBehind, runTimeMs);
    return runTimeMs >= Math.min(newestBehind, newestAhead[at]);
  });
}

/** For each step, the newest run among it and those that follow. */
export function newestRunsAhead(steps: readonly Step[]): number[] {
  const runs = steps.map(({ x }) => x.runTimeMs);
  for (let at = runs.length - 2; at >= 0; at--) runs[at] = Math.max(runs[at], runs[at + 1]);
  return runs;
}

export function append<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
