/**
 * The forecast store is a folder that several processes share, with no lock:
 *
 *     gfs/20260501T0600Z/run.json   what the run offers
 *     gfs/20260501T0600Z/*          its GRIB files, read end to end in order of name
 *     .work/                        runs on their way in or out
 *
 * A run enters and leaves by one rename, and never changes in between.
 */
import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type ForecastModel, forecastModelSchema, modelIdSchema } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { endToEnd } from "@/bytes/source";
import { runJob } from "@/jobs/runner";
import { diskSource } from "@/platform/nodeStorage";
import { DAY_MS } from "@/units/measures";
import { cutSourceOf } from "@/weather/cut/source";
import type { GribIndex } from "@/weather/grib/field";
import { indexGrib } from "@/weather/grib/gribIndex";

const MANIFEST = "run.json";
const WORK = ".work";
const RUN_NAME = /^\d{8}T\d{4}Z$/;

/** How long a run stays once a newer one is in, so that a cut download can resume. */
export const KEPT_MS = DAY_MS;

export interface RunDraft {
  store: string;
  modelId: string;
  /** Put the run's GRIB files here, under any names. */
  folder: string;
}

export interface StoredRun {
  folder: string;
  model: ForecastModel;
  runTimeMs: number;
}

export async function beginRun(store: string, modelId: string): Promise<RunDraft> {
  const { error } = modelIdSchema.safeParse(modelId);
  if (error) throw new InputError(`"${modelId}" cannot name a model. ${error.issues[0].message}`);
  const folder = join(store, WORK, randomUUID());
  await mkdir(folder, { recursive: true });
  return { store, modelId, folder };
}

export function abandonRun({ folder }: RunDraft): Promise<void> {
  return rm(folder, { recursive: true, force: true });
}

/**
 * Publishes a draft under the run time that its files state, and drops old runs. A run that is there
 * already stays as it is. Damaged files are refused. Either way the draft is gone afterwards.
 */
export async function commitRun(draft: RunDraft, name?: string): Promise<StoredRun> {
  const { store, modelId } = draft;
  try {
    const index = await indexRun(draft.folder);
    if (index.warnings.length > 0) throw new InputError(index.warnings.join(" "));
    const { model, origin } = cutSourceOf(index, modelId, name);
    const folder = runFolder(store, modelId, origin.runTimeMs);
    // Flushed, since one that a power cut left empty would fail every listing and ingest.
    await writeFile(join(draft.folder, MANIFEST), JSON.stringify(model), { flush: true });
    await mkdir(join(store, modelId), { recursive: true });
    await rename(draft.folder, folder).catch(unless("ENOTEMPTY", "EEXIST"));
    await dropOldRuns(store, modelId);
    return (await readRun(folder)) ?? { folder, model, runTimeMs: origin.runTimeMs };
  } finally {
    await abandonRun(draft);
  }
}

export async function storedModelIds(store: string): Promise<string[]> {
  return (await namesIn(store)).filter((name) => modelIdSchema.safeParse(name).success);
}

export async function latestRun(store: string, modelId: string): Promise<StoredRun | undefined> {
  const folder = (await runFolders(store, modelId)).at(-1);
  return folder === undefined ? undefined : readRun(folder);
}

export function findRun(store: string, modelId: string, runTimeMs: number) {
  return readRun(runFolder(store, modelId, runTimeMs));
}

export async function indexRun(folder: string): Promise<GribIndex> {
  const names = (await namesIn(folder)).filter((name) => name !== MANIFEST);
  return runJob(indexGrib(endToEnd(names.map((name) => diskSource(join(folder, name))))));
}

/** Drops the runs that were replaced over a day ago, and the drafts of ingests that died. */
export async function dropOldRuns(store: string, modelId: string, nowMs = Date.now()) {
  const isOld = async (path: string) =>
    nowMs - ((await stat(path).catch(unless("ENOENT")))?.mtimeMs ?? nowMs) > KEPT_MS;
  let isReplaced = false;
  for (const folder of (await runFolders(store, modelId)).reverse()) {
    if (isReplaced) {
      const draft = await beginRun(store, modelId);
      await rename(folder, join(draft.folder, "dropped")).catch(unless("ENOENT"));
      await abandonRun(draft);
    } else isReplaced = await isOld(join(folder, MANIFEST));
  }
  for (const name of await namesIn(join(store, WORK))) {
    const folder = join(store, WORK, name);
    if (await isOld(folder)) await abandonRun({ store, modelId, folder });
  }
}

function runFolder(store: string, modelId: string, runTimeMs: number): string {
  const name = new Date(runTimeMs).toISOString().slice(0, 16).replace(/[-:]/g, "");
  return join(store, modelId, `${name}Z`);
}

/** Oldest first. */
async function runFolders(store: string, modelId: string): Promise<string[]> {
  const names = await namesIn(join(store, modelId));
  return names.filter((name) => RUN_NAME.test(name)).map((name) => join(store, modelId, name));
}

async function readRun(folder: string): Promise<StoredRun | undefined> {
  const text = await readFile(join(folder, MANIFEST), "utf8").catch(unless("ENOENT", "ENOTDIR"));
  if (text === undefined) return undefined;
  const model = forecastModelSchema.parse(JSON.parse(text));
  return { folder, model, runTimeMs: Date.parse(model.run) };
}

async function namesIn(folder: string): Promise<string[]> {
  return ((await readdir(folder).catch(unless("ENOENT", "ENOTDIR"))) ?? []).sort();
}

/** Passes over the errors that mean another process got there first, or nothing is there yet. */
function unless(...codes: string[]) {
  return (error: NodeJS.ErrnoException): undefined => {
    if (!codes.includes(error.code ?? "")) throw error;
  };
}
