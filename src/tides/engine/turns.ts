import type { Curve } from "@/tides/engine/harmonic";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

/** A peak or trough of a curve, or a crossing of zero on the way up or down. */
export interface Turn {
  timeMs: number;
  type: "peak" | "trough" | "rise" | "fall";
  value: number;
}

export const isSlack = ({ type }: Turn) => type === "rise" || type === "fall";

const STEP_MS = 10 * MINUTE_MS;

/** The steps are fixed to the clock, so a turn has the same time whatever window finds it. */
export function findTurns(curve: Curve, fromMs: number, toMs: number, withZeros: boolean): Turn[] {
  const isRising = (ms: number) => curve(ms + SECOND_MS / 2) > curve(ms - SECOND_MS / 2);
  const isPositive = (ms: number) => curve(ms) > 0;
  const turns: Turn[] = [];
  let startMs = (Math.ceil(fromMs / STEP_MS) - 1) * STEP_MS;
  let [rising, positive] = [isRising(startMs), isPositive(startMs)];

  const findZero = (earlyMs: number, lateMs: number) => {
    if (!withZeros || isPositive(lateMs) === positive) return;
    positive = !positive;
    const timeMs = changeOf(isPositive, positive, earlyMs, lateMs);
    turns.push({ timeMs, type: positive ? "rise" : "fall", value: 0 });
  };

  for (; startMs <= toMs; startMs += STEP_MS) {
    const endMs = startMs + STEP_MS;
    if (isRising(endMs) === rising) {
      findZero(startMs, endMs);
      continue;
    }
    rising = !rising;
    const timeMs = changeOf(isRising, rising, startMs, endMs);
    findZero(startMs, timeMs);
    turns.push({ timeMs, type: rising ? "trough" : "peak", value: curve(timeMs) });
    findZero(timeMs, endMs);
  }
  return turns.filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs);
}

/** The nearest whole second to where `test` becomes `after`. */
function changeOf(test: (ms: number) => boolean, after: boolean, earlyMs: number, lateMs: number) {
  while (lateMs - earlyMs > SECOND_MS / 4) {
    const middleMs = (earlyMs + lateMs) / 2;
    if (test(middleMs) === after) lateMs = middleMs;
    else earlyMs = middleMs;
  }
  return Math.round((earlyMs + lateMs) / 2 / SECOND_MS) * SECOND_MS;
}
