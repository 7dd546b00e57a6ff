import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FeatureRow } from "@/account/components/FeatureRow";
import { useAllowed } from "@/account/hooks/useAllowed";
import { messageOf } from "@/bytes/errors";
import { goToChart } from "@/charts/components/goToChart";
import type { ChartSet } from "@/charts/library/sets";
import { deleteChartSet, setChartSetVisible } from "@/charts/library/store";
import { CHART_KINDS } from "@/charts/summary";
import { reportProblem } from "@/files/imports";
import type { Bbox } from "@/geo/bbox";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { SwitchRow } from "@/ui/SwitchRow";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";

/** `box` is null for a set with nothing to show. */
export function ChartSetActions({ set, box }: { set: ChartSet; box: Bbox | null }) {
  const [asking, setAsking] = useState(false);
  const { feature } = CHART_KINDS[set.kind];
  const allowed = useAllowed(feature);
  const report = (what: string) => (error: unknown) =>
    reportProblem(set.name, `${what} ${messageOf(error)}`);
  const show = (on: boolean) =>
    setChartSetVisible(set.id, on).catch(report("The change could not be saved."));
  const remove = () => deleteChartSet(set.id).catch(report("It could not be deleted."));

  if (asking) {
    return (
      <View aria-live="polite" style={styles.question}>
        <Button title="Keep" variant="secondary" onPress={() => setAsking(false)} />
        <Button
          title="Delete from this device"
          variant="destructive"
          onPress={remove}
          style={styles.fill}
        />
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        {box && allowed && <SwitchRow title="Show" value={set.visible} onChange={show} />}
        {box && !allowed && (
          <FeatureRow feature={feature} title="Unlock to show" onPress={() => show(true)} />
        )}
      </View>
      {box && (
        <Button
          title="Go to"
          variant="secondary"
          style={styles.go}
          onPress={() => goToChart(box)}
        />
      )}
      <IconButton icon="delete" label={`Delete ${set.name}`} onPress={() => setAsking(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 60,
    paddingRight: spacing.sm,
  },
  go: { minHeight: TOUCH_SIZE, borderRadius: radii.round },
  question: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.sm },
  fill: { flexGrow: 1, flexShrink: 1 },
});
