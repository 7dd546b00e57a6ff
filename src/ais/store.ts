import { proxy } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { velocityOf } from "@/ais/approach";
import { CueRule } from "@/ais/cue";
import { AisReceiver } from "@/ais/receiver";
import { MOST_TARGETS, reviewTargets, type Target } from "@/ais/targets";
import { anchorWatch } from "@/anchor/store";
import { latAtY, lonAtX } from "@/geo/mercator";
import { lastView } from "@/map/store";
import { log } from "@/platform/log";
import { startCues } from "@/platform/startCues";
import { monotonicMs } from "@/position/clock";
import { boatData, onAis } from "@/position/store";
import { SECOND_MS } from "@/units/measures";

/** The target that the sailor named as their own boat, for feeds that do not mark it. */
export const ownStation = proxy({ mmsi: "" });

export const aisChoice = proxy({ cue: true });

const receiver = new AisReceiver();
const cueRule = new CueRule();
const listeners = new Set<() => void>();
// A plain array, replaced once a second: a proxy would watch every field of thousands.
let targets: readonly Target[] = [];
let reviewedMs = 0;

export const currentTargets = () => targets;

export function onTargets(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

const giveCue = () => void startCues.give("traffic", true).catch(log.warn);

/** Turning it on plays the cue, so that the sailor knows it and can set the volume. */
export function setCue(on: boolean): void {
  aisChoice.cue = on;
  if (on && anchorWatch.state !== "alarming") giveCue();
}

export function refreshTargets(nowMs = monotonicMs()): void {
  reviewedMs = nowMs;
  // Real ships are no danger to a simulated boat.
  if (!isAllowed("ais") || boatData.simulated) receiver.stations.clear();
  receiver.stations.delete(ownStation.mmsi);
  if (receiver.stations.size + targets.length === 0) return;
  const { fix, lastFix, readings } = boatData;
  const velocity = velocityOf(readings.sogKn, readings.cogDeg);
  const own = fix && { at: fix, velocity, ageMs: nowMs - fix.arrivedMs };
  const centre = lastFix ?? { lat: latAtY(lastView.camera.y), lon: lonAtX(lastView.camera.x) };
  targets = reviewTargets(receiver.stations, own, centre, nowMs);
  // The siren is never talked over. A danger that outlasts it has its cue then.
  const mayCue = aisChoice.cue && anchorWatch.state !== "alarming";
  if (mayCue && cueRule.isDue(targets, readings.sogKn ?? 0, nowMs)) giveCue();
  listeners.forEach((listener) => listener());
}

/** Returns the way to stop. */
export function startAis(): () => void {
  reviewedMs = monotonicMs();
  const timer = setInterval(() => refreshTargets(), SECOND_MS);
  // On Node, the batches must not keep the process alive.
  (timer as { unref?: () => void }).unref?.();
  const stopListening = onAis((message) => {
    if (!isAllowed("ais")) return;
    const nowMs = monotonicMs();
    receiver.take(message, nowMs);
    // Timers can stop while the feed goes on.
    const isOverdue = nowMs - reviewedMs > 3 * SECOND_MS;
    if (isOverdue || receiver.stations.size > 2 * MOST_TARGETS) refreshTargets(nowMs);
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
