import { router } from "expo-router";
import { useState } from "react";

import { ImportBanner } from "@/files/components/ImportBanner";
import { GpxActions } from "@/routes/components/GpxActions";
import { waypointLink } from "@/routes/components/links";
import { shareGpx } from "@/routes/gpx/share";
import { useFromBoat } from "@/routes/hooks/useFromBoat";
import { useLibrary } from "@/routes/hooks/useRouteFocus";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

const SEARCH_FROM = 9;
const PAGE = 40;

export function WaypointsSheet() {
  const format = useFormat();
  const fromBoat = useFromBoat();
  const { waypoints, loaded } = useLibrary();
  const [search, setSearch] = useState("");
  const [limit, setLimit] = useState(PAGE);
  const wanted = search.trim().toLowerCase();
  const found = waypoints.filter(({ name }) => name.toLowerCase().includes(wanted)).reverse();

  return (
    <Sheet
      title="Waypoints"
      footer={
        <Button title="New waypoint" icon="add" onPress={() => router.push("/waypoints/place")} />
      }
    >
      <ImportBanner />
      {waypoints.length === 0 ? (
        loaded && (
          <EmptyState
            icon="pin"
            title="No waypoints yet"
            message="Press and hold the chart, or type a position."
          />
        )
      ) : (
        <Section footer={found.length === 0 ? "No waypoint has that name." : undefined}>
          {(waypoints.length >= SEARCH_FROM || !!search) && (
            <TextField label="Search" value={search} onChange={setSearch} />
          )}
          {found.slice(0, limit).map((waypoint) => {
            const { known, bearing, distance } = fromBoat(waypoint);
            return (
              <Row
                key={waypoint.id}
                title={waypoint.name}
                subtitle={known ? `${bearing} true · ${distance}` : format.position(waypoint)}
                chevron
                onPress={() => router.push(waypointLink(waypoint.id))}
              />
            );
          })}
          {found.length > limit && (
            <Row title="Show more" tone="accent" onPress={() => setLimit(limit * 2)} />
          )}
        </Section>
      )}
      <GpxActions onExport={waypoints.length > 0 ? () => shareGpx([], waypoints) : undefined} />
    </Sheet>
  );
}
