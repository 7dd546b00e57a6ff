import type { BurnRule } from "@/startline/display/choice";
import type { Crossing, StartSolution } from "@/startline/engine/types";
import { DASH, isKnown, type Reading } from "@/units/missing";
import { formatNumber } from "@/units/quantities";
import { formatMinutesSeconds } from "@/units/times";

/** Less than this in hand either way is as near as a helm can steer. */
const ON_TIME_S = 1;
/** Earlier on, nearly every course would cross the line before the gun. */
const WARN_FROM_S = 60;
/** The figures for the gun are worked out just after it. */
const GUN_TICK_S = 0.1;
const LONGEST_S = 100 * 60;

export type Verdict = "early" | "onTime" | "late" | "over" | "started";

/** "1:03", or "−0:12". */
export function formatSeconds(seconds: Reading): string {
  if (!isKnown(seconds)) return DASH;
  const whole = Math.round(Math.abs(seconds));
  const sign = seconds < 0 && whole > 0 ? "−" : "";
  if (whole >= LONGEST_S) return `${sign}99:59+`;
  return `${sign}${formatMinutesSeconds(whole)}`;
}

/** Tenths appear close to the line, where they decide a start. */
export function formatGap(gap: Reading): string {
  return formatNumber(gap, isKnown(gap) && Math.abs(gap) < 9.95 ? 1 : 0).replace("-", "−");
}

type Times = Record<"timeToLineS" | "timeToBurnS", number | null>;

export function timesBy(rule: BurnRule, solution: StartSolution | null): Times {
  const times =
    rule === "direct"
      ? solution
      : rule === "course"
        ? solution?.onCourse
        : solution?.closeHauled?.[rule];
  return { timeToLineS: times?.timeToLineS ?? null, timeToBurnS: times?.timeToBurnS ?? null };
}

/** A boat that is across at the gun stays over until it has dipped back. */
export function isOver(was: boolean, solution: StartSolution | null, timeToGunS: number | null) {
  if (!solution) return was;
  return solution.onCourseSide && (was || timeToGunS === null || timeToGunS > -GUN_TICK_S);
}

export function verdictOf(
  rule: BurnRule,
  solution: StartSolution | null,
  over: boolean,
): Verdict | null {
  if (!solution) return null;
  if (solution.onCourseSide) return over ? "over" : "started";
  const { timeToBurnS } = timesBy(rule, solution);
  if (timeToBurnS === null) return null;
  if (Math.abs(timeToBurnS) < ON_TIME_S / 2) return "onTime";
  return timeToBurnS > 0 ? "early" : "late";
}

/** The warning of the last minute, while the boat is still behind the line. */
export function overWarning(solution: StartSolution | null, timeToGunS: number | null) {
  if (!solution?.predictedOcs || solution.onCourseSide) return null;
  if (timeToGunS === null || timeToGunS > WARN_FROM_S) return null;
  return `On this course: ${formatGap(-(solution.distanceAtGunM ?? 0))} m over at the gun`;
}

/** Distance ÷ SOG flatters a slanting course, and can say early of a boat that will be short. */
export function shortWarning(
  rule: BurnRule,
  solution: StartSolution | null,
  timeToGunS: number | null,
) {
  if (rule !== "direct" || verdictOf(rule, solution, false) !== "early") return null;
  const shortM = solution?.distanceAtGunM ?? 0;
  if (timeToGunS === null || timeToGunS > WARN_FROM_S || shortM <= 0) return null;
  return `On this course: ${formatGap(shortM)} m short at the gun`;
}

export function crossingWords(
  { alongLineM }: Pick<Crossing, "alongLineM"> | { alongLineM: null },
  lineLengthM: number,
): string {
  if (alongLineM === null) return "Does not reach the line";
  if (alongLineM < 0) return `Misses the pin by ${formatGap(-alongLineM)} m`;
  const spareM = lineLengthM - alongLineM;
  if (spareM < 0) return `Misses the committee boat by ${formatGap(-spareM)} m`;
  return alongLineM <= spareM
    ? `Crosses ${formatGap(alongLineM)} m inside the pin`
    : `Crosses ${formatGap(spareM)} m inside the committee boat`;
}
