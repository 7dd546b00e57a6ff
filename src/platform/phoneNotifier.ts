import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ALARM_VIBRATION_MS } from "@/platform/alarmSound";
import { LEAST_NOTICE_MS, type Notifier } from "@/platform/noticeQueue";

/** `sound` is the name under which app.config.ts puts the file into the native projects. */
const ALARM = { id: "alarm", name: "Alarms", sound: "alarm.wav", vibration: ALARM_VIBRATION_MS };
const START = {
  id: "start",
  name: "Start signals",
  sound: "start_signal.wav",
  vibration: [0, 500],
};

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
export async function alarmChannel(
  tone = ALARM,
): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null;
  return Notifications.setNotificationChannelAsync(tone.id, {
    name: tone.name,
    importance: Notifications.AndroidImportance.MAX,
    sound: tone.sound,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: tone.vibration,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

const channelsMade = new Set<string>();

export async function askToNotify(): Promise<void> {
  // Android shows its prompt only to an app that has a channel.
  await alarmChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

/** Notifications as loud and as punctual as each system allows. */
const notifierOf = (tone: typeof ALARM): Notifier => ({
  async post(identifier, { timeMs, title, message }) {
    if (!channelsMade.has(tone.id)) await alarmChannel(tone);
    channelsMade.add(tone.id);
    const now = timeMs < Date.now() + LEAST_NOTICE_MS;
    if (now) await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body: message,
        sound: tone.sound,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: "timeSensitive",
      },
      trigger: now
        ? { channelId: tone.id }
        : {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: timeMs,
            channelId: tone.id,
            delivery: "alarmClock",
          },
    });
  },
  async withdraw(identifier) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },
});

export const alarmNotifier = notifierOf(ALARM);
export const startNotifier = notifierOf(START);
