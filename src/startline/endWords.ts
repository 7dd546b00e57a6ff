import { endIsOld } from "@/startline/line";
import type { LineEnd } from "@/startline/record";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";
import { formatAge } from "@/units/times";

export const END_LABELS = { pin: "Pin", committeeBoat: "Committee boat" } as const;

const SOURCES = { chart: "on the chart", waypoint: "from a waypoint", bearings: "by bearings" };

/** Null for a receiver that gives no accuracy, as most on a boat's network do not. */
export function accuracyWords(accuracyM: number | null): string | null {
  return accuracyM === null ? null : `±${Math.max(1, Math.round(accuracyM))} m`;
}

/** "12 s ago · ±3 m" */
export function endWords(end: LineEnd | null, nowMs: number): string {
  if (!end) return "Not set";
  const ageMs = nowMs - end.timeMs;
  const age =
    Math.abs(ageMs) < MINUTE_MS
      ? `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago`
      : formatAge(end.timeMs, nowMs);
  const how = end.source === "ping" ? accuracyWords(end.accuracyM) : SOURCES[end.source];
  return [endIsOld(end, nowMs) && "Old", age, how].filter(Boolean).join(" · ");
}
