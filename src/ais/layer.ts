import { drawTargets, inView } from "@/ais/draw";
import { currentTargets, onTargets } from "@/ais/store";
import type { Target } from "@/ais/targets";
import type { GeoPoint } from "@/geo/position";
import type { Projection } from "@/map/camera";
import type { MapLayer } from "@/map/layer";

const TAP_POINTS = 22;

/** The last view drawn, if it had no target. It needs no frame until one comes into it. */
let emptyView: Projection | undefined;

export const aisLayer: MapLayer = {
  title: "AIS targets",
  watch: (changed) =>
    onTargets(() => {
      if (!emptyView || inView(currentTargets(), emptyView).length > 0) changed();
    }),
  draw(canvas, scene) {
    emptyView = drawTargets(canvas, scene, currentTargets()) ? undefined : scene.projection;
  },
};

/** The nearest target within a thumb's reach of a tap. */
export function targetAt(at: GeoPoint, projection: Projection): Target | undefined {
  const tap = projection.toScreen(at);
  let [nearest, reach]: [Target | undefined, number] = [undefined, TAP_POINTS];
  for (const { target, x, y } of inView(currentTargets(), projection)) {
    const apart = Math.hypot(x - tap.x, y - tap.y);
    if (apart < reach) [nearest, reach] = [target, apart];
  }
  return nearest;
}
