import { InputError } from "@/bytes/errors";
import type { FileReader, NewEntry, Outcome } from "@/files/reader";
import { type FoundFile, joinNotes, noteFault } from "@/files/unwrap";
import type { StoredFile } from "@/files/workspace";
import { type Job, stage } from "@/jobs/job";
import { filtered, grouped } from "@/jobs/lists";
import type { GribIndex } from "@/weather/grib/field";
import { indexGrib, looksLikeGrib } from "@/weather/grib/gribIndex";
import { checkFileSize } from "@/weather/grib/limits";
import { summariseGrib } from "@/weather/grib/summary";
import { type GribFile, insertGribFile, weatherTables } from "@/weather/gribFiles";

export const isNamedLikeGrib = (name: string) =>
  /\.(grib|grb|gb)[12]?(\.(gz|bz2|zip))*$/i.test(name);

export function checkGribSize(head: Uint8Array, sizeBytes: number): void {
  if (looksLikeGrib(head)) checkFileSize(sizeBytes);
}

/** `onEntry` hears of each saved entry, with its index if it is ready. */
export function createGribReader(onEntry: (file: GribFile, index?: GribIndex) => void): FileReader {
  const outcome = (file: GribFile, index?: GribIndex): Outcome => ({
    save: (tx) => insertGribFile(tx, file),
    features: file.isGreatCircle ? ["greatCircle"] : [],
    publish: () => onEntry(file, index),
  });

  return {
    kind: "weather",
    tables: weatherTables,
    tellsNotes: true,
    isNamedLike: isNamedLikeGrib,
    checkSize: checkGribSize,

    *claim(files) {
      const own = yield* filtered(
        files,
        ({ name, head }) => isNamedLikeGrib(name) || looksLikeGrib(head),
      );
      return [...(yield* grouped(own, ({ delivery }) => delivery)).values()];
    },

    *read(set, entry) {
      const { stored, index } = yield* readAsOne(set, entry);
      const { name, notes } = set[0].delivery;
      const summary = summariseGrib(index);
      const file: GribFile = {
        ...blankFile(entry.id, name),
        model: summary.model,
        runTime: summary.runTimeMs,
        steps: summary.validTimesMs.length,
        bbox: summary.bbox,
        params: summary.layers,
        isGreatCircle: summary.isGreatCircle,
        isSample: summary.isSample,
        path: entry.keep(stored),
        sizeBytes: stored.source.size,
        status: "ready",
        message: joinNotes([...notes, ...summary.warnings]) || null,
      };
      return outcome(file, index);
    },

    refuse: ({ id, name, sizeBytes, message }) =>
      outcome({ ...blankFile(id, name), sizeBytes, message }),
  };
}

/** GRIB files end to end are one GRIB file. Each is checked first, so that a bad one fails alone. */
function* readAsOne(
  set: readonly FoundFile[],
  entry: NewEntry,
): Job<{ stored: StoredFile; index: GribIndex }> {
  checkFileSize(set.reduce((sum, { size = 0 }) => sum + size, 0));
  if (set.length === 1) return yield* extractAndIndex(set[0]);
  const good: StoredFile[] = [];
  for (const [i, file] of set.entries()) {
    const [from, to] = [i, i + 1].map((done) => (0.7 * done) / set.length);
    try {
      good.push((yield* stage(from, to, extractAndIndex(file))).stored);
    } catch (error) {
      noteFault(file, error);
    }
  }
  if (good.length === 0) throw new InputError(joinNotes([...set[0].delivery.notes]));
  const stored = yield* stage(0.7, 0.85, entry.join(good));
  return { stored, index: yield* stage(0.85, 1, indexGrib(stored.source)) };
}

function* extractAndIndex(file: FoundFile): Job<{ stored: StoredFile; index: GribIndex }> {
  const stored = yield* stage(0, 0.6, file.extract());
  return { stored, index: yield* stage(0.6, 1, indexGrib(stored.source)) };
}

function blankFile(id: string, name: string): GribFile {
  return {
    id,
    name,
    model: "",
    source: "import",
    runTime: null,
    steps: 0,
    bbox: null,
    params: [],
    ensembleChoice: "mean",
    isGreatCircle: false,
    path: null,
    sizeBytes: 0,
    status: "error",
    isSample: false,
    message: null,
  };
}
