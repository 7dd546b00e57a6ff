import type { GeoPoint } from "@/geo/position";
import type { MapLayer } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import type { Isochrone, RoutingResult } from "@/routing/engine/types";
import type { ThemeName } from "@/ui/themeName";

export const ROUTING_INKS: Record<ThemeName, { isochrone: string; route: string; casing: string }> =
  {
    day: { isochrone: "#33475b70", route: "#c2187a", casing: "#ffffff" },
    dusk: { isochrone: "#aab6c470", route: "#ec6fb4", casing: "#10161d" },
    night: { isochrone: "#a03c1070", route: "#e8801a", casing: "#000000" },
  };

/** Isochrones closer than this on the screen would hide the chart, so some are left out. */
const ISOCHRONE_GAP_POINTS = 14;
const VERTEX_GAP_POINTS = 5;

export interface RoutingFeed {
  result(): RoutingResult | null;
  showsIsochrones(): boolean;
  watch?: MapLayer["watch"];
}

export function routingLayer(feed: RoutingFeed): MapLayer {
  return {
    title: "Routing",
    watch: feed.watch,
    draw(canvas, scene) {
      const result = feed.result();
      if (!result || result.points.length < 2) return;
      const { graphics, projection } = scene;
      const ink = ROUTING_INKS[scene.theme];

      const [start, end] = [result.points[0], result.points[result.points.length - 1]];
      const [from, to] = [projection.toScreen(start), projection.toScreen(end)];
      const room = Math.max(6, Math.hypot(to.x - from.x, to.y - from.y) / ISOCHRONE_GAP_POINTS);
      const every = Math.max(1, 2 ** Math.ceil(Math.log2(result.isochrones.length / room)));
      const gapDeg = (VERTEX_GAP_POINTS * 360) / projection.worldPoints;
      const fronts = result.isochrones
        .filter((_, index) => feed.showsIsochrones() && (index + 1) % every === 0)
        .flatMap((isochrone) => thinned(isochrone, gapDeg));
      drawTracks(canvas, scene, fronts, graphics.stroke(ink.isochrone, 1));

      // A route that stops short is dashed, so that it never looks like an arrival.
      const line = graphics.stroke(ink.route, 3, result.state === "done" ? undefined : [8, 6]);
      drawTracks(canvas, scene, [result.points], graphics.stroke(ink.casing, 6), line);
    },
  };
}

function thinned({ lines }: Isochrone, gapDeg: number): GeoPoint[][] {
  return lines.map((line) => {
    const kept = [{ lon: line[0], lat: line[1] }];
    for (let i = 2; i < line.length; i += 2) {
      const last = kept[kept.length - 1];
      const far = Math.abs(line[i] - last.lon) + Math.abs(line[i + 1] - last.lat) > gapDeg;
      if (far || i === line.length - 2) kept.push({ lon: line[i], lat: line[i + 1] });
    }
    return kept;
  });
}
