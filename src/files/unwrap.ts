import { InputError } from "@/bytes/errors";
import { bunzipStream, isBzip2 } from "@/files/archive/bzip2";
import { gunzipStream } from "@/files/archive/deflate";
import { checkDepth, checkEntryCount, checkEntryName, OverLimit } from "@/files/archive/limits";
import { CutOff, headOf } from "@/files/archive/stream";
import { listZip } from "@/files/archive/zipDirectory";
import { zipEntryStream } from "@/files/archive/zipEntry";
import type { StoredFile, Workspace } from "@/files/workspace";
import { awaited, type Job, stage } from "@/jobs/job";

const HEAD_BYTES = 1024;
const CUT_OFF_NOTE = "The archive is cut off. Only the part that arrived was read.";

/** A file as the user gave it, which may be an archive. */
export interface Delivery {
  name: string;
  size: number;
  /** What was wrong with it, short of failing. */
  notes: Set<string>;
}

/** A plain file, loose or inside an archive. One in a zip costs nothing until it is extracted. */
export interface FoundFile {
  /** With its folders and the archives round it, joined by "/". */
  name: string;
  delivery: Delivery;
  /** Its first kilobyte; empty if that cannot be read, and then `extract` says why. */
  head: Uint8Array;
  size?: number;
  extract(): Job<StoredFile>;
}

const isGzip = (head: Uint8Array) => head[0] === 0x1f && head[1] === 0x8b && head[2] === 8;
const isZip = (head: Uint8Array) =>
  head[0] === 0x50 &&
  head[1] === 0x4b &&
  (head[2] === 3 || head[2] === 5) &&
  head[3] === head[2] + 1;

/** Folders, and what file managers leave in them. */
export const isClutter = (name: string) =>
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/.test(name);

/** The plain files in a delivery, through any gzip, bzip2 and zip, which are known by content. */
export function* unwrap(
  delivery: Delivery,
  file: StoredFile,
  workspace: Workspace,
): Job<FoundFile[]> {
  const found: FoundFile[] = [];

  function* visit(name: string, stored: StoredFile, depth: number): Job<void> {
    const { source } = stored;
    if (stored.cutOff) delivery.notes.add(CUT_OFF_NOTE);
    const head = yield* awaited(source.read(0, HEAD_BYTES));
    if (isZip(head)) return yield* visitZip(name, stored, depth + 1);
    if (!isGzip(head) && !isBzip2(head)) {
      const extract = () => awaited(Promise.resolve(stored));
      return checkEntryCount(found.push({ name, delivery, head, size: source.size, extract }));
    }
    checkDepth(depth + 1);
    const stream = isGzip(head) ? gunzipStream(source) : bunzipStream(source);
    const inner = yield* stage(0, 0.9, workspace.unpack(stream));
    yield* stage(0.9, 1, visit(name.replace(/\.(gz|bz2)$/i, ""), inner, depth + 1));
  }

  function* visitZip(zipName: string, { source }: StoredFile, depth: number): Job<void> {
    checkDepth(depth);
    const { entries, cutOff } = yield* listZip(source);
    if (cutOff && entries.length === 0) throw new CutOff();
    if (cutOff) delivery.notes.add(CUT_OFF_NOTE);
    for (const entry of entries) checkEntryName(entry.name);
    for (const [i, entry] of entries.entries()) {
      if (isClutter(entry.name)) continue;
      const [from, to] = [i / entries.length, (i + 1) / entries.length];
      const name = `${zipName}/${entry.name}`;
      const onFault = (error: unknown) => noteFault({ name, delivery }, error);
      const head = yield* stage(
        from,
        from,
        headOf(zipEntryStream(source, entry), HEAD_BYTES, onFault),
      );
      let extracted: StoredFile | undefined;
      const member: FoundFile = {
        name,
        delivery,
        head,
        size: entry.size,
        *extract() {
          return (extracted ??= yield* workspace.unpack(zipEntryStream(source, entry), entry.size));
        },
      };
      if (isZip(head) || isGzip(head) || isBzip2(head)) {
        yield* stage(from, to, visitNested(member, depth));
      } else checkEntryCount(found.push(member));
    }
  }

  function* visitNested(member: FoundFile, depth: number): Job<void> {
    try {
      const stored = yield* stage(0, 0.5, member.extract());
      yield* stage(0.5, 1, visit(member.name, stored, depth));
    } catch (error) {
      noteFault(member, error);
    }
  }

  yield* visit(delivery.name, file, 0);
  return found;
}

/** Lets one bad file of an archive fail alone. Any other kind of fault is thrown on. */
export function noteFault(
  { name, delivery }: Pick<FoundFile, "name" | "delivery">,
  error: unknown,
): void {
  if (!(error instanceof InputError) || error instanceof OverLimit) throw error;
  delivery.notes.add(`${name.slice(name.lastIndexOf("/") + 1)}: ${error.message}`);
}
