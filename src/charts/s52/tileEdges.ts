import type { Cell, Edge } from "@/charts/s57/cell";
import { worldX, worldY } from "@/geo/mercator";
import { TILE_POINTS } from "@/map/camera";
import type { TileAddress } from "@/map/tiles";

/** How far beyond a tile, in points, something may lie and still reach into it. */
export const MARGIN = 12;
export const [LOW, HIGH] = [-MARGIN, TILE_POINTS + MARGIN];
/** A point nearer than this to the last one kept is dropped. */
const LEAST_STEP = 0.7;

/** An edge in world units. Only y is stored, as x costs nothing to work out. */
interface Projected {
  ys: Float64Array;
  left: number;
  top: number;
  right: number;
  bottom: number;
  length: number;
}

const projections = new WeakMap<Cell, (Projected | undefined)[]>();

/** A cell's edges in the points of one tile. Each is thinned once, so neighbours stay together. */
export class TileEdges {
  private readonly projected: (Projected | undefined)[];
  private readonly placed: (number[] | undefined)[];
  private readonly scale: number;
  private readonly left: number;
  private readonly top: number;

  /** The tile's x is that of the copy of the world in which the cell lies. */
  constructor(cell: Cell, tile: TileAddress) {
    this.projected = projections.get(cell) ?? new Array(cell.edges.length);
    projections.set(cell, this.projected);
    this.placed = new Array(cell.edges.length);
    this.scale = TILE_POINTS * 2 ** tile.zoom;
    this.left = tile.x * TILE_POINTS;
    this.top = tile.y * TILE_POINTS;
  }

  isNear(edge: Edge): boolean {
    const { scale, left, top } = this;
    const box = this.project(edge);
    return (
      box.right * scale - left >= LOW &&
      box.left * scale - left <= HIGH &&
      box.bottom * scale - top >= LOW &&
      box.top * scale - top <= HIGH
    );
  }

  /** The same in every tile of a zoom. */
  lengthOf(edge: Edge): number {
    return this.project(edge).length * this.scale;
  }

  /** Pairs of x and y. An edge that stays away from the tile gives only its ends. */
  pointsOf(edge: Edge): number[] {
    let placed = this.placed[edge.index];
    if (placed) return placed;
    const { scale, left, top } = this;
    const { points } = edge;
    const { ys } = this.project(edge);
    const last = ys.length - 1;
    const stride = this.isNear(edge) ? 1 : Math.max(1, last);
    placed = [];
    let keptX = Infinity;
    let keptY = Infinity;
    for (let i = 0; i <= last; i += stride) {
      const x = (points[2 * i] / 360 + 0.5) * scale - left;
      const y = ys[i] * scale - top;
      const dx = x - keptX;
      const dy = y - keptY;
      if (i < last && dx * dx + dy * dy < LEAST_STEP * LEAST_STEP) continue;
      placed.push((keptX = x), (keptY = y));
    }
    this.placed[edge.index] = placed;
    return placed;
  }

  private project(edge: Edge): Projected {
    return (this.projected[edge.index] ??= projectEdge(edge));
  }
}

function projectEdge({ points }: Edge): Projected {
  const ys = new Float64Array(points.length / 2);
  const box = { ys, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, length: 0 };
  for (let i = 0; i < ys.length; i++) {
    const x = worldX(points[2 * i]);
    const y = (ys[i] = worldY(points[2 * i + 1]));
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
    if (i === 0) continue;
    const dx = (points[2 * i] - points[2 * i - 2]) / 360;
    const dy = y - ys[i - 1];
    box.length += Math.sqrt(dx * dx + dy * dy);
  }
  return box;
}
