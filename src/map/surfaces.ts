// On a phone a canvas holds its surface until it is garbage collected, which counts it as 1 KB. With
// a surface for each tile, the pixels of tiles long evicted would pile up, so surfaces are reused.
import type { SkSurface } from "@shopify/react-native-skia";

import type { Graphics } from "@/map/graphics";

/** As many as there are layers painting tiles at once. */
const MOST_SPARE = 4;

const spares = new WeakMap<Graphics, SkSurface[]>();

/** A square surface, which may still show what it was last used for. */
export function takeSurface(graphics: Graphics, pixels: number): SkSurface {
  const spare = spares.get(graphics) ?? [];
  const at = spare.findIndex((surface) => surface.width() === pixels);
  const surface = at >= 0 ? spare.splice(at, 1)[0] : graphics.skia.Surface.Make(pixels, pixels);
  if (!surface) throw new Error("No memory for a chart tile");
  return surface;
}

export function returnSurface(graphics: Graphics, surface: SkSurface): void {
  const spare = spares.get(graphics) ?? [];
  spares.set(graphics, spare);
  if (spare.push(surface) > MOST_SPARE) spare.shift()?.dispose();
}
