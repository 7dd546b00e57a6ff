import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { serve, type ServerType } from "@hono/node-server";
import { InputError } from "@/bytes/errors";
import { onStopSignal, SERVER_OPTIONS } from "@/server/core/listen";
import { launcherApp } from "@/server/launcher/app";
import { webFolder } from "@/server/launcher/folders";
import { localBackend } from "@/server/launcher/localBackend";
import { relayUpgrades } from "@/server/launcher/relay";

/** Serves the app on loopback and gives its address. Port 0 takes any free port. */
export async function startLauncher(port: number): Promise<string> {
  const webRoot = webFolder();
  if (!existsSync(path.join(webRoot, "index.html"))) {
    throw new InputError(`${webRoot}: the web app is not built. Run "npm run build".`);
  }
  const token = randomUUID();
  const url = () => `http://localhost:${(server.address() as AddressInfo).port}`;
  const backend = localBackend(url);
  const { fetch } = launcherApp(webRoot, token, backend.answer);
  const server: ServerType = serve({
    fetch,
    hostname: "127.0.0.1",
    port,
    serverOptions: SERVER_OPTIONS,
  });
  server.on("upgrade", relayUpgrades(token));
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    // Moving to another port by itself would look as if the sailor's files had vanished.
    throw new InputError(
      `Port ${port} is in use, perhaps by Fairlead itself: try http://localhost:${port}. ` +
        "Another --port works too, but the browser keeps separate files for each port.",
    );
  });
  onStopSignal(backend.close);
  return url();
}
