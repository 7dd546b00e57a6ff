import { latAtY, lonAtX } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Sampler } from "@/weather/sampler";

/** Square cells over the view, fixed to the world so that nothing swims as the chart is dragged. */
export interface Lattice {
  /** World position of the first cell's corner. */
  left: number;
  top: number;
  /** World size of a cell. */
  cell: number;
  columns: number;
  rows: number;
}

/** Cells are between 0.7 and 1.4 times the size asked for, since they change by whole zoom levels. */
export function latticeOver(projection: Projection, cellPoints: number, marginCells = 0): Lattice {
  const level = Math.round(projection.camera.zoom) - projection.camera.zoom;
  const cell = cellPoints / (projection.worldPoints * 2 ** level);
  const rect = projection.worldRect;
  const left = (Math.floor(rect.left / cell) - marginCells) * cell;
  const top = (Math.floor(rect.top / cell) - marginCells) * cell;
  const columns = Math.ceil((rect.right - left) / cell) + marginCells;
  return { left, top, cell, columns, rows: Math.ceil((rect.bottom - top) / cell) + marginCells };
}

/** A quantity at the middle of each cell, row by row. NaN is no data. */
export interface ViewGrid extends Lattice {
  /** A scalar, or a vector's east part. */
  first: Float32Array;
  /** A vector's north part. */
  second: Float32Array | null;
}

export function* sampleLattice(
  lattice: Lattice,
  sampler: Sampler,
  timeMs: number,
  isVector: boolean,
): Job<ViewGrid> {
  const size = lattice.columns * lattice.rows;
  const second = isVector ? new Float32Array(size) : null;
  const grid = { ...lattice, first: new Float32Array(size), second };
  for (let row = 0; row < lattice.rows; row++) {
    sampleRow(grid, row, sampler, timeMs);
    yield;
  }
  return grid;
}

const reading = new Float64Array(2);

function sampleRow(grid: ViewGrid, row: number, sampler: Sampler, timeMs: number): void {
  const { columns, cell, first, second } = grid;
  const lat = latAtY(grid.top + (row + 0.5) * cell);
  const west = lonAtX(grid.left + cell / 2);
  const step = cell * 360;
  for (let column = 0, at = row * columns; column < columns; column++, at++) {
    first[at] = sampler.read(lat, west + column * step, timeMs, reading) ? reading[0] : NaN;
    if (second) second[at] = reading[1];
  }
}

/** The shift in x that brings a lattice made for an earlier view into this view's copy of the world. */
function copyShift({ left, cell, columns }: Lattice, projection: Projection): number {
  return Math.round(projection.camera.x - (left + (cell * columns) / 2));
}

/** Gives the screen point of a column and row, where whole numbers are the middles of cells. */
export function cellPlacer(lattice: Lattice, projection: Projection) {
  const { top, cell } = lattice;
  const left = lattice.left + copyShift(lattice, projection);
  return ({ x, y }: ScreenPoint) =>
    projection.worldToScreen(left + (x + 0.5) * cell, top + (y + 0.5) * cell);
}

const SYMBOL_REACH_POINTS = 26;

/** The cells of a vector grid that have a value and whose symbol would show. */
export function cellsInView(grid: ViewGrid, projection: Projection) {
  const { first, second, columns, top, cell } = grid;
  const place = cellPlacer(grid, projection);
  const cells = [];
  for (let i = 0; second && i < first.length; i++) {
    if (Number.isNaN(first[i])) continue;
    const row = Math.floor(i / columns);
    const at = place({ x: i % columns, y: row });
    const worldY = top + (row + 0.5) * cell;
    if (worldY < 0 || worldY > 1 || !projection.holds(at, SYMBOL_REACH_POINTS)) continue;
    cells.push({ x: at.x, y: at.y, east: first[i], north: second[i], isSouth: worldY > 0.5 });
  }
  return cells;
}
