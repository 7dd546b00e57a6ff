import type { Hindrance, Vigil } from "@/platform/boatTypes";
import { alarmAudio, soundIsBlocked } from "@/platform/browserSound";
import { batteryHindrances } from "@/platform/hindrances";
import { keepAwake } from "@/platform/keepAwake";

/** Only Chromium's family has it. */
interface BatteryNavigator {
  getBattery?(): Promise<{ level: number; charging: boolean }>;
}

let lockRefused = false;

async function begin(): Promise<boolean> {
  // Loaded now, since the launcher may have stopped by the time that it is needed.
  alarmAudio();
  lockRefused = await keepAwake("vigil", true).then(
    () => false,
    () => true,
  );
  return false;
}

export const vigil: Vigil = {
  begin,
  resume: begin,
  end() {
    lockRefused = false;
    return keepAwake("vigil", false);
  },
  // A hidden page gets no fixes.
  keepLocating: async () => {},
  lacksPermission: async () => false,
  askPermission: async () => {},
  // Nothing of a page outlives it.
  raiseAt: async () => {},
  async hindrances() {
    const found: Hindrance[] = [];
    if (soundIsBlocked()) {
      const message = "The browser plays no sound until you tap this page.";
      found.push({ message, fix: () => alarmAudio().load() });
    }
    if (lockRefused || !navigator.wakeLock) {
      found.push({ message: "This browser cannot keep the screen on. Turn off automatic sleep." });
    }
    const battery = await (navigator as BatteryNavigator).getBattery?.();
    if (!battery) return found;
    return [...found, ...batteryHindrances({ level: battery.level, pluggedIn: battery.charging })];
  },
};
