import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

import type { ByteSource } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import type { ChecksumOf } from "@/platform/types";

const READ_BYTES = 1 << 20;
const STEP_BYTES = 1 << 16;

/** Node and browsers share this version. */
export const checksumOf: ChecksumOf = (source, _, signal) => runJob(hashed(source), { signal });

function* hashed(source: ByteSource): Job<string> {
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
