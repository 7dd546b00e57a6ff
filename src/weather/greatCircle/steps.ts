import type { Bbox } from "@/geo/bbox";
import { type Lattice, latticeOver } from "@/weather/cut/lattice";
import type { CutStep } from "@/weather/cut/plan";
import { type Corridor, stretchAt } from "@/weather/greatCircle/corridor";
import { maskOf, type Window, windowOf } from "@/weather/greatCircle/window";

/** A step before its mask is made, which an estimate can do without. */
export interface WindowStep extends Omit<CutStep, "mask"> {
  window: Window;
}

export interface Sweep {
  corridor: Corridor;
  /** The model's area. */
  limit: Bbox;
  spacingDeg: number;
  stepMs: number;
  fromMs: number;
  toMs: number;
}

/**
 * Each step covers where the boat can be from the step before to the step after, so both of the
 * steps around any time hold the boat's water. The last is at `toMs`, even if it comes early.
 */
export function stepsOf({
  corridor,
  limit,
  spacingDeg,
  stepMs,
  fromMs,
  toMs,
}: Sweep): WindowStep[] {
  const steps: WindowStep[] = [];
  const windows = new Map<string, Window>();
  for (let dueMs = fromMs; fromMs <= toMs && dueMs < toMs + stepMs; dueMs += stepMs) {
    const [sinceMs, timeMs] = [dueMs - stepMs, Math.min(dueMs, toMs)];
    const stretch = stretchAt(corridor, sinceMs, timeMs + stepMs);
    const key = `${stretch.fromM} ${stretch.toM}`;
    const window = windows.get(key) ?? windowOf(corridor, stretch, spacingDeg);
    windows.set(key, window);
    const lattice = latticeOver(window.bbox, limit, spacingDeg);
    if (lattice) steps.push({ timeMs, sinceMs, lattice, window });
  }
  return withoutReturns(steps);
}

/**
 * Readers take the fields of one grid as one series. A grid that came back after another, as on a
 * round trip, would have them interpolate past the steps between, so it is grown by a row.
 */
export function withoutReturns(steps: WindowStep[]): WindowStep[] {
  const keyOf = ({ firstRow, firstColumn, rows, columns, spacingDeg }: Lattice) =>
    [
      firstRow,
      (firstColumn + Math.round(720 / spacingDeg)) % Math.round(360 / spacingDeg),
      rows,
      columns,
    ].join();
  const used = new Set<string>();
  let last = { key: "", lattice: steps[0]?.lattice };
  return steps.map((step) => {
    const key = keyOf(step.lattice);
    if (key !== last.key) {
      let { lattice } = step;
      while (used.has(keyOf(lattice))) {
        const grown = grownByRow(lattice);
        if (!grown) break;
        lattice = grown;
      }
      used.add(keyOf(lattice));
      last = { key, lattice };
    }
    return { ...step, lattice: last.lattice };
  });
}

function grownByRow(lattice: Lattice): Lattice | undefined {
  const { firstRow, rows, spacingDeg } = lattice;
  if ((firstRow + rows) * spacingDeg <= 90) return { ...lattice, rows: rows + 1 };
  if ((firstRow - 1) * spacingDeg < -90) return undefined;
  return { ...lattice, firstRow: firstRow - 1, rows: rows + 1 };
}

export function maskedStep({ window, ...step }: WindowStep): CutStep {
  return { ...step, mask: maskOf(window, step.lattice) };
}
