import { router } from "expo-router";

import type { GeoPoint } from "@/geo/position";
import { useChartTaps } from "@/map/hooks/useChartFocus";
import { currentProjection } from "@/map/store";
import { attempt } from "@/routes/components/attempt";
import { routeLink } from "@/routes/components/links";
import { halfway } from "@/routes/components/RoutePins";
import { routeSummary } from "@/routes/components/routeSummary";
import { useLibrary, useRouteFocus } from "@/routes/hooks/useRouteFocus";
import { routeLibrary } from "@/routes/library";
import { routeFocus, waypointNear } from "@/routes/onChart";
import { createRoute, insertPoint, pointsOf, removePoint } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { usePages } from "@/ui/usePages";

/** A route is made at its first point, so that a change of mind leaves no empty one behind. */
async function append(at: GeoPoint): Promise<void> {
  const waypoint = waypointNear(at, currentProjection());
  const route = routeLibrary.routes.find(({ id }) => id === routeFocus.routeId);
  if (!route) {
    const { id } = await createRoute("", [waypoint ?? at]);
    if (!routeFocus.editing) return;
    routeFocus.routeId = id;
    router.setParams({ id });
  } else if (!waypoint || waypoint.id !== route.waypointIds.at(-1)) {
    await insertPoint(route.id, route.waypointIds.length, waypoint ?? at);
  }
}

let lastTap = Promise.resolve();

/** Each tap waits for the one before to be saved, so that quick taps keep their order. */
function takeTap(at: GeoPoint): void {
  lastTap = lastTap.then(() => attempt(() => append(at)));
}

export function RouteEditSheet() {
  const format = useFormat();
  const route = useRouteFocus(true);
  const { routes } = useLibrary();
  const { first, end, pager } = usePages(route?.waypointIds.length ?? 0, "Points");
  useChartTaps(takeTap);
  if (!route) {
    return (
      <Sheet title="New route" parent="/routes" detent="small">
        <EmptyState title="Tap the chart where it starts" message="Or tap one of your waypoints." />
      </Sheet>
    );
  }

  const points = pointsOf(route);
  const sharing = (id: string) =>
    routes.filter((other) => other.id !== route.id && other.waypointIds.includes(id));
  const done = <Button title="Done" onPress={() => router.dismissTo(routeLink(route.id))} />;
  return (
    <Sheet title={route.name} parent="/routes" detent="small" action={done}>
      <Text variant="caption" tone="secondary" tabular>
        {routeSummary(points, format)}. Tap the chart to add a point. Drag a point to move it, or a
        + to insert one.
      </Text>
      {pager}
      <Section>
        {points.slice(first, end).map((point, row) => {
          const index = first + row;
          const others = sharing(point.id).map(({ name }) => name);
          const insert = () => insertPoint(route.id, index + 1, halfway(point, points[index + 1]));
          return (
            <Row
              key={`${index} ${point.id}`}
              title={`${index + 1}. ${point.name}`}
              subtitle={others.length > 0 ? `Also in ${others.join(", ")}` : format.position(point)}
            >
              {index < points.length - 1 && (
                <IconButton
                  icon="add"
                  label={`Insert after point ${index + 1}`}
                  onPress={() => attempt(insert)}
                />
              )}
              <IconButton
                icon="delete"
                label={`Remove point ${index + 1}`}
                onPress={() => attempt(() => removePoint(route.id, index))}
              />
            </Row>
          );
        })}
      </Section>
    </Sheet>
  );
}
