import type { AlarmCause } from "@/anchor/rules";

export const ALARM_WORDS: Record<AlarmCause, { title: string; message: string }> = {
  dragging: { title: "Anchor dragging", message: "The boat has left the anchor circle." },
  noFix: {
    title: "Anchor alarm: no position",
    message: "No good fix came for 60 seconds. Check where the boat is.",
  },
};

export const FAULT_WORDS = {
  sound: "The alarm could not sound",
  vigil: "The backup alarm could not be set",
  background: "The watch could not be kept running",
  reading: "The saved anchor watch could not be read, so arm it again",
  saving: "The watch could not be saved, and may not resume after a restart",
  track: "The swing track could not be read or saved",
};

export const APP_OPEN_ONLY = "Alarm works only with app open";
