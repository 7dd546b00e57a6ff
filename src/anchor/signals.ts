import { attempt, watchFaults } from "@/anchor/faults";
import { type AlarmCause, nextAlarm, type Watch } from "@/anchor/rules";
import { ALARM_WORDS } from "@/anchor/words";
import { siren } from "@/platform/siren";
import { vigil } from "@/platform/vigil";
import { boatData } from "@/position/store";
import { SECOND_MS } from "@/units/measures";

const RETRY_MS = 5 * SECOND_MS;

let sounding: AlarmCause | null = null;
let soundedAtMs = 0;
let backupAtMs = 0;

/** Brings the siren and the system's backup alarm into line with the watch. */
export function signal(watch: Watch, nowMs: number): Promise<unknown> {
  return Promise.all([sound(watch.cause, nowMs), scheduleBackup(watch, nowMs)]);
}

/** Makes the next `signal` set the backup alarm afresh, as after a permission was granted. */
export function forgetBackup(): void {
  backupAtMs = 0;
}

async function sound(cause: AlarmCause | null, nowMs: number): Promise<void> {
  const retry = cause && watchFaults.sound && Math.abs(nowMs - soundedAtMs) >= RETRY_MS;
  if (cause === sounding && !retry) return;
  [sounding, soundedAtMs] = [cause, nowMs];
  const words = cause && ALARM_WORDS[cause];
  if (words) return attempt("sound", () => siren.ring(words.title, words.message));
  // Falling quiet is no proof that the sound works, so a failure to ring stays on show.
  const failure = watchFaults.sound;
  await attempt("sound", () => siren.hush());
  if (failure) watchFaults.sound ??= failure;
}

async function scheduleBackup(watch: Watch, nowMs: number): Promise<void> {
  // A practice watch dies with the app, so it must leave nothing behind to ring.
  if (watch.state === "off" || boatData.simulated) return forgetBackup();
  const { atMs, cause } = nextAlarm(watch);
  // A fast receiver gives ten fixes a second, and the system need not hear of each.
  if (atMs <= nowMs || Math.abs(atMs - backupAtMs) < SECOND_MS) return;
  backupAtMs = atMs;
  const { title, message } = ALARM_WORDS[cause];
  await attempt("vigil", () => vigil.raiseAt(atMs, title, message));
}
