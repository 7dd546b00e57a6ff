import type { SkCanvas } from "@shopify/react-native-skia";

import type { Target } from "@/ais/targets";
import { flagOf, isUrgent, titleOf } from "@/ais/words";
import { travel } from "@/geo/sphere";
import type { Projection } from "@/map/camera";
import { boxAround, Labels } from "@/map/labels";
import type { Scene } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import { SpriteSheet } from "@/map/sprites";
import { PALETTES } from "@/ui/palettes";
import { METRES_PER_NM } from "@/units/measures";

const SPRITE_POINTS = 40;
const VECTOR_HOURS = 0.1;
/** Only the first targets in view, which are the urgent and the near, get a name and a vector. */
const MOST_DETAILED = 60;
const DETAIL_FROM_ZOOM = 10;
/** Past this many in view, symbols would bury the chart, so the farther targets are specks. */
const MOST_SYMBOLS = 250;
/** On a smaller scale even those pile up, so a crowd has symbols only for the urgent. */
const CROWD_SYMBOLS_FROM_ZOOM = 12;
const SPECK_POINTS = 4;
/** Skia's `PointMode.Points`. */
const SEPARATE_POINTS = 0;

const ARROW = "M0 -12L7 9L0 5L-7 9Z";
const DOT = "M-6 0A6 6 0 1 0 6 0A6 6 0 1 0 -6 0Z";
const DIAMOND = "M0 -8L8 0L0 8L-8 0Z";
const CROSSED_RING = "M-14 0A14 14 0 1 0 14 0A14 14 0 1 0 -14 0ZM-10 -10L10 10M10 -10L-10 10";
const SHAPES = [ARROW, DOT, DIAMOND, CROSSED_RING];

/** Each shape twice: plain, then urgent. */
const sprites = new SpriteSheet(SHAPES.length * 2, SPRITE_POINTS, (canvas, sprite, scene) => {
  const { graphics } = scene;
  const colors = PALETTES[scene.theme];
  const [shape, urgent] = [SHAPES[sprite >> 1], sprite % 2 === 1];
  const path = graphics.skia.Path.MakeFromSVGString(shape);
  if (!path) return;
  const isBeacon = shape === CROSSED_RING;
  const ink = urgent ? colors.danger : isBeacon ? colors.secondary : colors.success;
  // Size and fill set an urgent target apart too, since the night palette is all red.
  if (urgent !== isBeacon) canvas.scale(urgent ? 1.3 : 0.7, urgent ? 1.3 : 0.7);
  canvas.drawPath(path, graphics.stroke(colors.floating, isBeacon ? 7 : 4));
  canvas.drawPath(path, graphics.fill(urgent && !isBeacon ? ink : colors.floating));
  canvas.drawPath(path, graphics.stroke(ink, isBeacon ? 3.5 : 1.8));
  path.dispose();
});

const pointingOf = ({ headingDeg, cogDeg, sogKn }: Target) =>
  headingDeg ?? (sogKn ? cogDeg : null) ?? null;

function shapeOf(target: Target): string {
  if (target.beacon) return CROSSED_RING;
  if (target.kind !== "vessel") return DIAMOND;
  return pointingOf(target) === null ? DOT : ARROW;
}

export function inView(targets: readonly Target[], projection: Projection) {
  const shown = [];
  for (const target of targets) {
    const point = target.at && projection.toScreen(target.at);
    if (point && projection.holds(point, SPRITE_POINTS)) {
      shown.push({ target, x: point.x, y: point.y });
    }
  }
  return shown;
}

function drawVectors(canvas: SkCanvas, scene: Scene, targets: Target[], ink: string): void {
  const tracks = targets.flatMap(({ at, sogKn, cogDeg }) =>
    at && sogKn && typeof cogDeg === "number"
      ? [[at, travel(at, cogDeg, sogKn * METRES_PER_NM * VECTOR_HOURS)]]
      : [],
  );
  drawTracks(canvas, scene, tracks, scene.graphics.stroke(ink, 1.5));
}

/** Gives whether any is in view. */
export function drawTargets(canvas: SkCanvas, scene: Scene, targets: readonly Target[]): boolean {
  const { camera } = scene.projection;
  const colors = PALETTES[scene.theme];
  const shown = inView(targets, scene.projection);
  if (shown.length === 0) return false;
  const isHeap = shown.length > MOST_SYMBOLS && camera.zoom < CROWD_SYMBOLS_FROM_ZOOM;
  const urgent = shown.filter(({ target }) => isUrgent(target)).length;
  const specks = shown.splice(Math.max(urgent, isHeap ? 0 : MOST_SYMBOLS));
  if (specks.length > 0) {
    canvas.drawPoints(SEPARATE_POINTS, specks, scene.graphics.stroke(colors.success, SPECK_POINTS));
  }
  const detailed = shown
    .slice(0, MOST_DETAILED)
    .filter(({ target }) => camera.zoom >= DETAIL_FROM_ZOOM || isUrgent(target));
  const moving = detailed.map(({ target }) => target);
  drawVectors(
    canvas,
    scene,
    moving.filter((target) => !isUrgent(target)),
    colors.success,
  );
  drawVectors(canvas, scene, moving.filter(isUrgent), colors.danger);

  const marks = shown.map(({ target, x, y }) => {
    const shape = shapeOf(target);
    const turnDeg = shape === ARROW ? (pointingOf(target) ?? 0) - camera.upDeg : 0;
    return { sprite: SHAPES.indexOf(shape) * 2 + Number(isUrgent(target)), x, y, turnDeg };
  });
  // The most urgent is drawn last, on top.
  sprites.draw(canvas, scene, marks.reverse());

  const labels = new Labels(canvas, scene.graphics);
  for (const point of detailed) labels.grid.reserve(boxAround(point, 16));
  for (const { target, x, y } of detailed) {
    const text = target.beacon ? flagOf(target) : isUrgent(target) ? titleOf(target) : target.name;
    if (!text) continue;
    const color = isUrgent(target) ? colors.danger : colors.text;
    labels.place(
      text,
      { x, y },
      { size: 11, color, halo: colors.floating, sides: ["right", "left"], gap: 19 },
    );
  }
  return true;
}
