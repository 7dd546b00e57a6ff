import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { proxy, useSnapshot } from "valtio";

import { abandonImport, dismissProblem, importQueue } from "@/files/imports";
import { Banner } from "@/ui/Banner";
import { sheetCover } from "@/ui/sheetCover";
import { spacing } from "@/ui/theme";

/** More would cover the chart. The latest show, since they answer what was just done. */
const MOST_PROBLEMS = 2;
/** With this much chart in sight the banners stand on it, where no scrolling can hide them. */
const ROOM_ON_CHART = 400;

const sheetsShowing = proxy({ count: 0 });

interface ImportBannerProps {
  /** Leaves out failures that the screen already lists as entries of this reader. */
  listedKind?: string;
}

/** For a sheet that imports. It takes the banners over from a chart that has no room for them. */
export function ImportBanner({ listedKind }: ImportBannerProps) {
  const isNeeded = useWindowDimensions().height - useSnapshot(sheetCover).bottom < ROOM_ON_CHART;
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) return;
      sheetsShowing.count++;
      return () => void sheetsShowing.count--;
    }, [isNeeded]),
  );
  return isNeeded ? <Banners listedKind={listedKind} /> : null;
}

export function ChartImportBanner() {
  return useSnapshot(sheetsShowing).count === 0 ? <Banners /> : null;
}

/** Imports under way, each with a way to cancel, and those that failed. */
function Banners({ listedKind }: ImportBannerProps) {
  const { running, problems } = useSnapshot(importQueue);
  const shown = problems.filter(({ kind }) => !kind || kind !== listedKind).slice(-MOST_PROBLEMS);
  if (running.length + shown.length === 0) return null;
  return (
    <View style={styles.stack}>
      {running.map(({ id, name, progress }) => (
        <Banner
          key={id}
          title={`Importing ${name}`}
          message={`${Math.round(progress * 100)}% done`}
          action={{ title: "Cancel", onPress: () => abandonImport(id) }}
        />
      ))}
      {shown.map(({ id, name, message, tone }) => (
        <Banner
          key={id}
          tone={tone ?? "danger"}
          title={name}
          message={message}
          action={{ title: "Dismiss", onPress: () => dismissProblem(id) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm, maxWidth: "100%" } });
