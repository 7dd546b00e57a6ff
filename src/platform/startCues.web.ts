import { Asset } from "expo-asset";

import { buzz } from "@/platform/haptics";
import { wasHidden } from "@/platform/hiddenSince";
import type { StartCue, StartCues } from "@/platform/startCueTypes";
import { START_SOUNDS } from "@/platform/startSounds";

let players: Map<string, HTMLAudioElement> | undefined;

/** Safari lets a player sound unbidden only if a tap made it load, so all load together. */
function playerOf(cue: StartCue): HTMLAudioElement | undefined {
  if (!players) {
    const sounds = Object.entries(START_SOUNDS);
    players = new Map(
      sounds.map(([name, sound]) => [name, new Audio(Asset.fromModule(sound).uri)]),
    );
    for (const player of players.values()) player.load();
  }
  return players.get(cue);
}

export const startCues: StartCues = {
  wasHidden,
  async plan(signals) {
    if (signals.length === 0) return;
    playerOf("gun");
    if (navigator.userActivation?.hasBeenActive === false) throw new Error("tap this page once.");
  },
  async give(cue, aloud) {
    void buzz();
    if (aloud) await playerOf(cue)?.play();
  },
};
