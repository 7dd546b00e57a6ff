import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import type { ThemeName } from "@/ui/themeName";

/** In pixels from the picture's top left corner, so the first pixel's centre is 0.5, 0.5. */
export interface PixelPoint {
  x: number;
  y: number;
}

/** The whole picture at one resolution. */
export interface RasterLevel {
  width: number;
  height: number;
  /**
   * Straight RGBA, `w` by `h`, in fresh bytes. The window lies within the picture. What the file
   * lacks is clear. A theme that is not among the image's `themes` gives the day's colours.
   */
  readWindow(x: number, y: number, w: number, h: number, theme: ThemeName): Job<Uint8Array>;
}

/** A picture with a place on the earth, read by window so that it is never whole in memory. */
export interface RasterImage extends RasterLevel {
  /** Takes WGS 84 and any copy of the longitude. Not finite where the projection has no answer. */
  toPixel(lat: number, lon: number): PixelPoint;
  toPlace(x: number, y: number): GeoPoint;
  /** The charted part within the margins, in WGS 84. Null where the whole picture is chart. */
  border: readonly GeoPoint[] | null;
  /** The themes besides day for which the file has colours of its own. The others are dimmed. */
  themes?: readonly ThemeName[];
  /** The file's own reduced copies, in any order. */
  overviews?: readonly RasterLevel[];
  /** For people: depth units, datum, projection. */
  facts: readonly { label: string; value: string }[];
  /** What the reader holds in memory. */
  bytes?: number;
}
