import type { SkCanvas } from "@shopify/react-native-skia";

import type { ChartStyle } from "@/charts/chart";
import { depthShade } from "@/charts/s52/depth";
import { s52Colour } from "@/charts/s52/palette";
import { clipRing, type Commands, traceLine } from "@/charts/s52/trace";
import type { Shape } from "@/charts/shapefile/files";
import type { Extent } from "@/charts/shapefile/layer";
import type { ShapeSource } from "@/charts/shapefile/source";
import type { Job } from "@/jobs/job";
import { TILE_POINTS } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { CLOSE, EVEN_ODD, LINE, MOVE } from "@/map/skiaEnums";
import type { Tile } from "@/map/tiles";

/** Vertices closer than this, in points, are drawn as one. */
const FINEST_STEP = 0.4;
const TINT_ALPHA = "30";

/** Lines and areas. Points are marks, so that they keep their size. */
export function* paintShapes(
  canvas: SkCanvas,
  source: ShapeSource,
  tile: Tile,
  { theme, safetyDepthM }: ChartStyle,
  graphics: Graphics,
): Job<void> {
  const { kind, look } = source.layer;
  if (kind === "point") return;
  const side = 2 ** -tile.zoom;
  const [left, top, bleed] = [tile.x * side, tile.y * side, side / 128];
  const view: Extent = [left - bleed, top - bleed, left + side + bleed, top + side + bleed];
  const own = s52Colour(look.colour, theme);
  const contour = s52Colour("DEPCN", theme);
  yield* source.each(view, (shape, rows, turns) => {
    const commands: Commands = [];
    for (const turn of turns) {
      for (let part = 1; part < shape.parts.length; part++) {
        const points = inTile(shape, part, left - turn, top, TILE_POINTS / side);
        if (kind === "line") traceLine(points, false, 0, {}, commands);
        else addRing(clipRing(points), commands);
      }
    }
    if (commands.length === 0) return;
    const path = pathOf(commands, graphics);
    const [least = NaN, most] = source.depths(shape, rows);
    if (kind === "area") {
      const attributes = { DRVAL1: `${least}`, DRVAL2: `${most}` };
      const shade = look.depths && s52Colour(depthShade({ attributes }, safetyDepthM), theme);
      canvas.drawPath(path, graphics.fill(shade ?? own + TINT_ALPHA));
      canvas.drawPath(path, shade ? graphics.stroke(contour, 0.7) : graphics.stroke(own, 1.2));
    } else if (Number.isNaN(least)) canvas.drawPath(path, graphics.stroke(own, 1.6));
    else {
      const isShoal = least <= safetyDepthM;
      canvas.drawPath(path, graphics.stroke(isShoal ? s52Colour("DEPSC", theme) : contour, 1));
    }
    path.dispose();
  });
}

function inTile({ xy, parts }: Shape, part: number, left: number, top: number, scale: number) {
  const points: number[] = [];
  const last = 2 * parts[part] - 2;
  let [lastX, lastY] = [Infinity, Infinity];
  for (let i = 2 * parts[part - 1]; i <= last; i += 2) {
    const x = (xy[i] - left) * scale;
    const y = (xy[i + 1] - top) * scale;
    if (i < last && Math.abs(x - lastX) + Math.abs(y - lastY) < FINEST_STEP) continue;
    points.push((lastX = x), (lastY = y));
  }
  return points;
}

function addRing(points: number[], into: Commands): void {
  for (let i = 0; i < points.length; i += 2) into.push([i ? LINE : MOVE, points[i], points[i + 1]]);
  if (points.length > 0) into.push([CLOSE]);
}

function pathOf(commands: Commands, { skia }: Graphics) {
  const builder = skia.PathBuilder.Make();
  builder.setFillType(EVEN_ODD);
  for (const command of commands) {
    if (command[0] === MOVE) builder.moveTo(command[1], command[2]);
    else if (command[0] === LINE) builder.lineTo(command[1], command[2]);
    else builder.close();
  }
  const path = builder.build();
  builder.dispose();
  return path;
}
