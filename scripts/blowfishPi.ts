// Writes Blowfish's starting state, the first 1,042 words of pi's fraction, by Machin's formula.
import { writeFileSync } from "node:fs";

const DIGITS = 1042 * 8;
const ONE = 1n << BigInt(DIGITS * 4 + 64);

function arctanOfInverse(x: bigint): bigint {
  let sum = 0n;
  for (let power = ONE / x, n = 1n; power !== 0n; power /= -x * x, n += 2n) sum += power / n;
  return sum;
}

const pi = 16n * arctanOfInverse(5n) - 4n * arctanOfInverse(239n);
const fraction = pi.toString(16).slice(1, 1 + DIGITS);
writeFileSync("src/charts/s63/scheme/pi.json", `${JSON.stringify(fraction)}\n`);
