import { subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import { anchorWatch } from "@/anchor/store";
import { swingChanges, swingTrack } from "@/anchor/swing";
import { travel } from "@/geo/sphere";
import type { MapLayer } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import { PALETTES } from "@/ui/palettes";

const CIRCLE_STEPS = 90;

export const anchorLayer: MapLayer = {
  title: "Anchor watch",
  watch(changed) {
    const stops = [
      subscribe(swingChanges, changed),
      ...(["anchor", "radiusM", "state"] as const).map((field) =>
        subscribeKey(anchorWatch, field, changed),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  },
  draw(canvas, scene) {
    const { anchor, radiusM, state } = anchorWatch;
    if (!anchor) return;
    const { graphics, projection } = scene;
    const colors = PALETTES[scene.theme];
    const ink = { off: colors.secondary, armed: colors.accent, alarming: colors.danger }[state];
    const rim = Array.from({ length: CIRCLE_STEPS + 1 }, (_, i) =>
      travel(anchor, (360 * i) / CIRCLE_STEPS, radiusM),
    );
    const [centre, north] = [projection.toScreen(anchor), projection.toScreen(rim[0])];
    const radius = Math.hypot(north.x - centre.x, north.y - centre.y);
    canvas.drawCircle(centre.x, centre.y, radius, graphics.fill(`${ink}1c`));

    const track = swingTrack();
    if (state !== "off" && track.length > 1) {
      drawTracks(canvas, scene, [track], graphics.stroke(`${colors.warning}c0`, 1.5));
    }
    // Dashed until armed, so that a circle never promises a watch that is not kept.
    drawTracks(
      canvas,
      scene,
      [rim],
      graphics.stroke(ink, 2.5, state === "off" ? [7, 6] : undefined),
    );
  },
};
