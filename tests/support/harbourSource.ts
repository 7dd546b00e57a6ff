import { createHash } from "node:crypto";
import { createServer } from "node:http";

/** Upstream settings that keep a test of faults short. */
export const IMPATIENT = { silenceMs: 1500, retries: 2, firstPauseMs: 5 };

/**
 * A chart source on loopback.
 * - `put(path, body, type)` serves a file, and returns its address. A path may have a query.
 * - `answer(url)` may return `{body, type, status}` for the paths that were not put.
 * - `fail(fault, {times, path})` spoils the next requests. A fault is "hang", "stall", "cut",
 *   "html", "busy" (429), "down" (503), or `{status, headers, body}`. `heal()` drops the rest.
 * - `requests` holds `{path, headers, at}` for each.
 */
export async function harbourSource(answer = (_url) => undefined) {
  const files = new Map();
  const requests = [];
  let faults = [];
  const canned = {
    html: { headers: { "content-type": "text/html" }, body: "<!DOCTYPE html><html>Sign in</html>" },
    busy: { status: 429, headers: { "retry-after": "0" } },
    down: { status: 503 },
  };
  const server = createServer({ keepAliveTimeout: 120_000 }, async (request, reply) => {
    const path = request.url;
    requests.push({ path, headers: request.headers, at: Date.now() });
    const planned = faults.find((f) => f.times > 0 && path.startsWith(f.path));
    if (planned) planned.times--;
    const fault = canned[planned?.fault] ?? planned?.fault;
    if (fault === "hang") return;
    if (typeof fault === "object") {
      return reply.writeHead(fault.status ?? 200, fault.headers).end(fault.body);
    }
    const file = files.get(path) ?? (await answer(new URL(path, url)));
    if (!file) return reply.writeHead(404).end();
    const body = Buffer.from(file.body ?? "");
    const etag = `"${createHash("sha1").update(body).digest("hex")}"`;
    if (request.headers["if-none-match"] === etag) return reply.writeHead(304).end();
    reply.writeHead(file.status ?? 200, {
      etag,
      "content-length": body.length,
      "content-type": file.type ?? "application/octet-stream",
    });
    if (!fault) return reply.end(body);
    reply.write(body.subarray(0, body.length >> 1), () => fault === "cut" && reply.destroy());
  });
  await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
  const host = `127.0.0.1:${server.address().port}`;
  const url = `http://${host}`;
  return {
    url,
    host,
    requests,
    put(path, body, type) {
      files.set(path, { body, type });
      return url + path;
    },
    fail: (fault, { times = 1, path = "/" } = {}) => void faults.push({ fault, times, path }),
    heal: () => void (faults = []),
    close() {
      server.closeAllConnections();
      return new Promise((closed) => server.close(closed));
    },
  };
}
