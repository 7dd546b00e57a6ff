import { subscribe } from "valtio/vanilla";

import { bboxWidthDeg } from "@/geo/bbox";
import { worldY } from "@/geo/mercator";
import type { MapLayer } from "@/map/layer";
import { drawScreenLines } from "@/map/polyline";
import { PALETTES } from "@/ui/palettes";
import { downloadArea } from "@/weather/download/area";

export const downloadAreaLayer: MapLayer = {
  title: "Download area",
  watch: (changed) => subscribe(downloadArea, changed),
  draw(canvas, scene) {
    const { box } = downloadArea;
    if (!box) return;
    const { graphics, projection, theme } = scene;
    const halfDeg = bboxWidthDeg(box) / 2;
    const middle = projection.nearestX(box[1] + halfDeg);
    const [left, right] = [middle - halfDeg / 360, middle + halfDeg / 360];
    const [top, bottom] = [worldY(box[2]), worldY(box[0])];
    const outline = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
      [left, top],
    ].map(([x, y]) => projection.worldToScreen(x, y));
    const { accent, surface } = PALETTES[theme];
    const strokes = [graphics.stroke(surface, 5), graphics.stroke(accent, 2.5)];
    drawScreenLines(canvas, scene, [outline], ...strokes);
  },
};
