import { proxy } from "valtio/vanilla";

import { log } from "@/platform/log";
import { startCues } from "@/platform/startCues";
import { steadyClock } from "@/startline/timer/clock";
import * as rules from "@/startline/timer/rules";
import { clockJumpWords, signalNotices } from "@/startline/timer/words";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";

const FORGOTTEN_AFTER_MS = 12 * HOUR_MS;
const LATEST_GUN_MS = 2000;
const STARTING_FOR_S = 120;

export const startTimer = proxy({
  /** On the device's clock. Null while the timer is stopped or held. */
  gunMs: null as number | null,
  /** The gun that rolling starts have counted on from. Null in their first sequence. */
  lastGunMs: null as number | null,
  /** The whole second on show, negative after the gun. */
  second: null as number | null,
  hold: null as "postponed" | "recalled" | null,
  sequence: [5, 4, 1, 0],
  /** Whether each gun begins the sequence again. */
  rolling: false,
  sound: true,
  /** For a gun at a time of day, the GPS lead allowed for. Null for one timed by hand. */
  allowedLeadMs: null as number | null,
  /** What the racer should know about the clocks. */
  message: null as string | null,
  soundFault: null as string | null,
});

type Gun = Pick<typeof startTimer, "gunMs" | "lastGunMs" | "allowedLeadMs">;

const secondListeners = new Set<(second: number | null) => void>();
const readClock = steadyClock();
let timeout: ReturnType<typeof setTimeout> | undefined;
/** Counts the countdowns begun. One that is synced, shifted or rolls on is still the same one. */
let begun = 0;
/** The timer as it stood when it was lent, the earliest loan first. */
const loans = new Set<Gun & { begun: number }>();

/** Hears each new second, and null when the timer stops. */
export function onTimerSecond(listener: (second: number | null) => void): () => void {
  secondListeners.add(listener);
  return () => void secondListeners.delete(listener);
}

/** With its fraction, and negative after the gun. */
export function secondsToGun(): number | null {
  const nowMs = timerNowMs();
  return startTimer.gunMs === null ? null : (startTimer.gunMs - nowMs) / SECOND_MS;
}

/** Rolling starts count to the next gun at once, but a boat is judged by the last for a while. */
export function ownGunMs(): number | null {
  const nowMs = timerNowMs();
  const { gunMs, lastGunMs } = startTimer;
  if (gunMs === null || lastGunMs === null) return gunMs;
  const startingMs = Math.min(STARTING_FOR_S * SECOND_MS, sequenceMs() / 2);
  return nowMs < Math.min(gunMs, lastGunMs + startingMs) ? lastGunMs : gunMs;
}

/** Whether the racer is busy with a start: counting down, or just away. */
export const isStarting = ({ second }: { second: number | null }) =>
  second !== null && second > -STARTING_FOR_S;

export function timerNowMs(): number {
  const mayHaveSlept = startCues.wasHidden();
  const { nowMs, jumpMs } = readClock({
    wallMs: Date.now(),
    awakeMs: performance.now(),
    mayHaveSlept,
  });
  if (jumpMs !== 0 && startTimer.gunMs !== null) {
    startTimer.gunMs += jumpMs;
    if (startTimer.lastGunMs !== null) startTimer.lastGunMs += jumpMs;
    if (startTimer.allowedLeadMs !== null) startTimer.allowedLeadMs -= jumpMs;
    if (Math.abs(jumpMs) >= SECOND_MS) startTimer.message = clockJumpWords(jumpMs);
    planCues(nowMs);
  }
  return nowMs;
}

const sequenceMs = () => Math.max(...startTimer.sequence) * MINUTE_MS;

function reportSound(error: Error): void {
  startTimer.soundFault = `The signals may not sound: ${error.message}`;
}

function planCues(nowMs: number): void {
  const { gunMs, sequence, sound } = startTimer;
  const notices = gunMs !== null && sound ? signalNotices(gunMs, sequence, nowMs) : [];
  startCues.plan(notices, tick).catch(reportSound);
}

function show(second: number | null): void {
  if (second === startTimer.second) return;
  startTimer.second = second;
  for (const listener of secondListeners) {
    try {
      listener(second);
    } catch (error) {
      log.warn(error);
    }
  }
}

