import type { GeoPoint } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";
import { dot, pointOf, type Vector, vectorOf } from "@/geo/vector";
import { HOUR_MS, METRES_PER_NM } from "@/units/measures";
import {
  type Arc,
  arcBetween,
  nearestOnArc,
  partOfArc,
  reversedArc,
  turned,
} from "@/weather/greatCircle/arcs";

/** The water within a distance of a track of great-circle legs. */
export interface Corridor {
  via: readonly GeoPoint[];
  halfWidthNm: number;
  /** With `speedRangeKn`, makes the corridor follow the boat. */
  departureMs?: number;
  speedRangeKn?: readonly [slowest: number, fastest: number];
  /** "If I stop or turn back": the water behind the boat is kept. */
  keepsStart?: boolean;
}

/** A part of the track, in metres from its start. */
export interface Stretch {
  fromM: number;
  toM: number;
}

/** Within a degree of opposite, moving an end by a few miles swings the track by hundreds. */
const LONGEST_LEG = (179 / 180) * Math.PI;

/** Rounding must not put a point of the outline outside. */
const SLACK_M = 0.01;

const OUTLINE_STEP_M = 30 * METRES_PER_NM;
const HALF_TURN_STEPS = 24;

/** What stops this from being a corridor, in words for the sailor. */
export function corridorProblem({ via, halfWidthNm, speedRangeKn }: Corridor): string | undefined {
  if (via.length < 2) return "A corridor needs a start and a destination.";
  const at = legsOf(via).findIndex(({ length }) => length > LONGEST_LEG);
  if (at >= 0) {
    return `Points ${at + 1} and ${at + 2} are on opposite sides of the globe. Add a point between them.`;
  }
  if (!(halfWidthNm > 0)) return "The corridor has no width.";
  if (speedRangeKn && !(speedRangeKn[0] >= 0 && speedRangeKn[0] <= speedRangeKn[1])) {
    return "Give the slowest speed first, and none below zero.";
  }
  return undefined;
}

export function corridorLengthM({ via }: Pick<Corridor, "via">): number {
  return legsOf(via).reduce((sum, { length }) => sum + length, 0) * SPHERE_RADIUS_M;
}

/** A distance beyond an end of the track gives that end. */
export function pointAlong(corridor: Pick<Corridor, "via">, alongM: number): GeoPoint {
  return pointOf(arcsOf(corridor, { fromM: alongM, toM: alongM })[0].start);
}

/** Where the track comes nearest to a point, and how near. Starboard of it is positive. */
export function alongAndAcross({ via }: Pick<Corridor, "via">, point: GeoPoint) {
  const vector = vectorOf(point);
  let best = { alongM: 0, acrossM: Infinity };
  let before = 0;
  for (const leg of legsOf(via)) {
    const { along, away } = nearestOnArc(leg, vector);
    if (away * SPHERE_RADIUS_M < Math.abs(best.acrossM)) {
      const side = dot(vector, leg.left) > 0 ? -1 : 1;
      best = { alongM: (before + along) * SPHERE_RADIUS_M, acrossM: side * away * SPHERE_RADIUS_M };
    }
    before += leg.length;
  }
  return best;
}

/** Where on the track the boat can be at some time from `fromMs` to `toMs`. */
export function stretchAt(corridor: Corridor, fromMs?: number, toMs = fromMs): Stretch {
  const { departureMs, speedRangeKn, keepsStart } = corridor;
  const lengthM = corridorLengthM(corridor);
  if (departureMs === undefined || !speedRangeKn || fromMs === undefined || toMs === undefined) {
    return { fromM: 0, toM: lengthM };
  }
  const sailedM = (speedKn: number, timeMs: number) =>
    Math.min(lengthM, Math.max(0, (speedKn * METRES_PER_NM * (timeMs - departureMs)) / HOUR_MS));
  return {
    fromM: keepsStart ? 0 : sailedM(speedRangeKn[0], fromMs),
    toM: sailedM(speedRangeKn[1], toMs),
  };
}

/** With a time, asks about the window that follows the boat. */
export function corridorContains(corridor: Corridor, point: GeoPoint, timeMs?: number): boolean {
  const arcs = arcsOf(corridor, stretchAt(corridor, timeMs));
  return nearTo(arcs, corridor.halfWidthNm * METRES_PER_NM + SLACK_M)(vectorOf(point));
}

/** One ring, clockwise. With a time, it is the window that follows the boat. */
export function corridorOutline(corridor: Corridor, timeMs?: number): GeoPoint[] {
  const arcs = arcsOf(corridor, stretchAt(corridor, timeMs));
  const halfWidthM = corridor.halfWidthNm * METRES_PER_NM;
  const round = [...arcs, ...arcs.map(reversedArc).reverse()];
  const isInside = nearTo(arcs, halfWidthM * 0.9999);
  return round
    .flatMap((arc, at) => leftEdge(arc, round[(at + 1) % round.length], halfWidthM))
    .filter((vector) => !isInside(vector))
    .map(pointOf);
}

/** The edge beside an arc, and round the outside of the turn onto the next. */
function leftEdge(arc: Arc, next: Arc, halfWidthM: number): Vector[] {
  const reach = halfWidthM / SPHERE_RADIUS_M;
  const edge: Vector[] = [];
  const stepM = Math.max(OUTLINE_STEP_M / 10, Math.min(OUTLINE_STEP_M, halfWidthM / 4));
  const steps = Math.max(1, Math.ceil((arc.length * SPHERE_RADIUS_M) / stepM));
  for (let step = 0; step <= steps; step++) {
    edge.push(turned(turned(arc.start, arc.ahead, (arc.length * step) / steps), arc.left, reach));
  }
  const ahead = turned(arc.start, arc.ahead, arc.length + Math.PI / 2);
  const turn = Math.atan2(dot(next.left, ahead) + 1e-9, dot(next.left, arc.left));
  for (let step = 1; (step * Math.PI) / HALF_TURN_STEPS < turn; step++) {
    const outward = turned(arc.left, ahead, (step * Math.PI) / HALF_TURN_STEPS);
    edge.push(turned(next.start, outward, reach));
  }
  return edge;
}

/** The legs of a stretch, cut to it. One of no length still gives an arc. */
export function arcsOf({ via }: Pick<Corridor, "via">, { fromM, toM }: Stretch): Arc[] {
  const legs = legsOf(via);
  let [from, to] = [fromM / SPHERE_RADIUS_M, Math.max(0, toM) / SPHERE_RADIUS_M];
  const arcs: Arc[] = [];
  for (const [at, leg] of legs.entries()) {
    if (to >= 0 && (from <= leg.length || at === legs.length - 1)) {
      const within = (angle: number) => Math.min(leg.length, Math.max(0, angle));
      arcs.push(partOfArc(leg, within(from), within(to)));
    }
    from -= leg.length;
    to -= leg.length;
  }
  return arcs;
}

/** Tests whether points are within a distance of any arc, passing quickly over those far away. */
function nearTo(arcs: Arc[], distanceM: number): (vector: Vector) => boolean {
  const reach = distanceM / SPHERE_RADIUS_M;
  const bounds = arcs.map(({ length }) => Math.cos(Math.min(Math.PI, length + reach)) - 1e-12);
  return (vector) =>
    arcs.some(
      (arc, at) => dot(arc.start, vector) >= bounds[at] && nearestOnArc(arc, vector).away <= reach,
    );
}

function legsOf(via: readonly GeoPoint[]): Arc[] {
  if (via.length === 1) return [arcBetween(via[0], via[0])];
  return via.slice(1).map((end, at) => arcBetween(via[at], end));
}
