import type { Cursor } from "@/weather/grib/packings/jpeg2000/cursor";

/** A grid of numbers, each level holding the least of four below it (T.800, B.10.2). */
export class TagTree {
  /** A node is twice its lower bound, plus 1 once that is known to be its value. */
  private levels: { columns: number; nodes: Int32Array }[] = [];

  constructor(columns: number, rows: number) {
    for (; ; columns = (columns + 1) >> 1, rows = (rows + 1) >> 1) {
      this.levels.push({ columns, nodes: new Int32Array(columns * rows) });
      if (columns * rows <= 1) break;
    }
  }

  /** The number at a place, or `limit` if it is no less. */
  read(cursor: Cursor, x: number, y: number, limit: number): number {
    let bound = 0;
    for (let level = this.levels.length - 1; level >= 0 && bound < limit; level--) {
      const { columns, nodes } = this.levels[level];
      const at = (y >> level) * columns + (x >> level);
      let known = nodes[at] & 1;
      bound = Math.max(bound, nodes[at] >> 1);
      while (!known && bound < limit) {
        known = cursor.bits(1);
        bound += 1 - known;
      }
      nodes[at] = bound * 2 + known;
    }
    return bound;
  }
}
