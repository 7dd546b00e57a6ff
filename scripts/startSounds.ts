// Writes the start timer's sounds: npx tsx scripts/startSounds.ts
import { RATE_HZ, writeSound } from "./wav";

const FADE_S = 0.005;
/** Pitch in hertz and length in seconds. The gun is the lowest and longest, like a horn. */
const TONES = { pip: [1760, 0.12], signal: [880, 0.7], gun: [587, 1.6], silence: [0, 2] } as const;

for (const [name, [pitchHz, lengthS]] of Object.entries(TONES)) {
  const count = Math.round(RATE_HZ * lengthS);
  const samples = Buffer.alloc(count * 2);
  for (let i = 0; i < count; i++) {
    const timeS = i / RATE_HZ;
    const phase = 2 * Math.PI * pitchHz * timeS;
    const level = Math.min(1, timeS / FADE_S, (lengthS - timeS) / FADE_S);
    samples.writeInt16LE(
      Math.round(32_767 * level * (Math.sin(phase) + Math.sin(3 * phase) / 3)),
      i * 2,
    );
  }
  writeSound(`start_${name}`, samples);
}
