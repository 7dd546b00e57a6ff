import { HOUR_MS } from "@/units/measures";
import { append, newestRunsAhead } from "@/weather/grib/areas";
import { intervalStartMs } from "@/weather/grib/field";
import { onceEach } from "@/weather/grib/once";
import type { Series, Step } from "@/weather/grib/series";

/** Steps further apart than this say nothing about the time between them. */
const LONGEST_GAP_MS = 72 * HOUR_MS;

/**
 * A stretch of time that two steps answer for. Between moments, the value runs from `before` to
 * `after`. Over an interval it is `after` less `before`, unless they are the same step.
 */
export interface Span {
  fromMs: number;
  toMs: number;
  before: Step;
  after: Step;
}

/** Where an older run reaches past a newer one in the same file, that stretch keeps its own age. */
export const spansByRun = onceEach((series: Series): ReadonlyMap<number, Span[]> => {
  const runs = newestRunsAhead(series.steps);
  const runOf = new Map(series.steps.map((step, at) => [step, runs[at]]));
  const byRun = new Map<number, Span[]>();
  for (const span of spansOf(series)) {
    append(byRun, Math.min(series.runTimeMs, runOf.get(span.after) as number), span);
  }
  return byRun;
});

function spansOf({ steps, isOverIntervals }: Series): Span[] {
  return steps.flatMap((after, at): Span | Span[] => {
    const before = steps[at - 1] as Step | undefined;
    const toMs = after.timeMs;
    if (isOverIntervals) {
      const startMs = intervalStartMs(after.x);
      // GFS gives 0 to 3 h, then 0 to 6 h: the second holds the first.
      const holdsBefore =
        before && isSameSource(before, after) && intervalStartMs(before.x) === startMs;
      if (holdsBefore) return { fromMs: before.timeMs, toMs, before, after };
      return { fromMs: Math.max(startMs, before?.timeMs ?? startMs), toMs, before: after, after };
    }
    if (before && toMs - before.timeMs <= LONGEST_GAP_MS) {
      return { fromMs: before.timeMs, toMs, before, after };
    }
    const isAlone = at === steps.length - 1 || steps[at + 1].timeMs - toMs > LONGEST_GAP_MS;
    return isAlone ? { fromMs: toMs, toMs, before: after, after } : [];
  });
}

function isSameSource(a: Step, b: Step): boolean {
  return a.x.runTimeMs === b.x.runTimeMs;
}

/** The fewest spans that answer for every time from `fromMs` to `toMs`. */
export function spansWithin(series: Series, spans: Span[], fromMs: number, toMs: number): Span[] {
  const touching = spans.filter((span) => span.toMs >= fromMs && span.fromMs <= toMs);
  if (series.isOverIntervals) return touching;
  // A span that only touches the range needs just the step at which it does.
  return touching.map((span) => {
    if (span.toMs === fromMs) return { ...span, fromMs, before: span.after };
    return span.fromMs === toMs ? { ...span, toMs, after: span.before } : span;
  });
}
