import { proxy } from "valtio/vanilla";

import type { ChartInfo } from "@/charts/chart";
import { datedCodes } from "@/charts/s63/expiry";
import { type SseCode, sseLabel, sseMessage } from "@/charts/s63/scheme/sse";
import { DAY_MS } from "@/units/measures";

/** Old receivers give a date that is out by whole turns of the GPS week counter. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** What is said on the chart itself, the gravest first. */
const ON_CHART: SseCode[] = [25, 27, 23, 20, 14];

export const hasOwnNotice = (warning: string) =>
  ON_CHART.some((code) => warning.startsWith(sseLabel(code)));

export const clockCheck = proxy({ disagrees: false });

/** Permits run by the day, so a smaller difference does not matter. */
export function checkClock(gpsMs: number | null, nowMs: number): void {
  if (gpsMs === null) return;
  const gapMs = nowMs - gpsMs;
  const turns = Math.max(0, Math.round(gapMs / ROLLOVER_MS));
  clockCheck.disagrees = Math.abs(gapMs - turns * ROLLOVER_MS) > DAY_MS;
}

export interface S63Notice {
  code: SseCode;
  /** With its number and the next step. */
  message: string;
  cells: string[];
}

/** What must be said while these charts are on screen: one notice for each code. */
export function s63Notices(charts: readonly ChartInfo[], nowMs: number): S63Notice[] {
  const cellsByCode = new Map<SseCode, string[]>(ON_CHART.map((code) => [code, []]));
  for (const chart of charts) {
    if (!chart.protection) continue;
    const codes = new Set([...(chart.sse ?? []), ...datedCodes(chart, nowMs)]);
    if (clockCheck.disagrees) codes.add(14);
    for (const code of codes) cellsByCode.get(code)?.push(chart.name);
  }
  return [...cellsByCode]
    .filter(([, cells]) => cells.length > 0)
    .map(([code, cells]) => ({ code, message: sseMessage(code), cells }));
}
