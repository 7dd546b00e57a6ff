import { snapshot, subscribe } from "valtio/vanilla";

import { boatProfile } from "@/boat/store";
import { startCourseUp } from "@/position/courseUp";
import { startFollowing } from "@/position/follow";
import type { BoatFeed } from "@/position/layer";
import { boatData, onFix, onSimulated } from "@/position/store";
import { Trail } from "@/position/trail";
import { setSunPosition } from "@/ui/theme";
import { MINUTE_MS } from "@/units/measures";

const realTrail = new Trail();
let trail = realTrail;

/** What the layer shows, so that wind and depth, or a compass's tremor, draw no frames. */
function drawnState(): string {
  const { fix, lastFix, readings } = boatData;
  const headingDeg = readings.headingTrueDeg?.toFixed(0);
  return [!fix, lastFix?.lat, lastFix?.lon, headingDeg, readings.sogKn, readings.cogDeg].join();
}

export const liveBoatFeed: BoatFeed = {
  boat() {
    const { fix, lastFix: at, readings } = snapshot(boatData);
    return at && { at, lost: !fix, readings, profile: boatProfile, trail: trail.stretches };
  },
  watch(changed) {
    let drawn = drawnState();
    const stops = [
      subscribe(boatProfile, changed),
      subscribe(boatData, () => {
        const before = drawn;
        drawn = drawnState();
        if (drawn !== before) changed();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

/** Has the trail, follow mode, course-up and the automatic theme keep up with the boat. */
export function startBoatOnChart(): void {
  let sunSetMs = -Infinity;
  startFollowing();
  startCourseUp();
  onSimulated((on) => (trail = on ? new Trail() : realTrail));
  onFix((fix) => {
    trail.add(fix);
    if (boatData.simulated || fix.arrivedMs - sunSetMs < MINUTE_MS) return;
    sunSetMs = fix.arrivedMs;
    setSunPosition(fix);
  });
}
