import { proxy, ref, subscribe } from "valtio/vanilla";

import { messageOf } from "@/bytes/errors";
import { bboxContains, bboxWidthDeg } from "@/geo/bbox";
import { runJob } from "@/jobs/runner";
import { currentProjection, showArea } from "@/map/store";
import { chartTime, showPresent, showTime } from "@/map/time";
import { Forecast } from "@/weather/forecast";
import type { WeatherChoice, WeatherFeed } from "@/weather/layers/weatherLayer";
import { openForecast, weatherLibrary } from "@/weather/store";

/** What the sailor has chosen to see. It is kept across restarts. */
export const weatherChoice = proxy<WeatherChoice>({ colours: true, barbs: true });

/** The ready files as one forecast, for the chart and the sheets. */
export const activeWeather = proxy({
  forecast: ref(new Forecast([])),
  /** The slider's times. Empty when there is nothing to show. */
  times: ref<readonly number[]>([]),
  error: null as string | null,
});

export const activeWeatherFeed: WeatherFeed = {
  forecast: () => activeWeather.forecast,
  choice: () => weatherChoice,
  watch(changed) {
    const stops = [subscribe(activeWeather, changed), subscribe(weatherChoice, changed)];
    return () => stops.forEach((stop) => stop());
  },
};

/** Keeps `activeWeather` in step with the library. Call it once the library is loaded. */
export function followWeatherLibrary(): void {
  const readyFiles = () => weatherLibrary.files.filter((file) => file.status === "ready");
  const known = new Set(readyFiles().map(({ id }) => id));
  let opened: string | undefined;
  const reopen = async () => {
    const ready = readyFiles();
    const key = JSON.stringify(ready.map(({ id, name }) => [id, name]));
    if (key === opened) return;
    opened = key;
    try {
      const forecast = await runJob(openForecast());
      if (key !== opened) return;
      adopt(forecast, null);
      const arrival = forecast.files.find(({ id }) => !known.has(id));
      if (arrival) reveal(new Forecast([arrival]));
      for (const { id } of ready) known.add(id);
    } catch (error) {
      if (key === opened) adopt(new Forecast([]), messageOf(error));
    }
  };
  subscribe(weatherLibrary, reopen);
  void reopen();
}

/** Moves the slider and the chart to a forecast, unless they already show it well. */
export function reveal(forecast: Forecast): void {
  const { bbox } = forecast;
  if (!bbox) return;
  const times = forecast.validTimes("wind");
  if (!covers(times, chartTime.timeMs)) showStartOf(times);
  const view = currentProjection();
  const centre = view.toLatLon(view.size.width / 2, view.size.height / 2);
  if (!bboxContains(bbox, centre) || bboxWidthDeg(view.bbox) > 1.5 * bboxWidthDeg(bbox)) {
    showArea(bbox);
  }
}

function adopt(forecast: Forecast, error: string | null): void {
  const times = forecast.validTimes("wind");
  Object.assign(activeWeather, { forecast: ref(forecast), times: ref(times), error });
  if (!covers(times, chartTime.timeMs)) showStartOf(times);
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
}
