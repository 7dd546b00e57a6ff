import { proxy } from "valtio/vanilla";

export const satelliteLink = proxy({
  on: false,
  /** The link's limits and warnings over the internet, with nothing dialled. */
  rehearsing: false,
  /** `ip` is any hotspot that is already connected. */
  hotspot: "ip" as "ip" | "iridiumGo",
  unitAddress: "",
  /** The unit's factory account. */
  userName: "guest",
  /** For the unit's firewall, which takes addresses and not names. */
  serverIp: "",
  /** Set from dialling until the unit says that it has hung up, so that a kill is put right. */
  owesHangUp: false,
});

/** Apart from the link's settings, because it is kept in the secure store. */
export const unitSecret = proxy({ password: "guest" });

export const satelliteCall = proxy({
  phase: "idle" as "idle" | "dialling" | "connected" | "hangingUp",
  /** Why the last call may still be running. */
  hangUpProblem: null as string | null,
});
