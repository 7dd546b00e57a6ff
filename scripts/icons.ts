// Draws the app's icons, a deck fairlead with a line through it: npx tsx scripts/icons.ts
import { writeFileSync } from "node:fs";
import path from "node:path";

import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import { nodeGraphics } from "@/map/nodeGraphics";
import type { Graphics } from "@/map/graphics";

const [GROUND, STEEL, ROPE, LAY] = ["#0b2a45", "#f2f6f8", "#ffb02e", "#c9760a"];
const [INTERSECT, DIFFERENCE] = [1, 0];

// On a square of 100, with the eye at 50, 47.
const BODY =
  "M17 78 a3.5 3.5 0 0 1 0 -7 C25 71 24 60 24 47 a26 26 0 0 1 52 0 C76 60 75 71 83 71 a3.5 3.5 0 0 1 0 7 Z";
const EYE = "M35 47 a15 15 0 0 1 30 0 a15 15 0 0 1 -30 0 Z";
const LINE = "M-45 72 C0 66 28 58 50 47 S95 18 145 -22";

function drawMark(canvas: SkCanvas, graphics: Graphics): void {
  const shape = (svg: string) => graphics.skia.Path.MakeFromSVGString(svg) as SkPath;
  const drawBody = () => {
    canvas.save();
    canvas.clipPath(shape(EYE), DIFFERENCE, true);
    canvas.drawPath(shape(BODY), graphics.stroke(GROUND, 3.5));
    canvas.drawPath(shape(BODY), graphics.fill(STEEL));
    canvas.restore();
  };
  drawBody();
  canvas.drawPath(shape(LINE), graphics.stroke(GROUND, 13.5));
  canvas.drawPath(shape(LINE), graphics.stroke(ROPE, 10));
  const line = graphics.skia.ContourMeasureIter(shape(LINE), false, 10).next();
  for (let along = 0; line && along < line.length(); along += 6) {
    const [at, ahead] = line.getPosTan(along);
    const [dx, dy] = [ahead.x * 2.6 + ahead.y * 4.2, ahead.y * 2.6 - ahead.x * 4.2];
    canvas.drawLine(at.x - dx, at.y - dy, at.x + dx, at.y + dy, graphics.stroke(LAY, 1.2));
  }
  // The line passes in front of the left cheek and behind the right one.
  canvas.clipRect({ x: 56, y: 0, width: 44, height: 62 }, INTERSECT, false);
  drawBody();
}

async function main(): Promise<void> {
  const graphics = await nodeGraphics();
  const write = (name: string, pixels: number, markScale: number, ground?: "square" | "round") => {
    const image = graphics.rasterise(pixels, pixels, (canvas) => {
      canvas.clear(graphics.skia.Color("transparent"));
      canvas.scale(pixels / 100, pixels / 100);
      const rect = { x: 0, y: 0, width: 100, height: 100 };
      if (ground === "round") canvas.clipRRect({ rect, rx: 22, ry: 22 }, INTERSECT, true);
      if (ground) canvas.drawPaint(graphics.fill(GROUND));
      canvas.translate(50 - 50 * markScale, 50 - 50 * markScale);
      canvas.scale(markScale, markScale);
      drawMark(canvas, graphics);
    });
    writeFileSync(path.join(__dirname, "../assets", name), image.encodeToBytes());
  };
  write("icon.png", 1024, 1, "square");
  // Android shows only the middle two thirds, in a shape of the launcher's choosing.
  write("adaptive-icon.png", 1024, 0.62);
  write("favicon.png", 96, 1.15, "round");
}

void main();
