import type { ChartInfo } from "@/charts/chart";
import { type SseCode, sseMessage } from "@/charts/s63/scheme/sse";
import { DAY_MS } from "@/units/measures";

export const WARNING_DAYS = 30;

/** 0 on a permit's last day, in UTC, and negative after it. */
export const daysLeft = (expiry: string, nowMs: number) =>
  Date.parse(expiry) / DAY_MS - Math.floor(nowMs / DAY_MS);

/** The codes of a chart on show that follow from the day, and from its supplier's list. */
export function datedCodes(chart: ChartInfo, nowMs: number): SseCode[] {
  if (!chart.protection || chart.status !== "ready") return [];
  const { expiry, isSubscription, latest } = chart.protection;
  const codes: SseCode[] = [];
  const days = expiry ? daysLeft(expiry, nowMs) : Infinity;
  if (isSubscription && days <= WARNING_DAYS) codes.push(days < 0 ? 15 : 20);
  if (days < 0) codes.push(25);
  if (latest) {
    const lag = latest.edition - (chart.edition ?? 0) || latest.update - (chart.updateNumber ?? 0);
    if (latest.edition === 0 || lag > 0) codes.push(27);
  }
  return codes;
}

/** A chart with the warnings that hold at a time. These are never stored, since they lapse. */
export function asOf(chart: ChartInfo, nowMs: number): ChartInfo {
  const fresh = datedCodes(chart, nowMs).filter((code) => !chart.sse?.includes(code));
  if (fresh.length === 0) return chart;
  return {
    ...chart,
    sse: [...(chart.sse ?? []), ...fresh].sort((a, b) => a - b),
    warnings: [...chart.warnings, ...fresh.map((code) => sseMessage(code))],
  };
}
