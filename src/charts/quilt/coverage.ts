import type { ChartInfo } from "@/charts/chart";
import { bboxWidthDeg } from "@/geo/bbox";
import { keepSide } from "@/geo/clip";
import { worldX, worldY } from "@/geo/mercator";
import { wrap360 } from "@/geo/position";
import { TILE_POINTS } from "@/map/camera";
import type { TileAddress } from "@/map/tiles";

/** Lets a corner that was rounded to just west of the box stay there. */
const SLACK_DEG = 1e-4;
/** Outlines are cut this many points outside a tile, so that the cut never shows. */
const BLEED = 1;

/** Where a chart has data, in world units. Across 180° its x runs on past 1. */
export interface Coverage {
  left: number;
  top: number;
  right: number;
  bottom: number;
  rings: Float64Array[];
}

const known = new WeakMap<object, Coverage>();

/** A chart that gives no outline covers its box. */
export function coverageOf(info: ChartInfo, margins = false): Coverage {
  const chart = (margins && info.sheet) || info;
  let coverage = known.get(chart);
  if (coverage) return coverage;
  const box = chart.bbox ?? [0, 0, 0, 0];
  const [south, west, north] = box;
  const width = bboxWidthDeg(box);
  const east = west + width;
  const left = worldX(west);
  const eastOfWest = (lon: number) =>
    width >= 360 ? lon - west : wrap360(lon - west + SLACK_DEG) - SLACK_DEG;
  const outlines = chart.coverage.length
    ? chart.coverage
    : [[west, south, east, south, east, north, west, north]];
  const rings = outlines.map((ring) =>
    Float64Array.from(ring, (deg, i) => (i % 2 ? worldY(deg) : left + eastOfWest(deg) / 360)),
  );
  coverage = { left, right: left + width / 360, top: worldY(north), bottom: worldY(south), rings };
  known.set(chart, coverage);
  return coverage;
}

/** Takes the x of any copy of the world. */
export function coversPoint(coverage: Coverage, anyX: number, y: number): boolean {
  const x = anyX - Math.floor(anyX - coverage.left);
  if (x > coverage.right || y < coverage.top || y > coverage.bottom) return false;
  return encloses(coverage.rings, x, y);
}

/** Whether a place is within `reach` of a coverage's box, which may be a single point. */
export function isNear(
  { left, top, right, bottom }: Coverage,
  x: number,
  y: number,
  reach: number,
): boolean {
  const across = x - (left + right) / 2;
  const isBeside = Math.abs(across - Math.round(across)) <= (right - left) / 2 + reach;
  return isBeside && y >= top - reach && y <= bottom + reach;
}

/** The part of a coverage in one tile, in the tile's points. */
export interface Patch {
  rings: number[][];
  fillsTile: boolean;
}

/** Null where the chart has nothing in the tile. Cuts in doubles, which Skia's floats cannot. */
export function patchOf(coverage: Coverage, { zoom, x, y }: TileAddress): Patch | null {
  const side = 2 ** zoom;
  if (coverage.top * side >= y + 1 || coverage.bottom * side <= y) return null;
  const rings: number[][] = [];
  for (const column of [x, x + side]) {
    if (coverage.left * side >= column + 1 || coverage.right * side <= column) continue;
    for (const ring of coverage.rings) {
      let cut = Array.from(ring, (at, i) => (at * side - (i % 2 ? y : column)) * TILE_POINTS);
      for (const axis of [0, 1]) {
        cut = keepSide(keepSide(cut, axis, -BLEED, 1), axis, TILE_POINTS + BLEED, -1);
      }
      if (cut.length >= 6) rings.push(cut);
    }
  }
  if (rings.some(entersTile)) return { rings, fillsTile: false };
  return encloses(rings, TILE_POINTS / 2, TILE_POINTS / 2) ? { rings, fillsTile: true } : null;
}

function encloses(rings: readonly ArrayLike<number>[], x: number, y: number): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let a = ring.length - 2, b = 0; b < ring.length; a = b, b += 2) {
      const [fromY, toY] = [ring[a + 1], ring[b + 1]];
      if (fromY > y === toY > y) continue;
      if (x < ring[a] + ((y - fromY) / (toY - fromY)) * (ring[b] - ring[a])) inside = !inside;
    }
  }
  return inside;
}

/** Whether a cut ring has an edge that does not just run along a cut. */
function entersTile(ring: number[]): boolean {
  const isCut = (a: number, b: number) => a === b && (a === -BLEED || a === TILE_POINTS + BLEED);
  for (let a = ring.length - 2, b = 0; b < ring.length; a = b, b += 2) {
    if (!isCut(ring[a], ring[b]) && !isCut(ring[a + 1], ring[b + 1])) return true;
  }
  return false;
}
