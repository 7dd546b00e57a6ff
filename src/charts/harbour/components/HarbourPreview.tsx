import { useCallback } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";

import { previewOf } from "@/charts/harbour/previews";
import { awaited } from "@/jobs/job";
import { Text } from "@/ui/Text";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useJob } from "@/ui/useJob";

export function HarbourPreview({ id, name }: { id: string; name: string }) {
  const { dark, colors } = useAppearance();
  const { value: uri, pending } = useJob(useCallback(() => awaited(previewOf(id)), [id]));
  return (
    <View style={[styles.frame, { backgroundColor: colors.card }]}>
      {pending && <ActivityIndicator color={colors.secondary} />}
      {!pending && !uri && (
        <Text variant="caption" tone="secondary">
          No preview is available now
        </Text>
      )}
      {!pending && !!uri && (
        <>
          <Image
            aria-label={`Preview of ${name}`}
            source={{ uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, dark && styles.dim]}
          />
          {/* It is drawn in day colours. In the dark it is dimmed, and takes the theme's tint. */}
          {dark && (
            <View
              style={[StyleSheet.absoluteFill, styles.shade, { backgroundColor: colors.secondary }]}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    overflow: "hidden",
    isolation: "isolate",
  },
  dim: { opacity: 0.45 },
  shade: { mixBlendMode: "multiply" },
});
