import { proxy } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { velocityOf } from "@/ais/approach";
import { AisReceiver } from "@/ais/receiver";
import { MOST_TARGETS, reviewTargets, type Target } from "@/ais/targets";
import { latAtY, lonAtX } from "@/geo/mercator";
import { lastView } from "@/map/store";
import { monotonicMs } from "@/position/clock";
import { boatData, onAis } from "@/position/store";
import { SECOND_MS } from "@/units/measures";

/** The target that the sailor named as their own boat, for feeds that do not mark it. */
export const ownStation = proxy({ mmsi: "" });

const receiver = new AisReceiver();
const listeners = new Set<() => void>();
// A plain array, replaced once a second: a proxy would watch every field of thousands.
let targets: readonly Target[] = [];

export const currentTargets = () => targets;

export function onTargets(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function refreshTargets(nowMs = monotonicMs()): void {
  if (!isAllowed("ais")) receiver.stations.clear();
  receiver.stations.delete(ownStation.mmsi);
  if (receiver.stations.size + targets.length === 0) return;
  const { fix, lastFix, readings } = boatData;
  const velocity = velocityOf(readings.sogKn, readings.cogDeg);
  const own = fix && { at: fix, velocity, ageMs: nowMs - fix.arrivedMs };
  const centre = lastFix ?? { lat: latAtY(lastView.camera.y), lon: lonAtX(lastView.camera.x) };
  targets = reviewTargets(receiver.stations, own, centre, nowMs);
  listeners.forEach((listener) => listener());
}

/** Returns the way to stop. */
export function startAis(): () => void {
  const timer = setInterval(() => refreshTargets(), SECOND_MS);
  // On Node, the batches must not keep the process alive.
  (timer as { unref?: () => void }).unref?.();
  const stopListening = onAis((message) => {
    if (!isAllowed("ais")) return;
    receiver.take(message, monotonicMs());
    // Timers can stop while the feed goes on.
    if (receiver.stations.size > 2 * MOST_TARGETS) refreshTargets();
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
