// Writes the start timer's sounds and the AIS cue: npx tsx scripts/startSounds.ts
import { RATE_HZ, writeSound } from "./wav";

const FADE_S = 0.005;

function tone(pitchHz: number, lengthS: number): Buffer {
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
  return samples;
}

writeSound("start_pip", tone(1760, 0.12));
writeSound("start_signal", tone(880, 0.7));
// The gun is the lowest and longest, like a horn.
writeSound("start_gun", tone(587, 1.6));
writeSound("start_silence", tone(0, 2));
writeSound("traffic", Buffer.concat([1320, 990, 0, 1320, 990].map((hz) => tone(hz, 0.16))));
