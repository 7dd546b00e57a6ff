import { InputError } from "@/bytes/errors";
import { clamp } from "@/geo/clamp";
import { checkCovered, type Curve, harmonicCurve } from "@/tides/engine/harmonic";
import { inNaturalOrder, type MovedTurn, withoutRipples } from "@/tides/engine/order";
import type { HarmonicModel, OffsetModel } from "@/tides/engine/station";
import { findTurns, isSlack, type Turn } from "@/tides/engine/turns";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/units/measures";

const LONGEST_GAP_MS = 16 * DAY_MS;
/** Whether a turn stands depends on its neighbours, which lie within a tidal day. */
const NEIGHBOURS_MS = 26 * HOUR_MS;
const MOST_DAYS_KEPT = 64;

/** Hundreds of stations may follow one reference, so they share its turns, a day at a time. */
const shared = new WeakMap<HarmonicModel, { curve: Curve; days: Map<number, Turn[]> }>();

function referenceOf(model: HarmonicModel, isCurrent: boolean) {
  if (!shared.has(model)) shared.set(model, { curve: harmonicCurve(model), days: new Map() });
  const { curve, days } = shared.get(model)!;
  function turnsAround(fromMs: number, toMs: number): Turn[] {
    if (days.size > MOST_DAYS_KEPT) days.clear();
    const turns: Turn[] = [];
    for (let day = Math.floor(fromMs / DAY_MS) * DAY_MS; day < toMs; day += DAY_MS) {
      if (!days.has(day)) days.set(day, findTurns(curve, day, day + DAY_MS, isCurrent));
      turns.push(...days.get(day)!);
    }
    return turns;
  }
  return { reference: curve, turnsAround };
}

/** A subordinate station's turns, and a curve through them. */
export function subordinate(model: OffsetModel, isCurrent: boolean) {
  const { reference, turnsAround } = referenceOf(model.reference, isCurrent);
  const { max, min } = model;
  const between = (max.minutes + min.minutes) / 2;
  const rise = model.floodBeginsMinutes ?? between;
  const fall = model.ebbBeginsMinutes ?? between;
  const shiftsMs = [max.minutes, min.minutes, rise, fall].map((minutes) => minutes * MINUTE_MS);

  function move(source: Turn, order: number): MovedTurn {
    const { type, value } = source;
    // A lull in the flood is still flood, and takes the flood's corrections.
    const { minutes, multiply, add } = isSlack(source)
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
    const found = turnsAround(earlyMs - NEIGHBOURS_MS, lateMs + NEIGHBOURS_MS);
    const moved = (isCurrent ? found : withoutRipples(found)).map(move);
    return inNaturalOrder(moved, isCurrent).filter(
      ({ timeMs }) => timeMs >= fromMs && timeMs < toMs,
    );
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
    share = clamp((reference(sourceMs) - a.source.value) / range, 0, 1);
  }
  return a.value + share * (b.value - a.value);
}
