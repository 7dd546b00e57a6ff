import { DAY_MS } from "@/units/measures";
import { Forecast } from "@/weather/forecast";

/** Files further apart in time than this do not share a slider. */
const GAP_MS = DAY_MS;

/** The files that belong together in time, and from when until when they have values. */
export interface Period {
  forecast: Forecast;
  fromMs: number;
  toMs: number;
}

function periodOf(forecast: Forecast): Period {
  const ranges = forecast.quantities().flatMap((each) => forecast.timeRange(each) ?? []);
  return {
    forecast,
    fromMs: Math.min(...ranges.map(({ fromMs }) => fromMs)),
    toMs: Math.max(...ranges.map(({ toMs }) => toMs)),
  };
}

/**
 * The files for the chart at a time: those that still run then, and those that follow on. Last
 * month's would squeeze this week into the end of the slider. When all have ended, it is the last.
 */
export function periodAt(whole: Forecast, timeMs: number, nowMs: number): Period {
  const all = whole.files
    .map((file) => periodOf(new Forecast([file])))
    .sort((a, b) => a.fromMs - b.fromMs);
  const startMs = Math.min(timeMs, nowMs, Math.max(...all.map(({ toMs }) => toMs)));
  const kept = new Set<string>();
  let reachMs = timeMs;
  for (const { forecast, fromMs, toMs } of all) {
    if (toMs < startMs - GAP_MS || (kept.size > 0 && fromMs > reachMs + GAP_MS)) continue;
    kept.add(forecast.files[0].id);
    reachMs = Math.max(reachMs, toMs);
  }
  const files = whole.files.filter(({ id }) => kept.has(id));
  return periodOf(files.length === whole.files.length ? whole : new Forecast(files));
}
