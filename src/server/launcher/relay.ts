import { timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { type WebSocket, WebSocketServer } from "ws";
import type { SocketAddress } from "@/platform/boatTypes";
import { RELAY_PATH, type RelayNews } from "@/platform/relayPaths";
import { openSocket } from "@/platform/sockets";
import { hostFault, portFault } from "@/position/sources/address";
import { refusalOf } from "@/server/launcher/ownPages";

/** The page only ever sends gpsd's one command. */
const MAX_COMMAND_BYTES = 1024;
/** A page this far behind is frozen, and must not take the backlog for fresh fixes. */
const MAX_BACKLOG_BYTES = 1 << 20;

/** Handles the server's upgrade requests: each WebSocket carries one TCP or UDP feed. */
export function relayUpgrades(token: string) {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_COMMAND_BYTES });
  return (request: IncomingMessage, stream: Duplex, head: Buffer): void => {
    const refuse = (status: string) => {
      stream.on("error", () => stream.destroy());
      stream.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`);
    };
    const [path, search] = (request.url ?? "").split("?");
    const query = new URLSearchParams(search);
    // Browsers always name the origin of a WebSocket, so a missing one is refused too.
    const { host, origin = "" } = request.headers;
    if (path !== RELAY_PATH) return refuse("404 Not Found");
    if (refusalOf(host, origin) || !matches(query.get("token") ?? "", token)) {
      return refuse("403 Forbidden");
    }
    const address = requestedAddress(query);
    if (!address) return refuse("400 Bad Request");
    server.handleUpgrade(request, stream, head, (page) => carry(address, page));
  };
}

function matches(given: string, token: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(token)];
  return a.length === b.length && timingSafeEqual(a, b);
}

function requestedAddress(query: URLSearchParams): SocketAddress | null {
  const kind = query.get("kind");
  const host = query.get("host") ?? "";
  const port = Number(query.get("port"));
  if (portFault(port)) return null;
  if (kind === "udp") return { kind, port };
  return kind === "tcp" && !hostFault(host) ? { kind, host, port } : null;
}

function carry(address: SocketAddress, page: WebSocket): void {
  const tell = (news: RelayNews) => page.send(JSON.stringify(news));
  const boat = openSocket(address, {
    opened: () => tell({ event: "opened" }),
    data: (bytes) =>
      page.bufferedAmount > MAX_BACKLOG_BYTES ? page.terminate() : page.send(bytes),
    closed(cause) {
      tell({ event: "closed", cause });
      page.close();
    },
  });
  page.on("message", (command) => boat.write(String(command)));
  page.on("error", () => page.terminate());
  page.on("close", () => boat.close());
}
