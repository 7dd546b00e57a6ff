import type { SkCanvas } from "@shopify/react-native-skia";

import type { HarbourEntry } from "@/api/harbours";
import type { ByteSource } from "@/bytes/source";
import type { TileLayout } from "@/charts/mbtiles/tileFile";
import type { Protection } from "@/charts/s63/protection";
import type { SseCode } from "@/charts/s63/scheme/sse";
import type { ShapeLayer } from "@/charts/shapefile/layer";
import type { Bbox } from "@/geo/bbox";
import type { LandShape } from "@/geo/land";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { Labels } from "@/map/labels";
import type { Scene } from "@/map/layer";
import type { Tile } from "@/map/tiles";
import type { ThemeName } from "@/ui/themeName";
import type { Formatters } from "@/units/format";

export type ChartFormatName = "s57" | "s63" | "kap" | "mbtiles" | "geotiff" | "shapefile";

/** One file of a chart, as it was delivered. */
export interface ChartFile {
  name: string;
  /** Where it is stored. */
  path: string;
  sizeBytes: number;
}

/** Plain text, never markup. */
export interface ChartFact {
  label: string;
  value: string;
}

export const FACT_LABELS = {
  depthUnits: "Depth units",
  datum: "Datum",
  attribution: "Attribution",
} as const;

/** What the library knows of one chart without opening it. */
export interface ChartInfo {
  id: string;
  format: ChartFormatName;
  /** The cell's or file's name. */
  name: string;
  title: string | null;
  status: "ready" | "error";
  error: string | null;
  /** What a sailor should know of a chart that still draws, such as a missing update. */
  warnings: string[];
  bbox: Bbox | null;
  /** The N of 1:N that it was made for. */
  scale: number | null;
  /** Where it has data: rings of longitude and latitude pairs that fill even-odd. */
  coverage: number[][];
  edition: number | null;
  updateNumber: number | null;
  /** ISO date of the edition or of its last update. */
  date: string | null;
  files: ChartFile[];
  /** Drawn above the quilt, which shows wherever it paints nothing. */
  isOverlay?: boolean;
  /** A picture, whose soundings and colours do not follow the sailor's settings. */
  isRaster?: boolean;
  /** The N of 1:N of a tile set's coarsest level. `scale` is that of its finest. */
  coarsestScale?: number;
  /** A raster's whole image, which stands for `bbox` and `coverage` while margins show. */
  sheet?: { bbox: Bbox; coverage: number[][] };
  /** What it says of itself. Those with a label of `FACT_LABELS` also show on the chart. */
  facts?: ChartFact[];
  /** The S-63 codes that apply to a protected chart. */
  sse?: SseCode[];
  protection?: Protection;
  shapefile?: ShapeLayer;
  tiles?: TileLayout;
  /** The harbour service's entry that it came as, with the edition that was delivered. */
  harbour?: HarbourEntry;
}

/** Everything the sailor has chosen that changes how a chart looks. */
export interface ChartStyle {
  theme: ThemeName;
  depthUnit: "m" | "ft" | "fathom";
  heightUnit: "m" | "ft";
  /** Water shallower than this is unsafe: the safety contour and the safety depth. */
  safetyDepthM: number;
  soundings: boolean;
  lights: boolean;
  names: boolean;
  /** Whether a raster shows what lies outside its border, such as its title and notes. */
  margins: boolean;
  /** ISO date, for seasonal features. */
  today: string;
}

export interface ChartDisplay {
  style: ChartStyle;
  /** The N of 1:N at which the chart is being shown. */
  scale: number;
}

/** Symbols and text of one chart for one view, ready to draw in screen space. */
export interface ChartMarks {
  /** `isShown` is false where a better chart covers this one. */
  drawSymbols(canvas: SkCanvas, scene: Scene, labels: Labels, isShown: IsShown): void;
  /** Comes after every chart's symbols, so that text gives way to them all. */
  drawText(canvas: SkCanvas, scene: Scene, labels: Labels, isShown: IsShown): void;
}

/** Takes world coordinates, with x from 0 to 1. */
export type IsShown = (worldX: number, worldY: number) => boolean;

/** Something on a chart at a tapped place. */
export interface Finding {
  /** In plain words, such as "Red can buoy 4, Fl R 4s". */
  summary: string;
  /** Higher comes first. */
  importance: number;
  /** A mark or danger is something to point at. Background is listed only on request. */
  role: "mark" | "danger" | "place" | "survey" | "background";
  class: string;
  /** By the format's own names, for programs. */
  attributes: Record<string, unknown>;
  /** For people. */
  details: { label: string; value: string }[];
  /** Names of the notes and pictures among the chart's files that it refers to. */
  attachments: string[];
  /** What it carries, such as a buoy's light and topmark. */
  parts?: Finding[];
}

export interface PickQuery extends ChartDisplay {
  at: GeoPoint;
  /** How far a finger reaches. */
  radiusM: number;
  format: Formatters;
}

/** A chart in memory. */
export interface OpenChart {
  /** What it holds, for the cache. */
  readonly bytes: number;
  /** Paints areas and lines from 0 to `TILE_POINTS`. The quilt has clipped the canvas. */
  paint(canvas: SkCanvas, tile: Tile, view: ChartDisplay, graphics: Scene["graphics"]): Job<void>;
  marks?(scene: Scene, view: ChartDisplay): Job<ChartMarks>;
  pick(query: PickQuery): Job<Finding[]>;
  land?(box: Bbox): Job<LandShape[]>;
}

export type OpenFile = (file: ChartFile) => Promise<ByteSource>;

export interface ChartFormat {
  open(chart: ChartInfo, openFile: OpenFile): Job<OpenChart>;
}
