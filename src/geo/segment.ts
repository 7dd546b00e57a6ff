import { clamp } from "@/geo/clamp";

/** The squared distance on a plane from (x, y) to the segment from the origin to (dx, dy). */
export function squaredGapToSegment(x: number, y: number, dx: number, dy: number): number {
  const along = clamp((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return (x - along * dx) ** 2 + (y - along * dy) ** 2;
}
