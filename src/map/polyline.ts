import type { SkCanvas, SkPaint, SkPathBuilder } from "@shopify/react-native-skia";

import { worldX, worldY } from "@/geo/mercator";
import type { GeoPoint } from "@/geo/position";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Scene } from "@/map/layer";

/** Lines are cut this far outside the view, before Skia's 32-bit floats and dashes see them. */
const CLIP_MARGIN = 16;

/** Screen points of a track. Each leg takes the short way round, so 180° makes no jump. */
export function trackOnScreen(projection: Projection, track: readonly GeoPoint[]): ScreenPoint[] {
  let x = projection.camera.x;
  const xs = track.map(({ lon }) => (x = worldX(lon) - Math.round(worldX(lon) - x)));
  const middle = (xs[0] + xs[xs.length >> 1] + xs[xs.length - 1]) / 3;
  const copy = Math.round(middle - projection.camera.x);
  return track.map(({ lat }, i) => projection.worldToScreen(xs[i] - copy, worldY(lat)));
}

/** Strokes tracks as one path, with each paint in turn: a casing first, then the line. */
export function drawTracks(
  canvas: SkCanvas,
  scene: Scene,
  tracks: readonly (readonly GeoPoint[])[],
  ...paints: SkPaint[]
): void {
  const lines = tracks.map((track) => trackOnScreen(scene.projection, track));
  drawScreenLines(canvas, scene, lines, ...paints);
}

export function drawScreenLines(
  canvas: SkCanvas,
  { graphics, projection }: Scene,
  lines: readonly (readonly ScreenPoint[])[],
  ...paints: SkPaint[]
): void {
  const builder = graphics.skia.PathBuilder.Make();
  for (const line of lines) addClipped(builder, projection, line);
  const path = builder.detach();
  for (const paint of paints) canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

function addClipped(path: SkPathBuilder, { size }: Projection, line: readonly ScreenPoint[]): void {
  let penDown = false;
  for (let i = 1; i < line.length; i++) {
    const { x, y } = line[i - 1];
    const [dx, dy] = [line[i].x - x, line[i].y - y];
    const [enterX, leaveX] = stretchInside(x, dx, size.width);
    const [enterY, leaveY] = stretchInside(y, dy, size.height);
    const enter = Math.max(0, enterX, enterY);
    const leave = Math.min(1, leaveX, leaveY);
    if (enter <= leave) {
      if (!penDown) path.moveTo(x + enter * dx, y + enter * dy);
      path.lineTo(x + leave * dx, y + leave * dy);
    }
    penDown = enter <= leave && leave === 1;
  }
}

/** The fractions of a step between which one coordinate is in view. */
function stretchInside(start: number, step: number, extent: number): [number, number] {
  const [low, high] = [-CLIP_MARGIN - start, extent + CLIP_MARGIN - start];
  if (step === 0) return low <= 0 && high >= 0 ? [0, 1] : [1, 0];
  return step > 0 ? [low / step, high / step] : [high / step, low / step];
}
