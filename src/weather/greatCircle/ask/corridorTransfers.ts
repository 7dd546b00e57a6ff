import { proxy } from "valtio/vanilla";

import { apiFetch } from "@/api/client";
import { type CorridorOrder, isNoNewerRun, requestCorridor } from "@/api/corridors";
import { FORECAST_HEADERS } from "@/api/forecasts";
import { importTransfer } from "@/transfers/handOver";
import { addTransfer, cancelTransfer } from "@/transfers/queue";
import { confirmAirtime } from "@/transfers/satellite/airtime";
import { weatherLink } from "@/transfers/satellite/link";
import { satelliteLink } from "@/transfers/satellite/store";
import type { TransferKind } from "@/transfers/types";
import { readerFor } from "@/weather/download/forecastTransfers";
import { type ForecastOrder, orderTables } from "@/weather/download/requests";

/** What a downloaded corridor was asked for with, and what came. */
export interface PastCorridor extends ForecastOrder<CorridorOrder> {
  runs?: string;
  sizeBytes: number;
}

/** What Weather files has to say of the last request, short of a fault. */
export const corridorNews = proxy({ message: null as string | null });

export const corridorTransfers: TransferKind = {
  name: "corridor",
  get link() {
    return weatherLink();
  },
  headers: { ...FORECAST_HEADERS, version: FORECAST_HEADERS.run },
  offlineTries: 3,

  async ask({ id, name, request, promised }, asking) {
    const body = { ...(request as CorridorOrder), bySatellite: satelliteLink.on || undefined };
    if (promised?.version) Object.assign(body, { run: promised.version, newerThan: undefined });
    try {
      return await apiFetch(requestCorridor, { body }, asking);
    } catch (error) {
      if (isNoNewerRun(error)) {
        corridorNews.message = `No newer run yet for ${name}. You have the latest.`;
        // Not awaited, since it waits for this very try to end.
        void cancelTransfer(id);
      }
      throw error;
    }
  },

  async complete(transfer, file, signal) {
    await orderTables.ready();
    const past: PastCorridor = {
      name: transfer.name,
      request: transfer.request as CorridorOrder,
      runs: transfer.promised?.version ?? undefined,
      sizeBytes: file.size,
    };
    await importTransfer(transfer, file, readerFor(past), signal);
  },
};

/** Queues the order, and gives false if the sailor declines its airtime. */
export async function downloadCorridor(name: string, order: CorridorOrder, likelyBytes: number) {
  if (!(await confirmAirtime(likelyBytes))) return false;
  corridorNews.message = null;
  await addTransfer(corridorTransfers.name, name, order);
  return true;
}
