import { InputError } from "@/bytes/errors";
import { marksProtectedSet } from "@/files/archive/limits";
import { streamOf } from "@/files/archive/stream";
import { causeOf, Dispatch, type Problem } from "@/files/dispatch";
import {
  importFolder,
  type ImportTicket,
  keepFile,
  libraryTables,
  saveImport,
} from "@/files/library";
import type { FileReader } from "@/files/reader";
import { HEAD_BYTES, outermost } from "@/files/unwrap";
import { checkRoomFor, type StoredFile, Workspace, writeStream } from "@/files/workspace";
import { awaited, type Job, stage } from "@/jobs/job";
import { visitAll } from "@/jobs/lists";
import { fileStore } from "@/platform/files";
import type { OutsideFile } from "@/platform/types";

const COPY_SHARE = 0.3;

export interface ImportResult {
  /** The new entries, whether ready or in error. */
  entries: { kind: string; id: string }[];
  problems: Problem[];
}

/**
 * Takes an import up to the point of saving. Without `files` it carries on with one that a kill
 * interrupted: once, so that a file which kills the app cannot do so at every start.
 */
export function* readImport(
  record: ImportTicket,
  readers: readonly FileReader[],
  files?: readonly OutsideFile[],
): Job<Dispatch> {
  const folder = importFolder(record.id);
  const dispatch = new Dispatch(readers, record, new Workspace(folder));
  if (!files && record.state !== "reading") {
    const message = "The import was interrupted. Import the file again.";
    for (const name of new Set(record.names.map(outermost)))
      dispatch.refuse({ name, size: 0 }, message);
    return dispatch;
  }

  yield* awaited(saveImport(libraryTables, { ...record, state: files ? "copying" : "resumed" }));
  // Which files of a protected set are wanted is known only once its permits have been read.
  const protectedFolders = new Set<string>();
  yield* visitAll(files ?? [], (file) => {
    if (file.name.includes("/") && marksProtectedSet(file))
      protectedFolders.add(outermost(file.name));
  });
  const copies: { name: string; stored: StoredFile }[] = [];
  for (const [i, name] of record.names.entries()) {
    yield;
    const path = `${folder}/given-${i}`;
    const [from, to] = [i, i + 1].map((done) => (COPY_SHARE * done) / record.names.length);
    const file = files?.[i];
    if (file?.source && protectedFolders.has(outermost(name))) {
      copies.push({ name, stored: { source: file.source, copyIn: copyWhenWanted(file, path) } });
      continue;
    }
    try {
      if (file && !(yield* admit(file, readers, dispatch))) continue;
      if (file) yield* stage(from, to, copyIn(file, path));
      copies.push({ name, stored: yield* storedAt(path) });
    } catch (error) {
      const message = whyNotCopied(error);
      yield* awaited(fileStore.remove(path));
      dispatch.refuse({ name, size: 0 }, message);
    }
  }
  // After a kill, files that were left where they lie are out of reach.
  if (files && !copies.some(({ stored }) => stored.copyIn)) {
    yield* awaited(saveImport(libraryTables, { ...record, state: "reading" }));
  }
  yield* stage(COPY_SHARE, 1, dispatch.run(copies));
  return dispatch;
}

/** Refuses a file that is over its reader's limit, before time and storage go on a copy. */
function* admit(
  file: OutsideFile,
  readers: readonly FileReader[],
  dispatch: Dispatch,
): Job<boolean> {
  if ("placeAt" in file) return true;
  const { size } = file.source;
  const head = yield* awaited(file.source.read(0, HEAD_BYTES));
  for (const reader of readers) {
    try {
      reader.checkSize?.(head, size);
    } catch (error) {
      dispatch.refuse({ name: file.name, size }, causeOf(error), reader);
      return false;
    }
  }
  return true;
}

const whyNotCopied = (error: unknown) => `The file could not be copied. ${causeOf(error)}`;

function* storedAt(path: string): Job<StoredFile> {
  return { path, source: yield* awaited(fileStore.open(path)) };
}

function copyWhenWanted(file: OutsideFile, path: string): () => Job<StoredFile> {
  let copy: StoredFile | undefined;
  return function* () {
    if (copy) return copy;
    try {
      yield* copyIn(file, path);
      return (copy = yield* storedAt(path));
    } catch (error) {
      throw new InputError(whyNotCopied(error));
    }
  };
}

function* copyIn(file: OutsideFile, path: string): Job<void> {
  if ("placeAt" in file) return yield* awaited(file.placeAt(path));
  yield* awaited(checkRoomFor(file.source.size));
  const isWhole = yield* writeStream(path, streamOf(file.source));
  if (!isWhole) throw new Error("It changed while it was being read.");
}

/** Saves every entry of an import in one transaction. This part cannot be cancelled. */
export async function commitImport(
  record: ImportTicket,
  dispatch: Dispatch,
): Promise<ImportResult> {
  const { entries, problems } = dispatch;
  for (const { reader } of entries) await reader.tables.ready();
  await libraryTables.transaction(async (tx) => {
    for (const { id, paths, outcome } of entries) {
      await outcome.save(tx);
      for (const path of paths) await keepFile(tx, record.id, outcome.keeper ?? id, path);
    }
    await saveImport(tx, { ...record, state: "done" });
  });
  for (const { outcome } of entries) outcome.publish();
  return {
    entries: entries.flatMap(({ reader, id, outcome }) =>
      (outcome.entryIds ?? [id]).map((each) => ({ kind: reader.kind, id: each })),
    ),
    problems,
  };
}
