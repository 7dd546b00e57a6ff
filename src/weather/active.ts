import { proxy, ref, subscribe } from "valtio/vanilla";

import { bboxContains, bboxWidthDeg } from "@/geo/bbox";
import { currentProjection, placeInSight, showArea } from "@/map/store";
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
import { type Period, periodAt } from "@/weather/period";

export interface WeatherChoice extends WeatherLayers {
  /** The chart uses this file alone. */
  pinnedFileId: string | null;
}

/** What the sailor has chosen to see. It is kept across restarts. */
export const weatherChoice = proxy<WeatherChoice>({ ...DEFAULT_LAYERS, pinnedFileId: null });

export const activeWeather = proxy({
  /** The pinned file, or else all the files in use. */
  forecast: ref(new Forecast([])),
  /** What the chart shows: the files of `forecast` that belong to the slider's days. */
  shown: ref(new Forecast([])),
  /** The slider's times. Empty when there is nothing to show. */
  times: ref<readonly number[]>([]),
  error: null as string | null,
});

export const activeWeatherFeed: WeatherFeed = {
  forecast: () => activeWeather.shown,
  choice: () => weatherChoice,
  pressureUnit: () => formatters().units.pressure,
  watch(changed) {
    const stops = [activeWeather, weatherChoice, settings].map((store) =>
      subscribe(store, changed),
    );
    return () => stops.forEach((stop) => stop());
  },
};

let period: Period | undefined;

/** Turns the layers, the slider and the chart to a forecast, unless they already show it well. */
export function reveal(forecast: Forecast): void {
  const { bbox } = forecast;
  if (!bbox) return;
  const { colours } = weatherChoice;
  const isShown = colours
    ? forecast.timeRange(colours)
    : quantitiesOf(shownLayers(weatherChoice, forecast))[0];
  if (!isShown) Object.assign(weatherChoice, firstLayers(forecast));
  if (!holdsChartTime(forecast)) showStartOf(sliderTimes(forecast));
  choosePeriod();
  fitSlider();
  const view = currentProjection();
  const centre = placeInSight(view);
  if (!bboxContains(bbox, centre) || bboxWidthDeg(view.bbox) > 1.5 * bboxWidthDeg(bbox)) {
    showArea(bbox);
  }
}

export function adoptForecast(forecast: Forecast, error: string | null = null): void {
  Object.assign(activeWeather, { forecast: ref(forecast), error });
  choosePeriod();
  fitSlider();
  if (activeWeather.times.length === 0) showPresent();
}

/** Moves on to other files when the chart's time leaves the days of those on show. */
export function followChartTime(): void {
  subscribe(chartTime, () => {
    if (period && !covers([period.fromMs, period.toMs], chartTime.timeMs)) choosePeriod();
  });
}

function choosePeriod(): void {
  const next = periodAt(activeWeather.forecast, chartTime.timeMs, Date.now());
  const [before, after] = [activeWeather.shown.files, next.forecast.files];
  period = next;
  if (before.length === after.length && before.every((file, i) => file === after[i])) return;
  activeWeather.shown = ref(next.forecast);
  listTimes();
}

function listTimes(): readonly number[] {
  const { shown } = activeWeather;
  return (activeWeather.times = ref(timesOf(shownLayers(weatherChoice, shown), shown)));
}

function fitSlider(): void {
  const times = listTimes();
  if (times.length > 0 && !covers(times, chartTime.timeMs)) showStartOf(times);
}

const sliderTimes = (forecast: Forecast) => timesOf(shownLayers(weatherChoice, forecast), forecast);

export const holdsChartTime = (forecast: Forecast) =>
  covers(sliderTimes(forecast), chartTime.timeMs);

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
