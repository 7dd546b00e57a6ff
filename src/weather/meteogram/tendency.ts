import { HOUR_MS } from "@/units/measures";
import type { PointSeries } from "@/weather/meteogram/series";

const TENDENCY_MS = 3 * HOUR_MS;

/**
 * The change of pressure in hPa over the 3 hours up to each time. NaN if either end is unknown, or
 * if one forecast takes over from another, since their disagreement is no change in the weather.
 */
export function pressureTendencies({ times, tracks }: PointSeries): number[] {
  const { values = [], fileIds = [] } = tracks.pressure ?? {};
  const byTime = new Map(times.map((timeMs, i) => [timeMs, i]));
  // Some centres publish a file for each step, and those are one forecast.
  const isOneStep = (i: number) => fileIds[i] !== fileIds[i - 1] && fileIds[i] !== fileIds[i + 1];
  return times.map((timeMs, i) => {
    const before = byTime.get(timeMs - TENDENCY_MS);
    if (before === undefined) return NaN;
    const isOneForecast = fileIds[i] === fileIds[before] || (isOneStep(i) && isOneStep(before));
    return isOneForecast ? values[i] - values[before] : NaN;
  });
}

export type Trend = "rising" | "falling" | "fallingFast" | "steady";

const tenthsOf = (changeHpa: number) => Math.round(Math.abs(changeHpa) * 10);

/** An unknown change counts as steady, so that its bar is plain. */
export function trendOf(changeHpa: number): Trend {
  if (!(tenthsOf(changeHpa) > 0)) return "steady";
  if (changeHpa > 0) return "rising";
  return tenthsOf(changeHpa) > 35 ? "fallingFast" : "falling";
}

/** In the terms of the shipping forecast. */
export function describeTendency(changeHpa: number): string {
  if (!Number.isFinite(changeHpa)) return "No tendency";
  const tenths = tenthsOf(changeHpa);
  if (tenths === 0) return "Steady";
  const pace =
    tenths > 60 ? " very rapidly" : tenths > 35 ? " quickly" : tenths > 15 ? "" : " slowly";
  return `${changeHpa > 0 ? "Rising" : "Falling"}${pace}`;
}

/** A bar for every third hour from the first, centred on its time. */
export function pressureBars(series: PointSeries) {
  const changes = pressureTendencies(series);
  const values = series.tracks.pressure?.values ?? [];
  const firstMs = series.times[values.findIndex(Number.isFinite)];
  return series.times.flatMap((timeMs, i) => {
    if ((timeMs - firstMs) % TENDENCY_MS !== 0) return [];
    const [from, to] = [timeMs - TENDENCY_MS / 2, timeMs + TENDENCY_MS / 2];
    return { from, to, hpa: values[i], changeHpa: changes[i] };
  });
}
