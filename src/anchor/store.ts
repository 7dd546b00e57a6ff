import { proxy } from "valtio/vanilla";

import { attempt, watchFaults } from "@/anchor/faults";
import {
  advance,
  isTooRough,
  NO_WATCH,
  type RatedPoint,
  type Watch,
  type WatchEvent,
} from "@/anchor/rules";
import { forgetBackup, signal } from "@/anchor/signals";
import { loadSwing, loadWatch, saveSwing, saveWatch, whenSaved } from "@/anchor/storage";
import { extendSwing, replaceSwing } from "@/anchor/swing";
import type { GeoPoint } from "@/geo/position";
import { newId } from "@/platform/ids";
import { log } from "@/platform/log";
import { siren } from "@/platform/siren";
import { vigil } from "@/platform/vigil";
import { monotonicMs } from "@/position/clock";
import { wantInternalGps } from "@/position/sources/store";
import { boatData, onFix, onSimulated } from "@/position/store";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

/** The time of the last fix is saved this often. Any other change is saved at once. */
const SAVE_FIX_EVERY_MS = 5 * SECOND_MS;
const SAVE_SWING_EVERY_MS = MINUTE_MS;

/** For reading. Change it through the functions below. */
export const anchorWatch = proxy<Watch>({ ...NO_WATCH });
export const watchReach = proxy({ appOpenOnly: false });

let watch = NO_WATCH;
let saved = NO_WATCH;
let swingSavedMs = 0;
let clocks: { wallMs: number; steadyMs: number } | undefined;
let signalled: Promise<unknown> = Promise.resolve();
let restoring: Promise<void> | undefined;
let stopListening: (() => void) | undefined;

/** Runs in the caller's own turn, never as a job, so that no long work can hold the alarm up. */
function dispatch(event: WatchEvent): void {
  const nowMs = Date.now();
  const byMs = clockSetBackMs(nowMs);
  if (byMs) watch = advance(watch, { kind: "clockSet", byMs }, nowMs);
  const { anchor } = watch;
  watch = advance(watch, event, nowMs);
  Object.assign(anchorWatch, watch, { anchor: anchorWatch.anchor });
  if (watch.anchor !== anchor || !anchorWatch.anchor) {
    anchorWatch.anchor = watch.anchor && { ...watch.anchor };
  }
  if (!boatData.simulated && needsSaving()) void saveWatch((saved = watch));
  signalled = Promise.all([signalled, signal(watch, nowMs)]).then(() => {});
}

/**
 * Negative when the device's clock was set back. A leap forward counts as time gone by, since a
 * monotonic clock can stand still while the device sleeps.
 */
function clockSetBackMs(wallMs: number): number {
  const steadyMs = monotonicMs();
  const slipMs = clocks ? wallMs - clocks.wallMs - (steadyMs - clocks.steadyMs) : 0;
  clocks = { wallMs, steadyMs };
  return slipMs < -SECOND_MS ? slipMs : 0;
}

function needsSaving(): boolean {
  return (Object.keys(watch) as (keyof Watch)[]).some((field) =>
    field === "lastFixMs"
      ? Math.abs(watch.lastFixMs - saved.lastFixMs) >= SAVE_FIX_EVERY_MS
      : watch[field] !== saved[field],
  );
}

function takeFix(at: RatedPoint): void {
  dispatch({ kind: "fix", at });
  if (isTooRough(at, watch.radiusM)) return;
  extendSwing(at);
  if (boatData.simulated || Math.abs(watch.lastFixMs - swingSavedMs) < SAVE_SWING_EVERY_MS) return;
  swingSavedMs = watch.lastFixMs;
  void saveSwing();
}

function listen(): void {
  const stopFixes = onFix(takeFix);
  const timer = setInterval(() => dispatch({ kind: "tick" }), SECOND_MS);
  stopListening = () => {
    stopFixes();
    clearInterval(timer);
  };
  wantInternalGps("anchor", true);
}

async function keepAlive(start: () => Promise<boolean>): Promise<void> {
  let inBackground = false;
  await attempt("background", async () => (inBackground = await start()));
  // The sailor may have disarmed while a permission was being asked for.
  if (watch.state === "off") return attempt("background", () => vigil.end());
  watchReach.appOpenOnly = !inBackground;
  forgetBackup();
  dispatch({ kind: "tick" });
}

/** Takes up the saved watch, once, and rings if it should. It needs no screen and never rejects. */
export function restoreWatch(): Promise<void> {
  return (restoring ??= restore());
}

/** What was done during a simulation was practice and was never saved, so the saved state returns. */
function endPractice(): void {
  const wasArmed = watch.state !== "off";
  watch = saved;
  anchorWatch.anchor = null;
  replaceSwing([]);
  if (wasArmed) void disarmWatch();
  else dispatch({ kind: "tick" });
}

/** The system keeps the task and the notifications of an app that died in practice or while disarming. */
function clearLeftovers(): void {
  if (watchFaults.reading) return;
  signalled = Promise.all([signalled, vigil.end().catch(log.warn), siren.hush().catch(log.warn)]);
}

async function restore(): Promise<void> {
  onSimulated((on) => on || endPractice());
  await attempt("reading", async () => (saved = watch = await loadWatch(Date.now())));
  dispatch({ kind: "tick" });
  if (watch.state === "off") return clearLeftovers();
  listen();
  void keepAlive(() => vigil.resume());
  await attempt("track", loadSwing);
}

/** Applies the timers now. It settles once the watch is saved and the device has been told. */
export async function checkWatch(): Promise<void> {
  dispatch({ kind: "tick" });
  await Promise.all([signalled, whenSaved()]);
}

export function placeAnchor(at: GeoPoint | null): void {
  dispatch({ kind: "adjust", anchor: at && { lat: at.lat, lon: at.lon }, radiusM: watch.radiusM });
}

export function setWatchRadius(radiusM: number): void {
  dispatch({ kind: "adjust", anchor: watch.anchor, radiusM });
}

/** Call in the foreground, since it can ask for permissions. */
export async function armWatch(): Promise<void> {
  if (watch.state !== "off" || !watch.anchor) return;
  delete watchFaults.reading;
  dispatch({ kind: "arm", id: newId() });
  replaceSwing([]);
  void saveSwing();
  listen();
  await keepAlive(() => vigil.begin());
}

export function silenceAlarm(): void {
  dispatch({ kind: "silence" });
}

export async function disarmWatch(): Promise<void> {
  dispatch({ kind: "disarm" });
  stopListening?.();
  wantInternalGps("anchor", false);
  watchReach.appOpenOnly = false;
  delete watchFaults.vigil;
  await Promise.all([attempt("background", () => vigil.end()), whenSaved()]);
}
