import { subscribe } from "valtio/vanilla";

import { ruler } from "@/charts/ruler/store";
import { greatCircleTrack } from "@/geo/sphere";
import type { MapLayer } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import { boatData, onFix, onSimulated } from "@/position/store";
import { PALETTES } from "@/ui/palettes";

export const rulerLayer: MapLayer = {
  title: "Ruler",
  watch(changed) {
    const stops = [
      subscribe(ruler, changed),
      onFix(() => ruler.ends?.from === "boat" && changed()),
      onSimulated(changed),
    ];
    return () => stops.forEach((stop) => stop());
  },
  draw(canvas, scene) {
    const { ends } = ruler;
    const from = ends?.from === "boat" ? boatData.lastFix : ends?.from;
    if (!ends || !from) return;
    const { accent, surface } = PALETTES[scene.theme];
    const strokes = [scene.graphics.stroke(surface, 5), scene.graphics.stroke(accent, 2.5, [9, 6])];
    drawTracks(canvas, scene, [greatCircleTrack(from, ends.to)], ...strokes);
  },
};
