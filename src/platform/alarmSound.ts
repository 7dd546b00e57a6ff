/** The sound as Metro bundled it, for the phone and the browser. */
export const ALARM_SOUND: number = require("../../assets/alarm.wav");

export const TEST_SOUND_MS = 3000;

/** Rests and buzzes in turn, starting with a rest. */
export const ALARM_VIBRATION_MS = [0, 800, 200, 800, 200, 800, 200, 800];
