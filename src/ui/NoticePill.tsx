import { Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import type { NoticeProps } from "@/ui/noticeBoard";
import { Text } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const GROUNDS = { info: "floating", warning: "warningFill", danger: "dangerFill" } as const;

interface NoticePillProps extends NoticeProps {
  /** Paints no more than its words need. A target keeps its full height unseen. */
  slim?: boolean;
  /** Plain words with no icon, for what merely informs. */
  quiet?: boolean;
  /** Shows what a tap does. */
  hint?: IconName;
}

export function NoticePill(props: NoticePillProps) {
  const { text, tone = "info", slim, quiet, hint = "chevron", onPress } = props;
  const { colors } = useAppearance();
  const paint = { backgroundColor: colors[GROUNDS[tone]], boxShadow: `0 1px 4px ${colors.shadow}` };
  return (
    <Pressable
      role={onPress ? "button" : "status"}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        slim && styles.spaced,
        onPress ? styles.tappable : styles.inert,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.pill, paint, slim ? styles.slim : onPress && styles.tappable]}>
        {!quiet && <Icon name={tone} size={16} tone={tone === "info" ? "secondary" : tone} />}
        <Text variant="caption" bold={!quiet} style={styles.text}>
          {text}
        </Text>
        {onPress && <Icon name={hint} size={16} tone="secondary" />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "center", justifyContent: "center", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.lg,
  },
  slim: { gap: spacing.xs, paddingHorizontal: 10, paddingVertical: 3 },
  spaced: { paddingVertical: 2 },
  text: { flexShrink: 1 },
  tappable: { minHeight: TOUCH_SIZE },
  inert: { pointerEvents: "none" },
  pressed: { opacity: 0.7 },
});
