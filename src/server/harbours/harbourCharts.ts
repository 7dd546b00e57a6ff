import type { Logger } from "pino";

import type { HarbourEntry } from "@/api/harbours";

/** An entry, and what only the server needs to know of it. */
export interface Listing extends HarbourEntry {
  /** Changes whenever the file does, for a source that can tell more finely than by date. */
  revision?: string;
}

interface DeliveryOrder {
  /** The file to write. Its folder exists, and the service removes it after a failure. */
  to: string;
  /** Aborts at shutdown, and when the source has taken too long. */
  signal: AbortSignal;
  /** The `validator` of the copy that the service holds of this edition. */
  validator?: string;
}

export interface Delivered {
  /** A name for the file, with its extension. */
  fileName: string;
  /** In hexadecimal, if the source promises one. The service checks it. */
  sha256?: string;
  /** Such as an ETag. With one, the service asks again from time to time. */
  validator?: string;
}

/**
 * A source of harbour charts. The service caches what it delivers, checks that it is a chart and
 * draws the previews. An `InputError`'s message is shown to the sailor, so it holds no address or
 * secret. Any other error is only logged.
 */
export interface HarbourCharts {
  /** Called for every request: give the same array for as long as nothing has changed. */
  list(): Promise<readonly Listing[]>;
  describe(id: string): Promise<Listing | undefined>;
  /** Writes the chart's file, or finds that the copy named by `validator` is still good. */
  deliver(id: string, order: DeliveryOrder): Promise<Delivered | "unchanged">;
  /** Stops any background work. */
  close?(): unknown;
}

/** What a source is opened with, beside its settings. */
export interface SourceContext {
  /** A folder of its own that outlives the process. Other processes may share it. */
  stateDir: string;
  log: Pick<Logger, "info" | "warn">;
}
