import { proxy } from "valtio/vanilla";

/** The time that the chart shows. It keeps up with the clock until the sailor moves the slider. */
export const chartTime = proxy({ timeMs: Date.now(), followsClock: true });

let standInMs: number | null = null;

export function showTime(timeMs: number): void {
  chartTime.timeMs = timeMs;
  chartTime.followsClock = false;
}

export function showPresent(nowMs = Date.now()): void {
  chartTime.timeMs = standInMs ?? nowMs;
  chartTime.followsClock = true;
}

export function advanceChartClock(nowMs: number): void {
  if (chartTime.followsClock) chartTime.timeMs = standInMs ?? nowMs;
}

/** Makes another clock's time the chart's present, or with null the real one again. */
export function setChartPresent(timeMs: number | null): void {
  standInMs = timeMs;
  advanceChartClock(Date.now());
}
