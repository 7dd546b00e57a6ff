import type { SkImage } from "@shopify/react-native-skia";

import { type Job, stage } from "@/jobs/job";
import type { MapLayer, Preparation, Scene } from "@/map/layer";

const UNWATCHED: Preparation = { show() {}, superseded: false };

/** Prepares the layers in full and draws them, bottom first. The caller disposes of the image. */
export function* snapshot(layers: readonly MapLayer[], scene: Scene): Job<SkImage> {
  const { graphics, projection, pixelRatio } = scene;
  const width = Math.round(projection.size.width * pixelRatio);
  const height = Math.round(projection.size.height * pixelRatio);
  const surface = graphics.skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No memory for a ${width} by ${height} picture`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(graphics.skia.Color("transparent"));
    canvas.scale(pixelRatio, pixelRatio);
    // Each layer is drawn before the next is prepared, which could evict its tiles.
    for (const [index, layer] of layers.entries()) {
      const preparing = layer.prepare?.(scene, UNWATCHED);
      if (preparing) yield* stage(index / layers.length, (index + 1) / layers.length, preparing);
      const saved = canvas.save();
      layer.draw(canvas, scene);
      canvas.restoreToCount(saved);
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
