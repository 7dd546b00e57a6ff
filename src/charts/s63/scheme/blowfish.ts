// Blowfish in ECB mode. It is written here because the library for it is too slow on Hermes.
import { hexToBytes } from "@noble/hashes/utils";

import { viewOf } from "@/bytes/source";
import PI from "@/charts/s63/scheme/pi.json";

export const BLOCK_BYTES = 8;
const ROUND_KEYS = 18;
const WORDS = ROUND_KEYS + 4 * 256;

export interface Blowfish {
  /** Pads, then encrypts. */
  encrypt(plain: Uint8Array): Uint8Array;
  /** Decrypts whole blocks. The padding stays, so a file can be taken piece by piece. */
  decrypt(blocks: Uint8Array): Uint8Array;
}

let piBytes: Uint8Array | undefined;

export function blowfish(key: Uint8Array): Blowfish {
  const pi = viewOf((piBytes ??= hexToBytes(PI)));
  const state = new Int32Array(WORDS);
  for (let i = 0; i < WORDS; i++) state[i] = pi.getInt32(i * 4);
  for (let i = 0; i < ROUND_KEYS * 4; i++)
    state[i >> 2] ^= key[i % key.length] << (24 - 8 * (i & 3));

  const keys = state.subarray(0, ROUND_KEYS);
  const boxes = [0, 1, 2, 3].map((box) => state.subarray(ROUND_KEYS + box * 256));
  const chained = new DataView(new ArrayBuffer(BLOCK_BYTES));
  for (let i = 0; i < WORDS; i += 2) {
    runRounds(chained, keys, boxes);
    state[i] = chained.getInt32(0);
    state[i + 1] = chained.getInt32(4);
  }
  const backwards = keys.slice().reverse();

  return {
    encrypt(plain) {
      const padding = BLOCK_BYTES - (plain.length % BLOCK_BYTES);
      const bytes = new Uint8Array(plain.length + padding).fill(padding);
      bytes.set(plain);
      runRounds(viewOf(bytes), keys, boxes);
      return bytes;
    },
    decrypt(blocks) {
      const bytes = new Uint8Array(blocks);
      runRounds(viewOf(bytes), backwards, boxes);
      return bytes;
    },
  };
}

/** Works in place. Decrypting is encrypting with the round keys reversed. */
function runRounds(data: DataView, keys: Int32Array, boxes: Int32Array[]): void {
  const a = boxes[0];
  const b = boxes[1];
  const c = boxes[2];
  const d = boxes[3];
  for (let at = 0, end = data.byteLength; at < end; at += BLOCK_BYTES) {
    let l = data.getInt32(at) ^ keys[0];
    let r = data.getInt32(at + 4);
    for (let i = 1; i < 17; i += 2) {
      r ^= (((a[l >>> 24] + b[(l >>> 16) & 255]) ^ c[(l >>> 8) & 255]) + d[l & 255]) ^ keys[i];
      l ^= (((a[r >>> 24] + b[(r >>> 16) & 255]) ^ c[(r >>> 8) & 255]) + d[r & 255]) ^ keys[i + 1];
    }
    data.setInt32(at, r ^ keys[17]);
    data.setInt32(at + 4, l);
  }
}

/** Padding is optional when the data fills its blocks, so only the well-formed kind is removed. */
export function unpadded(bytes: Uint8Array): Uint8Array {
  const count = bytes[bytes.length - 1];
  const isPadded =
    count >= 1 && count <= BLOCK_BYTES && bytes.subarray(-count).every((byte) => byte === count);
  return isPadded ? bytes.subarray(0, -count) : bytes;
}
