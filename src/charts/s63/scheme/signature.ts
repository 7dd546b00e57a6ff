import { digestOf, type DsaKey, dsaVerifies } from "@/charts/s63/scheme/dsa";
import { keyOf, readItems } from "@/charts/s63/scheme/keys";
import { SseError } from "@/charts/s63/scheme/sse";
import { type Job, stage } from "@/jobs/job";

const SLASH = 0x2f;

/** US5BOSCD.001 is signed by USMBOSCD.001. */
export const signatureName = (file: string) =>
  file.slice(0, 2) + "IJKLMN".charAt(Number(file[2]) - 1) + file.slice(3);

/** Every file of a set carries the same certificate, so the last good one is remembered. */
let certified = "";

/**
 * Checks the supplier's certificate against the administrator's key, then the encrypted file
 * against the supplier's key. Throws SSE 06, 07, 09 or 24, with `name` as the subject.
 */
export function* verifySignature(
  file: Uint8Array,
  signature: Uint8Array,
  administrator: DsaKey,
  name?: string,
): Job<void> {
  const { names, numbers } = readItems(signature);
  if (names === "RS" || names === "RSRS" || names === "RSPQGY") throw new SseError(7, name);
  if (names !== "RSRSPQGY") throw new SseError(24, name);

  // The administrator signed the exact bytes from the fifth header on.
  let keyAt = -2;
  for (let header = 0; header < 5; header++) keyAt = signature.indexOf(SLASH, keyAt + 2);
  const keyDigest = yield* stage(0, 0, digestOf(signature.subarray(keyAt)));
  const { p, q, g, y } = administrator;
  const claim = [p, q, g, y, keyDigest, numbers[2], numbers[3]].join();
  if (claim !== certified) {
    if (!(yield* dsaVerifies(administrator, keyDigest, numbers.slice(2, 4))))
      throw new SseError(6, name);
    certified = claim;
  }

  const digest = yield* digestOf(file);
  if (!(yield* dsaVerifies(keyOf(numbers.slice(4)), digest, numbers.slice(0, 2))))
    throw new SseError(9, name);
}
