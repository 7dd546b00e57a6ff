import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";

import { targetLink } from "@/ais/components/links";
import type { Target } from "@/ais/targets";
import { approachWords, flagOf, isUrgent, titleOf } from "@/ais/words";
import { useFormat } from "@/settings/hooks/useFormat";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The name and range over the approach and any flag. */
export function TargetRow({ target }: { target: Target }) {
  const format = useFormat();
  const { colors } = useAppearance();
  const [flag, title] = [flagOf(target), titleOf(target)];
  const [approach, range] = [approachWords(target, format), format.range(target.rangeM)];
  const tone = isUrgent(target) ? "danger" : undefined;
  return (
    <Pressable
      role="button"
      aria-label={`${flag ? `${flag}: ` : ""}${title}, ${approach}, ${range}`}
      onPress={() => router.navigate(targetLink(target.mmsi))}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: pressed ? colors.fill : colors.card },
      ]}
    >
      <View style={styles.line}>
        <Text bold tone={tone} numberOfLines={1} style={styles.words}>
          {title}
        </Text>
        <Text tabular>{range}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="secondary" tabular style={styles.words}>
          {approach}
        </Text>
        {!!flag && (
          <Text variant="caption" tone={tone} bold>
            {flag}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  line: { flexDirection: "row", gap: spacing.sm },
  words: { flex: 1 },
});
