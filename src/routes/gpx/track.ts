import type { GeoPoint } from "@/geo/position";
import { distanceM, SPHERE_RADIUS_M } from "@/geo/sphere";
import { chord, cross, type Vector, vectorOf } from "@/geo/vector";
import type { Job } from "@/jobs/job";
import { visitAll } from "@/jobs/lists";

const CLOSE_ENOUGH_M = 10;
const MOST_POINTS = 1000;
/** A wider gap between segments was not recorded, and a leg across it might cross land. */
const JOINS_WITHIN_M = 100;
const POINTS_A_STEP = 2048;

/** The stretches of a track that were sailed without a gap. */
export function* stretchesOf<P extends GeoPoint>(segments: readonly P[][]): Job<P[][]> {
  const stretches: P[][] = [];
  for (const segment of segments) {
    if (segment.length === 0) continue;
    const end = stretches.at(-1)?.at(-1);
    if (!end || distanceM(end, segment[0]) > JOINS_WITHIN_M) stretches.push([]);
    const stretch = stretches[stretches.length - 1];
    yield* visitAll(segment, (point) => stretch.push(point));
  }
  return stretches;
}

/** A leg, by the numbers of its ends, and the point between them that lies farthest off it. */
interface Span {
  from: number;
  to: number;
  farthest: number;
  offM: number;
}

/**
 * Douglas and Peucker's method on great circles, worst leg first, so that it can stop at a number
 * of points. No point of the track lies more than `offM` from the result.
 */
export function* simplified<P extends GeoPoint>(
  track: readonly P[],
): Job<{ points: P[]; offM: number }> {
  const xyz = new Float64Array(track.length * 3);
  let at = 0;
  yield* visitAll(track, (point) => xyz.set(vectorOf(point), 3 * at++));
  function* measured(from: number, to: number): Job<Span> {
    const span = { from, to, farthest: from, offM: 0 };
    for (let start = from + 1; start < to; start += POINTS_A_STEP) {
      findFarthest(xyz, span, start, Math.min(to, start + POINTS_A_STEP));
      yield;
    }
    return span;
  }

  const spans = [yield* measured(0, track.length - 1)];
  for (;;) {
    const worst = worstOf(spans);
    const { from, to, farthest, offM } = spans[worst];
    if (offM <= CLOSE_ENOUGH_M || spans.length + 1 >= MOST_POINTS) {
      return { points: [track[0], ...spans.map((span) => track[span.to])], offM };
    }
    spans.splice(worst, 1, yield* measured(from, farthest), yield* measured(farthest, to));
  }
}

function worstOf(spans: readonly Span[]): number {
  let worst = 0;
  for (let i = 1; i < spans.length; i++) if (spans[i].offM > spans[worst].offM) worst = i;
  return worst;
}

const vectorAt = (xyz: Float64Array, i: number): Vector => [xyz[i], xyz[i + 1], xyz[i + 2]];

function findFarthest(xyz: Float64Array, span: Span, start: number, end: number): void {
  const [a, b] = [vectorAt(xyz, span.from * 3), vectorAt(xyz, span.to * 3)];
  const pole = cross(a, b);
  const sine = Math.hypot(...pole);
  const [ahead, behind] = [cross(pole, a), cross(b, pole)];
  const toNearerEnd = (point: Vector) => Math.min(chord(a, point), chord(b, point));
  for (let i = start * 3; i < end * 3; i += 3) {
    // Written out, since calls are slow on Hermes.
    const x = xyz[i];
    const y = xyz[i + 1];
    const z = xyz[i + 2];
    // Ends under a metre apart, as on a round trip, give no direction to be abeam of.
    const isAbeam =
      sine > 1e-7 &&
      ahead[0] * x + ahead[1] * y + ahead[2] * z >= 0 &&
      behind[0] * x + behind[1] * y + behind[2] * z >= 0;
    const side = pole[0] * x + pole[1] * y + pole[2] * z;
    const off = isAbeam ? (side < 0 ? -side : side) / sine : toNearerEnd([x, y, z]);
    if (off * SPHERE_RADIUS_M <= span.offM) continue;
    span.offM = off * SPHERE_RADIUS_M;
    span.farthest = i / 3;
  }
}
