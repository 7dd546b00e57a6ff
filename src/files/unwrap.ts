import { InputError } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import type { ByteSource } from "@/bytes/source";
import { bunzipStream, isBzip2 } from "@/files/archive/bzip2/stream";
import { gunzipStream } from "@/files/archive/deflate";
import {
  checkDepth,
  checkEntryCount,
  checkEntryName,
  checkListedCount,
  MOST_ENTRIES,
  OverLimit,
} from "@/files/archive/limits";
import { isMail, readMail } from "@/files/archive/mail";
import { isArchive, isGzip, isZip } from "@/files/archive/signatures";
import { CutOff, headOf } from "@/files/archive/stream";
import { listZip, type ZipEntry } from "@/files/archive/zipDirectory";
import { zipEntryStream } from "@/files/archive/zipEntry";
import { ZipHeads } from "@/files/archive/zipHeads";
import type { StoredFile, Workspace } from "@/files/workspace";
import { awaited, type Job, stage } from "@/jobs/job";
import { visitAll } from "@/jobs/lists";

export const HEAD_BYTES = 1024;
/** Still tells a cell from its signature, and keeps a world-wide set within memory. */
const SHORT_HEAD_BYTES = 64;
const MOST_NOTES = 3;
const MAIL_CUT_OFF_NOTE = "The e-mail is cut off. Only the part that arrived was read.";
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
  /**
   * Its first kilobyte, or 64 bytes among over 100,000 files. Empty if that cannot be read, and
   * then `extract` says why.
   */
  head: Uint8Array;
  size?: number;
  extract(): Job<StoredFile>;
}

/** A class, since a generator function for each of 200,000 files is slow to make and to keep. */
class ZipMember implements FoundFile {
  readonly size?: number;
  private extracted?: StoredFile;

  constructor(
    readonly name: string,
    readonly delivery: Delivery,
    public head: Uint8Array,
    private readonly zip: ByteSource,
    private readonly entry: ZipEntry,
    private readonly workspace: Workspace,
  ) {
    this.size = entry.size;
  }

  *extract(): Job<StoredFile> {
    const { zip, entry, workspace } = this;
    return (this.extracted ??= yield* workspace.unpack(zipEntryStream(zip, entry), entry.size));
  }
}

/** Folders, and what file managers leave in them. */
export const isClutter = (name: string) =>
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$)/.test(name);

/** The picked folder or the archive that a file is in, or else its own name. */
export const outermost = (name: string) => name.split("/", 1)[0];

/** The plain files in a delivery, through any gzip, bzip2, zip and base64, known by content. */
export function* unwrap(
  delivery: Delivery,
  file: StoredFile,
  workspace: Workspace,
  filesBeside = 0,
): Job<FoundFile[]> {
  const found: FoundFile[] = [];
  let [listed, plain] = [0, 0];

  const headBytes = () => (filesBeside + listed > MOST_ENTRIES ? SHORT_HEAD_BYTES : HEAD_BYTES);

  function add(member: FoundFile, isProtected = false): void {
    if (member.head.length > headBytes()) member.head = member.head.slice(0, headBytes());
    if (!isProtected) checkEntryCount(++plain);
    found.push(member);
  }

  function* visit(name: string, stored: StoredFile, depth: number): Job<void> {
    const { source } = stored;
    if (stored.cutOff) delivery.notes.add(CUT_OFF_NOTE);
    const head = yield* awaited(source.read(0, HEAD_BYTES));
    if (isZip(head)) return yield* visitZip(name, stored, depth + 1);
    if (!isGzip(head) && !isBzip2(head)) {
      if (isMail(head) && (yield* visitMail(name, stored, depth + 1))) return;
      const extract = () => stored.copyIn?.() ?? awaited(Promise.resolve(stored));
      return add({ name, delivery, head, size: source.size, extract });
    }
    checkDepth(depth + 1);
    const stream = isGzip(head) ? gunzipStream(source) : bunzipStream(source);
    const inner = yield* stage(0, 0.9, workspace.unpack(stream));
    yield* stage(0.9, 1, visit(name.replace(/\.(gz|bz2)$/i, ""), inner, depth + 1));
  }

  /** False if it has no attachment, and so is a plain file. */
  function* visitMail(mailName: string, { source }: StoredFile, depth: number): Job<boolean> {
    const { attachments, cutOff } = yield* stage(0, 0.2, readMail(source, delivery.notes));
    if (attachments.length > 0) checkDepth(depth);
    checkEntryCount(attachments.length);
    if (cutOff) delivery.notes.add(MAIL_CUT_OFF_NOTE);
    for (const [i, attachment] of attachments.entries()) {
      const [from, to] = [i, i + 1].map((done) => 0.2 + (0.8 * done) / attachments.length);
      const name = attachment.name ? `${mailName}/${attachment.name}` : mailName;
      const extract = () => workspace.unpack(attachment.stream);
      yield* stage(from, to, visitNested({ name, delivery, extract }, depth));
    }
    return attachments.length > 0;
  }

  function* visitZip(zipName: string, { source }: StoredFile, depth: number): Job<void> {
    checkDepth(depth);
    const { entries, cutOff, isProtected } = yield* listZip(source);
    if (cutOff && entries.length === 0) throw new CutOff();
    if (cutOff) delivery.notes.add(CUT_OFF_NOTE);
    checkListedCount((listed += entries.length));
    yield* visitAll(entries, ({ name }) => checkEntryName(name));
    // Little of a protected set is wanted, so its files are checked only when extracted.
    const heads = isProtected ? new ZipHeads(source, headBytes()) : undefined;
    for (let i = 0; i < entries.length; i++) {
      const entry = entries[i];
      const from = i / entries.length;
      if (i % 32 === 31) yield from;
      if (isClutter(entry.name)) continue;
      const name = `${zipName}/${entry.name}`;
      if (heads && !heads.holds(entry)) yield* heads.moveTo(entry);
      const head =
        heads?.headOf(entry) ?? (yield* stage(from, from, checkedHead(name, source, entry)));
      const member = new ZipMember(name, delivery, head, source, entry, workspace);
      const isChartFile = isProtected && /\.\d{3}$/.test(entry.name);
      if (isArchive(head) || (!isChartFile && isMail(head))) {
        yield* stage(from, (i + 1) / entries.length, visitNested(member, depth));
      } else add(member, isProtected);
    }
  }

  function checkedHead(name: string, zip: ByteSource, entry: ZipEntry): Job<Uint8Array> {
    const onFault = (error: unknown) => noteFault({ name, delivery }, error);
    return headOf(zipEntryStream(zip, entry), HEAD_BYTES, onFault);
  }

  function* visitNested(member: Omit<FoundFile, "head">, depth: number): Job<void> {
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

/** The first few, and how many more there are. */
export function joinNotes(notes: readonly string[]): string {
  const more = notes.length > MOST_NOTES ? [`And ${notes.length - MOST_NOTES} more.`] : [];
  return [...notes.slice(0, MOST_NOTES), ...more].join(" ");
}

/** Lets one bad file of an archive fail alone. Any other kind of fault is thrown on. */
export function noteFault(
  { name, delivery }: Pick<FoundFile, "name" | "delivery">,
  error: unknown,
): void {
  if (!(error instanceof InputError) || error instanceof OverLimit) throw error;
  delivery.notes.add(`${baseName(name)}: ${error.message}`);
}
