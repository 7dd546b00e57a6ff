import { proxy } from "valtio/vanilla";

/** The time that the chart shows. It keeps up with the clock until the sailor moves the slider. */
export const chartTime = proxy({ timeMs: Date.now(), followsClock: true });

export function showTime(timeMs: number): void {
  chartTime.timeMs = timeMs;
  chartTime.followsClock = false;
}

export function showPresent(nowMs = Date.now()): void {
  chartTime.timeMs = nowMs;
  chartTime.followsClock = true;
}

export function advanceChartClock(nowMs: number): void {
  if (chartTime.followsClock) chartTime.timeMs = nowMs;
}
