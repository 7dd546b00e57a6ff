import type { GeoPoint } from "@/geo/position";

/** What a file's stations share. The yearly arrays hold `years` values for each constituent. */
export interface ConstituentTable {
  firstYear: number;
  years: number;
  speedsDegPerHour: Float64Array;
  equilibriumDeg: Float64Array;
  nodeFactors: Float64Array;
}

/** A reference station's constants, in metres or knots. */
export interface HarmonicModel {
  type: "harmonic";
  table: ConstituentTable;
  /** The meridian of the epochs, east positive. */
  zoneMinutes: number;
  mean: number;
  /** A hydraulic current: the amplitudes are in knots squared. */
  isSquared: boolean;
  /** Triples of constituent index, amplitude and epoch in degrees. */
  terms: number[];
}

export interface Correction {
  minutes: number;
  multiply: number;
  add: number;
}

/** A subordinate station: corrections to the events of another. */
export interface OffsetModel {
  type: "offset";
  reference: HarmonicModel;
  max: Correction;
  min: Correction;
  floodBeginsMinutes: number | null;
  ebbBeginsMinutes: number | null;
}

export interface TideStation extends GeoPoint {
  /** Its place in the file, since neither names nor official numbers are unique. */
  id: string;
  name: string;
  kind: "height" | "current";
  /** The publisher's number, such as 9414290. */
  code: string | null;
  /** The level that heights stand above, where the file names it. */
  datum: string | null;
  /** Such as America/New_York. For display only. */
  timeZone: string | null;
  /** Where the stream sets, in degrees true. */
  floodDeg: number | null;
  ebbDeg: number | null;
  model: HarmonicModel | OffsetModel;
}

/** Values are metres above the datum, or knots with the flood positive. */
export interface TideEvent {
  timeMs: number;
  /** `minFlood` and `minEbb` are lulls in which the stream does not turn. */
  kind: "high" | "low" | "slack" | "maxFlood" | "maxEbb" | "minFlood" | "minEbb";
  value: number;
}

/** Both methods throw an `InputError` for a year outside the file's tables. */
export interface TidePredictor {
  /** Metres above the datum, or knots with the flood positive. */
  at(timeMs: number): number;
  /** In order of time, from `fromMs` up to but not including `toMs`. */
  events(fromMs: number, toMs: number): TideEvent[];
}

/** Where a stream of this signed speed sets, or null if the file does not say. */
export function setOf(
  station: Pick<TideStation, "floodDeg" | "ebbDeg">,
  speedKn: number,
): number | null {
  return speedKn < 0 ? station.ebbDeg : station.floodDeg;
}

export const EVENT_TITLES: Record<TideEvent["kind"], string> = {
  high: "High water",
  low: "Low water",
  slack: "Slack",
  maxFlood: "Strongest flood",
  maxEbb: "Strongest ebb",
  minFlood: "Weakest flood",
  minEbb: "Weakest ebb",
};
