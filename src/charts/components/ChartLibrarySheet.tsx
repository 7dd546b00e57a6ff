import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { FeatureRow } from "@/account/components/FeatureRow";
import { useAllowed } from "@/account/hooks/useAllowed";
import { boatProfile } from "@/boat/store";
import { ChartSetCard } from "@/charts/components/ChartSetCard";
import { SafetyDepthSection } from "@/charts/components/SafetyDepthSection";
import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { chartLibrary, chartReader } from "@/charts/library/store";
import { LostIdentityBanner } from "@/charts/s63/components/LostIdentityBanner";
import { followsSafetyDepth } from "@/charts/summary";
import { ImportBanner } from "@/files/components/ImportBanner";
import { importQueue, pickAndImport, pickFolderAndImport } from "@/files/imports";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";

const importFiles = () => void pickAndImport(chartReader.kind);
const importFolder = () => void pickFolderAndImport(chartReader.kind);

export function ChartLibrarySheet() {
  const { sets, loaded } = useSnapshot(chartLibrary);
  const isImporting = useSnapshot(importQueue).running.length > 0;
  const allowed = useAllowed("s57Charts");
  // As it was on opening, so that the question does not vanish at the first digit typed.
  const [lackedDraught] = useState(boatProfile.draughtM === null);
  const hasDepths = useChartsOf().some(followsSafetyDepth);
  return (
    <Sheet
      title="Chart library"
      detent="full"
      footer={
        <View style={styles.actions}>
          <Button
            title="Import a folder"
            variant="secondary"
            style={styles.action}
            onPress={importFolder}
          />
          <Button title="Import files" icon="import" style={styles.action} onPress={importFiles} />
        </View>
      }
    >
      <ImportBanner listedKind={chartReader.kind} />
      <LostIdentityBanner />
      {hasDepths && lackedDraught && <SafetyDepthSection title="What does your boat draw?" />}
      <Section>
        <FeatureRow
          feature="harbourCharts"
          icon="download"
          title="Harbour charts"
          subtitle="Find port plans and take them aboard"
          chevron
          onPress={() => router.push("/charts/harbours")}
        />
      </Section>
      {sets.map((set) => (
        <ChartSetCard key={set.id} set={set} />
      ))}
      {loaded && sets.length === 0 && !isImporting && (
        <EmptyState
          icon="chart"
          title="Import your charts"
          message={
            "The base map has no depths or rocks. Add S-57 or S-63 cells, KAP or GeoTIFF rasters, " +
            "MBTiles or shapefiles, as files, a zip or a whole folder."
          }
        />
      )}
      <Section>
        <FeatureRow
          feature="s63Charts"
          icon="file"
          title="Chart permits"
          subtitle="For protected S-63 charts"
          chevron
          onPress={() => router.push("/charts/permits")}
        />
      </Section>
      {!allowed && (
        <Section>
          <FeatureRow
            feature="s57Charts"
            icon="chart"
            title="Nautical charts"
            subtitle="Part of the full tier"
            onPress={() => {}}
          />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.sm },
  action: { flexGrow: 1 },
});
