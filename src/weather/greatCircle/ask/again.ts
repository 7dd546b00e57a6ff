import type { CorridorOrder } from "@/api/corridors";
import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { boatData } from "@/position/store";
import { transferQueue } from "@/transfers/queue";
import { satelliteLink } from "@/transfers/satellite/store";
import type { Transfer } from "@/transfers/types";
import {
  corridorNews,
  corridorTransfers,
  downloadCorridor,
  type PastCorridor,
} from "@/weather/greatCircle/ask/corridorTransfers";
import { trackAhead } from "@/weather/greatCircle/ask/track";
import { corridorContains } from "@/weather/greatCircle/corridor";

/** A new run packs a little differently, and a refusal would waste the call. */
const GROWTH = 1.15;
const NO_POSITION = "There is no position, so the request is the same as last time's.";
const FITTED = `The forecast is fitted to the satellite link's ${MAX_SATELLITE_BYTES / 1000} kB, so it may be coarser.`;
const BUSY = "It is already being asked for. Retry or cancel that download.";

/** Whether the same passage is aboard from a later run, which asking from this one would fetch twice. */
export function isSuperseded(past: PastCorridor, aboard: readonly PastCorridor[]): boolean {
  const subjectOf = ({ name, request }: PastCorridor) =>
    [name, request.models, request.params].join();
  return aboard.some(
    (other) => subjectOf(other) === subjectOf(past) && (other.runs ?? "") > (past.runs ?? ""),
  );
}

/** A file is listed just before its download leaves the queue, and asking then would be refused. */
export function isArriving(
  past: PastCorridor,
  transfers: readonly Pick<Transfer, "name" | "state">[],
): boolean {
  return transfers.some(({ name, state }) => name === past.name && state === "checking");
}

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
  // The run on board is of no use to a boat that has left the water it covers.
  const isAstray = fix && !corridorContains(request.corridor, fix, nowMs);
  const order: CorridorOrder = { ...request, corridor, newerThan: isAstray ? undefined : runs };
  // On a shorter track a budget buys a finer forecast, so the last size says nothing of the next.
  const mostBytes = request.maxBytes ?? sizeBytes * GROWTH;
  const isFitted = satelliteLink.on && mostBytes > MAX_SATELLITE_BYTES;
  if (isFitted) order.maxBytes = MAX_SATELLITE_BYTES;
  if (!(await downloadCorridor(name, order, Math.min(sizeBytes, order.maxBytes ?? Infinity))))
    return;
  corridorNews.message ??=
    [!fix && NO_POSITION, isFitted && FITTED].filter(Boolean).join(" ") || null;
}
