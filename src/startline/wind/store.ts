import { proxy, ref, subscribe } from "valtio/vanilla";

import type { Polar } from "@/boat/polar/polar";
import { boatPolar, polarChoice, polarLibrary } from "@/boat/polar/store";
import { deriveValues } from "@/instruments/derive";
import { instrumentLayout } from "@/instruments/layout";
import { monotonicMs } from "@/position/clock";
import { boatData, onSimulated } from "@/position/store";
import { persisted } from "@/settings/persisted";
import { polarBeat } from "@/startline/wind/beat";
import {
  type CurrentSource,
  repairWindChoice,
  windChoice,
  type WindChoice,
  type WindSource,
} from "@/startline/wind/choice";
import { DampedVector } from "@/startline/wind/damping";
import { noteShift, windShifts } from "@/startline/wind/shifts";
import { HOUR_MS, SECOND_MS } from "@/units/measures";
import { isKnown } from "@/units/missing";

/** A wind or current that was set longer ago belongs to another day's racing, and is not used. */
const EXPIRES_MS = 8 * HOUR_MS;
/** Each tack upsets a worked-out current for a while, and a tide changes slowly. */
const CURRENT_DAMPING_S = 30;
const SHIFT_EVERY_MS = 5 * SECOND_MS;
const NOTHING_TAKEN: Partial<WindChoice> = {
  source: "instruments",
  takenMs: null,
  currentSource: "none",
  currentTakenMs: null,
};

/** The wind in use. Null is unknown. */
export const startWind = proxy({
  twdDeg: null as number | null,
  twsKn: null as number | null,
  source: "instruments" as WindSource | "practice",
  /** When it was typed or taken. Null for the instruments, which are live or unknown. */
  takenMs: null as number | null,
  /** The kind of start that the racer expects. */
  start: windChoice.start,
});

/** The current in use, flowing towards `setDeg`. Null is unknown, or not allowed for. */
export const startCurrent = proxy({
  setDeg: null as number | null,
  driftKn: null as number | null,
  source: "none" as CurrentSource,
});

/** How the boat sails close-hauled. With no `targetKn` there are no close-hauled times. */
export const startPerformance = proxy({
  targetKn: null as number | null,
  twaDeg: windChoice.twaDeg,
  turnRateDegS: windChoice.turnRateDegS,
  accelTauS: windChoice.accelTauS,
  source: "own" as "polar" | "own",
});

const sensed = { wind: new DampedVector(), current: new DampedVector(), hasSpeed: false };
let practice: { twdDeg: number; twsKn: number; polar: Polar } | null = null;
/** The racer's own figures, put aside during a simulation. */
let real: { choice: Partial<WindChoice>; shifts: typeof windShifts.samples } | null = null;
let plottedMs: number | undefined;
let starting: Promise<void> | undefined;

/** Loads the racer's choices and keeps the three stores in step with them and with the boat. */
export function restoreWind(): Promise<void> {
  return (starting ??= follow());
}

async function follow(): Promise<void> {
  await persisted("startWind", windChoice, repairWindChoice, () => real?.choice ?? {});
  onSimulated(changeBoat);
  for (const store of [windChoice, polarChoice, polarLibrary]) subscribe(store, publish, true);
  subscribe(boatData.readings, refreshWind);
  // Steady readings announce no change, yet the damping must settle and old figures expire.
  const timer = setInterval(refreshWind, SECOND_MS);
  (timer as { unref?: () => void }).unref?.();
  refreshWind();
}

/** Settings carry over between the real boat and a simulated one. What was measured does not. */
function changeBoat(simulated: boolean): void {
  sensed.wind.clear();
  sensed.current.clear();
  plottedMs = undefined;
  if (simulated) {
    const { dampingS, start, turnRateDegS, accelTauS, ...choice } = windChoice;
    real = { choice, shifts: windShifts.samples };
    windShifts.samples = ref([]);
    Object.assign(windChoice, NOTHING_TAKEN);
  } else if (real) {
    windShifts.samples = real.shifts;
    Object.assign(windChoice, real.choice);
    real = null;
  }
  publish();
}

