import type { PixelPoint, RasterImage } from "@/charts/raster/image";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import type { Box } from "@/map/graphics";
import type { Tile } from "@/map/tiles";

const TOLERANCE_PIXELS = 0.2;
const SMALLEST_PIXELS = 8;
/** A facet is drawn in one step, and in a browser one this large takes Skia 25 ms. */
const LARGEST_PIXELS = 512;
/** Samples keep off a facet's edge, which may be where the longitude wraps. */
const REACH = 0.49;

/** A part of a tile, in its pixels, over which the projection is as good as affine. */
export interface Facet extends Box {
  /** Where its centre is in the picture, and how far one tile pixel right or down leads there. */
  centre: PixelPoint;
  right: PixelPoint;
  down: PixelPoint;
}

/** Cuts the part of a tile that lies in the sheet's box into facets. */
export function facetsOf(image: RasterImage, sheet: Bbox, tile: Tile): Facet[] {
  const { pixels } = tile;
  const world = 2 ** tile.zoom * pixels;
  const facets: Facet[] = [];

  function cut(box: Box): void {
    const { x, y, width, height } = box;
    const sample = (across: number, down: number) =>
      image.toPixel(
        latAtY((tile.y * pixels + y + height * (0.5 + down * REACH)) / world),
        lonAtX((tile.x * pixels + x + width * (0.5 + across * REACH)) / world),
      );
    const slope = (from: PixelPoint, to: PixelPoint, span: number) => ({
      x: (to.x - from.x) / (2 * REACH * span),
      y: (to.y - from.y) / (2 * REACH * span),
    });
    const centre = sample(0, 0);
    const right = slope(sample(-1, 0), sample(1, 0), width);
    const down = slope(sample(0, -1), sample(0, 1), height);
    const area = Math.abs(right.x * down.y - right.y * down.x);
    const fits = [0, 1, 2, 3].every((corner) => {
      const [u, v] = [corner & 1 ? 1 : -1, corner & 2 ? 1 : -1];
      const [real, dx, dy] = [sample(u, v), u * REACH * width, v * REACH * height];
      const missX = centre.x + right.x * dx + down.x * dy - real.x;
      const missY = centre.y + right.y * dx + down.y * dy - real.y;
      return Math.hypot(missX, missY) <= TOLERANCE_PIXELS * Math.sqrt(area);
    });
    if (Math.max(width, height) <= (fits ? LARGEST_PIXELS : SMALLEST_PIXELS)) {
      if (area > 0 && Number.isFinite(area + centre.x))
        facets.push({ ...box, centre, right, down });
    } else if (width >= height) {
      cut({ ...box, width: width / 2 });
      cut({ ...box, x: x + width / 2, width: width / 2 });
    } else {
      cut({ ...box, height: height / 2 });
      cut({ ...box, y: y + height / 2, height: height / 2 });
    }
  }

  const held = (at: number) => clamp(at, 0, pixels);
  const [top, bottom] = [sheet[2], sheet[0]].map((lat) =>
    held(worldY(lat) * world - tile.y * pixels),
  );
  // A sheet across 180° reaches the first tiles from the world's previous copy.
  for (const copy of [0, -1]) {
    const west = (worldX(sheet[1]) + copy) * world - tile.x * pixels;
    const [left, right] = [held(west), held(west + (bboxWidthDeg(sheet) / 360) * world)];
    if (right > left && bottom > top)
      cut({ x: left, y: top, width: right - left, height: bottom - top });
  }
  return facets;
}

/** The part of the picture that facets show, not cut to its size. */
export function reachOf(facets: readonly Facet[]) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { centre, width, height, ...step } of facets) {
    const dx = (Math.abs(step.right.x) * width + Math.abs(step.down.x) * height) / 2;
    const dy = (Math.abs(step.right.y) * width + Math.abs(step.down.y) * height) / 2;
    [left, right] = [Math.min(left, centre.x - dx), Math.max(right, centre.x + dx)];
    [top, bottom] = [Math.min(top, centre.y - dy), Math.max(bottom, centre.y + dy)];
  }
  return { left, top, right, bottom };
}

/** The most pixels of the picture that fall on one of the tile's, along a side. */
export function shrinkOf(facets: readonly Facet[]): number {
  return facets.reduce(
    (most, { right, down }) =>
      Math.max(most, Math.hypot(right.x, right.y), Math.hypot(down.x, down.y)),
    0,
  );
}

/** From the picture's pixels, counted from `origin`, to the tile's, row by row. */
export function matrixOf(facet: Facet, origin: PixelPoint): number[] {
  const { right, down, centre } = facet;
  const det = right.x * down.y - right.y * down.x;
  const [a, b, c, d] = [down.y / det, -down.x / det, -right.y / det, right.x / det];
  const [dx, dy] = [origin.x - centre.x, origin.y - centre.y];
  const [x, y] = [facet.x + facet.width / 2, facet.y + facet.height / 2];
  return [a, b, x + a * dx + b * dy, c, d, y + c * dx + d * dy, 0, 0, 1];
}
