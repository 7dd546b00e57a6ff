import { subscribeKey } from "valtio/vanilla/utils";

import { configureApi } from "@/api/client";
import type { Endpoint } from "@/api/endpoint";
import { ApiError } from "@/api/errors";
import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { secrets } from "@/platform/secrets";
import { persisted, persistedIn } from "@/settings/persisted";
import { restartTransfers, transferQueue } from "@/transfers/queue";
import { LinkLost, LinkSilent } from "@/transfers/receive";
import { airtimeConsent, askAboutAirtime, sizeObjection } from "@/transfers/satellite/airtime";
import { duringCall, hangUpUnit } from "@/transfers/satellite/call";
import { satelliteCall, satelliteLink, unitSecret } from "@/transfers/satellite/store";
import { INTERNET, type TransferLink } from "@/transfers/types";

const PASSWORD_KEY = "iridiumGo";
export const ONLY_WEATHER = "The satellite link is on, and carries weather files only.";

let isAllowed = () => true;

export const SATELLITE: TransferLink = {
  slots: 1,
  mostBytes: MAX_SATELLITE_BYTES,
  // A TLS record of 16 KB shows nothing for a minute, and the handshake takes half of one.
  stallMs: 150_000,
  retryMs: 5000,

  /** A retry, or a transfer left from before, gets the warning that a new request has had. */
  async admit({ name, promised, receivedBytes }, stop) {
    if (!isAllowed()) throw new InputError("The satellite link needs the full tier.");
    const objection = sizeObjection(promised?.sizeBytes ?? 0);
    if (objection) throw new InputError(objection);
    if (airtimeConsent.unspent > 0) return void airtimeConsent.unspent--;
    const bytes = promised ? promised.sizeBytes - receivedBytes : MAX_SATELLITE_BYTES;
    if (bytes === 0 || (await askAboutAirtime(bytes, name, stop))) return;
    throw new InputError("It was not sent, and used no airtime.");
  },

  async around(attempt, stop) {
    try {
      await duringCall(attempt, stop);
    } catch (error) {
      // A dropped call closes no socket: it only goes quiet.
      const isQuiet =
        error instanceof LinkSilent || (error instanceof ApiError && error.kind === "timeout");
      throw isQuiet ? new LinkLost(error.message) : error;
    } finally {
      const isAwaited = transferQueue.transfers.some(({ state }) => state === "queued");
      if (!isAwaited) airtimeConsent.unspent = 0;
    }
  },
};

/** The link that weather files take now. A kind reads it in a getter. */
export const weatherLink = (): TransferLink => (satelliteLink.on ? SATELLITE : INTERNET);

/** What a weather file that arrives now is marked as. */
export const weatherSource = () => (satelliteLink.on ? "satellite" : "download");

/** Only a file passes, and only during a call that the sailor agreed to. */
function linkPolicy({ reply }: Endpoint): string | undefined {
  const passes = typeof reply === "string" && satelliteCall.phase === "connected";
  return !satelliteLink.on || passes ? undefined : ONLY_WEATHER;
}

/** Await it before anything calls the server. */
export async function startSatelliteLink(tierAllowsIt: () => boolean): Promise<void> {
  isAllowed = tierAllowsIt;
  configureApi({ linkPolicy, isOnSatellite: () => satelliteLink.on });
  await Promise.all([
    persisted("satellite", satelliteLink),
    persistedIn(secrets, PASSWORD_KEY, unitSecret),
  ]);
  if (satelliteLink.owesHangUp) void hangUpUnit();
  const changeLink = () => {
    airtimeConsent.unspent = 0;
    restartTransfers();
  };
  subscribeKey(satelliteLink, "on", changeLink, true);
  // A yes to a rehearsal is no yes to a call.
  subscribeKey(satelliteLink, "rehearsing", () => satelliteLink.on && changeLink(), true);
}

/** For work that reaches the internet by itself, as the app stores' libraries do. */
export function whenOffSatellite(): Promise<void> {
  return new Promise((resolve) => {
    if (!satelliteLink.on) return resolve();
    const unsubscribe = subscribeKey(satelliteLink, "on", () => {
      unsubscribe();
      resolve();
    });
  });
}
