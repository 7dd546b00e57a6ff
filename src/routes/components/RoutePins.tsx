import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { travel } from "@/geo/sphere";
import { Projection } from "@/map/camera";
import { MapPin } from "@/map/components/MapPin";
import { lastView, mapView } from "@/map/store";
import { attempt } from "@/routes/components/attempt";
import { useLibrary } from "@/routes/hooks/useRouteFocus";
import { legsOf } from "@/routes/legs";
import { routeFocus } from "@/routes/onChart";
import { changeWaypoint, insertPoint, pointsOf } from "@/routes/store";
import { Floating } from "@/ui/Floating";
import { Icon } from "@/ui/Icon";
import { InBatches } from "@/ui/InBatches";
import { LetterPin } from "@/ui/LetterPin";

/** Pins closer than this would cover each other, so the later ones wait for a closer zoom. */
const GAP_POINTS = 30;

export function halfway(from: GeoPoint, to: GeoPoint): GeoPoint {
  const [{ bearingDeg, distanceM }] = legsOf([from, to]);
  return travel(from, bearingDeg, distanceM / 2);
}

/** Points can be dragged only in the editor, so that a stray touch changes no route. */
export function RoutePins() {
  const { routeId, editing } = useSnapshot(routeFocus);
  return editing && routeId ? <Pins id={routeId} /> : null;
}

function Pins({ id }: { id: string }) {
  const route = useLibrary().routes.find((one) => one.id === id);
  const { size } = useSnapshot(mapView);
  const projection = new Projection(useSnapshot(lastView).camera, size);
  const points = route ? pointsOf(route) : [];
  const taken: { x: number; y: number }[] = [];
  const claim = (at: GeoPoint) => {
    const { x, y } = projection.toScreen(at);
    if (Math.max(-x, -y, x - size.width, y - size.height) > GAP_POINTS) return false;
    if (taken.some((pin) => Math.hypot(pin.x - x, pin.y - y) < GAP_POINTS)) return false;
    taken.push({ x, y });
    return true;
  };
  const pins = points.map(
    (point, index) =>
      claim(point) && (
        <MapPin
          key={`${index} ${point.id}`}
          at={point}
          label={`Point ${index + 1}`}
          onDrop={(at) => attempt(() => changeWaypoint(point.id, at))}
        >
          <LetterPin letter={String(index + 1)} />
        </MapPin>
      ),
  );
  const middles = points.slice(1).map((to, leg) => {
    const middle = halfway(points[leg], to);
    return (
      claim(middle) && (
        <MapPin
          key={`${leg} ${to.id}`}
          at={middle}
          label={`Middle of leg ${leg + 1}`}
          onDrop={(at) => attempt(() => insertPoint(id, leg + 1, at))}
        >
          <Floating>
            <Icon name="plus" size={20} tone="accent" />
          </Floating>
        </MapPin>
      )
    );
  });
  return (
    <InBatches>
      {middles}
      {pins}
    </InBatches>
  );
}
