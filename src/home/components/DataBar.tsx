import { StyleSheet, View } from "react-native";

import { useProjection } from "@/map/hooks/useProjection";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

/** Where the chart is centred, and its scale. */
export function DataBar() {
  const format = useFormat();
  const projection = useProjection();
  const { width, height } = projection.size;
  const scale = Number(projection.scaleDenominator.toPrecision(2));
  return (
    <Floating style={styles.bar}>
      <View accessible testID="chart-centre" style={styles.row}>
        <Text variant="caption" bold tabular>
          {format.position(projection.toLatLon(width / 2, height / 2))}
        </Text>
        <Text variant="caption" tone="secondary" tabular>
          1:{scale.toLocaleString("en-GB")}
        </Text>
      </View>
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
