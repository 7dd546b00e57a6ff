import { type GeoPoint, RADIANS } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";
import type { Job } from "@/jobs/job";
import type { Coast } from "@/routing/engine/land/coast";

/** Round an end that is too close to land, the distance is waived for this many times itself. */
const WAIVED_WITHIN = 3;

/** Keeps legs a distance off the coast. */
export class Offing {
  /** The distance, in degrees of latitude. */
  readonly deg: number;
  hasRefused = false;
  private readonly waived: GeoPoint[] = [];

  constructor(
    private readonly coast: Coast,
    metres: number,
  ) {
    this.deg = metres / SPHERE_RADIUS_M / RADIANS;
  }

  *waiveIfClose(end: GeoPoint): Job<void> {
    const { coast, deg } = this;
    if (deg === 0) return;
    coast.isNear(end.lat, end.lon, deg, deg / Math.cos(end.lat * RADIANS));
    yield* coast.load();
    if (coast.isWithin(end.lat, end.lon, end.lat, end.lon, deg)) this.waived.push(end);
  }

  /** Tests the parts of a leg that lie outside the waived circles, from the `first` circle on. */
  blocksLeg(lat: number, lon: number, dLat: number, dLon: number, first = 0): boolean {
    if (first === this.waived.length) {
      const isClose = this.coast.isWithin(lat, lon, lat + dLat, lon + dLon, this.deg);
      this.hasRefused ||= isClose;
      return isClose;
    }
    const end = this.waived[first];
    const squeeze = Math.cos(end.lat * RADIANS);
    const x = (lon - end.lon) * squeeze;
    const y = lat - end.lat;
    const dx = dLon * squeeze;
    const squared = dx * dx + dLat * dLat;
    const nearest = -(x * dx + y * dLat) / squared;
    const outside = x * x + y * y - (this.deg * WAIVED_WITHIN) ** 2;
    const half = Math.sqrt(nearest * nearest - outside / squared);
    const enters = nearest - half;
    const leaves = nearest + half;
    if (!(enters < 1 && leaves > 0)) return this.blocksLeg(lat, lon, dLat, dLon, first + 1);
    const rest = 1 - leaves;
    return (
      (enters > 0 && this.blocksLeg(lat, lon, dLat * enters, dLon * enters, first + 1)) ||
      (rest > 0 &&
        this.blocksLeg(
          lat + dLat * leaves,
          lon + dLon * leaves,
          dLat * rest,
          dLon * rest,
          first + 1,
        ))
    );
  }
}
