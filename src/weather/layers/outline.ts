import type { SkCanvas } from "@shopify/react-native-skia";

import { worldX, worldY } from "@/geo/mercator";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Scene } from "@/map/layer";
import { drawScreenLines } from "@/map/polyline";
import { INTERSECT } from "@/map/skiaEnums";
import type { Outlined } from "@/weather/greatCircle/passage/coverage";
import { INK } from "@/weather/layers/ink";

const DASH = [5, 4];

/** A shape's edge in world units. */
interface Ring {
  points: ScreenPoint[];
  left: number;
  right: number;
}

const rings = new WeakMap<Outlined, Ring>();

/** Keeps what follows inside the shapes, so that their edges are sharp at any zoom. */
export function clipToOutlines(
  canvas: SkCanvas,
  { graphics, projection }: Scene,
  shapes: Outlined[],
): void {
  const builder = graphics.skia.PathBuilder.Make();
  for (const ring of shapes.map(ringOf)) {
    for (const [start, ...rest] of copiesInView(ring, ring.points, projection)) {
      builder.moveTo(start.x, start.y);
      for (const { x, y } of rest) builder.lineTo(x, y);
      builder.close();
    }
  }
  const path = builder.detach();
  canvas.clipPath(path, INTERSECT, true);
  path.dispose();
  builder.dispose();
}

export function drawOutlines(canvas: SkCanvas, scene: Scene, shapes: Outlined[]): void {
  const lines = shapes
    .map(ringOf)
    .flatMap((ring) => edgesOf(ring).flatMap((edge) => copiesInView(ring, edge, scene.projection)));
  drawScreenLines(canvas, scene, lines, scene.graphics.stroke(INK[scene.theme].outline, 1, DASH));
}

function ringOf(shape: Outlined): Ring {
  let ring = rings.get(shape);
  if (!ring) {
    const points = shape.outline().map(({ lat, lon }) => ({ x: worldX(lon), y: worldY(lat) }));
    const area = points.reduce((sum, { x, y }, i) => {
      const next = points[(i + 1) % points.length];
      return sum + x * next.y - next.x * y;
    }, 0);
    // Rings that ran opposite ways would cancel where they overlap.
    if (area < 0) points.reverse();
    const xs = points.map(({ x }) => x);
    rings.set(shape, (ring = { points, left: Math.min(...xs), right: Math.max(...xs) }));
  }
  return ring;
}

/** The ring as lines, without the seam of a grid that goes round the world. */
function edgesOf({ points, left, right }: Ring): ScreenPoint[][] {
  const isRound = right - left > 1 - 1e-6;
  const edges = [[points[points.length - 1]]];
  for (const point of points) {
    const edge = edges[edges.length - 1];
    if (isRound && Math.abs(point.x - edge[edge.length - 1].x) < 1e-9) edges.push([point]);
    else edge.push(point);
  }
  return edges;
}

function copiesInView(ring: Ring, points: ScreenPoint[], projection: Projection): ScreenPoint[][] {
  const { left, right } = projection.worldRect;
  const copies: ScreenPoint[][] = [];
  for (let shift = Math.ceil(left - ring.right); shift <= right - ring.left; shift++) {
    copies.push(points.map(({ x, y }) => projection.worldToScreen(x + shift, y)));
  }
  return copies;
}
