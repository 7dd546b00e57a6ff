import { Platform } from "react-native";
import Tcp from "react-native-tcp-socket";
import Udp from "react-native-udp";
import type { BoatSocket, OpenSocket, SocketEvents } from "@/platform/boatTypes";
import { CLOSED_BY_PEER, socketCause, untilClosed } from "@/platform/socketEvents";

const PRIVATE_HOST = /^(10\.|192\.168\.|169\.254\.|172\.(1[6-9]|2\d|3[01])\.)|\.local$/i;
/** Two tries fit between one retry and the next. */
const CONNECT_TIMEOUT_MS = 4000;

export const openSocket: OpenSocket = (address, events) =>
  address.kind === "udp" ? listen(address.port, events) : dial(address, events);

function listen(port: number, events: SocketEvents): BoatSocket {
  const socket = Udp.createSocket({ type: "udp4", reusePort: true });
  const link = untilClosed(events, () => socket.close());
  socket.on("listening", link.opened);
  socket.on("message", link.data);
  socket.on("error", (error) => link.closed(socketCause(error)));
  socket.bind(port);
  return { write() {}, close: link.close };
}

function dial({ host, port }: { host: string; port: number }, events: SocketEvents): BoatSocket {
  let socket: Tcp.Socket;
  const link = untilClosed(events, () => socket.destroy());

  function attempt(overWifi: boolean) {
    const own = (socket = new Tcp.Socket());
    // On Android, destroying a socket that found no network throws on a native thread and ends
    // the app, and the library does so itself after any error. So that waits for a connection.
    const destroy = own.destroy.bind(own);
    let connected = false;
    own.destroy = () => (connected ? destroy() : own);

    own.on("connect", () => {
      connected = true;
      if (link.isOver()) destroy();
      else link.opened();
    });
    own.on("data", (bytes) => link.data(bytes as Uint8Array));
    own.on("close", () => link.closed(CLOSED_BY_PEER));
    own.on("error", (error) => {
      // No close event will come to free the library's listeners.
      if (!connected) (own as unknown as { _unregisterEvents(): void })._unregisterEvents();
      if (overWifi && !connected && !link.isOver()) attempt(false);
      else link.closed(socketCause(error));
    });
    const route = overWifi ? { interface: "wifi" as const } : {};
    own.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS, ...route });
  }

  // A boat's Wi-Fi has no internet, so Android would send this over mobile data.
  attempt(Platform.OS === "android" && PRIVATE_HOST.test(host));
  return { write: (text) => void socket.write(text), close: link.close };
}
