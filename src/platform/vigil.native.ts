import { getBackgroundPermissionsAsync } from "expo-location";
import { AppState, Linking, Platform } from "react-native";

import type { Vigil } from "@/platform/boatTypes";
import { keepAwake } from "@/platform/keepAwake";
import { runLocationTask, stopLocationTask } from "@/platform/locationTask";
import { log } from "@/platform/log";
import { noticeQueue } from "@/platform/noticeQueue";
import { alarmNotifier, askToNotify } from "@/platform/phoneNotifier";
import { askToLocate, readHindrances } from "@/platform/phoneReadiness";

// With the siren's, these stay under the 64 that iOS holds and the 50 that Android shows.
const deadline = noticeQueue("deadline", { count: 24, everyMs: 20_000 }, alarmNotifier);
let watching = false;
let locating = false;
let working = Promise.resolve(false);

async function runsUnattended(): Promise<boolean> {
  try {
    return (await runLocationTask()) && (await getBackgroundPermissionsAsync()).granted;
  } catch (error) {
    log.warn(error);
    return false;
  }
}

/** Brings the task and the screen into line with what is wanted. True if the screen may go off. */
async function follow(): Promise<boolean> {
  const unattended = watching && (await runsUnattended());
  // This fails on Android while the app has no screen, where it is not needed.
  await keepAwake("vigil", watching && !unattended).catch(() => {});
  if (!watching) await (locating ? runLocationTask().catch(log.warn) : stopLocationTask());
  return unattended;
}

/** One change at a time, so that a slow start cannot land after the end. */
const update = () => (working = working.then(follow, follow));

/** Android asks for the background on a page of its settings, which the sailor must leave. */
function backInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== "background") return resolve();
    const listening = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      listening.remove();
      resolve();
    });
  });
}

// A relaunch in the background could not start the service, and permissions may have changed.
AppState.addEventListener("change", (state) => {
  if (state === "active" && (watching || locating)) update().catch(log.warn);
});

export const vigil: Vigil = {
  async begin() {
    watching = true;
    await askToNotify().catch(log.warn);
    await askToLocate().catch(log.warn);
    await backInForeground();
    return update();
  },
  resume() {
    watching = true;
    return update();
  },
  async end() {
    watching = false;
    await Promise.all([deadline.clear(), update()]);
  },
  async keepLocating(on) {
    locating = on;
    await update();
  },
  // iOS carries on with what was begun in the foreground.
  lacksPermission: async () =>
    Platform.OS === "android" && !(await getBackgroundPermissionsAsync()).granted,
  async askPermission() {
    const { canAskAgain } = await getBackgroundPermissionsAsync();
    await (canAskAgain ? askToLocate() : Linking.openSettings());
    await backInForeground();
    await update();
  },
  raiseAt: (timeMs, title, message) => deadline.set({ timeMs, title, message }),
  hindrances: readHindrances,
};
