import { router } from "expo-router";
import { useState } from "react";

import { callApi } from "@/api/client";
import { findTideStations, type StationFacts } from "@/api/tides";
import { messageOf } from "@/bytes/errors";
import { pickAndImport } from "@/files/imports";
import { distanceM } from "@/geo/sphere";
import { usePlaceInSight } from "@/map/hooks/useProjection";
import { useFormat } from "@/settings/hooks/useFormat";
import { stationLink } from "@/tides/components/links";
import { SourceRow } from "@/tides/components/SourceRow";
import { useTideSources } from "@/tides/hooks/useTideSources";
import { NEARBY_NM, stationsNear } from "@/tides/nearby";
import { deleteTideSource, saveStation } from "@/tides/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

export function TidesSheet() {
  const format = useFormat();
  const { sources, loaded } = useTideSources();
  const centre = usePlaceInSight();
  const [found, setFound] = useState<StationFacts[]>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  const attempt = (action: () => Promise<unknown>) => {
    setBusy(true);
    setProblem(undefined);
    void action()
      .catch((error) => setProblem(messageOf(error)))
      .finally(() => setBusy(false));
  };
  const search = async () =>
    setFound((await callApi(findTideStations, { query: centre })).stations);
  const open = (id: string) => router.navigate(stationLink(id));
  const rowOf = (station: StationFacts) => {
    const [title, ...region] = station.name.split(/,\s*/);
    const facts = [
      station.kind === "height" ? "Tide heights" : "Current",
      format.distance(distanceM(centre, station)),
      region.join(", ").replace(/ Current$/, ""),
    ];
    return { title, subtitle: facts.filter(Boolean).join(" · ") };
  };
  const aboard = stationsNear(
    sources.flatMap(({ stations }) => stations),
    centre,
  );
  const none = `None within ${NEARBY_NM} nm of the middle of the chart.`;

  return (
    <Sheet
      title="Tides"
      footer={
        <Button
          title="Import a harmonic file"
          icon="import"
          variant={sources.length > 0 ? "secondary" : "primary"}
          onPress={() => void pickAndImport("tides")}
        />
      }
    >
      {problem && <Banner tone="danger" message={problem} />}
      {loaded && sources.length > 0 && (
        <Section title="Nearby stations">
          {aboard.length === 0 && <Row title={none} tone="secondary" />}
          {aboard.map((station) => (
            <Row key={station.id} {...rowOf(station)} chevron onPress={() => open(station.id)} />
          ))}
        </Section>
      )}
      <Section
        title="From the server"
        footer={found?.length === 0 ? none : "A station is saved for 30 days of use offline."}
      >
        <Row
          title="Find nearby stations"
          tone="accent"
          disabled={busy}
          onPress={() => attempt(search)}
        />
        {found?.map((station) => (
          <Row
            key={station.id}
            {...rowOf(station)}
            icon="download"
            disabled={busy}
            onPress={() => attempt(() => saveStation(station.id).then(() => open(station.id)))}
          />
        ))}
      </Section>
      <Section
        title="On this device"
        footer="Import a .tcd file, harmonics.txt, or HARMONIC together with HARMONIC.IDX."
      >
        {loaded && sources.length === 0 && <Row title="No tide data yet" tone="secondary" />}
        {sources.map((source) => (
          <SourceRow
            key={source.id}
            source={source}
            onDelete={() => attempt(() => deleteTideSource(source.id))}
          />
        ))}
      </Section>
    </Sheet>
  );
}
