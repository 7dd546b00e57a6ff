import { apiFetch } from "@/api/client";
import { FORECAST_HEADERS, type ForecastRequest, requestForecast } from "@/api/forecasts";
import type { FileReader } from "@/files/reader";
import { importTransfer } from "@/transfers/handOver";
import { addTransfer } from "@/transfers/queue";
import { weatherLink, weatherSource } from "@/transfers/satellite/link";
import { satelliteLink } from "@/transfers/satellite/store";
import type { TransferKind } from "@/transfers/types";
import {
  type ForecastOrder,
  insertOrder,
  orderTables,
  pastOrders,
} from "@/weather/download/requests";
import { updateGribSource } from "@/weather/gribFiles";
import { gribReader, weatherLibrary } from "@/weather/store";

export const forecastTransfers: TransferKind = {
  name: "forecast",
  get link() {
    return weatherLink();
  },
  headers: { ...FORECAST_HEADERS, version: FORECAST_HEADERS.run },
  // A sailor who waits for a forecast must be told that none is coming.
  offlineTries: 3,

  ask({ request, promised }, asking) {
    const run = promised?.version ?? undefined;
    const body = {
      ...(request as ForecastRequest),
      run,
      bySatellite: satelliteLink.on || undefined,
    };
    return apiFetch(requestForecast, { body }, asking);
  },

  async complete(transfer, file, signal) {
    await orderTables.ready();
    const order = { name: transfer.name, request: transfer.request as ForecastRequest };
    await importTransfer(transfer, file, readerFor(order), signal);
  },
};

/** Queues a request for the latest run. */
export function downloadForecast({ name, request }: ForecastOrder): Promise<string> {
  return addTransfer(forecastTransfers.name, name, request);
}

/** Reads the file as any GRIB, and marks its entry as downloaded. */
export function readerFor(order: ForecastOrder<unknown>): FileReader {
  const source = weatherSource();
  return {
    ...gribReader,
    *read(set, entry) {
      const outcome = yield* gribReader.read(set, entry);
      return {
        async save(tx) {
          await outcome.save(tx);
          await updateGribSource(tx, entry.id, source);
          await insertOrder(tx, entry.id, order);
        },
        publish() {
          outcome.publish();
          for (const file of weatherLibrary.files) if (file.id === entry.id) file.source = source;
          pastOrders[entry.id] = order;
        },
      };
    },
  };
}
