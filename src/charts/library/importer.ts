import type { Feature } from "@/account/tiers";
import type { ChartFile, ChartFormatName, ChartInfo, OpenFile } from "@/charts/chart";
import type { Outcome } from "@/files/reader";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";
import { newId } from "@/platform/ids";

/** How the files of one format become charts, for the app and the command line alike. */
export interface ChartImporter {
  /** Names an entry of loose files, as in "3 S-57 charts". */
  label: string;
  /** What the tier must allow for its charts to be shown. */
  feature: Feature;
  isNamedLike(name: string): boolean;
  /** Its own among the files that no earlier importer took, side files included. */
  claim(files: readonly FoundFile[]): Job<FoundFile[]>;
  /** A bad chart comes back in status error, so that it fails alone. */
  describe(files: readonly FoundFile[], shelf: Shelf): Job<Arrival[]>;
}

/** What an importer sees of the library. */
export interface Shelf {
  installed: readonly ChartInfo[];
  openFile: OpenFile;
  /** Extracts a file. It is stored for as long as a chart lists it. */
  take(file: FoundFile): Job<ChartFile>;
  /** Tells the sailor of something that leaves no trace on a chart, such as an edition not taken. */
  tell(name: string, message: string): void;
  /** Saves something that is no chart, such as permits, with the import or not at all. */
  alsoSave(extra: Pick<Outcome, "save" | "publish">): void;
}

export interface Arrival {
  /** With a new id whenever its files differ, since what is cached goes by id. */
  chart: ChartInfo;
  /** One of its files, whose archive or folder names its entry. */
  from: FoundFile;
  replaces?: ChartInfo;
}

export function failedChart(format: ChartFormatName, name: string, error: string): ChartInfo {
  return {
    id: newId(),
    format,
    name,
    title: null,
    status: "error",
    error,
    warnings: [],
    bbox: null,
    scale: null,
    coverage: [],
    edition: null,
    updateNumber: null,
    date: null,
    files: [],
  };
}
