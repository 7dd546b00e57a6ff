import { subscribe } from "valtio/vanilla";

import { greatCircleTrack } from "@/geo/sphere";
import type { MapLayer } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import { PALETTES } from "@/ui/palettes";
import { corridorDraft, corridorEditing } from "@/weather/greatCircle/ask/draft";
import { corridorOutline, corridorProblem } from "@/weather/greatCircle/corridor";

export const corridorDraftLayer: MapLayer = {
  title: "Corridor being asked for",
  watch(changed) {
    const stops = [corridorDraft, corridorEditing].map((store) => subscribe(store, changed));
    return () => stops.forEach((stop) => stop());
  },
  draw(canvas, scene) {
    const corridor = { via: corridorDraft.via, halfWidthNm: corridorDraft.halfWidthNm ?? 0 };
    if (!corridorEditing.isOpen || corridorProblem(corridor)) return;
    const { graphics } = scene;
    const { accent, surface } = PALETTES[scene.theme];
    const ring = corridorOutline(corridor);
    const edge = [...ring, ...ring.slice(0, 1)];
    drawTracks(canvas, scene, [edge], graphics.stroke(surface, 5), graphics.stroke(accent, 2.5));
    const legs = corridor.via.slice(1).map((end, at) => greatCircleTrack(corridor.via[at], end));
    drawTracks(canvas, scene, legs, graphics.stroke(accent, 1.5, [6, 5]));
  },
};
