import { StyleSheet, View } from "react-native";
import type { Action } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={40} tone="secondary" />}
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text variant="caption" tone="secondary" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
  words: { textAlign: "center", maxWidth: 320 },
  action: { marginTop: spacing.sm },
});
