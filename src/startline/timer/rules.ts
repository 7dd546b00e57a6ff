import { InputError } from "@/bytes/errors";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";

/** The minutes before the gun at which the committee signals. */
export const SEQUENCES = [
  [5, 4, 1, 0],
  [10, 5, 0],
  [3, 2, 1, 0],
];
export const LAST_SECONDS = 10;
const MOST_SIGNALS = 8;
const LONGEST_MIN = 60;
const FURTHEST_GUN_MS = 12 * HOUR_MS;

/** The second on show. 1:00 appears with exactly a minute to go, and 0:00 at the gun. */
export const shownSecond = (toGunMs: number) => Math.ceil(toGunMs / SECOND_MS) + 0;

export const untilNextSecondMs = (toGunMs: number) =>
  toGunMs - (shownSecond(toGunMs) - 1) * SECOND_MS;

export const nearestMinuteMs = (toGunMs: number) => Math.round(toGunMs / MINUTE_MS) * MINUTE_MS;

export function cueAt(second: number, sequence: readonly number[]) {
  if (second === 0) return "gun";
  if (sequence.includes(second / 60)) return "signal";
  return second > 0 && second <= LAST_SECONDS ? "pip" : null;
}

/** "4:05" before the gun, "+0:12" after it. */
export function countdownText(second: number): string {
  const all = Math.abs(second);
  const two = (count: number) => String(count).padStart(2, "0");
  const minutes = Math.floor(all / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${two(minutes % 60)}`;
  return `${second < 0 ? "+" : ""}${head}:${two(all % 60)}`;
}

export function parseSequence(text: string): number[] {
  const words = text.split(/[\s,;–-]+/).filter(Boolean);
  const minutes = [...new Set([...words.map(Number), 0])].sort((a, b) => b - a);
  if (minutes.length < 2 || !words.every((word) => /^\d+$/.test(word))) {
    throw new InputError("Type the whole minutes of each signal, such as 6-3-1-0.");
  }
  if (minutes.length > MOST_SIGNALS || Math.max(...minutes) > LONGEST_MIN) {
    throw new InputError(`Use at most ${MOST_SIGNALS} signals, within ${LONGEST_MIN} minutes.`);
  }
  return minutes;
}

/** The next time that the local clock reads this. */
export function parseGunTime(text: string, nowMs: number): number {
  const parts = /^([01]?\d|2[0-3])[:.]?([0-5]\d)(?:[:.]([0-5]\d))?$/.exec(text.trim());
  if (!parts) throw new InputError("Type a 24-hour time, such as 14:05 or 14:05:30.");
  const gun = new Date(nowMs);
  const setTime = () => gun.setHours(Number(parts[1]), Number(parts[2]), Number(parts[3] ?? 0), 0);
  if (setTime() <= nowMs) gun.setDate(gun.getDate() + 1);
  if (setTime() - nowMs > FURTHEST_GUN_MS) {
    throw new InputError("That time has passed, or is more than 12 hours away.");
  }
  return gun.getTime();
}

/** How far GPS time of day leads the device's, the short way round midnight. */
export function gpsLeadMs(timeOfDayMs: number, nowMs: number): number {
  const leadMs = timeOfDayMs - nowMs;
  return leadMs - Math.round(leadMs / DAY_MS) * DAY_MS;
}
