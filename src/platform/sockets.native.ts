import { AppState, NativeModules, Platform } from "react-native";
import Tcp from "react-native-tcp-socket";
import Udp from "react-native-udp";
import type { BoatSocket, OpenSocket, SocketEvents } from "@/platform/boatTypes";
import { CLOSED_BY_PEER, socketCause, untilClosed } from "@/platform/socketEvents";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

const PRIVATE_HOST = /^(10\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.)|\.local$/i;
/** Two tries fit between one retry and the next. */
const CONNECT_TIMEOUT_MS = 4000;
const ALL_HOSTS_GROUP = "224.0.0.1";
const WIFI_WAIT_MS = { least: 5 * SECOND_MS, most: 30 * MINUTE_MS };

/** What the library's socket keeps to itself. */
type Inner = { _id: number; _unregisterEvents(): void };

// Each request for Wi-Fi leaks a thread and one of the 100 requests that Android allows an app.
// So the wait between them doubles, until one works or the sailor comes back to the app.
const wifi = { askedMs: 0, waitMs: 0 };
AppState.addEventListener("change", (state) => {
  if (state === "active") wifi.waitMs = 0;
});

function mayAskForWifi(): boolean {
  if (Math.abs(Date.now() - wifi.askedMs) < wifi.waitMs) return false;
  wifi.askedMs = Date.now();
  wifi.waitMs = Math.min(Math.max(2 * wifi.waitMs, WIFI_WAIT_MS.least), WIFI_WAIT_MS.most);
  return true;
}

export const openSocket: OpenSocket = (address, events) =>
  address.kind === "udp" ? listen(address.port, events) : dial(address, events);

function listen(port: number, events: SocketEvents): BoatSocket {
  const socket = Udp.createSocket({ type: "udp4", reusePort: true });
  const link = untilClosed(events, () => socket.close());
  socket.on("listening", () => {
    // Android filters broadcasts out without the multicast lock, which only joining a group takes.
    if (Platform.OS === "android" && !link.isOver()) socket.addMembership(ALL_HOSTS_GROUP);
    link.opened();
  });
  socket.on("message", link.data);
  socket.on("error", (error) => link.closed(socketCause(error)));
  socket.bind(port);
  return { write() {}, close: link.close };
}

function dial({ host, port }: { host: string; port: number }, events: SocketEvents): BoatSocket {
  let socket: Tcp.Socket;
  const link = untilClosed(events, () => socket.destroy());
  // A boat's Wi-Fi has no internet, so Android prefers mobile data where there is some.
  const mayBeMisrouted = Platform.OS === "android" && PRIVATE_HOST.test(host);

  function attempt(overWifi: boolean) {
    const own = (socket = new Tcp.Socket());
    // On Android, destroying a socket that found no network throws on a native thread and ends
    // the app, and the library does so itself after any error. So that waits for a connection.
    const destroy = own.destroy.bind(own);
    const inner = own as unknown as Inner;
    let connected = false;
    own.destroy = () => (connected ? destroy() : own);

    own.on("connect", () => {
      connected = true;
      if (overWifi) wifi.waitMs = 0;
      if (link.isOver()) destroy();
      else link.opened();
    });
    own.on("data", (bytes) => link.data(bytes as Uint8Array));
    own.on("close", () => link.closed(CLOSED_BY_PEER));
    own.on("error", (error) => {
      // No close event will come to free the library's listeners.
      if (!connected) inner._unregisterEvents();
      const unreached = !connected && !link.isOver() && !/refused/i.test(String(error));
      if (unreached && mayBeMisrouted && !overWifi && mayAskForWifi()) attempt(true);
      else link.closed(socketCause(error));
    });
    const options = { connectTimeout: CONNECT_TIMEOUT_MS };
    if (!overWifi) return void own.connect({ host, port, ...options });
    // With the host among its options, as `connect` puts it, the library ties the whole app to
    // this Wi-Fi for good, and nothing downloads again until the app restarts.
    NativeModules.TcpSockets.connect(inner._id, host, port, { ...options, interface: "wifi" });
  }

  attempt(false);
  return { write: (text) => void socket.write(text), close: link.close };
}
