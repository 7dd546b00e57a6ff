// Expo's older interface runs a scheduled job for every fix, and Android 16 rations jobs even
// beside a foreground service. This one hands a fix straight to the running app.
import {
  Location,
  LocationProfile,
  LocationUpdatesHandle,
  type Position,
} from "expo-location/next";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import type * as Twin from "@/platform/locationTask";
import { deviceLocationOf } from "@/platform/locationFields";
import { log } from "@/platform/log";
import { MINUTE_MS } from "@/units/measures";

const TASK = "anchor-watch";
const SERVICE = {
  // A start runs it too, so it must not promise an anchor watch.
  notificationTitle: "Following the boat's position",
  notificationBody: "For the anchor watch or the start timer.",
  stopOnTaskRemoved: false,
};
/** Expo keeps timers going for 10 minutes from when a run opens with no other open. */
const RENEW_EVERY_MS = 4 * MINUTE_MS;

let stopped = false;
let renewedMs = Date.now();
let closeRun = () => {};

/** One fix a second with no least distance. The profile for boats waits for 10 m of movement. */
const updates = () =>
  new LocationUpdatesHandle(TASK).withProfile(LocationProfile.AUTOMOTIVE_NAVIGATION);

function locationOf({ coordinates, timestamp, speed, heading, horizontalAccuracy }: Position) {
  // The task leaves out what is unknown.
  const coords = {
    ...coordinates,
    speed: speed ?? null,
    heading: heading ?? null,
    accuracy: horizontalAccuracy ?? null,
  };
  return deviceLocationOf({ timestamp, coords });
}

/**
 * With no run open, timers stop, and an app without a screen is closed after two seconds. So each
 * run stays open until the next, and the siren can still start and go on when fixes stop.
 */
function holdRun(mayRenew: boolean): Promise<void> | undefined {
  closeRun();
  if (stopped) return;
  if (mayRenew && Math.abs(Date.now() - renewedMs) >= RENEW_EVERY_MS) {
    renewedMs = Date.now();
    return;
  }
  return new Promise((resolve) => (closeRun = resolve));
}

export const defineLocationTask: typeof Twin.defineLocationTask = (run) =>
  defineTask<Position>(TASK, async ({ data, error }) => {
    if (error) log.warn(error.message);
    await Promise.all([holdRun(!error), run(error ? [] : [locationOf(data)])]);
  });

/** Without the service Android gives a few fixes an hour, and it starts only in the foreground. */
export const runLocationTask: typeof Twin.runLocationTask = async () => {
  stopped = false;
  if (!(await Location.getBackgroundPermissions()).granted) return false;
  if (AppState.currentState !== "background") {
    await updates().start();
    await Location.ensureBackgroundSessionStarted(SERVICE);
  }
  return (await updates().hasStarted()) && Location.getBackgroundSessionStatus().unthrottled;
};

export const stopLocationTask: typeof Twin.stopLocationTask = async () => {
  stopped = true;
  await Promise.all([updates().stop(), Location.stopBackgroundSession()]).finally(closeRun);
};
