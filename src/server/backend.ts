import type { OpenAPIHono } from "@hono/zod-openapi";
import { Hono } from "hono";
import type { DestinationStream, Logger } from "pino";
import { coreModule } from "@/server/core/core";
import { type Database, openPostgres } from "@/server/core/database";
import { openEmbedded } from "@/server/core/embedded";
import { type Guards, mountEndpoint } from "@/server/core/endpoints";
import { callerAddress, createApp } from "@/server/core/http";
import { createLimiter } from "@/server/core/limits";
import { createLog } from "@/server/core/log";
import { migrate } from "@/server/core/migrate";
import type { Mode, ServerModule } from "@/server/core/module";
import {
  type CoreSettings,
  dataDirOf,
  type Environment,
  readSettings,
} from "@/server/core/settings";
import { serverModules } from "@/server/modules";
import { version } from "../../package.json";

export interface BackendOptions {
  mode: Mode;
  env: Environment;
  /** Where the server listens. FAIRLEAD_PUBLIC_URL comes before it. */
  url: string;
  modules?: ServerModule[];
  logTo?: DestinationStream;
  /** Keeps the embedded database off the disk. */
  inMemory?: boolean;
}

export interface Backend {
  /** Answers the requests under /api. */
  fetch: OpenAPIHono["fetch"];
  db: Database;
  log: Logger;
  close(): Promise<void>;
}

/** Checks the settings, opens and migrates the database, and starts every module. */
export async function openBackend(options: BackendOptions): Promise<Backend> {
  const { mode, env } = options;
  const modules = [coreModule, ...(options.modules ?? serverModules)];
  const settings = readSettings(modules, mode, env);
  const core = settings[0] as CoreSettings;
  const log = createLog(core.FAIRLEAD_LOG_LEVEL, options.logTo);
  const dataDir = dataDirOf(env);
  const connection = await (core.DATABASE_URL
    ? openPostgres(core.DATABASE_URL, log)
    : openEmbedded(options.inMemory ? undefined : dataDir, (engine) => migrate(engine, modules)));
  const { db, pool } = connection;

  const closers: (() => unknown)[] = [connection.close];
  const close = async () => {
    while (closers.length > 0) await closers.pop()?.();
  };
  const app = createApp(log);
  const guards: Guards = {
    authenticate: async () => undefined,
    addressOf: (c) => callerAddress(c, core.FAIRLEAD_PROXY_HOPS),
    limiter: (name, { calls, seconds }) =>
      createLimiter(pool, name, { calls: Math.floor(calls * core.FAIRLEAD_RATE_FACTOR), seconds }),
  };
  try {
    if (pool) await migrate(connection, modules);
    for (const [index, module] of modules.entries()) {
      await module.start({
        db,
        mode,
        dataDir,
        app,
        settings: settings[index],
        log: log.child({ module: module.name }),
        publicUrl: core.FAIRLEAD_PUBLIC_URL ?? options.url,
        limiter: guards.limiter,
        addressOf: guards.addressOf,
        handle: (endpoint, handler) => mountEndpoint(app, guards, endpoint, handler),
        authenticateWith: (authenticator) => (guards.authenticate = authenticator),
        onClose: (closer) => closers.push(closer),
      });
    }
  } catch (error) {
    await close();
    throw error;
  }

  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  let description: object | undefined;
  app.get("/openapi.json", (c) => {
    description ??= app.getOpenAPI31Document({
      openapi: "3.1.0",
      info: { title: "Fairlead", version },
      servers: [{ url: "/api" }],
    });
    return c.json(description);
  });
  const root = new Hono().route("/api", app).notFound((c) => c.json({ error: "Not found" }, 404));
  return { fetch: root.fetch, db, log, close };
}
