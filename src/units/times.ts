import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/units/measures";
import { DASH, isKnown, type Reading } from "@/units/missing";
import type { UnitPreferences } from "@/units/preferences";

const WEEKDAYS = "Sun Mon Tue Wed Thu Fri Sat".split(" ");
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

export type TimePart = "weekday" | "date" | "year" | "time";

/** The chosen parts of a moment, always followed by "UTC" or "local". */
export function formatMoment(
  timeMs: Reading,
  parts: readonly TimePart[],
  units: UnitPreferences,
): string {
  if (!isKnown(timeMs)) return DASH;
  const local = units.timeZone === "local";
  // Shifted so that its UTC fields read as the chosen zone's clock.
  const at = new Date(timeMs - (local ? new Date(timeMs).getTimezoneOffset() * MINUTE_MS : 0));
  if (!isKnown(at.getTime())) return DASH;
  const [day, month, hour] = [at.getUTCDate(), MONTHS[at.getUTCMonth()], at.getUTCHours()];
  const minute = String(at.getUTCMinutes()).padStart(2, "0");
  const words: Record<TimePart, string> = {
    weekday: WEEKDAYS[at.getUTCDay()],
    date: units.dateOrder === "dayFirst" ? `${day} ${month}` : `${month} ${day}`,
    year: String(at.getUTCFullYear()),
    time:
      local && units.clock === "12h"
        ? `${hour % 12 || 12}:${minute} ${hour < 12 ? "am" : "pm"}`
        : `${String(hour).padStart(2, "0")}:${minute}`,
  };
  return `${parts.map((part) => words[part]).join(" ")} ${local ? "local" : "UTC"}`;
}

/** The days of the chosen zone, cut to a stretch of time, each with a label such as "Thu 7". */
export function daysWithin(fromMs: number, toMs: number, units: UnitPreferences) {
  const local = units.timeZone === "local";
  const days: { from: number; to: number; label: string }[] = [];
  for (let from = fromMs; from < toMs || days.length === 0;) {
    const at = new Date(from);
    const label = local
      ? `${WEEKDAYS[at.getDay()]} ${at.getDate()}`
      : `${WEEKDAYS[at.getUTCDay()]} ${at.getUTCDate()}`;
    const midnight = local ? at.setHours(24, 0, 0, 0) : at.setUTCHours(24, 0, 0, 0);
    days.push({ from, to: Math.min(midnight, toMs), label });
    from = midnight;
  }
  return days;
}

/** "1:03", from a count of whole seconds. */
export function formatMinutesSeconds(whole: number): string {
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

function formatPair(count: number, perLarge: number, large: string, small: string): string {
  const rest = count % perLarge;
  return `${Math.floor(count / perLarge)} ${large}${rest ? ` ${rest} ${small}` : ""}`;
}

/** "45 s", "12 min", "3 h 20 min" or "2 d 4 h". */
export function formatTimeSpan(ms: Reading): string {
  if (!isKnown(ms)) return DASH;
  if (ms < -SECOND_MS / 2) return `-${formatTimeSpan(-ms)}`;
  const seconds = Math.round(ms / SECOND_MS);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(ms / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  if (minutes < 24 * 60) return formatPair(minutes, 60, "h", "min");
  return formatPair(Math.round(ms / HOUR_MS), 24, "d", "h");
}

/** How long ago a moment was: "just now", "5 h ago", or "in 3 h" for one still to come. */
export function formatAge(timeMs: Reading, nowMs: number): string {
  if (!isKnown(timeMs)) return DASH;
  const ms = Math.abs(nowMs - timeMs);
  if (ms < MINUTE_MS) return "just now";
  const grainMs = ms < HOUR_MS ? MINUTE_MS : ms < 3 * DAY_MS ? HOUR_MS : DAY_MS;
  const span = formatTimeSpan(Math.round(ms / grainMs) * grainMs);
  return timeMs < nowMs ? `${span} ago` : `in ${span}`;
}
