import type { SavedStart, StartResult } from "@/startline/starts/types";
import { DASH } from "@/units/missing";
import { formatMinutesSeconds } from "@/units/times";

export const wasOver = ({ distanceM }: StartResult) => distanceM !== null && distanceM < 0;

export function verdictOf({ result, complete }: SavedStart): string {
  const { earlyS, lateS, distanceM } = result;
  const late = lateS === null ? null : `${lateS.toFixed(1)} s late`;
  if (wasOver(result)) {
    const over = earlyS === null ? "Over at the gun" : `Over, ${earlyS.toFixed(1)} s early`;
    return late ? `${over}; restarted ${late}` : over;
  }
  if (late) return late;
  if (!complete) return "Not yet across";
  return distanceM === null ? "No fix at the gun" : "No crossing recorded";
}

export function placeOf({ alongLineM, lineLengthM }: StartResult): string {
  if (alongLineM === null) return DASH;
  if (alongLineM < 0) return "Outside the pin";
  if (alongLineM > lineLengthM) return "Outside the committee boat";
  return `${Math.round((100 * alongLineM) / lineLengthM)} % from the pin`;
}

/** "−1:05" before the gun and "+0:12" after it. */
export function fromGun(seconds: number): string {
  const whole = Math.abs(Math.round(seconds));
  if (whole === 0) return "Gun";
  return `${seconds < 0 ? "−" : "+"}${formatMinutesSeconds(whole)}`;
}

export const kindOf = ({ practice }: SavedStart) => (practice ? "Practice start" : "Start");
