import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";

import { FeatureRow } from "@/account/components/FeatureRow";
import { useMarkedPlace } from "@/map/hooks/useChartFocus";
import { attempt } from "@/routes/components/attempt";
import { routeLink } from "@/routes/components/links";
import { MissingSheet } from "@/routes/components/MissingSheet";
import { NameField } from "@/routes/components/NameField";
import { useFromBoat } from "@/routes/hooks/useFromBoat";
import { useLibrary, useWaypoint } from "@/routes/hooks/useRouteFocus";
import { changeWaypoint, deleteWaypoint } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Stat } from "@/ui/Stat";

export function WaypointSheet() {
  const format = useFormat();
  const fromBoat = useFromBoat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { waypoints, routes } = useLibrary();
  const waypoint = useWaypoint(id);
  useMarkedPlace(waypoint ?? null);
  if (!waypoint) return <MissingSheet list="/waypoints" />;

  const { known, bearing, distance } = fromBoat(waypoint);
  const using = routes.filter(({ waypointIds }) => waypointIds.includes(id));
  const isListed = waypoints.includes(waypoint);
  const note = isListed
    ? "Routes move with this waypoint. If you delete it, they keep a point here."
    : "To remove this point, edit its route.";
  const remove = () =>
    attempt(() => {
      router.dismissTo("/waypoints");
      return deleteWaypoint(id);
    });
  return (
    <Sheet title={waypoint.name} parent="/waypoints">
      <Section padded>
        <View style={styles.figures}>
          <Stat label="True bearing" value={bearing} style={styles.figure} />
          <Stat
            label={known ? "From the boat" : "No position"}
            value={distance}
            style={styles.figure}
          />
        </View>
      </Section>
      <Section>
        <NameField key={id} name={waypoint.name} onName={(name) => changeWaypoint(id, { name })} />
        <Row
          title="Move"
          subtitle={format.position(waypoint)}
          chevron
          onPress={() => router.push({ pathname: "/waypoints/place", params: { id } })}
        />
      </Section>
      {using.length > 0 && (
        <Section title="Used in" footer={note}>
          {using.map((route) => (
            <FeatureRow
              key={route.id}
              feature="routes"
              icon="route"
              title={route.name}
              chevron
              onPress={() => router.push(routeLink(route.id))}
            />
          ))}
        </Section>
      )}
      {isListed && (
        <ConfirmButton title="Delete waypoint" confirmTitle="Delete" onConfirm={remove} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: "row" }, figure: { flex: 1 } });
