import type { ChartFormat, ChartInfo, OpenFile } from "@/charts/chart";
import type { Cell } from "@/charts/s57/cell";
import { s57Chart } from "@/charts/s57/format";
import { bytesOf } from "@/charts/s57/parts";
import { readCell } from "@/charts/s57/read/readCell";
import { Keyring } from "@/charts/s63/keyring";
import type { Protection } from "@/charts/s63/protection";
import { decryptCell } from "@/charts/s63/scheme/decrypt";
import type { Job } from "@/jobs/job";

/** Decrypts into memory. The signatures were checked when the files came. */
export function* openProtectedCell(chart: ChartInfo, openFile: OpenFile): Job<Cell> {
  const { inUse, openedBy } = chart.protection as Protection;
  const keyring = yield* Keyring.open();
  const keys = openedBy.flatMap((text) => keyring.keysOf({ text }));
  const contents: Uint8Array[] = [];
  for (const file of inUse) {
    contents.push(yield* decryptCell(yield* bytesOf(file, openFile), keys, file.name));
  }
  return yield* readCell(contents[0], contents.slice(1));
}

export const s63Format: ChartFormat = {
  *open(chart, openFile) {
    return s57Chart(yield* openProtectedCell(chart, openFile));
  },
};
