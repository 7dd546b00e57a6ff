import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import type { Scene } from "@/map/layer";
import { type ColourScale, pixelTable, SCALE_STEPS } from "@/weather/layers/colourScale";
import { copyShift, type Lattice, type ViewGrid } from "@/weather/layers/viewGrid";

// Skia's blend modes. Both keep the chart's own lines and shades legible through the colour.
const MULTIPLY = 24;
const SCREEN = 14;

/** One pixel a cell, coloured by the value or by the vector's length. The caller disposes of it. */
export function colourImage(grid: ViewGrid, scale: ColourScale, scene: Scene): SkImage {
  const { first, second } = grid;
  const table = pixelTable(scale, scene.theme);
  const perUnit = (SCALE_STEPS - 1) / (scale.max - scale.min);
  // No data is the colour that the blend leaves alone, so edges fade without a fringe.
  const pixels = new Uint32Array(first.length).fill(scene.theme === "day" ? 0x00ffffff : 0);
  for (let i = 0; i < first.length; i++) {
    let value = first[i];
    if (value !== value) continue;
    if (second) value = Math.sqrt(value * value + second[i] * second[i]);
    const step = ((value - scale.min) * perUnit + 0.5) | 0;
    pixels[i] = table[step < 0 ? 0 : step < SCALE_STEPS ? step : SCALE_STEPS - 1];
  }
  return scene.graphics.imageOf(new Uint8Array(pixels.buffer), grid.columns, grid.rows);
}

export function drawColourImage(
  canvas: SkCanvas,
  { graphics, projection, theme }: Scene,
  lattice: Lattice,
  image: SkImage,
): void {
  const { columns, rows } = lattice;
  const blend = theme === "day" ? MULTIPLY : SCREEN;
  const paint = graphics.paint(`blend ${blend}`, "#000", (made) => made.setBlendMode(blend));
  const corner = projection.worldToScreen(
    lattice.left + copyShift(lattice, projection),
    lattice.top,
  );
  const cellPoints = lattice.cell * projection.worldPoints;
  canvas.save();
  canvas.translate(corner.x, corner.y);
  canvas.rotate(-projection.camera.upDeg, 0, 0);
  graphics.blit(
    canvas,
    image,
    { x: 0, y: 0, width: columns, height: rows },
    { x: 0, y: 0, width: columns * cellPoints, height: rows * cellPoints },
    paint,
  );
  canvas.restore();
}
