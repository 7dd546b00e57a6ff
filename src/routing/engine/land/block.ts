import type { LandShape } from "@/geo/land";
import { drainEnds, type EdgeEnds, noteEnds } from "@/routing/engine/land/seams";

/** A block is one degree square, and has this many cells along a side. */
export const CELLS = 64;
const RUN_EDGES = 32;

/** The coast inside one block, in degrees from its south-west corner. */
export interface Block {
  /** Four numbers an edge. */
  edges: Float32Array;
  /** A cell's edges are `members[starts[cell]]` up to `members[starts[cell + 1]]`. */
  starts: Uint32Array;
  members: Uint32Array;
  /** Cells with coast south and west of each cell corner: a summed-area table. */
  sums: Uint16Array;
}

const runBoxes = new WeakMap<Float64Array, Float64Array>();

/** Boxes round short runs of a ring, so that a continent is not read again for every block. */
function boxesOf(ring: Float64Array): Float64Array {
  const known = runBoxes.get(ring);
  if (known) return known;
  const points = ring.length / 2;
  const boxes = new Float64Array(Math.ceil(points / RUN_EDGES) * 4);
  for (let first = 0, at = 0; first < points; first += RUN_EDGES, at += 4) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let i = first; i <= first + RUN_EDGES && i <= points; i++) {
      const lon = ring[(i % points) * 2];
      const lat = ring[(i % points) * 2 + 1];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
    boxes.set([west, south, east, north], at);
  }
  runBoxes.set(ring, boxes);
  return boxes;
}

/** Gathers edges, a shape at a time, and then files them by cell. */
export class BlockBuilder {
  private readonly edges: number[] = [];
  /** Pairs of cell and edge. */
  private readonly entries: number[] = [];
  private readonly parallels: EdgeEnds = new Map();
  private readonly meridians: EdgeEnds = new Map();

  constructor(
    private readonly west: number,
    private readonly south: number,
  ) {}

  addRing(ring: Float64Array, kind: LandShape["kind"]): void {
    const { west, south } = this;
    const boxes = boxesOf(ring);
    const points = ring.length / 2;
    const edges = kind === "area" ? points : points - 1;
    for (let at = 0; at < boxes.length; at += 4) {
      if (boxes[at + 1] > south + 1 || boxes[at + 3] < south) continue;
      if (boxes[at] > west + 1 || boxes[at + 2] < west) continue;
      const first = (at / 4) * RUN_EDGES;
      for (let i = first; i < first + RUN_EDGES && i < edges; i++) {
        const a = i * 2;
        const b = ((i + 1) % points) * 2;
        const ax = ring[a] - west;
        const ay = ring[a + 1] - south;
        const bx = ring[b] - west;
        const by = ring[b + 1] - south;
        if (kind === "area" && ay === by) noteEnds(this.parallels, ay, ax, bx);
        else if (kind === "area" && ax === bx) noteEnds(this.meridians, ax, ay, by);
        else this.addEdge(ax, ay, bx, by);
      }
    }
  }

  /**
   * Call after a shape's last ring. An area that was clipped to a tile runs to and fro along the
   * cut, across open water too. Edges that lie on each other enclose nothing, so they cancel.
   */
  endShape(): void {
    drainEnds(this.parallels, (y, from, to) => this.addEdge(from, y, to, y));
    drainEnds(this.meridians, (x, from, to) => this.addEdge(x, from, x, to));
  }

  private addEdge(ax: number, ay: number, bx: number, by: number): void {
    const { edges, entries } = this;
    const before = entries.length;
    const lastRow = Math.min(CELLS - 1, Math.floor((ay > by ? ay : by) * CELLS));
    for (let row = Math.max(0, Math.floor((ay < by ? ay : by) * CELLS)); row <= lastRow; row++) {
      spanInBand(ax, ay, bx, by, row / CELLS, (row + 1) / CELLS);
      const last = Math.min(CELLS - 1, Math.floor(span[1] * CELLS));
      for (let column = Math.max(0, Math.floor(span[0] * CELLS)); column <= last; column++) {
        entries.push(row * CELLS + column, edges.length);
      }
    }
    if (entries.length > before) edges.push(ax, ay, bx, by);
  }

