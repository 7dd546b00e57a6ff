import type { GeoPoint } from "@/geo/position";
import { distanceM } from "@/geo/sphere";
import { MINUTE_MS } from "@/units/measures";

export const RADIUS_M = { min: 10, max: 500 } as const;
const FIXES_OUTSIDE = 3;
const NO_FIX_MS = MINUTE_MS;
export const SILENCE_MS = 2 * MINUTE_MS;
/** Room for a receiver's wander, which would otherwise ring at full stretch. */
const GPS_MARGIN_M = 10;
/** Satellites do better than this even below deck. A place found by Wi-Fi or phone mast does not. */
const SATELLITE_ACCURACY_M = 50;

export type AlarmCause = "dragging" | "noFix";

export type RatedPoint = GeoPoint & { accuracyM?: number | null };

export interface Watch {
  id: string | null;
  anchor: GeoPoint | null;
  radiusM: number;
  state: "off" | "armed" | "alarming";
  armedAtMs: number;
  /** When the last fix arrived, or the time of arming before the first. */
  lastFixMs: number;
  /** Consecutive fixes outside the circle, counted up to `FIXES_OUTSIDE`. */
  outside: number;
  /** Why it is ringing. */
  cause: AlarmCause | null;
  silencedUntilMs: number | null;
}

export type WatchEvent =
  | { kind: "arm"; id: string }
  | { kind: "adjust"; anchor: GeoPoint | null; radiusM: number }
  | { kind: "fix"; at: RatedPoint }
  | { kind: "clockSet"; byMs: number }
  | { kind: "tick" | "silence" | "disarm" };

export const NO_WATCH: Watch = {
  id: null,
  anchor: null,
  radiusM: 50,
  state: "off",
  armedAtMs: 0,
  lastFixMs: 0,
  outside: 0,
  cause: null,
  silencedUntilMs: null,
};

export const isRadius = (metres: number) => metres >= RADIUS_M.min && metres <= RADIUS_M.max;

/** Whether a fix is too rough to show that the boat is inside the circle. */
export const isTooRough = ({ accuracyM }: RatedPoint, radiusM: number) =>
  (accuracyM ?? 0) > Math.max(radiusM, SATELLITE_ACCURACY_M);

/** The watch after an event. An alarm rings until it is answered, even if its cause has passed. */
export function advance(before: Watch, event: WatchEvent, nowMs: number): Watch {
  const watch = applied(before, event, nowMs);
  if (watch.state === "off" || nowMs < (watch.silencedUntilMs ?? 0)) return watch;
  const blind = nowMs - watch.lastFixMs >= NO_FIX_MS;
  // Dragging is the graver news, so a lost fix never replaces it.
  const dragging = watch.outside >= FIXES_OUTSIDE || watch.cause === "dragging";
  const cause = dragging ? "dragging" : blind ? "noFix" : watch.cause;
  return { ...watch, cause, state: cause ? "alarming" : "armed", silencedUntilMs: null };
}

function applied(watch: Watch, event: WatchEvent, nowMs: number): Watch {
  const { anchor, radiusM, state, silencedUntilMs } = watch;
  switch (event.kind) {
    case "arm":
      if (state !== "off" || !anchor) return watch;
      return { ...watch, id: event.id, state: "armed", armedAtMs: nowMs, lastFixMs: nowMs };
    case "adjust":
      if (!isRadius(event.radiusM) || (!event.anchor && state !== "off")) return watch;
      return { ...watch, anchor: event.anchor, radiusM: event.radiusM, outside: 0 };
    case "fix": {
      if (state === "off" || !anchor) return watch;
      const inside = distanceM(anchor, event.at) <= radiusM;
      if (inside && isTooRough(event.at, radiusM)) return watch;
      const outside = inside ? 0 : Math.min(FIXES_OUTSIDE, watch.outside + 1);
      return { ...watch, outside, lastFixMs: nowMs };
    }
    case "clockSet":
      return {
        ...watch,
        lastFixMs: watch.lastFixMs + event.byMs,
        silencedUntilMs: silencedUntilMs && silencedUntilMs + event.byMs,
      };
    case "silence":
      if (state !== "alarming") return watch;
      return { ...watch, state: "armed", cause: null, silencedUntilMs: nowMs + SILENCE_MS };
    case "disarm":
      return { ...NO_WATCH, anchor, radiusM };
    case "tick":
      return watch;
  }
}

/** When and why the alarm would next ring if no further fix came. */
export function nextAlarm(watch: Watch): { atMs: number; cause: AlarmCause } {
  const { silencedUntilMs, lastFixMs, outside } = watch;
  return silencedUntilMs && outside >= FIXES_OUTSIDE
    ? { atMs: silencedUntilMs, cause: "dragging" }
    : { atMs: Math.max(lastFixMs + NO_FIX_MS, silencedUntilMs ?? 0), cause: "noFix" };
}

/** The reach of a taut rode, the boat and a margin, rounded up to 5 m. Null if it cannot reach. */
export function suggestedRadiusM(rodeM: number, depthM: number, boatM: number): number | null {
  if (rodeM <= depthM) return null;
  const swingM = Math.sqrt(rodeM ** 2 - depthM ** 2) + boatM + GPS_MARGIN_M;
  return Math.min(RADIUS_M.max, 5 * Math.ceil(swingM / 5));
}
