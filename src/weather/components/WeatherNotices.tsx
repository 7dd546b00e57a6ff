import { useSnapshot } from "valtio";

import { chartTime } from "@/map/time";
import { useFormat } from "@/settings/hooks/useFormat";
import { Notice } from "@/ui/Notice";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";
import { activeWeather, changeWeatherChoice, weatherChoice } from "@/weather/active";
import { quantityTitle } from "@/weather/display";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { quantitiesOf, shownLayers } from "@/weather/layers/choice";

/** Says when the weather on the chart is made up, out of date, missing or from one file alone. */
export function WeatherNotices() {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const forecast = useActiveForecast();
  const { times, error } = useSnapshot(activeWeather);
  const choice = useSnapshot(weatherChoice);
  const { timeMs } = useSnapshot(chartTime);
  const endMs = times[times.length - 1];
  const pinned = forecast.files.find(({ id }) => id === choice.pinnedFileId);
  // A clear chart would otherwise pass for no rain, or for slack water.
  const shown = quantitiesOf(shownLayers(choice, forecast));
  const absent = shown.filter((quantity) => forecast.gridsAt(quantity, timeMs).length === 0);
  const absence =
    absent.length === shown.length
      ? "No weather at this time"
      : `${absent.map(quantityTitle).join(", ")}: no data at this time`;
  return (
    <>
      {error && <Notice tone="danger" text={`Weather could not be opened: ${error}`} />}
      {forecast.isSample && (
        <Notice tone="warning" stays text="Sample forecast: not real weather" />
      )}
      {endMs < nowMs && (
        <Notice tone="warning" stays text={`Forecast ended ${format.age(endMs, nowMs)}`} />
      )}
      {absent.length > 0 && <Notice text={absence} />}
      {pinned && (
        <Notice
          text={`Only ${pinned.name}. Show all files`}
          onPress={() => changeWeatherChoice({ pinnedFileId: null })}
        />
      )}
    </>
  );
}
