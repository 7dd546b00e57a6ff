import pLimit from "p-limit";

import type { HarbourEntry } from "@/api/harbours";
import { harbourAboard, harboursAboard, isLaterEdition } from "@/charts/harbour/aboard";
import { catalogueEntry } from "@/charts/harbour/catalogue";
import { entryOf, harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { chartsOf, deleteChartSet } from "@/charts/library/store";
import { fileStore } from "@/platform/files";
import { addTransfer, cancelTransfer, resumeTransfer, transferQueue } from "@/transfers/queue";
import type { Transfer } from "@/transfers/types";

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

export function harbourQueue(): Transfer[] {
  return transferQueue.transfers.filter(({ kind }) => kind === harbourTransfers.name);
}

const transferOf = (id: string) => harbourQueue().find((transfer) => entryOf(transfer).id === id);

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

/** One call at a time, so that a double tap queues nothing twice. */
const inTurn = pLimit(1);

/** Queues those that are missing or outdated. One that is paused or failed carries on. */
export function downloadHarbours(entries: readonly HarbourEntry[]): Promise<void> {
  return inTurn(async () => {
    for (const entry of wantedOf(entries)) await enqueue(entry);
  });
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

/** Frees a chart's space, and stops any download of it. */
export async function removeHarbour(id: string): Promise<void> {
  const transfer = transferOf(id);
  if (transfer) await cancelTransfer(transfer.id);
  const aboard = harbourAboard(id);
  if (aboard) await deleteChartSet(aboard.set.id);
}
