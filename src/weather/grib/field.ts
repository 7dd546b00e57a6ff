import type { ByteSource } from "@/bytes/source";
import type { Grid } from "@/weather/grib/grids/grid";
import type { PackingHeader } from "@/weather/grib/packings/packing";

export interface ByteRange {
  offset: number;
  length: number;
}

/** A value that stands for the stretch from `startMs` to the field's valid time. */
export interface Interval {
  statistic: "average" | "accumulation" | "maximum" | "minimum" | "other" | "unstated";
  startMs: number;
}

/** What a field holds. Codes and level types are those of the field's own edition. */
export interface Product {
  /** GRIB 1: table version and parameter. GRIB 2: discipline, category and number. */
  code: readonly number[];
  levelType: number;
  level: number;
  /** The centre's own number for the model. */
  process: number;
  /** GRIB 2 code table 4.0. */
  template?: number;
  validTimeMs: number;
  interval?: Interval;
  /** The ensemble member's number. */
  member?: number;
  /** How the field was made from a whole ensemble (code table 4.7): 0 is the mean. */
  derivation?: number;
}

/** Everything about one field but its values, which stay in the file. */
export interface GribField {
  edition: 1 | 2;
  centre: number;
  subCentre: number;
  runTimeMs: number;
  /** The centre's own bytes: GRIB 2 section 2, or what follows octet 40 in GRIB 1. */
  local?: Uint8Array;
  product: Product;
  /** Fields on the same grid share one object. Absent when the grid cannot be mapped. */
  grid?: Grid;
  packing: PackingHeader;
  /** In GRIB 2, where the fields of one message share this object. */
  message?: ByteRange;
  bitmap?: ByteRange;
  data: ByteRange;
  /** Why the field cannot be used, in words for the user. */
  problem?: string;
}

export type UsableField = GribField & { grid: Grid };

export function isUsable(field: GribField): field is UsableField {
  return field.problem === undefined;
}

export interface GribIndex {
  /** Tells this index's entries in the cache from all others. */
  readonly serial: number;
  readonly source: ByteSource;
  /** In file order. At least one is usable. */
  readonly fields: readonly GribField[];
  /** What was left out and why, in words for the user. */
  readonly warnings: readonly string[];
}

/** Where a field's interval starts. A total that states none runs from the start of the run. */
export function intervalStartMs(field: GribField): number {
  return field.product.interval?.startMs ?? field.runTimeMs;
}
