import type { SkCanvas, SkImage, SkImageFilter } from "@shopify/react-native-skia";

import type { Scene } from "@/map/layer";
import { BASE_PALETTES } from "@/charts/base/palette";
import { s52Colour } from "@/charts/s52/palette";
import type { ThemeName } from "@/ui/themeName";
import {
  channelsOf,
  type ColourScale,
  fractionOf,
  pixelTable,
  SCALE_STEPS,
} from "@/weather/layers/colourScale";
import { spread } from "@/weather/layers/spread";
import { cellPlacer, type Lattice, type ViewGrid } from "@/weather/layers/viewGrid";

// Skia's blend modes. The first two keep the chart's own lines and shades legible through the colour.
const MULTIPLY = 24;
const SCREEN = 14;
const SOURCE_IN = 5;

export interface ColourField {
  lattice: Lattice;
  /** One pixel a cell. Its owner disposes of it. */
  image: SkImage;
  theme: ThemeName;
  /** Whether it is kept off the land. */
  isOfSea: boolean;
}

/** Colours by the value or the vector's length, and runs on for `overrun` cells past the data. */
export function colourPixels(
  grid: ViewGrid,
  scale: ColourScale,
  overrun: number,
  theme: ThemeName,
): Uint8Array {
  const { first, second } = grid;
  const values = second
    ? first.map((x, i) => Math.sqrt(x * x + second[i] * second[i]))
    : first.slice();
  spread(values, grid.columns, overrun);
  const table = pixelTable(scale, theme);
  // No data is the colour that the blend leaves alone, so edges fade without a fringe.
  const pixels = new Uint32Array(values.length).fill(theme === "day" ? 0x00ffffff : 0);
  for (let i = 0; i < values.length; i++) {
    const value = values[i];
    if (value === value)
      pixels[i] = table[(fractionOf(scale, value) * (SCALE_STEPS - 1) + 0.5) | 0];
  }
  return new Uint8Array(pixels.buffer);
}

/** Close in, the shades of depth matter more than a colour that barely varies across the view. */
function strengthAt(scale: number): number {
  return scale > 300_000 ? 1 : scale > 150_000 ? 0.5 : 0.15;
}

export function drawColourField(canvas: SkCanvas, scene: Scene, field: ColourField): void {
  const { graphics, projection, theme } = scene;
  const { columns, rows, cell } = field.lattice;
  const blending = (mode: number, alpha = 1) =>
    graphics.paint(`blend ${mode} ${alpha}`, `rgba(0,0,0,${alpha})`, (made) =>
      made.setBlendMode(mode),
    );
  const overChart = blending(
    theme === "day" ? MULTIPLY : SCREEN,
    strengthAt(projection.scaleDenominator),
  );
  const saved = canvas.save();
  if (field.isOfSea) canvas.saveLayer(overChart, null, seaFilter(scene));
  const corner = cellPlacer(field.lattice, projection)({ x: -0.5, y: -0.5 });
  const cellPoints = cell * projection.worldPoints;
  const box = { x: 0, y: 0, width: columns * cellPoints, height: rows * cellPoints };
  canvas.translate(corner.x, corner.y);
  canvas.rotate(-projection.camera.upDeg, 0, 0);
  const paint = field.isOfSea ? blending(SOURCE_IN) : overChart;
  graphics.blit(canvas, field.image, { x: 0, y: 0, width: columns, height: rows }, box, paint);
  canvas.restoreToCount(saved);
}

const DEPTH_SHADES = ["DEPDW", "DEPMD", "DEPMS", "DEPVS"] as const;

const seaFilters: Partial<Record<ThemeName, SkImageFilter>> = {};

/**
 * Makes the chart beneath opaque on water and clear on land, which is warmer against its blue in
 * every theme. The colour then stops at exactly the coast that is drawn.
 */
function seaFilter({ graphics: { skia }, theme }: Scene): SkImageFilter {
  return (seaFilters[theme] ??= (() => {
    const { sea, land } = BASE_PALETTES[theme];
    // At night shoals are dark red, so there land is told by its green.
    const channel = theme === "night" ? 1 : 0;
    const warmthOf = (colour: string) =>
      (channelsOf(colour)[channel] - channelsOf(colour)[2]) / 255;
    const cool = Math.max(
      ...[sea, ...DEPTH_SHADES.map((token) => s52Colour(token, theme))].map(warmthOf),
    );
    const warm = Math.min(warmthOf(land), warmthOf(s52Colour("LANDA", theme)));
    const gain = 2 / (warm - cool);
    // Where the image does not reach, the mask keeps the colour that the blend leaves alone.
    const neutral = [0, 0, 0, 0, theme === "day" ? 1 : 0];
    const alpha = [0, 0, gain, 0, 1.7 + gain * cool];
    alpha[channel] = -gain;
    const matrix = [...neutral, ...neutral, ...neutral, ...alpha];
    return skia.ImageFilter.MakeColorFilter(skia.ColorFilter.MakeMatrix(matrix), null);
  })());
}
