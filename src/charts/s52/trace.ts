import type { LineStyle, Motif } from "@/charts/s52/lines";
import type { Pattern } from "@/charts/s52/patterns";
import { HIGH, LOW, type TileEdges } from "@/charts/s52/tileEdges";
import type { EdgeUse } from "@/charts/s57/cell";
import { TILE_POINTS } from "@/map/camera";
import { LINE, MOVE } from "@/map/skiaEnums";

/** What `Path.MakeFromCmds` takes. Everything is cut to the tile here, in doubles. */
export type Commands = number[][];

/** Adds a ring, turned so that holes cancel their own area and overlapping areas add up. */
export function traceRing(
  ring: EdgeUse[],
  isHole: boolean,
  edges: TileEdges,
  into: Commands,
): void {
  let points: number[] = [];
  for (const { edge, reversed } of ring) {
    const part = edges.pointsOf(edge);
    if (reversed) for (let i = part.length - 2; i > 0; i -= 2) points.push(part[i], part[i + 1]);
    else for (let i = 0; i < part.length - 2; i += 2) points.push(part[i], part[i + 1]);
  }
  points = clipRing(points);
  const count = points.length;
  let area = 0;
  for (let i = 0, j = count - 2; i < count; j = i, i += 2) {
    area += points[j] * points[i + 1] - points[i] * points[j + 1];
  }
  if (count < 6) return;
  for (let i = 0; i < count; i += 2) {
    const at = area > 0 !== isHole ? i : count - 2 - i;
    into.push([i === 0 ? MOVE : LINE, points[at], points[at + 1]]);
  }
}

/** The part of a ring that is in the tile or just outside it. */
export function clipRing(points: number[]): number[] {
  let outside = 0;
  while (outside < points.length && points[outside] >= LOW && points[outside] <= HIGH) outside++;
  if (outside === points.length) return points;
  return cut(cut(cut(cut(points, 0, LOW), 0, HIGH), 1, LOW), 1, HIGH);
}

/** The part of a ring on the tile's side of one limit. Axis 0 is x. */
function cut(ring: number[], axis: number, limit: number): number[] {
  const kept: number[] = [];
  const inward = limit === LOW ? 1 : -1;
  for (let i = 0, j = ring.length - 2; i < ring.length; j = i, i += 2) {
    const from = (ring[j + axis] - limit) * inward;
    const to = (ring[i + axis] - limit) * inward;
    if (from < 0 !== to < 0) {
      const t = from / (from - to);
      kept.push(ring[j] + t * (ring[i] - ring[j]), ring[j + 1] + t * (ring[i + 1] - ring[j + 1]));
    }
    if (to >= 0) kept.push(ring[i], ring[i + 1]);
  }
  return kept;
}

/**
 * Adds an edge's strokes. Dashes are counted from the feature's start, `startAt` points back, and
 * never from the tile's side, so that they run on into the next tile.
 */
export function traceLine(
  points: number[],
  reversed: boolean,
  startAt: number,
  { repeat }: Pick<LineStyle, "repeat">,
  into: Commands,
): void {
  const step = reversed ? -2 : 2;
  let along = startAt;
  for (let n = 2, i = reversed ? points.length - 2 : 0; n < points.length; n += 2, i += step) {
    const x = points[i];
    const y = points[i + 1];
    const dx = points[i + step] - x;
    const dy = points[i + step + 1] - y;
    const length = Math.sqrt(dx * dx + dy * dy);
    if (length === 0) continue;
    const start = along;
    along += length;
    const ux = dx / length;
    const uy = dy / length;
    const from = Math.max(0, entry(x, ux), entry(y, uy));
    const to = Math.min(length, -entry(x, -ux), -entry(y, -uy));
    if (from >= to) continue;
    if (!repeat) {
      stroke(x + ux * from, y + uy * from, x + ux * to, y + uy * to, into);
      continue;
    }
    const { period, dashes, motif, motifAt = 0 } = repeat;
    for (let at = Math.floor((start + from) / period) * period - start; at < to; at += period) {
      for (let d = 0; d < dashes.length; d += 2) {
        const a = Math.max(from, at + dashes[d]);
        const b = Math.min(to, at + dashes[d + 1]);
        if (a < b) stroke(x + ux * a, y + uy * a, x + ux * b, y + uy * b, into);
      }
      const m = at + motifAt;
      if (motif && m >= from && m < to) traceMotif(motif, x + ux * m, y + uy * m, ux, uy, into);
    }
  }
}

/** How far a ray goes before it is within the tile's limits on one axis. */
function entry(at: number, heading: number): number {
  if (heading === 0) return at < LOW || at > HIGH ? Infinity : -Infinity;
  return ((heading > 0 ? LOW : HIGH) - at) / heading;
}

function stroke(x0: number, y0: number, x1: number, y1: number, into: Commands): void {
  const pen = into[into.length - 1];
  if (!pen || Math.abs(pen[1] - x0) + Math.abs(pen[2] - y0) > 1e-4) into.push([MOVE, x0, y0]);
  into.push([LINE, x1, y1]);
}

function traceMotif(motif: Motif, x: number, y: number, ux: number, uy: number, into: Commands) {
  for (const run of motif) {
    for (let i = 0; i < run.length; i += 2) {
      const verb = i === 0 ? MOVE : LINE;
      into.push([verb, x + run[i] * ux - run[i + 1] * uy, y + run[i] * uy + run[i + 1] * ux]);
    }
  }
}

/** A pattern over a whole tile. */
export function tracePattern({ spacing, motif }: Pattern): Commands {
  const commands: Commands = [];
  for (let y = 0; y <= TILE_POINTS; y += spacing / 2) {
    for (let x = y % spacing; x <= TILE_POINTS; x += spacing)
      traceMotif(motif, x, y, 1, 0, commands);
  }
  return commands;
}
