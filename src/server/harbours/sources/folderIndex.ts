import { readFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { harbourEntrySchema } from "@/api/harbours";
import { readExchangeCatalog } from "@/charts/s57/read/exchangeCatalog";
import { describeChartFile } from "@/server/harbours/chartFile";
import { withScratch, writeWhole } from "@/server/harbours/disk";
import { packItem } from "@/server/harbours/sources/folderPack";
import type { FolderItem } from "@/server/harbours/sources/folderScan";

const readingSchema = z.object({
  stamp: z.string(),
  /** The date that the chart gives itself. */
  ownDate: z.string().nullable(),
  /** Its revision is the SHA-256 of what is delivered. */
  listing: harbourEntrySchema.extend({ editionDate: z.string(), revision: z.string() }),
});

/** What our readers made of an item. */
export type Reading = z.infer<typeof readingSchema>;

const INDEX_FILE = "folder-index.json";

/** An index that is missing or damaged costs only the time to read the charts again. */
export function loadReadings(stateDir: string): Promise<Reading[]> {
  return readFile(path.join(stateDir, INDEX_FILE), "utf8")
    .then((text) => z.array(readingSchema).parse(JSON.parse(text)))
    .catch(() => []);
}

export function saveReadings(stateDir: string, readings: Reading[]): Promise<void> {
  return writeWhole(path.join(stateDir, INDEX_FILE), JSON.stringify(readings));
}

/** The app updates on a later date, so a chart corrected under its old date needs a new one. */
function editionDateOf(ownDate: string | null, modifiedMs: number, before?: Reading): string {
  const date = ownDate ?? new Date(modifiedMs).toISOString();
  if (!before || date > before.listing.editionDate) return date;
  const isOlderEdition = ownDate && before.ownDate && ownDate < before.ownDate;
  if (isOlderEdition) return date;
  return new Date(Math.max(Date.now(), Date.parse(before.listing.editionDate) + 1)).toISOString();
}

/** A cell's own name is a code, by which nobody would search. */
async function titleOf(root: string, { catalogue, fileName }: FolderItem) {
  if (!catalogue) return undefined;
  const entries = await readFile(path.join(root, catalogue))
    .then(readExchangeCatalog)
    .catch(() => []);
  const base = fileName.replace(".zip", ".000");
  const title = entries.find((entry) => entry.path.toUpperCase().endsWith(base))?.title.trim();
  return title && !/\.\d{3}$/.test(title) ? title : undefined;
}

export function readItem(
  root: string,
  item: FolderItem,
  stateDir: string,
  before?: Reading,
  signal?: AbortSignal,
): Promise<Reading> {
  return withScratch(stateDir, async (scratch) => {
    const { id, stamp, isCell } = item;
    const revision = await packItem(root, item, isCell ? scratch : undefined, signal);
    const file = isCell ? scratch : path.join(root, item.files[0]);
    if (revision === before?.listing.revision) return { ...before, stamp };
    const facts = await describeChartFile(file, item.fileName);
    const editionDate = editionDateOf(facts.editionDate, item.modifiedMs, before);
    const title = await titleOf(root, item);
    const name = title ? `${title} (${facts.name})` : facts.name;
    const listing = { ...facts, id, name, editionDate, revision, country: null, licence: null };
    return { stamp, ownDate: facts.editionDate, listing };
  });
}
