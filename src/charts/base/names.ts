import type { SkCanvas } from "@shopify/react-native-skia";

import type { Place } from "@/charts/base/format";
import type { BasePalette } from "@/charts/base/palette";
import { chartText } from "@/map/chartText";
import { boxAround, Labels, type LabelStyle } from "@/map/labels";
import type { Scene } from "@/map/layer";

/** Names this far outside the view are placed too, so that those inside keep their sides. */
export const NAME_MARGIN_POINTS = 120;

export function isNamedAt({ firstZoom }: Place, zoom: number): boolean {
  return firstZoom <= zoom + 0.25;
}

const DOT_RADIUS = 2;
const SIDES = ["right", "left", "above", "below"] as const;

/** Draws places whose x and y are in world units, given most important first. */
export function drawNames(
  canvas: SkCanvas,
  { graphics, projection }: Scene,
  places: readonly Place[],
  palette: BasePalette,
): void {
  const labels = new Labels(canvas, graphics);
  chartText.keep(projection, "base", labels.grid);
  const { left, right } = projection.worldRect;
  const margin = NAME_MARGIN_POINTS / projection.worldPoints;
  for (const place of places) {
    if (!isNamedAt(place, projection.camera.zoom)) continue;
    for (let x = place.x + Math.ceil(left - margin - place.x); x <= right + margin; x++) {
      const at = projection.worldToScreen(x, place.y);
      if (!projection.holds(at, NAME_MARGIN_POINTS)) continue;
      const dot = boxAround(at, 2 * DOT_RADIUS);
      const style = styleOf(place, projection.camera.zoom, palette);
      if (!labels.grid.isFree(dot) || !labels.place(place.name, at, style)) continue;
      labels.grid.reserve(dot);
      canvas.drawCircle(at.x, at.y, DOT_RADIUS + 1, graphics.fill(palette.halo));
      canvas.drawCircle(at.x, at.y, DOT_RADIUS, graphics.fill(style.color));
    }
  }
}

function styleOf({ population }: Place, zoom: number, palette: BasePalette): LabelStyle {
  const common = { halo: palette.halo, sides: SIDES, gap: DOT_RADIUS + 3.5 };
  const cityPopulation = zoom < 4 ? Infinity : zoom < 7 ? 1_000_000 : 100_000;
  if (population >= cityPopulation) {
    return { ...common, size: 13, weight: "bold", color: palette.city };
  }
  return { ...common, size: zoom >= 4 && population >= 15_000 ? 12 : 11, color: palette.town };
}
