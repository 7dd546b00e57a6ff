import { Pressable, StyleSheet } from "react-native";

import { Icon } from "@/ui/Icon";
import { useIsFolded } from "@/ui/noticeFold";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const GROUNDS = { info: "floating", warning: "warningFill", danger: "dangerFill" } as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof GROUNDS;
  /** Keeps it from being folded away, as a danger is kept. */
  stays?: boolean;
  onPress?: () => void;
}

/** A short standing message over the chart. It is slim, since several can show at once. */
export function Notice({ text, tone = "info", stays = false, onPress }: NoticeProps) {
  const { colors } = useAppearance();
  if (useIsFolded(stays || tone === "danger")) return null;
  const paint = { backgroundColor: colors[GROUNDS[tone]], boxShadow: `0 1px 4px ${colors.shadow}` };
  return (
    <Pressable
      role={onPress ? "button" : "status"}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [
        styles.notice,
        paint,
        onPress ? styles.tappable : styles.inert,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={tone} size={16} tone={tone === "info" ? "secondary" : tone} />
      <Text variant="caption" bold style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron" size={16} tone="secondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.lg,
  },
  text: { flexShrink: 1 },
  tappable: { minHeight: 44 },
  inert: { pointerEvents: "none" },
  pressed: { opacity: 0.7 },
});
