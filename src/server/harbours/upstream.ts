import { rm, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { InputError } from "@/bytes/errors";
import { joinBytes } from "@/bytes/source";
import { addressRules, type SourceAccess } from "@/server/harbours/upstreamHosts";
import { HOUR_MS } from "@/units/measures";

export interface UpstreamSettings extends SourceAccess {
  /** How long a connection may stay silent. A slow one is left to finish. */
  silenceMs?: number;
  retries?: number;
  /** Doubled at each further retry. */
  firstPauseMs?: number;
}

export interface Ask {
  mostBytes: number;
  signal?: AbortSignal;
  /** With validators such as If-None-Match, the answer may be an empty 304. */
  headers?: Record<string, string>;
  /** Awaited before every request, retries and redirects included, to keep a request rate. */
  pace?: () => Promise<unknown>;
}

export interface Answer {
  status: number;
  headers: Headers;
  /** Where the redirects ended. It may hold a key, so it is not for logs or clients. */
  url: string;
  sizeBytes: number;
}

/** Its message names a host at most, never a path, query or credential. */
export class UpstreamError extends InputError {
  constructor(
    message: string,
    /** Whether the same request may succeed later. */
    readonly isPassing = false,
    readonly status?: number,
  ) {
    super(message);
  }
}

export type Upstream = ReturnType<typeof upstream>;
type Reader<T> = (chunks: AsyncIterable<Uint8Array>) => Promise<T>;

const MOST_REDIRECTS = 5;
/** A longer Retry-After fails the call, and later ones until it has passed. */
const LONGEST_PAUSE_MS = 30_000;
const LONGEST_REST_MS = HOUR_MS;
const REDIRECTS = new Set([301, 302, 303, 307, 308]);

/** The one way in which the server talks to a chart source. */
export function upstream(settings: UpstreamSettings) {
  const { silenceMs = 30_000, retries = 2, firstPauseMs = 1000 } = settings;
  const rules = addressRules(settings);
  /** By host, so that one Retry-After holds back every caller. */
  const restingUntil = new Map<string, number>();

  async function waitForTurn(host: string, { signal, pace }: Ask) {
    const restMs = (restingUntil.get(host) ?? 0) - Date.now();
    if (restMs > LONGEST_PAUSE_MS) {
      const seconds = Math.ceil(restMs / 1000);
      throw new UpstreamError(`The chart source is busy. Try again in ${seconds} s.`, true, 429);
    }
    if (restMs > 0) await sleep(restMs, undefined, { signal });
    await pace?.();
  }

  /** One request, which ends in an answer or in the address of the next. */
  async function request<T>(url: URL, ask: Ask, read: Reader<T>) {
    const connection = new AbortController();
    const silence = `The chart source was silent for ${silenceMs / 1000} s.`;
    const timer = setTimeout(() => connection.abort(new UpstreamError(silence, true)), silenceMs);
    const tooLarge = new UpstreamError(
      `The chart source's file is over the limit of ${+(ask.mostBytes / 2 ** 20).toPrecision(4)} MB.`,
    );
    const lost = (error: unknown): never => {
      if (error instanceof UpstreamError) throw error;
      // fetch's own messages may quote the address or a header, so only the code is kept.
      const code = (error as { cause?: NodeJS.ErrnoException }).cause?.code ?? "no reply";
      throw new UpstreamError(
        `The chart source was out of reach, or cut the connection (${code}).`,
        true,
      );
    };
    let sizeBytes = 0;
    async function* chunksOf({ body }: Response) {
      try {
        for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
          timer.refresh();
          if ((sizeBytes += chunk.length) > ask.mostBytes) throw tooLarge;
          yield chunk;
        }
      } catch (error) {
        lost(error);
      }
    }
    try {
      const reply = await fetch(url, {
        redirect: "manual",
        headers: { "user-agent": "Fairlead", ...ask.headers, ...rules.credentialsFor(url) },
        signal: ask.signal ? AbortSignal.any([ask.signal, connection.signal]) : connection.signal,
      }).catch(lost);
      const { status, headers } = reply;
      const location = headers.get("location");
      if (REDIRECTS.has(status) && location) return location;
      if (!reply.ok && status !== 304) {
        const restMs = status === 429 || status === 503 ? retryAfterMs(headers) : 0;
        if (restMs > 0) restingUntil.set(url.host, Date.now() + restMs);
        const isPassing = status >= 500 || status === 408 || status === 429;
        throw new UpstreamError(`The chart source answered HTTP ${status}.`, isPassing, status);
      }
      if (Number(headers.get("content-length")) > ask.mostBytes) throw tooLarge;
      const body = await read(chunksOf(reply));
      return { status, headers, url: url.href, sizeBytes, body };
    } finally {
      clearTimeout(timer);
      connection.abort();
    }
  }

  async function follow<T>(address: string, ask: Ask, read: Reader<T>) {
    let url: URL | undefined;
    for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
      const next = rules.check(address, url);
      if (typeof next === "string") throw new UpstreamError(next);
      url = next;
      await waitForTurn(url.host, ask);
      const result = await request(url, ask, read);
      if (typeof result !== "string") return result;
      address = result;
    }
    throw new UpstreamError(`The chart source redirected more than ${MOST_REDIRECTS} times.`);
  }

  async function persist<T>(address: string, ask: Ask, read: Reader<T>) {
    for (let attempt = 0; ; attempt++) {
      try {
        return await follow(address, ask, read);
      } catch (error) {
        ask.signal?.throwIfAborted();
        if (!(error instanceof UpstreamError && error.isPassing) || attempt >= retries) throw error;
        await sleep(firstPauseMs * 2 ** attempt, undefined, { signal: ask.signal });
      }
    }
  }

  return {
    bytes: (address: string, ask: Ask): Promise<Answer & { body: Uint8Array }> =>
      persist(address, ask, async (chunks) => {
        const parts: Uint8Array[] = [];
        for await (const chunk of chunks) parts.push(chunk);
        return joinBytes(parts);
      }),

    /** Streams to a file, which is removed on failure. */
    async toFile(address: string, path: string, ask: Ask): Promise<Answer> {
      try {
        return await persist(address, ask, (chunks) => writeFile(path, chunks));
      } catch (error) {
        await rm(path, { force: true });
        throw error;
      }
    },
  };
}

/** Retry-After is in seconds, or a date. */
function retryAfterMs(headers: Headers): number {
  const value = headers.get("retry-after") ?? "";
  const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Math.min(ms || 0, LONGEST_REST_MS);
}
