import type { Shape } from "@/charts/shapefile/files";
import { squaredGapToSegment } from "@/geo/segment";

/** Where an area's rings cross a parallel, from west to east. It is inside between each pair. */
export function crossingsAt({ xy, parts }: Shape, y: number): number[] {
  const crossings: number[] = [];
  for (let part = 1; part < parts.length; part++) {
    const end = 2 * parts[part];
    for (let i = 2 * parts[part - 1], j = end - 2; i < end; j = i, i += 2) {
      if (xy[i + 1] > y === xy[j + 1] > y) continue;
      crossings.push(xy[i] + ((y - xy[i + 1]) / (xy[j + 1] - xy[i + 1])) * (xy[j] - xy[i]));
    }
  }
  return crossings.sort((a, b) => a - b);
}

export function distanceToLine({ xy, parts }: Shape, x: number, y: number): number {
  let least = Infinity;
  for (let part = 1; part < parts.length; part++) {
    for (let i = 2 * parts[part - 1] + 2; i < 2 * parts[part]; i += 2) {
      const [dx, dy] = [xy[i - 2] - xy[i], xy[i - 1] - xy[i + 1]];
      const [px, py] = [x - xy[i], y - xy[i + 1]];
      least = Math.min(least, Math.sqrt(squaredGapToSegment(px, py, dx, dy)));
    }
  }
  return least;
}

/** The middle of an area's widest stretch at half its height, which is never in a hole. */
export function pointInside(shape: Shape): { x: number; y: number } {
  const y = (shape.extent[1] + shape.extent[3]) / 2;
  const crossings = crossingsAt(shape, y);
  let [point, widest] = [{ x: shape.xy[0], y: shape.xy[1] }, 0];
  for (let i = 1; i < crossings.length; i += 2) {
    const width = crossings[i] - crossings[i - 1];
    if (width > widest) [point, widest] = [{ x: crossings[i] - width / 2, y }, width];
  }
  return point;
}
