import type { KeepAwake } from "@/platform/keepAwake";
import { log } from "@/platform/log";

const reasons = new Set<string>();
let lock: WakeLockSentinel | undefined;
let working = Promise.resolve();

async function follow(): Promise<void> {
  if (reasons.size === 0) await lock?.release();
  else if (!document.hidden && (!lock || lock.released)) {
    lock = await navigator.wakeLock.request("screen");
  }
}

const update = () => (working = working.then(follow, follow));

// The browser takes the lock back whenever the page is hidden.
document.addEventListener("visibilitychange", () => void update().catch(log.warn));

export const keepAwake: KeepAwake = (reason, on) => {
  if (on) reasons.add(reason);
  else reasons.delete(reason);
  return update();
};
