import { StyleSheet, View } from "react-native";

import { useProjection } from "@/map/hooks/useProjection";
import { scaleBarFor } from "@/map/scaleBar";
import { useFormat } from "@/settings/hooks/useFormat";
import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";

const LONGEST_POINTS = 110;

export function ScaleBar() {
  const { colors } = useAppearance();
  const { units } = useFormat();
  const [main, small] = [units.distance, units.height].map((unit) => ({
    name: unit.symbol,
    metres: 1 / unit.scale,
  }));
  const { metresPerPoint } = useProjection();
  const { label, points } = scaleBarFor(metresPerPoint, LONGEST_POINTS, main, small);
  return (
    <View accessible aria-label={`Scale bar, ${label}`} style={styles.scale}>
      <Text variant="caption" bold tabular>
        {label}
      </Text>
      <View style={[styles.bar, { width: points, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { pointerEvents: "none", paddingLeft: 2 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
