import { InputError } from "@/bytes/errors";
import { TRANSFERS_FOLDER } from "@/files/folders";
import { checksumOf } from "@/platform/checksum";
import { openPieces } from "@/transfers/pieces";
import { LinkLost, receive, startAfresh } from "@/transfers/receive";
import type { Transfer, TransferKind } from "@/transfers/types";

const LONGEST_WAIT_MS = 30_000;

/** Takes a transfer from wherever it stands to its kind's completion, or throws. */
export async function carry(transfer: Transfer, kind: TransferKind, signal: AbortSignal) {
  transfer.receivedBytes = (await openPieces(transfer.id)).size;
  checkStop(signal);
  await kind.link.admit?.(transfer, signal);
  // A link that is paid by the minute is not opened for a file that is all here.
  if (transfer.receivedBytes !== transfer.promised?.sizeBytes) {
    await receiveAll(transfer, kind, signal);
  }
  checkStop(signal);
  transfer.state = "checking";
  const file = await openPieces(transfer.id);
  const checksum = await checksumOf(file, `${TRANSFERS_FOLDER}/${transfer.id}/whole`, signal);
  if (checksum !== transfer.promised?.sha256) {
    await startAfresh(transfer);
    throw new InputError("The file was damaged on the way. Retry to fetch it again.");
  }
  await kind.complete(transfer, file, signal);
}

async function receiveAll(transfer: Transfer, kind: TransferKind, signal: AbortSignal) {
  // Measured from the furthest point, or a server that always starts over would never be given up.
  let furthest = transfer.receivedBytes;
  let fruitless = 0;
  for (;;) {
    try {
      checkStop(signal);
      transfer.state = "running";
      const attempt = () => receive(transfer, kind, signal);
      return await (kind.link.around?.(attempt, signal) ?? attempt());
    } catch (error) {
      if (!(error instanceof LinkLost) || signal.aborted) throw error;
      fruitless = transfer.receivedBytes > furthest ? 0 : fruitless + 1;
      furthest = Math.max(furthest, transfer.receivedBytes);
      if (fruitless >= (kind.offlineTries ?? Infinity)) throw error;
      transfer.state = "waiting";
      await rest(Math.min(LONGEST_WAIT_MS, kind.link.retryMs * 2 ** fruitless), signal);
    }
  }
}

/** It comes before each change of state too, which would otherwise undo a pause. */
export function checkStop(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("Stopped.");
}

/** Waits, but not past a stop. */
export function rest(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const wake = () => {
      clearTimeout(timer);
      signal.removeEventListener("abort", wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener("abort", wake);
  });
}
