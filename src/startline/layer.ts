import { subscribe } from "valtio/vanilla";

import { isAllowed } from "@/account/gate";
import { account } from "@/account/store";
import type { MapLayer } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import { endIsOld, startLine } from "@/startline/line";
import { PALETTES } from "@/ui/palettes";

export const startLineLayer: MapLayer = {
  title: "Start line",
  watch(changed) {
    const stops = [subscribe(startLine, changed), subscribe(account, changed)];
    return () => stops.forEach((stop) => stop());
  },
  draw(canvas, scene) {
    const { pin, committeeBoat, practice } = startLine;
    if (!pin || !committeeBoat || !isAllowed("startLine")) return;
    const { accent, secondary, surface } = PALETTES[scene.theme];
    const old = [pin, committeeBoat].some((end) => endIsOld(end, Date.now()));
    const ink = scene.graphics.stroke(
      old ? secondary : accent,
      3,
      old || practice ? [8, 6] : undefined,
    );
    drawTracks(canvas, scene, [[pin, committeeBoat]], scene.graphics.stroke(surface, 6), ink);
  },
};
