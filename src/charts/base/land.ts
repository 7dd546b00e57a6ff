import { boundedCache } from "@/bytes/cache";
import { BaseChartFile, type OpenSource } from "@/charts/base/file";
import { FULL_DETAIL, type Polygon } from "@/charts/base/format";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import type { LandShape, LandSource } from "@/geo/land";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import type { Job } from "@/jobs/job";

const SIDE = 2 ** FULL_DETAIL.zoom;
const UNITS = SIDE * FULL_DETAIL.extent;

// The router asks a degree at a time, so it comes back to each tile about ten times.
const recent = boundedCache<LandShape[]>("baseLand", (shapes) =>
  shapes.flatMap(({ rings }) => rings).reduce((sum, ring) => sum + ring.byteLength, 256),
);
let fileCount = 0;

/** The base chart's land at full detail, in pieces that overlap a little at the tiles' edges. */
export function baseLand(openSource: OpenSource): LandSource {
  const file = new BaseChartFile(openSource);
  const serial = fileCount++;

  function* shapesOfTile(x: number, y: number): Job<LandShape[]> {
    const key = `${serial} ${x} ${y}`;
    const known = recent.get(key);
    if (known) return known;
    const { polygons } = yield* file.read(FULL_DETAIL, x, y);
    const shapes = polygons.map((polygon) => shapeOf(polygon, x, y));
    recent.set(key, shapes);
    return shapes;
  }

  return {
    name: "the base chart's coastline",
    *shapesIn(box: Bbox): Job<LandShape[]> {
      const left = Math.floor(worldX(box[1]) * SIDE);
      const right = Math.floor((worldX(box[1]) + bboxWidthDeg(box) / 360) * SIDE);
      const [top, bottom] = [rowAt(box[2]), rowAt(box[0])];
      const shapes: LandShape[] = [];
      for (let y = top; y <= bottom; y++) {
        for (let column = left; column <= Math.min(right, left + SIDE - 1); column++) {
          const x = ((column % SIDE) + SIDE) % SIDE;
          for (const shape of yield* shapesOfTile(x, y)) shapes.push(shape);
          yield (y - top) / (bottom - top + 1);
        }
      }
      return shapes;
    },
  };
}

function rowAt(lat: number): number {
  return clamp(Math.floor(worldY(lat) * SIDE), 0, SIDE - 1);
}

function shapeOf(polygon: Polygon, tileX: number, tileY: number): LandShape {
  const rings = polygon.map((ring) => {
    const degrees = new Float64Array(ring.length);
    for (let i = 0; i < ring.length; i += 2) {
      degrees[i] = lonAtX(tileX / SIDE + ring[i] / UNITS);
      degrees[i + 1] = latAtY(tileY / SIDE + ring[i + 1] / UNITS);
    }
    return degrees;
  });
  return { kind: "area", rings };
}
