import type { SkPicture } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { PixelRatio } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { subscribe } from "valtio/vanilla";

import { type Camera, Projection, type Size } from "@/map/camera";
import { Compositor } from "@/map/compositor";
import type { Graphics } from "@/map/graphics";
import { OVERSCAN_POINTS } from "@/map/hooks/useLiveCamera";
import type { MapLayer } from "@/map/layer";
import { lastView, mapActivity, mapView } from "@/map/store";
import { chartTime } from "@/map/time";
import { appearance } from "@/ui/theme";

/** The UI thread may still be drawing a picture for a moment after it has been replaced. */
const PICTURE_GRACE_MS = 500;

export interface ShownFrame {
  picture: SkPicture;
  camera: Camera;
}

/** Draws the layers whenever the view, the time, the theme or their content changes. */
export function useFrames(
  graphics: Graphics,
  layers: readonly MapLayer[],
  size: Size,
): SharedValue<ShownFrame | null> {
  const shown = useSharedValue<ShownFrame | null>(null);

  useEffect(() => {
    let onScreen: SkPicture | undefined;
    const compositor: Compositor = new Compositor(layers, {
      nextFrame(then) {
        mapActivity.drawing = true;
        requestAnimationFrame(then);
      },
      present({ picture, projection }) {
        shown.set({ picture, camera: { ...projection.camera } });
        mapActivity.drawing = !compositor.settled;
        const replaced = onScreen;
        onScreen = picture;
        setTimeout(() => replaced?.dispose(), PICTURE_GRACE_MS);
      },
      report({ title }, failure) {
        if (failure === null) delete mapView.failures[title];
        else mapView.failures[title] = failure;
      },
    });

    const drawnSize = {
      width: size.width + 2 * OVERSCAN_POINTS,
      height: size.height + 2 * OVERSCAN_POINTS,
    };
    let projection: Projection | undefined;
    const show = () => {
      const camera = { ...lastView.camera };
      if (!projection || !isSameView(projection.camera, camera)) {
        projection = new Projection(camera, drawnSize);
      }
      const [pixelRatio, theme, timeMs] = [PixelRatio.get(), appearance.name, chartTime.timeMs];
      compositor.show({ graphics, projection, pixelRatio, theme, timeMs });
    };
    show();
    const stops = [lastView, chartTime, appearance].map((state) => subscribe(state, show));
    return () => {
      stops.forEach((stop) => stop());
      compositor.close();
    };
  }, [graphics, layers, shown, size]);

  return shown;
}

function isSameView(a: Camera, b: Camera): boolean {
  return a.x === b.x && a.y === b.y && a.zoom === b.zoom && a.upDeg === b.upDeg;
}
