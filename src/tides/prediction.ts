import type { StationFacts, TidePrediction } from "@/api/tides";
import { InputError } from "@/bytes/errors";
import type { TidePredictor } from "@/tides/engine/station";
import { DAY_MS, MINUTE_MS } from "@/units/measures";

const STEP_MS = 15 * MINUTE_MS;
const DAYS = 32;

const rounded = (value: number) => Math.round(value * 1000) / 1000;

/** A table from the start of yesterday, for a device that has no harmonic file. */
export function tabulate(
  station: StationFacts,
  predictor: TidePredictor,
  nowMs: number,
): TidePrediction {
  const fromMs = (Math.floor(nowMs / DAY_MS) - 1) * DAY_MS;
  const length = (DAYS * DAY_MS) / STEP_MS + 1;
  return {
    station,
    fromMs,
    stepMs: STEP_MS,
    values: Array.from({ length }, (_, i) => rounded(predictor.at(fromMs + i * STEP_MS))),
    events: predictor
      .events(fromMs, fromMs + DAYS * DAY_MS)
      .map(({ timeMs, kind, value }) => ({ timeMs, kind, value: rounded(value) })),
  };
}

export function lastTimeOf({ fromMs, stepMs, values }: TidePrediction): number {
  return fromMs + stepMs * (values.length - 1);
}

/** Reads a saved table, and never guesses beyond it. */
export function tablePredictor(table: TidePrediction): TidePredictor {
  const { fromMs, stepMs, values, events } = table;
  return {
    at(timeMs) {
      if (timeMs < fromMs || timeMs > lastTimeOf(table)) {
        throw new InputError("The saved predictions do not cover this time.");
      }
      const place = (timeMs - fromMs) / stepMs;
      const i = Math.min(Math.floor(place), values.length - 2);
      return values[i] + (values[i + 1] - values[i]) * (place - i);
    },
    events: (from, to) => events.filter(({ timeMs }) => timeMs >= from && timeMs < to),
  };
}

/** NaN for a time that the station's data does not cover. */
export function valueAt(predictor: TidePredictor, timeMs: number): number {
  try {
    return predictor.at(timeMs);
  } catch (error) {
    if (error instanceof InputError) return NaN;
    throw error;
  }
}
