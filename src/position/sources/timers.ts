import { MINUTE_MS, SECOND_MS } from "@/units/measures";

export type SourceState = "off" | "connecting" | "live" | "stale" | "error";

export const SOURCE_STALE_MS = 10 * SECOND_MS;
export const SOURCE_ERROR_MS = MINUTE_MS;
export const SOURCE_RETRY_MS = 10 * SECOND_MS;

/** The state of a source that started at `startedMs` and last gave data at `lastMs`. */
export function stateAt(
  nowMs: number,
  startedMs: number,
  lastMs: number | null,
  hasFailed: boolean,
): SourceState {
  const ageMs = nowMs - (lastMs ?? startedMs);
  if (ageMs > SOURCE_ERROR_MS || (hasFailed && lastMs === null)) return "error";
  if (ageMs > SOURCE_STALE_MS) return "stale";
  return lastMs === null ? "connecting" : "live";
}
