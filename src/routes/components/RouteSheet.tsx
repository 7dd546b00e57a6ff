import { router } from "expo-router";
import { type ComponentType, useEffect, useState } from "react";

import { bboxOfTrack } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { useMarkedPlace } from "@/map/hooks/useChartFocus";
import { showArea } from "@/map/store";
import { following, toggleFollowing } from "@/position/follow";
import { boatData } from "@/position/store";
import { attempt } from "@/routes/components/attempt";
import { MissingSheet } from "@/routes/components/MissingSheet";
import { NameField } from "@/routes/components/NameField";
import { routeSummary } from "@/routes/components/routeSummary";
import { followRoute, stopFollowing } from "@/routes/following";
import { shareGpx } from "@/routes/gpx/share";
import { useRouteFocus } from "@/routes/hooks/useRouteFocus";
import { legsOf } from "@/routes/legs";
import { trackOf } from "@/routes/onChart";
import type { Route } from "@/routes/tables";
import { discardRoute, pointsOf, renameRoute, reverseRoute } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/closeSheets";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Table } from "@/ui/Table";
import { Text } from "@/ui/Text";
import { usePages } from "@/ui/usePages";

interface Props {
  /** Offers the weather along the route. It is handed in, since routes may not import weather. */
  WeatherRow: ComponentType<{ along: readonly GeoPoint[] }>;
}

export function RouteSheet(props: Props) {
  const route = useRouteFocus(false);
  return route ? (
    <Details key={route.id} route={route} {...props} />
  ) : (
    <MissingSheet list="/routes" />
  );
}

function Details({ route, WeatherRow }: Props & { route: Route }) {
  const format = useFormat();
  const { id, name, activeLeg } = route;
  const points = pointsOf(route);
  const legs = legsOf(points);
  const { first, end, pager } = usePages(legs.length, "Legs", activeLeg ?? 0);
  const [picked, setPicked] = useState<number>();
  const chosen = picked !== undefined && picked < legs.length ? picked : undefined;
  useMarkedPlace(chosen === undefined ? null : points[chosen + 1]);
  const [opening] = useState(() => trackOf(points));
  useEffect(() => {
    if (opening.length > 0) showArea(bboxOfTrack(opening));
  }, [opening]);

  const edit = () => router.push({ pathname: "/routes/edit", params: { id } });
  const follow = () =>
    attempt(async () => {
      await followRoute(id, chosen ?? 0);
      closeSheets();
      if (boatData.fix && !following.on) toggleFollowing();
    });
  const remove = () =>
    attempt(() => {
      router.dismissTo("/routes");
      return discardRoute(id);
    });
  const footer =
    legs.length === 0 ? (
      <Button title="Add points" onPress={edit} />
    ) : activeLeg != null && (chosen ?? activeLeg) === activeLeg ? (
      <Button title="Stop following" variant="secondary" onPress={() => attempt(stopFollowing)} />
    ) : (
      <Button
        title={chosen ? `Follow from leg ${chosen + 1}` : "Follow route"}
        icon="follow"
        onPress={follow}
      />
    );
  return (
    <Sheet
      title={name}
      parent="/routes"
      action={<IconButton icon="edit" label="Edit points" tone="accent" onPress={edit} />}
      footer={footer}
    >
      <Text tone="secondary" tabular>
        {routeSummary(points, format)}
        {legs.length > 1 && ". Tap a leg to follow from it."}
      </Text>
      {pager}
      {legs.length > 0 && (
        <Table
          header={["Leg to", "True", "Distance"]}
          rows={legs
            .slice(first, end)
            .map((leg, row) => [
              `${first + row + 1}. ${points[first + row + 1].name}`,
              format.bearing(leg.bearingDeg),
              format.distance(leg.distanceM),
            ])}
          selectedRow={(chosen ?? activeLeg ?? -1) - first}
          onPressRow={(row) => setPicked(first + row)}
        />
      )}
      <Section>
        <NameField name={name} onName={(text) => renameRoute(id, text)} />
        <Row
          icon="chart"
          title="Charts for this route"
          chevron
          onPress={() =>
            router.push({ pathname: "/charts/harbours/aboard", params: { route: id } })
          }
        />
        {legs.length > 0 && <WeatherRow along={points} />}
        <Row icon="reverse" title="Reverse" onPress={() => attempt(() => reverseRoute(id))} />
        <Row
          icon="share"
          title="Export as GPX"
          onPress={() => attempt(() => shareGpx([route], []))}
        />
      </Section>
      <ConfirmButton title="Delete route" confirmTitle="Delete" onConfirm={remove} />
    </Sheet>
  );
}
