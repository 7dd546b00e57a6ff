import CRC32 from "crc-32";
import { FlateErrorCode, Gunzip, inflateSync } from "fflate";
import { Inflate } from "pako";

import { type ByteSource, joinBytes, viewOf } from "@/bytes/source";
import { type ByteStream, CutOff, damaged, findBytes, streamOf } from "@/files/archive/stream";

const PIECE_BYTES = 16 * 1024;
const NOTHING = new Uint8Array(0);

const ranOut = (error: unknown) =>
  (error as { code?: number }).code === FlateErrorCode.UnexpectedEOF;

/** What pako has and its types leave out. */
type Inflater = Inflate & { ended: boolean; strm: { output: Uint8Array | null; next_out: number } };

/**
 * Raw deflate, as in a zip entry, whose caller checks the length and the CRC. Every protected cell
 * opens through this, and Hermes runs pako half as fast again as fflate.
 */
export function inflateStream(source: ByteSource): ByteStream {
  const input = streamOf(source, PIECE_BYTES);
  const output: Uint8Array[] = [];
  const inflater = new Inflate({ raw: true }) as Inflater;
  inflater.onData = (bytes) => output.push(bytes as Uint8Array);
  let isCutOff = false;
  return function* () {
    while (output.length === 0 && !inflater.ended) {
      if (isCutOff) throw new CutOff();
      const piece = yield* input();
      if (piece && !inflater.push(piece)) throw damaged();
      isCutOff = !piece;
      // pako holds back a part-filled buffer until the data ends cleanly.
      const { output: held, next_out: length } = inflater.strm;
      if (isCutOff && held && length % held.length) output.push(held.subarray(0, length));
    }
    return output.shift() ?? null;
  };
}

/** Up to `length` bytes, at most a kilobyte, from the start of raw deflate. Nothing is checked. */
export function inflateStart(packed: Uint8Array, length: number): Uint8Array | undefined {
  // Encrypted data does not shrink, so it comes in a stored block, which needs no inflater.
  const isStored = (packed[0] & 6) === 0 && (packed[1] | (packed[2] << 8)) >= length;
  if (isStored) return packed.slice(5, 5 + length);
  let start: Uint8Array | undefined;
  // Small buffers, since making the usual ones costs more than the work.
  const inflater = new Inflate({ raw: true, windowBits: 10, chunkSize: length });
  inflater.onData = (bytes) => void (start ??= bytes as Uint8Array);
  inflater.onEnd = () => {};
  inflater.push(packed);
  return start;
}

export const SMALL_BYTES = 2048;
const smallOutput = new Uint8Array(SMALL_BYTES);

/** The start of a small file, given whole. For one so small, fflate is the quicker to set up. */
export function inflateSmall(packed: Uint8Array, length: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { out: smallOutput }).subarray(0, length).slice();
  } catch {
    return undefined;
  }
}

/** Any number of gzip members, each checked against its CRC. Padding after the last is ignored. */
export function gunzipStream(source: ByteSource): ByteStream {
  const input = streamOf(source, PIECE_BYTES);
  const output: Uint8Array[] = [];
  let recent: Uint8Array[] = [];
  let [crc, length, ended] = [0, 0, false];

  // fflate neither checks a member's trailer nor says where it is, so look for the right one.
  function memberIsWhole(): boolean {
    const trailer = new Uint8Array(8);
    viewOf(trailer).setInt32(0, crc, true);
    viewOf(trailer).setUint32(4, length, true);
    return findBytes(joinBytes(recent), trailer) >= 0;
  }

  const inflater = new Gunzip((bytes) => {
    crc = CRC32.buf(bytes, crc);
    length += bytes.length;
    output.push(bytes);
  });
  inflater.onmember = () => {
    if (!memberIsWhole()) throw damaged();
    [crc, length] = [0, 0];
  };

  function push(piece: Uint8Array | null): void {
    if (piece) recent = [...recent.slice(-1), piece];
    ended = !piece;
    try {
      inflater.push(piece ?? NOTHING, ended);
    } catch (error) {
      if (length === 0 || !memberIsWhole()) throw ended && ranOut(error) ? new CutOff() : damaged();
      ended = true;
    }
    if (ended && !memberIsWhole()) throw length === 0 ? new CutOff() : damaged();
  }

  return function* () {
    while (output.length === 0 && !ended) push(yield* input());
    return output.shift() ?? null;
  };
}
