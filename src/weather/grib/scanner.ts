import { InputError } from "@/bytes/errors";
import { type ByteSource, plainBytes } from "@/bytes/source";
import { awaited, type Job } from "@/jobs/job";

export const BLOCK_BYTES = 256 * 1024;

/** After a leap over this much data, the next field is likely as large: read its headers alone. */
const LEAP_BYTES = 48 * 1024;
const HEADERS_BYTES = 4096;

/** No header comes near this; a damaged length must not make us read gigabytes. */
const MAX_HEADER_BYTES = 16 * 1024 * 1024;

export class CutOffError extends InputError {
  constructor() {
    super("The file is cut off in the middle of a message.");
  }
}

/**
 * Walks a file's headers a block at a time. Write `scanner.held(…) ?? (yield* scanner.load(…))`,
 * which makes no generator for bytes that are at hand.
 */
export class Scanner {
  private block: Uint8Array = new Uint8Array(0);
  private start = 0;
  private lastUsed = 0;
  private readBytes = BLOCK_BYTES;

  constructor(readonly source: ByteSource) {}

  held(offset: number, length: number): Uint8Array | undefined {
    const at = offset - this.start;
    if (at < 0 || at + length > this.block.length) return undefined;
    this.lastUsed = offset;
    return this.block.subarray(at, at + length);
  }

  *load(offset: number, length: number): Job<Uint8Array> {
    if (offset + length > this.source.size) throw new CutOffError();
    if (length > MAX_HEADER_BYTES) throw new InputError("A header is far too long.");
    const hasLeapt = offset - this.lastUsed > LEAP_BYTES;
    this.readBytes = hasLeapt ? HEADERS_BYTES : Math.min(BLOCK_BYTES, this.readBytes * 4);
    const wanted = Math.min(Math.max(length, this.readBytes), this.source.size - offset);
    const bytes = yield* awaited(this.source.read(offset, wanted));
    if (bytes.length < length) throw new CutOffError();
    this.block = plainBytes(bytes);
    this.start = this.lastUsed = offset;
    return this.block.subarray(0, length);
  }

  /** Where the next message starts at or after `offset`, or -1. */
  *nextMessage(offset: number): Job<number> {
    while (offset + 8 <= this.source.size) {
      if (!this.held(offset, 8)) yield* this.load(offset, 8);
      const found = findMessage(this.block, offset - this.start);
      if (found >= 0) return this.start + found;
      offset = this.lastUsed = this.start + this.block.length - 7;
      yield offset / this.source.size;
    }
    return -1;
  }
}

/** Finds "GRIB" with an edition that we know in its eighth octet, or gives -1. */
export function findMessage(bytes: Uint8Array, from: number): number {
  const last = bytes.length - 8;
  for (let at = bytes.indexOf(71, from); at >= 0 && at <= last; at = bytes.indexOf(71, at + 1)) {
    const isGrib = bytes[at + 1] === 82 && bytes[at + 2] === 73 && bytes[at + 3] === 66;
    if (isGrib && (bytes[at + 7] === 1 || bytes[at + 7] === 2)) return at;
  }
  return -1;
}
