import type { CorridorOrder } from "@/api/corridors";
import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { boatData } from "@/position/store";
import { transferQueue } from "@/transfers/queue";
import { satelliteLink } from "@/transfers/satellite/store";
import {
  corridorNews,
  corridorTransfers,
  downloadCorridor,
  type PastCorridor,
} from "@/weather/greatCircle/ask/corridorTransfers";
import { trackAhead } from "@/weather/greatCircle/ask/track";

/** A new run packs a little differently, and a refusal would waste the call. */
const GROWTH = 1.15;
const NO_POSITION = "There is no position, so the request is the same as last time's.";
const FITTED = `The forecast is fitted to the satellite link's ${MAX_SATELLITE_BYTES / 1000} KB, so it may be coarser.`;
const BUSY = "It is already being asked for. Retry or cancel that download.";

/** Asks for a newer run of a downloaded corridor, from where the boat is now. */
export async function askAgain(past: PastCorridor, nowMs = Date.now()): Promise<void> {
  const { name, request, runs, sizeBytes } = past;
  // The boat moves between two taps, so the queue would take the second for a new request.
  const isQueued = transferQueue.transfers.some(
    (other) => other.kind === corridorTransfers.name && other.name === name,
  );
  if (isQueued) return void (corridorNews.message = BUSY);

  const fix = boatData.simulated ? null : boatData.fix;
  const corridor = { ...request.corridor };
  if (fix) {
    corridor.via = trackAhead(corridor.via, fix, fix.cogDeg);
    corridor.departureMs &&= Math.max(corridor.departureMs, nowMs);
  }
  const order: CorridorOrder = { ...request, corridor, newerThan: runs };
  const mostBytes = Math.min(sizeBytes * GROWTH, request.maxBytes ?? Infinity);
  const isFitted = satelliteLink.on && mostBytes > MAX_SATELLITE_BYTES;
  if (isFitted) order.maxBytes = MAX_SATELLITE_BYTES;
  if (!(await downloadCorridor(name, order, Math.min(sizeBytes, order.maxBytes ?? Infinity))))
    return;
  corridorNews.message ??=
    [!fix && NO_POSITION, isFitted && FITTED].filter(Boolean).join(" ") || null;
}
