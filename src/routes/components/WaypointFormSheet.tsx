import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { messageOf } from "@/bytes/errors";
import { ImportBanner } from "@/files/components/ImportBanner";
import { parsePosition } from "@/geo/parsePosition";
import type { GeoPoint } from "@/geo/position";
import { useChartTaps, useMarkedPlace } from "@/map/hooks/useChartFocus";
import { attempt } from "@/routes/components/attempt";
import { waypointLink } from "@/routes/components/links";
import { addAndOpen } from "@/routes/components/WaypointAction";
import { useWaypoint } from "@/routes/hooks/useRouteFocus";
import { changeWaypoint } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

function read(text: string): { at?: GeoPoint; fault?: string } {
  try {
    return { at: parsePosition(text) };
  } catch (error) {
    return { fault: messageOf(error) };
  }
}

/** A new waypoint or, with an `id` in the link, a new place for one. */
export function WaypointFormSheet() {
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const moving = useWaypoint(id);
  const [name, setName] = useState("");
  const [place, setPlace] = useState<GeoPoint | string>();
  const [error, setError] = useState<string>();
  useChartTaps(setPlace);

  const given = place ?? moving ?? "";
  const { at, fault } = typeof given === "string" ? read(given) : { at: given, fault: undefined };
  useMarkedPlace(typeof given === "string" ? null : given);
  const save = () => {
    if (!at) return setError(fault);
    if (!moving) return addAndOpen(at, name.trim() || undefined);
    return attempt(async () => {
      await changeWaypoint(moving.id, { lat: at.lat, lon: at.lon });
      router.dismissTo(waypointLink(moving.id));
    });
  };
  const readsAs = typeof given === "string" && at;
  return (
    <Sheet
      title={moving ? `Move ${moving.name}` : "New waypoint"}
      parent="/waypoints"
      footer={<Button title={moving ? "Move waypoint" : "Add waypoint"} onPress={save} />}
    >
      <ImportBanner />
      <Section
        footer={readsAs ? `Reads as ${format.position(at)}` : "Type a position or tap the chart."}
      >
        <TextField
          label="Position"
          placeholder="50 45.6 N 1 18.2 W"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typeof given === "string" ? given : format.position(given)}
          error={at ? undefined : error}
          onChange={(text) => {
            setPlace(text);
            setError(undefined);
          }}
          onSubmitEditing={save}
        />
        {!moving && <TextField label="Name (optional)" value={name} onChange={setName} />}
      </Section>
    </Sheet>
  );
}
