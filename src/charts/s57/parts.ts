import type { ChartFile, OpenFile } from "@/charts/chart";
import type { Cell } from "@/charts/s57/cell";
import { cellHeader, MAX_CELL_BYTES } from "@/charts/s57/read/header";
import { readCell } from "@/charts/s57/read/readCell";
import { awaited, type Job, JobCancelled } from "@/jobs/job";

/** A cell's base file or one of its updates. */
export interface CellPart {
  /** Named as the standard names it, whatever it was called when it came. */
  file: ChartFile;
  cell: string;
  isBase: boolean;
  edition: number;
  update: number;
  date: string;
}

/** A chart lists its base file first, then its updates, then its notes. */
const isPart = ({ name }: ChartFile) => /\.\d{3}$/.test(name);

/** Stops just past the limit for a cell, which is enough for the reader to refuse it. */
export function* bytesOf(file: ChartFile, openFile: OpenFile): Job<Uint8Array> {
  return yield* awaited(openFile(file).then((source) => source.read(0, MAX_CELL_BYTES + 1)));
}

export function partOf(file: ChartFile, bytes: Uint8Array): CellPart {
  const { name: cell, edition, update, purpose, date } = cellHeader(bytes);
  const isBase = purpose === "base";
  const ending = String(isBase ? 0 : update).padStart(3, "0");
  return { file: { ...file, name: `${cell}.${ending}` }, cell, isBase, edition, update, date };
}

/** Leaves out a stored file that no longer reads, so that an import can take its place. */
export function* partsOf(files: readonly ChartFile[], openFile: OpenFile): Job<CellPart[]> {
  const parts: CellPart[] = [];
  for (const file of files.filter(isPart)) {
    try {
      parts.push(partOf(file, yield* bytesOf(file, openFile)));
    } catch (error) {
      if (error instanceof JobCancelled) throw error;
    }
  }
  return parts;
}

export function* openCell(files: readonly ChartFile[], openFile: OpenFile): Job<Cell> {
  const contents: Uint8Array[] = [];
  for (const file of files.filter(isPart)) contents.push(yield* bytesOf(file, openFile));
  return yield* readCell(contents[0], contents.slice(1));
}
