import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ALARM_VIBRATION_MS } from "@/platform/alarmSound";
import { LEAST_NOTICE_MS, type Notifier } from "@/platform/noticeQueue";

/** The name under which app.config.ts puts the sound into the native projects. */
const SOUND_FILE = "alarm.wav";
const CHANNEL_ID = "alarm";

// Without a handler, a notification is dropped while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Makes Android's channel, and answers with it as the user has set it since. Null on iOS. */
export async function alarmChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Alarms",
    importance: Notifications.AndroidImportance.MAX,
    sound: SOUND_FILE,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

let channelMade = false;

export async function askToNotify(): Promise<void> {
  // Android shows its prompt only to an app that has a channel.
  await alarmChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Notifications as loud and as punctual as each system allows. */
export const alarmNotifier: Notifier = {
  async post(identifier, { timeMs, title, message }) {
    if (!channelMade) await alarmChannel();
    channelMade = true;
    const now = timeMs < Date.now() + LEAST_NOTICE_MS;
    if (now) await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body: message,
        sound: SOUND_FILE,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: "timeSensitive",
      },
      trigger: now
        ? { channelId: CHANNEL_ID }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: timeMs,
            channelId: CHANNEL_ID,
            delivery: "alarmClock",
          },
    });
  },
  async withdraw(identifier) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },
};
