import { StyleSheet, View } from "react-native";

import { Text } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";

/** A round marker for the chart, with a letter or a number. */
export function LetterPin({ letter }: { letter: string }) {
  const { colors } = useAppearance();
  const paint = { backgroundColor: colors.accent, borderColor: colors.floating };
  return (
    <View style={[styles.disc, paint, { boxShadow: `0 1px 4px ${colors.shadow}` }]}>
      <Text variant="caption" tone="onAccent" bold allowFontScaling={false} style={styles.letter}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  letter: { userSelect: "none" },
});
