import { attempt, type FaultKind } from "@/anchor/faults";
import { isRadius, NO_WATCH, SILENCE_MS, type Watch } from "@/anchor/rules";
import { replaceSwing, swingTrack } from "@/anchor/swing";
import type { GeoPoint } from "@/geo/position";
import { keyValue } from "@/platform/keyValue";

const WATCH_KEY = "anchor";
const SWING_KEY = "anchorSwing";

let writing = Promise.resolve();

/** One write at a time, so that an older state never lands last. */
function save(kind: FaultKind, key: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  return (writing = writing.then(() => attempt(kind, () => keyValue.setItem(key, text))));
}

export const saveWatch = (watch: Watch) => save("saving", WATCH_KEY, watch);
export const saveSwing = () => save("track", SWING_KEY, swingTrack());
export const whenSaved = () => writing;

const isPlace = (at: GeoPoint | null) => Number.isFinite(at?.lat) && Number.isFinite(at?.lon);

export async function loadWatch(nowMs: number): Promise<Watch> {
  const text = await keyValue.getItem(WATCH_KEY);
  if (text === null) return NO_WATCH;
  const saved: Watch = JSON.parse(text);
  const placed = isPlace(saved.anchor) || (saved.state === "off" && saved.anchor === null);
  if (!placed || !isRadius(saved.radiusM) || !Number.isFinite(saved.lastFixMs + saved.outside)) {
    throw new Error("Its record is damaged");
  }
  // A clock that was set back meanwhile must not put the alarm off.
  return {
    ...saved,
    lastFixMs: Math.min(saved.lastFixMs, nowMs),
    silencedUntilMs: saved.silencedUntilMs && Math.min(saved.silencedUntilMs, nowMs + SILENCE_MS),
  };
}

export async function loadSwing(): Promise<void> {
  const saved: GeoPoint[] = JSON.parse((await keyValue.getItem(SWING_KEY)) ?? "[]");
  replaceSwing([...saved.filter(isPlace), ...swingTrack()]);
}
