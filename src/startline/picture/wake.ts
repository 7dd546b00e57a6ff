import { proxy, ref, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { GeoPoint } from "@/geo/position";
import { monotonicMs } from "@/position/clock";
import { onSimulated } from "@/position/store";
import { startLine } from "@/startline/line";
import { liveStart } from "@/startline/live";
import { SECOND_MS } from "@/units/measures";

const KEPT_MS = 90 * SECOND_MS;
/** The line across a longer gap would be a track that was never sailed. */
const GAP_MS = 5 * SECOND_MS;

type Wake = readonly (GeoPoint & { atMs: number })[];

/** The bow's recent places, about one a second. They outlast the screen, which a sheet replaces. */
export const bowWake = proxy({ places: ref<Wake>([]) });

export function followWake(): void {
  const forget = () => void (bowWake.places = ref([]));
  onSimulated(forget);
  subscribeKey(startLine, "practice", forget, true);
  subscribe(liveStart, () => {
    const bow = liveStart.solution?.bow;
    if (bow) bowWake.places = ref(extendWake(bowWake.places, bow, monotonicMs()));
  });
}

function extendWake(wake: Wake, bow: GeoPoint, atMs: number): Wake {
  const sinceMs = atMs - (wake.at(-1)?.atMs ?? -Infinity);
  if (sinceMs < 0.9 * SECOND_MS) return wake;
  const kept = sinceMs > GAP_MS ? [] : wake.filter((past) => atMs - past.atMs < KEPT_MS);
  return [...kept, { lat: bow.lat, lon: bow.lon, atMs }];
}
