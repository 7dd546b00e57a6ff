// The system can relaunch the app with no screen, just to hand over locations. Nothing renders
// then, and Expo drops a task that it cannot find, so this loads before the router.
import { checkWatch, restoreWatch } from "@/anchor/store";
import { defineLocationTask } from "@/platform/locationTask";
import { log } from "@/platform/log";
import { sustainSiren } from "@/platform/phoneSiren";
import { acceptDeviceLocation, checkSource, restoreSource } from "@/position/sources/store";
import { loadSettings } from "@/settings/store";

let restoring: Promise<void> | undefined;

async function restore(): Promise<void> {
  await loadSettings();
  // A source that cannot be restored must not take the watch with it.
  await restoreSource().catch(log.error);
  await restoreWatch();
}

/** Timers stop in the background, so locations are the clock. */
function applyTimers(): void {
  checkSource();
  checkWatch();
}

defineLocationTask(async (batch) => {
  await (restoring ??= restore());
  for (const location of batch) {
    acceptDeviceLocation(location);
    applyTimers();
  }
  if (batch.length === 0) applyTimers();
  await sustainSiren();
});
