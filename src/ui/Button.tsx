import { ActivityIndicator, Pressable, StyleSheet, type ViewProps } from "react-native";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const LOOKS = {
  primary: { ground: "accent", tone: "onAccent" },
  secondary: { ground: "accentFill", tone: "accent" },
  destructive: { ground: "dangerFill", tone: "danger" },
} as const;

export interface ButtonOptions {
  title: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewProps["style"];
}

export function Button(props: ButtonOptions) {
  const { title, onPress, variant = "primary", icon, busy, disabled, style } = props;
  const { colors } = useAppearance();
  const { ground, tone } = disabled
    ? ({ ground: "fill", tone: "secondary" } as const)
    : LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[ground], opacity: pressed ? 0.7 : 1 },
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="heading" tone={tone} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  title: { flexShrink: 1, textAlign: "center" },
});
