import { proxy } from "valtio/vanilla";

import type { ForecastRequest } from "@/api/forecasts";
import { messageOf } from "@/bytes/errors";
import { withoutDamaged } from "@/files/damaged";
import { featureTables, type Transaction } from "@/files/database";
import { reportProblem } from "@/files/imports";

export interface ForecastOrder<Request = ForecastRequest> {
  name: string;
  request: Request;
}

/** What each downloaded file was asked for with, by its id, so that it can be asked for again. */
export const pastOrders = proxy<Record<string, ForecastOrder<unknown> | undefined>>({});

export const orderTables = featureTables("weather downloads", [
  `CREATE TABLE forecast_orders (
     fileId TEXT PRIMARY KEY REFERENCES grib_files (id) ON DELETE CASCADE,
     record TEXT NOT NULL)`,
]);

export function insertOrder(tx: Transaction, fileId: string, order: ForecastOrder<unknown>) {
  return tx.query("INSERT INTO forecast_orders VALUES (?, ?)", [fileId, JSON.stringify(order)]);
}

const ROWS = {
  tables: orderTables,
  table: "forecast_orders",
  columns: ["record"],
  noun: "download request",
};

/** Never rejects: a failure shows in the import banner. */
export async function loadDownloadRequests(): Promise<void> {
  try {
    await withoutDamaged(ROWS, async (sound) => {
      const rows = await orderTables.query<{ fileId: string; record: string }>(
        `SELECT * FROM forecast_orders WHERE ${sound}`,
      );
      for (const { fileId, record } of rows) pastOrders[fileId] = JSON.parse(record);
    });
  } catch (error) {
    reportProblem("Storage", messageOf(error));
  }
}
