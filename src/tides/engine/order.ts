import { isSlack, type Turn } from "@/tides/engine/turns";
import { HOUR_MS, SECOND_MS } from "@/units/measures";

/** A reference's turn, with a subordinate station's corrections. */
export interface MovedTurn extends Turn {
  source: Turn;
  /** Its place among the reference's turns, or NaN for a turn that the reference lacks. */
  order: number;
}

/** A high and a low that are this near in both height and time are a stand, and not a tide. */
const RIPPLE_M = 0.03;
const RIPPLE_MS = 4 * HOUR_MS;

/** Unequal corrections would make a false tide of decimetres from a ripple of a millimetre. */
export function withoutRipples(turns: Turn[]): Turn[] {
  const rangeAfter = (i: number) =>
    turns[i] && turns[i + 1] ? Math.abs(turns[i + 1].value - turns[i].value) : Infinity;
  // Of two pairs that share a turn, the smaller goes, so that the higher of two highs stays.
  const startsRipple = (i: number) =>
    rangeAfter(i) < Math.min(RIPPLE_M, rangeAfter(i - 1)) &&
    rangeAfter(i) <= rangeAfter(i + 1) &&
    turns[i + 1].timeMs - turns[i].timeMs < RIPPLE_MS;
  return turns.filter((_, i) => !startsRipple(i) && !startsRipple(i - 1));
}

/**
 * Where a tide or stream is weak, unequal corrections carry one turn past another, in time or in
 * height. This leaves peaks and troughs by turns, with one slack wherever a stream reverses.
 */
export function inNaturalOrder(moved: MovedTurn[], isCurrent: boolean): MovedTurn[] {
  const extremes = alternating(moved.filter((turn) => !isSlack(turn)));
  if (!isCurrent) return extremes;
  return extremes.flatMap((turn, i) => {
    const last = extremes[i - 1];
    return last && last.value > 0 !== turn.value > 0 ? [slackOf(last, turn, moved), turn] : [turn];
  });
}

function alternating(turns: MovedTurn[]): MovedTurn[] {
  const kept: MovedTurn[] = [];
  for (const turn of turns.sort((a, b) => a.timeMs - b.timeMs || a.order - b.order)) {
    const last = kept[kept.length - 1];
    const isBeyond = !last || (turn.value - last.value) * (turn.type === "peak" ? 1 : -1) > 0;
    // A low above the high before it is no turn, and of two highs the higher stands.
    if (!isBeyond) continue;
    if (last?.type === turn.type) kept.pop();
    kept.push(turn);
  }
  return kept;
}

/** The corrected slack if it falls between the two, or else one nearer the weaker stream. */
function slackOf(a: MovedTurn, b: MovedTurn, moved: MovedTurn[]): MovedTurn {
  const type = b.value > 0 ? "rise" : "fall";
  const given = moved.find(
    (turn) => turn.type === type && turn.timeMs > a.timeMs && turn.timeMs < b.timeMs,
  );
  if (given) return given;
  const afterMs = ((b.timeMs - a.timeMs) * a.value) / (a.value - b.value);
  const timeMs = Math.min(a.timeMs + Math.ceil(afterMs / SECOND_MS) * SECOND_MS, b.timeMs - 1);
  const slack: Turn = { timeMs, type, value: 0 };
  return { ...slack, source: slack, order: NaN };
}
