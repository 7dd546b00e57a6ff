import { writeFileSync } from "node:fs";
import path from "node:path";

export const RATE_HZ = 22_050;

export function writeSound(name: string, samples: Buffer): void {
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
  writeFileSync(path.join(__dirname, `../assets/${name}.wav`), Buffer.concat([header, samples]));
}
