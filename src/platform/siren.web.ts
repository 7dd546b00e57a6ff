import { TEST_SOUND_MS } from "@/platform/alarmSound";
import type { Siren } from "@/platform/boatTypes";
import { alarmAudio } from "@/platform/browserSound";
import { buzz } from "@/platform/haptics";

const SUSTAIN_EVERY_MS = 1000;

let ringing: ReturnType<typeof setInterval> | undefined;

async function sound(): Promise<void> {
  void buzz();
  try {
    await alarmAudio().play();
  } catch (error) {
    // Hushing also rejects a start that is under way.
    if (!ringing) return;
    const blocked = (error as Error).name === "NotAllowedError";
    throw blocked ? new Error("The browser plays no sound until you tap this page") : error;
  }
}

export const siren: Siren = {
  ring() {
    // Tries again after a refusal, which `ring` itself reports, or a media key's pause.
    ringing ??= setInterval(() => sound().catch(() => {}), SUSTAIN_EVERY_MS);
    return sound();
  },
  async hush() {
    if (!ringing) return;
    clearInterval(ringing);
    ringing = undefined;
    alarmAudio().pause();
  },
  async test() {
    const audio = alarmAudio();
    await audio.play();
    await new Promise((resolve) => setTimeout(resolve, TEST_SOUND_MS));
    if (!ringing) audio.pause();
  },
};
