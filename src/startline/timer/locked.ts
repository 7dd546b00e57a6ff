import { proxy } from "valtio/vanilla";

import { log } from "@/platform/log";
import { vigil } from "@/platform/vigil";
import { positionSource } from "@/position/sources/store";
import { boatData, onFix } from "@/position/store";
import { startLine } from "@/startline/line";
import { isStarting, onTimerSecond, secondsToGun } from "@/startline/timer/store";

/** The longest sequence. A gun at a time of day can be 12 hours off, which would drain a battery. */
const FROM_S = 3600;

/** `barred` while a start needs the phone's GPS, and locking the screen would stop it. */
export const lockedGps = proxy({ barred: false });

async function checkPermission(): Promise<void> {
  lockedGps.barred = (await vigil.lacksPermission()) && needsGps();
}

/** Only on a tap, since Android leaves the app to ask, which must not happen in a countdown. */
export function allowLockedGps(): void {
  vigil.askPermission().then(checkPermission).catch(log.warn);
}

function needsGps(): boolean {
  if (positionSource.gpsState === "off" || startLine.practice || boatData.simulated) return false;
  const second = secondsToGun();
  return second !== null && second <= FROM_S && isStarting({ second });
}

/** Keeps the phone's own GPS running through a start, with the screen locked too. */
export function locateDuringStarts(): void {
  let locating = false;
  const follow = () => {
    // The permission can also be given in the system's settings.
    if (lockedGps.barred || locating !== needsGps()) checkPermission().catch(log.warn);
    if (locating === needsGps()) return;
    locating = !locating;
    vigil.keepLocating(locating).catch(log.warn);
  };
  onTimerSecond(follow);
  // With the screen locked, fixes still arrive when timers do not.
  onFix(follow);
}
