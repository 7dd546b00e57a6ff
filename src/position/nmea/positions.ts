import type { Fix } from "@/position/feed";
import {
  arc,
  clockMs,
  decimal,
  direction,
  magnitude,
  midnightMs,
  sided,
} from "@/position/nmea/fields";

/** The sentences that carry a position, best first. */
export const POSITION_TYPES: readonly string[] = ["RMC", "GGA", "GLL"];

/** NMEA gives no accuracy in metres, so it is estimated from a typical ranging error. */
const METRES_PER_HDOP = 5;

/** False for the modes void, dead-reckoned, typed in and simulated. Old receivers send none. */
export function isMeasured(mode: string | undefined): boolean {
  return mode !== "N" && mode !== "E" && mode !== "M" && mode !== "S";
}

/** The position in a sentence, or null if it has none that was measured. */
export function readFix(type: string, f: readonly string[]): Fix | null {
  if (type === "RMC") return f[2] === "A" && isMeasured(f[12]) ? readRmc(f) : null;
  if (type === "GGA") return readGga(f);
  if (type !== "GLL") return null;
  // Before NMEA 2.0, GLL ended after the longitude.
  return (f[6] === "A" || f.length === 5) && isMeasured(f[7]) ? fixAt(f, 1, f[5]) : null;
}

function readRmc(f: readonly string[]): Fix | null {
  const fix = fixAt(f, 3, f[1]);
  if (!fix) return null;
  fix.sogKn = magnitude(f[7]);
  fix.cogDeg = direction(f[8]);
  const date = f[9] ?? "";
  const dayMs = midnightMs(date.slice(0, 2), date.slice(2, 4), date.slice(4));
  if (dayMs !== null && fix.timeOfDayMs !== null) fix.timeMs = dayMs + fix.timeOfDayMs;
  return fix;
}

function readGga(f: readonly string[]): Fix | null {
  // 6 to 8 are dead-reckoned, typed in and simulated. Some receivers use 9 for SBAS.
  const quality = decimal(f[6]) ?? 0;
  const fix = (quality >= 1 && quality <= 5) || quality === 9 ? fixAt(f, 2, f[1]) : null;
  if (fix) fix.accuracyM = magnitude(f[8], METRES_PER_HDOP) || null;
  return fix;
}

function fixAt(f: readonly string[], at: number, clock: string | undefined): Fix | null {
  const lat = sided(arc(f[at], 90), f[at + 1], "NS");
  const lon = sided(arc(f[at + 2], 180), f[at + 3], "EW");
  if (lat === null || lon === null) return null;
  const timeOfDayMs = clockMs(clock);
  return { lat, lon, timeOfDayMs, timeMs: null, sogKn: null, cogDeg: null, accuracyM: null };
}
