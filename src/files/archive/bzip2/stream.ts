import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { BitInput } from "@/files/archive/bzip2/bits";
import { decodeBlock } from "@/files/archive/bzip2/block";
import { type ByteStream, CutOff, damaged } from "@/files/archive/stream";
import { awaited, type Job } from "@/jobs/job";

/** The decoder reads without waiting, so a whole block must be at hand: 900,000 20-bit symbols. */
const BLOCK_BYTES = 2_400_000;
const BLOCK_MARK = 0x314159265359;
const END_MARK = 0x177245385090;

export const isBzip2 = (head: Uint8Array) =>
  head[0] === 0x42 && head[1] === 0x5a && head[2] === 0x68 && head[3] > 0x30 && head[3] <= 0x39;

/** One block at a time, each checked against its CRC, through any number of joined streams. */
export function bunzipStream(source: ByteSource): ByteStream {
  const input = new BitInput();
  let [inputStart, streamCrc, isInStream] = [0, 0, false];
  let cells = new Int32Array(0);
  let pieces: Uint8Array[] = [];

  function* readAhead(): Job<void> {
    const at = input.position >> 3;
    const { length } = input.bytes;
    if (length - at >= BLOCK_BYTES || inputStart + length >= source.size) return;
    inputStart += at;
    input.bytes = yield* awaited(source.read(inputStart, 2 * BLOCK_BYTES));
    input.position &= 7;
  }

  /** False if only padding follows the last stream. */
  function openStream(): boolean {
    const at = (input.position + 7) >> 3;
    const head = input.bytes.subarray(at, at + 4);
    input.position = (at + 4) * 8;
    if (!isBzip2(head)) {
      if (inputStart + at === 0 || head[0] === 0x42) throw damaged();
      input.position = at * 8;
      return false;
    }
    const room = (head[3] - 0x30) * 100_000;
    if (cells.length !== room) cells = new Int32Array(room);
    streamCrc = 0;
    return true;
  }

  function* readBlock(): Job<void> {
    const mark = input.take(24) * 2 ** 24 + input.take(24);
    const crc = input.takeInt32();
    if (mark === BLOCK_MARK) {
      pieces = yield* decodeBlock(input, cells, crc);
      streamCrc = ((streamCrc << 1) | (streamCrc >>> 31)) ^ crc;
    } else if (mark === END_MARK && crc === streamCrc && !input.hasRunOut) isInStream = false;
    else throw damaged();
  }

  return function* () {
    while (pieces.length === 0) {
      yield* readAhead();
      try {
        isInStream ||= openStream();
        if (!isInStream) return null;
        yield* readBlock();
      } catch (error) {
        throw error instanceof InputError && input.hasRunOut ? new CutOff() : error;
      }
      yield Math.min(1, (inputStart + input.position / 8) / source.size);
    }
    return pieces.shift() ?? null;
  };
}
