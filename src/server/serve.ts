import { once } from "node:events";
import { createServer } from "node:http";
import { getRequestListener } from "@hono/node-server";
import { sql } from "drizzle-orm";
import { InputError } from "@/bytes/errors";
import { openBackend } from "@/server/backend";
import { drain, onStopSignal, portOf, SERVER_OPTIONS } from "@/server/core/listen";
import type { Mode } from "@/server/core/module";
import { refusalOf } from "@/server/launcher/ownPages";

interface ServeOptions {
  mode: Mode;
  host: string;
  port: number;
}

/** Runs the backend alone, until a signal stops it. */
export async function serveBackend({ mode, host, port }: ServeOptions): Promise<void> {
  const env: NodeJS.ProcessEnv = { FAIRLEAD_LOG_LEVEL: "info", ...process.env };
  const server = createServer(SERVER_OPTIONS);
  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new InputError(`Cannot listen on ${host}, port ${port} (${error.code}).`);
  });
  const url = `http://${host.includes(":") ? `[${host}]` : host}:${portOf(server)}`;
  const opening = openBackend({ mode, env, url });
  // Local mode lets anyone in, so it answers to no other site's page or name.
  const ownUrl = mode === "local" ? new URL(env.FAIRLEAD_PUBLIC_URL || url) : undefined;
  server.on(
    "request",
    getRequestListener(async (request, bindings) => {
      const { host, origin } = bindings.incoming.headers;
      const isOwn = !ownUrl || (host === ownUrl.host && (!origin || origin === ownUrl.origin));
      const error = isOwn ? undefined : refusalOf(host, origin);
      if (error) return Response.json({ error }, { status: 403 });
      return (await opening).fetch(request, bindings);
    }),
  );
  try {
    const backend = await opening;
    await backend.db.execute(sql`select 1`).catch(async (error: Error) => {
      await backend.close();
      throw error.cause ?? error;
    });
    onStopSignal(async () => {
      backend.log.info("stopping");
      await drain(server);
      await backend.close();
    });
    backend.log.info({ url, mode }, "listening");
  } catch (error) {
    server.close();
    throw error;
  }
}
