import * as Battery from "expo-battery";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { Hindrance } from "@/platform/boatTypes";
import { batteryHindrances, type PhoneFaults, phoneHindrances } from "@/platform/hindrances";
import { log } from "@/platform/log";
import { alarmChannel, askToNotify } from "@/platform/phoneNotifier";

/** Android's interruption filters. */
const [PRIORITY_ONLY, TOTAL_SILENCE] = [2, 3];

const ANDROID_SETTINGS: Partial<Record<keyof PhoneFaults, string>> = {
  locationOff: "android.settings.LOCATION_SOURCE_SETTINGS",
  doNotDisturb: "android.settings.ZEN_MODE_PRIORITY_SETTINGS",
  powerSaving: "android.settings.BATTERY_SAVER_SETTINGS",
};

/** Android grants the background only after the foreground. */
export async function askToLocate(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
}

/** Asks if the system has not yet, since its settings list a permission only after that. */
async function putRight(fault: keyof PhoneFaults): Promise<unknown> {
  if (fault === "exactAlarmsRefused") return Notifications.requestExactAlarmPermissionsAsync();
  if (fault === "notificationsRefused") {
    if ((await Notifications.getPermissionsAsync()).canAskAgain) return askToNotify();
  }
  if (fault === "locationRefused") {
    if ((await Location.getForegroundPermissionsAsync()).canAskAgain) return askToLocate();
  }
  const action = Platform.OS === "android" && ANDROID_SETTINGS[fault];
  return action ? Linking.sendIntent(action) : Linking.openSettings();
}

/** What would keep this phone's alarm quiet. It asks the sailor nothing. */
export async function readHindrances(): Promise<Hindrance[]> {
  const [enabled, foreground, background, notifications, exact, channel, power, optimised] =
    await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Notifications.getPermissionsAsync(),
      Notifications.getExactAlarmPermissionsAsync(),
      alarmChannel(),
      Battery.getPowerStateAsync(),
      Battery.isBatteryOptimizationEnabledAsync(),
    ]);
  const filter = notifications.android?.interruptionFilter;
  const faults: PhoneFaults = {
    locationOff: !enabled,
    locationRefused: !foreground.granted,
    backgroundRefused: !background.granted,
    locationCoarse:
      foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse",
    notificationsRefused: !notifications.granted,
    notificationsMuted: channel
      ? !channel.sound || channel.importance < Notifications.AndroidImportance.DEFAULT
      : notifications.ios?.allowsSound === false,
    exactAlarmsRefused: !exact.granted,
    doNotDisturb: filter === TOTAL_SILENCE || (filter === PRIORITY_ONLY && !channel?.bypassDnd),
    powerSaving: power.lowPowerMode,
    batteryOptimised: optimised,
  };
  // Android is "not charging" while it holds a plugged-in battery back for the night.
  const { CHARGING, FULL, NOT_CHARGING } = Battery.BatteryState;
  const pluggedIn = [CHARGING, FULL, NOT_CHARGING].includes(power.batteryState);
  return [
    ...phoneHindrances(faults, (fault) => () => void putRight(fault).catch(log.warn)),
    ...batteryHindrances({ level: power.batteryLevel, pluggedIn }),
  ];
}
