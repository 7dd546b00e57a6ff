import type { SkCanvas } from "@shopify/react-native-skia";

import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import type { Scene } from "@/map/layer";

/** In minutes of arc. Each divides 360°, so the lines meet up across 180°. */
const STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30, 60, 120, 300, 600, 1800];
const LEAST_SPACING_POINTS = 130;

export function drawGraticule(canvas: SkCanvas, scene: Scene, color: string): void {
  const { projection, graphics } = scene;
  const least = (LEAST_SPACING_POINTS / projection.worldPoints) * 360 * 60;
  const stepDeg = (STEPS.find((step) => step >= least) ?? STEPS[STEPS.length - 1]) / 60;
  const { left, top, right, bottom } = projection.worldRect;
  const paint = graphics.stroke(color, 0.6);
  const line = (x1: number, y1: number, x2: number, y2: number) => {
    const [from, to] = [projection.worldToScreen(x1, y1), projection.worldToScreen(x2, y2)];
    canvas.drawLine(from.x, from.y, to.x, to.y, paint);
  };
  for (let n = Math.ceil(lonAtX(left) / stepDeg); n * stepDeg <= lonAtX(right); n++) {
    line(worldX(n * stepDeg), top, worldX(n * stepDeg), bottom);
  }
  for (let n = Math.ceil(latAtY(bottom) / stepDeg); n * stepDeg <= latAtY(top); n++) {
    line(left, worldY(n * stepDeg), right, worldY(n * stepDeg));
  }
}
