import polyfill from "buffer/index.js";
import Bunzip from "seek-bzip";

import type { ByteSource } from "@/bytes/source";
import { type ByteStream, CutOff, damaged } from "@/files/archive/stream";
import { awaited } from "@/jobs/job";

/** The decoder reads without waiting, so a whole block must be at hand: 900,000 20-bit symbols. */
const BLOCK_BYTES = 2_400_000;

export const isBzip2 = (head: Uint8Array) =>
  head[0] === 0x42 && head[1] === 0x5a && head[2] === 0x68 && head[3] > 0x30 && head[3] <= 0x39;

/** One block at a time, each checked against its CRC, through any number of joined streams. */
export function bunzipStream(source: ByteSource): ByteStream {
  // seek-bzip expects Node's global.
  (globalThis as { Buffer?: unknown }).Buffer ??= polyfill.Buffer;
  let ahead: Uint8Array = new Uint8Array(0);
  let [aheadStart, at, written] = [0, 0, 0];
  let block = new Uint8Array(1 << 20);
  let decoder: Bunzip | undefined;

  const input = {
    readByte(): number {
      if (at >= ahead.length) throw new CutOff();
      return ahead[at++];
    },
    read(target: Uint8Array, offset: number, length: number): number {
      for (let i = 0; i < length; i++) target[offset + i] = input.readByte();
      return length;
    },
  };
  const output = {
    writeByte(byte: number): void {
      if (written === block.length) {
        const larger = new Uint8Array(written * 2);
        larger.set(block);
        block = larger;
      }
      block[written++] = byte;
    },
  };

  function guarded<T>(step: () => T): T {
    try {
      return step();
    } catch (error) {
      throw error instanceof CutOff ? error : damaged();
    }
  }

  return function* () {
    for (;;) {
      if (ahead.length - at < BLOCK_BYTES && aheadStart + ahead.length < source.size) {
        [aheadStart, at] = [aheadStart + at, 0];
        ahead = yield* awaited(source.read(aheadStart, 2 * BLOCK_BYTES));
      }
      if (!decoder && aheadStart + at > 0 && !isBzip2(ahead.subarray(at))) return null;
      const current = (decoder ??= guarded(() => new Bunzip(input, output)));
      if (guarded(() => current._init_block())) {
        yield (aheadStart + at) / source.size;
        written = 0;
        guarded(() => current._read_bunzip());
        return block.slice(0, written);
      }
      if (current.reader.read(32) >>> 0 !== current.streamCRC) throw damaged();
      decoder = undefined;
    }
  };
}
