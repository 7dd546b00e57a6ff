import { serveStatic } from "@hono/node-server/serve-static";
import { type Handler, Hono, type MiddlewareHandler } from "hono";
import { RELAY_TOKEN_PATH } from "@/platform/relayPaths";
import { isHashedName } from "@/server/launcher/folders";
import { refusalOf } from "@/server/launcher/ownPages";

const ownPagesOnly: MiddlewareHandler = async (c, next) => {
  const refusal = refusalOf(c.req.header("host"), c.req.header("origin"));
  return refusal ? c.text(refusal, 403) : next();
};

const pageHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const isForever = c.res.ok && isHashedName(c.req.path);
  c.header("Cache-Control", isForever ? "public, max-age=31536000, immutable" : "no-cache");
  c.header("X-Content-Type-Options", "nosniff");
  c.header("Content-Security-Policy", "frame-ancestors 'none'");
};

export function launcherApp(webRoot: string, relayToken: string, backend: Handler): Hono {
  const shell = serveStatic({ root: webRoot, path: "index.html" });
  return (
    new Hono()
      .use(ownPagesOnly)
      .get(RELAY_TOKEN_PATH, (c) =>
        c.json({ token: relayToken }, 200, { "Cache-Control": "no-store" }),
      )
      // The backend's place: never a file or a screen.
      .all("/api/*", backend)
      .get("*", pageHeaders, serveStatic({ root: webRoot, precompressed: true }))
      // Any other address is a screen, but a missing script must not be answered with a page.
      .get("*", (c, next) => (/\.\w+$/.test(c.req.path) ? next() : shell(c, next)))
  );
}
