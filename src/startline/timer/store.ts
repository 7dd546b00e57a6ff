import { proxy, subscribe } from "valtio/vanilla";

import { log } from "@/platform/log";
import { startCues } from "@/platform/startCues";
import { fixAgeMs, onFix, onSimulated } from "@/position/store";
import { persisted } from "@/settings/persisted";
import { loadSavedLine, savedLine } from "@/startline/record";
import { steadyClock, steadyLead } from "@/startline/timer/clock";
import * as rules from "@/startline/timer/rules";
import { clockJumpWords, gpsLeadWords, signalNotices } from "@/startline/timer/words";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";

/** Fixes arrive a second or so late, so a smaller lead says nothing about the clock. */
const LEAST_GPS_LEAD_MS = 2000;
/** A larger lead is a recording or a faulty receiver more often than a wrong clock. */
const MOST_GPS_LEAD_MS = 10 * MINUTE_MS;
const FORGOTTEN_AFTER_MS = 12 * HOUR_MS;
const LATEST_GUN_MS = 2000;
const STARTING_FOR_S = 120;

export const startTimer = proxy({
  /** On the device's clock. Null while the timer is stopped or held. */
  gunMs: null as number | null,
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

/** The gun is stored with the line, and the rest follows from the clock. */
const NOT_SAVED = {
  gunMs: undefined,
  allowedLeadMs: undefined,
  second: undefined,
  soundFault: undefined,
};

const secondListeners = new Set<(second: number | null) => void>();
const readClock = steadyClock();
const settleLead = steadyLead();
let timeout: ReturnType<typeof setTimeout> | undefined;
let toldLeadMs = 0;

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

/** Whether the racer is busy with a start: counting down, or just away. */
export const isStarting = ({ second }: { second: number | null }) =>
  second !== null && second > -STARTING_FOR_S;

function timerNowMs(): number {
  const mayHaveSlept = startCues.wasHidden();
  const { nowMs, jumpMs } = readClock({
    wallMs: Date.now(),
    awakeMs: performance.now(),
    mayHaveSlept,
  });
  if (jumpMs !== 0 && startTimer.gunMs !== null) {
    startTimer.gunMs += jumpMs;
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
function tick(): void {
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
  else if (second < 0 && rolling) setGun(gunMs + Math.ceil(-toGunMs / sequenceMs()) * sequenceMs());
  else if ((before ?? 0) > -rules.LAST_SECONDS) planCues(nowMs);
}

function setGun(gunMs: number | null, hold: typeof startTimer.hold = null): void {
  Object.assign(startTimer, { gunMs, hold });
  planCues(timerNowMs());
  tick();
}

/** Counts down from now, as timed by hand. */
export function setGunIn(seconds: number): void {
  const nowMs = timerNowMs();
  Object.assign(startTimer, { allowedLeadMs: null, message: null });
  setGun(nowMs + Math.round(seconds * SECOND_MS));
}

/** After a postponement or a recall, the flag comes down a minute before the warning signal. */
export const openingSeconds = ({
  sequence,
  hold,
}: {
  sequence: readonly number[];
  hold: string | null;
}) => (Math.max(...sequence) + (hold ? 1 : 0)) * 60;

export const startCountdown = () => setGunIn(openingSeconds(startTimer));

export function syncTimer(): void {
  const seconds = secondsToGun() ?? 0;
  if (seconds > 0) setGunIn(rules.nearestMinuteMs(seconds * SECOND_MS) / SECOND_MS);
}

/** Does nothing if the gun would then be past. */
export function shiftGun(minutes: number): void {
  const nowMs = timerNowMs();
  const gunMs = (startTimer.gunMs ?? -Infinity) + minutes * MINUTE_MS;
  if (gunMs > nowMs) setGun(gunMs);
}

/** Takes a local time such as "14:05". The next fixes correct it to GPS time. */
export function setGunTime(text: string): void {
  const gunMs = rules.parseGunTime(text, timerNowMs());
  Object.assign(startTimer, { allowedLeadMs: 0, message: null });
  toldLeadMs = 0;
  setGun(gunMs);
}

export const postponeStart = () => setGun(null, "postponed");
export const recallStart = () => setGun(null, "recalled");

export function stopTimer(): void {
  Object.assign(startTimer, { message: null, soundFault: null });
  setGun(null);
}

export function setTimerOptions(
  options: Partial<Pick<typeof startTimer, "sequence" | "rolling" | "sound">>,
): void {
  Object.assign(startTimer, options);
  planCues(timerNowMs());
}

export function checkGpsTime(timeOfDayMs: number | null): void {
  if (timeOfDayMs === null || (startTimer.second ?? 0) <= 0) return;
  const leadMs = settleLead(rules.gpsLeadMs(timeOfDayMs, timerNowMs()));
  const { gunMs, allowedLeadMs } = startTimer;
  if (leadMs === null || gunMs === null) return;
  const believable = Math.abs(leadMs) <= MOST_GPS_LEAD_MS;
  const follows = allowedLeadMs !== null && believable;
  if (Math.abs(leadMs - (follows ? allowedLeadMs : toldLeadMs)) < LEAST_GPS_LEAD_MS) return;
  toldLeadMs = leadMs;
  startTimer.message = gpsLeadWords(leadMs, follows);
  if (!follows) return;
  startTimer.allowedLeadMs = leadMs;
  setGun(gunMs - (leadMs - allowedLeadMs));
}

export async function restoreTimer(): Promise<void> {
  await Promise.all([
    loadSavedLine(),
    persisted("startTimer", startTimer, undefined, () => NOT_SAVED),
  ]);
  if (startTimer.gunMs === null && Number.isFinite(savedLine.gunTime)) {
    Object.assign(startTimer, { gunMs: savedLine.gunTime, allowedLeadMs: savedLine.allowedLeadMs });
  }
  const saveGun = () =>
    Object.assign(savedLine, {
      gunTime: startTimer.gunMs,
      allowedLeadMs: startTimer.allowedLeadMs,
    });
  saveGun();
  subscribe(startTimer, saveGun, true);
  onFix(({ origin, timeOfDayMs }) => {
    // The device can stamp fixes with its own clock, which must not overrule the boat's receiver.
    if (origin === "network" || fixAgeMs("network") === Infinity) checkGpsTime(timeOfDayMs);
  });
  // A sequence that began in a simulation ends with it, or its gun would make a real start.
  let wasIdle = false;
  onSimulated((on) => {
    if (on) wasIdle = startTimer.gunMs === null && !startTimer.hold;
    else if (wasIdle) stopTimer();
  });
  tick();
}
