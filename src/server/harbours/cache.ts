import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { join } from "node:path";

import pLimit from "p-limit";

import { STILL_FETCHING } from "@/api/harbours";
import { InputError } from "@/bytes/errors";
import { Refusal } from "@/server/core/refusal";
import { describeChartFile } from "@/server/harbours/chartFile";
import { BadDelivery, LATE, refusalFor, tooSlow, within } from "@/server/harbours/faults";
import type {
  Delivered,
  HarbourCharts,
  Listing,
  SourceContext,
} from "@/server/harbours/harbourCharts";
import type { Copy, CopyShelf } from "@/server/harbours/shelf";

const FETCHES_AT_ONCE = 4;
/** A source that has failed is left alone this long, if there is a copy to serve. */
const REST_MS = 60_000;
/** Nobody waits longer than this to hear that a copy is probably still good. */
const RECHECK_PATIENCE_MS = 3000;

export interface CacheTimes {
  /** How long a copy is served before the source is asked again. */
  recheckMs: number;
  /** How long a caller is kept waiting. The fetch goes on, and the caller asks again. */
  patienceMs: number;
  /** When a fetch is given up. */
  deadlineMs: number;
}

interface Flight {
  result: Promise<Copy>;
  waiting: number;
}

const editionOf = ({ revision, editionDate }: Listing) => revision ?? editionDate ?? "";

/** Gives the checked copy of a chart, and fetches it once however many ask. */
export class HarbourCache {
  private readonly flights = new Map<string, Flight>();
  private readonly limit = pLimit(FETCHES_AT_ONCE);
  private readonly closing = new AbortController();
  private readonly trims = pLimit(1);
  private readonly swept: Promise<void>;

  constructor(
    private readonly source: HarbourCharts,
    private readonly shelf: CopyShelf,
    private readonly times: CacheTimes,
    private readonly log: SourceContext["log"],
  ) {
    const { signal } = this.closing;
    this.swept = shelf.sweep(signal).catch((error) => {
      if (!signal.aborted) log.warn({ err: error }, "leftovers not removed");
    });
  }

  async copyOf(listing: Listing): Promise<Copy> {
    const held = await this.shelf.find(listing.id);
    if (held && this.isFresh(held, listing)) return held;
    const isCurrent = held && editionOf(held.listing) === editionOf(listing);
    const key = JSON.stringify([listing.id, editionOf(listing)]);
    const flight = this.flights.get(key) ?? this.launch(key, listing);
    const patienceMs = Math.min(this.times.patienceMs, isCurrent ? RECHECK_PATIENCE_MS : Infinity);
    flight.waiting++;
    try {
      const copy = await within(patienceMs, flight.result).catch((error) => {
        this.land(key, flight);
        throw error;
      });
      if (copy !== LATE) return copy;
    } finally {
      flight.waiting--;
    }
    if (isCurrent) return held;
    const message = "The server is still fetching this chart from its source. Try again shortly.";
    throw new Refusal(STILL_FETCHING, message, undefined, { "Retry-After": "2" });
  }

  async close(): Promise<void> {
    this.closing.abort();
    await Promise.allSettled([...this.flights.values()].map(({ result }) => result));
    await Promise.all([this.swept, this.trims(() => {})]);
  }

  /** It looks at every copy, so no caller waits for it. */
  private trimSoon(): void {
    if (this.trims.pendingCount > 0) return;
    this.trims(() => this.shelf.trim()).catch((error) =>
      this.log.warn({ err: error }, "cache not trimmed"),
    );
  }

  private isFresh({ asked, validator }: Copy, listing: Listing): boolean {
    if (asked.edition !== editionOf(listing)) return false;
    const ageMs = Date.now() - asked.atMs;
    if (asked.failed) return ageMs < Math.min(REST_MS, this.times.recheckMs);
    // With neither an edition nor a validator, only fetching it again shows a change.
    return ageMs < this.times.recheckMs || (!validator && asked.edition !== "");
  }

  private launch(key: string, listing: Listing): Flight {
    const result = this.limit(() => this.refresh(listing)).catch((error) => {
      this.log.warn({ id: listing.id, err: error }, "chart not fetched");
      throw refusalFor(error);
    });
    const flight = { result, waiting: 0 };
    this.flights.set(key, flight);
    const land = () => this.land(key, flight);
    // A failure that nobody heard is kept for whoever asks again, or they would ask for ever.
    result.then(land, () => flight.waiting === 0 && setTimeout(land, REST_MS).unref());
    return flight;
  }

  private land(key: string, flight: Flight): void {
    if (this.flights.get(key) === flight) this.flights.delete(key);
  }

  private refresh(listing: Listing): Promise<Copy> {
    const startMs = Date.now();
    const edition = editionOf(listing);
    return this.shelf.alone(listing.id, this.closing.signal, async (scratch) => {
      const held = await this.shelf.find(listing.id);
      const wasJustAsked = held?.asked.edition === edition && held.asked.atMs > startMs;
      if (held && (wasJustAsked || this.isFresh(held, listing))) return held;
      const current = held && editionOf(held.listing) === edition ? held : undefined;
      const asked = (failed: boolean) => ({ atMs: Date.now(), edition, failed });
      try {
        const to = join(scratch, "file");
        const delivered = await this.deliver(listing.id, to, current?.validator);
        const isNew = delivered !== "unchanged";
        const file = isNew ? await check(to, delivered) : current;
        if (!file) throw new Error("The source sent no file, and there is no copy.");
        const copy = { ...file, listing, asked: asked(false) };
        await this.shelf.keep(copy, isNew ? to : undefined);
        if (isNew) this.trimSoon();
        return copy;
      } catch (error) {
        // An earlier edition stands in while the source is down, but does not hide a bad new one.
        if (!held || (!current && error instanceof BadDelivery)) throw error;
        this.log.warn({ id: listing.id, err: error }, "serving the cached chart");
        // A full disk must not keep the copy from being served.
        await this.shelf.keep({ ...held, asked: asked(true) }).catch(() => {});
        return held;
      }
    });
  }

  private async deliver(id: string, to: string, validator: string | undefined) {
    this.closing.signal.throwIfAborted();
    const stop = new AbortController();
    const abort = () => stop.abort();
    this.closing.signal.addEventListener("abort", abort);
    const timer = setTimeout(abort, this.times.deadlineMs);
    // Raced, so that a source which ignores the signal still frees its place.
    const stopped = new Promise<never>((_, reject) =>
      stop.signal.addEventListener("abort", () => reject(tooSlow())),
    );
    try {
      const order = { to, validator, signal: stop.signal };
      return await Promise.race([stopped, this.source.deliver(id, order)]);
    } finally {
      clearTimeout(timer);
      this.closing.signal.removeEventListener("abort", abort);
    }
  }
}

async function check(path: string, { fileName, validator, sha256: promised }: Delivered) {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  const sha256 = hash.digest("hex");
  if (promised && promised.toLowerCase() !== sha256) {
    throw new BadDelivery("The source's file does not match its checksum. Try again later.");
  }
  const { sizeBytes } = await describeChartFile(path, fileName).catch((error) => {
    if (!(error instanceof InputError)) throw error;
    throw new BadDelivery(`The source's file cannot be used. ${error.message}`);
  });
  return { fileName, validator, sha256, length: sizeBytes };
}
