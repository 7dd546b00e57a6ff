import type { DeviceLocation, WatchLocation } from "@/platform/boatTypes";
import type { Fix } from "@/position/feed";
import {
  SOURCE_ERROR_MS,
  SOURCE_RETRY_MS,
  SOURCE_STALE_MS,
  stateAt,
} from "@/position/sources/timers";
import { DAY_MS, KNOTS_PER_MPS } from "@/units/measures";

interface GpsOptions {
  watch: WatchLocation;
  deliver: (fix: Fix) => void;
  clock: () => number;
}

/** The device's own receiver, which runs while anything has a reason to want it. */
export function sharedGps({ watch, deliver, clock }: GpsOptions) {
  const reasons = new Set<string>();
  let stop: (() => void) | null = null;
  let startedMs = 0;
  let triedMs = 0;
  let fixMs: number | null = null;
  let failure: string | null = null;
  let lastStampMs: number | null = null;

  function accept({ lat, lon, timeMs, speedMps, courseDeg, accuracyM }: DeviceLocation) {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return;
    // The watch and the background task both report each fix. A longer step back is a clock reset.
    const behindMs = lastStampMs === null ? -1 : lastStampMs - timeMs;
    if (behindMs >= 0 && behindMs < SOURCE_ERROR_MS) return;
    // Systems begin with the last place they knew. Later fixes count even if the clock is wrong.
    const isRemembered = lastStampMs === null && Date.now() - timeMs > SOURCE_STALE_MS;
    lastStampMs = timeMs;
    if (isRemembered) return;
    fixMs = clock();
    failure = null;
    const sogKn = speedMps === null ? null : speedMps * KNOTS_PER_MPS;
    deliver({
      lat,
      lon,
      timeMs,
      timeOfDayMs: timeMs % DAY_MS,
      sogKn,
      cogDeg: courseDeg,
      accuracyM,
    });
  }

  function attempt(mayAsk: boolean) {
    stop?.();
    triedMs = clock();
    stop = watch(accept, (cause) => (failure = cause), mayAsk);
  }

  function want(reason: string, on: boolean) {
    if (on === reasons.has(reason)) return;
    if (on) reasons.add(reason);
    else reasons.delete(reason);

    if (reasons.size === 0) {
      stop?.();
      stop = failure = fixMs = lastStampMs = null;
    } else if (on && (!stop || failure)) {
      startedMs = clock();
      failure = null;
      attempt(true);
    }
  }

  /** A retry never asks for permission, but notices when it has been given. */
  function check() {
    const nowMs = clock();
    const isDown = failure !== null || nowMs - (fixMs ?? startedMs) > SOURCE_ERROR_MS;
    if (stop && isDown && nowMs - triedMs >= SOURCE_RETRY_MS) attempt(false);
  }

  function status() {
    const state = stop ? stateAt(clock(), startedMs, fixMs, failure !== null) : "off";
    const isLate = state === "stale" || state === "error";
    const problem = failure ?? (isLate ? "The GPS has no fix. Give it a view of the sky." : null);
    return { state, problem, fixMs };
  }

  return { accept, want, check, status };
}
