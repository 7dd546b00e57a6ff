import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { whenAllowed } from "@/account/gate";
import type { Feature } from "@/account/tiers";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface LockedTileProps {
  label: string;
  feature: Feature;
  width: number;
  children?: ReactNode;
}

/** Holds a tile's place in a layout that outlived the full tier, as after signing out. */
export function LockedTile({ label, feature, width, children }: LockedTileProps) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, { width, backgroundColor: colors.card }]}>
      <Pressable
        role="button"
        aria-label={`${label}, locked`}
        onPress={() => whenAllowed(feature)}
        style={({ pressed }) => [styles.face, pressed && styles.pressed]}
      >
        <Text variant="heading" tone="secondary">
          {label}
        </Text>
        <Icon name="lock" size={28} tone="secondary" />
        <Text variant="caption" tone="secondary">
          Full tier
        </Text>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
  face: { gap: spacing.lg },
  pressed: { opacity: 0.6 },
});
