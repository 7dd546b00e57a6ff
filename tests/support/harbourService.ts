import pino from "pino";

import { mountEndpoint } from "@/server/core/endpoints";
import { createApp } from "@/server/core/http";
import { serveHarbours } from "@/server/harbours/service";
import { CopyShelf } from "@/server/harbours/shelf";

/** The harbour endpoints over a source, for a full-tier caller, with no database or socket. */
export function harbourService(source, cacheDir, { mostBytes = Infinity, ...times } = {}) {
  const log = pino({ level: "silent" });
  const app = createApp(log);
  const guards = {
    authenticate: async () => ({ id: "sailor", email: "sailor@fairlead.test", fullUnlocked: true }),
    addressOf: () => "test",
    limiter: () => async () => {},
  };
  const closers = [];
  serveHarbours(
    {
      log,
      handle: (endpoint, handler) => mountEndpoint(app, guards, endpoint, handler),
      onClose: (closer) => closers.unshift(closer),
    },
    source,
    new CopyShelf(cacheDir, mostBytes),
    { recheckMs: 3_600_000, patienceMs: 40_000, deadlineMs: 50_000, ...times },
  );
  return {
    /** `route` is under /harbours. With a `body` it is a POST of JSON. */
    request: async (route, { body, headers }: any = {}) =>
      app.request(`/harbours${route}`, {
        method: body ? "POST" : "GET",
        headers: { Authorization: "Bearer any", "Content-Type": "application/json", ...headers },
        body: body && JSON.stringify(body),
      }),
    async close() {
      for (const closer of closers) await closer();
    },
  };
}

/** The body of a reply that must be a success. */
export async function bytesOf(reply) {
  if (!reply.ok) throw new Error(`${reply.status}: ${await reply.text()}`);
  return Buffer.from(await reply.arrayBuffer());
}
