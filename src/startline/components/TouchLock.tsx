import { Pressable, StyleSheet } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useBackButton } from "@/ui/useBackButton";

/** Longer than a splash or a brushing sleeve. */
const HOLD_MS = 1000;

/** Takes the place of the controls while the screen is locked. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { colors } = useAppearance();
  useBackButton(true);
  return (
    <Pressable
      role="button"
      aria-label="Hold to unlock"
      delayLongPress={HOLD_MS}
      onLongPress={onUnlock}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onUnlock}
      style={({ pressed }) => [
        styles.bar,
        { backgroundColor: pressed ? colors.accentFill : colors.fill },
      ]}
    >
      <Icon name="lock" />
      <Text variant="heading" selectable={false}>
        Hold to unlock
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.md,
  },
});
