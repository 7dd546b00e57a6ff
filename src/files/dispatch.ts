import { InputError, messageOf } from "@/bytes/errors";
import { baseName } from "@/bytes/names";
import { type ByteStream, streamOf } from "@/files/archive/stream";
import type { FileReader, NewEntry, Outcome } from "@/files/reader";
import { describeStranger } from "@/files/strangers";
import { takeTurn } from "@/files/turns";
import { type Delivery, type FoundFile, joinNotes, outermost, unwrap } from "@/files/unwrap";
import type { StoredFile, Workspace } from "@/files/workspace";
import { type Job, JobCancelled, stage } from "@/jobs/job";
import { visitAll, without } from "@/jobs/lists";
import { newId } from "@/platform/ids";
import { log } from "@/platform/log";

const NOTHING_IN_FOLDER = "The folder holds no file of a kind that Fairlead reads.";

export interface Problem {
  id: string;
  name: string;
  message: string;
  /** The reader that lists it as an entry in status error, under the same id, if one does. */
  kind?: string;
  /** For a word of caution about an import that went well. */
  tone?: "warning";
}

/** Hands the files of one import to their readers, and collects what is to be saved. */
export class Dispatch {
  readonly entries: { reader: FileReader; id: string; paths: Set<string>; outcome: Outcome }[] = [];
  /** Every failure, whether or not a reader has an entry for it. */
  readonly problems: Problem[] = [];

  constructor(
    private readonly readers: readonly FileReader[],
    private readonly ticket: { id: string; kind: string | null },
    private readonly workspace: Workspace,
  ) {}

  *run(files: readonly { name: string; stored: StoredFile }[]): Job<void> {
    const contents = new Map<Delivery, FoundFile[]>();
    for (const [i, { name, stored }] of files.entries()) {
      const delivery: Delivery = { name, size: stored.source.size, notes: new Set() };
      const unwrapping = unwrap(delivery, stored, this.workspace, files.length - 1);
      try {
        if (delivery.size === 0) throw new InputError("The file is empty.");
        contents.set(
          delivery,
          yield* stage(i / files.length / 2, (i + 1) / files.length / 2, unwrapping),
        );
      } catch (error) {
        this.refuse(delivery, causeOf(error));
      }
    }

    const all: FoundFile[] = [];
    for (const found of contents.values()) yield* visitAll(found, (file) => all.push(file));
    let left: readonly FoundFile[] = all;
    const sets: { reader: FileReader; set: FoundFile[] }[] = [];
    const folders = new Set<string>();
    for (const reader of this.readers) {
      const taken: FoundFile[] = [];
      for (const set of yield* stage(0.5, 0.5, reader.claim(left))) {
        sets.push({ reader, set });
        yield* visitAll(set, (file) => {
          taken.push(file);
          if (contents.delete(file.delivery)) folders.add(outermost(file.delivery.name));
        });
      }
      left = yield* without(left, taken);
    }

    // The rest of an archive or folder that a reader took from is its small print.
    for (const [delivery, set] of contents) {
      yield;
      const folder = outermost(delivery.name);
      if (folder !== delivery.name && delivery.notes.size === 0) {
        if (!folders.has(folder)) this.refuse({ name: folder, size: 0 }, NOTHING_IN_FOLDER);
        folders.add(folder);
        continue;
      }
      const reader = this.meantFor(delivery.name, set);
      if (reader && set.length > 0) sets.push({ reader, set });
      else this.refuse(delivery, whyUnclaimed(delivery, set));
    }

    for (const [i, { reader, set }] of sets.entries()) {
      const [from, to] = [i, i + 1].map((done) => 0.5 + done / sets.length / 2);
      try {
        yield* stage(from, to, this.read(reader, set));
      } catch (error) {
        const cause = causeOf(error);
        const stranger = set.length === 1 ? describeStranger(set[0].head) : undefined;
        const [{ name, delivery }] = set;
        // A note says which file of an archive it was, and once if its damage was noted already.
        if (!reader.tellsNotes && name.startsWith(`${delivery.name}/`)) {
          delivery.notes.add(`${baseName(name)}: ${stranger ?? cause}`);
        } else this.refuse(delivery, stranger ?? cause, reader);
      }
    }
    yield* this.tellNotes(sets);
  }

  /** What an archive lost must not go unsaid because the rest of it was read. */
  private *tellNotes(sets: readonly { reader: FileReader; set: FoundFile[] }[]): Job<void> {
    const untold = new Set<Delivery>();
    for (const { reader, set } of sets) {
      if (!reader.tellsNotes) yield* visitAll(set, ({ delivery }) => untold.add(delivery));
    }
    for (const { name, notes } of untold) {
      if (notes.size > 0) this.problems.push({ id: newId(), name, message: joinNotes([...notes]) });
    }
  }

  refuse(
    { name, size }: Pick<Delivery, "name" | "size">,
    message: string,
    reader = this.meantFor(name),
  ): void {
    const id = newId();
    this.problems.push({ id, kind: reader?.refuse && reader.kind, name, message });
    if (!reader?.refuse) return;
    const outcome = reader.refuse({ id, name, sizeBytes: size, message });
    this.entries.push({ reader, id, paths: new Set(), outcome });
  }

  private meantFor(name: string, inside: readonly FoundFile[] = []): FileReader | undefined {
    const names = [name, ...inside.map((file) => file.name)];
    return (
      this.readers.find((reader) => names.some((each) => reader.isNamedLike(each))) ??
      this.readers.find((reader) => reader.kind === this.ticket.kind)
    );
  }

  private *read(reader: FileReader, set: readonly FoundFile[]): Job<void> {
    const paths = new Set<string>();
    const entry: NewEntry = {
      id: newId(),
      keep({ path }) {
        if (!path) throw new Error("Only a file in the app's storage can be kept.");
        paths.add(path);
        return path;
      },
      join: (files) =>
        this.workspace.store(
          endToEnd(files),
          files.reduce((sum, { source }) => sum + source.size, 0),
        ),
    };
    if (reader.buildsOnStored) yield* takeTurn(this.ticket.id);
    const outcome = yield* reader.read(set, entry);
    for (const problem of outcome.problems ?? []) this.problems.push({ id: newId(), ...problem });
    this.entries.push({ reader, id: entry.id, paths, outcome });
  }
}

function endToEnd(files: readonly StoredFile[]): ByteStream {
  const streams = files.map(({ source }) => streamOf(source));
  let at = 0;
  return function* () {
    for (; at < streams.length; at++) {
      const piece = yield* stage(at / streams.length, (at + 1) / streams.length, streams[at]());
      if (piece) return piece;
    }
    return null;
  };
}

function whyUnclaimed(delivery: Delivery, files: readonly FoundFile[]): string {
  const [note] = delivery.notes;
  if (note) return note;
  if (files.length === 0) return "The archive is empty.";
  if (files.length > 1) return "The archive holds no file of a kind that Fairlead reads.";
  return describeStranger(files[0].head) ?? "This is not a kind of file that Fairlead reads.";
}

/** The message for a file that failed. A cancellation is no failure, and is thrown on. */
export function causeOf(error: unknown): string {
  if (error instanceof JobCancelled) throw error;
  if (!(error instanceof InputError)) log.error("An import failed", error);
  return messageOf(error);
}
