import type { Bbox } from "@/geo/bbox";

/** Values by acronym, as text. An empty value is unknown, never zero. Unknown codes are "#code". */
export type Attributes = Readonly<Record<string, string>>;

/** Pairs of longitude and latitude in degrees. Across 180°, longitudes run on past it. */
export type Coordinates = Float64Array;

export interface Edge {
  /** Its place in `Cell.edges`. */
  index: number;
  /** Both end nodes included. */
  points: Coordinates;
  /** QUAPOS, or 0 where none is given. */
  quality: number;
}

export interface EdgeUse {
  edge: Edge;
  reversed: boolean;
  /** Masked, or only the cell's limit: filled up to, but never stroked. */
  hidden: boolean;
}

export type Geometry =
  | { kind: "none" }
  | { kind: "point"; lon: number; lat: number; quality: number }
  /** Triples of longitude, latitude and depth in metres, with one QUAPOS for each. */
  | { kind: "soundings"; points: Float64Array; qualities: Uint8Array }
  | { kind: "line"; edges: EdgeUse[] }
  /** The outer ring comes first. */
  | { kind: "area"; rings: EdgeUse[][] };

export interface Feature {
  /** Its place in `Cell.features`. */
  index: number;
  /** The record number, which updates keep. */
  id: number;
  /** The acronym, such as "BOYLAT". An unknown class is "#code". */
  class: string;
  /** 1 for the areas that tile the cell. */
  group: number;
  /** National ones included. */
  attributes: Attributes;
  geometry: Geometry;
  /** The indexes of the features that it points to, such as a buoy's light. */
  related: readonly number[];
}

/** A cell with its updates applied. */
export interface Cell {
  name: string;
  edition: number;
  updateNumber: number;
  /** ISO date of the last file applied. */
  date: string;
  band: number;
  scale: number;
  bbox: Bbox;
  /** Where it has data, as rings that fill even-odd. */
  coverage: Coordinates[];
  cancelled: boolean;
  /** A gap, a failed update or an announced new edition, in a sailor's words. */
  warnings: string[];
  features: readonly Feature[];
  edges: readonly Edge[];
  /** What it holds in memory. */
  bytes: number;
  /** The features whose bounds meet a box, whose longitudes may be any copy of the world's. */
  search(west: number, south: number, east: number, north: number): Feature[];
}
