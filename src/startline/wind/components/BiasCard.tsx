import { router } from "expo-router";
import { Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { useSnapshot } from "valtio";
import { useFormat } from "@/settings/hooks/useFormat";
import { liveStart } from "@/startline/live";
import { startWind } from "@/startline/wind/store";
import { biasWords, windSourceText } from "@/startline/wind/words";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

/** The favoured end at a glance. It opens the wind sheet. */
export function BiasCard({ style }: { style?: ViewProps["style"] }) {
  const { colors } = useAppearance();
  return (
    <Pressable
      role="button"
      testID="bias-card"
      onPress={() => router.push("/startline/wind")}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed ? colors.fill : colors.card },
        style,
      ]}
    >
      <View style={styles.words}>
        <BiasSummary />
      </View>
      <Icon name="chevron" size={16} tone="secondary" />
    </Pressable>
  );
}

export function BiasSummary() {
  const format = useFormat();
  const { twdDeg, twsKn, source, takenMs, start } = useSnapshot(startWind);
  const { bias } = useSnapshot(liveStart);
  const nowMs = useNow(10 * SECOND_MS);
  const { title, warning } = biasWords(bias, { twdDeg, start });
  const figures = [
    twdDeg !== null && format.bearing(twdDeg),
    twsKn !== null && format.windSpeed(twsKn, 0),
    windSourceText({ twdDeg, source, takenMs }, Math.max(nowMs, takenMs ?? 0)),
  ];
  return (
    <View>
      <Text variant="heading" tabular>
        {title}
      </Text>
      <Text variant="caption" tone="secondary" tabular>
        {figures.filter(Boolean).join(" · ")}
      </Text>
      {!!warning && (
        <Text variant="caption" tone="warning" bold>
          {warning}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
});
