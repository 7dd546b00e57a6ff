import type { SkCanvas } from "@shopify/react-native-skia";

import { directionOf } from "@/geo/position";
import type { Scene } from "@/map/layer";
import { type SpriteMark, SpriteSheet } from "@/map/sprites";
import { INK } from "@/weather/layers/ink";
import { cellsInView, type ViewGrid } from "@/weather/layers/viewGrid";

/** Barbs step by 5 knots, from calm to 155. */
const CLASSES = 32;
const SHAFT = 26;
const FEATHER = 9;
const FEATHER_GAP = 3.6;

/** Feathers lie on the side of low pressure, which changes at the equator. */
export const barbSprites = new SpriteSheet(2 * CLASSES, 38, (canvas, sprite, scene) => {
  if (sprite >= CLASSES) canvas.scale(-1, 1);
  paintBarb(canvas, scene, (sprite % CLASSES) * 5);
});

/** The barbs of a wind grid as sprites in screen space. */
export function barbMarks(grid: ViewGrid, { projection }: Pick<Scene, "projection">): SpriteMark[] {
  return cellsInView(grid, projection).map(({ x, y, east, north, isSouth }) => {
    const strength = Math.min(CLASSES - 1, Math.round(Math.hypot(east, north) / 5));
    const turnDeg = directionOf(-east, -north) - projection.camera.upDeg;
    return { x, y, turnDeg, sprite: isSouth ? strength + CLASSES : strength };
  });
}

/** A north wind's barb, centred on its shaft. */
function paintBarb(canvas: SkCanvas, { graphics, theme }: Scene, knots: number): void {
  const pen = graphics.stroke(INK[theme].barb, 1.25);
  if (knots === 0) return canvas.drawCircle(0, 0, 3, pen);
  let y = -SHAFT / 2;
  canvas.drawLine(0, y, 0, SHAFT / 2, pen);
  canvas.drawCircle(0, SHAFT / 2, 1.5, graphics.fill(INK[theme].barb));
  for (let left = knots; left > 0;) {
    if (left >= 50) {
      const corners = [graphics.skia.Point(0, y), graphics.skia.Point(FEATHER, y)];
      const pennant = graphics.skia.Path.Polygon([...corners, graphics.skia.Point(0, y + 5)], true);
      canvas.drawPath(pennant, graphics.fill(INK[theme].barb));
      pennant.dispose();
      y += left >= 100 ? 5 : 7.5;
      left -= 50;
    } else {
      // A lone half feather stands in from the tip, so that it is not read as a whole one.
      if (knots === 5) y += FEATHER_GAP;
      const length = left >= 10 ? FEATHER : FEATHER / 2;
      canvas.drawLine(0, y, length, y - length * 0.4, pen);
      y += FEATHER_GAP;
      left -= 10;
    }
  }
}
