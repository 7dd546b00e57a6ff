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
  // What cannot be restored must not take the watch with it.
  await loadSettings().catch(log.error);
  await restoreSource().catch(log.error);
  await restoreWatch();
}

/** Timers stop in the background, so locations are the clock. */
function applyTimers(): Promise<void> {
  checkSource();
  return checkWatch();
}

defineLocationTask(async (batch) => {
  await (restoring ??= restore());
  // In one turn, so that a later batch cannot slip in between two locations.
  const checks = batch.map((location) => {
    acceptDeviceLocation(location);
    return applyTimers();
  });
  // The system may suspend the app as soon as the task ends.
  await Promise.all(checks.length > 0 ? checks : [applyTimers()]);
  await sustainSiren();
});
