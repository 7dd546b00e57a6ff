import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

import type { ByteSource } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";

const READ_BYTES = 1 << 20;
/** What Hermes hashes within a slice. */
const STEP_BYTES = 1 << 13;

/** SHA-256 in hexadecimal. */
export function* checksumOf(source: ByteSource): Job<string> {
  const hash = sha256.create();
  for (let offset = 0; offset < source.size; offset += READ_BYTES) {
    const bytes = yield* awaited(source.read(offset, READ_BYTES));
    for (let at = 0; at < bytes.length; at += STEP_BYTES) {
      hash.update(bytes.subarray(at, at + STEP_BYTES));
      yield;
    }
  }
  return bytesToHex(hash.digest());
}
