import { useState } from "react";
import { useSnapshot } from "valtio";

import { latAtY, lonAtX } from "@/geo/mercator";
import { distanceM } from "@/geo/sphere";
import { lastView } from "@/map/store";
import { boatData } from "@/position/store";
import { routeLibrary } from "@/routes/library";
import { useFormat } from "@/settings/hooks/useFormat";
import { type EndName, placeEnd, startLine } from "@/startline/line";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";

const MOST_SHOWN = 8;

export function EndFromWaypoint({ name }: { name: EndName }) {
  const format = useFormat();
  const { waypoints } = useSnapshot(routeLibrary);
  const end = useSnapshot(startLine)[name];
  const [search, setSearch] = useState("");
  // Taken once, so that rows do not move under a finger.
  const [from] = useState(
    () => boatData.lastFix ?? { lat: latAtY(lastView.camera.y), lon: lonAtX(lastView.camera.x) },
  );
  const nearest = waypoints
    .filter((one) => one.name.toLowerCase().includes(search.trim().toLowerCase()))
    .map((waypoint) => ({ waypoint, awayM: distanceM(from, waypoint) }))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, MOST_SHOWN);
  return (
    <Section title="Nearest waypoints">
      {waypoints.length > MOST_SHOWN && (
        <TextField label="Find by name" value={search} onChange={setSearch} />
      )}
      {nearest.map(({ waypoint, awayM }) => (
        <Row
          key={waypoint.id}
          title={waypoint.name}
          value={format.distance(awayM)}
          onPress={() => placeEnd(name, waypoint, "waypoint")}
        >
          {end?.lat === waypoint.lat && end.lon === waypoint.lon && (
            <Icon name="check" tone="accent" />
          )}
        </Row>
      ))}
      {nearest.length === 0 && (
        <Row title="No waypoints found" subtitle="Add or import them under Waypoints." />
      )}
    </Section>
  );
}
