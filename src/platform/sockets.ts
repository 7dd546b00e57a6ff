import { createSocket } from "node:dgram";
import { connect } from "node:net";
import type { OpenSocket } from "@/platform/boatTypes";
import { CLOSED_BY_PEER, socketCause, untilClosed } from "@/platform/socketEvents";

export const openSocket: OpenSocket = (address, events) => {
  if (address.kind === "udp") {
    // Other navigation programs may be listening to the same broadcast.
    const socket = createSocket({ type: "udp4", reuseAddr: true });
    const link = untilClosed(events, () => socket.close());
    socket.on("listening", link.opened).on("message", link.data);
    socket.on("error", (error) => link.closed(socketCause(error)));
    socket.bind(address.port);
    return { write() {}, close: link.close };
  }
  const socket = connect(address.port, address.host);
  const link = untilClosed(events, () => socket.destroy());
  socket.on("connect", link.opened).on("data", link.data);
  socket.on("error", (error) => link.closed(socketCause(error)));
  socket.on("close", () => link.closed(CLOSED_BY_PEER));
  return { write: (text) => void socket.write(text), close: link.close };
};
