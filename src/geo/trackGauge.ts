import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { DEGREES, type GeoPoint, RADIANS, wrap360 } from "@/geo/position";
import { bearingDeg, distanceM, SPHERE_RADIUS_M, travel } from "@/geo/sphere";

/** Along a piece this short, the distance to a box falls and rises at most once. */
const LONGEST_PIECE_M = 500_000;
const PRECISION_M = 0.5;
const GOLDEN = (Math.sqrt(5) - 1) / 2;

interface Vector {
  x: number;
  y: number;
  z: number;
}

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
  from: Vector;
  to: Vector;
  halves: [Stretch, Stretch] | undefined;
}

function vectorOf({ lat, lon }: GeoPoint): Vector {
  const cos = Math.cos(lat * RADIANS);
  const [x, y] = [cos * Math.cos(lon * RADIANS), cos * Math.sin(lon * RADIANS)];
  return { x, y, z: Math.sin(lat * RADIANS) };
}

function chord(a: Vector, b: Vector): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;
const metresOf = (length: number) => 2 * SPHERE_RADIUS_M * Math.asin(Math.min(1, length / 2));

function between(a: Vector, b: Vector, share: number): Vector {
  const x = a.x + (b.x - a.x) * share;
  const y = a.y + (b.y - a.y) * share;
  const z = a.z + (b.z - a.z) * share;
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

export function targetOf(box: Bbox): Target {
  const [south, west, north] = box;
  const width = bboxWidthDeg(box);
  const middle = { lat: (south + north) / 2, lon: west + width / 2 };
  const corners = [south, north].map((lat) => distanceM(middle, { lat, lon: west }));
  const radiusM = width > 180 ? Math.PI * SPHERE_RADIUS_M : Math.max(...corners);
  return { box, middle: vectorOf(middle), radiusM };
}

function pointToBoxM({ x, y, z }: Vector, box: Bbox): number {
  const from = { lat: Math.atan2(z, Math.hypot(x, y)) * DEGREES, lon: Math.atan2(y, x) * DEGREES };
  const past = wrap360(from.lon - box[1]) - bboxWidthDeg(box);
  const before = wrap360(box[1] - from.lon);
  const lon = past <= 0 ? from.lon : past < before ? box[3] : box[1];
  const toLat = (lat: number) => distanceM(from, { lat, lon });
  // A meridian is nearest on the pole's side of the point's own latitude.
  const foot = Math.atan2(z, Math.hypot(x, y) * Math.cos((lon - from.lon) * RADIANS)) * DEGREES;
  return foot >= box[0] && foot <= box[2] ? toLat(foot) : Math.min(toLat(box[0]), toLat(box[2]));
}

function stretchOf(points: Vector[], first: number, last: number): Stretch {
  const [from, to] = [points[first], points[last]];
  if (last - first < 2) {
    const middle = between(from, to, 0.5);
    return { middle, radius: chord(middle, from), from, to, halves: undefined };
  }
  const half = (first + last) >> 1;
  const halves: Stretch["halves"] = [stretchOf(points, first, half), stretchOf(points, half, last)];
  const middle = points[half];
  const radius = Math.max(...halves.map((each) => chord(middle, each.middle) + each.radius));
  return { middle, radius, from, to, halves };
}

/** The shortest chord from a point to a stretch, or `best` if none is shorter. */
function shortestChord(stretch: Stretch, point: Vector, best: number): number {
  const { halves, from, to } = stretch;
  if (halves) {
    const first = chord(point, halves[0].middle) - halves[0].radius;
    const second = chord(point, halves[1].middle) - halves[1].radius;
    const nearer = first <= second ? 0 : 1;
    if (Math.min(first, second) < best) best = shortestChord(halves[nearer], point, best);
    return Math.max(first, second) < best ? shortestChord(halves[1 - nearer], point, best) : best;
  }
  const cos = dot(from, to);
  const ofFrom = dot(point, from) - cos * dot(point, to);
  const ofTo = dot(point, to) - cos * dot(point, from);
  if (ofFrom <= 0 || ofTo <= 0) return Math.min(best, chord(point, from), chord(point, to));
  return Math.min(best, chord(point, between(from, to, ofTo / (ofFrom + ofTo))));
}

function stretchToBoxM(stretch: Stretch, box: Bbox, bestM: number): number {
  const { halves, from, to, middle } = stretch;
  const middleM = pointToBoxM(middle, box);
  const radiusM = metresOf(stretch.radius);
  bestM = Math.min(bestM, middleM);
  if (Math.max(0, middleM - radiusM) >= bestM - PRECISION_M) return bestM;
  if (halves) {
    const isOnward = pointToBoxM(halves[0].middle, box) <= pointToBoxM(halves[1].middle, box);
    bestM = stretchToBoxM(halves[isOnward ? 0 : 1], box, bestM);
    return stretchToBoxM(halves[isOnward ? 1 : 0], box, bestM);
  }
  // A golden-section search, which ends early once nothing between its bounds can be nearer.
  const at = (share: number) => pointToBoxM(between(from, to, share), box);
  let [outer, far, inner] = [0, 1, 1 - GOLDEN];
  let innerM = at(inner);
  for (;;) {
    const leftM = Math.abs(far - outer) * 2 * radiusM;
    if (leftM < PRECISION_M || innerM - leftM > bestM) return Math.min(bestM, innerM);
    const probe = outer + (far - outer) * GOLDEN;
    const probeM = at(probe);
    if (probeM < innerM) [outer, inner, innerM] = [inner, probe, probeM];
    else [outer, far] = [probe, outer];
  }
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
    const length = shortestChord(this.track, middle, limit);
    return length < limit ? metresOf(length) : Infinity;
  }

  /** To the nearest edge, within a metre. Zero if the track enters the box. */
  toBoxM({ box }: Target): number {
    const metres = stretchToBoxM(this.track, box, Infinity);
    return metres <= PRECISION_M ? 0 : metres;
  }
}
