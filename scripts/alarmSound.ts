// Writes the alarm's sound: npx tsx scripts/alarmSound.ts
import { RATE_HZ, writeSound } from "./wav";

/** Each second holds five pips and a rest, so the file loops without a seam. */
const PITCHES_HZ = [520, 1040, 520, 1040, 1560, 0];
const SECONDS = 5;
const FADE_S = 0.005;
const PIP_S = 0.14;

/** A square wave near 520 Hz wakes sleepers well, and its overtones suit a small speaker. */
function pip(pitchHz: number, timeS: number): number {
  let sum = 0;
  for (const n of [1, 3, 5]) sum += Math.sin(2 * Math.PI * n * pitchHz * timeS) / n;
  return sum * Math.max(0, Math.min(1, timeS / FADE_S, (PIP_S - timeS) / FADE_S));
}

const samples = Buffer.alloc(RATE_HZ * SECONDS * 2);
const beatLength = RATE_HZ / PITCHES_HZ.length;
for (let i = 0; i < RATE_HZ * SECONDS; i++) {
  const pitchHz = PITCHES_HZ[Math.floor(i / beatLength) % PITCHES_HZ.length] ?? 0;
  samples.writeInt16LE(Math.round(32_767 * pip(pitchHz, (i % beatLength) / RATE_HZ)), i * 2);
}

writeSound("alarm", samples);
