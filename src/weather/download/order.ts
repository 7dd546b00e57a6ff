import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { confirmAirtime, sizeObjection } from "@/transfers/satellite/airtime";
import { quoteFor } from "@/weather/download/choice";
import { downloadForecast } from "@/weather/download/forecastTransfers";
import type { ForecastOrder } from "@/weather/download/requests";
import { storedModels } from "@/weather/download/storedModels";

/** Queues a box after any airtime warning. Gives false if the sailor declines. */
export async function orderForecast(order: ForecastOrder): Promise<boolean> {
  const model = storedModels(Date.now()).find(({ id }) => id === order.request.model);
  const bytes = (model && quoteFor(order.request, model).sizeBytes) ?? MAX_SATELLITE_BYTES;
  const objection = sizeObjection(bytes);
  if (objection) throw new InputError(objection);
  if (!(await confirmAirtime(bytes))) return false;
  await downloadForecast(order);
  return true;
}
