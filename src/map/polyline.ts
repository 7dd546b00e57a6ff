import type { SkCanvas, SkPaint, SkPathBuilder } from "@shopify/react-native-skia";

import { worldX, worldY } from "@/geo/mercator";
import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { ARC_STEPS, greatCircleTrack } from "@/geo/sphere";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Scene } from "@/map/layer";

/** Lines are cut this far outside the view, before Skia's 32-bit floats and dashes see them. */
const CLIP_MARGIN = 16;
/** A piece that bows by less than this is drawn straight. */
const BOW_POINTS = 0.25;

/** Screen points of a track. Each leg takes the short way round, so 180° makes no jump. */
export function trackOnScreen(projection: Projection, track: readonly GeoPoint[]): ScreenPoint[] {
  let x = projection.camera.x;
  const xs = track.map(({ lon }) => (x = worldX(lon) - Math.round(worldX(lon) - x)));
  const middle = (xs[0] + xs[xs.length >> 1] + xs[xs.length - 1]) / 3;
  const copy = Math.round(middle - projection.camera.x);
  return track.map(({ lat }, i) => projection.worldToScreen(xs[i] - copy, worldY(lat)));
}

/** The legs as great circles, each in only as many pieces as this view can tell from a curve. */
export function arcsOnScreen(projection: Projection, points: readonly GeoPoint[]): ScreenPoint[] {
  const { width, height } = projection.size;
  const ends = trackOnScreen(projection, points);
  const line = ends.slice(0, 1);
  for (let i = 1; i < ends.length; i++) {
    const [from, to] = [ends[i - 1], ends[i]];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    // On Mercator's chart a great circle turns by no more than it changes longitude.
    const bow = (length * Math.abs(wrap180(points[i].lon - points[i - 1].lon)) * RADIANS) / 2;
    const middle = { x: (from.x + to.x - width) / 2, y: (from.y + to.y - height) / 2 };
    const isNear = Math.hypot(middle.x, middle.y) < length + bow + width + height;
    const steps = isNear ? Math.min(ARC_STEPS, Math.ceil(Math.sqrt(bow / BOW_POINTS))) : 1;
    if (steps > 1) {
      const [start, ...arc] = trackOnScreen(
        projection,
        greatCircleTrack(points[i - 1], points[i], steps),
      );
      // By itself, the leg may fall on another copy of the world.
      for (const { x, y } of arc.slice(0, -1))
        line.push({ x: x + from.x - start.x, y: y + from.y - start.y });
    }
    line.push(to);
  }
  return line;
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
