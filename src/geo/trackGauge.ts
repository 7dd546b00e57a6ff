import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { type GeoPoint, RADIANS } from "@/geo/position";
import { bearingDeg, distanceM, SPHERE_RADIUS_M, travel } from "@/geo/sphere";
import { chord, dot, type Vector, vectorOf } from "@/geo/vector";

/** Along a piece this short, the distance to a box falls and rises at most once. */
const LONGEST_PIECE_M = 500_000;
const PRECISION_M = 0.5;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

/** A box, and a circle round it. */
export interface Target {
  box: Bbox;
  middle: Vector;
  radiusM: number;
}

/** A part of the track, all within `radius` of `middle` on the unit sphere. */
interface Stretch {
  middle: Vector;
  radius: number;
  radiusM: number;
  from: Vector;
  to: Vector;
  halves: [Stretch, Stretch] | undefined;
}

type Ruler = (point: Vector) => number;

const squared = (a: number, b: number) => a * a + b * b;
const metresOf = (length: number) => 2 * SPHERE_RADIUS_M * Math.asin(Math.min(1, length / 2));

function between(a: Vector, b: Vector, share: number): Vector {
  const x = a[0] + (b[0] - a[0]) * share;
  const y = a[1] + (b[1] - a[1]) * share;
  const z = a[2] + (b[2] - a[2]) * share;
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

export function targetOf(box: Bbox): Target {
  const width = bboxWidthDeg(box);
  const middle = { lat: (box[0] + box[2]) / 2, lon: box[1] + width / 2 };
  // The corners nearer the equator are the further from the middle.
  const corner = { lat: middle.lat > 0 ? box[0] : box[2], lon: box[1] };
  const radiusM = width > 180 ? Math.PI * SPHERE_RADIUS_M : distanceM(middle, corner);
  return { box, middle: vectorOf(middle), radiusM };
}

/** Measures from points to one box. It runs dozens of times a box, so it keeps off angles. */
function rulerTo(box: Bbox): Ruler {
  const half = (bboxWidthDeg(box) / 2) * RADIANS;
  const cosHalf = Math.cos(half);
  const sinHalf = Math.sin(half);
  const cosLon = Math.cos(box[1] * RADIANS + half);
  const sinLon = Math.sin(box[1] * RADIANS + half);
  const cosSouth = Math.cos(box[0] * RADIANS);
  const sinSouth = Math.sin(box[0] * RADIANS);
  const cosNorth = Math.cos(box[2] * RADIANS);
  const sinNorth = Math.sin(box[2] * RADIANS);
  return ({ 0: x, 1: y, 2: z }) => {
    const ahead = x * cosLon + y * sinLon;
    const aside = Math.abs(y * cosLon - x * sinLon);
    // The point is `off` the plane of the box's nearest meridian, and `out` from the axis in it.
    const past = aside * cosHalf - ahead * sinHalf;
    const off = past < 0 ? 0 : past;
    const out = past < 0 ? Math.sqrt(x * x + y * y) : ahead * cosHalf + aside * sinHalf;
    const isAbeam = out > 0 && z * cosSouth >= out * sinSouth && z * cosNorth <= out * sinNorth;
    const within = isAbeam
      ? squared(1 - Math.sqrt(out * out + z * z), 0)
      : Math.min(squared(out - cosSouth, z - sinSouth), squared(out - cosNorth, z - sinNorth));
    return metresOf(Math.sqrt(off * off + within));
  };
}

function stretchOf(points: Vector[], first: number, last: number): Stretch {
  const [from, to] = [points[first], points[last]];
  if (last - first < 2) {
    const middle = between(from, to, 0.5);
    const radius = chord(middle, from);
    return { middle, radius, radiusM: metresOf(radius), from, to, halves: undefined };
  }
  const half = (first + last) >> 1;
  const halves: Stretch["halves"] = [stretchOf(points, first, half), stretchOf(points, half, last)];
  const middle = points[half];
  const radius = Math.max(...halves.map((each) => chord(middle, each.middle) + each.radius));
  return { middle, radius, radiusM: metresOf(radius), from, to, halves };
}

/** The shortest chord from a point to a stretch, or `best` if none is shorter. */
function shortestChord(stretch: Stretch, point: Vector, best: number): number {
  const { halves, from, to } = stretch;
  if (halves) {
    const first = chord(point, halves[0].middle) - halves[0].radius;
    const second = chord(point, halves[1].middle) - halves[1].radius;
    if (first <= second && first < best) best = shortestChord(halves[0], point, best);
    if (second < best) best = shortestChord(halves[1], point, best);
    return first > second && first < best ? shortestChord(halves[0], point, best) : best;
  }
  const cos = dot(from, to);
  const alongFrom = dot(point, from);
  const alongTo = dot(point, to);
  const ofFrom = alongFrom - cos * alongTo;
  const ofTo = alongTo - cos * alongFrom;
  if (ofFrom <= 0 || ofTo <= 0) return Math.min(best, chord(point, from), chord(point, to));
  return Math.min(best, chord(point, between(from, to, ofTo / (ofFrom + ofTo))));
}

/** `middleM` is from the stretch's middle. Gives `bestM` if no part of it is nearer. */
function stretchToBoxM(stretch: Stretch, middleM: number, ruler: Ruler, bestM: number): number {
  const { halves, from, to, radiusM } = stretch;
  if (middleM < bestM) bestM = middleM;
  if (bestM <= PRECISION_M || middleM - radiusM >= bestM - PRECISION_M) return bestM;
  if (halves) {
    const firstM = ruler(halves[0].middle);
    const secondM = ruler(halves[1].middle);
    if (firstM <= secondM) bestM = stretchToBoxM(halves[0], firstM, ruler, bestM);
    bestM = stretchToBoxM(halves[1], secondM, ruler, bestM);
    return firstM <= secondM ? bestM : stretchToBoxM(halves[0], firstM, ruler, bestM);
  }
  // A golden-section search, which ends early once nothing between its bounds can be nearer.
  let outer = 0;
  let far = 1;
  let inner = 1 - GOLDEN;
  let innerM = ruler(between(from, to, inner));
  for (let leftM = 2 * radiusM; leftM >= PRECISION_M; leftM *= GOLDEN) {
    if (innerM === 0 || innerM - leftM > bestM) break;
    const probe = outer + (far - outer) * GOLDEN;
    const probeM = ruler(between(from, to, probe));
    if (probeM < innerM) {
      outer = inner;
      inner = probe;
      innerM = probeM;
    } else {
      far = outer;
      outer = probe;
    }
  }
  return Math.min(bestM, innerM);
}

/** Measures from one point, or from a track of great-circle legs, to many boxes. */
export class TrackGauge {
  private readonly track: Stretch;

  constructor(points: readonly GeoPoint[]) {
    const vectors = points.flatMap((to, index) => {
      const from = points[index - 1] ?? to;
      const lengthM = distanceM(from, to);
      const pieces = Math.max(1, Math.ceil(lengthM / LONGEST_PIECE_M));
      const ends = Array.from({ length: pieces - 1 }, (_, done) =>
        travel(from, bearingDeg(from, to), (lengthM * (done + 1)) / pieces),
      );
      return [...ends, to].map(vectorOf);
    });
    this.track = stretchOf(vectors, 0, vectors.length - 1);
  }

  /** Infinity if the middle is further than `limitM`. */
  toMiddleM({ middle }: Target, limitM: number): number {
    const limit = (limitM + PRECISION_M) / SPHERE_RADIUS_M;
    if (chord(middle, this.track.middle) - this.track.radius > limit) return Infinity;
    const length = shortestChord(this.track, middle, limit);
    return length < limit ? metresOf(length) : Infinity;
  }

  /**
   * To the nearest edge, within a metre. Zero if the track enters the box. `middleM`, from
   * `toMiddleM`, rules out most of the track.
   */
  toBoxM({ box }: Target, middleM: number): number {
    const ruler = rulerTo(box);
    const metres = stretchToBoxM(this.track, ruler(this.track.middle), ruler, middleM);
    return metres <= PRECISION_M ? 0 : metres;
  }
}
