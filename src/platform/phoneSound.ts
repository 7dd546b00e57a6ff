import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

export interface PhoneSound {
  /** Starts it, or starts it again after a call or another app took the speaker. */
  play(title: string): Promise<void>;
  stop(): void;
  isPlaying(): boolean;
}

const BEAT_MS = 100;

/**
 * A sound that loops in silent mode and with the screen off, at the media volume. `onBeat` hears
 * the player's reports, which go on in the background.
 */
export function loopingSound(source: number, onBeat?: () => void): PhoneSound {
  const android = Platform.OS === "android";
  let player: AudioPlayer | undefined;
  let wanted = false;
  return {
    async play(title) {
      wanted = true;
      if (player?.playing) return;
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // iOS lets a background app start only sound that mixes. Android's controls need focus.
        interruptionMode: android ? "doNotMix" : "duckOthers",
      });
      if (!wanted) return;
      const fresh = !player;
      player ??= createAudioPlayer(source, onBeat && { updateInterval: BEAT_MS });
      if (fresh && onBeat) player.addListener("playbackStatusUpdate", onBeat);
      player.loop = true;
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
