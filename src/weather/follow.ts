import { subscribe } from "valtio/vanilla";

import { account } from "@/account/store";
import { messageOf } from "@/bytes/errors";
import { bboxesMeet } from "@/geo/bbox";
import { runJob } from "@/jobs/runner";
import { currentProjection } from "@/map/store";
import {
  adoptForecast,
  followChartTime,
  holdsChartTime,
  reveal,
  weatherChoice,
} from "@/weather/active";
import { Forecast, RIVAL_RUN_MS } from "@/weather/forecast";
import type { GribFile } from "@/weather/gribFiles";
import { quantitiesOf } from "@/weather/layers/choice";
import { filesInUse, forecastOf, isIndexed, isInService, weatherLibrary } from "@/weather/store";

/** Keeps `activeWeather` in step with the library and the choice. Call it once the library is loaded. */
export function followWeatherLibrary(): void {
  const readyFiles = () => weatherLibrary.files.filter(isInService);
  const known = new Set(readyFiles().map(({ id }) => id));
  let openedKey: string | undefined;
  let opening: AbortController | undefined;

  const reopen = async () => {
    const ready = readyFiles();
    const pinned = ready.find(({ id }) => id === weatherChoice.pinnedFileId);
    // A pin ends with its file, and would hide a new one.
    const keepsPin = pinned && ready.every(({ id }) => known.has(id));
    if (!keepsPin && weatherLibrary.loaded) weatherChoice.pinnedFileId = null;
    const files = keepsPin ? [pinned] : filesInUse();
    const arrival = files.find(({ id }) => !known.has(id));
    const key = JSON.stringify(files.map((file) => [file.id, file.name, file.ensembleChoice]));
    for (const file of ready) if (!files.includes(file)) known.add(file.id);
    if (key === openedKey) return;
    openedKey = key;
    opening?.abort();
    const { signal } = (opening = new AbortController());
    try {
      // Indexing a library takes seconds on a phone, so the chart waits only for what it shows.
      const shown = filesOnShow(files);
      const first = files.filter((file) => isIndexed(file) || shown.includes(file));
      let forecast = await runJob(forecastOf(first), { signal });
      if (first.length < files.length) {
        if (signal.aborted) return;
        // A part that misses the chart's time would move the slider for nothing.
        adoptForecast(holdsChartTime(forecast) ? forecast : new Forecast([]));
        forecast = await runJob(forecastOf(files), { signal, priority: "background" });
      }
      if (signal.aborted) return;
      for (const { id } of files) known.add(id);
      adoptForecast(forecast);
      const added = forecast.files.find(({ id }) => id === arrival?.id);
      if (added) reveal(new Forecast([added]));
    } catch (error) {
      if (!signal.aborted) adoptForecast(new Forecast([]), messageOf(error));
    }
  };
  for (const store of [weatherLibrary, weatherChoice, account]) subscribe(store, reopen);
  followChartTime();
  void reopen();
}

/** For each chosen layer, the newest runs in view, as far as the library's rows can tell. */
function filesOnShow(files: readonly GribFile[]): GribFile[] {
  const view = currentProjection().bbox;
  const inView = files.filter(({ bbox }) => bbox && bboxesMeet(bbox, view));
  return quantitiesOf(weatherChoice).flatMap((quantity) => {
    const holders = inView.filter(({ params }) => params.includes(quantity));
    const newestMs = Math.max(...holders.map(({ runTime }) => runTime ?? 0));
    return holders.filter(({ runTime }) => (runTime ?? 0) >= newestMs - RIVAL_RUN_MS);
  });
}
