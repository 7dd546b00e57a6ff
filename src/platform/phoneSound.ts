import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

export interface PhoneSound {
  /** Starts it, or starts it again after a call took the speaker. */
  play(title: string): Promise<void>;
  stop(): void;
  isPlaying(): boolean;
}

const BEAT_MS = 100;

/**
 * Lets players sound in silent mode and with the screen off. Only sound that mixes is sure to:
 * iOS starts no other from the background and leaves a ducking one stopped after a call, and
 * Android refuses the audio focus during a call and to an app with no foreground service.
 */
export const allowSound = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "mixWithOthers",
  });

/**
 * A sound that loops at the media volume. `onBeat` hears the player's reports, which go on in the
 * background.
 */
export function loopingSound(source: number, onBeat?: () => void): PhoneSound {
  const android = Platform.OS === "android";
  let player: AudioPlayer | undefined;
  let wanted = false;

  function newPlayer(): AudioPlayer {
    const own = createAudioPlayer(source, onBeat && { updateInterval: BEAT_MS });
    let wasPlaying = false;
    own.loop = true;
    own.addListener("playbackStatusUpdate", ({ playing }) => {
      if (own !== player) return;
      // Headphones coming off, or the lock screen's button, pause it, and then no report follows.
      if (wasPlaying && !playing) own.play();
      wasPlaying = playing;
      onBeat?.();
    });
    return own;
  }

  return {
    async play(title) {
      wanted = true;
      if (player?.playing) return;
      await allowSound();
      if (!wanted) return;
      const fresh = !player;
      player ??= newPlayer();
      player.play();
      // Without lock-screen controls, Android ends background sound after three minutes.
      if (android && fresh) player.setActiveForLockScreen(true, { title, artist: "Fairlead" });
    },
    stop() {
      const old = player;
      wanted = false;
      player = undefined;
      old?.pause();
      if (android) old?.clearLockScreenControls();
      old?.remove();
      old?.release();
    },
    isPlaying: () => player?.playing ?? false,
  };
}
