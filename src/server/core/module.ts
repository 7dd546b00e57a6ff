import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Context } from "hono";
import type { Logger } from "pino";
import type { z } from "zod";
import type { CheckedInputOf, Endpoint, RateLimit, ReplyOf } from "@/api/endpoint";
import type { Database } from "@/server/core/database";

export type Mode = "local" | "production";

export interface Caller {
  id: string;
  email: string;
  fullUnlocked: boolean;
  unlockedAt: Date | null;
}

/** Finds whose a bearer token is. */
export type Authenticator = (token: string) => Promise<Caller | null | undefined>;

/** A checked request. `c` is Hono's context, for headers and the abort signal. */
export type Call<E extends Endpoint> = CheckedInputOf<E> & {
  c: Context;
  /** For an open endpoint with a paid option. Refuses a caller who lacks the full tier. */
  requireFull(): Promise<void>;
} & (E["access"] extends "anyone" ? unknown : { user: Caller; token: string });

/** Returns the reply, or a `Response` for a file. Throws `Refusal` to say no. */
export type Handler<E extends Endpoint> = (
  call: Call<E>,
) => Promise<ReplyOf<E> | Response> | ReplyOf<E> | Response;

/** Counts one call against a key, and throws a 429 `Refusal` when the key is over its limit. */
export type Limiter = (key: string) => Promise<void>;

export interface ModuleContext<Settings = unknown> {
  db: Database;
  settings: Settings;
  log: Logger;
  mode: Mode;
  dataDir: string;
  /** The origin at which users reach the server. */
  publicUrl: string;
  handle<E extends Endpoint>(endpoint: E, handler: Handler<E>): void;
  /** For pages and protocols that are not endpoints. Its paths are under /api. */
  app: OpenAPIHono;
  authenticateWith(authenticator: Authenticator): void;
  limiter(name: string, limit: RateLimit): Limiter;
  addressOf(c: Context): string;
  /** Runs at shutdown, after the last request and before the database closes. */
  onClose(close: () => unknown): void;
}

/** SQL that runs once in a database's life. Never edit one that has been released. */
export interface Migration {
  name: string;
  sql: string;
}

/** A feature of the backend. List it in server/modules.ts. */
export interface ServerModule<Settings = unknown> {
  name: string;
  /** Reads the environment's variables. What production needs, it requires in that mode. */
  settings?(mode: Mode): z.ZodType<Settings>;
  migrations?: Migration[];
  start(context: ModuleContext<Settings>): void | Promise<void>;
}

/** Infers the type of a module's settings. */
export function serverModule<Settings>(module: ServerModule<Settings>): ServerModule<Settings> {
  return module;
}
