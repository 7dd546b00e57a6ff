import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { measureLeg } from "@/charts/ruler/measure";
import { putRulerAway, ruler } from "@/charts/ruler/store";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { IconButton } from "@/ui/IconButton";
import { Stat } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { MINUTE_MS } from "@/units/measures";

/** The ruler's range and bearing, while it lies on the chart. */
export function RulerBar() {
  const format = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { ends } = useSnapshot(ruler);
  const boat = useSnapshot(boatData);
  if (!ends) return null;
  const from = ends.from === "boat" ? boat.fix : ends.from;
  const leg = from ? measureLeg(from, ends.to, nowMs) : undefined;
  return (
    <Floating testID="ruler" style={styles.bar}>
      <View style={styles.line}>
        <View style={styles.figures}>
          <Stat
            label={ends.from === "boat" ? "From the boat" : "From 1 to 2"}
            value={format.distance(leg?.rangeM)}
            style={styles.range}
          />
          <Stat label="True" value={format.bearing(leg?.trueDeg)} style={styles.bearing} />
          <Stat label="Magnetic" value={format.bearing(leg?.magneticDeg)} style={styles.bearing} />
        </View>
        <IconButton icon="close" label="Put the ruler away" onPress={putRulerAway} />
      </View>
      {!from && (
        <Text variant="caption" tone="warning">
          No position to measure from
        </Text>
      )}
      {leg?.rhumb && (
        <Text variant="caption" tone="secondary" tabular>
          Great circle. Rhumb line: {format.distance(leg.rhumb.rangeM)},{" "}
          {format.bearing(leg.rhumb.trueDeg)} true
        </Text>
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  line: { flexDirection: "row", alignItems: "center" },
  figures: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  range: { flexGrow: 1, minWidth: 110 },
  bearing: { flexGrow: 1, minWidth: 60 },
});
