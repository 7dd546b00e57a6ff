import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function buzz(): Promise<void> {
  return notificationAsync(NotificationFeedbackType.Error);
}

export function tick(): Promise<void> {
  return notificationAsync(NotificationFeedbackType.Success);
}
