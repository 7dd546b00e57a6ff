import { steadyLead } from "@/startline/timer/clock";
import { gpsLeadMs, parseGunTime } from "@/startline/timer/rules";
import { beginCountdown, setGun, startTimer, timerNowMs } from "@/startline/timer/store";
import { gpsLeadWords } from "@/startline/timer/words";
import { MINUTE_MS } from "@/units/measures";

/** Fixes arrive a second or so late, so a smaller lead says nothing about the clock. */
const LEAST_GPS_LEAD_MS = 2000;
/** A larger lead is a recording or a faulty receiver more often than a wrong clock. */
const MOST_GPS_LEAD_MS = 10 * MINUTE_MS;

const settleLead = steadyLead();
let toldLeadMs = 0;

/** Takes a local time such as "14:05". The next fixes correct it to GPS time. */
export function setGunTime(text: string): void {
  beginCountdown(parseGunTime(text, timerNowMs()), 0);
  toldLeadMs = 0;
}

export function checkGpsTime(timeOfDayMs: number | null): void {
  if (timeOfDayMs === null || (startTimer.second ?? 0) <= 0) return;
  const leadMs = settleLead(gpsLeadMs(timeOfDayMs, timerNowMs()));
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