/** Safe to call at any time. Each wait is aimed afresh, so that lateness never adds up. */
export function tick(): void {
  clearTimeout(timeout);
  const nowMs = timerNowMs();
  const { gunMs, second: before, sequence, rolling } = startTimer;
  if (gunMs === null) return show(null);
  const toGunMs = gunMs - nowMs;
  const second = rules.shownSecond(toGunMs);
  timeout = setTimeout(tick, rules.untilNextSecondMs(toGunMs));
  if (second === before) return;

  const gone = second <= 0 && (before ?? 0) > 0;
  const fired = gone && -toGunMs <= LATEST_GUN_MS;
  const cue = fired ? "gun" : second > 0 && rules.cueAt(second, sequence);
  if (cue)
    startCues.give(cue, startTimer.sound).then(() => (startTimer.soundFault = null), reportSound);
  show(second);
  if (-toGunMs > FORGOTTEN_AFTER_MS) stopTimer();
  else if (second < 0 && rolling) {
    const nextMs = gunMs + Math.ceil(-toGunMs / sequenceMs()) * sequenceMs();
    startTimer.lastGunMs = nextMs - sequenceMs();
    setGun(nextMs);
  } else if ((before ?? 0) > -rules.LAST_SECONDS) planCues(nowMs);
}

export function setGun(gunMs: number | null, hold: typeof startTimer.hold = null): void {
  Object.assign(startTimer, { gunMs, hold });
  planCues(timerNowMs());
  tick();
}

/** Counts down from now, as timed by hand. */
export function setGunIn(seconds: number): void {
  beginCountdown(timerNowMs() + Math.round(seconds * SECOND_MS));
}

/** After a postponement or a recall, the flag comes down a minute before the warning signal. */
export const openingSeconds = ({
  sequence,
  hold,
}: {
  sequence: readonly number[];
  hold: string | null;
}) => (Math.max(...sequence) + (hold ? 1 : 0)) * 60;

export function beginCountdown(gunMs: number, allowedLeadMs: number | null = null): void {
  begun++;
  Object.assign(startTimer, { lastGunMs: null, allowedLeadMs, message: null });
  setGun(gunMs);
}

export const startCountdown = () => setGunIn(openingSeconds(startTimer));

export function syncTimer(): void {
  const nowMs = timerNowMs();
  const toGunMs = (startTimer.gunMs ?? nowMs) - nowMs;
  if (toGunMs <= 0) return;
  Object.assign(startTimer, { allowedLeadMs: null, message: null });
  setGun(nowMs + rules.nearestMinuteMs(toGunMs));
}

/** Does nothing if the gun would then be past. */
export function shiftGun(minutes: number): void {
  const nowMs = timerNowMs();
  const gunMs = (startTimer.gunMs ?? -Infinity) + minutes * MINUTE_MS;
  if (gunMs > nowMs) setGun(gunMs);
}

export const postponeStart = () => setGun(null, "postponed");
export const recallStart = () => setGun(null, "recalled");

export function stopTimer(): void {
  Object.assign(startTimer, { message: null, soundFault: null });
  setGun(null);
}

/**
 * For practice or a simulation. What it returns ends any countdown begun meanwhile, whose gun would
 * otherwise make a real start, and brings back the one from before.
 */
export function lendTimer(): () => void {
  const { gunMs, lastGunMs, allowedLeadMs, hold } = startTimer;
  const loan = { gunMs, lastGunMs, allowedLeadMs, begun };
  loans.add(loan);
  return () => {
    loans.delete(loan);
    if (!hasReplaced(loan)) return;
    stopTimer();
    if (gunMs !== null && gunMs > timerNowMs()) beginCountdown(gunMs, allowedLeadMs);
    else startTimer.hold = hold;
    startTimer.lastGunMs = lastGunMs;
    begun = loan.begun;
  };
}

const hasReplaced = (loan: { begun: number }) => begun !== loan.begun || startTimer.gunMs === null;

/** The gun that a restart should find: never one set in practice or a simulation. */
export function realGun(): Gun {
  const loan = [...loans].find(hasReplaced);
  if (!loan) return startTimer;
  return (loan.gunMs ?? 0) > Date.now()
    ? loan
    : { gunMs: null, lastGunMs: null, allowedLeadMs: null };
}

export function setTimerOptions(
  options: Partial<Pick<typeof startTimer, "sequence" | "rolling" | "sound">>,
): void {
  Object.assign(startTimer, options);
  planCues(timerNowMs());
}
