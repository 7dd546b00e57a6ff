import type { SocketEvents } from "@/platform/boatTypes";

export const CLOSED_BY_PEER = "The other end closed the connection.";

/** Node gives codes, and the phones' libraries the system's own words. */
const CAUSES: [RegExp, string][] = [
  [/refused/i, "The connection was refused. Check the host and port."],
  [/ENOTFOUND|EAI_AGAIN|resolve host|nodename/i, "The host's name was not found."],
  [/unreach|no route/i, "The host cannot be reached. Join the boat's Wi-Fi."],
  [/timed ?out/i, "The host does not answer. Join the boat's Wi-Fi."],
  [/EADDRINUSE|already in use/i, "Another program is using this port."],
  [/EACCES|EPERM|permission denied/i, "This device does not allow the use of this port."],
  [/reset/i, CLOSED_BY_PEER],
];

export function socketCause(error: unknown): string {
  const { code = "", message = error ?? "no cause given" } = Object(error);
  const known = CAUSES.find(([pattern]) => pattern.test(`${code} ${message}`));
  return known?.[1] ?? `The connection failed: ${message}`;
}

/** Holds a socket to its promise: `release` runs once, and no event follows the end. */
export function untilClosed(events: SocketEvents, release: () => void) {
  let over = false;
  const close = () => {
    if (over) return;
    over = true;
    release();
  };
  return {
    close,
    isOver: () => over,
    opened: () => void (over || events.opened()),
    data: (bytes: Uint8Array) => void (over || events.data(bytes)),
    closed(cause: string) {
      if (over) return;
      close();
      events.closed(cause);
    },
  };
}