  /** Null when no coast runs through the block. */
  build(): Block | null {
    const { entries } = this;
    if (entries.length === 0) return null;
    const starts = new Uint32Array(CELLS * CELLS + 1);
    for (let i = 0; i < entries.length; i += 2) starts[entries[i]]++;
    const sums = new Uint16Array((CELLS + 1) * (CELLS + 1));
    let total = 0;
    for (let row = 0, cell = 0; row < CELLS; row++) {
      for (let at = row * (CELLS + 1) + 1, inRow = 0, n = 0; n < CELLS; n++, at++, cell++) {
        if (starts[cell] > 0) inRow++;
        sums[at + CELLS + 1] = sums[at] + inRow;
        starts[cell] = total += starts[cell];
      }
    }
    starts[CELLS * CELLS] = total;
    const members = new Uint32Array(total);
    for (let i = 0; i < entries.length; i += 2) members[--starts[entries[i]]] = entries[i + 1];
    return { edges: new Float32Array(this.edges), starts, members, sums };
  }
}

const span = new Float64Array(2);

/** Writes to `span` the least and greatest x of a segment between two values of y. */
function spanInBand(ax: number, ay: number, bx: number, by: number, low: number, high: number) {
  let from = ax;
  let to = bx;
  if (ay !== by) {
    const slope = (bx - ax) / (by - ay);
    from = ax + ((ay < low ? low : ay > high ? high : ay) - ay) * slope;
    to = ax + ((by < low ? low : by > high ? high : by) - ay) * slope;
  }
  span[0] = from < to ? from : to;
  span[1] = from < to ? to : from;
}

export function cellAt(deg: number): number {
  return deg <= 0 ? 0 : deg >= 1 ? CELLS - 1 : (deg * CELLS) | 0;
}

export function hasCoastIn(block: Block, west: number, south: number, east: number, north: number) {
  const { sums } = block;
  const left = cellAt(west);
  const right = cellAt(east) + 1;
  const bottom = cellAt(south) * (CELLS + 1);
  const top = (cellAt(north) + 1) * (CELLS + 1);
  return sums[top + right] - sums[top + left] - sums[bottom + right] + sums[bottom + left] > 0;
}

/**
 * Whether a leg crosses the coast or passes a corner of it too closely. The room needed is `berth`
 * at the middle of the leg and falls to nothing at its ends, so a boat can leave a quay.
 */
export function legMeetsCoast(
  { edges, starts, members }: Block,
  ax: number,
  ay: number,
  bx: number,
  by: number,
  berth: number,
): boolean {
  const dx = bx - ax;
  const dy = by - ay;
  const lengthSquared = dx * dx + dy * dy;
  const room = 4 * berth * Math.sqrt(lengthSquared);
  const lastRow = cellAt((ay > by ? ay : by) + berth);
  for (let row = cellAt((ay < by ? ay : by) - berth); row <= lastRow; row++) {
    if (starts[row * CELLS] === starts[(row + 1) * CELLS]) continue;
    spanInBand(ax, ay, bx, by, row / CELLS - berth, (row + 1) / CELLS + berth);
    const end = starts[row * CELLS + cellAt(span[1] + berth) + 1];
    for (let i = starts[row * CELLS + cellAt(span[0] - berth)]; i < end; i++) {
      const at = members[i];
      const px = edges[at] - ax;
      const py = edges[at + 1] - ay;
      const qx = edges[at + 2] - ax;
      const qy = edges[at + 3] - ay;
      const sideP = dx * py - dy * px;
      const sideQ = dx * qy - dy * qx;
      if (sideP * sideQ <= 0 && sideP !== sideQ) {
        const along = (px * qy - py * qx) / (sideQ - sideP);
        if (along >= 0 && along <= 1) return true;
      }
      if (sideP < room && sideP > -room) {
        const along = (px * dx + py * dy) / lengthSquared;
        if (Math.abs(sideP) < room * along * (1 - along)) return true;
      }
    }
  }
  return false;
}
