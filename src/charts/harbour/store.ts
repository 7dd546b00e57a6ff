import type { HarbourEntry, HarbourPage, HarbourQuery } from "@/api/harbours";
import { harbourAboard, harboursAboard, isLaterEdition } from "@/charts/harbour/aboard";
import {
  catalogueEntries,
  catalogueEntry,
  checkEditions,
  harbourCatalogue,
  loadHarbourCatalogue,
} from "@/charts/harbour/catalogue";
import { entryOf, harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { previewOf } from "@/charts/harbour/previews";
import { searchCatalogue } from "@/charts/harbour/search";
import { type ChartSet, chartsOf, deleteChartSet } from "@/charts/library/store";
import { fileStore } from "@/platform/files";
import { addTransfer, cancelTransfer, resumeTransfer, transferQueue } from "@/transfers/queue";
import type { Transfer } from "@/transfers/types";

export { checkEditions, harbourCatalogue, harboursAboard, previewOf };

export interface HarbourState {
  /** What is aboard, whatever its transfer is doing. "outdated" has a later edition on offer. */
  status: "absent" | "aboard" | "outdated";
  set: ChartSet | null;
  /** Of the edition aboard. */
  editionDate: string | null;
  transfer: Transfer | null;
}

export interface HarbourLoad {
  /** Those that are not aboard in their latest edition. */
  entries: HarbourEntry[];
  /** Of those that state a size. */
  sizeBytes: number;
  unsized: number;
  freeBytes: number;
  /** Leaves room for what is queued, and for the largest file's copy while it is read. */
  fits: boolean;
}

/** Searches the kept catalogue, so it answers the same with no signal. */
export function findHarbours(query: HarbourQuery): HarbourPage {
  return searchCatalogue(catalogueEntries(), query);
}

/** Also finds a chart that is aboard or queued but no longer on offer. */
export function harbourEntry(id: string): HarbourEntry | undefined {
  const transfer = transferOf(id);
  return catalogueEntry(id) ?? harbourAboard(id)?.entry ?? (transfer && entryOf(transfer));
}

export function harbourQueue(): Transfer[] {
  return transferQueue.transfers.filter(({ kind }) => kind === harbourTransfers.name);
}

const transferOf = (id: string) => harbourQueue().find((transfer) => entryOf(transfer).id === id);

/** Changes with `harbourCatalogue`, `chartLibrary` and `transferQueue`. */
export function harbourState(id: string): HarbourState {
  const aboard = harbourAboard(id);
  const editionDate = aboard?.entry.editionDate ?? null;
  const isOutdated = isLaterEdition(catalogueEntry(id)?.editionDate ?? null, editionDate);
  return {
    status: !aboard ? "absent" : isOutdated ? "outdated" : "aboard",
    set: aboard?.set ?? null,
    editionDate,
    transfer: transferOf(id) ?? null,
  };
}

/** The later editions of what is aboard, by the kept catalogue. */
export function harbourUpdates(): HarbourEntry[] {
  return harboursAboard().flatMap(({ entry }) => {
    const offered = catalogueEntry(entry.id);
    return offered && isLaterEdition(offered.editionDate, entry.editionDate) ? [offered] : [];
  });
}

function isWanted({ id, editionDate }: HarbourEntry): boolean {
  const aboard = harbourAboard(id);
  if (!aboard || isLaterEdition(editionDate, aboard.entry.editionDate)) return true;
  // Fetching it again may mend a chart that could not be read.
  return chartsOf(aboard.set.id).some(({ status }) => status === "error");
}

const wantedOf = (entries: readonly HarbourEntry[]) =>
  [...new Map(entries.map((entry) => [entry.id, entry])).values()].filter(isWanted);

const sumOf = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);

/** What `downloadHarbours` would take, to show first. */
export async function sizeUpHarbours(selection: readonly HarbourEntry[]): Promise<HarbourLoad> {
  const entries = wantedOf(selection);
  const sizes = entries.flatMap(({ sizeBytes }) => sizeBytes ?? []);
  const ids = new Set(entries.map(({ id }) => id));
  const queued = harbourQueue()
    .filter((transfer) => !ids.has(entryOf(transfer).id))
    .map((each) => (each.promised?.sizeBytes ?? entryOf(each).sizeBytes ?? 0) - each.receivedBytes);
  const sizeBytes = sumOf(sizes);
  const largest = sizes.reduce((most, size) => Math.max(most, size), 0);
  const freeBytes = await fileStore.freeBytes();
  const fits = sizeBytes + largest + sumOf(queued) <= freeBytes;
  return { entries, sizeBytes, unsized: entries.length - sizes.length, freeBytes, fits };
}

let queueing: Promise<unknown> = Promise.resolve();

/** Queues those that are missing or outdated. One that is paused or failed carries on. */
export function downloadHarbours(entries: readonly HarbourEntry[]): Promise<void> {
  // One call at a time, so that a double tap queues nothing twice.
  const queued = queueing.then(async () => {
    for (const entry of wantedOf(entries)) await enqueue(entry);
  });
  queueing = queued.catch(() => {});
  return queued;
}

async function enqueue(offered: HarbourEntry): Promise<void> {
  const entry = { ...offered, distanceM: undefined };
  const earlier = transferOf(entry.id);
  if (earlier && !isLaterEdition(entry.editionDate, entryOf(earlier).editionDate)) {
    return resumeTransfer(earlier.id);
  }
  if (earlier) await cancelTransfer(earlier.id);
  await addTransfer(harbourTransfers.name, entry.name, entry);
}

/** Queues every later edition that the kept catalogue knows of, and gives their count. */
export async function updateAllHarbours(): Promise<number> {
  await loadHarbourCatalogue();
  const updates = harbourUpdates();
  await downloadHarbours(updates);
  return updates.length;
}

/** Frees a chart's space, and stops any download of it. */
export async function removeHarbour(id: string): Promise<void> {
  const transfer = transferOf(id);
  if (transfer) await cancelTransfer(transfer.id);
  const aboard = harbourAboard(id);
  if (aboard) await deleteChartSet(aboard.set.id);
}

export async function harbourStorage() {
  const aboard = harboursAboard();
  const sizeBytes = sumOf(aboard.map(({ set }) => set.sizeBytes));
  return { aboard, sizeBytes, freeBytes: await fileStore.freeBytes() };
}
