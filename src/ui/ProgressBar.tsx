import { StyleSheet, View } from "react-native";
import { clamp } from "@/geo/clamp";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label?: string;
}

export function ProgressBar({ value, label }: ProgressBarProps) {
  const { colors } = useAppearance();
  const percent = Math.round(100 * clamp(value || 0, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.bar}
    >
      {!!label && (
        <Text variant="caption" tone="secondary" tabular>
          {label}
        </Text>
      )}
      <View style={[styles.track, { backgroundColor: colors.separator }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  track: { height: 6, borderRadius: radii.round },
});
