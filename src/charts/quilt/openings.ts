// The base coast and coarse cells close most marinas, so round a route's ends a detailed cell rules.
import type { ChartInfo } from "@/charts/chart";
import { coverageOf, coversPoint } from "@/charts/quilt/coverage";
import { type Bbox, bboxesMeet } from "@/geo/bbox";
import { keepSide } from "@/geo/clip";
import type { LandShape, LandSource } from "@/geo/land";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";

const COARSEST_SCALE = 50_000;
/** Routing knows no depths or bridges, so a creek farther off must not become a short cut. */
const REACH_NM = 2;
/** About 40 m in world units. */
const STEP = 1e-6;

export interface Opening {
  /** It lies wholly in one cell's coverage, and never crosses 180°. */
  box: Bbox;
  cell: ChartInfo;
  /** That cell's. */
  scale: number;
}

/** Where the finest cell at a place can be trusted to hold all the land round it, if anywhere. */
export function openingAt(charts: readonly ChartInfo[], at: GeoPoint): Opening | null {
  const [x, y] = [worldX(wrap180(at.lon)), worldY(at.lat)];
  const scaleOf = ({ scale }: ChartInfo) => scale ?? Infinity;
  // A cell with a warning may lack some of its land.
  const [cell] = charts
    .filter((chart) => chart.warnings.length === 0)
    .filter((chart) => scaleOf(chart) <= COARSEST_SCALE && coversPoint(coverageOf(chart), x, y))
    .sort((a, b) => scaleOf(a) - scaleOf(b));
  if (!cell) return null;
  const { left, rings } = coverageOf(cell);
  const copy = Math.floor(x - left);
  const reach = REACH_NM / (360 * 60) / Math.cos(at.lat * RADIANS);
  // Left, top, right and bottom. Each side moves out in turn until it meets the cell's limit.
  const sides = [x - copy, y, x - copy, y];
  const near = rings.map((ring) => within(ring, grown(sides, reach + 2 * STEP)));
  const moving = new Set([0, 1, 2, 3]);
  for (let moved = 0; moved < reach; moved += STEP) {
    for (const side of moving) {
      const wider = sides.map((each, i) => (i === side ? each + (i < 2 ? -STEP : STEP) : each));
      if (near.some((ring) => enters(ring, wider))) moving.delete(side);
      else sides[side] = wider[side];
    }
  }
  const [west, east] = [sides[0], sides[2]].map((each) => lonAtX(each + copy));
  const box: Bbox = [latAtY(sides[3]), Math.max(-180, west), latAtY(sides[1]), Math.min(180, east)];
  return { box, cell, scale: scaleOf(cell) };
}

const grown = (sides: number[], by: number) => sides.map((each, i) => each + (i < 2 ? -by : by));

function within(ring: ArrayLike<number>, sides: number[]): ArrayLike<number> {
  return sides.reduce((cut, limit, i) => keepSide(cut, i % 2, limit, i < 2 ? 1 : -1), ring);
}

/** Whether a ring has an edge inside a rectangle, other than along its sides. */
function enters(ring: ArrayLike<number>, sides: number[]): boolean {
  const cut = within(ring, sides);
  for (let a = cut.length - 2, b = 0; b < cut.length; a = b, b += 2) {
    const isAlong = (limit: number, i: number) =>
      cut[a + (i % 2)] === limit && cut[b + (i % 2)] === limit;
    if (!sides.some(isAlong)) return true;
  }
  return false;
}

/** A source without its areas in the openings. They stay closed, so no route gets into one. */
export function landOutside(source: LandSource, openings: readonly Opening[]): LandSource {
  return {
    name: source.name,
    *shapesIn(box) {
      let shapes = yield* source.shapesIn(box);
      for (const opening of openings.filter((each) => bboxesMeet(each.box, box))) {
        const pieces: LandShape[] = [];
        for (const shape of shapes) {
          pieces.push(...(shape.kind === "area" ? piecesOutside(shape, opening.box) : [shape]));
          yield;
        }
        shapes = pieces;
      }
      return shapes;
    },
  };
}

function piecesOutside(area: LandShape, [south, west, north, east]: Bbox): LandShape[] {
  const pieces: LandShape[] = [];
  let rest: ArrayLike<number>[] = area.rings;
  for (const [i, limit] of [west, south, east, north].entries()) {
    const part = (sign: 1 | -1) =>
      rest.map((ring) => keepSide(ring, i % 2, limit, sign)).filter((ring) => ring.length >= 6);
    const rings = part(i < 2 ? -1 : 1).map((ring) => Float64Array.from(ring));
    if (rings.length > 0) pieces.push({ kind: "area", rings });
    rest = part(i < 2 ? 1 : -1);
    if (rest.length === 0) return [area];
  }
  return pieces;
}
