import { type Block, cellAt, CELLS, hasCoastIn } from "@/routing/engine/land/block";

/** The square of the distance from a point to the segment from the origin to (dx, dy). */
function offSquared(x: number, y: number, dx: number, dy: number): number {
  const along = (x * dx + y * dy) / (dx * dx + dy * dy);
  const share = along > 1 ? 1 : along > 0 ? along : 0;
  return (x - share * dx) * (x - share * dx) + (y - share * dy) * (y - share * dy);
}

/**
 * Whether a leg that does not cross the coast comes within `room` degrees of latitude of it.
 * `squeeze` is the length of a degree of longitude in those.
 */
export function legNearsCoast(
  block: Block,
  ax: number,
  ay: number,
  bx: number,
  by: number,
  room: number,
  squeeze: number,
): boolean {
  const west = Math.min(ax, bx) - room / squeeze;
  const east = Math.max(ax, bx) + room / squeeze;
  const south = Math.min(ay, by) - room;
  const north = Math.max(ay, by) + room;
  if (!hasCoastIn(block, west, south, east, north)) return false;
  const { edges, starts, members } = block;
  const dx = (bx - ax) * squeeze;
  const dy = by - ay;
  const least = room * room;
  for (let row = cellAt(south), lastRow = cellAt(north); row <= lastRow; row++) {
    const end = starts[row * CELLS + cellAt(east) + 1];
    for (let i = starts[row * CELLS + cellAt(west)]; i < end; i++) {
      const at = members[i];
      const px = (edges[at] - ax) * squeeze;
      const py = edges[at + 1] - ay;
      const ex = (edges[at + 2] - edges[at]) * squeeze;
      const ey = edges[at + 3] - edges[at + 1];
      if (
        offSquared(px, py, dx, dy) < least ||
        offSquared(px + ex, py + ey, dx, dy) < least ||
        offSquared(-px, -py, ex, ey) < least ||
        offSquared(dx - px, dy - py, ex, ey) < least
      ) {
        return true;
      }
    }
  }
  return false;
}
