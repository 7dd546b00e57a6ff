import { router } from "expo-router";

import type { GeoPoint } from "@/geo/position";
import { attempt } from "@/routes/components/attempt";
import { waypointLink } from "@/routes/components/links";
import { routeDisplay } from "@/routes/onChart";
import { addWaypoint } from "@/routes/store";
import { Row } from "@/ui/Row";

/** Adds a waypoint where it can be seen, and opens it in place of this sheet. */
export function addAndOpen(at: GeoPoint, name?: string): Promise<void> {
  return attempt(async () => {
    const { id } = await addWaypoint(at, name);
    routeDisplay.waypoints = true;
    router.replace(waypointLink(id));
  });
}

export function WaypointAction({ at }: { at: GeoPoint }) {
  return <Row icon="pin" title="Add waypoint" onPress={() => addAndOpen(at)} />;
}
