import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { wrap360 } from "@/geo/position";
import type { FieldToWrite } from "@/weather/grib/writer";

/** Keeps an edge that lies on a line of the lattice from being rounded past it. */
const SLACK = 1e-4;

/** Points at whole multiples of a spacing, in rows from the south, each from the west. */
export interface Lattice {
  spacingDeg: number;
  /** In spacings from the equator and from Greenwich. */
  firstRow: number;
  firstColumn: number;
  rows: number;
  columns: number;
}

/** The least lattice that covers `area`, less what is beyond `limit`. None if no cell is left. */
export function latticeOver(area: Bbox, limit: Bbox, spacingDeg: number): Lattice | undefined {
  const down = (deg: number) => Math.floor(deg / spacingDeg + SLACK);
  const up = (deg: number) => Math.ceil(deg / spacingDeg - SLACK);
  const firstRow = Math.max(down(area[0]), up(limit[0]));
  const rows = Math.min(up(area[2]), down(limit[2])) - firstRow + 1;

  const [west, east] = [down(area[1]), up(area[1] + bboxWidthDeg(area))];
  const limitWest = area[1] + wrap360(limit[1] - area[1]);
  // The limit may meet the area from either side, or from both.
  const pieces = [limitWest - 360, limitWest]
    .map((from) => [Math.max(west, up(from)), Math.min(east, down(from + bboxWidthDeg(limit)))])
    .filter(([first, last]) => first <= last);
  if (rows < 2 || pieces.length === 0) return undefined;
  const firstColumn = pieces[0][0];
  const columns = Math.min(pieces[pieces.length - 1][1] - firstColumn + 1, down(360));
  return columns < 2 ? undefined : { spacingDeg, firstRow, firstColumn, rows, columns };
}

/** In the millionths of a degree that GRIB keeps, so that a point is read where it is written. */
export function degreesAt({ spacingDeg }: Lattice, line: number): number {
  return Math.round(line * spacingDeg * 1e6) / 1e6;
}

export function cornersOf(lattice: Lattice): FieldToWrite["grid"] {
  const { firstRow, firstColumn, rows, columns } = lattice;
  return {
    rows,
    columns,
    firstLat: degreesAt(lattice, firstRow),
    firstLon: degreesAt(lattice, firstColumn),
    lastLat: degreesAt(lattice, firstRow + rows - 1),
    lastLon: degreesAt(lattice, firstColumn + columns - 1),
    scanningMode: 0x40,
  };
}

export function bboxOfLattice(lattice: Lattice): Bbox {
  const { firstLat, firstLon, lastLat, lastLon } = cornersOf(lattice);
  return bboxFromSpan(firstLat, firstLon, lastLat, lastLon - firstLon);
}
