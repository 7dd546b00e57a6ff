import type { Bbox } from "@/geo/bbox";
import { latticeOver } from "@/weather/cut/lattice";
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
  return steps;
}

export function maskedStep({ window, ...step }: WindowStep): CutStep {
  return { ...step, mask: maskOf(window, step.lattice) };
}
