import { proxy, ref, subscribe } from "valtio/vanilla";

import { boatProfile } from "@/boat/store";
import { onFix, onSimulated } from "@/position/store";
import {
  boatNow,
  FRESH_FIX_MS,
  type PracticeState,
  setPracticeBoat,
  type StartBoat,
} from "@/startline/boat";
import { isOver } from "@/startline/display/readout";
import { biasOf } from "@/startline/engine/bias";
import { looksReversed } from "@/startline/engine/ends";
import { type LineFrame, lineFrame } from "@/startline/engine/frame";
import { solveStart } from "@/startline/engine/solve";
import type { Bias, CloseHauledInput, StartSolution } from "@/startline/engine/types";
import { waterSpeedKn } from "@/startline/engine/waterSpeed";
import { restoreLine, setLinePractice, startLine } from "@/startline/line";
import {
  onTimerSecond,
  ownGunMs,
  secondsToGun,
  startTimer,
  timerNowMs,
} from "@/startline/timer/store";
import { startCurrent, startPerformance, startWind } from "@/startline/wind/store";
import { SECOND_MS } from "@/units/measures";

/** Each field is replaced whole, so that a screen never mixes two fixes. */
export const liveStart = proxy({
  /** Null without a fix under 2 s old. */
  boat: null as StartBoat | null,
  wind: null as { twdDeg: number; twsKn: number | null } | null,
  current: null as { setDeg: number; driftKn: number } | null,
  /** Null without a fresh fix or a usable line. */
  solution: null as StartSolution | null,
  /** The moment that the solution holds for. */
  timeToGunS: null as number | null,
  /** The gun that the boat is judged by. */
  ownGunMs: null as number | null,
  /** Across the line before the gun, and not yet back. */
  over: false,
  /** These need no fix. */
  line: null as Pick<LineFrame, "lengthM" | "squareWindDeg" | "warning"> | null,
  bias: null as Bias | null,
  endsCoincide: false,
  reversed: false,
});

let lapse: ReturnType<typeof setTimeout> | undefined;
let starting: Promise<void> | undefined;

/** Restores the line, and from then on keeps `liveStart` in step. */
export function startLive(): Promise<void> {
  return (starting ??= follow());
}

async function follow(): Promise<void> {
  onFix(refreshLive);
  onTimerSecond(refreshLive);
  // Not in the same turn: these change a field at a time, and a swap would pass through one place.
  const stores = [startLine, startTimer, startWind, startCurrent, startPerformance, boatProfile];
  for (const store of stores) subscribe(store, refreshLive);
  await restoreLine();
  onSimulated(refreshLive);
  refreshLive();
}

/** Replaces the real boat and line for the start line alone. Null brings them back. */
export function feedPractice(state: PracticeState | null): void {
  setPracticeBoat(state);
  setLinePractice(state !== null);
  refreshLive();
}

function refreshLive(): void {
  const boat = boatNow();
  const { twdDeg, twsKn } = startWind;
  const { setDeg, driftKn } = startCurrent;
  const timeToGunS = secondsToGun();
  const gunMs = ownGunMs();
  const toOwnGunS = gunMs === null ? null : (gunMs - timerNowMs()) / SECOND_MS;
  const figures = lineFigures(boat, twdDeg, { timeToGunS, toOwnGunS });
  Object.assign(liveStart, {
    boat: boat && ref(boat),
    wind: twdDeg === null ? null : ref({ twdDeg, twsKn }),
    current: setDeg === null || driftKn === null ? null : ref({ setDeg, driftKn }),
    timeToGunS,
    ownGunMs: gunMs,
    ...figures,
    over: isOver(liveStart.over, figures.solution, toOwnGunS),
  });

  // A feed that stops says nothing, so the figures must be taken down by the clock.
  clearTimeout(lapse);
  if (!boat) return;
  lapse = setTimeout(refreshLive, Math.ceil(FRESH_FIX_MS - boat.fixAgeS * SECOND_MS));
  (lapse as { unref?: () => void }).unref?.();
}

function lineFigures(
  boat: StartBoat | null,
  twdDeg: number | null,
  { timeToGunS, toOwnGunS }: Record<"timeToGunS" | "toOwnGunS", number | null>,
) {
  const { pin, committeeBoat } = startLine;
  const ends = pin && committeeBoat && { pin, committeeBoat };
  const frame = ends && lineFrame(ends);
  if (!frame) {
    return { solution: null, line: null, bias: null, endsCoincide: !!ends, reversed: false };
  }
  const solved =
    boat &&
    solveStart({
      ...boat,
      ...ends,
      antenna: boat,
      timeToGunS,
      twdDeg,
      boatLengthM: boat.lengthM,
      closeHauled: closeHauledOf(boat),
    });
  const solution = solved && !("error" in solved) ? ref(solved) : null;
  const { lengthM, squareWindDeg, warning } = frame;
  // For a downwind start, the course lies where the wind blows to.
  const courseDeg = twdDeg !== null && startWind.start === "downwind" ? twdDeg + 180 : twdDeg;
  return {
    solution,
    line: ref({ lengthM, squareWindDeg, warning }),
    bias: twdDeg === null ? null : ref(biasOf(frame, twdDeg, boatProfile.lengthM)),
    endsCoincide: false,
    reversed: looksReversed(ends, { bow: solution?.bow, twdDeg: courseDeg, timeToGunS: toOwnGunS }),
  };
}

function closeHauledOf(boat: StartBoat): CloseHauledInput | null {
  const { targetKn, twaDeg, turnRateDegS, accelTauS } = startPerformance;
  const current = { setDeg: startCurrent.setDeg ?? 0, driftKn: startCurrent.driftKn ?? 0 };
  const stwKn = boat.stwKn ?? waterSpeedKn(boat, current);
  if (targetKn === null || stwKn === null) return null;
  return { stwKn, targetKn, twaDeg, turnRateDegS, accelTauS, ...current };
}
