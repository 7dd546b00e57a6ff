import { checkCovered, harmonicCurve } from "@/tides/engine/harmonic";
import type { HarmonicModel, TideEvent, TidePredictor, TideStation } from "@/tides/engine/station";
import { subordinate } from "@/tides/engine/subordinate";
import { findTurns, type Turn } from "@/tides/engine/turns";

/** Keep the predictor while its station is in use: it remembers the work of earlier calls. */
export function predictorOf({ model, kind }: TideStation): TidePredictor {
  const isCurrent = kind === "current";
  const { table } = model.type === "harmonic" ? model : model.reference;
  const { curve, turns } =
    model.type === "harmonic" ? reference(model, isCurrent) : subordinate(model, isCurrent);
  return {
    at(timeMs) {
      checkCovered(table, timeMs);
      return curve(timeMs);
    },
    events(fromMs, toMs) {
      checkCovered(table, fromMs);
      if (toMs <= fromMs) return [];
      checkCovered(table, toMs - 1);
      return turns(fromMs, toMs).map((turn) => ({
        timeMs: turn.timeMs,
        kind: kindOf(turn, isCurrent),
        value: turn.value,
      }));
    },
  };
}

function reference(model: HarmonicModel, isCurrent: boolean) {
  const curve = harmonicCurve(model);
  return { curve, turns: (from: number, to: number) => findTurns(curve, from, to, isCurrent) };
}

function kindOf({ type, value }: Turn, isCurrent: boolean): TideEvent["kind"] {
  if (!isCurrent) return type === "peak" ? "high" : "low";
  if (type === "peak") return value > 0 ? "maxFlood" : "minEbb";
  if (type === "trough") return value < 0 ? "maxEbb" : "minFlood";
  return "slack";
}
