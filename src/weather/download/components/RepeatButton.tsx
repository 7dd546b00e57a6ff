import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";
import { IconButton } from "@/ui/IconButton";
import { orderForecast } from "@/weather/download/order";
import { type ForecastOrder, pastOrders } from "@/weather/download/requests";
import type { GribFile } from "@/weather/gribFiles";

export function RepeatButton({ file }: { file: GribFile }) {
  const order = useSnapshot(pastOrders)[file.id] as ForecastOrder | undefined;
  if (!order) return null;
  const repeat = () =>
    orderForecast(order).catch((error) => reportProblem(file.name, messageOf(error)));
  return <IconButton icon="retry" label={`Get the latest run of ${file.name}`} onPress={repeat} />;
}
