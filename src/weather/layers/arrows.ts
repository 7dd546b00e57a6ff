import type { SkCanvas } from "@shopify/react-native-skia";

import { directionOf } from "@/geo/position";
import type { Scene } from "@/map/layer";
import { type SpriteMark, SpriteSheet } from "@/map/sprites";
import { INK } from "@/weather/layers/ink";
import { cellsInView, type ViewGrid } from "@/weather/layers/viewGrid";

/** A current's arrow grows at each of these speeds. Below the first it is a dot. */
const CURRENT_STEPS_KN = [0.05, 0.25, 0.5, 1, 1.5, 2, 3, 4];
const WAVE_SPRITE = CURRENT_STEPS_KN.length + 1;

export const arrowSprites = new SpriteSheet(WAVE_SPRITE + 1, 36, paintArrow);

/** Arrows point where the water or the waves go. */
export function arrowMarks(
  grid: ViewGrid,
  { projection }: Pick<Scene, "projection">,
  isCurrent: boolean,
): SpriteMark[] {
  return cellsInView(grid, projection).map(({ x, y, east, north }) => {
    const knots = Math.hypot(east, north);
    const sprite = isCurrent
      ? CURRENT_STEPS_KN.filter((step) => knots >= step).length
      : WAVE_SPRITE;
    return { x, y, sprite, turnDeg: directionOf(east, north) - projection.camera.upDeg };
  });
}

/** Pointing north. A current has a solid head, and waves have two crests. */
function paintArrow(canvas: SkCanvas, sprite: number, { graphics, theme }: Scene): void {
  const { skia } = graphics;
  const ink = INK[theme].arrow;
  if (sprite === 0) return canvas.drawCircle(0, 0, 1.25, graphics.fill(ink));
  if (sprite === WAVE_SPRITE) {
    const pen = graphics.stroke(ink, 1.5);
    canvas.drawLine(0, -9, 0, 9, pen);
    for (const y of [-9, -4]) for (const x of [-4.5, 4.5]) canvas.drawLine(0, y, x, y + 4.5, pen);
    return;
  }
  const half = 3.5 + 1.5 * sprite;
  const barb = 2.2 + 0.4 * sprite;
  const neck = 1.9 * barb - half;
  canvas.drawLine(0, neck, 0, half, graphics.stroke(ink, 0.9 + 0.25 * sprite));
  const corners = [skia.Point(0, -half), skia.Point(barb, neck), skia.Point(-barb, neck)];
  const head = skia.Path.Polygon(corners, true);
  canvas.drawPath(head, graphics.fill(ink));
  head.dispose();
}
