import type { ReactNode } from "react";
import { Pressable, type PressableProps, StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { Text, type Tone } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

export interface RowProps extends Pick<PressableProps, "role" | "aria-checked" | "aria-expanded"> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Marks a feature of the full tier. */
  lock?: boolean;
  chevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Shown at the row's end. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    value,
    icon,
    tone,
    lock,
    chevron,
    disabled,
    onPress,
    children,
    ...aria
  } = props;
  const { colors } = useAppearance();
  const content = (
    <>
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
          <Icon name={icon} size={20} tone={tone ?? "accent"} />
        </View>
      )}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="secondary" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {lock && <Icon name="lock" size={18} tone="secondary" />}
      {chevron && !lock && <Icon name="chevron" size={18} tone="secondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, subtitle, value, lock && "locked"].filter(Boolean).join(", ")}
      {...aria}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.fill },
        disabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  badge: {
    width: 32,
    height: 32,
    borderRadius: radii.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1 },
  value: { maxWidth: "62%", textAlign: "right" },
  disabled: { opacity: 0.5 },
});
