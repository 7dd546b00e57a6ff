import { InputError } from "@/bytes/errors";
import { MB } from "@/bytes/sizes";
import { type ByteSource, joinBytes } from "@/bytes/source";
import { checkEntryCount, checkUnpackedBytes } from "@/files/archive/limits";
import { type ByteStream, CutOff } from "@/files/archive/stream";
import { awaited, type Job } from "@/jobs/job";
import { fileStore } from "@/platform/files";

const WRITE_BYTES = 512 * 1024;

export interface StoredFile {
  /** In the app's storage. Absent for a file that is read where it lies. */
  path?: string;
  /** Brings such a file into storage, once a reader wants it. The command line has no need to. */
  copyIn?(): Job<StoredFile>;
  source: ByteSource;
  /** Its archive ended early, and this is the part that could be recovered. */
  cutOff?: boolean;
}

type Unpacked = Required<Omit<StoredFile, "copyIn">>;

export async function checkRoomFor(bytes: number): Promise<void> {
  // Asking is slow in a browser, and a small write fails quickly by itself.
  if (bytes < 8 * MB) return;
  const free = await fileStore.freeBytes();
  if (bytes <= free) return;
  throw new InputError(
    `There is not enough storage: this needs ${Math.ceil(bytes / MB)} MB, and ${Math.floor(free / MB)} MB is free.`,
  );
}

/** Writes a stream to a path. False if the stream was cut off after giving something. */
export function* writeStream(
  path: string,
  stream: ByteStream,
  onBytes?: (count: number) => void,
): Job<boolean> {
  const opening = fileStore.create(path);
  const waiting: Uint8Array[] = [];
  let [total, written, isWhole] = [0, 0, true];
  try {
    const writer = yield* awaited(opening);
    const flush = () => {
      written = total;
      const parts = waiting.splice(0);
      return awaited(writer.write(parts.length === 1 ? parts[0] : joinBytes(parts)));
    };
    try {
      for (let piece = yield* stream(); piece; piece = yield* stream()) {
        onBytes?.(piece.length);
        total += piece.length;
        waiting.push(piece);
        if (total - written >= WRITE_BYTES) yield* flush();
      }
    } catch (error) {
      if (!(error instanceof CutOff) || total === 0) throw error;
      isWhole = false;
    }
    if (total > written) yield* flush();
  } catch (error) {
    // The first fault is the one to report; closing after it often fails too.
    yield* awaited(opening.then((writer) => writer.close()).catch(() => {}));
    throw error;
  }
  yield* awaited(opening.then((writer) => writer.close()));
  return isWhole;
}

/** The folder that one import unpacks into. Files are numbered: no name from outside is a path. */
export class Workspace {
  private files = 0;
  private unpackedFiles = 0;
  private unpackedBytes = 0;

  constructor(private readonly folder: string) {}

  /** Stores an archive's content, which counts towards the limits. */
  *unpack(stream: ByteStream, statedBytes = 0): Job<Unpacked> {
    checkEntryCount(++this.unpackedFiles);
    checkUnpackedBytes(this.unpackedBytes + statedBytes);
    return yield* this.store(stream, statedBytes, (count) =>
      checkUnpackedBytes((this.unpackedBytes += count)),
    );
  }

  *store(
    stream: ByteStream,
    statedBytes: number,
    onBytes?: (count: number) => void,
  ): Job<Unpacked> {
    yield* awaited(checkRoomFor(statedBytes));
    const path = `${this.folder}/part-${this.files++}`;
    const isWhole = yield* writeStream(path, stream, onBytes);
    return { path, source: yield* awaited(fileStore.open(path)), cutOff: !isWhole };
  }
}
