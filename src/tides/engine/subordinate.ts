import { InputError } from "@/bytes/errors";
import { checkCovered, type Curve, harmonicCurve } from "@/tides/engine/harmonic";
import type { OffsetModel } from "@/tides/engine/station";
import { findTurns, type Turn } from "@/tides/engine/turns";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/units/measures";

interface MovedTurn extends Turn {
  source: Turn;
  /** Its place among the reference's turns, since unequal offsets can change their order. */
  order: number;
}

const LONGEST_GAP_MS = 16 * DAY_MS;

/** A subordinate station's turns, and a curve through them. */
export function subordinate(model: OffsetModel, isCurrent: boolean) {
  const reference = harmonicCurve(model.reference);
  const { max, min } = model;
  const between = (max.minutes + min.minutes) / 2;
  const rise = model.floodBeginsMinutes ?? between;
  const fall = model.ebbBeginsMinutes ?? between;
  const shiftsMs = [max.minutes, min.minutes, rise, fall].map((minutes) => minutes * MINUTE_MS);

  function move(source: Turn, order: number): MovedTurn {
    const { type, value } = source;
    const isSlack = type === "rise" || type === "fall";
    // A lull in the flood is still flood, and takes the flood's corrections.
    const { minutes, multiply, add } = isSlack
      ? { minutes: type === "rise" ? rise : fall, multiply: 0, add: 0 }
      : (isCurrent ? value > 0 : type === "peak")
        ? max
        : min;
    const timeMs = source.timeMs + minutes * MINUTE_MS;
    return { timeMs, type, value: value * multiply + add, source, order };
  }

  function turns(fromMs: number, toMs: number): MovedTurn[] {
    const [earlyMs, lateMs] = [fromMs - Math.max(...shiftsMs), toMs - Math.min(...shiftsMs)];
    checkCovered(model.reference.table, earlyMs);
    checkCovered(model.reference.table, lateMs - 1);
    return findTurns(reference, earlyMs, lateMs, isCurrent)
      .map(move)
      .filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs)
      .sort((a, b) => a.timeMs - b.timeMs || a.order - b.order);
  }

  let near: MovedTurn[] = [];
  const curve: Curve = (timeMs) => {
    for (let reachMs = 12 * HOUR_MS; ; reachMs *= 2) {
      const next = near.findIndex((turn) => turn.timeMs > timeMs);
      if (next > 0) return interpolate(reference, near[next - 1], near[next], timeMs);
      if (reachMs > LONGEST_GAP_MS)
        throw new InputError("The reference station has no tide from which to work out this one.");
      near = turns(timeMs - reachMs, timeMs + reachMs);
    }
  };
  return { curve, turns };
}

/** Stretches the reference's own curve between two turns, which keeps its stands and skew. */
function interpolate(reference: Curve, a: MovedTurn, b: MovedTurn, timeMs: number): number {
  const part = (timeMs - a.timeMs) / (b.timeMs - a.timeMs);
  const range = b.source.value - a.source.value;
  let share = (1 - Math.cos(part * Math.PI)) / 2;
  if (b.order === a.order + 1 && range !== 0 && part > 0) {
    const sourceMs = a.source.timeMs + part * (b.source.timeMs - a.source.timeMs);
    share = Math.min(Math.max((reference(sourceMs) - a.source.value) / range, 0), 1);
  }
  return a.value + share * (b.value - a.value);
}
