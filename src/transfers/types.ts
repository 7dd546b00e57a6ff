import type { ByteSource } from "@/bytes/source";

/** What the server said of the file, by which a later try asks for the very same bytes. */
export interface Promised {
  sizeBytes: number;
  sha256: string;
  /** Names these bytes to the server once it has newer ones, as a forecast's run does. */
  version: string | null;
}

export interface Transfer {
  id: string;
  /** Names its `TransferKind`. */
  kind: string;
  name: string;
  /** Whatever its kind needs to ask for the file. It is stored as JSON. */
  request: unknown;
  state: "queued" | "running" | "checking" | "waiting" | "paused" | "error";
  promised: Promised | null;
  receivedBytes: number;
  /** Why it failed. */
  message: string | null;
}

/** Kinds that name the same link share its slots. */
export interface TransferLink {
  slots: number;
  mostBytes: number;
  /** How long the link may be silent. */
  stallMs: number;
  /** The first wait after a cut. Each fruitless try doubles it. */
  retryMs: number;
  /** Runs before a transfer's first try, and throws to keep it off the link. */
  admit?(transfer: Transfer, stop: AbortSignal): Promise<void>;
  /** Wraps each try, on a link that must be opened and closed. */
  around?(attempt: () => Promise<void>, stop: AbortSignal): Promise<void>;
}

export const INTERNET: TransferLink = {
  slots: 2,
  mostBytes: Infinity,
  stallMs: 60_000,
  retryMs: 1000,
};

interface Asking {
  signal: AbortSignal;
  timeoutMs: number;
  /** The Range and If-Range of a resumed transfer. */
  headers: Record<string, string>;
}

/** What a feature hands to the queue to have its files fetched. */
export interface TransferKind {
  name: string;
  link: TransferLink;
  /** The reply's headers that describe the whole file. Its ETag must be the SHA-256 in quotes. */
  headers: { length: string; sha256: string; version?: string };
  /** How often to find the server out of reach before failing. Without it, waits for ever. */
  offlineTries?: number;
  /** Throws `ApiError`, as `apiFetch` does. */
  ask(transfer: Transfer, asking: Asking): Promise<Response>;
  /** Takes the checked file, which is removed afterwards. Usually calls `importTransfer`. */
  complete(transfer: Transfer, file: ByteSource, signal: AbortSignal): Promise<void>;
}
