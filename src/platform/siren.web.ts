import { TEST_SOUND_MS } from "@/platform/alarmSound";
import type { Siren } from "@/platform/boatTypes";
import { alarmAudio } from "@/platform/browserSound";
import { buzz } from "@/platform/haptics";

const SUSTAIN_EVERY_MS = 1000;

let ringing: ReturnType<typeof setInterval> | undefined;

/** A refusal shows as a hindrance, and the next try follows the sailor's first touch. */
function sustain(): void {
  void buzz();
  alarmAudio()
    .play()
    .catch(() => {});
}

export const siren: Siren = {
  async ring() {
    if (ringing) return;
    ringing = setInterval(sustain, SUSTAIN_EVERY_MS);
    sustain();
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
