import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import os from "node:os";
import path from "node:path";
import { getRequestListener } from "@hono/node-server";
import { Client } from "pg";
import { openBackend } from "@/server/backend";
import { SERVER_OPTIONS } from "@/server/core/listen";
import type { Mode, ServerModule } from "@/server/core/module";

export const postgresUrl = process.env.FAIRLEAD_TEST_DATABASE_URL;

/** An empty database of its own on the test PostgreSQL. */
export async function testDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const run = async (sql: string) => {
    const client = new Client(postgresUrl);
    await client.connect();
    await client.query(sql).finally(() => client.end());
  };
  await run(`create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}

interface Options {
  mode?: Mode;
  env?: Record<string, string>;
  /** All of them by default. In production mode, each needs its secrets in `env`. */
  modules?: ServerModule[];
}

/**
 * The backend on a loopback port, with an empty database: PGlite, or PostgreSQL when
 * FAIRLEAD_TEST_DATABASE_URL is set. It takes seconds, so share one in a file, and close it.
 */
export async function testBackend({ mode = "local", env = {}, modules }: Options = {}) {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), "fairlead-backend-"));
  const database = postgresUrl ? await testDatabase() : undefined;
  const server = createServer(SERVER_OPTIONS).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const tidy = async () => {
    server.close();
    server.closeAllConnections();
    await database?.drop();
    rmSync(dataDir, { recursive: true, force: true });
  };
  const logs: string[] = [];
  const backend = await openBackend({
    mode,
    url,
    modules,
    inMemory: true,
    logTo: { write: (line) => void logs.push(line) },
    env: {
      FAIRLEAD_DATA_DIR: dataDir,
      FAIRLEAD_LOG_LEVEL: "info",
      FAIRLEAD_PUBLIC_URL: mode === "production" ? "https://fairlead.test" : undefined,
      DATABASE_URL: database?.url,
      ...env,
    },
  }).catch(async (error) => {
    await tidy();
    throw error;
  });
  // The listener's light request cannot be copied, which the body limit does when no length is given.
  const answer = ({ url, method, headers, body, signal }, bindings) =>
    backend.fetch(new Request(url, { method, headers, body, signal, duplex: "half" }), bindings);
  server.on("request", getRequestListener(answer, { overrideGlobalObjects: false }));

  /** `route` is under /api. With a `body` it is a POST of JSON. */
  const request = (route: string, { token, body, method, headers }: any = {}) =>
    fetch(`${url}/api${route}`, {
      method: method ?? (body === undefined ? "GET" : "POST"),
      redirect: "manual",
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
  const close = () => backend.close().finally(tidy);
  return { url, db: backend.db, dataDir, logs, request, close };
}

export type TestBackend = Awaited<ReturnType<typeof testBackend>>;
