import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** A surface over the chart. */
export function Floating({ style, ...rest }: ViewProps) {
  const { name, dark, colors } = useAppearance();
  // Glass has white highlights, which night cannot have.
  if (name !== "night" && isLiquidGlassAvailable()) {
    return (
      <GlassView {...rest} colorScheme={dark ? "dark" : "light"} style={[styles.shape, style]} />
    );
  }
  const solid = {
    backgroundColor: colors.floating,
    borderColor: colors.separator,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  };
  return <View {...rest} style={[styles.shape, styles.edge, solid, style]} />;
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.lg },
  edge: { borderWidth: StyleSheet.hairlineWidth },
});
