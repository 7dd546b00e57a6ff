import type { EdgeUse, Geometry } from "@/charts/s57/cell";
import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { squaredGapToSegment } from "@/geo/segment";
import { SPHERE_RADIUS_M } from "@/geo/sphere";

const METRES_PER_DEGREE = SPHERE_RADIUS_M * RADIANS;

/** Distances in metres from a tapped place, on a plane, which is exact enough for a finger. */
export class Reach {
  private readonly metresPerLon: number;

  constructor(private readonly at: GeoPoint) {
    this.metresPerLon = METRES_PER_DEGREE * Math.cos(at.lat * RADIANS);
  }

  box(radiusM: number): [west: number, south: number, east: number, north: number] {
    const { lat, lon } = this.at;
    const [wide, high] = [Math.min(radiusM / this.metresPerLon, 179), radiusM / METRES_PER_DEGREE];
    return [lon - wide, lat - high, lon + wide, lat + high];
  }

  toPoint(lon: number, lat: number): number {
    const east = wrap180(lon - this.at.lon) * this.metresPerLon;
    return Math.hypot(east, (lat - this.at.lat) * METRES_PER_DEGREE);
  }

  /** Zero inside an area. Soundings are measured one by one, with `toPoint`. */
  to(geometry: Geometry): number {
    if (geometry.kind === "point") return this.toPoint(geometry.lon, geometry.lat);
    if (geometry.kind === "line") return this.toEdges(geometry.edges, false);
    if (geometry.kind === "area") return this.toEdges(geometry.rings.flat(), true);
    return Infinity;
  }

  private toEdges(uses: EdgeUse[], filled: boolean): number {
    let [west, east] = [Infinity, -Infinity];
    for (const { edge } of uses) {
      west = Math.min(west, edge.points[0]);
      east = Math.max(east, edge.points[0]);
    }
    // The copy of the place that lies nearest the feature, for cells across 180°.
    const middle = (west + east) / 2;
    const lon = middle + wrap180(this.at.lon - middle);
    const { lat } = this.at;
    let inside = false;
    let least = Infinity;
    for (const { edge } of uses) {
      const { points } = edge;
      for (let i = 2; i < points.length; i += 2) {
        const x = (points[i - 2] - lon) * this.metresPerLon;
        const y = (points[i - 1] - lat) * METRES_PER_DEGREE;
        const dx = (points[i] - points[i - 2]) * this.metresPerLon;
        const dy = (points[i + 1] - points[i - 1]) * METRES_PER_DEGREE;
        if (points[i - 1] > lat !== points[i + 1] > lat && x - (y * dx) / dy > 0) inside = !inside;
        least = Math.min(least, squaredGapToSegment(-x, -y, dx, dy));
      }
    }
    return filled && inside ? 0 : Math.sqrt(least);
  }
}
