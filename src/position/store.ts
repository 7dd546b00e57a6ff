import { proxy, ref } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { log } from "@/platform/log";
import { monotonicMs } from "@/position/clock";
import type { FeedSink, Fix, Readings } from "@/position/feed";
import { FRESH_MS, LatestReadings, mergeReadings, type ReadingName } from "@/position/readings";
import { modelVariationDeg } from "@/position/variation";
import { SECOND_MS } from "@/units/measures";

export type FixOrigin = "network" | "internal";

export interface BoatFix extends Fix {
  origin: FixOrigin;
  /** On the monotonic clock. */
  arrivedMs: number;
}

type AisReport = Parameters<FeedSink["ais"]>[0];

/** Readings reach the screen no more often than this, however fast they come. */
const BATCH_MS = 250;

export const boatData = proxy({
  /** The boat is a simulated one, and real sources are ignored. */
  simulated: false,
  /** Null when there is none fresh enough to steer by. */
  fix: null as BoatFix | null,
  /** The latest fix, however old. */
  lastFix: null as BoatFix | null,
  /** Only the fresh ones. */
  readings: {} as Partial<Readings>,
});

const newReceiver = () => ({ fix: null as BoatFix | null, readings: new LatestReadings() });
const receivers = { network: newReceiver(), internal: newReceiver() };
const fixListeners = new Set<(fix: BoatFix) => void>();
const aisListeners = new Set<(message: AisReport) => void>();

let refreshedMs = -Infinity;
let batchWaiting = false;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Calls back at once with each fix of the receiver in use. Returns the way to stop. */
export function onFix(listener: (fix: BoatFix) => void): () => void {
  fixListeners.add(listener);
  return () => void fixListeners.delete(listener);
}

export function onAis(listener: (message: AisReport) => void): () => void {
  aisListeners.add(listener);
  return () => void aisListeners.delete(listener);
}

/** The age of one receiver's latest fix, or of the boat's. Infinity if there has been none. */
export function fixAgeMs(origin?: FixOrigin): number {
  const fix = origin ? receivers[origin].fix : boatData.lastFix;
  return fix ? monotonicMs() - fix.arrivedMs : Infinity;
}

export function sinkFor(origin: FixOrigin): FeedSink {
  return {
    fix(fix) {
      if (!boatData.simulated) takeFix({ ...fix, origin, arrivedMs: monotonicMs() });
    },
    reading(name, value) {
      if (!boatData.simulated) takeReading(origin, name, value);
    },
    // The source that owns the connection counts and keeps the lines.
    line() {},
    ais(message) {
      if (!boatData.simulated) aisListeners.forEach((listener) => listener(message));
    },
  };
}

/** Changes between the real boat and a simulated one. Nothing of one is left for the other. */
export function setSimulated(simulated: boolean): void {
  if (simulated === boatData.simulated) return;
  clearBoatData();
  boatData.simulated = simulated;
}

/** Calls back at once as a simulation starts or ends. Whatever remembers boat data must listen. */
export function onSimulated(listener: (simulated: boolean) => void): () => void {
  return subscribeKey(boatData, "simulated", listener, true);
}

/** The simulated boat stands in for the boat's network. */
export function takeSimulated(fix: Fix, readings: Partial<Readings>): void {
  if (!boatData.simulated) return;
  const arrivedMs = monotonicMs();
  for (const [name, value] of Object.entries(readings)) {
    receivers.network.readings.set(name as ReadingName, value, arrivedMs);
  }
  takeFix({ ...fix, origin: "network", arrivedMs });
}

/** Forgets every fix and reading. Listeners stay. */
export function clearBoatData(): void {
  Object.assign(receivers, { network: newReceiver(), internal: newReceiver() });
  boatData.lastFix = null;
  refreshBoatData();
  refreshedMs = -Infinity;
}

/** Publishes waiting readings and drops stale ones now, for callers whose timers have stopped. */
export function refreshBoatData(nowMs = monotonicMs()): void {
  // The device's fix steps in as the network's lapses, so that the boat does not blink.
  const fix =
    [boatData.lastFix, receivers.internal.fix].find((one) => arrivedLately(one, nowMs)) ?? null;
  boatData.fix = fix;
  if (fix) boatData.lastFix = fix;

  const internal = receivers.internal.readings.fresh(nowMs);
  const network = receivers.network.readings.fresh(nowMs);
  // Speed and course belong to the receiver that gives the position.
  // They lapse with its fix, since a frozen receiver can go on sending them.
  const { lastFix, readings } = boatData;
  for (const [origin, values] of Object.entries({ network, internal })) {
    if (!lastFix || origin === fix?.origin) continue;
    delete values.sogKn;
    delete values.cogDeg;
  }
  const variationDeg = lastFix ? modelVariationDeg(lastFix, Date.now()) : undefined;
  const merged = mergeReadings(network, internal, variationDeg);
  for (const name of Object.keys({ ...readings, ...merged }) as ReadingName[]) {
    if (merged[name] !== undefined) readings[name] = merged[name];
    else if (name in readings) delete readings[name];
  }

  refreshedMs = nowMs;
  batchWaiting = false;
  clearTimeout(timer);
  if (fix || Object.keys({ ...network, ...internal }).length > 0) refreshIn(SECOND_MS);
}

function refreshIn(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => refreshBoatData(), delayMs);
  // On Node, waiting for data to go stale must not keep the process alive.
  (timer as { unref?: () => void }).unref?.();
}

function arrivedLately(fix: BoatFix | null, nowMs: number): boolean {
  return fix !== null && nowMs - fix.arrivedMs <= FRESH_MS;
}

function takesTheLead({ origin, arrivedMs }: BoatFix): boolean {
  const { lastFix } = boatData;
  if (lastFix?.origin === origin || !arrivedLately(lastFix, arrivedMs)) return true;
  // A network that lapsed must send two fixes running, or a faltering one would take turns.
  const before = receivers.network.fix;
  return origin === "network" && (!before || arrivedLately(before, arrivedMs));
}

function takeFix(fix: BoatFix): void {
  const leads = takesTheLead(fix);
  const receiver = receivers[fix.origin];
  receiver.fix = ref(fix);
  receiver.readings.set("sogKn", fix.sogKn, fix.arrivedMs);
  receiver.readings.set("cogDeg", fix.cogDeg, fix.arrivedMs);
  if (!leads) return;
  boatData.lastFix = fix;
  refreshBoatData(fix.arrivedMs);
  for (const listener of fixListeners) {
    try {
      listener(fix);
    } catch (error) {
      // One listener's fault must not keep a fix from the anchor watch.
      log.error("A fix could not be handled", error);
    }
  }
}

function takeReading(origin: FixOrigin, name: ReadingName, value: number): void {
  // A compass that was never given the variation sends zero, which would pass magnetic for true.
  if (name === "variationDeg" && value === 0) return;
  const nowMs = monotonicMs();
  receivers[origin].readings.set(name, value, nowMs);
  const waitMs = refreshedMs + BATCH_MS - nowMs;
  if (waitMs <= 0) refreshBoatData(nowMs);
  else if (!batchWaiting) {
    batchWaiting = true;
    refreshIn(waitMs);
  }
}
