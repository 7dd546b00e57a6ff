import { Vibration } from "react-native";

import { ALARM_SOUND, TEST_SOUND_MS } from "@/platform/alarmSound";
import type { Siren } from "@/platform/boatTypes";
import { log } from "@/platform/log";
import { noticeQueue } from "@/platform/noticeQueue";
import { alarmNotifier, askToNotify } from "@/platform/phoneNotifier";
import { loopingSound } from "@/platform/phoneSound";

const SUSTAIN_EVERY_MS = 1000;
const SHAKE_MS = 700;

const sound = loopingSound(ALARM_SOUND);
// The sound plays at the media volume and can be refused, so notifications ring beside it.
const notices = noticeQueue("ringing", { count: 12, everyMs: 10_000 }, alarmNotifier);
let ringing: { timeMs: number; title: string; timer: ReturnType<typeof setInterval> } | null = null;

/** The motor, since the haptic engine of iOS answers only an app in the foreground. */
const shake = async () => Vibration.vibrate(SHAKE_MS);

export const sirenIsRinging = () => ringing !== null;

/**
 * Restarts an interrupted sound and keeps the notifications coming. Timers stop in the
 * background, so each background location calls it too. No part's failure stops another.
 */
export async function sustainSiren(): Promise<void> {
  const parts = ringing ? [sound.play(ringing.title), shake(), notices.topUp()] : [notices.topUp()];
  await Promise.all(parts.map((part) => part.catch(log.warn)));
}

export const phoneSiren: Siren = {
  async ring(title, message) {
    const timer = ringing?.timer ?? setInterval(sustainSiren, SUSTAIN_EVERY_MS);
    ringing = { timeMs: ringing?.timeMs ?? Date.now(), title, timer };
    shake().catch(log.warn);
    await Promise.all([notices.set({ timeMs: ringing.timeMs, title, message }), sound.play(title)]);
  },
  async hush() {
    clearInterval(ringing?.timer);
    ringing = null;
    const cleared = notices.clear();
    sound.stop();
    await cleared;
  },
  async test() {
    if (ringing) return;
    await askToNotify();
    try {
      shake().catch(log.warn);
      await sound.play("Test sound");
      await new Promise((resolve) => setTimeout(resolve, TEST_SOUND_MS));
      if (!sound.isPlaying()) throw new Error("The phone would not play the sound.");
    } finally {
      if (!ringing) sound.stop();
    }
    // The notifications have a volume of their own, so the sailor should hear one too.
    const message = "If Fairlead is closed, the alarm is this loud.";
    await alarmNotifier.post("test", { timeMs: Date.now(), title: "Test sound", message });
  },
};
