// DSA with SHA-1. Crypto libraries refuse S-63's 512-bit keys.
import { sha1 } from "@noble/hashes/legacy";
import { bytesToHex } from "@noble/hashes/utils";

import type { Job } from "@/jobs/job";

const PIECE_BYTES = 8 * 1024;

/** Upper-case hex without leading zeros, so that a key can be stored and compared as text. */
export interface DsaKey {
  p: string;
  q: string;
  g: string;
  y: string;
}

export const numberOf = (hex: string) => BigInt(`0x0${hex}`);

export function* digestOf(bytes: Uint8Array): Job<string> {
  const hash = sha1.create();
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    hash.update(bytes.subarray(at, at + PIECE_BYTES));
    yield at / bytes.length;
  }
  return bytesToHex(hash.digest());
}

/** Euclid's method. Gives 0 where there is no inverse. */
export function inverse(value: bigint, modulus: bigint): bigint {
  let [a, b, x, nextX] = [modulus, value, 0n, 1n];
  while (b !== 0n) {
    const times = a / b;
    [a, b, x, nextX] = [b, a - times * b, nextX, x - times * nextX];
  }
  return a === 1n ? (x + modulus) % modulus : 0n;
}

export function* dsaVerifies(key: DsaKey, digest: string, pair: string[]): Job<boolean> {
  const [p, q, g, y, r, s] = [key.p, key.q, key.g, key.y, ...pair].map(numberOf);
  if (r <= 0n || r >= q || s <= 0n || s >= q || g <= 1n || g >= p || y <= 1n || y >= p)
    return false;
  const w = inverse(s, q);
  if (w === 0n) return false;
  const [u, v] = [numberOf(digest), r].map((n) =>
    ((n * w) % q).toString(2).padStart(key.q.length * 4, "0"),
  );
  // Both powers share one run of squarings.
  const factors = [1n, g, y, (g * y) % p];
  let power = 1n;
  for (let bit = 0; bit < u.length; bit++) {
    power = (power * power * factors[Number(u[bit]) + 2 * Number(v[bit])]) % p;
    if (bit % 8 === 7) yield;
  }
  return power % q === r;
}
