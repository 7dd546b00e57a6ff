import { proxy, ref, subscribe } from "valtio/vanilla";

import { account } from "@/account/store";
import { messageOf } from "@/bytes/errors";
import { bboxContains, bboxWidthDeg } from "@/geo/bbox";
import { runJob } from "@/jobs/runner";
import { currentProjection, showArea } from "@/map/store";
import { chartTime, showPresent, showTime } from "@/map/time";
import { formatters, settings } from "@/settings/store";
import { Forecast } from "@/weather/forecast";
import {
  DEFAULT_LAYERS,
  firstLayers,
  quantitiesOf,
  shownLayers,
  timesOf,
  type WeatherLayers,
} from "@/weather/layers/choice";
import type { WeatherFeed } from "@/weather/layers/weatherLayer";
import { isInService, openForecast, weatherLibrary } from "@/weather/store";

export interface WeatherChoice extends WeatherLayers {
  /** The chart uses this file alone. */
  pinnedFileId: string | null;
}

/** What the sailor has chosen to see. It is kept across restarts. */
export const weatherChoice = proxy<WeatherChoice>({ ...DEFAULT_LAYERS, pinnedFileId: null });

export const activeWeather = proxy({
  /** What the chart shows: the pinned file, or else `everyFile`. */
  forecast: ref(new Forecast([])),
  /** The ready files as one forecast. */
  everyFile: ref(new Forecast([])),
  /** The slider's times. Empty when there is nothing to show. */
  times: ref<readonly number[]>([]),
  error: null as string | null,
});

export const activeWeatherFeed: WeatherFeed = {
  forecast: () => activeWeather.forecast,
  choice: () => weatherChoice,
  pressureUnit: () => formatters().units.pressure,
  watch(changed) {
    const stops = [activeWeather, weatherChoice, settings].map((store) =>
      subscribe(store, changed),
    );
    return () => stops.forEach((stop) => stop());
  },
};

/** Keeps `activeWeather` in step with the library and the choice. Call it once the library is loaded. */
export function followWeatherLibrary(): void {
  const readyFiles = () => weatherLibrary.files.filter(isInService);
  const known = new Set(readyFiles().map(({ id }) => id));
  let opened: string | undefined;
  const reopen = async () => {
    const ready = readyFiles();
    // A pin ends with its file, and would hide a new one.
    const keepsPin =
      ready.some(({ id }) => id === weatherChoice.pinnedFileId) &&
      ready.every(({ id }) => known.has(id));
    if (!keepsPin && weatherLibrary.loaded) weatherChoice.pinnedFileId = null;
    const pinned = keepsPin ? weatherChoice.pinnedFileId : null;
    const key = JSON.stringify([
      pinned,
      ready.map((file) => [file.id, file.name, file.ensembleChoice]),
    ]);
    if (key === opened) return;
    opened = key;
    try {
      const everyFile = await runJob(openForecast());
      const forecast = pinned ? await runJob(openForecast([pinned])) : everyFile;
      if (key !== opened) return;
      const arrival = forecast.files.find(({ id }) => !known.has(id));
      for (const { id } of ready) known.add(id);
      adopt(forecast, everyFile, null);
      if (arrival) reveal(new Forecast([arrival]));
    } catch (error) {
      if (key === opened) adopt(new Forecast([]), new Forecast([]), messageOf(error));
    }
  };
  subscribe(weatherLibrary, reopen);
  subscribe(weatherChoice, reopen);
  subscribe(account, reopen);
  void reopen();
}

/** Turns the layers, the slider and the chart to a forecast, unless they already show it well. */
export function reveal(forecast: Forecast): void {
  const { bbox } = forecast;
  if (!bbox) return;
  const { colours } = weatherChoice;
  const isShown = colours
    ? forecast.timeRange(colours)
    : quantitiesOf(shownLayers(weatherChoice, forecast))[0];
  if (!isShown) changeWeatherChoice(firstLayers(forecast));
  const times = timesOf(shownLayers(weatherChoice, forecast), forecast);
  if (!covers(times, chartTime.timeMs)) showStartOf(times);
  const view = currentProjection();
  const centre = view.toLatLon(view.size.width / 2, view.size.height / 2);
  if (!bboxContains(bbox, centre) || bboxWidthDeg(view.bbox) > 1.5 * bboxWidthDeg(bbox)) {
    showArea(bbox);
  }
}

function adopt(forecast: Forecast, everyFile: Forecast, error: string | null): void {
  Object.assign(activeWeather, { forecast: ref(forecast), everyFile: ref(everyFile), error });
  fitSlider();
  if (activeWeather.times.length === 0) showPresent();
}

function fitSlider(): void {
  const { forecast } = activeWeather;
  const times = timesOf(shownLayers(weatherChoice, forecast), forecast);
  activeWeather.times = ref(times);
  if (times.length > 0 && !covers(times, chartTime.timeMs)) showStartOf(times);
}

function covers(times: readonly number[], timeMs: number): boolean {
  return timeMs >= times[0] && timeMs <= times[times.length - 1];
}

/** Puts the slider at the present, or at the first time of a forecast that does not hold it. */
function showStartOf(times: readonly number[]): void {
  if (times.length === 0 || covers(times, Date.now())) showPresent();
  else showTime(times[0]);
}

export function changeWeatherChoice(change: Partial<WeatherChoice>): void {
  Object.assign(weatherChoice, change);
  fitSlider();
}
