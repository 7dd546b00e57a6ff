import type { GeoPoint } from "@/geo/position";

/** One new position from a receiver. Null is unknown. */
export interface Fix extends GeoPoint {
  /** The receiver's time of day in UTC. Its date is never trusted for a fix's age. */
  timeOfDayMs: number | null;
  /** The receiver's date and time, which can be 1024 weeks out. */
  timeMs: number | null;
  sogKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
}

/** What instruments report. Angles off the bow and heel are positive to starboard. */
export interface Readings {
  sogKn: number;
  cogDeg: number;
  headingTrueDeg: number;
  /** With any deviation applied. */
  headingMagneticDeg: number;
  /** East is positive. */
  variationDeg: number;
  stwKn: number;
  awaDeg: number;
  awsKn: number;
  /** True wind as the boat's own instruments work it out. */
  twaDeg: number;
  twsKn: number;
  twdDeg: number;
  depthBelowTransducerM: number;
  /** The sounder's own offset: positive up to the surface, negative down to the keel. */
  depthOffsetM: number;
  heelDeg: number;
  pressureHpa: number;
  waterTemperatureC: number;
}

/** Takes what a decoder finds in a feed. */
export interface FeedSink {
  /** Once for each new fix, however many sentences repeat it. Never a void or frozen one. */
  fix(fix: Fix): void;
  reading(name: keyof Readings, value: number): void;
  /** Every sentence or report, good or dropped, for the count and the raw view. */
  line(text: string, accepted: boolean): void;
  /** A VDM or VDO sentence split into its fields, or gpsd's AIS report. */
  ais(message: readonly string[] | Record<string, unknown>): void;
}

export interface FeedDecoder {
  /** Takes bytes as they arrive, cut anywhere. `nowMs` is on the monotonic clock. */
  push(bytes: Uint8Array, nowMs: number): void;
}
