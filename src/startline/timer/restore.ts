import { subscribe } from "valtio/vanilla";

import { fixAgeMs, onFix, onSimulated } from "@/position/store";
import { persisted } from "@/settings/persisted";
import { loadSavedLine, savedLine } from "@/startline/record";
import { checkGpsTime } from "@/startline/timer/gpsTime";
import { lendTimer, realGun, setGun, startTimer } from "@/startline/timer/store";

/** The gun is stored with the line, and the rest follows from the clock. */
const NOT_SAVED = {
  gunMs: undefined,
  lastGunMs: undefined,
  allowedLeadMs: undefined,
  second: undefined,
  soundFault: undefined,
};

/** Takes up the saved timer, and keeps it saved and in step with the boat from then on. */
export async function restoreTimer(): Promise<void> {
  await Promise.all([
    loadSavedLine(),
    persisted("startTimer", startTimer, undefined, () => NOT_SAVED),
  ]);
  if (startTimer.gunMs === null && Number.isFinite(savedLine.gunTime)) {
    const { gunTime, lastGunTime, allowedLeadMs } = savedLine;
    Object.assign(startTimer, { gunMs: gunTime, lastGunMs: lastGunTime, allowedLeadMs });
  }
  const saveGun = () => {
    const { gunMs, lastGunMs, allowedLeadMs } = realGun();
    Object.assign(savedLine, { gunTime: gunMs, lastGunTime: lastGunMs, allowedLeadMs });
  };
  saveGun();
  subscribe(startTimer, saveGun, true);
  onFix(({ origin, timeOfDayMs }) => {
    // The device can stamp fixes with its own clock, which must not overrule the boat's receiver.
    if (origin === "network" || fixAgeMs("network") === Infinity) checkGpsTime(timeOfDayMs);
  });
  let returnTimer: (() => void) | undefined;
  onSimulated((on) => {
    if (on) returnTimer = lendTimer();
    else returnTimer?.();
  });
  // Also withdraws the notifications of a practice countdown that the last run left.
  setGun(startTimer.gunMs, startTimer.hold);
}
