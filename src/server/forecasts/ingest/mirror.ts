import retry from "p-retry";

import { InputError, messageOf } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import type { Span } from "@/server/forecasts/ingest/inventory";

export interface Patience {
  /** How long a connection may stay silent. A slow one is left to finish. */
  silenceMs: number;
  retries: number;
  /** Doubled at each further retry. */
  firstPauseMs: number;
}

const PATIENCE: Patience = { silenceMs: 30_000, retries: 4, firstPauseMs: 1000 };
const MOST_INDEX_BYTES = 8 * 2 ** 20;
const MOST_STEP_BYTES = 256 * 2 ** 20;
const WHOLE_FILE = [{ start: 0, end: Infinity }];

/** Object stores answer 403 for a missing file when their listing is private. */
const ABSENT = new Set([403, 404, 410]);
const isWorthRetrying = (status: number) => status >= 500 || status === 408 || status === 429;

/** The mirror does not have the file, or not yet. */
export class AbsentError extends InputError {}

/** A web server that holds a centre's files. */
export class Mirror {
  private readonly root: URL;
  private readonly patience: Patience;

  constructor(address: string, patience: Partial<Patience> = {}) {
    const root = URL.canParse(address) ? new URL(address) : undefined;
    if (!root || !/^https?:$/.test(root.protocol) || root.username || root.password) {
      throw new InputError("A mirror's address starts with https:// or http:// and has no login.");
    }
    this.root = root;
    this.patience = { ...PATIENCE, ...patience };
  }

  text(path: string): Promise<string> {
    return this.ask(path, {}, async (_, chunks) =>
      new TextDecoder().decode(await pick(chunks, 0, WHOLE_FILE, MOST_INDEX_BYTES)),
    );
  }

  /** The bytes of some spans, given in file order, end to end. */
  async spans(path: string, spans: readonly Span[]): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    for (let left = spans; left.length > 0;) {
      const { start, end } = left[0];
      const range = `bytes=${start}-${end === Infinity ? "" : end - 1}`;
      const { bytes, count } = await this.ask(path, { range }, async (reply, chunks) => {
        // A server that ignores Range sends the whole file, and one pass serves every span.
        const isPart = reply.status === 206;
        if (isPart && !reply.headers.get("content-range")?.startsWith(`bytes ${start}-`)) {
          throw new InputError("The mirror sent other bytes than those asked for.");
        }
        const served = isPart ? [left[0]] : left;
        const picked = await pick(chunks, isPart ? start : 0, served, MOST_STEP_BYTES);
        return { bytes: picked, count: served.length };
      });
      parts.push(bytes);
      left = left.slice(count);
    }
    return joinBytes(parts);
  }

  /** An `InputError` is final, and any other failure is tried again. */
  private async ask<T>(path: string, headers: Record<string, string>, read: Reader<T>): Promise<T> {
    const { retries, firstPauseMs } = this.patience;
    try {
      return await retry(() => this.askOnce(path, headers, read), {
        retries,
        minTimeout: firstPauseMs,
        randomize: true,
      });
    } catch (error) {
      if (error instanceof InputError) throw error;
      throw new InputError(`The mirror failed ${retries + 1} times: ${messageOf(error)}.`);
    }
  }

  private async askOnce<T>(path: string, headers: Record<string, string>, read: Reader<T>) {
    const { silenceMs } = this.patience;
    // The root's query is kept, since it may hold an access token.
    const url = new URL(this.root);
    url.pathname = `${url.pathname.replace(/\/+$/, "")}/${path}`;
    const connection = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const heard = () => {
      clearTimeout(timer);
      const silence = new Error(`no answer for ${silenceMs / 1000} s`);
      timer = setTimeout(() => connection.abort(silence), silenceMs);
    };
    async function* chunksOf({ body }: Response) {
      for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
        heard();
        yield chunk;
      }
    }
    try {
      heard();
      const reply = await fetch(url, { headers, signal: connection.signal });
      if (reply.ok) return await read(reply, chunksOf(reply));
      if (isWorthRetrying(reply.status)) throw new Error(`HTTP ${reply.status}`);
      const Refusal = ABSENT.has(reply.status) ? AbsentError : InputError;
      throw new Refusal(`The mirror answered HTTP ${reply.status}.`);
    } catch (error) {
      if (error instanceof InputError) throw new retry.AbortError(error);
      // fetch keeps the real cause, such as a refused connection, inside a TypeError.
      const cause = (error as Error).cause as NodeJS.ErrnoException | undefined;
      throw new Error(cause?.message || cause?.code || messageOf(error), { cause: error });
    } finally {
      clearTimeout(timer);
      connection.abort();
    }
  }
}

type Reader<T> = (reply: Response, chunks: AsyncIterable<Uint8Array>) => Promise<T>;

/** Keeps the spans of a stream that starts at offset `at`, and stops reading after the last. */
async function pick(
  chunks: AsyncIterable<Uint8Array>,
  at: number,
  spans: readonly Span[],
  mostBytes: number,
): Promise<Uint8Array> {
  const kept: Uint8Array[] = [];
  const last = spans[spans.length - 1];
  let size = 0;
  for await (const chunk of chunks) {
    for (const { start, end } of spans) {
      const part = chunk.subarray(Math.max(start - at, 0), Math.max(end - at, 0));
      if (part.length > 0) kept.push(part);
      size += part.length;
    }
    if (size > mostBytes) throw new InputError(`The mirror sent over ${mostBytes / 2 ** 20} MB.`);
    at += chunk.length;
    if (at >= last.end) break;
  }
  if (at < (last.end === Infinity ? last.start : last.end)) {
    throw new Error("the file is shorter than its index says");
  }
  return joinBytes(kept);
}
