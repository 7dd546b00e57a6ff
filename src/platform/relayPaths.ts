/** The WebSocket by which the launcher hands a boat's feed to the browser. */
export const RELAY_PATH = "/api/relay";
export const RELAY_TOKEN_PATH = "/api/relay/token";

/** The relay's text messages. The feed's own bytes travel as binary ones. */
export type RelayNews = { event: "opened" } | { event: "closed"; cause: string };
