import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

const GRACE_MS = 20_000;
const IDLE_CHECK_MS = 100;

/**
 * Node drops an idle connection after 5 s. A caller that reuses one just then, as it does after the
 * embedded database's slow start or through a proxy, has its request reset.
 */
export const SERVER_OPTIONS = { keepAliveTimeout: 120_000 };

export function portOf(server: Server): number {
  return (server.address() as AddressInfo).port;
}

/** Takes no new connection, and gives requests under way some time to finish. */
export async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Winds down and exits on Ctrl+C or a service manager's signal. A second one ends it at once. */
export function onStopSignal(windDown: () => Promise<unknown>): void {
  let isStopping = false;
  // It keeps listening, since the file locks' library kills a process that has no other listener.
  const stop = () => {
    if (isStopping) process.exit(1);
    isStopping = true;
    void windDown().then(() => process.exit());
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
}
