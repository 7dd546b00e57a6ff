import { InputError } from "@/bytes/errors";
import type { Bbox } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";

/** Where a field's values lie: a lattice of rows and columns, and the way to it from a position. */
export interface Grid {
  /** Points in the file, missing ones included. */
  readonly pointCount: number;
  /** Of the longest row, where rows differ. */
  readonly columns: number;
  readonly rows: number;
  /** Whether the first column follows the last, round the world. */
  readonly wraps: boolean;
  readonly bbox: Bbox;
  /** The usual distance between points, in degrees of arc. */
  readonly spacingDeg: number;
  /** Whether vectors are given along the grid's axes and not east and north. */
  readonly isGridRelative: boolean;
  /** Turns values in file order into whole rows that all run one way. May reuse the array. */
  arrange(values: Float32Array): Float32Array;
  /**
   * Writes the fractional column and row to `out`, or returns false off the grid. The column passes
   * `columns - 1` only if the grid wraps. Takes any longitude and allocates nothing.
   */
  locate(lat: number, lon: number, out: Float64Array): boolean;
  /**
   * For grids whose rows differ in length. Turns what `locate` wrote into places in the values: the
   * two points of this row and the two of the next (-1 in an empty row), then how far the position
   * is between each pair.
   */
  surround?(place: Float64Array, out: Float64Array): void;
  /**
   * The edge as a ring that does not repeat its first point, close enough to join by straight lines.
   * Longitudes run on past 180° without a jump. A ring round a pole is closed through that pole.
   */
  outline(): GeoPoint[];
  /** Radians clockwise from true north to the grid's y axis. Absent where they always agree. */
  yAxisBearing?(lat: number, lon: number): number;
  /** The part that covers an area, for grids that can be cut. */
  crop?(area: Bbox): GridPart;
}

export interface GridPart {
  grid: Grid;
  /** Copies the part's values out of the whole grid's arranged values. */
  /** `first` is the point at which `values` starts, where that is only the band. */
  cut(values: Float32Array, first?: number): Float32Array;
  /** The run of points, in file order, that holds the part. */
  band?: readonly [from: number, to: number];
}

/**
 * Reads a whole grid section of one kind. Throws `InputError` if it makes no sense, and calls
 * `checkPointCount` before allocating. Gives nothing for a variant that it does not cover.
 */
export type GridKind = (section: Uint8Array) => Grid | undefined;

export function senseless(what: string): InputError {
  return new InputError(`The grid's ${what} make no sense.`);
}
