import { boatProfile } from "@/boat/store";
import type { GeoPoint } from "@/geo/position";
import { monotonicMs } from "@/position/clock";
import { boatData } from "@/position/store";
import { bowOf } from "@/startline/engine/bow";
import { SECOND_MS } from "@/units/measures";

/** A boat at 6 knots sails 6 m in this time, so an older fix is no use on a line. */
export const FRESH_FIX_MS = 2 * SECOND_MS;

/** The position is the antenna's. */
export interface PracticeState extends GeoPoint {
  sogKn: number;
  cogDeg: number;
  headingDeg?: number | null;
  stwKn?: number | null;
}

/** The boat as the start line sees it. The position is the antenna's, `fixAgeS` ago. */
export interface StartBoat extends GeoPoint {
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  stwKn: number | null;
  accuracyM: number | null;
  fixAgeS: number;
  lengthM: number;
  antennaToBowM: number;
  antennaToStarboardM: number;
  practice: boolean;
}

let practice: (PracticeState & { accuracyM: null; arrivedMs: number }) | null = null;

export function setPracticeBoat(state: PracticeState | null): void {
  practice = state && { ...state, accuracyM: null, arrivedMs: monotonicMs() };
}

/** Null without a fix under 2 s old. */
export function boatNow(): StartBoat | null {
  const fix = practice ?? boatData.lastFix;
  const ageMs = fix ? monotonicMs() - fix.arrivedMs : Infinity;
  if (!fix || ageMs >= FRESH_FIX_MS) return null;
  const { readings } = boatData;
  const { lengthM, antennaFromBowM, antennaToStarboardM } = boatProfile;
  return {
    lat: fix.lat,
    lon: fix.lon,
    // Some receivers send speed and course in a sentence of their own.
    sogKn: fix.sogKn ?? readings.sogKn ?? null,
    cogDeg: fix.cogDeg ?? readings.cogDeg ?? null,
    headingDeg: (practice ? practice.headingDeg : readings.headingTrueDeg) ?? null,
    stwKn: (practice ? practice.stwKn : readings.stwKn) ?? null,
    accuracyM: fix.accuracyM,
    fixAgeS: ageMs / SECOND_MS,
    lengthM,
    antennaToBowM: Math.min(lengthM, antennaFromBowM ?? lengthM / 2),
    antennaToStarboardM,
    practice: practice !== null,
  };
}

export function bowOfBoat(boat: StartBoat): GeoPoint {
  return bowOf({ ...boat, antenna: boat });
}
