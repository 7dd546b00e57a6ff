import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import type { DeviceLocation } from "@/platform/boatTypes";
import { deviceLocationOf } from "@/platform/locationFields";
import { log } from "@/platform/log";

// This is the task of iOS. Expo's newer interface, which Android uses, pauses there at rest.
const TASK = "anchor-watch";

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // The default filter would starve a still boat of fixes.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.OtherNavigation,
  showsBackgroundLocationIndicator: true,
};

/** Call it as the bundle loads. A receiver's error arrives as a batch without locations. */
export function defineLocationTask(run: (batch: DeviceLocation[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data, error }) => {
    if (error) log.warn(error.message);
    return run((data?.locations ?? []).map(deviceLocationOf));
  });
}

/** Answers whether the task runs. It can be started only from the foreground. */
export async function runLocationTask(): Promise<boolean> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return false;
  if (AppState.currentState !== "background") {
    await Location.startLocationUpdatesAsync(TASK, OPTIONS).catch(log.warn);
  }
  return Location.hasStartedLocationUpdatesAsync(TASK);
}

export async function stopLocationTask(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
