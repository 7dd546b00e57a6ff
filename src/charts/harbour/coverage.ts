import type { ChartInfo } from "@/charts/chart";
import { type Coverage, coverageOf, coversPoint, isNear } from "@/charts/quilt/coverage";
import { worldX, worldY } from "@/geo/mercator";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { bearingDeg, distanceM, travel } from "@/geo/sphere";

/** Over this length a great circle stays within a metre or two of a straight line on the chart. */
const STEP_M = 5000;
/** Neighbouring charts meet only to within their rounding. */
const SEAM_M = 5;
/** The coarsest scale on which a port can be entered. */
const HARBOUR_SCALE = 50_000;

export interface Stretch {
  /** Its ends, and the route's points between them. */
  points: GeoPoint[];
  /** From the route's start. */
  startM: number;
  lengthM: number;
}

export interface UncoveredPort {
  end: "start" | "finish";
  at: GeoPoint;
  /** The finest chart that is there, if there is any. */
  best: ChartInfo | null;
}

/** An overlay, such as a layer of seamarks, is no chart to sail by. */
const isChart = ({ status, bbox, isOverlay, format }: ChartInfo) =>
  status === "ready" && bbox !== null && !isOverlay && format !== "shapefile";

/** The parts of a route's great circles that lie outside the outline of every chart. */
export function uncoveredStretches(
  points: readonly GeoPoint[],
  charts: readonly ChartInfo[],
): Stretch[] {
  const coverages = charts.filter(isChart).map((chart) => coverageOf(chart));
  const stretches: Stretch[] = [];
  let open: Stretch | undefined;
  let sailedM = 0;
  for (const [i, to] of points.slice(1).entries()) {
    const from = points[i];
    const [legM, course] = [distanceM(from, to), bearingDeg(from, to)];
    const at = (alongM: number) => travel(from, course, alongM);
    const steps = Math.ceil(legM / STEP_M);
    for (let step = 0; step < steps; step++) {
      const stepM = legM / steps;
      const parts = partsOfLine(at(step * stepM), at((step + 1) * stepM), coverages);
      for (const { start, end, isCovered } of parts) {
        const [startM, endM] = [(step + start) * stepM, (step + end) * stepM];
        if (isCovered) {
          open = undefined;
          continue;
        }
        if (!open) {
          open = { points: [at(startM)], startM: sailedM + startM, lengthM: 0 };
          stretches.push(open);
        } else if (startM > 0) open.points.pop();
        open.points.push(at(endM));
        open.lengthM = sailedM + endM - open.startM;
      }
    }
    sailedM += legM;
  }
  return stretches.filter(({ lengthM }) => lengthM > SEAM_M);
}

/** The route's ends that have no chart of `HARBOUR_SCALE` or finer. */
export function uncoveredPorts(
  points: readonly GeoPoint[],
  charts: readonly ChartInfo[],
): UncoveredPort[] {
  if (points.length === 0) return [];
  const scaleOf = ({ scale }: ChartInfo) => scale ?? Number.MAX_VALUE;
  return (["start", "finish"] as const).flatMap((end) => {
    const at = points[end === "start" ? 0 : points.length - 1];
    const [best = null] = charts
      .filter(isChart)
      .filter((chart) => coversPoint(coverageOf(chart), worldX(at.lon), worldY(at.lat)))
      .sort((a, b) => scaleOf(a) - scaleOf(b));
    return best && scaleOf(best) <= HARBOUR_SCALE ? [] : [{ end, at, best }];
  });
}

/** Cuts a short line wherever it crosses an outline. The parts' ends are shares of its length. */
function partsOfLine(from: GeoPoint, to: GeoPoint, coverages: readonly Coverage[]) {
  const [x, y] = [worldX(from.lon), worldY(from.lat)];
  const [dx, dy] = [wrap180(to.lon - from.lon) / 360, worldY(to.lat) - y];
  const reach = Math.hypot(dx, dy);
  const near = coverages.filter((coverage) => isNear(coverage, x, y, reach));
  const cuts = new Set([0, 1]);
  for (const { left, right, rings } of near) {
    const ownX = x - Math.round(x - (left + right) / 2);
    for (const ring of rings) {
      for (let a = ring.length - 2, b = 0; b < ring.length; a = b, b += 2) {
        const edgeX = ring[b] - ring[a];
        const edgeY = ring[b + 1] - ring[a + 1];
        const offX = ring[a] - ownX;
        const offY = ring[a + 1] - y;
        const cross = dx * edgeY - dy * edgeX;
        const onLine = (offX * edgeY - offY * edgeX) / cross;
        const onEdge = (offX * dy - offY * dx) / cross;
        if (onLine > 0 && onLine < 1 && onEdge >= 0 && onEdge <= 1) cuts.add(onLine);
      }
    }
  }
  const shares = [...cuts].sort((a, b) => a - b);
  return shares.slice(1).map((end, i) => {
    const middle = (shares[i] + end) / 2;
    const isCovered = near.some((each) => coversPoint(each, x + dx * middle, y + dy * middle));
    return { start: shares[i], end, isCovered };
  });
}
