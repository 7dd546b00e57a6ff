import { InputError } from "@/bytes/errors";
import { memorySource, viewOf } from "@/bytes/source";
import { BLOCK_BYTES, blowfish, unpadded } from "@/charts/s63/scheme/blowfish";
import { SseError } from "@/charts/s63/scheme/sse";
import { listZip } from "@/files/archive/zipDirectory";
import { zipEntryStream } from "@/files/archive/zipEntry";
import { type Job, stage } from "@/jobs/job";

const MAX_BYTES = 64 * 1024 * 1024;
const PIECE_BYTES = 8 * 1024;
const ZIP_START = 0x504b0304;

class TooLarge extends InputError {
  constructor(name = "The chart file") {
    super(`${name} holds more than 64 MB, which is the most that Fairlead reads of one cell.`);
  }
}

/** The S-57 file inside a protected one, in memory only. Throws SSE 21 if no key opens it. */
export function* decryptCell(
  bytes: Uint8Array,
  keys: readonly Uint8Array[],
  name?: string,
): Job<Uint8Array> {
  if (bytes.length > MAX_BYTES) throw new TooLarge(name);
  if (bytes.length === 0 || bytes.length % BLOCK_BYTES !== 0) throw new SseError(21, name);
  for (const key of keys) {
    const cipher = blowfish(key);
    yield;
    if (viewOf(cipher.decrypt(bytes.subarray(0, BLOCK_BYTES))).getUint32(0) !== ZIP_START) continue;
    const zip = new Uint8Array(bytes.length);
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      zip.set(cipher.decrypt(bytes.subarray(at, at + PIECE_BYTES)), at);
      yield at / bytes.length / 2;
    }
    try {
      const plain = yield* stage(0.5, 1, unzip(unpadded(zip), name));
      if (plain) return plain;
    } catch (error) {
      if (error instanceof TooLarge || !(error instanceof InputError)) throw error;
    }
  }
  throw new SseError(21, name);
}

function* unzip(zip: Uint8Array, name?: string): Job<Uint8Array | undefined> {
  const source = memorySource(zip);
  const entry = (yield* listZip(source)).entries.find(({ size }) => size);
  if (!entry?.size) return undefined;
  if (entry.size > MAX_BYTES) throw new TooLarge(name);
  // The stream holds the entry to its stated size and CRC.
  const next = zipEntryStream(source, entry);
  const plain = new Uint8Array(entry.size);
  for (let at = 0, piece = yield* next(); piece; piece = yield* next()) {
    plain.set(piece, at);
    at += piece.length;
    yield at / plain.length;
  }
  return plain;
}
