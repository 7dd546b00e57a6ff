import type { SkCanvas } from "@shopify/react-native-skia";

import type { Patch } from "@/charts/quilt/coverage";
import type { Graphics } from "@/map/graphics";
import { EVEN_ODD, INTERSECT } from "@/map/skiaEnums";

/** The edge is not smoothed, so each pixel belongs to one of two neighbours and no seam shows. */
export function clipToPatch(canvas: SkCanvas, { skia }: Graphics, patch: Patch): void {
  if (patch.fillsTile) return;
  const builder = skia.PathBuilder.Make();
  builder.setFillType(EVEN_ODD);
  for (const ring of patch.rings) {
    builder.moveTo(ring[0], ring[1]);
    for (let i = 2; i < ring.length; i += 2) builder.lineTo(ring[i], ring[i + 1]);
    builder.close();
  }
  const path = builder.build();
  canvas.clipPath(path, INTERSECT, false);
  path.dispose();
  builder.dispose();
}
