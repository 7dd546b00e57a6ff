import type { StartCue } from "@/platform/startCueTypes";

export const START_SOUNDS: Record<StartCue, number> = {
  pip: require("../../assets/start_pip.wav"),
  signal: require("../../assets/start_signal.wav"),
  gun: require("../../assets/start_gun.wav"),
  traffic: require("../../assets/traffic.wav"),
};

export const SILENCE: number = require("../../assets/start_silence.wav");
