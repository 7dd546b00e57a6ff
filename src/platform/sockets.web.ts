import type { OpenSocket } from "@/platform/boatTypes";
import { RELAY_PATH, RELAY_TOKEN_PATH, type RelayNews } from "@/platform/relayPaths";
import { untilClosed } from "@/platform/socketEvents";

const NO_RELAY = "A browser reaches the boat's network through the fairlead command. Start it.";

export const openSocket: OpenSocket = (address, events) => {
  let relay: WebSocket | undefined;
  const link = untilClosed(events, () => relay?.close());

  async function connect() {
    // Asked for each time, since a restarted launcher has a new one.
    const { token } = await (await fetch(RELAY_TOKEN_PATH)).json();
    if (link.isOver()) return;
    const query = new URLSearchParams({ ...address, port: String(address.port), token });
    relay = new WebSocket(`ws://${location.host}${RELAY_PATH}?${query}`);
    relay.binaryType = "arraybuffer";
    relay.onclose = () => link.closed(NO_RELAY);
    relay.onmessage = ({ data }) => {
      if (typeof data !== "string") return link.data(new Uint8Array(data));
      const news: RelayNews = JSON.parse(data);
      if (news.event === "opened") link.opened();
      else link.closed(news.cause);
    };
  }

  connect().catch(() => link.closed(NO_RELAY));
  return { write: (text) => relay?.send(text), close: link.close };
};
