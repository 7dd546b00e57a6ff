import { OpenAPIHono } from "@hono/zod-openapi";
import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";
import type { Logger } from "pino";
import { InputError } from "@/bytes/errors";
import { Refusal } from "@/server/core/refusal";

const BODY_LIMIT_KB = 64;
/** PostgreSQL's codes for a damaged table, a damaged index and a missing file. */
const DAMAGE_CODES = ["XX001", "XX002", "58P01"];

/** What every route shares: the log, the body limit, headers, and one form of error. */
export function createApp(log: Logger): OpenAPIHono {
  const app = new OpenAPIHono();
  app.use(async (c, next) => {
    const start = performance.now();
    await next();
    if (!c.res.headers.has("Cache-Control")) c.header("Cache-Control", "no-store");
    c.header("X-Content-Type-Options", "nosniff");
    const ms = Math.round(performance.now() - start);
    log.info({ method: c.req.method, route: routePath(c), status: c.res.status, ms }, "request");
  });
  app.use(
    bodyLimit({
      maxSize: BODY_LIMIT_KB * 1024,
      onError() {
        throw new Refusal(413, `body: larger than ${BODY_LIMIT_KB} KB`, "body");
      },
    }),
  );
  app.onError((error, c) => {
    if (error instanceof Refusal) {
      return c.json({ error: error.message, field: error.field }, error.status, error.headers);
    }
    if (error instanceof InputError) return c.json({ error: error.message }, 400);
    if (error instanceof HTTPException) return c.json({ error: error.message }, error.status);
    // The embedded database is damaged or in another process's hands, and the message says what to do.
    if (error.cause instanceof InputError) return c.json({ error: error.cause.message }, 503);
    log.error({ err: error, route: routePath(c) }, "request failed");
    if (DAMAGE_CODES.includes((error.cause as { code?: string } | undefined)?.code ?? ""))
      return c.json({ error: "The server's database is damaged. Tell whoever runs it." }, 503);
    return c.json({ error: "The server failed. Try again later." }, 500);
  });
  return app;
}

/** The caller's address. Only the entries that the operator's own proxies added are believed. */
export function callerAddress(c: Context, proxyHops: number): string {
  const peer = (c.env as HttpBindings | undefined)?.incoming?.socket.remoteAddress ?? "unknown";
  const forwarded = c.req.header("x-forwarded-for")?.split(",") ?? [];
  return ([...forwarded, peer].at(-1 - proxyHops) ?? peer).trim();
}
