import type { z } from "zod";
import type { Endpoint, InputOf, ReplyOf } from "@/api/endpoint";
import { ApiError, refusalSchema } from "@/api/errors";
import { backendLink } from "@/platform/backend";

const DEFAULT_TIMEOUT_MS = 30_000;
const NO_SERVER = "This build of Fairlead has no server address, so it works offline only.";
const UNREACHABLE = "The server cannot be reached. Check your connection and try again.";
const TOO_SLOW = "The server took too long to answer. Try again.";
const STRANGE_REPLY = "The reply is not one that Fairlead knows. The Wi-Fi may want a login first.";
const NOT_BY_SATELLITE = "This is never fetched over the satellite link.";

interface ApiHooks {
  token?: () => string | null | undefined | Promise<string | null | undefined>;
  /** The server has answered 401 to the token that is still in use. */
  onUnauthorised?: () => void;
  /** Whether calls now go over the satellite link. */
  isOnSatellite?: () => boolean;
  /** Gives a reason to keep a call off the present link, or nothing to let it go. */
  linkPolicy?: (endpoint: Endpoint) => string | undefined;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  headers?: Record<string, string>;
}

const hooks: ApiHooks = {};

/** Sets the hooks that are given, and leaves the others. */
export function configureApi(changes: ApiHooks): void {
  Object.assign(hooks, changes);
}

/** The address that endpoints' paths follow. Throws an offline `ApiError` if there is none. */
export function apiBase(): string {
  const origin = backendLink.origin();
  if (!origin) throw new ApiError("offline", NO_SERVER);
  return `${origin.replace(/\/+$/, "")}/api`;
}

/** Throws an offline `ApiError` if the link in force must not carry the call. */
export function checkLinkTakes(endpoint: Endpoint): void {
  if (endpoint.neverBySatellite && hooks.isOnSatellite?.()) {
    throw new ApiError("offline", NOT_BY_SATELLITE);
  }
  const objection = hooks.linkPolicy?.(endpoint);
  if (objection) throw new ApiError("offline", objection);
}

/** Calls an endpoint that answers in JSON. The timeout covers the whole reply. */
export function callApi<E extends Endpoint & { reply: z.ZodType }>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions = {},
): Promise<ReplyOf<E>> {
  const timeoutMs = Math.max(
    options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    backendLink.leastTimeoutMs ?? 0,
  );
  return exchange(endpoint, input as Input, { ...options, timeoutMs }, async (response) => {
    const reply = endpoint.reply.safeParse(jsonIn(await response.text()));
    if (!reply.success) throw new ApiError("offline", STRANGE_REPLY);
    return reply.data as ReplyOf<E>;
  });
}

/** For a reply to stream. The timeout ends with the headers; the signal also stops the body. */
export function apiFetch<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions = {},
): Promise<Response> {
  return exchange(endpoint, input as Input, options, async (response) => response);
}

interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** The path and query of a call, under `apiBase()`. */
function pathOf({ path }: Endpoint, { params = {}, query = {} }: Input): string {
  const escape = (value: unknown) => encodeURIComponent(String(value));
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = pairs.map(([name, value]) => `${name}=${escape(value)}`).join("&");
  return path.replace(/{(\w+)}/g, (_, name) => escape(params[name])) + (search && `?${search}`);
}

async function exchange<T>(
  endpoint: Endpoint,
  input: Input,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, headers }: CallOptions,
  read: (response: Response) => Promise<T>,
): Promise<T> {
  const url = apiBase() + pathOf(endpoint, input);
  checkLinkTakes(endpoint);
  const token = await hooks.token?.();

  const stop = new AbortController();
  if (signal?.aborted) stop.abort();
  signal?.addEventListener("abort", () => stop.abort(), { once: true });
  const timer = setTimeout(() => stop.abort(), timeoutMs);
  try {
    const response = await backendLink.fetch(url, {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...(endpoint.body && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: endpoint.body && JSON.stringify(input.body),
      signal: stop.signal,
    });
    if (response.ok) return await read(response);
    const refusal = refusalSchema.safeParse(jsonIn(await response.text())).data;
    // A marina's login page or a proxy is not the server, and must not sign anyone out.
    if (!refusal) throw new ApiError("offline", `${UNREACHABLE} (HTTP ${response.status})`);
    if (response.status === 401 && token && token === (await hooks.token?.())) {
      hooks.onUnauthorised?.();
    }
    throw new ApiError("refused", refusal.error, response.status, refusal.field);
  } catch (error) {
    if (signal?.aborted) throw error;
    // Android gives the part of a reply that came in time, which must not pass for a strange one.
    if (stop.signal.aborted) throw new ApiError("timeout", TOO_SLOW);
    throw error instanceof ApiError ? error : new ApiError("offline", UNREACHABLE);
  } finally {
    clearTimeout(timer);
  }
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
