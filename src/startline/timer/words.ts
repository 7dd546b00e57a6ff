import type { SystemNotice } from "@/platform/noticeQueue";
import { countdownText } from "@/startline/timer/rules";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

/** A notice stays planned this long after its time, so that the gun can sound to its end. */
const RINGING_MS = 2500;

function span(ms: number): string {
  const seconds = Math.round(Math.abs(ms) / SECOND_MS);
  return seconds < 60 ? `${seconds} s` : countdownText(seconds);
}

export const clockJumpWords = (jumpMs: number) =>
  `The clock was set ${jumpMs > 0 ? "forward" : "back"} by ${span(jumpMs)}. The countdown kept its time.`;

export function gpsLeadWords(leadMs: number, followed: boolean): string {
  const state = `${span(leadMs)} ${leadMs > 0 ? "behind" : "ahead of"} GPS time`;
  return `This clock is ${state}. ${followed ? "The gun follows GPS time." : "Sync at the next signal."}`;
}

export function signalNotices(
  gunMs: number,
  sequence: readonly number[],
  nowMs: number,
): SystemNotice[] {
  return sequence
    .map((minutes) => ({
      timeMs: gunMs - minutes * MINUTE_MS,
      title: minutes === 0 ? "Start" : `${minutes} min to the start`,
      message: "Open Fairlead for the countdown.",
    }))
    .filter(({ timeMs }) => timeMs > nowMs - RINGING_MS);
}
