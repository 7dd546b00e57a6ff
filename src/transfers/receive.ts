import { ApiError } from "@/api/errors";
import { InputError } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import { checkRoomFor } from "@/files/workspace";
import { discardPieces, openPieces, storePiece } from "@/transfers/pieces";
import { updateTransfer } from "@/transfers/records";
import { describeReply } from "@/transfers/reply";
import type { Transfer, TransferKind } from "@/transfers/types";
import { formatFileSize } from "@/units/quantities";

/** A piece is stored at either limit, which bounds the memory used and what a kill loses. */
const PIECE_BYTES = 2 << 20;
const PIECE_MS = 2000;
const PROGRESS_MS = 200;
/** The server no longer has the bytes that were begun. */
const GONE_STATUSES = [404, 410, 412, 416];

/** The connection failed or ended early. Another try may get further. */
export class LinkLost extends Error {}

/** Nothing arrived for the link's stall time. */
export class LinkSilent extends InputError {}

type Guard = <T>(step: Promise<T>) => Promise<T>;
type NextChunk = () => Promise<Uint8Array | undefined>;

/** One try at fetching what the transfer still lacks. */
export async function receive(transfer: Transfer, kind: TransferKind, stop: AbortSignal) {
  if (!transfer.promised) await discardPieces(transfer.id);
  const held = (await openPieces(transfer.id)).size;
  transfer.receivedBytes = held;
  if (held === transfer.promised?.sizeBytes) return;

  const connection = new AbortController();
  const guard = guardOf(stop, kind.link.stallMs);
  const headers: Record<string, string> =
    held > 0 ? { Range: `bytes=${held}-`, "If-Range": `"${transfer.promised?.sha256}"` } : {};
  const asking = { signal: connection.signal, timeoutMs: kind.link.stallMs, headers };
  try {
    const reply = await guard(kind.ask(transfer, asking));
    const nextChunk = chunksOf(reply, guard);
    await accept(transfer, kind, reply);
    await storeBody(transfer, nextChunk);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.kind === "offline") throw new LinkLost(error.message);
    if (!transfer.promised || !GONE_STATUSES.includes(error.status ?? 0)) throw error;
    await startAfresh(transfer);
    throw new InputError("The server no longer has this file. Retry to start again.");
  } finally {
    connection.abort();
  }
}

export async function startAfresh(transfer: Transfer): Promise<void> {
  Object.assign(transfer, { promised: null, receivedBytes: 0 });
  await discardPieces(transfer.id);
}

/** Ends a wait on the network when the transfer is stopped or the link stays silent. */
function guardOf(stop: AbortSignal, stallMs: number): Guard {
  return (step) =>
    new Promise((resolve, reject) => {
      const stalled = `Nothing arrived for ${Math.ceil(stallMs / 1000)} s. Check the connection and retry.`;
      const timer = setTimeout(() => reject(new LinkSilent(stalled)), stallMs);
      const stopped = () => reject(new Error("Stopped."));
      stop.addEventListener("abort", stopped);
      if (stop.aborted) stopped();
      void step.then(resolve, reject).finally(() => {
        clearTimeout(timer);
        stop.removeEventListener("abort", stopped);
      });
    });
}

async function accept(transfer: Transfer, { link, headers }: TransferKind, reply: Response) {
  const { start, file } = describeReply(reply, headers);
  const continues = start === transfer.receivedBytes && file.sha256 === transfer.promised?.sha256;
  if (!continues) await startAfresh(transfer);
  if (!continues && start > 0) throw new LinkLost("The file changed on the server.");
  if (file.sizeBytes > link.mostBytes) {
    const [size, most] = [file.sizeBytes, link.mostBytes].map(formatFileSize);
    throw new InputError(`The file is ${size}, and this link takes ${most} at most.`);
  }
  // The import's copy stands beside the pieces for a moment.
  await checkRoomFor(2 * file.sizeBytes - start);
  if (!continues) transfer.promised = file;
  await updateTransfer(transfer);
}

/**
 * Gives the body's chunks, and then nothing. On iOS a cut before the first read is never reported,
 * so that read starts at once, and its silence counts as a cut.
 */
function chunksOf(reply: Response, guard: Guard): NextChunk {
  const reader = reply.body?.getReader();
  const read = async () => (await reader?.read().catch(() => undefined))?.value;
  let early: ReturnType<typeof read> | undefined = read();
  return () => {
    const first = early;
    early = undefined;
    return first ? guard(first).catch(() => undefined) : guard(read());
  };
}

async function storeBody(transfer: Transfer, nextChunk: NextChunk) {
  const sizeBytes = transfer.promised?.sizeBytes ?? 0;
  const waiting: Uint8Array[] = [];
  let [stored, arrived] = [transfer.receivedBytes, transfer.receivedBytes];
  let [storedAtMs, shownAtMs] = [0, 0];
  const flush = async () => {
    if (waiting.length > 0) await storePiece(transfer.id, stored, joinBytes(waiting.splice(0)));
    [stored, storedAtMs] = [arrived, Date.now()];
  };
  try {
    while (arrived < sizeBytes) {
      const chunk = await nextChunk();
      if (!chunk) throw new LinkLost("The connection was cut.");
      // Any excess is dropped, and the checksum judges the rest.
      waiting.push(chunk.subarray(0, sizeBytes - arrived));
      arrived = Math.min(sizeBytes, arrived + chunk.length);
      const nowMs = Date.now();
      if (arrived - stored >= PIECE_BYTES || nowMs - storedAtMs >= PIECE_MS) await flush();
      if (nowMs - shownAtMs >= PROGRESS_MS) [transfer.receivedBytes, shownAtMs] = [arrived, nowMs];
    }
  } finally {
    transfer.receivedBytes = arrived;
    await flush();
  }
}
