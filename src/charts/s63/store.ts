import { proxy } from "valtio/vanilla";

import type { Shelf } from "@/charts/library/importer";
import { chartTables } from "@/charts/library/tables";
import { IHO_KEY, isIhoKey, type PublicKey, readPublicKey } from "@/charts/s63/scheme/keys";
import type { CellPermit } from "@/charts/s63/scheme/permits";
import { SseError } from "@/charts/s63/scheme/sse";
import type { Job } from "@/jobs/job";
import { persisted } from "@/settings/persisted";

export interface HeldPermit extends CellPermit {
  /** When its file was made, in digits that sort. */
  issued: string;
}

/** What is known of a cell apart from its files. */
export interface CellRecord {
  /** One for each supplier, still encrypted. */
  permits: HeldPermit[];
  /** Its last permit line could not be read. */
  isMalformed?: boolean;
  /** The set that it was not copied from, for want of a permit. */
  skippedIn?: string;
}

export interface ListedPermit {
  supplier: string;
  cell: string;
  /** ISO date. */
  expiry: string;
  isSubscription: boolean;
}

/** By cell, without those known to be damaged or another device's. `isRead` follows start-up's check. */
export const permitStore = proxy({ permits: [] as ListedPermit[], isRead: false });

export const adminKey = proxy({ key: { ...IHO_KEY } as PublicKey, isIho: true });

export const isoDate = (digits: string) => digits.replace(/^(\d{4})(\d\d)/, "$1-$2-");

let records: ReadonlyMap<string, CellRecord> = new Map();

export const cellRecords = () => records;

export async function loadPermits(sound = "TRUE"): Promise<void> {
  const rows = await chartTables.query<{ key: string; record: string }>(
    `SELECT * FROM s63_records WHERE ${sound}`,
  );
  records = new Map(rows.map(({ key, record }) => [key, JSON.parse(record) as CellRecord]));
}

export function listPermits(permits: readonly CellPermit[]): void {
  permitStore.permits = permits
    .map(({ supplier, cell, expiry, isSubscription }) => {
      return { supplier, cell, expiry: isoDate(expiry), isSubscription };
    })
    .sort((a, b) => Number(a.cell > b.cell) - Number(a.cell < b.cell));
}

const RECORDS_A_STATEMENT = 500;

/** Prepared in steps, since a world-wide set has a record for each of 20,000 cells. */
export function* saveRecords(
  shelf: Pick<Shelf, "alsoSave">,
  changed: ReadonlyMap<string, CellRecord>,
  usable: readonly CellPermit[],
): Job<void> {
  const batches: Record<string, CellRecord>[] = [];
  const next = new Map<string, CellRecord>();
  for (const [cell, record] of records) {
    if (next.set(cell, record).size % RECORDS_A_STATEMENT === 0) yield;
  }
  let count = 0;
  for (const [cell, record] of changed) {
    if (count++ % RECORDS_A_STATEMENT === 0) {
      batches.push({});
      yield;
    }
    next.set(cell, record);
    batches[batches.length - 1][cell] = record;
  }
  shelf.alsoSave({
    async save(tx) {
      for (const batch of batches) {
        await tx.query("REPLACE INTO s63_records SELECT key, value FROM json_each(?)", [
          JSON.stringify(batch),
        ]);
      }
    },
    publish() {
      records = next;
      listPermits(usable);
    },
  });
}

let keyRead: Promise<void> | undefined;

/** A change to the key is saved only once this has been called. */
export const loadAdminKey = () => (keyRead ??= persisted("s63AdminKey", adminKey));

export function hasExpired({ expiry }: PublicKey, nowMs: number): boolean {
  return expiry !== undefined && isoDate(expiry) < new Date(nowMs).toISOString().slice(0, 10);
}

/** Throws SSE 08 or 22, and then the installed key stays. */
export function importAdminKey(bytes: Uint8Array, nowMs = Date.now()): void {
  const key = readPublicKey(bytes);
  if (hasExpired(key, nowMs)) throw new SseError(22);
  Object.assign(adminKey, { key, isIho: isIhoKey(key) });
}

export function resetAdminKey(): void {
  Object.assign(adminKey, { key: { ...IHO_KEY }, isIho: true });
}
