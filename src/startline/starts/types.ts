import type { GeoPoint } from "@/geo/position";
import type { LineEnds } from "@/startline/engine/types";

/** One moment of a start. The position is the bow's. */
export interface Sample extends GeoPoint {
  timeMs: number;
  sogKn: number | null;
  headingDeg: number | null;
  twdDeg: number | null;
}

/** Null is unknown, as when there was no fix. */
export interface StartResult {
  lineLengthM: number;
  /** At the gun, negative when over. */
  distanceM: number | null;
  sogKn: number | null;
  /** For a boat that was over: how long before the gun she crossed. */
  earlyS: number | null;
  /** From the gun until the bow crossed between the ends, from the pre-start side. */
  lateS: number | null;
  /** From the pin: where she started or, if she never did, where she was at the gun. */
  alongLineM: number | null;
}

export interface SavedStart extends LineEnds {
  id: string;
  gunMs: number;
  practice: boolean;
  boatLengthM: number;
  /** False while it is still being recorded. */
  complete: boolean;
  result: StartResult;
}
