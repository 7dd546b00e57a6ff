import { InputError } from "@/bytes/errors";
import { type ByteSource, joinBytes } from "@/bytes/source";
import { clamp } from "@/geo/clamp";
import { awaited, type Job } from "@/jobs/job";

const BLOCK_BYTES = 1 << 20;
/** Small, because a stream is often opened only to see what it holds. */
const FIRST_BLOCK_BYTES = 4096;

/** Gives a file's next bytes each time it is called, then null. It yields its own progress. */
export type ByteStream = () => Job<Uint8Array | null>;

/** Thrown by a stream after the last bytes that it could recover. */
export class CutOff extends InputError {
  constructor() {
    super("The file is cut off, as after an interrupted download. Fetch it again.");
  }
}

export function damaged(what = "compressed data"): InputError {
  return new InputError(`The ${what} is damaged. Fetch the file again.`);
}

export function sliceOf(source: ByteSource, start: number, length: number): ByteSource {
  const size = clamp(length, 0, source.size - start);
  return {
    size,
    read: (offset, count) => source.read(start + offset, clamp(count, 0, size - offset)),
  };
}

/** Reads in large blocks, and gives them out in pieces small enough to work on without a pause. */
export function streamOf(source: ByteSource, pieceBytes = BLOCK_BYTES): ByteStream {
  let block: Uint8Array = new Uint8Array(0);
  let given = 0;
  return function* () {
    if (given >= source.size) return null;
    if (block.length === 0) {
      block = yield* awaited(source.read(given, given ? BLOCK_BYTES : FIRST_BLOCK_BYTES));
      if (block.length === 0) throw new CutOff();
    }
    const piece = block.subarray(0, pieceBytes);
    block = block.subarray(piece.length);
    given += piece.length;
    yield given / source.size;
    return piece;
  };
}

/** The start of a stream, or as much of it as can be read before a fault. */
export function* headOf(
  stream: ByteStream,
  length: number,
  onFault: (error: unknown) => void,
): Job<Uint8Array> {
  const parts: Uint8Array[] = [];
  try {
    for (let wanted = length; wanted > 0;) {
      const piece = yield* stream();
      if (!piece) break;
      parts.push(piece.subarray(0, wanted));
      wanted -= piece.length;
    }
  } catch (error) {
    if (!(error instanceof CutOff)) onFault(error);
  }
  return joinBytes(parts);
}

export function findBytes(bytes: Uint8Array, wanted: ArrayLike<number>, from = 0): number {
  for (let at = bytes.indexOf(wanted[0], from); at >= 0; at = bytes.indexOf(wanted[0], at + 1)) {
    let matched = 1;
    while (matched < wanted.length && bytes[at + matched] === wanted[matched]) matched++;
    if (matched === wanted.length) return at;
  }
  return -1;
}
