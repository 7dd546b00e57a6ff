import type { GribIndex } from "@/weather/grib/field";

/** A run that can be had. Nothing large is read until its files are asked for. */
export interface IncomingRun {
  title: string;
  runTimeMs: number;
  /** The valid time of its last step. */
  endMs: number;
  /** Hands each file over once our reader has indexed it, and fails if one is not sound. */
  deliver(take: (file: GribIndex) => Promise<void>): Promise<void>;
}
