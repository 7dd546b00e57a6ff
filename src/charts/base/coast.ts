import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import type { Level, Polygon } from "@/charts/base/format";
import type { BasePalette } from "@/charts/base/palette";
import type { Job } from "@/jobs/job";
import { TILE_POINTS } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { CLOSE, LINE, MOVE } from "@/map/skiaEnums";
import type { TileAddress } from "@/map/tiles";

const CHUNK_POINTS = 1500;
/** Points beyond the tile in which a stroke may still reach into it. */
const MARGIN = 3;
const SPECK_RADIUS = 0.15;

/** From a stored tile's units to the points of the tile being painted. */
interface Placement {
  scale: number;
  left: number;
  top: number;
}

/** Paints the polygons of the stored tile that holds `tile`. Gives false for open sea. */
export function* paintCoast(
  canvas: SkCanvas,
  graphics: Graphics,
  palette: BasePalette,
  stored: { level: Level; polygons: readonly Polygon[] },
  tile: TileAddress,
): Job<boolean> {
  const span = 2 ** (tile.zoom - stored.level.zoom);
  const placement = {
    scale: (span * TILE_POINTS) / stored.level.extent,
    left: (tile.x % span) * TILE_POINTS,
    top: (tile.y % span) * TILE_POINTS,
  };
  const chunks: number[][][] = [[]];
  for (const polygon of stored.polygons) {
    const commands = chunks[chunks.length - 1];
    for (const ring of polygon) traceRing(ring, placement, commands);
    if (commands.length < CHUNK_POINTS) continue;
    chunks.push([]);
    yield;
  }
  const paths = chunks.flatMap((commands) =>
    commands.length > 0 ? (graphics.skia.Path.MakeFromCmds(commands) ?? []) : [],
  );
  // The land covers the inner half of the stroke, and with it any cut, such as the one at 180°.
  const paints: SkPaint[] = [
    graphics.stroke(palette.coast, 2 * coastWidth(tile.zoom)),
    graphics.fill(palette.land),
  ];
  try {
    for (const paint of paints) {
      for (const path of paths) {
        canvas.drawPath(path, paint);
        yield;
      }
    }
  } finally {
    for (const path of paths) path.dispose();
  }
  return paths.length > 0;
}

function coastWidth(zoom: number): number {
  return Math.min(1.1, 0.45 + zoom * 0.05);
}

/** Adds a ring's commands, without the runs of points that stay beyond one side of the tile. */
function traceRing(ring: ArrayLike<number>, placement: Placement, commands: number[][]): void {
  const { scale, left, top } = placement;
  const start = commands.length;
  let lastX = 0;
  let lastY = 0;
  let keptSides = 0;
  let lastSides = 0;
  let sharedSides = 15;
  for (let i = 0; i < ring.length; i += 2) {
    const x = ring[i] * scale - left;
    const y = ring[i + 1] * scale - top;
    const sides =
      (x < -MARGIN ? 1 : x > TILE_POINTS + MARGIN ? 2 : 0) |
      (y < -MARGIN ? 4 : y > TILE_POINTS + MARGIN ? 8 : 0);
    sharedSides &= sides;
    if (i > 0 && (keptSides & lastSides & sides) === 0) {
      commands.push([i === 2 ? MOVE : LINE, lastX, lastY]);
      keptSides = lastSides;
    }
    lastX = x;
    lastY = y;
    lastSides = sides;
  }
  if (sharedSides !== 0) commands.length = start;
  else if (ring.length > 2) commands.push([LINE, lastX, lastY], [CLOSE]);
  else commands.push([MOVE, lastX - SPECK_RADIUS, lastY], [LINE, lastX + SPECK_RADIUS, lastY]);
}
