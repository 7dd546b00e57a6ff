import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useSnapshot } from "valtio";

import type { HarbourEntry } from "@/api/harbours";
import { ChartSetActions } from "@/charts/components/ChartSetActions";
import { goToChart } from "@/charts/components/goToChart";
import { harbourCatalogue } from "@/charts/harbour/catalogue";
import { CatalogueBanner } from "@/charts/harbour/components/CatalogueBanner";
import { DownloadAction } from "@/charts/harbour/components/DownloadAction";
import { HarbourPreview } from "@/charts/harbour/components/HarbourPreview";
import { useHarbourMarks } from "@/charts/harbour/hooks/useHarbourMarks";
import { useHarbourEntries, useHarbourProgress } from "@/charts/harbour/hooks/useHarbours";
import { editionOf, scaleOf, sizeOf } from "@/charts/harbour/words";
import { chartReader } from "@/charts/library/store";
import { ImportBanner } from "@/files/components/ImportBanner";
import { useFormat } from "@/settings/hooks/useFormat";
import { TransferRow } from "@/transfers/components/TransferRow";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

const NOT_STATED = "Not stated";

export function HarbourSheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entries = useHarbourEntries();
  const { loaded } = useSnapshot(harbourCatalogue);
  const { aboard } = useHarbourProgress(id);
  const listed = useMemo(() => entries.find((each) => each.id === id), [entries, id]);
  const entry = listed ?? aboard?.entry;
  if (entry) return <Details entry={entry} />;
  return (
    <Sheet title="Harbour chart" parent="/charts/harbours">
      {loaded && (
        <EmptyState
          title="This chart is not listed"
          message="Go back and search for its harbour."
        />
      )}
    </Sheet>
  );
}

function Details({ entry }: { entry: HarbourEntry }) {
  const { transfer, aboard } = useHarbourProgress(entry.id);
  const format = useFormat();
  const box = aboard?.entry.bbox ?? entry.bbox;
  useHarbourMarks({ chosen: useMemo(() => (box ? [box] : []), [box]) });

  const alone = useMemo(() => [entry], [entry]);
  const action = transfer ? (
    <Section>
      <TransferRow transfer={transfer} />
    </Section>
  ) : !aboard || aboard.update ? (
    <DownloadAction title={aboard ? "Update" : "Download"} entries={alone} />
  ) : (
    box && <Button title="Go to the harbour" icon="chart" onPress={() => goToChart(box)} />
  );
  return (
    <Sheet title={entry.name} parent="/charts/harbours" detent="full" footer={action}>
      <CatalogueBanner />
      <HarbourPreview id={entry.id} name={entry.name} />
      {aboard && (
        <Section footer={aboard.set.message ?? undefined}>
          <Row icon="check" title="Aboard" value={editionOf(aboard.entry) ?? undefined} />
          <ChartSetActions set={aboard.set} box={aboard.set.bbox} />
        </Section>
      )}
      {aboard && <ImportBanner listedKind={chartReader.kind} />}
      <Section>
        <Row
          title={aboard?.update ? "New edition" : "Edition"}
          value={editionOf(entry) ?? NOT_STATED}
        />
        <Row title="Scale" value={scaleOf(entry) ?? NOT_STATED} />
        <Row title="Size" value={sizeOf(entry) ?? NOT_STATED} />
        <Row title="Licence" subtitle={entry.licence ?? NOT_STATED} />
        {!!entry.attribution && <Row title="Source" subtitle={entry.attribution} />}
        {!!entry.country && <Row title="Country" value={entry.country} />}
        {!!entry.format && <Row title="Format" value={entry.format.toUpperCase()} />}
        <Row
          title="Coverage"
          subtitle={box ? format.area(box) : "Not yet placed"}
          chevron={!!box}
          onPress={box ? () => goToChart(box) : undefined}
        />
      </Section>
    </Sheet>
  );
}
