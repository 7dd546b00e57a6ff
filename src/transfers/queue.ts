import { proxy } from "valtio/vanilla";

import { messageOf } from "@/bytes/errors";
import { damagedRows, withoutDamaged } from "@/files/damaged";
import { TRANSFERS_FOLDER } from "@/files/folders";
import { reportProblem } from "@/files/imports";
import { closeImport } from "@/files/library";
import { databaseFile } from "@/files/soundness";
import { fileStore } from "@/platform/files";
import { newId } from "@/platform/ids";
import { log } from "@/platform/log";
import { carry } from "@/transfers/carry";
import { discardPieces, openPieces } from "@/transfers/pieces";
import {
  deleteTransferRow,
  insertTransfer,
  selectTransfers,
  transferTables,
  updateTransfer,
} from "@/transfers/records";
import type { Transfer, TransferKind } from "@/transfers/types";

/** In the order asked for. A transfer leaves when it is complete or cancelled. */
export const transferQueue = proxy({ transfers: [] as Transfer[] });

const ROWS = {
  tables: transferTables,
  table: "transfers",
  columns: ["record"],
  noun: "download",
  advice: "Ask for it again.",
};

let kinds: readonly TransferKind[] = [];
let markLoaded: () => void;
const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
const active = new Map<string, { kind: TransferKind; stop: AbortController; end: Promise<void> }>();

/** Carries on with what the last run left. Await it before `startImports`. Never rejects. */
export async function startTransfers(known: readonly TransferKind[]): Promise<void> {
  kinds = known;
  try {
    const transfers = await withoutDamaged(ROWS, selectTransfers);
    for (const transfer of transfers) {
      // The transfer hands its file over again, so the importer must not carry on with it too.
      await closeImport(transfer.id);
      transfer.receivedBytes = (await openPieces(transfer.id)).size;
      if (!isHalted(transfer)) transfer.state = "queued";
    }
    transferQueue.transfers = transfers;
    const mayLackSome = databaseFile.isDamaged || damagedRows[ROWS.table];
    for (const id of await fileStore.list(TRANSFERS_FOLDER))
      if (!mayLackSome && !find(id)) await discardPieces(id);
  } catch (error) {
    reportProblem("Storage", messageOf(error));
  }
  markLoaded();
  fillSlots();
}

/** Gives the transfer's id once it is stored. Asking for what is already queued resumes that. */
export async function addTransfer(kind: string, name: string, request: unknown): Promise<string> {
  await loaded;
  const asked = JSON.stringify(request);
  const same = transferQueue.transfers.find(
    (other) => other.kind === kind && JSON.stringify(other.request) === asked,
  );
  if (same) return resumeTransfer(same.id).then(() => same.id);
  const transfer: Transfer = {
    id: newId(),
    kind,
    name,
    request: JSON.parse(asked),
    state: "queued",
    promised: null,
    receivedBytes: 0,
    message: null,
  };
  transferQueue.transfers.push(transfer);
  await insertTransfer(transfer).catch((error) => {
    unlist(transfer.id);
    throw error;
  });
  fillSlots();
  return transfer.id;
}

export async function pauseTransfer(id: string): Promise<void> {
  const transfer = find(id);
  if (!transfer) return;
  transfer.state = "paused";
  await halt(id);
  await settle(transfer, "paused");
}

/** Carries on with a paused transfer, or retries a failed one. */
export async function resumeTransfer(id: string): Promise<void> {
  const transfer = find(id);
  if (!transfer || !isHalted(transfer)) return;
  await active.get(id)?.end;
  await settle(transfer, "queued");
  fillSlots();
}

export async function cancelTransfer(id: string): Promise<void> {
  unlist(id);
  await halt(id);
  await forget(id);
}

/** Takes what is running off its connection, to carry on over the link now in force. */
export function restartTransfers(): void {
  for (const { stop } of active.values()) stop.abort();
}

export const isHalted = ({ state }: Pick<Transfer, "state">) =>
  state === "paused" || state === "error";

const find = (id: string) => transferQueue.transfers.find((transfer) => transfer.id === id);

function unlist(id: string): void {
  transferQueue.transfers = transferQueue.transfers.filter((transfer) => transfer.id !== id);
}

function halt(id: string): Promise<void> | undefined {
  active.get(id)?.stop.abort();
  return active.get(id)?.end;
}

/** On a full disk the state may not be saved. It still shows, and the next start tries again. */
async function settle(transfer: Transfer, state: Transfer["state"], message: string | null = null) {
  Object.assign(transfer, { state, message });
  await updateTransfer(transfer).catch((error) => log.warn("Could not save a transfer", error));
}

async function forget(id: string): Promise<void> {
  try {
    await deleteTransferRow(transferTables, id);
    await discardPieces(id);
  } catch (error) {
    reportProblem("Storage", `A download could not be removed. ${messageOf(error)}`);
  }
}

function fillSlots(): void {
  for (const transfer of transferQueue.transfers) {
    const kind = kinds.find(({ name }) => name === transfer.kind);
    if (!kind || transfer.state !== "queued" || active.has(transfer.id)) continue;
    const busy = [...active.values()].filter((other) => other.kind.link === kind.link).length;
    if (busy >= kind.link.slots) continue;
    const stop = new AbortController();
    const end = see(transfer, kind, stop.signal).finally(() => {
      active.delete(transfer.id);
      fillSlots();
    });
    active.set(transfer.id, { kind, stop, end });
  }
}

async function see(transfer: Transfer, kind: TransferKind, signal: AbortSignal): Promise<void> {
  try {
    await carry(transfer, kind, signal);
  } catch (error) {
    if (!signal.aborted) await settle(transfer, "error", messageOf(error));
    else if (!isHalted(transfer)) transfer.state = "queued";
    return;
  }
  unlist(transfer.id);
  await forget(transfer.id);
}
