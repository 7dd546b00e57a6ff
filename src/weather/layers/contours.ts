import type { ScreenPoint } from "@/map/camera";
import type { ViewGrid } from "@/weather/layers/viewGrid";

type Values = Pick<ViewGrid, "first" | "columns" | "rows">;

/** In columns and rows of its grid. A closed line ends on its first point. */
export interface Contour {
  level: number;
  points: ScreenPoint[];
}

/** A damaged or mislabelled field must not draw thousands of lines through one cell. */
const MOST_LINES_A_CELL = 12;

/** Lines at every multiple of `interval`, by marching squares. They stop at missing values. */
export function contoursOf(grid: Values, interval: number): Contour[] {
  const contours: Contour[] = [];
  for (const [level, links] of linksByLevel(grid, interval)) {
    const entered = new Set(links.values());
    const follow = (start: number) => {
      const points: ScreenPoint[] = [];
      for (let edge: number | undefined = start; edge !== undefined;) {
        points.push(crossing(grid, edge, level));
        const next: number | undefined = links.get(edge);
        links.delete(edge);
        edge = next;
      }
      contours.push({ level, points });
    };
    // Open lines first, from their ends. What remains is rings.
    for (const edge of links.keys()) if (!entered.has(edge)) follow(edge);
    for (const edge of links.keys()) follow(edge);
  }
  return contours;
}

/**
 * For each level, the edge at which a line leaves a cell, by the edge at which it enters. Edge 2i
 * runs east from point i and edge 2i + 1 south. Lines keep high values on one side, so they join up.
 */
function linksByLevel({ first, columns, rows }: Values, interval: number) {
  const levels = new Map<number, Map<number, number>>();
  for (let row = 0; row < rows - 1; row++) {
    for (let at = row * columns, end = at + columns - 1; at < end; at++) {
      const a = first[at];
      const b = first[at + 1];
      const c = first[at + columns + 1];
      const d = first[at + columns];
      const lowest = Math.floor(Math.min(a, b, c, d) / interval) + 1;
      const highest = Math.floor(Math.max(a, b, c, d) / interval);
      if (!(lowest <= highest && highest - lowest < MOST_LINES_A_CELL)) continue;
      const corners = [a, b, c, d, a];
      const edges = [2 * at, 2 * at + 3, 2 * (at + columns), 2 * at + 1];
      for (let level = lowest * interval; level <= highest * interval; level += interval) {
        const links = levels.get(level) ?? new Map<number, number>();
        levels.set(level, links);
        // The middle of a saddle says which way its two lines turn.
        const turn = (a + b + c + d) / 4 >= level ? 3 : 1;
        for (let side = 0; side < 4; side++) {
          if (!(corners[side] < level && corners[side + 1] >= level)) continue;
          let exit = side;
          while (!(corners[exit] >= level && corners[exit + 1] < level)) exit = (exit + turn) % 4;
          links.set(edges[side], edges[exit]);
        }
      }
    }
  }
  return levels;
}

function crossing({ first, columns }: Values, edge: number, level: number): ScreenPoint {
  const at = edge >> 1;
  const runsSouth = edge & 1;
  const along = (level - first[at]) / (first[at + (runsSouth ? columns : 1)] - first[at]);
  const x = at % columns;
  const y = (at - x) / columns;
  return runsSouth ? { x, y: y + along } : { x: x + along, y };
}

/** Takes off the ripple of packing and of hills. Points beside a gap or an edge stay as they are. */
export function softened({ first, columns, rows }: Values): Values {
  const soft = first.slice();
  for (let row = 1; row < rows - 1; row++) {
    for (let at = row * columns + 1, end = at + columns - 2; at < end; at++) {
      const around = first[at - 1] + first[at + 1] + first[at - columns] + first[at + columns];
      if (around === around) soft[at] = first[at] / 2 + around / 8;
    }
  }
  return { first: soft, columns, rows };
}

export interface Extreme extends ScreenPoint {
  /** 1 for a peak and -1 for a hollow. */
  sign: number;
}

/** Points that top or undercut all within `reach` cells, and their mean by `prominence` or more. */
export function extremesOf(grid: Values, reach: number, prominence: number): Extreme[] {
  const { first, columns, rows } = grid;
  const found: Extreme[] = [];
  for (let y = 1; y < rows - 1; y++) {
    for (let x = 1, at = y * columns + 1; x < columns - 1; x++, at++) {
      const value = first[at];
      const sign = value > first[at - 1] ? 1 : -1;
      // False beside a gap, where the real centre may lie beyond the data.
      const isLocal =
        sign * (value - first[at - 1]) > 0 &&
        sign * (value - first[at - columns]) > 0 &&
        sign * (value - first[at + 1]) >= 0 &&
        sign * (value - first[at + columns]) >= 0;
      if (isLocal && leadOf(grid, { x, y, sign }, reach) >= prominence) found.push({ x, y, sign });
    }
  }
  return found;
}

/** How far a point stands out from the mean around it, or 0 if another there beats it. */
function leadOf({ first, columns, rows }: Values, { x, y, sign }: Extreme, reach: number): number {
  const centre = y * columns + x;
  let [sum, count] = [0, 0];
  for (let row = Math.max(0, y - reach); row <= Math.min(rows - 1, y + reach); row++) {
    const end = row * columns + Math.min(columns - 1, x + reach);
    for (let at = row * columns + Math.max(0, x - reach); at <= end; at++) {
      const lead = sign * (first[centre] - first[at]);
      if (lead < 0 || (lead === 0 && at < centre)) return 0;
      if (lead !== lead) continue;
      sum += lead;
      count++;
    }
  }
  return sum / count;
}
