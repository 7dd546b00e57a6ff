import { proxy } from "valtio/vanilla";

import { callApi } from "@/api/client";
import {
  getHarbourCatalogue,
  type HarbourEntry,
  type PackedCatalogue,
  unpackCatalogue,
} from "@/api/harbours";
import { messageOf } from "@/bytes/errors";
import { indexCatalogue } from "@/charts/harbour/search";
import { harbourTables } from "@/charts/harbour/tables";
import { runJob } from "@/jobs/runner";
import { log } from "@/platform/log";

/** A large catalogue is a few megabytes, and harbour Wi-Fi is slow. */
const TIMEOUT_MS = 120_000;

/** `revision` rises whenever the entries change. `loaded` tells none kept from not yet read. */
export const harbourCatalogue = proxy({
  revision: 0,
  count: 0,
  loaded: false,
  checking: false,
  /** When the server last answered. Null if it never has. */
  checkedAtMs: null as number | null,
  /** Why the last check failed, or could not be kept. */
  error: null as string | null,
});

let entries: readonly HarbourEntry[] = [];
let byId = new Map<string, HarbourEntry>();
/** The server's name for the catalogue that is on the disk. */
let known: string | undefined;
let loading: Promise<void> | undefined;
let checking: Promise<boolean> | undefined;

export const catalogueEntries = () => entries;
export const catalogueEntry = (id: string) => byId.get(id);

async function show(packed: PackedCatalogue): Promise<void> {
  const unpacked = unpackCatalogue(packed);
  await runJob(indexCatalogue(unpacked));
  entries = unpacked;
  byId = new Map(entries.map((entry) => [entry.id, entry]));
  harbourCatalogue.count = entries.length;
  harbourCatalogue.revision++;
}

/** Reads the kept catalogue, once. Never rejects: the next check fetches it anew. */
export function loadHarbourCatalogue(): Promise<void> {
  return (loading ??= readKept()
    .catch((error) => log.warn("Could not read the harbour catalogue", error))
    .finally(() => (harbourCatalogue.loaded = true)));
}

async function readKept(): Promise<void> {
  const [row] = await harbourTables.query<{ checkedAtMs: number; packed: string }>(
    "SELECT checkedAtMs, packed FROM harbour_catalogue",
  );
  if (!row) return;
  const packed: PackedCatalogue = JSON.parse(row.packed);
  await show(packed);
  known = packed.revision;
  harbourCatalogue.checkedAtMs = row.checkedAtMs;
}

/** Fetches the catalogue if it has changed. False if the server gave none; `error` says why. */
export function checkEditions(): Promise<boolean> {
  return (checking ??= check().finally(() => (checking = undefined)));
}

async function check(): Promise<boolean> {
  harbourCatalogue.checking = true;
  try {
    await loadHarbourCatalogue();
    const options = { timeoutMs: TIMEOUT_MS };
    const packed = await callApi(getHarbourCatalogue, { query: { known } }, options);
    if (packed.rows) await show(packed);
    Object.assign(harbourCatalogue, { checkedAtMs: Date.now(), error: null });
    await keep(packed).catch((error) => {
      known = undefined;
      harbourCatalogue.error = `The list could not be kept for use offline. ${messageOf(error)}`;
    });
    return true;
  } catch (error) {
    harbourCatalogue.error = messageOf(error);
    return false;
  } finally {
    harbourCatalogue.checking = false;
  }
}

async function keep(packed: PackedCatalogue): Promise<void> {
  const { checkedAtMs } = harbourCatalogue;
  if (packed.rows) {
    const sql = "REPLACE INTO harbour_catalogue VALUES (1, ?, ?)";
    await harbourTables.query(sql, [checkedAtMs, JSON.stringify(packed)]);
  } else {
    await harbourTables.query("UPDATE harbour_catalogue SET checkedAtMs = ?", [checkedAtMs]);
  }
  known = packed.revision;
}
