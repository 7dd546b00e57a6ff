// Writes the alarm's sound: npx tsx scripts/alarmSound.ts
import { writeFileSync } from "node:fs";
import path from "node:path";

const RATE_HZ = 22_050;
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

// Mono 16-bit PCM, which both phone systems accept as a notification's sound.
const header = Buffer.from("RIFF....WAVEfmt ....................data....");
header.writeUInt32LE(36 + samples.length, 4);
header.writeUInt32LE(16, 16);
header.writeUInt16LE(1, 20);
header.writeUInt16LE(1, 22);
header.writeUInt32LE(RATE_HZ, 24);
header.writeUInt32LE(RATE_HZ * 2, 28);
header.writeUInt16LE(2, 32);
header.writeUInt16LE(16, 34);
header.writeUInt32LE(samples.length, 40);
writeFileSync(path.join(__dirname, "../assets/alarm.wav"), Buffer.concat([header, samples]));
