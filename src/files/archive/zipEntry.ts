import CRC32 from "crc-32";

import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { bunzipStream } from "@/files/archive/bzip2/stream";
import { inflateStream } from "@/files/archive/deflate";
import { type ByteStream, CutOff, damaged, sliceOf, streamOf } from "@/files/archive/stream";
import { dataStart, type ZipEntry } from "@/files/archive/zipDirectory";
import type { Job } from "@/jobs/job";

const ENCRYPTED = 1;
const METHODS: Partial<Record<number, (packed: ByteSource) => ByteStream>> = {
  0: (packed) => streamOf(packed, 256 * 1024),
  8: inflateStream,
  12: bunzipStream,
};

/** An entry's content, held to the length and the CRC that the zip states. */
export function zipEntryStream(source: ByteSource, entry: ZipEntry): ByteStream {
  let content: ByteStream | undefined;
  let [crc, length, isWhole] = [0, 0, false];

  function* open(): Job<ByteStream> {
    if (entry.flags & ENCRYPTED) {
      throw new InputError("The zip has a password. Unpack it first, then import the files.");
    }
    const unpack = METHODS[entry.method];
    if (!unpack) {
      throw new InputError(
        `The zip uses compression method ${entry.method}, which Fairlead does not read. Unpack it first.`,
      );
    }
    const start = yield* dataStart(source, entry.headerAt);
    if (start === undefined) throw damaged();
    const packed = sliceOf(source, start, entry.packedBytes);
    isWhole = packed.size === entry.packedBytes && entry.size !== undefined;
    return unpack(packed);
  }

  return function* () {
    content ??= yield* open();
    let piece: Uint8Array | null;
    try {
      piece = entry.size === 0 ? null : yield* content();
    } catch (error) {
      // Data that is all there and still runs out is wrong, so none of it may be kept.
      throw isWhole && error instanceof CutOff ? damaged() : error;
    }
    if (piece) {
      crc = CRC32.buf(piece, crc);
      length += piece.length;
      if (length > (entry.size ?? Infinity)) throw damaged();
    } else if (length !== entry.size || crc !== entry.crc) {
      throw isWhole ? damaged() : new CutOff();
    }
    return piece;
  };
}
