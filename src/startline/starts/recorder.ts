import { boatProfile } from "@/boat/store";
import type { GeoPoint } from "@/geo/position";
import { newId } from "@/platform/ids";
import { boatData, onFix } from "@/position/store";
import { boatNow, bowOfBoat } from "@/startline/boat";
import { startLine } from "@/startline/line";
import { reportStartFault } from "@/startline/starts/fault";
import * as library from "@/startline/starts/library";
import { resultOf } from "@/startline/starts/result";
import type { Sample, SavedStart } from "@/startline/starts/types";
import { onTimerSecond, secondsToGun, startTimer } from "@/startline/timer/store";
import { startWind } from "@/startline/wind/store";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

const BEFORE_GUN_MS = 10 * MINUTE_MS;
const AFTER_GUN_MS = 2 * MINUTE_MS;
/** Enough to see the boat sail clear of the line. */
const AFTER_CROSSING_MS = 10 * SECOND_MS;
const SAMPLE_EVERY_MS = 900;
const SAVE_EVERY_MS = 5 * SECOND_MS;
const LEAST_JUMP_MS = 250;

let track: Sample[] = [];
let practice = false;
/** The start whose gun has gone, until it is complete. */
let open: { start: SavedStart; savedMs: number } | null = null;
let lastGunMs: number | null = null;
let before: { leadMs: number; gunMs: number | null } | undefined;

/** Picks up a sequence or a start that a restart cut short. Call it once the timer is restored. */
export async function startRecording(): Promise<void> {
  try {
    await library.loadStarts();
    track = await library.recoverApproach(Date.now() - BEFORE_GUN_MS - AFTER_GUN_MS, Date.now());
    const { starts } = library.startLibrary;
    lastGunMs = starts.find(({ gunMs }) => gunMs === startTimer.gunMs)?.gunMs ?? null;
    for (const start of starts.filter(({ complete }) => !complete)) {
      const saved = await library.trackOfStart(start.id);
      if (start.gunMs === lastGunMs && !start.practice && Date.now() < lastGunMs + AFTER_GUN_MS) {
        open = { start, savedMs: 0 };
      } else await library.saveStart({ ...start, complete: true }, saved);
    }
  } catch (error) {
    reportStartFault(error);
  }
  onTimerSecond(record);
  // With the screen locked, fixes still arrive when timers do not.
  onFix(record);
}

/** Also ends its recording, which would otherwise save it again. */
export function deleteStart(id: string): Promise<void> {
  if (open?.start.id === id) open = null;
  return library.removeStart(id);
}

/** Keeps a practice track and a real one apart. Call it on changing between them. */
export function changeTrack(): void {
  if (practice === startLine.practice) return;
  saveOpen(true);
  practice = startLine.practice;
  track = [];
}

function record(): void {
  const toGunS = secondsToGun();
  const { gunMs } = startTimer;
  const nowMs = Date.now();
  followClock(nowMs, gunMs);
  changeTrack();
  const sinceGunMs = toGunS === null ? Infinity : -toGunS * SECOND_MS;
  const isNear = sinceGunMs >= -BEFORE_GUN_MS && sinceGunMs < AFTER_GUN_MS;
  const fired = isNear && sinceGunMs >= 0 && gunMs !== lastGunMs;
  const isWanted = open !== null || (isNear && (sinceGunMs < 0 || fired));
  const isDue = nowMs - (track.at(-1)?.timeMs ?? -Infinity) >= SAMPLE_EVERY_MS;
  if (isWanted && (isDue || fired)) addSample(nowMs);
  if (fired && gunMs !== null) {
    saveOpen(true);
    lastGunMs = gunMs;
    openStart(gunMs);
  }
  if (!open) return;
  const { start, savedMs } = open;
  const { lateS } = start.result;
  const lastsMs = lateS === null ? AFTER_GUN_MS : lateS * SECOND_MS + AFTER_CROSSING_MS;
  const isOver = gunMs === null || nowMs - start.gunMs >= lastsMs;
  const hasCrossed = () => lateS === null && resultOf(start, start.gunMs, track)?.lateS != null;
  if (isOver || nowMs - savedMs >= SAVE_EVERY_MS || hasCrossed()) saveOpen(isOver);
}

/** When the device's clock is set, the timer moves its gun, and the track must move with it. */
function followClock(nowMs: number, gunMs: number | null): void {
  const leadMs = nowMs - performance.now();
  const jumpMs = leadMs - (before?.leadMs ?? leadMs);
  const gunMovedMs = (gunMs ?? NaN) - (before?.gunMs ?? NaN);
  const gunWasGone = before?.gunMs === lastGunMs;
  before = { leadMs, gunMs };
  // A gun that stayed put means that the device slept, and the gap in the track is real.
  if (Math.abs(jumpMs) < LEAST_JUMP_MS) return;
  const gunFollowed = Math.abs(gunMovedMs - jumpMs) < LEAST_JUMP_MS / 2;
  if (!gunFollowed && jumpMs > 0) return;
  const shiftMs = gunFollowed ? gunMovedMs : jumpMs;
  track = track.map((sample) => ({ ...sample, timeMs: sample.timeMs + shiftMs }));
  if (gunFollowed && gunWasGone) lastGunMs = gunMs;
  if (open) open = { start: { ...open.start, gunMs: open.start.gunMs + shiftMs }, savedMs: 0 };
}

/** A simulated boat or line must not be saved as a real start. */
const isSimulated = () => boatData.simulated && !practice;

function addSample(timeMs: number): void {
  const boat = boatNow();
  if (!boat || isSimulated()) return;
  const sample = {
    ...bowOfBoat(boat),
    timeMs,
    sogKn: boat.sogKn,
    headingDeg: boat.headingDeg ?? boat.cogDeg,
    twdDeg: startWind.twdDeg,
  };
  track = [...track.filter((old) => timeMs - old.timeMs <= BEFORE_GUN_MS + AFTER_GUN_MS), sample];
  if (!practice) library.appendApproach(sample).catch(reportStartFault);
}

function openStart(gunMs: number): void {
  const { pin, committeeBoat } = startLine;
  if (!pin || !committeeBoat || track.length === 0 || isSimulated()) return;
  const placeOf = ({ lat, lon }: GeoPoint) => ({ lat, lon });
  const ends = { pin: placeOf(pin), committeeBoat: placeOf(committeeBoat) };
  const result = resultOf(ends, gunMs, track);
  if (!result) return;
  const start = { ...ends, id: newId(), gunMs, practice, result, complete: false };
  open = { start: { ...start, boatLengthM: boatProfile.lengthM }, savedMs: -Infinity };
}

function saveOpen(complete: boolean): void {
  if (!open) return;
  const result = resultOf(open.start, open.start.gunMs, track) ?? open.start.result;
  const start = { ...open.start, result, complete };
  open = complete ? null : { start, savedMs: Date.now() };
  library.saveStart(start, track).catch(reportStartFault);
}
