import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { AppState, Vibration } from "react-native";

import { buzz } from "@/platform/haptics";
import { wasHidden } from "@/platform/hiddenSince";
import { log } from "@/platform/log";
import { LEAST_NOTICE_MS, noticeQueue, type SystemNotice } from "@/platform/noticeQueue";
import { askToNotify, startNotifier } from "@/platform/phoneNotifier";
import { sirenIsRinging } from "@/platform/phoneSiren";
import { allowSound, loopingSound } from "@/platform/phoneSound";
import type { StartCue, StartCues } from "@/platform/startCueTypes";
import { SILENCE, START_SOUNDS } from "@/platform/startSounds";

/** Of the 64 notifications that iOS holds, the anchor alarm may need 42. */
const MOST_NOTICES = 8;
/** Clear of the point at which a notice is shown at once. */
const TAKE_OVER_MS = LEAST_NOTICE_MS + 500;
const PULSE_MS = { pip: 80, signal: 500, gun: 900, traffic: [0, 200, 120, 200] };

let beat = () => {};
// Playing keeps a locked phone running the app, and its reports stand in for Android's timers.
const carrier = loopingSound(SILENCE, () => beat());
const queues = Array.from({ length: MOST_NOTICES }, (_, i) =>
  noticeQueue(`start${i}`, { count: 0, everyMs: 1 }, startNotifier),
);
const players: Partial<Record<StartCue, AudioPlayer>> = {};
const playerOf = (cue: StartCue) => (players[cue] ??= createAudioPlayer(START_SOUNDS[cue]));
let asking: Promise<void> | undefined;

/** A signal that the app is about to sound itself needs no notification. */
function notify(signals: SystemNotice[]): Promise<unknown> {
  const fromMs = Date.now() + TAKE_OVER_MS;
  // Counted from the gun, so that each signal keeps its queue.
  const fromGun = [...signals].reverse();
  return Promise.all(
    queues.map((queue, i) => {
      const signal = fromGun[i];
      return signal && signal.timeMs > fromMs ? queue.set(signal) : queue.clear();
    }),
  );
}

export const startCues: StartCues = {
  wasHidden,
  async plan(signals, onBeat) {
    beat = onBeat;
    const notified = notify(signals);
    if (signals.length === 0 || sirenIsRinging()) {
      carrier.stop();
      await notified;
      return;
    }
    asking ??= askToNotify().catch(log.warn);
    // Loaded ahead, so that none sounds late.
    for (const cue of Object.keys(START_SOUNDS)) playerOf(cue as StartCue);
    await Promise.all([notified, carrier.play("Start timer")]);
  },
  async give(cue, aloud) {
    if (sirenIsRinging()) return;
    // The haptic engine answers only an app in the foreground.
    if (AppState.currentState === "active" && cue === "pip") buzz().catch(log.warn);
    else Vibration.vibrate(PULSE_MS[cue]);
    if (!aloud) return;
    // The traffic warning can be the app's first sound.
    await Promise.all([allowSound(), playerOf(cue).seekTo(0)]);
    playerOf(cue).play();
  },
};
