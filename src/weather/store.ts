import { proxy } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { InputError, messageOf } from "@/bytes/errors";
import { memorySource } from "@/bytes/source";
import { withoutDamaged } from "@/files/damaged";
import { dismissProblem, importFiles, reportProblem } from "@/files/imports";
import { deleteEntry } from "@/files/library";
import { awaited, type Job, JobCancelled, stage } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import { fileStore } from "@/platform/files";
import { Forecast, type ForecastFile } from "@/weather/forecast";
import type { GribIndex } from "@/weather/grib/field";
import { indexGrib } from "@/weather/grib/gribIndex";
import {
  deleteGribRow,
  type GribFile,
  selectGribFiles,
  updateEnsembleChoice,
  updateGribName,
  weatherTables,
} from "@/weather/gribFiles";
import { createGribReader } from "@/weather/gribReader";
import type { EnsembleChoice } from "@/weather/quantities";
import { sampleForecast } from "@/weather/sample";

/** The last added comes first. `loaded` tells an empty library from one not yet read. */
export const weatherLibrary = proxy({ files: [] as GribFile[], loaded: false });

const ROWS = {
  tables: weatherTables,
  table: "grib_files",
  columns: ["bbox", "params", "ensembleChoice"],
  noun: "weather file",
  advice: "Import it again.",
};

/** Built on import or on first use. Too large for the proxy. */
const indexes = new Map<string, GribIndex>();

export const gribReader = createGribReader((file, index) => {
  if (index) indexes.set(file.id, index);
  weatherLibrary.files = [file, ...weatherLibrary.files.filter(({ id }) => id !== file.id)];
});

/** A locked file is kept and listed, but nothing reads it. */
export const isLocked = (file: GribFile) => file.isGreatCircle && !isAllowed("greatCircle");

export const isInService = (file: GribFile) => file.status === "ready" && !isLocked(file);

/** Never rejects: a failure shows in the import banner. */
export async function loadWeatherLibrary(): Promise<void> {
  try {
    weatherLibrary.files = await withoutDamaged(ROWS, selectGribFiles);
    weatherLibrary.loaded = true;
  } catch (error) {
    reportProblem("Storage", messageOf(error));
  }
}

/** Makes a sample that starts now, in place of any earlier one. Gives nothing if that fails. */
export async function addSampleForecast(nowMs = Date.now()): Promise<GribFile | undefined> {
  const earlier = weatherLibrary.files.filter(({ isSample }) => isSample);
  const source = memorySource(await runJob(sampleForecast(nowMs)));
  const { entries } = await importFiles([{ name: "Sample forecast", source }], gribReader.kind);
  const sample = weatherLibrary.files.find(({ id }) => id === entries[0]?.id);
  if (sample?.status !== "ready") return undefined;
  for (const { id } of earlier) await deleteWeatherFile(id);
  return sample;
}

export async function renameWeatherFile(id: string, newName: string): Promise<void> {
  const name = newName.trim();
  if (!name) throw new InputError("Give the file a name.");
  await updateGribName(id, name);
  change(id, { name });
}

/** Forecasts opened from now on read this of the file. */
export async function setEnsembleChoice(id: string, ensembleChoice: EnsembleChoice): Promise<void> {
  await updateEnsembleChoice(id, ensembleChoice);
  change(id, { ensembleChoice });
}

export async function deleteWeatherFile(id: string): Promise<void> {
  await deleteEntry(
    id,
    (tx) => deleteGribRow(tx, id),
    () => {
      weatherLibrary.files = weatherLibrary.files.filter((file) => file.id !== id);
      indexes.delete(id);
      dismissProblem(id);
    },
  );
}

/** The forecast of the given files, which must all open, or of all in service. */
export function* openForecast(ids?: readonly string[]): Job<Forecast> {
  if (!ids) return yield* forecastOf(filesInUse());
  const chosen = weatherLibrary.files.filter(({ id }) => ids.includes(id));
  const locked = chosen.find(isLocked);
  if (locked) throw new InputError(`${locked.name}: great-circle files need the full tier.`);
  if (ids.some((id) => !chosen.some((file) => file.id === id && isInService(file)))) {
    throw new InputError("A chosen weather file has been deleted or cannot be read.");
  }
  return yield* forecastOf(chosen, (file, message) => {
    throw new InputError(`${file.name}: ${message}`);
  });
}

/** Those in service, less the samples when there is real weather. */
export function filesInUse(): GribFile[] {
  const files = weatherLibrary.files.filter(isInService);
  return files.every(({ isSample }) => isSample)
    ? files
    : files.filter(({ isSample }) => !isSample);
}

export const isIndexed = ({ id }: GribFile) => indexes.has(id);

/** A file that can no longer be read is left out, and shows as an error until the next start. */
export function* forecastOf(
  files: readonly GribFile[],
  onUnreadable?: (file: GribFile, message: string) => void,
): Job<Forecast> {
  const opened: ForecastFile[] = [];
  for (const [i, file] of files.entries()) {
    try {
      const index = yield* stage(i / files.length, (i + 1) / files.length, indexOf(file));
      const one = { id: file.id, name: file.name, index, ensembleChoice: file.ensembleChoice };
      yield* new Forecast([one]).sortFields();
      opened.push(one);
    } catch (error) {
      if (error instanceof JobCancelled) throw error;
      const message = `The stored file cannot be read. Import it again. ${messageOf(error)}`;
      if (change(file.id, { status: "error", message })) reportProblem(file.name, message);
      onUnreadable?.(file, message);
    }
  }
  return new Forecast(opened);
}

function* indexOf({ id, path }: GribFile): Job<GribIndex> {
  const index = indexes.get(id) ?? (yield* indexGrib(yield* awaited(fileStore.open(path ?? ""))));
  indexes.set(id, index);
  return index;
}

/** False if the file has been deleted meanwhile. */
function change(id: string, fields: Partial<GribFile>): boolean {
  const file = weatherLibrary.files.find((each) => each.id === id);
  if (file) Object.assign(file, fields);
  return file !== undefined;
}
