import { proxy } from "valtio/vanilla";

import { InputError } from "@/bytes/errors";
import { wrap180, wrap360 } from "@/geo/position";
import { runJob } from "@/jobs/runner";
import { monotonicMs } from "@/position/clock";
import { boatData, onSimulated } from "@/position/store";
import type { Tack } from "@/startline/engine/types";
import { waterSpeedKn } from "@/startline/engine/waterSpeed";
import {
  isAllowed,
  WIND_LIMITS,
  windChoice,
  type WindChoice,
  type WindFigure,
  type WindSource,
} from "@/startline/wind/choice";
import { noteShift } from "@/startline/wind/shifts";
import { startCurrent, startWind } from "@/startline/wind/store";
import { MINUTE_MS } from "@/units/measures";
import { isKnown } from "@/units/missing";
import { weatherChoice } from "@/weather/active";
import { readPoint } from "@/weather/point";
import { filesInUse, forecastOf, isInService, weatherLibrary } from "@/weather/store";

/** Below this a course over the ground is mostly noise. */
const LEAST_WAY_KN = 1;
/** The wind may have shifted since an older course, so it is not paired. */
const TACK_KEEPS_MS = 10 * MINUTE_MS;

/** The first of the two close-hauled courses, while it waits for the other. */
export const firstTack = proxy({
  noted: null as { tack: Tack; deg: number; byCompass: boolean; atMs: number } | null,
});
onSimulated(() => (firstTack.noted = null));

/** Changes settings, all or none. A figure out of range is an `InputError`. */
export function changeWindChoice(change: Partial<WindChoice>): void {
  for (const figure of Object.keys(WIND_LIMITS) as WindFigure[]) {
    const value = change[figure];
    if (value === undefined || value === null || isAllowed(figure, value)) continue;
    const { min, max } = WIND_LIMITS[figure];
    throw new InputError(`${value} is not between ${min} and ${max}.`);
  }
  Object.assign(windChoice, change);
}

function holdWind(source: WindSource, twdDeg: number, twsKn = heldSpeedKn()): void {
  changeWindChoice({ twdDeg, twsKn, takenMs: Date.now(), source });
  noteShift({ atMs: monotonicMs(), twdDeg, joined: false });
}

/** A new direction keeps the speed that was set with the last, unless that is out of use. */
function heldSpeedKn(): number | null {
  return startWind.source === "instruments" || startWind.twdDeg === null ? null : windChoice.twsKn;
}

export function typeWind(twdDeg: number, twsKn: number | null): void {
  holdWind("typed", twdDeg, twsKn);
}

/** Gives a speed to a wind that was taken without one, and keeps its source and age. */
export function typeWindSpeed(twsKn: number | null): void {
  changeWindChoice({ twsKn });
}

export function typeCurrent(change: Partial<Pick<WindChoice, "setDeg" | "driftKn">>): void {
  changeWindChoice({ ...change, currentTakenMs: Date.now(), currentSource: "typed" });
}

/** The course over the ground will not do, since a boat that is head to wind is stopping. */
export function takeHeadToWind(): void {
  const { headingTrueDeg } = boatData.readings;
  if (!isKnown(headingTrueDeg)) {
    throw new InputError("Head to wind needs a compass heading. Sail the two tacks instead.");
  }
  holdWind("headToWind", headingTrueDeg);
}

function steeredCourse(): { deg: number; byCompass: boolean } {
  const { headingTrueDeg, cogDeg, sogKn = 0 } = boatData.readings;
  if (isKnown(headingTrueDeg)) return { deg: headingTrueDeg, byCompass: true };
  if (isKnown(cogDeg) && sogKn >= LEAST_WAY_KN) return { deg: cogDeg, byCompass: false };
  throw new InputError("There is no heading, and the boat is too slow to give a course.");
}

/** Notes the present course as close-hauled. The second tack sets the wind, midway between them. */
export function takeTack(tack: Tack): void {
  const now = { tack, ...steeredCourse(), atMs: monotonicMs() };
  const { noted } = firstTack;
  const pairs =
    noted &&
    noted.tack !== tack &&
    noted.byCompass === now.byCompass &&
    now.atMs - noted.atMs <= TACK_KEEPS_MS;
  if (!pairs) {
    firstTack.noted = now;
    return;
  }
  const [starboard, port] = tack === "port" ? [noted, now] : [now, noted];
  const apartDeg = wrap180(port.deg - starboard.deg);
  if (!isAllowed("twaDeg", Math.abs(apartDeg) / 2)) {
    const apart = Math.round(Math.abs(apartDeg));
    throw new InputError(`The courses are ${apart}° apart, so they are not both close-hauled.`);
  }
  if (apartDeg < 0) {
    firstTack.noted = null;
    throw new InputError("Port and starboard look swapped. Take both tacks again.");
  }
  firstTack.noted = null;
  holdWind("tacks", wrap360(starboard.deg + apartDeg / 2));
}

/** The forecast for the boat's place, now. The sample is made up, so it is refused. */
export async function takeForecastWind(): Promise<void> {
  if (!weatherLibrary.loaded)
    throw new InputError("The weather files are not open yet. Try again.");
  // Not the chart's own forecast, which is empty or partial while the files are indexed.
  const pinned = weatherLibrary.files.filter(
    (file) => file.id === weatherChoice.pinnedFileId && isInService(file),
  );
  const files = pinned.length > 0 ? pinned : filesInUse();
  if (files.length === 0) throw new InputError("Import or download a weather file.");
  if (files[0].isSample) {
    throw new InputError("The sample forecast is made-up weather. Download a real forecast.");
  }
  const { fix } = boatData;
  if (!fix) throw new InputError("The forecast wind needs the boat's position.");
  const forecast = await runJob(forecastOf(files));
  const { wind, origins } = await runJob(readPoint(forecast, fix, Date.now()));
  if (!wind) throw new InputError("The forecast has no wind for here and now.");
  changeWindChoice({
    twdDeg: wind.directionDeg,
    twsKn: wind.speedKn,
    forecastName: origins.wind?.name ?? "",
    takenMs: Date.now(),
    source: "forecast",
  });
}

/** Keeps the present speed and wind angle as the boat's own close-hauled figures. */
export function recordCloseHauled(): void {
  if (startWind.twdDeg === null) throw new InputError("Set the wind first.");
  const twaDeg = Math.round(Math.abs(wrap180(steeredCourse().deg - startWind.twdDeg)));
  if (!isAllowed("twaDeg", twaDeg)) {
    throw new InputError(`The boat is ${twaDeg}° off the wind, which is not close-hauled.`);
  }
  const { stwKn, sogKn = null, cogDeg = null } = boatData.readings;
  const speedKn = stwKn ?? waterSpeedKn({ sogKn, cogDeg }, startCurrent) ?? undefined;
  if (!isAllowed("targetKn", speedKn)) throw new InputError("Get the boat up to speed first.");
  changeWindChoice({ targetKn: Math.round(speedKn * 10) / 10, twaDeg, usesPolar: false });
}
