import { proxy } from "valtio/vanilla";

import { isAllowed, whenAllowed } from "@/account/gate";
import { messageOf } from "@/bytes/errors";
import type { Dispatch, Problem } from "@/files/dispatch";
import {
  closeImport,
  type ImportTicket,
  removeDiscarded,
  unfinishedImports,
} from "@/files/library";
import { commitImport, type ImportResult, readImport } from "@/files/pipeline";
import type { FileReader } from "@/files/reader";
import { DATABASE_DAMAGED } from "@/files/soundness";
import { endTurn } from "@/files/turns";
import { isClutter, outermost } from "@/files/unwrap";
import { JobCancelled } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { newId } from "@/platform/ids";
import { incomingFiles } from "@/platform/incoming";
import { log } from "@/platform/log";
import { pickFiles, pickFolder } from "@/platform/picker";
import type { OutsideFile, PickFiles } from "@/platform/types";

export interface RunningImport {
  id: string;
  name: string;
  progress: number;
}

/** Imports under way, and failures that the sailor has not yet dismissed. */
export const importQueue = proxy({
  running: [] as RunningImport[],
  problems: [] as Problem[],
});

let registered: readonly FileReader[] = [];
let markStarted: () => void;
const started = new Promise<void>((resolve) => (markStarted = resolve));
const cancellers = new Map<string, AbortController>();

/**
 * Call once at start, with the readers in the order in which they may claim files. Takes in files
 * from other apps, and settles once whatever the last run left unfinished is dealt with.
 */
export async function startImports(readers: readonly FileReader[]): Promise<void> {
  registered = readers;
  const unfinished = unfinishedImports().catch((error) => {
    reportProblem("Storage", messageOf(error));
    return undefined;
  });
  incomingFiles.listen((files) => void importFiles(files));
  const records = await unfinished;
  markStarted();
  if (!records) return;
  for (const record of records) {
    await (record.state === "done" ? tidy(record.id) : runImport(record));
  }
  await removeDiscarded();
}

/** Never rejects: failures go to `importQueue.problems`. `kind` names the reader they are for. */
export async function importFiles(
  given: readonly OutsideFile[],
  kind?: string,
): Promise<ImportResult> {
  const files = given.filter(({ name }) => !name.includes("/") || !isClutter(name));
  if (files.length === 0) return { entries: [], problems: [] };
  // Sooner, it would find no readers, and be taken for an import that the last run left.
  await started;
  const names = files.map(({ name }) => name);
  return runImport({ id: newId(), kind: kind ?? null, names, state: "copying" }, files);
}

export const pickAndImport = (kind?: string) => importPicked(pickFiles, kind);

/** Imports all that is in a folder, at any depth. */
export const pickFolderAndImport = (kind?: string) => importPicked(pickFolder, kind);

async function importPicked(pick: PickFiles, kind?: string): Promise<ImportResult> {
  const files = await pick().catch((error) => {
    reportProblem("File picker", messageOf(error));
    return [];
  });
  return importFiles(files, kind);
}

export function abandonImport(id: string): void {
  cancellers.get(id)?.abort();
}

/** Shows a failure in the import banner, once however often it happens. */
export function reportProblem(name: string, message: string): void {
  // Every feature meets a damaged database, and one banner says it for all.
  if (message === DATABASE_DAMAGED) name = "Storage";
  const isShown = importQueue.problems.some((old) => old.name === name && old.message === message);
  if (!isShown) importQueue.problems.push({ id: newId(), name, message });
}

export function dismissProblem(id: string): void {
  importQueue.problems = importQueue.problems.filter((problem) => problem.id !== id);
}

async function runImport(
  record: ImportTicket,
  files?: readonly OutsideFile[],
): Promise<ImportResult> {
  const { id } = record;
  const names = [...new Set(record.names.map(outermost))];
  const name = names.length === 1 ? names[0] : `${names.length} files`;
  const running = proxy({ id, name, progress: 0 });
  const canceller = new AbortController();
  cancellers.set(id, canceller);
  importQueue.running.push(running);

  let result: ImportResult = { entries: [], problems: [] };
  try {
    const dispatch = await runJob(readImport(record, registered, files), {
      signal: canceller.signal,
      // In whole percent, so that the screen is redrawn only when it would change.
      onProgress: (fraction) => {
        running.progress = Math.max(running.progress, Math.floor(fraction * 100) / 100);
      },
    });
    result = await commitImport(record, dispatch);
    offerLockedFeature(dispatch);
  } catch (error) {
    if (!(error instanceof JobCancelled))
      result.problems.push({ id, name, message: messageOf(error) });
  }
  endTurn(id);
  importQueue.problems.push(...result.problems);
  importQueue.running = importQueue.running.filter((other) => other.id !== id);
  cancellers.delete(id);
  await tidy(id);
  return result;
}

/** Only for a file that could be read, since buying would not mend a broken one. */
function offerLockedFeature({ entries, problems }: Dispatch): void {
  const locked = entries
    .filter((entry) => !problems.some(({ id }) => id === entry.id))
    .flatMap(({ reader, outcome }) => outcome.features ?? reader.feature ?? [])
    .find((feature) => !isAllowed(feature));
  if (locked) whenAllowed(locked);
}

/** If this fails the record stays, and the next start tries again. */
function tidy(importId: string): Promise<void> {
  return closeImport(importId)
    .then(removeDiscarded)
    .catch((error) => log.warn("Could not tidy after an import", error));
}
