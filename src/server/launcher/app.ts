import { serveStatic } from "@hono/node-server/serve-static";
import { Hono, type MiddlewareHandler } from "hono";
import { isHashedName } from "@/server/launcher/folders";

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

/**
 * Any web page can send requests to loopback. The Host check stops one that has pointed its own
 * name at this machine, and the Origin check stops the others.
 */
const ownPagesOnly: MiddlewareHandler = async (c, next) => {
  const host = c.req.header("host") ?? "";
  const origin = c.req.header("origin");
  if (!LOOPBACK_HOST.test(host)) return c.text("Fairlead answers only to localhost.", 403);
  if (origin !== undefined && origin !== `http://${host.toLowerCase()}`) {
    return c.text("Fairlead answers only to its own pages.", 403);
  }
  return next();
};

const pageHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const isForever = c.res.ok && isHashedName(c.req.path);
  c.header("Cache-Control", isForever ? "public, max-age=31536000, immutable" : "no-cache");
  c.header("X-Content-Type-Options", "nosniff");
  c.header("Content-Security-Policy", "frame-ancestors 'none'");
};

export function launcherApp(webRoot: string): Hono {
  const shell = serveStatic({ root: webRoot, path: "index.html" });
  return (
    new Hono()
      .use(ownPagesOnly)
      // The backend's place: never a file or a screen.
      .all("/api/*", (c) => c.json({ error: "Not found" }, 404))
      .get("*", pageHeaders, serveStatic({ root: webRoot, precompressed: true }))
      // Any other address is a screen, but a missing script must not be answered with a page.
      .get("*", (c, next) => (/\.\w+$/.test(c.req.path) ? next() : shell(c, next)))
  );
}
