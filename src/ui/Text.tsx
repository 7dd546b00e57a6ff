import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { useAppearance } from "@/ui/useAppearance";

export type Tone = "text" | "secondary" | "accent" | "onAccent" | "success" | "warning" | "danger";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Digits of one width, for values that change or line up. Figures always have them. */
  tabular?: boolean;
  bold?: boolean;
}

export function Text({
  variant = "body",
  tone = "text",
  tabular,
  bold,
  style,
  ...rest
}: TextProps) {
  const { colors } = useAppearance();
  return (
    <NativeText
      {...rest}
      style={[
        textStyles[variant],
        { color: colors[tone] },
        tabular && styles.tabular,
        bold && styles.bold,
        style,
      ]}
    />
  );
}

export const textStyles = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 17, lineHeight: 23 },
  caption: { fontSize: 15, lineHeight: 20 },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: "700", fontVariant: ["tabular-nums"] },
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  bold: { fontWeight: "600" },
});
