import { Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const LOOKS = {
  info: { ground: "accentFill", ink: "accent" },
  warning: { ground: "warningFill", ink: "warning" },
  danger: { ground: "dangerFill", ink: "danger" },
} as const;

export interface Action {
  title: string;
  onPress: () => void;
}

interface BannerProps {
  tone?: keyof typeof LOOKS;
  title?: string;
  message?: string;
  action?: Action;
  style?: ViewProps["style"];
}

export function Banner({ tone = "info", title, message, action, style }: BannerProps) {
  const { colors } = useAppearance();
  const { ground, ink } = LOOKS[tone];
  return (
    <View
      role={tone === "info" ? "status" : "alert"}
      style={[styles.banner, { backgroundColor: colors[ground] }, style]}
    >
      <Icon name={tone} size={20} tone={ink} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="caption" bold>
            {title}
          </Text>
        )}
        {!!message && <Text variant="caption">{message}</Text>}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, { opacity: pressed ? 0.5 : 1 }]}
        >
          <Text variant="caption" tone={ink} bold>
            {action.title}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
