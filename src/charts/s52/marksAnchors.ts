import type { Coordinates, EdgeUse, Geometry } from "@/charts/s57/cell";
import { clamp } from "@/geo/clamp";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { RADIANS } from "@/geo/position";

/** A place in world units. */
export interface Spot {
  x: number;
  y: number;
}

export interface WorldRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function spotAt(lon: number, lat: number): Spot {
  return { x: worldX(lon), y: worldY(lat) };
}

export function edgesOf(geometry: Geometry): EdgeUse[] {
  if (geometry.kind === "line") return geometry.edges;
  return geometry.kind === "area" ? geometry.rings.flat() : [];
}

export function extentOf(edges: readonly EdgeUse[]): WorldRect {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { edge } of edges) {
    const { points } = edge;
    for (let i = 0; i < points.length; i += 2) {
      west = Math.min(west, points[i]);
      east = Math.max(east, points[i]);
      south = Math.min(south, points[i + 1]);
      north = Math.max(north, points[i + 1]);
    }
  }
  return { left: worldX(west), right: worldX(east), top: worldY(north), bottom: worldY(south) };
}

/** The longitudes at which an area's outline crosses a parallel, from the west. */
function crossings(edges: readonly EdgeUse[], lat: number): number[] {
  const lons: number[] = [];
  for (const { edge } of edges) {
    const { points } = edge;
    for (let i = 3; i < points.length; i += 2) {
      if (points[i - 2] > lat === points[i] > lat) continue;
      const along = (lat - points[i - 2]) / (points[i] - points[i - 2]);
      lons.push(points[i - 3] + along * (points[i - 1] - points[i - 3]));
    }
  }
  return lons.sort((a, b) => a - b);
}

export function encloses(edges: readonly EdgeUse[], { x, y }: Spot): boolean {
  const lon = lonAtX(x);
  return crossings(edges, latAtY(y)).filter((crossing) => crossing < lon).length % 2 === 1;
}

/** The stretches of world x that lie inside an area along one row. */
function spansAt(edges: readonly EdgeUse[], y: number): [number, number][] {
  const xs = crossings(edges, latAtY(y)).map(worldX);
  return xs.flatMap((x, i): [number, number][] => (i % 2 ? [[xs[i - 1], x]] : []));
}

/** A roomy place inside an area, whatever its shape. */
export function innerSpot(edges: readonly EdgeUse[], { left, top, bottom }: WorldRect): Spot {
  let best = { x: left, y: top };
  let bestRoom = 0;
  for (const share of [0.5, 0.35, 0.65, 0.2, 0.8]) {
    const y = top + share * (bottom - top);
    for (const [from, to] of spansAt(edges, y)) {
      const room = (to - from) * Math.min(share, 1 - share);
      if (room > bestRoom) [best, bestRoom] = [{ x: (from + to) / 2, y }, room];
    }
  }
  return best;
}

/**
 * Places inside both an area and a window, nearest its middle first. They lie on a lattice that is
 * fixed to the world, so a mark stays put during a pan and then steps.
 */
export function spotsInWindow(edges: readonly EdgeUse[], window: WorldRect, step: number): Spot[] {
  const spots: Spot[] = [];
  const inset = step / 6;
  for (let row = Math.ceil(window.top / step); row * step < window.bottom; row++) {
    const y = row * step;
    for (const [from, to] of spansAt(edges, y)) {
      const first = Math.ceil(Math.max(from + inset, window.left) / step);
      const last = Math.floor(Math.min(to - inset, window.right) / step);
      for (let column = first; column <= last; column++) spots.push({ x: column * step, y });
      const x = (from + to) / 2;
      const isNarrow = first > last && to - from > 2 * inset;
      if (isNarrow && x > window.left && x < window.right) spots.push({ x, y });
    }
  }
  const [x, y] = [(window.left + window.right) / 2, (window.top + window.bottom) / 2];
  return spots.sort((a, b) => Math.hypot(a.x - x, a.y - y) - Math.hypot(b.x - x, b.y - y));
}

/** A segment's length in world units, near enough for spacing labels. */
function segmentLength(points: Coordinates, i: number, stretch: number): number {
  const dx = points[i] - points[i - 2];
  const dy = (points[i + 1] - points[i - 1]) * stretch;
  return Math.sqrt(dx * dx + dy * dy) / 360;
}

/** Evenly spaced places along a line, or its middle if it is shorter than the spacing. */
export function spotsAlong(edges: readonly EdgeUse[], spacing = Infinity): Spot[] {
  if (edges.length === 0) return [];
  const stretch = 1 / Math.cos(edges[0].edge.points[1] * RADIANS);
  let total = 0;
  for (const { edge } of edges) {
    for (let i = 2; i < edge.points.length; i += 2) total += segmentLength(edge.points, i, stretch);
  }
  if (!(total > 0)) return [spotAt(edges[0].edge.points[0], edges[0].edge.points[1])];
  const gap = total / clamp(Math.round(total / spacing), 1, 500);
  const spots: Spot[] = [];
  let ahead = gap / 2;
  for (const { edge, reversed } of edges) {
    const { points } = edge;
    for (let walked = 2; walked < points.length; walked += 2) {
      const i = reversed ? points.length - walked : walked;
      const length = segmentLength(points, i, stretch);
      for (; ahead < length; ahead += gap) {
        const back = reversed ? ahead / length : 1 - ahead / length;
        const lon = points[i] + back * (points[i - 2] - points[i]);
        spots.push(spotAt(lon, points[i + 1] + back * (points[i - 1] - points[i + 1])));
      }
      ahead -= length;
    }
  }
  return spots;
}
