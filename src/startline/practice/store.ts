import { proxy } from "valtio/vanilla";

import { GENERIC_POLARS } from "@/boat/polar/generic";
import { speedFunction } from "@/boat/polar/speed";
import { boatPolar } from "@/boat/polar/store";
import { wrap180, wrap360 } from "@/geo/position";
import { monotonicMs } from "@/position/clock";
import { moved } from "@/startline/engine/plane";
import { layPracticeLine } from "@/startline/line";
import { feedPractice } from "@/startline/live";
import * as sailing from "@/startline/practice/sailing";
import { changeTrack } from "@/startline/starts/recorder";
import { lendTimer, secondsToGun, stopTimer } from "@/startline/timer/store";
import { polarBeat } from "@/startline/wind/beat";
import { setPracticeWind } from "@/startline/wind/store";
import { SECOND_MS } from "@/units/measures";

/** Open ocean, so that the line cannot be taken for a real one. */
const PIN = { lat: 40, lon: -40 };
const LINE_M = 200;
const STEP_MS = 250;
/** After a longer pause, the boat carries on from where she was. */
const LONGEST_STEP_MS = 2 * SECOND_MS;

/** What the helm shows. The practice boat goes to the start line alone, never to `position`. */
export const practice = proxy({
  on: false,
  /** The heading that the boat is on, or turning to. */
  steerDeg: 0,
  /** Positive with the wind to starboard. */
  twaDeg: 0,
  eased: false,
});

let polar = GENERIC_POLARS[0];
let boat: sailing.Sailing = { ...PIN, headingDeg: 0, speedKn: 0 };
let helm: sailing.Helm = { turnDeg: 0, eased: false };
let breeze = sailing.MEAN_WIND;
/** On a beat the boat follows the shifts, since a header would otherwise stop her. */
let beating = false;
let steppedMs = 0;
let returnTimer = () => {};
let ticker: ReturnType<typeof setInterval> | undefined;

/** Lays a line and puts the boat on a reach below it. During practice, it puts her back there. */
export function startPractice(): void {
  // The last real gun would have the practice boat minutes late before she began.
  if (!practice.on && (secondsToGun() ?? 1) <= 0) stopTimer();
  polar = boatPolar() ?? GENERIC_POLARS[0];
  boat = { ...moved(moved(PIN, 180, 120), 90, LINE_M), headingDeg: 270, speedKn: 3 };
  helm = { turnDeg: 0, eased: false };
  beating = false;
  if (!practice.on) returnTimer = lendTimer();
  practice.on = true;
  layPracticeLine(PIN, moved(PIN, 90, LINE_M));
  changeTrack();
  steppedMs = monotonicMs();
  step();
  clearInterval(ticker);
  ticker = setInterval(step, STEP_MS);
}

export function stopPractice(): void {
  if (!practice.on) return;
  clearInterval(ticker);
  returnTimer();
  practice.on = false;
  setPracticeWind(null);
  feedPractice(null);
  changeTrack();
}

function step(): void {
  const nowMs = monotonicMs();
  const stepS = Math.min(nowMs - steppedMs, LONGEST_STEP_MS) / SECOND_MS;
  steppedMs = nowMs;
  const lastTwdDeg = breeze.twdDeg;
  breeze = sailing.breezeAt(Date.now() / SECOND_MS);
  if (beating) helm.turnDeg += wrap180(breeze.twdDeg - lastTwdDeg);
  ({ boat, helm } = sailing.sailOn(boat, helm, breeze, speedFunction(polar), stepS));
  const { lat, lon, headingDeg, speedKn } = boat;
  setPracticeWind({ ...breeze, polar });
  feedPractice({ lat, lon, headingDeg, cogDeg: headingDeg, sogKn: speedKn, stwKn: speedKn });
  setHelm({});
}

function setHelm(change: Partial<sailing.Helm>): void {
  helm = { ...helm, ...change };
  practice.steerDeg = Math.round(wrap360(boat.headingDeg + helm.turnDeg));
  practice.twaDeg = Math.round(wrap180(breeze.twdDeg - boat.headingDeg));
  practice.eased = helm.eased;
}

/** Positive turns to starboard. Taps add up. */
export function steerBy(deg: number): void {
  beating = false;
  setHelm({ turnDeg: helm.turnDeg + deg });
}

export const toggleSheets = () => setHelm({ eased: !helm.eased });

export function changeTack(): void {
  setHelm({ turnDeg: sailing.turnToOtherTack(boat.headingDeg, breeze.twdDeg) });
}

export function sailCloseHauled(): void {
  const twaDeg = polarBeat(polar, breeze.twsKn)?.twaDeg ?? 45;
  const turnDeg = sailing.turnToCloseHauled(boat.headingDeg, breeze.twdDeg, twaDeg);
  beating = true;
  setHelm({ turnDeg, eased: false });
}