function refreshWind(): void {
  const nowMs = monotonicMs();
  const { twdDeg, twsKn, currentDeg, currentKn } = deriveValues(
    boatData.readings,
    instrumentLayout,
  );
  // A vane with no speed is damped as a unit vector, which must not mix with knots.
  if (!isKnown(twdDeg) || sensed.hasSpeed !== isKnown(twsKn)) sensed.wind.clear();
  sensed.hasSpeed = isKnown(twsKn);
  if (isKnown(twdDeg)) sensed.wind.add(twdDeg, twsKn ?? 1, nowMs, windChoice.dampingS);
  if (isKnown(currentKn)) sensed.current.add(currentDeg ?? 0, currentKn, nowMs, CURRENT_DAMPING_S);
  else sensed.current.clear();
  publish();
  plotShift(nowMs);
}

function plotShift(nowMs: number): void {
  const { source, twdDeg } = startWind;
  if (source !== "instruments" || twdDeg === null) plottedMs = undefined;
  else if (plottedMs === undefined || nowMs - plottedMs >= SHIFT_EVERY_MS) {
    noteShift({ atMs: nowMs, twdDeg, joined: plottedMs !== undefined });
    plottedMs = nowMs;
  }
}

/** Stands in for the racer's wind, current and polar, which are kept. Null brings them back. */
export function setPracticeWind(wind: typeof practice): void {
  practice = wind;
  publish();
}

function publish(): void {
  if (practice) {
    const { twdDeg, twsKn, polar } = practice;
    Object.assign(startWind, { twdDeg, twsKn, takenMs: null, source: "practice", start: "upwind" });
    Object.assign(startCurrent, { setDeg: null, driftKn: null, source: "none" });
    Object.assign(startPerformance, {
      targetKn: null,
      ...polarBeat(polar, twsKn),
      source: "polar",
    });
    return;
  }
  const { source, start, currentSource, turnRateDegS, accelTauS } = windChoice;
  Object.assign(startWind, windInUse(), { source, start });
  Object.assign(startCurrent, currentInUse(), { source: currentSource });
  Object.assign(startPerformance, beatInUse(), { turnRateDegS, accelTauS });
}

const stillHolds = (takenMs: number | null) =>
  takenMs !== null && Math.abs(Date.now() - takenMs) <= EXPIRES_MS;

function windInUse() {
  const wind = sensed.wind.value;
  const sensedKn = wind && sensed.hasSpeed ? wind.speed : null;
  const { source, twdDeg, twsKn, takenMs } = windChoice;
  if (source === "instruments")
    return { twdDeg: wind?.deg ?? null, twsKn: sensedKn, takenMs: null };
  if (!stillHolds(takenMs)) return { twdDeg: null, twsKn: null, takenMs };
  return { twdDeg, twsKn: twsKn ?? sensedKn, takenMs };
}

function currentInUse() {
  const { currentSource, setDeg, driftKn, currentTakenMs } = windChoice;
  const current = sensed.current.value;
  if (currentSource === "instruments" && current) {
    return { setDeg: current.deg, driftKn: current.speed };
  }
  const isWhole = setDeg !== null && driftKn !== null && stillHolds(currentTakenMs);
  return currentSource === "typed" && isWhole
    ? { setDeg, driftKn }
    : { setDeg: null, driftKn: null };
}

function beatInUse() {
  const { usesPolar, targetKn, twaDeg } = windChoice;
  const polar = usesPolar ? boatPolar() : null;
  if (!polar || startWind.twsKn === null) return { targetKn, twaDeg, source: "own" };
  return { targetKn: null, twaDeg, ...polarBeat(polar, startWind.twsKn), source: "polar" };
}
