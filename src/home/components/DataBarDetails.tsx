import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useAllowed } from "@/account/hooks/useAllowed";
import { openSheet } from "@/home/components/openSheet";
import { TILES } from "@/instruments/tiles";
import { useProjection } from "@/map/hooks/useProjection";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

/** The unfolded part of the data bar. */
export function DataBarDetails({ onLeave }: { onLeave: () => void }) {
  const format = useFormat();
  const { fix, lastFix, readings } = useSnapshot(boatData);
  const scale = Number(useProjection().scaleDenominator.toPrecision(2));
  const showsHeading = useAllowed(TILES.hdg.feature);
  const lines = [
    [lastFix && !fix ? "Last known" : "Position", format.position(lastFix)],
    ...(showsHeading ? [["True heading", format.bearing(readings.headingTrueDeg)]] : []),
    ["Time", format.time(useNow(SECOND_MS))],
    ["Chart scale", `1:${scale.toLocaleString("en-GB")}`],
  ];
  const openInstruments = () => {
    onLeave();
    openSheet("/instruments");
  };
  return (
    <View style={styles.details}>
      {lines.map(([label, value]) => (
        <View key={label} accessible style={styles.line}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text bold tabular>
            {value}
          </Text>
        </View>
      ))}
      <Button title="All instruments" variant="secondary" onPress={openInstruments} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
