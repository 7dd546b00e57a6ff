import { attempt, type FaultKind } from "@/anchor/faults";
import { isRadius, NO_WATCH, SILENCE_MS, type Watch } from "@/anchor/rules";
import { replaceSwing, swingTrack } from "@/anchor/swing";
import { ALARM_WORDS } from "@/anchor/words";
import type { GeoPoint } from "@/geo/position";
import { keyValue } from "@/platform/keyValue";
import { isNewerFormat } from "@/settings/persisted";

const WATCH_KEY = "anchor";
const SWING_KEY = "anchorSwing";
const STATES: Watch["state"][] = ["off", "armed", "alarming"];

/** A watch as stored. The place is null until an anchor is dropped. */
interface AnchorWatch extends Omit<Watch, "anchor" | "armedAtMs"> {
  lat: number | null;
  lon: number | null;
  /** Milliseconds since 1970. */
  armedAt: number;
}

let writing = Promise.resolve();

/** One write at a time, so that an older state never lands last. */
function save(kind: FaultKind, key: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  return (writing = writing.then(() => attempt(kind, () => keyValue.setItem(key, text))));
}

export function saveWatch({ anchor, armedAtMs, ...rest }: Watch): Promise<void> {
  const place = { lat: anchor?.lat ?? null, lon: anchor?.lon ?? null };
  return save("saving", WATCH_KEY, { ...rest, ...place, armedAt: armedAtMs } satisfies AnchorWatch);
}

export const saveSwing = () => save("track", SWING_KEY, swingTrack());
export const whenSaved = () => writing;

const isPlace = (at: GeoPoint | null) => Number.isFinite(at?.lat) && Number.isFinite(at?.lon);

export async function loadWatch(nowMs: number): Promise<Watch> {
  const text = await keyValue.getItem(WATCH_KEY);
  if (text === null) return NO_WATCH;
  const stored = JSON.parse(text);
  if (isNewerFormat(stored)) throw new Error("It was saved by a newer Fairlead");
  const { lat, lon, armedAt, ...rest }: AnchorWatch = stored;
  const anchor = lat === null || lon === null ? null : { lat, lon };
  const saved: Watch = { ...rest, anchor, armedAtMs: armedAt };
  const placed = isPlace(saved.anchor) || (saved.state === "off" && saved.anchor === null);
  const counts = [saved.lastFixMs, saved.outside, saved.silencedUntilMs ?? 0];
  const known = STATES.includes(saved.state) && (!saved.cause || saved.cause in ALARM_WORDS);
  if (!placed || !known || !isRadius(saved.radiusM) || !counts.every(Number.isFinite)) {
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
