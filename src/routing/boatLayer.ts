import type { GeoPoint } from "@/geo/position";
import { bearingDeg, distanceM, travel } from "@/geo/sphere";
import type { MapLayer } from "@/map/layer";
import type { SailedPoint } from "@/routing/engine/types";
import { ROUTING_INKS, type RoutingFeed } from "@/routing/layer";

/** Null before the departure and after the route's end, where the boat's place is not known. */
export function boatOnRoute(
  points: readonly SailedPoint[],
  timeMs: number,
): { at: GeoPoint; courseDeg: number } | null {
  const next = points.findIndex((point, i) => i > 0 && point.timeMs >= timeMs);
  if (next < 0 || timeMs < points[0].timeMs) return null;
  const [from, to] = [points[next - 1], points[next]];
  const share = (timeMs - from.timeMs) / (to.timeMs - from.timeMs || 1);
  const trackDeg = bearingDeg(from, to);
  return {
    at: travel(from, trackDeg, share * distanceM(from, to)),
    courseDeg: from.leg?.courseDeg ?? trackDeg,
  };
}

/** A layer of its own, so that the slider does not redraw the isochrones. */
export function routingBoatLayer(feed: RoutingFeed): MapLayer {
  return {
    title: "Routing's boat",
    followsTime: true,
    watch: feed.watch,
    draw(canvas, { graphics, projection, theme, timeMs }) {
      const boat = boatOnRoute(feed.result()?.points ?? [], timeMs);
      if (!boat) return;
      const point = projection.toScreen(boat.at);
      if (!projection.holds(point, 16)) return;
      const builder = graphics.skia.PathBuilder.Make();
      builder.moveTo(0, -14).quadTo(10, -2, 5, 11).lineTo(-5, 11).quadTo(-10, -2, 0, -14).close();
      const hull = builder.detach();
      canvas.save();
      canvas.translate(point.x, point.y);
      canvas.rotate(boat.courseDeg - projection.camera.upDeg, 0, 0);
      // Hollow, so that it is never taken for the real boat.
      canvas.drawPath(hull, graphics.fill(ROUTING_INKS[theme].casing));
      canvas.drawPath(hull, graphics.stroke(ROUTING_INKS[theme].route, 2.5));
      canvas.restore();
      hull.dispose();
      builder.dispose();
    },
  };
}
