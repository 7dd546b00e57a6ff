import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { checkEditions, harbourCatalogue } from "@/charts/harbour/catalogue";
import { AboardRow } from "@/charts/harbour/components/AboardRow";
import { CatalogueBanner } from "@/charts/harbour/components/CatalogueBanner";
import { DownloadAction } from "@/charts/harbour/components/DownloadAction";
import { RouteGaps } from "@/charts/harbour/components/RouteGaps";
import { entryOf } from "@/charts/harbour/harbourTransfers";
import { useFreeBytes } from "@/charts/harbour/hooks/useFreeBytes";
import { useHarboursAboard, useHarbourTransfers } from "@/charts/harbour/hooks/useHarbours";
import { useFormat } from "@/settings/hooks/useFormat";
import { TransferRow } from "@/transfers/components/TransferRow";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Stat } from "@/ui/Stat";
import { countOf } from "@/units/count";

export function HarbourStorageSheet() {
  const { route } = useLocalSearchParams<{ route?: string }>();
  const aboard = useHarboursAboard();
  const transfers = useHarbourTransfers();
  const freeBytes = useFreeBytes();
  const { checking, checkedAtMs } = useSnapshot(harbourCatalogue);
  const format = useFormat();

  const coming = new Set(transfers.map((transfer) => entryOf(transfer).id));
  const outdated = useMemo(() => aboard.flatMap(({ update }) => update ?? []), [aboard]);
  const canUpdate = outdated.some(({ id }) => !coming.has(id));
  const usedBytes = aboard.reduce((sum, { set }) => sum + set.sizeBytes, 0);
  const news = outdated.length > 0 ? countOf(outdated.length, "new edition") : "No new editions";
  return (
    <Sheet
      title="Charts aboard"
      parent="/charts/harbours"
      detent="full"
      footer={
        canUpdate ? (
          <DownloadAction title="Update all" entries={outdated} />
        ) : (
          <Button
            title="Check for new editions"
            icon="retry"
            variant="secondary"
            busy={checking}
            onPress={() => void checkEditions()}
          />
        )
      }
    >
      <CatalogueBanner />
      <Section padded>
        <View style={styles.figures}>
          <Stat label="Harbour charts" value={format.fileSize(usedBytes)} style={styles.figure} />
          <Stat label="Free" value={format.fileSize(freeBytes)} style={styles.figure} />
        </View>
      </Section>
      {transfers.length > 0 && (
        <Section title="Downloads">
          {transfers.map((transfer) => (
            <TransferRow key={transfer.id} transfer={transfer} />
          ))}
        </Section>
      )}
      <RouteGaps firstRouteId={route} />
      <Section
        title="On this device"
        footer={
          checkedAtMs && aboard.length > 0
            ? `${news} as of ${format.fullTime(checkedAtMs)}.`
            : undefined
        }
      >
        {aboard.map(({ entry, set, update }) => (
          <AboardRow key={entry.id} entry={entry} set={set} isOutdated={!!update} />
        ))}
        {aboard.length === 0 && (
          <Row title="No harbour charts yet" subtitle="Go back to find and download some." />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap" },
  figure: { flexGrow: 1 },
});
