import { useSnapshot } from "valtio";

import { chartTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";
import { activeWeather } from "@/weather/active";

/** Says when the weather on the chart is made up, out of date or missing. */
export function WeatherNotices() {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { forecast, times, error } = useSnapshot(activeWeather);
  const { timeMs } = useSnapshot(chartTime);
  const endMs = times[times.length - 1];
  return (
    <>
      {error && <Notice tone="danger" text={`Weather could not be opened: ${error}`} />}
      {forecast.isSample && <Notice tone="warning" text="Sample forecast: not real weather" />}
      {endMs < nowMs && (
        <Notice tone="warning" text={`Forecast ended ${format.age(endMs, nowMs)}`} />
      )}
      {(timeMs < times[0] || timeMs > endMs) && <Notice text="No data at this time" />}
    </>
  );
}
